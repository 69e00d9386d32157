entries:
  - id: steady-01
    insight: When you say “I’ll be there”, people probably stop thinking about it. Being taken for granted is the odd form your best reviews come in.
    task: Write down one promise you kept lately that nobody checked on.
  - id: steady-02
    insight: Perhaps you have one particular mug, and the others are for emergencies. Having found what works, you see no reason to hold auditions.
    task: Pick out the thing you have used daily for longest, and work out its years of service.
  - id: steady-03
    insight: Arriving ten minutes early has likely given you a private collection of empty rooms, which the late have never seen.
    task: Next time you are ready too soon today, leave the spare minutes unfilled and see what goes on in them.
  - id: steady-04
    insight: 'Much of your best work may consist of things that never happened: the key that wasn’t lost, the milk that didn’t run out.'
    task: Name one disaster you prevented this week, and give it a newspaper headline.
  - id: steady-05
    insight: A change of plan can annoy you even when the new plan is better. You had already moved into the old one and put up shelves.
    task: Swap the order of two habits today, and time how long it feels wrong.
  - id: steady-06
    insight: When something goes crash, heads may well turn your way. People are reading your face to find out how bad it is.
    task: Think whose face you check at such moments. Tell them, if you feel like it.
  - id: steady-07
    insight: You seem to finish things, including books that stopped deserving it around page forty.
    task: Choose one unimportant thing you are halfway through, and declare it over.
  - id: steady-08
    insight: Chances are you carry a spare of something. Part of you is always packing for a person who will be having a worse day.
    task: Leave a friendly line where you will find it on a bad day, next to whatever you keep in reserve.
  - id: steady-09
    insight: Because you improve by small amounts, you may never get a moment when it shows. A hedge has the same trouble.
    task: Take one thing you do easily, and recall in detail your first attempt at it.
  - id: steady-10
    insight: Your “let me check” can sound lukewarm beside other people’s “definitely!” It tends to be the one that turns up with a ladder.
    task: When you next agree to something you are pleased about, say the pleased part aloud too.
  - id: steady-11
    insight: Some of your friendships seem to have lasted simply because you never took a long silence for an ending.
    task: Send an old friend one line that picks up exactly where you left off.
  - id: steady-12
    insight: Calm can be too good a disguise. On your hardest days you might look so much like yourself that nobody thinks to ask.
    task: Tell someone about one thing that took more out of you than it appeared to.
  - id: steady-13
    insight: Where others see a thing to replace, you are apt to see one loose screw and another five years.
    task: Tighten, wipe or untangle one thing that you mean to keep.
  - id: steady-14
    insight: Do a chore properly twice and it becomes yours for life. You may hold several posts that were never advertised.
    task: List your unofficial titles, such as Keeper of the Spare Key. Circle one you would retire from.
  - id: steady-15
    insight: 'Rereading, rewatching, the same walk again: for you, knowing what comes next might be what frees you to enjoy it.'
    task: Go back to a song you know by heart, and follow only the bass line.
  - id: steady-16
    insight: Rest, in your system, probably comes after everything is done. Everything has yet to be done on any day in recorded history.
    task: Sit for three minutes in full view of something unfinished.
  - id: steady-17
    insight: Your affection tends to look a lot like logistics. “Have you got your keys?” can be a fairly passionate remark.
    task: 'Add the reason to one practical message today: “because I like you” will do.'
  - id: steady-18
    insight: It could be that you read the instructions, count the screws and only then begin. Yours is the shelf that is still up.
    task: Start a doodle with no idea what it is, and stop when it turns into something.
  - id: steady-19
    insight: Trust, with you, seems to build like a stalagmite. Someone may have been dripping away for years, unaware that they have made it.
    task: Let one person know that you have come to count on them.
  - id: steady-20
    insight: You might put up with a sticking drawer for years, having learnt the knack. Endurance can hide how easy the fix would be.
    task: Spot one workaround you perform daily, and give two minutes to its cause.
  - id: steady-21
    insight: There may be a last round you make at night, of locks and switches, that is less about burglars than about signing off the day.
    task: On tonight’s last look round, add one stop just to see something you like.
  - id: steady-22
    insight: In a room full of excitement, you are often the one asking how everyone gets home. It is your way of taking the idea seriously.
    task: Think of the last plan you raised a snag about, and tell its owner what you liked in it.
  - id: steady-23
    insight: You tend to remember what was actually agreed, which can be lonely among people who were only thinking aloud.
    task: Finish “One day I might…” out loud, with something you have no intention of arranging.
  - id: steady-24
    insight: When you do change course, it can look sudden to everyone else. They missed the eighteen months of surveying.
    task: Put into one sentence a change you are slowly coming round to. Nobody has to see it.
