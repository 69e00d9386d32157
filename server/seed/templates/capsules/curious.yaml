entries:
  - id: curious-01
    insight: You might go to look up one actor’s age and surface forty minutes later knowing a good deal about Portuguese lighthouses.
    task: Retrace your latest rabbit hole, link by link, back to the question that began it.
  - id: curious-02
    insight: Ask what someone does all day and you probably want the real answer. Some people have waited years for your second question.
    task: Ask someone which part of their day is harder than it looks.
  - id: curious-03
    insight: 'All those open tabs could be a kind of guest list: people you could turn into, given a free afternoon.'
    task: Open the oldest thing you saved for later. Give it three minutes or wave it off.
  - id: curious-04
    insight: A door marked “Private” is likely to stay with you longer than anything in the rooms you were shown.
    task: Pick a closed door, hatch or lid in sight, and sketch your best guess at what is behind it.
  - id: curious-05
    insight: Being wrong seems to bother you less than it does most people, provided the right answer is stranger.
    task: Guess where the word “clue”, “muscle” or “window” comes from, then find out.
  - id: curious-06
    insight: Perhaps a cupboard somewhere holds the kit from your former enthusiasms. You may have left each one just when you had what you came for.
    task: Name a hobby you dropped, and one thing it taught you to see that you still see.
  - id: curious-07
    insight: For you, a good fact may not feel fully owned until somebody else has been stopped in a doorway and told it.
    task: Match the best thing you learnt this week to the one person who would love it, and deliver it.
  - id: curious-08
    insight: The unfamiliar dish tends to win, even against one you know you love. A disappointment at least counts as news.
    task: Take a sip or bite of something you have daily, and find a flavour in it you have never named.
  - id: curious-09
    insight: When a friend is upset, you can get so interested in why that the “oh, you poor thing” arrives a little late.
    task: When someone grumbles today, agree that it sounds rotten before you ask anything.
  - id: curious-10
    insight: Your shortcuts are probably longer than the road. You wanted to see how the two streets joined up.
    task: Draw your neighbourhood from memory, and put a question mark where your knowledge runs out.
  - id: curious-11
    insight: Left with nothing to read, you may well read the shampoo. Boredom has trouble getting you on your own.
    task: Find the smallest print within reach, and chase up one word from it.
  - id: curious-12
    insight: “That’s just how it’s done” closes the subject for most people. In your ears it can sound like a starting pistol.
    task: Choose one custom you follow today, such as saying hello, and invent a theory of how it began.
  - id: curious-13
    insight: Once you can see how a project will come out, finishing it might feel like copying up someone else’s homework.
    task: Go back to something nearly done, and look for one thing about it that you still can’t predict.
  - id: curious-14
    insight: Half an overheard sentence can keep you going for days. You may never learn what Denise did with the canoe.
    task: Collect one scrap of passing talk, live or broadcast, and write the line that came before it.
  - id: curious-15
    insight: A broken gadget can give you a small, guilty lift. At last there is a reason to look inside.
    task: Study a zip, a hinge or a pen until you could explain it to a six-year-old.
  - id: curious-16
    insight: Choosing can take you ages, possibly because the research is the treat and deciding would bring it to an end.
    task: Settle one tiny choice today using only what you already know.
  - id: curious-17
    insight: “That reminds me” could be your motto. Bees lead to town planning by a route that is perfectly clear from inside your head.
    task: Pick two unrelated things in view, and connect them in three steps.
  - id: curious-18
    insight: New people get your best questions. The ones you have known longest may have been filed under “read”, with chapters still coming out.
    task: Ask someone you know well what they have changed their mind about lately.
  - id: curious-19
    insight: You seem to like the first lesson, when you are hopeless and everything is a discovery. Many people arrange their lives to avoid it.
    task: Learn to count to five in a language you have never tried.
  - id: curious-20
    insight: 'With every answer a few seconds away, you might be missing an old pleasure: going about all day with a question in your pocket.'
    task: Write down the next thing you want to look up, and leave it unanswered until dark.
  - id: curious-21
    insight: Odds are you were a child who asked “but why?” until an adult needed to lie down. You have since learnt to space them out.
    task: Recall something that puzzled you when you were small, and check whether you ever found out.
  - id: curious-22
    insight: Learn the name of one weed and suddenly it is on every wall. Your world may be more crowded than other people’s for this reason.
    task: Find something you see daily and can only call “that thing”. Get its proper name.
  - id: curious-23
    insight: You can find the other side of an argument so interesting that people lose track of which side you are on. Sometimes you do too.
    task: Write one thing you believe in a single sentence, with no “although”.
  - id: curious-24
    insight: 'Now and then it may sadden you that there won’t be time for all of it: the languages, the deep sea, whatever actually goes on in a piano.'
    task: Choose a subject you will never master, and enjoy exactly one paragraph about it.
