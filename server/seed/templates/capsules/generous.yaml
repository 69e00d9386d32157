entries:
  - id: generous-01
    insight: You may take the broken biscuit so automatically that people believe you prefer them.
    task: 'Once today, give yourself the good one: the seat, the slice or the clean towel.'
  - id: generous-02
    insight: Wherever you go, you seem to see things that would be perfect for someone else. It is like walking round with a small crowd.
    task: Spot one thing today that is perfect for you, and simply note what it was.
  - id: generous-03
    insight: “It’s on my way” could be your most frequent fib. Your way has been known to include the far side of town.
    task: When you are next thanked, try “I was glad to” in place of “it was nothing”.
  - id: generous-04
    insight: Cooking for two, you probably make enough for six. Some part of you is always expecting travellers.
    task: Think who would be pleased to be asked round, and tell them so, no date required.
  - id: generous-05
    insight: At other people’s parties you are apt to end up holding a tea towel. Being a guest can feel like being left out of something.
    task: Let someone do a small thing for you from start to finish, with your hands in your lap.
  - id: generous-06
    insight: A problem mentioned near you is liable to get adopted. Some people were only taking theirs for a walk.
    task: Ask “Do you want a hand, or just a moan?” before you offer anything.
  - id: generous-07
    insight: Your books and dishes might be scattered over a dozen homes by now. You have a sort of empire.
    task: Recall something you lent and never saw again, and formally make it a present, in your head.
  - id: generous-08
    insight: “You two have to meet” is perhaps one of your happiest sentences. There may be friendships going about that you made by hand.
    task: Count the people who know each other because of you.
  - id: generous-09
    insight: Asked what you would like, you may find that you have everyone else’s answer ready and your own still in the post.
    task: List three things you want that are of no use to anybody else.
  - id: generous-10
    insight: You tend to promise time as though next week were a much larger country than this one.
    task: Answer one request today with “Let me look and come back to you”.
  - id: generous-11
    insight: When something goes well, your “I” has a way of turning into “we”, even on occasions when we were mostly watching.
    task: Say one thing you achieved in a sentence that starts with “I” and thanks nobody.
  - id: generous-12
    insight: You don’t keep score, until one tired evening when you discover that you can recite it. That may just be how you learn you are running low.
    task: Turn one thing you wish somebody would notice into a plain, friendly request.
  - id: generous-13
    insight: Watching someone unwrap what you chose may be better than any present. Unwrapping your own, observed, is another matter.
    task: Use or look at something you were given, and let the giver know it is still in service.
  - id: generous-14
    insight: Find a good thing and your first instinct seems to be to give away its address. You would make a hopeless keeper of a secret beach.
    task: Pass on one tip that took you years to learn, to someone just starting.
  - id: generous-15
    insight: Perhaps your bag holds tissues, a charger and something to eat, none of them meant for you.
    task: Use one of your own supplies on yourself today.
  - id: generous-16
    insight: A chore of your own can wait for months. The same chore, if it were a friend’s, you would likely have done on the spot.
    task: Pretend that a friend has asked you for help with your oldest errand, and give it four minutes.
  - id: generous-17
    insight: People who always seem to have plenty to give are seldom asked if they are short. You might look like a shop that never closes.
    task: Think of who would be delighted to be asked for a favour by you, and ask a tiny one.
  - id: generous-18
    insight: You may well talk up your friends behind their backs. Most of them have no idea what a publicity department they have.
    task: Tell someone the nice thing you said about them when they weren’t there.
  - id: generous-19
    insight: Hold a door for one person and you can be there for eleven. It is hard to pick who deserves to be the one you let go on.
    task: 'Put an end time on one offer today: “I’ve got ten minutes, and they’re yours”.'
  - id: generous-20
    insight: Watching someone struggle with a knot can make your fingers twitch. Leaving them to it may be the costliest thing you give.
    task: Remember one thing you were left to work out for yourself, and how it felt when it came loose.
  - id: generous-21
    insight: A friend’s good news can make your whole day, as if some of it had been delivered to your house by mistake.
    task: Congratulate someone a second time, for a thing everyone else has stopped mentioning.
  - id: generous-22
    insight: With nothing to bring, you might feel underdressed. It could come as news that people were mainly hoping for you.
    task: Get in touch with someone while having nothing to offer, solve or forward.
  - id: generous-23
    insight: 'You often seem to be thinking of whoever comes next: the trolley returned, the roll replaced. They will never know whom to thank.'
    task: Look for one thing that an unknown person left in good order for you.
  - id: generous-24
    insight: Somebody, once, probably made room for you when they didn’t have to. You may have been passing it on ever since.
    task: Write down that person’s name, and the thing of theirs that you still do.
