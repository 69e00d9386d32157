sets:
  - id: friendship-1
    index: 1
    title: The Night Train
    imageKeyByTrait:
      steady: night-train
      curious: teacup-town
      bold: star-on-the-line
      tender: teacup-town
      playful: ticketed-bear
      reflective: night-train
      independent: dividing-train
      generous: breakfast-train
    questions:
      - id: friendship-1-boarding
        scenario: 'As the night train passes the moon, the guard explains its one custom: everyone who boards alone gets off with a friend.'
        imageKey: night-train
        symbolism: The train is any place where you know nobody yet, and where that could change.
        choices:
          - id: friendship-1-boarding-walk
            label: Walk the whole train to see who is aboard
            traits: [curious, bold]
            interpretation: A room full of strangers may look to you like a shelf of unread books.
            recollection: On hearing that the night train held a friend for you, you walked it from end to end and looked in at every door.
          - id: friendship-1-boarding-ask
            label: Bag the guard as your friend for the trip
            traits: [playful, tender]
            interpretation: You might open with a joke, and aim it at whoever is usually left out.
            recollection: Told that every passenger leaves the night train with a friend, you put in an early bid for the guard.
          - id: friendship-1-boarding-watch
            label: Watch the corridor and keep a seat free
            traits: [reflective, generous]
            interpretation: You seem to like a good look at people first, with the door left ajar.
            recollection: As the night train crossed the viaduct, you moved your coat off the next seat and watched the other passengers go by.
          - id: friendship-1-boarding-open
            label: Open your book and let the friend find you
            traits: [independent, steady]
            interpretation: Organised mingling may be the one sure way to stop you making a friend.
            recollection: Promised a friend by the end of the line, you opened your book and left the arrangements to the railway.
      - id: friendship-1-bear
        scenario: Your compartment holds a stranger in a red hat and, in your seat, the stranger’s polar bear. It has a valid ticket.
        imageKey: ticketed-bear
        symbolism: The bear is the awkward first minute, which every friendship has to get round somehow.
        choices:
          - id: friendship-1-bear-ask
            label: Ask the bear, gravely, if it is going far
            traits: [playful, reflective]
            interpretation: You may test for a kindred spirit by saying something absurd with a straight face.
            recollection: Finding a polar bear in your seat, you enquired with a perfectly straight face whether it was travelling far.
          - id: friendship-1-bear-offer
            label: Offer toffees for the story of the bear
            traits: [curious, generous]
            interpretation: The oddest thing about a person might be the very place you like to begin.
            recollection: You met a stranger who travelled with a polar bear, and traded a whole bag of toffees for the explanation.
          - id: friendship-1-bear-spare
            label: Take the top bunk to spare a stranger’s blushes
            traits: [tender, independent]
            interpretation: Another person’s embarrassment may bother you more than your own inconvenience.
            recollection: Seeing how mortified the stranger was about the bear in your seat, you said you had wanted the top bunk anyway.
          - id: friendship-1-bear-squeeze
            label: Squeeze in by the bear and give your name
            traits: [bold, steady]
            interpretation: You seem to treat awkwardness like cold water, best got into all at once.
            recollection: With a polar bear occupying most of your seat, you wedged yourself into the remainder and introduced yourself to everybody.
      - id: friendship-1-tea
        scenario: In the dining car, the tea shows whatever its drinker misses. The stranger’s cup holds a whole small town, left only this morning.
        imageKey: teacup-town
        symbolism: The cup is the first glimpse of what an acquaintance is really carrying.
        choices:
          - id: friendship-1-tea-sit
            label: Sit with the stranger until the tea goes cold
            traits: [tender, steady]
            interpretation: Perhaps you can keep someone company in a sadness without trying to move it along.
            recollection: When a lost home town appeared in the stranger’s teacup, you stayed at the table until the tea was stone cold.
          - id: friendship-1-tea-offer
            label: Offer the stranger all your friends up the line
            traits: [generous, bold]
            interpretation: You may think of your friends as something to be shared out where there is a shortage.
            recollection: Over a cup of homesick tea, you filled a napkin with the names of everyone you knew further up the line.
          - id: friendship-1-tea-show
            label: Reveal that what you miss is a sandwich
            traits: [playful, independent]
            interpretation: You might ease a heavy moment by volunteering to be the ridiculous one.
            recollection: The stranger’s tea showed a much-missed town, so you tilted your own cup to reveal a much-missed sandwich.
          - id: friendship-1-tea-look
            label: Look into your own tea before you speak
            traits: [reflective, curious]
            interpretation: You seem to understand other people by finding the same feeling in yourself.
            recollection: In the dining car where tea shows what people miss, you took a long look into your own cup before saying anything.
      - id: friendship-1-star
        scenario: At three, a fallen star blocks the line. The passengers pile out to push, already a gang. Your stranger hangs back by the steps.
        imageKey: star-on-the-line
        symbolism: The star is the moment a group forms, and somebody is not quite in it.
        choices:
          - id: friendship-1-star-hand
            label: Hand round oven gloves, stranger first
            traits: [generous, playful]
            interpretation: Your way of including people may be to put something useful in their hands.
            recollection: When a fallen star blocked the railway, you raided the dining car for oven gloves and gave the stranger the first pair.
          - id: friendship-1-star-drift
            label: Drift back to the stranger and ask what is up
            traits: [tender, curious]
            interpretation: Your eye might go to the edge of a group before it goes to the middle.
            recollection: While the whole train was out pushing a star, you went back to the one person left on the steps.
          - id: friendship-1-star-push
            label: Push the star, leaving a space beside you
            traits: [steady, reflective]
            interpretation: You seem to make room for people and let them take their time about filling it.
            recollection: You put your shoulder to the fallen star and kept a stranger-sized space beside you for as long as it took.
          - id: friendship-1-star-climb
            label: Climb the star and call the stranger over
            traits: [bold, independent]
            interpretation: Perhaps you would sooner embarrass someone a little than leave them outside.
            recollection: At three in the morning you stood on top of a fallen star and bellowed for the shyest passenger to join in.
      - id: friendship-1-divide
        scenario: You talk until dawn, when the train divides. Your new friend’s carriage peels off up a track into the clouds, still within earshot.
        imageKey: dividing-train
        symbolism: The fork is the point where circumstance stops keeping two people together.
        choices:
          - id: friendship-1-divide-call
            label: Call out a day and a place to meet
            traits: [steady, bold]
            interpretation: You may feel that a friendship becomes real once it has a date in the diary.
            recollection: As the train divided and your new friend rose into the clouds, you called out a day, a time and a café.
          - id: friendship-1-divide-wave
            label: Wave, and save the night to smile over
            traits: [reflective, playful]
            interpretation: A good conversation might go on giving you pleasure for years after it ends.
            recollection: You waved the other carriage up into the clouds, then sat down and went through the best parts of the night again.
          - id: friendship-1-divide-let
            label: Let the tracks decide if you meet again
            traits: [independent, curious]
            interpretation: You seem able to count one good night as complete in itself.
            recollection: When the night train split in two at dawn, you wished your friend well and left any second meeting to the tracks.
          - id: friendship-1-divide-throw
            label: Throw your scarf across for the cold ahead
            traits: [generous, tender]
            interpretation: At a parting, your mind may go straight to what the other person will need.
            recollection: Seeing your new friend’s carriage climb towards the cold clouds, you pulled off your scarf and threw it across the gap.
      - id: friendship-1-ticket
        scenario: Weeks later, a train the size of a loaf pulls up on your breakfast table. It brings one ticket to your friend’s new town, undated.
        imageKey: breakfast-train
        symbolism: The ticket is “let’s meet up some time”, waiting to find out whether anyone meant it.
        choices:
          - id: friendship-1-ticket-send
            label: Send back marmalade and visit in your own time
            traits: [independent, generous]
            interpretation: Perhaps you like to show goodwill promptly and keep your calendar to yourself.
            recollection: You loaded the little breakfast train with marmalade, sent it home and kept the ticket for a day of your own choosing.
          - id: friendship-1-ticket-put
            label: Put the little train on a weekly timetable
            traits: [steady, playful]
            interpretation: You might turn a happy accident into a habit as quickly as you decently can.
            recollection: When a tiny train pulled up beside your toast, you drew it a timetable and began running a weekly service.
          - id: friendship-1-ticket-fill
            label: Fill the wagon with questions about the town
            traits: [curious, tender]
            interpretation: Keeping in touch, for you, may mean being able to picture someone’s days.
            recollection: You sent the loaf-sized train back with a wagonload of questions about the new town, the neighbours and the bear.
          - id: friendship-1-ticket-use
            label: Use the ticket today, before it gets shy
            traits: [bold, reflective]
            interpretation: You seem to know how fast an open invitation cools, and to move while it is warm.
            recollection: An undated ticket arrived at breakfast, and you were on the platform by ten, knowing what becomes of undated things.
  - id: friendship-2
    index: 2
    title: The Borrowed Island
    imageKeyByTrait:
      steady: shell-house
      curious: island-parrot
      bold: cracked-island
      tender: pop-up-island
      playful: washing-up-octopus
      reflective: pop-up-island
      independent: labelled-island
      generous: labelled-island
    questions:
      - id: friendship-2-landing
        scenario: 'Someone has lent you and four friends an island. It still has the label on: “Back by Sunday, please.” Your boat touches the sand.'
        imageKey: labelled-island
        symbolism: The landing is the first five minutes of any gathering, when everybody slips into a part.
        choices:
          - id: friendship-2-landing-walk
            label: Walk the shoreline and report back
            traits: [curious, steady]
            interpretation: In a group you may be the scout, happiest returning with news.
            recollection: On landing at the borrowed island, you walked all the way round it and came back with a full report.
          - id: friendship-2-landing-declare
            label: Declare yourself Minister for Coconuts
            traits: [playful, independent]
            interpretation: You might prefer a role that you invented to any of those on offer.
            recollection: Within a minute of reaching the borrowed island, you had appointed yourself Minister for Coconuts, answerable to no one.
          - id: friendship-2-landing-leap
            label: Leap out and haul everyone ashore
            traits: [bold, generous]
            interpretation: Perhaps you get wet first so that the day can start for everybody else.
            recollection: When the boat reached the borrowed island, you went over the side and dragged it up the beach, friends and all.
          - id: friendship-2-landing-stay
            label: Stay in the boat a moment to watch your friends
            traits: [reflective, tender]
            interpretation: The sight of your friends enjoying themselves may be your favourite view.
            recollection: As your friends ran up the island’s beach, you stayed a moment in the boat to see them all so happy.
      - id: friendship-2-bedrooms
        scenario: The house is a giant seashell with five bedrooms, each smaller than the one below. Everyone says they really don’t mind.
        imageKey: shell-house
        symbolism: The bedrooms are all the small unfairnesses that friends are too polite to discuss.
        choices:
          - id: friendship-2-bedrooms-take
            label: Take the tiny room so nobody dreads it
            traits: [tender, independent]
            interpretation: You may feel a friend’s unspoken worry so clearly that it is easier to remove the cause.
            recollection: In the seashell house, you saw a friend eyeing the tiniest bedroom with dread and carried your own bag up to it.
          - id: friendship-2-bedrooms-work
            label: Work out who needs the big room most
            traits: [reflective, generous]
            interpretation: Fairness, to you, might mean remembering what kind of year each person has had.
            recollection: Faced with five unequal bedrooms in a seashell, you thought back over everybody’s year and knew who needed the big one.
          - id: friendship-2-bedrooms-have
            label: Have everyone move up one room each night
            traits: [steady, playful]
            interpretation: You seem to trust a simple system to keep friends fond of each other.
            recollection: You settled the matter of the seashell’s bedrooms by having everyone move up one floor each night, pillows in hand.
          - id: friendship-2-bedrooms-say
            label: Admit you want the big room, and ask who else does
            traits: [bold, curious]
            interpretation: Perhaps you find that one honest preference lets all the others out.
            recollection: While everyone stood outside the seashell house not minding about bedrooms, you announced that you wanted the big one and invited further confessions.
      - id: friendship-2-washing-up
        scenario: By Wednesday the washing-up has reached the rafters, and an octopus has moved into the sink. Nobody has mentioned it.
        imageKey: washing-up-octopus
        symbolism: The sink is the unglamorous work that keeps any group going.
        choices:
          - id: friendship-2-washing-up-wash
            label: Wash up alone while the others swim
            traits: [independent, generous]
            interpretation: You might find it simpler to do a favour than to hold a meeting about it.
            recollection: While the others were swimming, you shut the island’s kitchen door and washed three days of plates in blissful solitude.
          - id: friendship-2-washing-up-check
            label: Check on the friend who usually washes up
            traits: [tender, curious]
            interpretation: A job left undone may tell you that somebody is not quite themselves.
            recollection: When the washing-up reached the rafters, you went looking for the friend who usually did it, to see what was wrong.
          - id: friendship-2-washing-up-lay
            label: Lay the octopus a place at dinner
            traits: [playful, reflective]
            interpretation: You seem able to make a point so that everyone laughs and still takes it.
            recollection: Since nobody would mention the octopus in the washing-up, you laid it a place at dinner and waited for comment.
          - id: friendship-2-washing-up-pin
            label: Pin up a rota, octopus included
            traits: [steady, bold]
            interpretation: You may be willing to look dull for a minute to save a week of muttering.
            recollection: You met the island’s tower of dirty plates with a rota, on which the octopus was down for Thursday.
      - id: friendship-2-quarrel
        scenario: Two friends fall out over cards, and the island cracks in half. You are on the picnic blanket, which now spans the gap.
        imageKey: cracked-island
        symbolism: The blanket is where you find yourself when you are fond of both sides.
        choices:
          - id: friendship-2-quarrel-peg
            label: Peg the island together and hear each side
            traits: [steady, curious]
            interpretation: Perhaps you can listen to two versions of a story and stay loyal to both tellers.
            recollection: When a quarrel split the island, you pegged the picnic blanket to both halves and heard each side out in turn.
          - id: friendship-2-quarrel-tell
            label: Tell both friends how much the rift hurts
            traits: [tender, bold]
            interpretation: You may be the one who says what the quarrel is costing everybody.
            recollection: From a blanket stretched over a broken island, you told two furious friends how much it hurt to see them like that.
          - id: friendship-2-quarrel-serve
            label: Serve pancakes exactly in the middle
            traits: [generous, playful]
            interpretation: You might make peace by giving people a reason to sit at the same table.
            recollection: With your friends sulking on separate halves of the island, you made pancakes and served them precisely over the crack.
          - id: friendship-2-quarrel-go
            label: Go for a swim while your friends make up
            traits: [independent, reflective]
            interpretation: You seem to credit your friends with being able to make up without a referee.
            recollection: The island cracked over somebody else’s card game, and you went for a long swim while the players repaired the damage.
      - id: friendship-2-parrot
        scenario: Peace returns. Then the island’s parrot repeats what your friends say when you are not there. It is fond, accurate, and stings a bit.
        imageKey: island-parrot
        symbolism: The parrot is the discovery that your friends know you as well as you know them.
        choices:
          - id: friendship-2-parrot-teach
            label: Teach the parrot your praise of each friend
            traits: [generous, steady]
            interpretation: You may answer a small hurt by putting something kinder into circulation.
            recollection: After the parrot told you what your friends said about you, you spent an hour teaching it compliments to carry back.
          - id: friendship-2-parrot-tell
            label: Tell the parrot you plan to stay that way
            traits: [independent, bold]
            interpretation: Perhaps you can hear a fair review of yourself without taking it as a request.
            recollection: On hearing your friends’ verdict from a parrot, you agreed with every word and said you had no plans to change.
          - id: friendship-2-parrot-do
            label: Do the parrot’s version of you by the fire
            traits: [playful, tender]
            interpretation: You might take the sting out of a thing by being the first to find it funny.
            recollection: You took the parrot’s unflattering impression of you back to the campfire and performed it until everyone was forgiven.
          - id: friendship-2-parrot-offer
            label: Offer the parrot a fig to go on
            traits: [curious, reflective]
            interpretation: Seeing yourself from outside may be worth a wince to you.
            recollection: When the island’s parrot let slip what your friends really thought, you winced, found it a fig and asked for more.
      - id: friendship-2-closing
        scenario: On Sunday evening the island begins to fold shut, like a pop-up book. The five of you have about ten minutes left.
        imageKey: pop-up-island
        symbolism: The closing book is the end of a time together that cannot be had in the same way twice.
        choices:
          - id: friendship-2-closing-write
            label: Write the week down in the island’s margin
            traits: [reflective, steady]
            interpretation: You may be the one who holds the group’s memory, dates and all.
            recollection: As the island folded shut like a book, you knelt in its margin and wrote down everything that had happened.
          - id: friendship-2-closing-take
            label: Take one last dive off the rising page
            traits: [bold, independent]
            interpretation: You seem to prefer an ending with a splash to one that trails away.
            recollection: With ten minutes of the island left, you ran up the rising page and dived off the top corner.
          - id: friendship-2-closing-lift
            label: Lift a corner to see the next page
            traits: [curious, playful]
            interpretation: Perhaps the end of one outing is where you start wondering about the next.
            recollection: While the others were saying goodbye to the pop-up island, you lifted a corner to see what was on the next page.
          - id: friendship-2-closing-slip
            label: Slip a pebble into each friend’s bag
            traits: [generous, tender]
            interpretation: You might want everybody to get home and find that they were thought of.
            recollection: In the island’s last ten minutes, you chose four pebbles and hid one in the bag of each friend.
  - id: friendship-3
    index: 3
    title: The Lantern Fair
    imageKeyByTrait:
      steady: lantern-wheel
      curious: summer-under-ice
      bold: carp-lantern
      tender: thawing-reply
      playful: antlered-friend
      reflective: summer-under-ice
      independent: dawn-floes
      generous: lantern-wheel
    questions:
      - id: friendship-3-lanterns
        scenario: Once in ten years the river freezes and a fair rises on the ice. Its great wheel carries a lantern for every friend you ever had.
        imageKey: lantern-wheel
        symbolism: The wheel is everyone you have been close to, seen all at once.
        choices:
          - id: friendship-3-lanterns-follow
            label: Follow a lantern you cannot put a name to
            traits: [curious, independent]
            interpretation: The people you lost track of may intrigue you as much as the ones you kept.
            recollection: At the fair on the frozen river, you wandered off after the one lantern you could not put a name to.
          - id: friendship-3-lanterns-stand
            label: Stand and thank each lantern as it passes
            traits: [reflective, generous]
            interpretation: You seem to know which parts of you came from which friend.
            recollection: You stood through a whole turn of the lantern wheel, remembering what each old friend had given you.
          - id: friendship-3-lanterns-wait
            label: Wait at the old spot in the same old hat
            traits: [steady, playful]
            interpretation: Perhaps you like being the landmark that other people find their way back by.
            recollection: After ten years away from the Lantern Fair, you went to the usual spot, wearing the same regrettable hat.
          - id: friendship-3-lanterns-run
            label: Run to cup the lantern that is flickering
            traits: [tender, bold]
            interpretation: A friendship that is fading might pull at you harder than all the bright ones.
            recollection: Out of a whole wheel of friends’ lanterns, you saw the one that flickered and ran across the ice to shield it.
      - id: friendship-3-antlers
        scenario: Your oldest friend skates up. Since you last met, they have grown a magnificent pair of antlers, and seem very happy about it.
        imageKey: antlered-friend
        symbolism: The antlers are the life that a friend has grown while you were not looking.
        choices:
          - id: friendship-3-antlers-say
            label: Say you always saw the antlers coming
            traits: [reflective, bold]
            interpretation: You may have understood some friends long before they got there themselves.
            recollection: When your oldest friend turned up with antlers, you thought back to the beginning and said that the signs had all been there.
          - id: friendship-3-antlers-get
            label: Get two cocoas and hear about every branch
            traits: [curious, generous]
            interpretation: You seem glad to meet an old friend as if they were somebody new.
            recollection: You sat your newly antlered friend down with a cocoa and had the history of every single branch.
          - id: friendship-3-antlers-hang
            label: Hang your mittens on the nearest antler
            traits: [playful, tender]
            interpretation: Teasing might be how you tell someone that nothing between you has changed.
            recollection: Your oldest friend had grown magnificent antlers, and you greeted them by hanging your mittens on the nearest point.
          - id: friendship-3-antlers-skate
            label: Skate on together, antlers or no antlers
            traits: [independent, steady]
            interpretation: Perhaps you have never needed a friend’s life to resemble your own.
            recollection: Reunited with a friend who now had antlers, you allowed a little extra headroom and skated on as before.
      - id: friendship-3-summer
        scenario: Under the ice, a summer day you once shared is still going on. Looking down, you find that you each remember it quite differently.
        imageKey: summer-under-ice
        symbolism: The summer is a shared past, of which there are always two copies.
        choices:
          - id: friendship-3-summer-go
            label: Go through that summer day hour by hour
            traits: [steady, curious]
            interpretation: You may care about keeping the record straight because you mean to keep it for good.
            recollection: Looking down at an old summer under the ice, you and your friend went through it patiently from breakfast onwards.
          - id: friendship-3-summer-heckle
            label: Heckle your young selves through the ice
            traits: [playful, bold]
            interpretation: You seem fondest of the past when it is allowed to be ridiculous.
            recollection: On spotting your younger selves beneath the frozen river, you rapped on the ice and shouted remarks about the haircuts.
          - id: friendship-3-summer-watch
            label: Watch the day again from your friend’s side
            traits: [reflective, tender]
            interpretation: You might be willing to revise a favourite memory to make room for someone else’s.
            recollection: You lay on the ice and watched that long-ago summer day once more, this time from where your friend had stood.
          - id: friendship-3-summer-give
            label: Let your friend keep their version of the summer
            traits: [generous, independent]
            interpretation: Perhaps you would sooner leave a friend their story than win the point.
            recollection: Your friend remembered the summer under the ice quite differently, and you made them a present of being right.
      - id: friendship-3-reply
        scenario: The chestnut seller also thaws unsent messages. On the brazier, starting to drip, is the reply you have owed your friend for six years.
        imageKey: thawing-reply
        symbolism: The ice is a silence that nobody intended and that grew harder to break each month.
        choices:
          - id: friendship-3-reply-crack
            label: Read your six-years-late reply aloud
            traits: [bold, reflective]
            interpretation: Once you have faced a thing, you may want it said without another minute’s delay.
            recollection: You cracked a six-year-old reply out of its block of ice and read it aloud beside the chestnut stall.
          - id: friendship-3-reply-add
            label: Deliver the late reply with supper thrown in
            traits: [generous, curious]
            interpretation: You seem to apologise by making the next hour as good as you can.
            recollection: Along with a reply that was six years late, you gave your friend hot chestnuts, supper and your entire evening.
          - id: friendship-3-reply-let
            label: Let the reply melt, and trust your friend knows
            traits: [independent, tender]
            interpretation: You might believe that a real friendship does not count the days between messages.
            recollection: You let your overdue reply melt away on the brazier, trusting your friend to know that silence had never meant forgetting.
          - id: friendship-3-reply-pick
            label: Pick up the chat as if a minute had passed
            traits: [playful, steady]
            interpretation: Perhaps your way across a long gap is to step over it with a straight face.
            recollection: When your unsent message finally thawed, you answered a six-year-old question as though you had only popped out for milk.
      - id: friendship-3-carp
        scenario: At midnight the old crowd lifts the great carp lantern, one pole each. One friend has not come. Their pole skates along by itself.
        imageKey: carp-lantern
        symbolism: The empty pole is the person who has slipped out of the circle.
        choices:
          - id: friendship-3-carp-ask
            label: Ask who last heard from the missing friend
            traits: [tender, curious]
            interpretation: Even in a happy crowd, you may feel the outline of whoever is not there.
            recollection: Under the great carp lantern, you could not stop looking at the unheld pole, and asked who had last heard anything.
          - id: friendship-3-carp-keep
            label: Keep the missing friend’s place in the line
            traits: [steady, reflective]
            interpretation: You seem to regard membership as permanent, whatever the attendance.
            recollection: All through the midnight procession, you matched your pace to an absent friend’s pole so that its place stayed open.
          - id: friendship-3-carp-parcel
            label: Post the missing friend a piece of the fair
            traits: [generous, playful]
            interpretation: You might find it hard to enjoy a treat until the absent have had their share.
            recollection: For the friend who missed the Lantern Fair, you packed a parcel with a toffee apple, a paper scale and some snow.
          - id: friendship-3-carp-steer
            label: Steer the parade to the missing friend’s door
            traits: [bold, independent]
            interpretation: Where others wonder whether to get in touch, you may already be ringing the bell.
            recollection: Since one friend had not come to the procession, you turned the giant carp off the river and up their street.
      - id: friendship-3-thaw
        scenario: At sunrise the river thaws, and each friend drifts homeward on a separate floe. Your lantern is still alight.
        imageKey: dawn-floes
        symbolism: The floes are separate lives, which carry people apart without anyone choosing it.
        choices:
          - id: friendship-3-thaw-tell
            label: Tell each friend what you missed about them
            traits: [tender, generous]
            interpretation: Perhaps you cannot let people go until they know what they mean to you.
            recollection: As the river broke up at sunrise, you called across to each drifting friend the thing you had missed most about them.
          - id: friendship-3-thaw-jump
            label: Jump the floes and fix a date for spring
            traits: [bold, steady]
            interpretation: You seem unwilling to leave anything as important as a friend to the current.
            recollection: When the thaw began carrying everyone home, you leapt from floe to floe until they had all agreed to April.
          - id: friendship-3-thaw-hitch
            label: Hitch a lift to see where a friend lives now
            traits: [curious, playful]
            interpretation: You may want to know the present-day person as well as the one in the stories.
            recollection: At the end of the Lantern Fair you stepped on to a friend’s floe, just to see where it went.
          - id: friendship-3-thaw-lie
            label: Lie back by your lantern and enjoy the drift
            traits: [independent, reflective]
            interpretation: The trip home alone might be one of your favourite parts of seeing people.
            recollection: After the reunion you lay back on your own floe, with your own lantern, and let the river take its time.
