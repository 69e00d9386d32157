entries:
  - id: reflective-01
    insight: The perfect reply tends to reach you a day or two late, beautifully made, when everyone has gone home.
    task: Deliver one anyway. Begin with “I’ve been thinking about what you said”.
  - id: reflective-02
    insight: Your days are like old camera film. You often can’t tell what you have got until it has spent some time in the dark.
    task: Pick an event from last week, and write down what you now think of it.
  - id: reflective-03
    insight: Staring out of the window could be the busiest part of your day. It is unfortunate that it looks so much like being available.
    task: Give yourself three minutes with a view of anything, and count it as something done.
  - id: reflective-04
    insight: Perhaps you rehearse conversations so fully, doing both voices, that the real person seems to be getting their lines wrong.
    task: Note one thing somebody says today that you could never have scripted for them.
  - id: reflective-05
    insight: A two-line message from you is sometimes all that survives of five paragraphs. The reader sees the spoon and never the tree.
    task: Send one unimportant message exactly as it first comes out.
  - id: reflective-06
    insight: In a group, you might speak once, near the end. It is often the sentence that people repeat afterwards.
    task: Offer one thought today while it is still half made, and say that it is.
  - id: reflective-07
    insight: “How are you?” can be a hard question if you are inclined to check.
    task: Answer it properly for yourself, in a sentence that you could not have written yesterday.
  - id: reflective-08
    insight: You are probably one of those who sit through the credits. It seems abrupt to go straight from a whole world to finding the exit.
    task: When something ends today, leave one empty minute before you start the next thing.
  - id: reflective-09
    insight: A remark you made years ago may still come up for review at night. You are very likely the only surviving member of that committee.
    task: Write the old remark on a scrap of paper, add “no further business”, and throw it away.
  - id: reflective-10
    insight: The difference between “annoyed” and “disappointed” might matter a great deal to you. A feeling won’t sit down until it has the right name.
    task: Try three words on your present mood, and keep the one that fits closest.
  - id: reflective-11
    insight: Walking past somewhere you used to live, you may half expect to meet yourself coming out.
    task: Think of an old front door, and tell the person behind it one thing that turned out all right.
  - id: reflective-12
    insight: You seem to keep up with the lives you didn’t choose, like cousins abroad. They are always doing suspiciously well.
    task: Picture one of those other lives on a day when its drains are blocked.
  - id: reflective-13
    insight: Your silence can be mistaken for disapproval, when you are only giving the remark more thought than its owner did.
    task: 'Put a caption on one pause today: “I’m just thinking, that was interesting”.'
  - id: reflective-14
    insight: One sentence can stop you for ten minutes, book open on your chest. You may be a slow reader in the way that some are slow eaters.
    task: Write out from memory a line that has stayed with you, then see what you have altered.
  - id: reflective-15
    insight: Having thought about a friend all week, you can be startled to learn that, from their side, you haven’t been in touch.
    task: Let the person who has been most on your mind have some proof of it.
  - id: reflective-16
    insight: Even in the middle of a party, some part of you may be up in the gallery, observing that you are at a party.
    task: Hold something cold or rough for thirty seconds, and see how long you can go without commentary.
  - id: reflective-17
    insight: You tend to notice when something has happened for the third time. Other people are still having three separate surprises.
    task: Name one thing that your last few good days had in common.
  - id: reflective-18
    insight: Understanding exactly why you put something off can be so satisfying that it almost replaces doing it.
    task: Do the first two minutes of that thing, and leave the reasons for later.
  - id: reflective-19
    insight: Small talk seems to tire you more than large talk. You could do mortality for hours, but parking takes it out of you.
    task: Take one remark about the weather today and ask what weather they loved as a child.
  - id: reflective-20
    insight: When you apologise, it is likely to be accurate. You have been over the ground and can say precisely where you trod.
    task: Go over something you handled well, as closely as if it had gone badly.
  - id: reflective-21
    insight: Your decisions often seem to get made overnight, by a back room that dislikes being asked how it is getting on.
    task: Write one open question on a slip of paper, and turn it face down until tomorrow.
  - id: reflective-22
    insight: Three good events in a row might be one too many. You like to finish chewing.
    task: Find a gap in the coming days and mark it as taken.
  - id: reflective-23
    insight: After doing something kind, you may search it for selfish motives until you find one. The other person still got their soup.
    task: Recall one decent thing you did, and describe it without using “but” or “only”.
  - id: reflective-24
    insight: Someone may have changed your life with an aside that they can’t remember making. You took it home and it grew.
    task: Trace one of your beliefs back to the place where you first heard it said.
