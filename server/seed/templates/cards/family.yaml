steady:
  titles:
    curious: The Family Almanac
    bold: The Stormproof Roof
    tender: The Warm Hearthstone
    playful: The Master of Ceremonies
    reflective: The Deep Root
    independent: The Old Garden Oak
    generous: The Sunday Table
  firstSentences:
    - You are the part of home that is still where everyone left it.
    - You get the whole lot of them there, slowly, with nobody left behind.
    - Things get handed down because you keep doing them.
  secondSentences:
    - Your people could find your chair in the dark.
    - Whatever you agreed to carry in March, you still have in November.
    - The old recipe is safe with you, mistakes included.
curious:
  titles:
    steady: The Family Archivist
    bold: The Opener of Trunks
    tender: The Album Annotator
    playful: The Attic Rummager
    reflective: The Family Tree Climber
    independent: The Roving Cousin
    generous: The Finder of Lost Cousins
  firstSentences:
    - You have known these people for years, and you still have follow-up questions.
    - You are the one who asks why your lot have always done it this way.
    - You turn every old photograph over to see what is written on the back.
  secondSentences:
    - Very little is said in that kitchen without reaching you.
    - On any long haul, you end up in front with whoever knows the stories.
    - A family legend is lucky to get past you with its dates intact.
bold:
  titles:
    steady: The Lion at the Gate
    curious: The Family Pioneer
    tender: The Tiger in the Kitchen
    playful: The Household Whirlwind
    reflective: The Pattern Breaker
    independent: The Free-Flying Fledgling
    generous: The Clan Champion
  firstSentences:
    - You say at the table what the others were saving for the drive home.
    - When your people cannot decide, you pick a road and take the complaints.
    - Some things ran in the family until they ran into you.
  secondSentences:
    - Anyone unkind to one of yours will be hearing from you shortly.
    - The hard conversation usually starts with you clearing your throat.
    - If there is a mammoth in the room, you will be mentioning it.
tender:
  titles:
    steady: The Porch Light
    curious: The Family Interpreter
    bold: The Sheltering Wing
    playful: The Bedtime Story
    reflective: The Remembered Lullaby
    independent: The Homesick Swallow
    generous: The Heart of the House
  firstSentences:
    - You know who is upset before they have got their boots off.
    - You notice who is flagging a mile before they say so.
    - You can see the child in people who stopped being one long ago.
  secondSentences:
    - Nobody stays on the edge of the room for long with you there.
    - You slow down for the stragglers and blame your own shoes.
    - Certain handwriting on an old label can still undo you.
playful:
  titles:
    steady: The Resident Comedian
    curious: The Secret Passage
    bold: The Banister Slider
    tender: The Blanket Fort Builder
    reflective: The Teller of Tall Tales
    independent: The Merry Black Sheep
    generous: The Pudding Smuggler
  firstSentences:
    - In your house, even the drying-up has a championship.
    - You can make a wrong turning in the rain into everyone’s favourite holiday.
    - You inherited the family stories and have been improving them ever since.
  secondSentences:
    - Your end of the table is the one that gets told to settle down.
    - Heavy things weigh less once you have given them a silly name.
    - You do all the voices, including some not heard for years.
reflective:
  titles:
    steady: The Old Soul of the House
    curious: The Reader of Tree Rings
    bold: The Fireside Truth-Teller
    tender: The Household Memory
    playful: The Family Cartoonist
    independent: The Window Seat
    generous: The Kitchen Table Sage
  firstSentences:
    - You sit in the thick of your people and see the whole play.
    - You speak last in a family debate, and it tends to end there.
    - You go through what you were handed, piece by piece, before deciding what to keep.
  secondSentences:
    - You understand most gatherings about two days afterwards.
    - You think about how this stretch of road will be remembered.
    - When an old voice comes out of your mouth, you know whose it is.
independent:
  titles:
    steady: The Cottage Next Door
    curious: The Far-Flung Branch
    bold: The Apple That Rolled
    tender: The Homing Pigeon
    playful: The Household Cat
    reflective: The Attic Skylight
    generous: The Surprise Homecoming
  firstSentences:
    - You belong best where you have a door of your own to shut.
    - You travel with your people, on your own two feet.
    - You know where you come from, and you chose where you went next.
  secondSentences:
    - When you turn up, everyone knows that you wanted to.
    - You pack your own bag and are nobody’s extra errand.
    - Given a trodden path, you still eye the fresh snow.
generous:
  titles:
    steady: The Long Table
    curious: The Gatherer of Strays
    bold: The Wide-Open Door
    tender: The Extra Blanket
    playful: The Second Helping
    reflective: The Planter of Acorns
    independent: The Doorstep Elf
  firstSentences:
    - Your idea of family is whoever is here, plus anyone they would like to bring.
    - Nobody in your family has ever had to ask twice, and few have had to ask once.
    - You hand on the best of what you got, and a good deal that you never did.
  secondSentences:
    - Nobody gets out of your kitchen without something in foil.
    - Somehow your bag is full of other people’s jumpers.
    - An heirloom stays with you only until someone admires it.
