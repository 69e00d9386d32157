entries:
  - id: independent-01
    insight: A cancelled plan can give you a flicker of joy, even when you like the person. An evening has been returned in perfect condition.
    task: Claim four minutes today that nobody knows about, and do as you please with them.
  - id: independent-02
    insight: You would possibly rather walk an extra mile than ask the way. It does mean that you know a lot of towns unusually well.
    task: Ask someone a question that you could have worked out alone.
  - id: independent-03
    insight: People tend to hear about your big decisions in the past tense.
    task: Mention to one person something that you are still making up your mind about.
  - id: independent-04
    insight: Once everyone says that you will love a thing, it can take you about five years to go near it.
    task: Give three minutes to something you avoided because it was popular. You are free to hate it.
  - id: independent-05
    insight: Being told to do what you were just about to do might be enough to put you off it entirely.
    task: Do one two-minute job right now, before anybody has the chance to suggest it. This doesn’t count.
  - id: independent-06
    insight: Your favourite company could be someone in the next room, getting on with something else.
    task: Tell a person who is easy to be silent with that you count this as a talent.
  - id: independent-07
    insight: Much of what you know, you probably taught yourself, in the wrong order. The method looks odd and has never let you down.
    task: Pick one thing you do your own way, and give the technique a name.
  - id: independent-08
    insight: A table for one holds no terror for you, it seems. You get to face the room and leave when you have finished.
    task: Have your next drink or snack alone and screenless, as the guest of honour.
  - id: independent-09
    insight: “I’ve got it, thanks” may leave your mouth before you have checked whether you have got it.
    task: Say yes to the next small offer of help, purely as an experiment.
  - id: independent-10
    insight: You can go months without seeing a friend and feel exactly as fond. They may not know that the fondness keeps without watering.
    task: 'Send a sign of life to someone: a picture of whatever is in front of you is enough.'
  - id: independent-11
    insight: Wherever you go, you like to have your own way of getting home. Knowing you can leave may be what lets you stay.
    task: Think of one place where you forget to check the time, and what it is about that place.
  - id: independent-12
    insight: Praise and blame both seem to wait in your hall while you go and form your own opinion.
    task: Mark something you made lately out of ten, by standards only you know.
  - id: independent-13
    insight: The words “get into groups” may still lower your spirits. Explaining a thing can take so much longer than doing it.
    task: Write three lines that would let someone else do one thing that only you know how to do.
  - id: independent-14
    insight: There is likely something you love that nobody knows about. It is no secret, exactly; it just stays fresher unopened.
    task: Visit that enthusiasm for a few minutes, and report to no one.
  - id: independent-15
    insight: When all the heads are nodding, yours may stay still. Somebody else in the room is often relieved to see it.
    task: Find one matter on which you agree with nearly everybody, and enjoy the novelty.
  - id: independent-16
    insight: A favour can feel to you like a hot plate. You might hand it back so promptly that the giver feels slightly snubbed.
    task: Thank someone for a past kindness, and offer nothing at all in exchange.
  - id: independent-17
    insight: On a bad day you tend to go to ground like a cat, and reappear when there is nothing left to see.
    task: Choose a short signal that means “lying low, still like you”, and think who would want to know it.
  - id: independent-18
    insight: Perhaps you take a private pride in how little you need. One bag, and nobody to wait for.
    task: Name one thing that you could manage without and would like anyway.
  - id: independent-19
    insight: Even a flattering label can make you itch. Told what type of person you are, you start looking for the exception, possibly right now.
    task: Write down one true thing about yourself that no quiz could have guessed.
  - id: independent-20
    insight: You give people plenty of room, since it is what you would want. A few of them may be standing in it, wishing you would knock.
    task: Check on one person whom you have been tactfully leaving alone.
  - id: independent-21
    insight: Slipping out of a party unannounced may strike you as good manners. The walk home is often your favourite part.
    task: Before leaving a chat or a room today, tell one person that you were glad they were there.
  - id: independent-22
    insight: The hour when everyone else is asleep can feel like your own country, with a population of one and excellent customs.
    task: Put your phone out of reach for four minutes, and be officially abroad.
  - id: independent-23
    insight: Since you are fine alone, your company is never a matter of need. The people who get it may not realise what a compliment that is.
    task: Tell someone, in your own words, that you would choose them over an empty afternoon.
  - id: independent-24
    insight: A rule with a reason, you will generally keep. A rule with only a laminated sign has some explaining to do.
    task: Write down one rule of your own making that you have never broken.
