entries:
  - id: general-01
    insight: Anything left in one spot for long enough turns invisible. A visitor would see things in your room that you last saw a year ago.
    task: Look round as if you had just been shown in. Pick the object you would ask about first.
  - id: general-02
    insight: People often say the thing they came to say at the very end, with one hand already on the door.
    task: At the end of one conversation today, linger ten seconds longer than usual.
  - id: general-03
    insight: A chore can be dreaded for three weeks and done in four minutes. Somehow this teaches nobody anything about the next one.
    task: Guess how long your smallest postponed chore will take, then do it against the clock.
  - id: general-04
    insight: 'In old photographs, the best part turns out to be the background: the wallpaper, the cereal box, the things nobody meant to keep.'
    task: Photograph the most ordinary corner of your day, without tidying it.
  - id: general-05
    insight: You may still be carrying a compliment that its giver forgot within the hour. Somebody could be carrying one of yours.
    task: Write down the oldest compliment you can remember, as near to word for word as you can.
  - id: general-06
    insight: The good notebook stays blank and the good soap stays wrapped. An occasion has to be very sure of itself to get past most of us.
    task: Name one thing you keep for best, and pick the ordinary day on which it gets used.
  - id: general-07
    insight: Some of your favourite expressions probably belonged to someone else first. People move away and leave their phrases behind.
    task: Catch one pet phrase as it leaves your mouth and work out who you got it from.
  - id: general-08
    insight: 'First times get announced. Last times tend to slip by unmarked: one day you were carried to bed, and then never again.'
    task: Do one everyday thing as attentively as you would if you were moving abroad tomorrow.
  - id: general-09
    insight: It is quite possible to take out a phone to check the time, put it away six minutes later and still have no idea what time it is.
    task: Before you next unlock your phone, say under your breath what you are going in for.
  - id: general-10
    insight: Your own old embarrassments may be stored in full colour. Other people’s are strangely hard to find, even when you were there.
    task: Give yourself a minute to recall a blunder a friend made last year. See if anything turns up.
  - id: general-11
    insight: Envy is rude but well informed. It walks straight past a thousand lucky people and points at one.
    task: Think of the last person you envied, and narrow it down to the one hour of their day you would like.
  - id: general-12
    insight: Something you once wanted badly is probably within arm’s reach right now, being treated as furniture.
    task: Find one thing you used to wish for, and remember the day it became yours.
  - id: general-13
    insight: 'Most lives have a supporting cast with no names: the man with the greyhound, the woman at the upstairs window. You are in theirs too.'
    task: Make up the description a familiar stranger might use for you.
  - id: general-14
    insight: The way back always seems shorter than the way there. Perhaps a good part of any distance is just wondering how much is left.
    task: Before a dull stretch today, find out or decide exactly when it ends.
  - id: general-15
    insight: A song can keep a whole year fresh for decades, down to the carpet, and hand it back without asking whether now is a good time.
    task: Hum something you loved at fourteen, and see which room comes with it.
  - id: general-16
    insight: The first mouthful gets tasted and the last gets noticed. The ones in between are often eaten by someone thinking about something else.
    task: Halfway through your next meal, pause and give one mouthful the welcome the first one got.
  - id: general-17
    insight: “We must catch up” can be sincerely meant by both people for years on end. All it lacks is a date.
    task: Think who last heard that from you. If you still mean it, suggest an actual day.
  - id: general-18
    insight: Hands know things their owners have forgotten. Plenty of people can tie a lace perfectly until they are asked how.
    task: Mime tying a bow in mid-air, and find the step where you get lost.
  - id: general-19
    insight: A list of things to do has a poor memory. It never mentions the dozen things that turned up unannounced and got handled anyway.
    task: Jot down two things you dealt with yesterday that were on no list, and cross them off.
  - id: general-20
    insight: Some dislikes were settled by a seven-year-old after one bad lunch, and an adult has been loyally enforcing them ever since.
    task: Pick something you “don’t like” and work out how old you were when you last checked.
  - id: general-21
    insight: Difficult things seem easier to say side by side. A great many truths have been told to a windscreen or a sink of dishes.
    task: Have one of today’s chats while walking, or while both of you look at something else.
  - id: general-22
    insight: A thing that works gets no attention at all. The zip has gone up two thousand times and will be remembered for the day it stuck.
    task: Count five things that have worked perfectly since you woke up.
  - id: general-23
    insight: Pockets and bags keep a more honest diary than people do. They record where you went and what you thought might happen.
    task: Take out three things you carry about, and read them as a detective would.
  - id: general-24
    insight: 'Ask people for a happy memory and they often pick a bit nobody planned: the wrong turning, the power cut, the wait for the ferry.'
    task: Recall your last good day out, and find the ten minutes of it you would keep.
