entries:
  - id: tender-01
    insight: You can probably tell from “hello” that something is wrong. Then you talk about the weather for as long as it takes them to be ready.
    task: Listen for someone who sounds happier than usual today, and ask about that.
  - id: tender-02
    insight: A full stop at the end of “OK” can occupy you for an hour. The sender, meanwhile, was holding a sandwich.
    task: Reread one curt message in the voice of someone fond of you and in a hurry.
  - id: tender-03
    insight: Perhaps you feel sorry for the last banana, or a glove left on a railing. Your sympathy has never checked whether a thing qualifies.
    task: Find one neglected object and put it somewhere it would prefer.
  - id: tender-04
    insight: When someone’s story gets talked over, you are likely the one who still has their place marked.
    task: Say “You were telling us about…” to someone who never got to finish.
  - id: tender-05
    insight: Other people’s moods can cling to you like bonfire smoke. You get home and find it in your hair.
    task: Name what you are feeling right now, then ask whose it was first.
  - id: tender-06
    insight: 'It is often kindness that makes you cry, more than sadness: a crowd cheering the slowest runner can finish you off.'
    task: Think of the last thing that put a lump in your throat, and tell one person about it.
  - id: tender-07
    insight: You might wrap a complaint so carefully that the other person thanks you and never finds it.
    task: Write one thing that bothers you in eight words or fewer. Sending it is a separate matter.
  - id: tender-08
    insight: Somewhere you may have a box of tickets and scribbled notes, worthless to a burglar and the first thing you would carry out.
    task: Dig out one old message you could never delete, and read it slowly.
  - id: tender-09
    insight: 'Friends’ difficult dates seem to stay in your head unasked: the interview, the results, the first birthday without someone.'
    task: Ask “How did it go?” about something that was mentioned to you only once.
  - id: tender-10
    insight: Nine warm remarks and one cool one, and you can guess which gets the spare room in your head.
    task: Copy out one of the nine, and put it where you will see it tonight.
  - id: tender-11
    insight: Strangers may tell you things, then look surprised and say they don’t know why they told you that. Something in your face left the gate open.
    task: Offer one true thing about your own day before asking about anyone else’s.
  - id: tender-12
    insight: When someone is about to be humiliated in a film, you might have to go and see about something in the kitchen.
    task: Treat yourself to three minutes of a scene, page or song in which everything goes well.
  - id: tender-13
    insight: You tend to see why a person behaved badly so quickly that your own annoyance never gets its turn.
    task: Finish the sentence “I understand why, and I still minded that…” for your eyes only.
  - id: tender-14
    insight: Chances are you have apologised to a table. With you, “sorry” often just means “I noticed that we touched”.
    task: Trade one “sorry” today for a “thank you”, and see if it still fits.
  - id: tender-15
    insight: The big ceiling light may strike you as a form of shouting. You pick up the tone of rooms as well as of people.
    task: 'Make where you are one notch softer: a sound, a screen or a collar.'
  - id: tender-16
    insight: Goodbyes can start early for you. You may be missing a visitor while they are still there, eating toast.
    task: During one good moment today, say “I’m enjoying this” while it is still going on.
  - id: tender-17
    insight: You seem to know that some troubles only want company. It can feel like doing nothing, and be remembered for twenty years.
    task: Send someone “Thinking of you, no reply needed”.
  - id: tender-18
    insight: The voice you use for a friend who has slipped up is probably lovely. You may seldom have been on the receiving end of it.
    task: At your next slip, say what you would say to them, using your own name.
  - id: tender-19
    insight: A snail on the pavement can make you late. It is hard to walk on once you have seen it from the snail’s side.
    task: Find the smallest living thing near you, and watch how its day is going.
  - id: tender-20
    insight: Two people being frosty across a table can wear you out more than it does either of them.
    task: Think of one disagreement that isn’t yours, and picture handing it back to its owners.
  - id: tender-21
    insight: You might know people’s handwriting, footsteps and coughs by heart. They have no idea how thoroughly they have been learnt.
    task: Tell someone one tiny habit of theirs that you are fond of.
  - id: tender-22
    insight: Saying no can take you three drafts, since you feel the disappointment on their behalf, often more than they go on to.
    task: Recall the last time someone turned you down nicely, and how soon you were fine.
  - id: tender-23
    insight: At a gathering, your eye tends to find whoever is studying the bookshelf a little too hard.
    task: Greet by name one person who is new, or on the edge of a group or chat.
  - id: tender-24
    insight: “Too sensitive” may have been said of you by the same people who come to you first when something breaks.
    task: Write down one thing you caught that a thicker skin would have missed.
