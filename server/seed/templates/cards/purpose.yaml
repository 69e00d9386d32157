steady:
  titles:
    curious: The Celestial Navigator
    bold: The Unswerving Course
    tender: The Devoted Traveller
    playful: The Whistling Wayfarer
    reflective: The Far Horizon
    independent: The Desert Crosser
    generous: The Maker of Lasting Things
  firstSentences:
    - You can cross a desert on one good reason.
    - You expect a life to add up, and you do a little of the adding every day.
    - You keep climbing on the days when the summit means nothing to you.
  secondSentences:
    - Having picked a horizon, you stop shopping for others.
    - A long wait has never struck you as grounds for leaving.
    - Your pace at the top is the one you had at the bottom.
curious:
  titles:
    steady: The Comet Counter
    bold: The Door Finder
    tender: The Student of Lives
    playful: The Scenic Route
    reflective: The Asker of Big Questions
    independent: The Horizon Hunter
    generous: The Sharer of Wonders
  firstSentences:
    - You steer by whatever you have not seen the other side of.
    - One lifetime strikes you as a stingy allowance for a universe this size.
    - Handed the meaning of life, you would ask to see the working.
  secondSentences:
    - A wrong turning is forgiven as soon as it gets interesting.
    - While waiting for one marvel, you usually spot three more.
    - What you like about a summit is the view of the next valley.
bold:
  titles:
    steady: The Standard-Bearer
    curious: The Dawn Chaser
    tender: The Champion of Lost Causes
    playful: The Glorious Long Shot
    reflective: The Considered Leap
    independent: The First Footprint
    generous: The Torchbearer
  firstSentences:
    - You would sooner be wrong in the desert than right at home.
    - You have noticed that “one day” appears on no calendar.
    - You want a life steep enough to feel in your legs.
  secondSentences:
    - An open door looks to you like a personal remark.
    - When the moment comes, your boots are already on.
    - You name the peak you are after, out loud, from the bottom.
tender:
  titles:
    steady: The Ember Carrier
    curious: The Wildflower Spotter
    bold: The Heart That Sets Out
    playful: The Bringer of Small Joys
    reflective: The Afterglow
    independent: The Heart-Led Wanderer
    generous: The Kindly Light
  firstSentences:
    - Ask where your life is heading and you answer with names.
    - At the sight of a lifetime, you turn to see the face beside you.
    - You judge a climb by how the slowest walker was treated.
  secondSentences:
    - A lump in the throat is your most reliable compass.
    - The minutes you treasure would not show up in a photograph.
    - The smallest bells are the ones that stop you.
playful:
  titles:
    steady: The Everyday Holiday
    curious: The Delighted Wanderer
    bold: The Seizer of Days
    tender: The Silver Lining
    reflective: The Cosmic Comedian
    independent: The Dune Surfer
    generous: The Peal of Laughter
  firstSentences:
    - You suspect that the picnic was the point of the expedition.
    - Given one brief turn in the universe, you intend to enjoy it.
    - Hand you a destiny and you will get a tune out of it.
  secondSentences:
    - Even a mirage makes a decent day out with you.
    - You have never been known to waste a long wait.
    - Thin air and solemn places give you the giggles.
reflective:
  titles:
    steady: The Reader of Skies
    curious: The Midnight Stargazer
    bold: The Turning Point
    tender: The Long Echo
    playful: The Twinkling Sage
    independent: The Far-Sighted Soul
    generous: The Leaver of Signposts
  firstSentences:
    - You find your direction by studying your own footprints.
    - You would like to know what it all meant, even the Wednesdays.
    - You listen to a wish for a long time to hear whether it is yours.
  secondSentences:
    - Now and then you stop the whole caravan to ask what it is for.
    - A few bright minutes can last you for years.
    - You are still hearing the note long after the bell has stopped.
independent:
  titles:
    steady: The True North
    curious: The Free-Roaming Seeker
    bold: The Unbeaten Path
    tender: The Desert Flower
    playful: The Happy Exception
    reflective: The Self-Steered Life
    generous: The Kind Stranger
  firstSentences:
    - You can wave off a whole caravan and feel perfectly well directed.
    - You keep your own orbit, and by your reckoning you are right on time.
    - You would take a small life that fits over a grand one on loan.
  secondSentences:
    - Sand with no tracks in it looks like a road to you.
    - Your finest hours tend to go unwitnessed, by arrangement.
    - You would ring your own bell even if it were a saucepan.
generous:
  titles:
    steady: The Good Ancestor
    curious: The Wayside Guide
    bold: The Beacon Lighter
    tender: The Wayfarer’s Well
    playful: The Scatterer of Stardust
    reflective: The Lamplighter
    independent: The Unseen Trail Maker
  firstSentences:
    - You find your way by noticing who could do with some water.
    - You are happy to start things that only strangers will see finished.
    - You have not really arrived until the people behind you have.
  secondSentences:
    - Doors tend to stay open after you have been through them.
    - Your first thought at the telescope is whose turn is next.
    - Somehow half of what is in your rucksack is for other people.
