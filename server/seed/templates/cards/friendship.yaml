steady:
  titles:
    curious: The Trusty Compass
    bold: The Staunch Ally
    tender: The Shoulder to Lean On
    playful: The Maker of Traditions
    reflective: The Founding Member
    independent: The Fixed Star
    generous: The Saved Seat
  firstSentences:
    - Your friendships start with “same time next week?” and then simply never stop.
    - When you say you are coming, the others know the plan is real.
    - Ten years on, you have the same number and you still pick up.
  secondSentences:
    - If you said you would keep in touch, you have already picked the day.
    - At the end of the night, you count heads.
    - Nobody has ever fallen off your birthday list.
curious:
  titles:
    steady: The Living Address Book
    bold: The Befriender of Strangers
    tender: The Story Catcher
    playful: The Partner in Detours
    reflective: The Kindred Spirit Spotter
    independent: The Friend in Every Port
    generous: The Great Introducer
  firstSentences:
    - Given a stranger and three stops, you can get the whole life story.
    - You can find out something new about a friend in front of their oldest friends.
    - You meet old friends as if the best chapter might be the one you missed.
  secondSentences:
    - The less you have in common, the closer you pull your chair.
    - You also want to know what the one in the corner thinks.
    - After all this time, you have still not run out of questions.
bold:
  titles:
    steady: The Friend in Your Corner
    curious: The First Hello
    tender: The Fierce Defender
    playful: The Ringleader
    reflective: The Honest Friend
    independent: The Icebreaker
    generous: The Rallying Cry
  firstSentences:
    - You decide that someone is your friend, and inform them shortly afterwards.
    - Five people say “I don’t mind”, and then, thank goodness, there is you.
    - No silence is so long that you will not ring in the middle of it.
  secondSentences:
    - When a hello is needed, yours tends to get there first.
    - If something needs saying, the others look at you.
    - You would cross a country to knock on the right door.
tender:
  titles:
    steady: The Trusted Confidant
    curious: The One Who Notices
    bold: The Bear Hug
    playful: The Spirit Lifter
    reflective: The Fireside Friend
    independent: The Keeper of Secrets
    generous: The Night Listener
  firstSentences:
    - People tell you things somewhere after the third stop, and you keep them safe.
    - In a room full of laughter, you know who has stopped joining in.
    - You still know where your old friends bruise, and you still step round it.
  secondSentences:
    - Shy people tend to end up sitting next to you.
    - You are not quite having fun until everyone is.
    - Your goodbyes take a while, because you mean them.
playful:
  titles:
    steady: The In-Joke Inventor
    curious: The Co-Conspirator
    bold: The Life and Soul
    tender: The Cheerer-Up in Chief
    reflective: The Knowing Look
    independent: The Wild Card
    generous: The Travelling Party
  firstSentences:
    - You say one ridiculous thing, and whoever laughs is yours for life.
    - Half of what your friends say to each other began as a joke of yours.
    - Five minutes with you, and the most dignified old friend is fourteen again.
  secondSentences:
    - A long delay in your company counts as a night out.
    - When a plan goes wrong, you start enjoying it.
    - You also remember every nickname, unfortunately.
reflective:
  titles:
    steady: The Wise Old Friend
    curious: The People Watcher
    bold: The Friend Who Sees Clearly
    tender: The Comfortable Silence
    playful: The Fond Chronicler
    independent: The Deep Well
    generous: The Sounding Board
  firstSentences:
    - You make friends slowly, from the window seat, and are seldom wrong about them.
    - You say the least at dinner, and it is your remark that people take home.
    - You remember who your friends used to be, and can tell them how far they have come.
  secondSentences:
    - A good conversation stays with you long after your stop.
    - You can tell the good old days while they are happening.
    - You know which bits of you were borrowed from which friend.
independent:
  titles:
    steady: The Returning Comet
    curious: The Roving Correspondent
    bold: The Free-Range Friend
    tender: The Cat Who Chose You
    playful: The Surprise Guest
    reflective: The Rare Bird
    generous: The Friend Without a Tally
  firstSentences:
    - You never go looking for friends, and have somehow acquired some excellent ones.
    - You love the gang, and you love it most after a long walk by yourself.
    - You can go a year without a word and pick up in the middle of the sentence.
  secondSentences:
    - You never crowd anyone, and people breathe easier for it.
    - You draw the line at matching T-shirts.
    - Nobody has to apologise to you for having been busy.
generous:
  titles:
    steady: The Lift Home
    curious: The Finder of Just the Thing
    bold: The One-Person Rescue Party
    tender: The Bringer of Soup
    playful: The Merry Host
    reflective: The Believer in People
    independent: The Phantom Helper
  firstSentences:
    - You have shared your sandwiches before you have asked anyone’s name.
    - You pack for five, even when you are only asked to bring yourself.
    - All over the map, old friends are still using something you gave them.
  secondSentences:
    - Few people leave you without a snack or a useful number.
    - Somehow the best slice ends up on another plate.
    - However long it has been, there is a bed made up at yours.
