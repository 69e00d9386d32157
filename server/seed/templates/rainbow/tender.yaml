entries:
  - id: tender-01
    theme: Signs of effort
    morning: Somebody has ironed a shirt for today, or practised a sentence on the way. You tend to see the trying behind things, and it can go straight through you, especially when it hasn’t quite come off. Look out this morning for one person who has taken trouble, and let yourself be the one it reached.
    midday: A lopsided cake may move you more than a perfect one, since you can see where the person worried. Most people comment only on results, so the worry goes unreceived. You are well placed to sign for it. “That corner must have been fiddly” can do remarkable things to a face.
    evening: All day you have probably been giving people marks for effort, seeing what they meant through what they managed. Your own day is more likely to get judged on the finished article. Suppose you had watched it through a window, as a stranger’s. Where would you have thought, oh, look how hard they are trying?
  - id: tender-02
    theme: Everyone was six once
    morning: Now and then a grown adult yawns, or frowns over a button, and you can suddenly see exactly what they were like at six. It makes it very hard to go on disliking them. Mornings are the best time for sightings, before people have got their faces fully on. See if you get one.
    midday: By the middle of the day, a lot of important people are simply hungry and want someone to look at their drawing. You seem to hear that, underneath the long words, and answer it without letting on. Next time somebody is being difficult, try guessing what the same complaint would be in a playground.
    evening: There was once a child who felt sorry for the toys left out of the game, and who has since had to learn to go about in public as you. That child seems to get a say in things. Out of everything you came across today, what would they have wanted to bring home and keep in a shoebox?
  - id: tender-03
    theme: Across the counter
    morning: You can go in for a stamp and come away knowing that the person who served you has a cold coming and that the last customer was unkind. It makes errands richer and rather more tiring. Notice what you pick up from the first stranger who helps you today.
    midday: Anyone who deals with the public has, by this hour, said the same sentence eighty times. You can often hear the person inside it, like someone moving about in a house with the curtains drawn. It takes very little to bring them to the window. A real “and how is yours going?” has been known to do it.
    evening: 'You may still be wondering about someone you met for forty seconds: whether the driver got a break, whether the woman on the phone was all right. They will never know that they were taken home and worried over. What would you like to wish today’s stranger, before you let them go?'
  - id: tender-04
    theme: News from far away
    morning: Before you are properly dressed, you may have been handed the sorrows of several countries. Other people seem to read these as information. For you there is usually one detail, a shoe or a kitchen table, that makes it somebody’s life. Notice what you let in first today, and whether you were ready for callers.
    midday: A heart like yours was designed for a village, where any trouble you heard of was near enough to take a pot of something round to. Now it gets the whole world’s, with no address. The pot is still hot, though. Is there anyone within walking distance who could use it?
    evening: It can seem disloyal to be warm and fed while knowing what you know about elsewhere. So you keep a sort of vigil, which nobody far away can feel, though it does you credit. Somewhere today a great many things also went right, unreported. Which of them did you see with your own eyes?
  - id: tender-05
    theme: Handled with care
    morning: There is a way of shutting a door when someone is asleep, with the handle turned and the breath held. You may do a version of it all day long, even in an empty house. Watch your hands this morning as they set things down. They seem to believe that everything can feel it.
    midday: Before saying something, you often try it on from the other side, checking for pins. It takes a fraction of a second, and the listener never learns what was removed. Catch yourself making one of those swaps this afternoon, a softer word for a sharp one, and see if the meaning got through intact.
    evening: Parcels marked fragile get carried differently, and you tend to assume the label on everyone. Some people, though, are made of saucepan, and would quite enjoy being banged about a bit. Think of those you were careful with today. With whom could you afford to be clumsier?
  - id: tender-06
    theme: Making it up again
    morning: 'After a cross word, most people send out a very small boat: a remark about the weather, an unrequested cup of something. It is easily missed, but you seldom miss it, and you have launched a good many yourself. Keep watch this morning for an apology that is travelling under another name.'
    midday: A slightly wrong moment from earlier may be sitting in you like a seed in a tooth. You were a bit brisk, or they were, and you won’t be comfortable until there has been some ordinary friendly exchange on top of it. It could be about anything at all. They may be surprised at how pleased you are.
    evening: Being the one who feels a rift most, you are probably also the one who mends it, whoever did the tearing. It gets things back to normal quickly. It may also mean that certain people have never had to learn to sew. What would happen if, once, you left the needle where they could find it?
  - id: tender-07
    theme: Ambushed by loveliness
    morning: The same thin skin that lets the hurts in also admits a lot of other things. Steam going up through a bar of light can stop you with one sock on. There is no arranging these moments, but they favour the early part of the day. If one comes, let it make you slightly late.
    midday: A few bars of music from a passing window, and there you are, undone, in the middle of a practical afternoon. Long practice lets you keep walking and look normal. For once you might nudge whoever is nearest and say “look at that”, or “listen”. Some people only need to have it pointed out.
    evening: Those who feel things strongly tend to do their evening accounts in bruises, and forget to enter the other column. Yet you were very likely given something today that most people walked straight past. Can you still get a little of it back by shutting your eyes?
  - id: tender-08
    theme: Whoever isn’t in the room
    morning: When talk turns to somebody who isn’t there, you may feel as if they had asked you to mind their seat. You can picture their face if they walked in. Some absent person is likely to be discussed today, in your hearing or on your screen. Notice how quickly you start preparing their side of it.
    midday: “Maybe she was just tired” is the kind of thing you find yourself saying, just as everyone was settling down to a good grumble. It can spoil the fun a little. It also tells each person present how you will speak of them when they have gone. Listen for a chance to say it this afternoon.
    evening: People are talked about kindly far more often than they hear of it, and that presumably includes you. It may be easier for you to imagine the criticisms, having such an ear for them. But suppose your name came up today, somewhere, and somebody’s voice went soft. What do you think they said?
  - id: tender-09
    theme: Warm things
    morning: The first warm thing of the day might be a cup, a shower or the patch of bed you have just left. You seem to take such comforts more personally than most, almost as remarks addressed to you. Stay with one of them a few seconds longer than is efficient, and hear it out.
    midday: You can usually tell when someone else is cold, cramped or sitting with the sun in their eyes, and it bothers you until it is fixed. Your own body may have been dropping hints for an hour. Turn the same attention on it now, as though it were a shy guest who would never dream of complaining.
    evening: A stone wall goes on giving out heat long after the sun has left it, and you may be similar. One friendly sentence at ten in the morning can still be detected at night. Feel along the day for the place that is still warm. Who left it like that?
  - id: tender-10
    theme: In safe keeping
    morning: You could well be walking around with a number of things that people have told nobody else. They were handed over in stairwells and at the ends of parties, and you have never dropped one. It is an odd sort of cloakroom to run. This morning, without opening anything, notice how full the rails are.
    midday: Knowing what someone is privately going through, you may spend part of today steering a conversation round it, like a person walking ahead of a friend and moving branches. Done well, it can’t be seen, even by them. That leaves you as the only person in a position to admire it.
    evening: Good listeners can find it oddly hard to take a turn. You know so well what it is to be handed something heavy that you hesitate to do it to anyone. And yet you mostly felt honoured, when it was you. Who might feel the same about being trusted with something of yours?
  - id: tender-11
    theme: Soft, with teeth
    morning: People sometimes take you for harmless, and on your own account you may nearly be. But let somebody be unkind to a creature in your care, and they meet a different animal. Swans look decorative too. Think this morning about what you are guarding, and feel how solid you go at the idea.
    midday: Anger may reach you in disguise, as tiredness, or as a maddening wish to cry just when you would like to be impressive. It can take hours to work out who the caller was. If something has left you wobbly today, try asking whether you are hurt or, in fact, perfectly furious.
    evening: It takes some toughness to stay soft, given that you have seen the alternative and been offered it many times. Every day you go out again without the shell. That could be the most stubborn thing about you. When today did you pass up a perfectly good excuse to harden?
  - id: tender-12
    theme: Being read
    morning: You leave small clues when something is the matter, of just the kind that you would spot at once in anybody else. A shorter greeting, perhaps, or one exclamation mark fewer. To most people this is invisible ink. Notice today what you are signalling, and how good a reader it would take.
    midday: It can be baffling when someone who loves you fails to see what is written all over you. The likeliest explanation is that they can’t do what you do, any more than they can waggle their ears. Many such people are wonderful once told. There may be something this afternoon that could go in larger print.
    evening: Once in a while, somebody notices you first. They move a bag, or say “you’ve gone a bit far away”, and it is so unexpected that you hardly know where to look. It may have happened today, in some small form. The last time it did, what gave you away?
