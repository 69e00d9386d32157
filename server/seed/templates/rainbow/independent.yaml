entries:
  - id: independent-01
    theme: Your own clock
    morning: Left entirely alone, you would probably keep hours that match no known country. Breakfast might come at eleven, or twice. Most days involve some treaty between that timetable and the public one. Notice the first thing you do this morning because you are ready to, and the first because it is time.
    midday: A single fixed appointment can spoil a whole afternoon for you, sitting in the middle of it like a bollard. It may only be twenty minutes long, and even pleasant. The trouble is that somebody else knows where you will be. If there is one ahead, see how much open road there really is on either side.
    evening: You may have done the big things in life in your own order too, early or late or not at all, while others went through the gates in a body. It is only occasionally lonely. Thinking of today, and then of the years, what have you been right to take your own time over?
  - id: independent-02
    theme: A patch of your own
    morning: Somewhere there is a spot that is yours in a way that nothing else is. It may be a whole room or only one end of a shelf, and you can tell at once if anything on it has been moved. Pay it a visit before the day gets in. See what it says about you that you never do.
    midday: 'Put you anywhere for an hour and a small border tends to appear: a bag on this side, a jacket on that, a certain angle of the back. You can be very pleasant to deal with across it. How much territory are you holding right now, and what is marking the frontier?'
    evening: People who guard their space are often thought not to want visitors, when they may only want to be the one who opens the gate. An invited guest is a completely different animal from one who drops in. If the timing were left entirely to you, who would be let in next?
  - id: independent-03
    theme: Within reach
    morning: There was a time when a person could go out and simply be gone. You may feel the loss of that, even if you never knew it. Now the day begins with a small pile of people who have got in overnight. Notice how long you can remain unlocated this morning, and what the air is like there.
    midday: A ringing phone can strike you as somebody walking into the bathroom. You will answer, in time, and properly, once it has become your own idea. Perhaps there is a message ripening in that way at the moment. See if you can feel the point at which it turns from a demand into a person.
    evening: Being hard to get hold of keeps a lot of nonsense from your door. The sieve is not very selective, however, and now and then it keeps out something you would have liked. Think over who tried to reach you today, or has given up trying. For whom would you leave a side entrance unlocked?
  - id: independent-04
    theme: The word “we”
    morning: Sooner or later today, somebody will say “we” and mean you as well. We all feel, we were thinking, we’re doing it this way. You may sense a small inner step backwards, even when you agree, just to check that you still can. Listen for the word, and for whether anybody asked you.
    midday: 'Matching T-shirts were probably never going to be your thing. Yet there may be some unofficial body to which you do belong, with no meetings: people who swim early, or who also walk up the escalator. Keep an eye out this afternoon for a fellow member. No greeting is required, which is the beauty of it.'
    evening: Since you don’t say “we” lightly, it means something when it slips out. It may attach to one other person, or a town you left, or a crew that broke up years ago. You might not even hear yourself do it. The last time you used the word and felt no pinch, who was inside it?
  - id: independent-05
    theme: No reasons given
    morning: Many people can’t decline a biscuit without supplying a short history. You are more apt to say “no, thanks” and regard the matter as covered. It leaves a little silence, which others sometimes rush to furnish. Watch for a moment this morning when you could explain yourself, and enjoy the room left by not doing so.
    midday: Where no reason is given, people tend to make up their own, and theirs usually feature themselves. You went off to eat alone because you wanted to look at a tree; somebody is now wondering what they did. Half a sentence would clear it up, if you felt like it. The tree would still be yours.
    evening: A choice can feel less your own once it has been explained, as if the listener had been given a vote. So you keep your reasons indoors, and some are rather fine and have never been seen. What did you do today for a reason that nobody would ever guess?
  - id: independent-06
    theme: Unobserved
    morning: You can do almost anything until somebody stands behind you. Then your fingers turn to sausages, and the kindest “how’s it going?” feels like a hand on the wheel. Your best work seems to need a lid on, like rice. Notice which part of this morning is unwatched, and how differently you move in it.
    midday: Plenty of people slow to a stop when nobody is checking. You may be the other sort, who only really gets going then. The supervisor you carry inside is more exacting than any that could be appointed, and keeps worse hours. Around now, you might ask that person whether there is such a thing as a break.
    evening: Because you prefer to show things finished, people rarely see what they took. The false starts are swept up before anyone is let in, and so it is assumed that you find it all easy. Would you mind very much if somebody saw today’s sweepings?
  - id: independent-07
    theme: With what’s to hand
    morning: There is a deep satisfaction in not having had to call anyone. You may own a few things that are held together by your own invention, and love them more than when they worked. Some small snag is likely this morning. Catch the little lift you feel on realising that you can deal with it yourself.
    midday: Every skill you have picked up is one less person to wait in for. That may be the real reason you can do so many things passably, from hems to passwords. If you are an hour into something that another person could do in five minutes, check whether you are still having fun. It is fine if so.
    evening: Castaway stories may always have struck you as rather restful. There is the island, there is the knife, and nobody is going to suggest a call. But even the best-run island has one thing that can’t be made from coconuts. After a day of managing perfectly well, what would you still swim out to a ship for?
  - id: independent-08
    theme: If I were you
    morning: Advice is likely to be offered today, by a person or a packet. You tend to receive it as a cat receives a new bed, with a look, and then by sitting somewhere else. This has saved you from a lot of other people’s mistakes. See what the first piece is, and how fast your ears go back.
    midday: A suggestion sometimes has to lie about in your mind for a few weeks, until the smell of the other person has worn off, before you can use it. By then it feels like something you found. There may be one that is nearly ready. What did you wave away last month?
    evening: You would generally sooner make your own mistake than somebody else’s correct move, since at least the mistake teaches you the ground. Still, there could be one or two people whose word gets past the gate. What is it about the way they put things? Did anyone come close to it today?
  - id: independent-09
    theme: Fellow cats
    morning: Now and then you meet someone else who plainly doesn’t need you, and it is love, of a kind. Neither will ever suggest a regular thing. You may have gone years on a nod with such a person and count them among your closer ties. See if one crosses your path this morning, at a suitable distance.
    midday: Two self-sufficient people can like each other enormously and never meet again, each respecting the other’s peace for forty years. It is a flaw in an otherwise excellent system. Somebody may be tactfully not bothering you at this very moment. You could work out who, and consider being the one who cracks.
    evening: 'The people who last with you have usually passed a test that they never knew about: you went away for a bit, and they didn’t make it mean anything. When you came back, there was your chair. Think of one who has done that for you. Was it as easy for them as they made it look?'
  - id: independent-10
    theme: The seat by the wall
    morning: 'Given a free choice, you generally take the edge: the end of the row, the corner with a view of the door. From there a person can be present without being swept in. It is also where you can see the shape of things. Notice where you put yourself today, and what is visible only from that spot.'
    midday: A group that has been together all morning starts to believe things. Standing a little apart, you are often the last to catch them, and so the first to see that the plan has a hole in it. The view is of most use if it gets sent in occasionally. Somebody in the middle may be hoping you will.
    evening: The edge of things is a good address, airy and with easy parking. Just once in a while, you may look across at the people in the thick of it, singing with their arms round each other, and wonder. Was there a moment today when you would have gone further in, if it had been only one step?
  - id: independent-11
    theme: Doing without
    morning: There are things that nearly everybody does which you have simply never taken up. You made no speech about it. You looked, didn’t see the point and went on your way, and have had the use of those hours ever since. As the world gets going this morning, notice one bandwagon passing without you.
    midday: A great deal of effort goes into making people want things, and by lunchtime you will have been aimed at some hundreds of times. Most of it seems to slide off you. It is harder to notice a want that is really yours, since it has no advertising. See if one is standing about somewhere, unannounced.
    evening: A life can be described by what it has turned down, and yours would make a handsome list. But all that clearing was presumably to make space for something. On a day like this one, it may have got ten minutes or none. What are you keeping yourself free for, and did it get a look in?
  - id: independent-12
    theme: Ropes you tied yourself
    morning: For someone who hates to be tied, you may be remarkably faithful to a few things. The difference is that you did the knot. Nobody could have made you, and so nobody has to remind you. Look at what you will turn up for today without being asked, and remember when you chose it.
    midday: An obligation can change its whole character, for you, on being looked at again and picked up voluntarily. It is the same bag, but now it has a handle. There may be something this afternoon that you feel marched towards. Try working out what would really happen if you refused, and then see whether you want to.
    evening: A kite might well believe that it would go higher without the string. You will have cut a few in your time, and were sometimes right. Others you have kept, without ever saying much about it. Which tie pulled on you today, and was it holding you down or holding you up?
