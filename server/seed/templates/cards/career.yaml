steady:
  titles:
    curious: The Master of Methods
    bold: The Storm Anchor
    tender: The Steadying Hand
    playful: The Plate Spinner
    reflective: The Spirit Level
    independent: The All-Weather Hand
    generous: The Crew’s Backbone
  firstSentences:
    - The last piece you make on a Friday is as sound as the first on Monday.
    - You get a long way by never skipping the next mile.
    - When a team starts to flap, you are the rope that holds.
  secondSentences:
    - Whatever you pick up tends to get finished, corners included.
    - Once you have a bearing, you keep it through the dull stretches.
    - People plan around your word, and it bears the weight.
curious:
  titles:
    steady: The Fine-Tuner
    bold: The Lightning Bottler
    tender: The Backstage Listener
    playful: The Tea-Break Inventor
    reflective: The Root-Cause Detective
    independent: The Off-Map Scout
    generous: The Walking Field Guide
  firstSentences:
    - You cannot work a lever for long without finding out what it is attached to.
    - You steer towards whichever part of the map is still blank.
    - You ask the question that the whole room had been working around.
  secondSentences:
    - An odd result can make your entire afternoon.
    - Your detours have a way of becoming your qualifications.
    - Sooner or later you know how everyone else’s act is done.
bold:
  titles:
    steady: The Natural Captain
    curious: The Test Pilot
    tender: The Warm Front
    playful: The Flying Start
    reflective: The Well-Timed Thunderclap
    independent: The Self-Starting Storm
    generous: The First Hand Up
  firstSentences:
    - You start before the instructions arrive, and they often have to catch you up.
    - You draw the mountain first and work out the stairs on the way up.
    - When nobody is in charge, you can bear it for about a minute.
  secondSentences:
    - A short deadline only seems to improve your mood.
    - Given two routes, you lean towards the one with the drop.
    - If a thing needs saying to the room, you will stand up and say it.
tender:
  titles:
    steady: The Human Touch
    curious: The Crew’s Barometer
    bold: The Apprentice’s Champion
    playful: The Maker of Rainbows
    reflective: The Considerate Architect
    independent: The One-Person Microclimate
    generous: The Safety Net
  firstSentences:
    - You never quite forget that somebody will be standing under what you make.
    - You judge a route by the state people are in when they arrive.
    - You can spot stage fright from the far side of the tent.
  secondSentences:
    - Beginners bring you the attempts they hide from everyone else.
    - No summit tempts you much if it means becoming harder.
    - You also hear who has stopped talking, and go to find out why.
playful:
  titles:
    steady: The Sure-Handed Juggler
    curious: The Whirlwind Tinkerer
    bold: The Opening Act
    tender: The Sunny Spell
    reflective: The Workshop Wit
    independent: The Merry Maverick
    generous: The Crew’s Second Wind
  firstSentences:
    - Hand you a dull task and it comes back finished, with a rabbit hidden in it.
    - You follow the fun, and it keeps turning out to be a road.
    - You get a tense room laughing, and then it can get to work.
  secondSentences:
    - Somewhere along the way, you will have turned it into a game.
    - Even your wrong turns end up as excellent stories.
    - When the show wobbles, you make the wobble part of the act.
reflective:
  titles:
    steady: The Long-Range Forecaster
    curious: The Blueprint Reader
    bold: The Patient Strategist
    tender: The Watcher in the Wings
    playful: The Workbench Philosopher
    independent: The Hilltop Thinker
    generous: The Word to the Wise
  firstSentences:
    - Half your work is done before anyone sees you pick up a tool.
    - You ask whether it is your mountain before you lace your boots.
    - You think before you speak, and it is often the bit that people write down.
  secondSentences:
    - Whatever went wrong on Monday has been understood by Wednesday.
    - Every so often you stop and check the map against the person holding it.
    - From the wings, you see things that the ring is too busy to notice.
independent:
  titles:
    steady: The Self-Winding Watch
    curious: The Freelance Explorer
    bold: The Solo Headliner
    tender: The Kindly Outrider
    playful: The One-Person Band
    reflective: The Signature Piece
    generous: The After-Hours Fixer
  firstSentences:
    - You work to a standard of your own, and it is stricter than the inspector’s.
    - You would rather draw a rough map than follow a handsome one.
    - Give you a whole act and a closed door, and you come back with a show.
  secondSentences:
    - Any tool you use for long ends up adjusted to your hand.
    - What counts as arriving is something you decide for yourself.
    - You can love the troupe and still keep your own caravan.
generous:
  titles:
    steady: The Trusty Tailwind
    curious: The Talent Spotter
    bold: The Opener of Doors
    tender: The Giver of Credit
    playful: The Canteen Legend
    reflective: The Base Camp Mentor
    independent: The Unsung Engine
  firstSentences:
    - You find the heavy end of any task and somehow you are already holding it.
    - Wherever you get to, you leave a handrail for the next person.
    - When the spotlight finds you, you swing it round to someone who earned it.
  secondSentences:
    - Any shortcut you discover is common knowledge by lunch.
    - Your plans tend to have spare seats in them.
    - People do their best work near you and cannot always say why.
