steady:
  titles:
    curious: The Patient Naturalist
    bold: The Cool Head
    tender: The Unhurried Noticer
    playful: The Cheerful Evergreen
    reflective: The Settled Mind
    independent: The Woodland Stoic
    generous: The Voice of Reason
  firstSentences:
    - Your mind takes one thing at a time, and the other things have learned to wait.
    - You learn the way an oak grows, a ring at a time and for good.
    - You make up your mind once, and it stays made overnight.
  secondSentences:
    - However hard the day stirs you, the water is clear again by morning.
    - What you have understood once, you can still find in the dark.
    - When the hedges move, you keep walking at the same pace.
curious:
  titles:
    steady: The Collector of Whys
    bold: The Thought Experimenter
    tender: The Wide-Eyed Wonderer
    playful: The Rabbit-Hole Regular
    reflective: The Natural Philosopher
    independent: The Idea Forager
    generous: The Cross-Pollinator
  firstSentences:
    - Your attention goes out for milk and comes home with a theory about herons.
    - You look up one thing and surface at dusk, knowing eleven others.
    - You take the wrong turning on purpose, in case it is interesting.
  secondSentences:
    - Anything that ripples gets a second look from you.
    - Every answer you plant comes up as three more questions.
    - Even a dead end leaves you pleased to know what was there.
bold:
  titles:
    steady: The Clear-Headed Pathfinder
    curious: The Riddle Cracker
    tender: The Lionhearted Thinker
    playful: The Walking Brainwave
    reflective: The Flash of Insight
    independent: The Cutter of Knots
    generous: The Clearer of Paths
  firstSentences:
    - You would sooner jump into a thought than stand on the bank feeling its temperature.
    - You learn by saying it out loud and seeing who throws a book at you.
    - You have usually decided by the time the others find the signpost.
  secondSentences:
    - A worry rarely gets to finish its sentence before you act on it.
    - Shown a better idea, you drop the old one where you stand.
    - If there is no gap in the hedge, there soon will be.
tender:
  titles:
    steady: The Keeper of Moments
    curious: The Unfurling Mind
    bold: The Follower of Hunches
    playful: The Dappled Daydreamer
    reflective: The Deep Listener
    independent: The Private Dreamer
    generous: The Kindly Mind Reader
  firstSentences:
    - You forget the date and the address, and remember exactly how it felt.
    - An idea takes root in you once you know whom it happened to.
    - You can feel the right path some time before you can explain it.
  secondSentences:
    - The light, the birdsong and the mood of the room all get in.
    - You handle a half-grown thought as if it might bruise.
    - Even your doubts get a scratch behind the ears.
playful:
  titles:
    steady: The Breakfast Puzzler
    curious: The Chaser of Tangents
    bold: The Quicksilver Wit
    tender: The Whimsy Gatherer
    reflective: The Wise Fool
    independent: The Sideways Thinker
    generous: The Sower of Notions
  firstSentences:
    - Your thoughts cross deep water the way a skimmed stone does, and they do get across.
    - You remember anything at all, provided it once made you laugh.
    - Offered left or right, you ask whether anyone has tried up.
  secondSentences:
    - Your worst memories are slowly being converted into your best stories.
    - No theory is so grand that you cannot hang a hat on it.
    - Your fears have trouble being taken seriously for long.
reflective:
  titles:
    steady: The Still Mind
    curious: The Wandering Ponderer
    bold: The Daring Contemplative
    tender: The Memory Gardener
    playful: The Amused Observer
    independent: The Forest Sage
    generous: The Lender of Perspective
  firstSentences:
    - You live each day twice, and the second showing has subtitles.
    - You read one page and then look out of the window for the other half of it.
    - Before you choose a path, you like to know who is doing the choosing.
  secondSentences:
    - Things go on sinking in with you long after the splash.
    - Your best thoughts are grown in the margins.
    - Afterwards you walk the whole route again in your head.
independent:
  titles:
    steady: The Inner Compass
    curious: The Self-Taught Scholar
    bold: The Freethinker
    tender: The Secret Gardener
    playful: The Untamed Imagination
    reflective: The Contented Hermit
    generous: The Second Opinion
  firstSentences:
    - There is a clearing in your head that appears on nobody else’s map.
    - You believe a thing once you have grown it yourself from seed.
    - You thank people warmly for their directions, then go the way you were going.
  secondSentences:
    - An hour out of everyone’s reach puts you right.
    - Your opinions are home-grown, knobbly bits and all.
    - Right or wrong, you like the turning to have been yours.
generous:
  titles:
    steady: The Thinking Partner
    curious: The Roaming Librarian
    bold: The Rescuer of Ideas
    tender: The Benefit of the Doubt
    playful: The Merry Explainer
    reflective: The Great Untangler
    independent: The No-Nonsense Oracle
  firstSentences:
    - Half of what you remember is being kept for somebody else.
    - You have hardly finished learning a thing before you know who would love it.
    - You find the way out fastest when somebody else is lost.
  secondSentences:
    - There is always a seat in your thoughts for one more person.
    - Whatever you know, other people are welcome to take cuttings.
    - You leave every puzzle a little easier for the next walker.
