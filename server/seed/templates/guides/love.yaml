sets:
  - index: 1
    traits:
      steady:
        strength: Perhaps you say “I love you” by repetition. The message before the early train, the call on the same evening each week and the wave from the window look small one at a time. Laid end to end they work like a harbour light, and somebody may be steering by yours without ever mentioning it.
        blindSpot: Because you show love daily, saying it aloud may strike you as unnecessary, like announcing that the floor is still there. Some people do need the announcement. They can be thoroughly looked after by you and still lie awake wondering whether you like them.
        tryThisMonth: You could pick one thing you always do for someone and, just once, add the caption. “I ring on Sundays because it is my favourite part of the week” would be plenty. Keep everything else exactly as usual, and see whether they had known the reason all along or had taken it for habit.
        question: Which of your routines is really a love letter, and does its reader know?
      curious:
        strength: Your affection probably ends in a question mark. Where others reply “how lovely”, you want to know who else was there and what happened to the dog. People come away from your messages feeling that their week had a plot, and that at least one reader is impatient for the next part.
        blindSpot: A correspondence with you can run rather one way. You may know the name of someone’s first teacher while they are still unsure what you did at the weekend. Asking is such good cover that months can pass before either of you spots who is missing.
        tryThisMonth: Next time you are about to send someone a really good question, you might answer it yourself first and send both. Give your own reply the detail you would have hoped for in theirs. It could be interesting to learn what they ask once they have something of yours to pull on.
        question: What do you keep asking other people that you would love to be asked?
      bold:
        strength: You tend to press send. “I miss you” leaves your phone in the time it takes other people to choose a full stop, and so those you care about are spared a great deal of detective work. There may be whole relationships in your life that exist because you were willing to speak first.
        blindSpot: A declaration arrives with a space after it, and you may stand rather close to that space. Someone who needs three days to find their words can feel marked late by teatime. What you get then is their quickest answer, which is seldom their fullest.
        tryThisMonth: If you feel like an experiment, say one warm, direct thing and then leave the subject entirely alone. A postcard suits this, since it cannot show you when it has been read. Notice what shape the reply takes when it comes. It may be a lift to the station, with no speech attached.
        question: Who might be answering you already, in a slower language than yours?
      tender:
        strength: Perhaps you read the message under the message. A missing exclamation mark or a “fine” that came too quickly is enough to make you ring. People rarely have to find the words for a bad day with you, which is a mercy, since bad days are exactly when the words go missing.
        blindSpot: Hearing so much, you may sometimes hear things that were never sent. A short reply typed on a crowded bus can follow you about all afternoon. By evening you have forgiven a coldness that the other person has no idea they are supposed to have shown.
        tryThisMonth: When a message next lands oddly, you might invent two dull explanations before settling on the painful one. Cold thumbs and a pan boiling over are both classics. Later, if it still matters, ask what was going on at their end, and keep a private score of how often the pan wins.
        question: When did you last tell someone about your day before sensing how theirs had gone?
      playful:
        strength: You might deny ever writing love letters, yet you send dozens a week. They look like a photograph of a pigeon with the caption “you”. Each one says that you were out in the world, saw something ridiculous and thought of one particular person, which is most of what the poets were getting at.
        blindSpot: When every fond thing comes wrapped in a joke, people can be unsure whether they are allowed to keep it. You may believe you have told someone plainly what they mean to you. They may remember only that you compared them to a pigeon.
        tryThisMonth: One day this month, you could type something affectionate and delete only the last line, the one that takes it back. Send what remains. It will probably look undressed to you, and the wait may be a long minute. The joke will keep perfectly well until the following morning, should you still want it.
        question: Which of your running jokes would be hardest to translate into plain words?
      reflective:
        strength: Your replies may take a while, and they tend to get kept. You carry what someone said around the shops and through the washing-up until you know what you really think, then offer one sentence that fits. Somewhere there is probably a card in your handwriting that has survived three house moves.
        blindSpot: From the far shore, careful thought and no thought look identical. You might spend four days composing the answer someone deserves while they spend the same four concluding that they said too much. The messages that matter most to you get the longest silences.
        tryThisMonth: You might try sending a small boat ahead of the big one. When a message deserves real thought, reply straight away with a line such as “This meant a lot and I want to answer it properly.” Then take as long as you like, and see whether the thinking feels different with nobody left waiting.
        question: What have you said to someone so often in your head that you forget they never heard it?
      independent:
        strength: You seem able to miss someone and rather enjoy it. A few days apart gives you back the outline of them, which gets lost at close range, and you need no hourly proof that they still exist. When you do write, nothing prompted it except wanting to, which makes three lines from you go far.
        blindSpot: Your fondness keeps so well that you may forget other people’s needs topping up. While you are contentedly assuming that all is as it was, someone could be scrolling back to see who wrote first the last five times, and drawing conclusions.
        tryThisMonth: Next time you are enjoying being on your own, you could send one person a picture of the view. It needs no question and no plan to meet, so the afternoon stays yours. All it tells them is that they sometimes come along in your head, which may well be news.
        question: If every fond thought sent itself, whose phone would surprise them most?
      generous:
        strength: With you, affection usually has a handle or a lid. It turns up as soup, a charged battery, the particular biscuits somebody mentioned in March. You seem to listen for what would make a day easier and then go and fetch it, so that people can hold the evidence of being loved in both hands.
        blindSpot: It can be surprisingly hard to land a kindness on you. A compliment is returned before it has cooled, and a small present is answered with a larger one. Someone who only wanted to see you pleased may go home feeling slightly outdone.
        tryThisMonth: When something nice next comes your way, you might let the tide stay in for a week. Say thank you, say what you like about it, and send nothing back. If your hands itch, tell the giver a few days later how you have been enjoying it. That report may be all they were after.
        question: If you arrived empty-handed, what do you suppose people would be glad of?
  - index: 2
    traits:
      steady:
        strength: You are probably much the same on the tenth meeting as on the first. There is no dazzling opening act to live up to, and so nobody has to watch it wear off. People may take a while to notice you in a bright room, then find that yours is the table they keep returning to.
        blindSpot: You prefer to let a liking prove itself, and some chances are only in town for the night. While you are waiting to bump into someone a few more times, they may take your even manner for polite indifference and go to find their coat.
        tryThisMonth: If you meet someone you take to, you could let them know one meeting earlier than feels natural. It can be as modest as “I hope you are here next week.” That promises nothing you have not checked, and it gives a slow, good thing the chance to have a second week at all.
        question: Who became dear to you so gradually that you cannot name the day?
      curious:
        strength: Put beside a stranger, you seem to find the loose thread within minutes. They mention that they were once an extra in a film, and the weather is never discussed again. Being met like that is rare enough that people often leave your company a little taken with you, and rather more taken with themselves.
        blindSpot: Your full attention can feel like a promise. Someone who has just told you things they never tell anyone may think a great closeness has begun, when you were simply having a fascinating evening. Seeing you equally absorbed in the next person can sting.
        tryThisMonth: You might go back for a second dance. Think of someone who told you something remarkable the only time you properly talked, and ask them how it turned out. First conversations are mostly people’s best-rehearsed material, so the follow-up could be where you hear something that they have never put into words before.
        question: What keeps you interested in a person once the mystery has been solved?
      bold:
        strength: When somebody catches your interest, your feet may know before you do. You cross the room, take the empty chair and suggest an actual day for that coffee. Plenty of people spend their lives hoping to be picked out of a crowd, and you give them the uncommon pleasure of being sure it happened.
        blindSpot: At your speed, it is possible to be devoted to someone you have not quite met. You fill the gaps with splendid guesses, and a month later the real person turns up, a little shorter on magic. They may feel blamed for a portrait they never sat for.
        tryThisMonth: For one gathering, you could see what happens when you stay where you are. Let the first ten minutes go by without choosing anybody, and notice who drifts over. There may be a kind of person you seldom meet, simply because you have always set off before they have gathered their nerve.
        question: Who turned out better than the person you first took them for?
      tender:
        strength: You may be the one who spots the guest holding their glass too tightly. Something in how you look at people tells them that the polished version is optional, and ten minutes later they are saying what sort of year it has really been. With you, closeness often starts in the corridor, beside the coats.
        blindSpot: You can be drawn to the sore place in a person before you know whether you enjoy the rest of them. Feeling for someone and liking them are easily confused at midnight. By the time you can tell which it was, they may be leaning on you.
        tryThisMonth: After meeting someone, you might ask yourself a slightly selfish question on the way home, such as whether you had a nice time. You will already know how they were doing. Try giving your own evening the same close reading, and notice which people leave you feeling lighter than when you arrived.
        question: When you are the one hovering by the door, what do you hope someone will do?
      playful:
        strength: You appear to find your people by dropping something absurd into the conversation and seeing who picks it up. It is a quick test and a kind one, since nobody can stay intimidating while ranking the buffet. Within an hour, you and a total stranger may have the private language of old accomplices.
        blindSpot: Charm makes a very comfortable mask. A person can laugh with you until two in the morning and realise on the night bus that they learned nothing about you. You may get home with the opposite puzzle, widely liked and not sure that anyone met you.
        tryThisMonth: When someone new asks you a real question, you could give the funny answer and then the other one. “Actually, though” is a serviceable bridge between them. You lose none of the laugh that way, and you find out whether this is a person who can keep up with you in both directions.
        question: Who has seen you with nothing amusing to say, and stayed anyway?
      reflective:
        strength: You tend to get to know people from the balcony first. You see who thanks the waiter and who goes back to the person who was interrupted, and your heart makes its choices on that sort of evidence. When you finally say what you like about someone, it is often a thing they thought nobody saw.
        blindSpot: A whole acquaintance can take place in your head, with a promising start, a complication and a dignified ending. The other person, meanwhile, believes that you once asked them about the trains. Having imagined it so thoroughly, you may feel little need to try it.
        tryThisMonth: You might hand over one observation while it is still fresh. When you catch someone doing a small thing you admire, tell them before either of you has left the building. It will be less well phrased than the version you would have had by bedtime, and they will get to hear it.
        question: Who would be astonished to learn how much you have noticed about them?
      independent:
        strength: You seem to be in good company before you arrive. Because you could happily leave alone, you have no reason to laugh at a poor joke or pretend to love camping. Whoever meets you gets the accurate version from the first minute, and if you stay talking, they can take it as a real compliment.
        blindSpot: The moment you start to like someone may be the moment you check where the exits are. Leaving on a high keeps the evening perfect and keeps it yours. To the person left holding two drinks, it can look very much as though they bored you.
        tryThisMonth: Some time when you are enjoying a person and feel the familiar tug towards the door, you could leave exactly on schedule, and mention on the way out that they were the best part. It stops your exit from being read as a review. You still get your walk home, with the streets to yourself.
        question: Whose company has ever felt as easy to you as being on your own?
      generous:
        strength: When you take to someone, you may start by making them look good. You set up their best story, introduce them by the thing they are proudest of and see that they have a chair. People tend to be wittier and better-looking around you, and only the sharp ones work out who is doing the lighting.
        blindSpot: Being useful is a fine way to attend a party without quite being at it. If you are forever fetching someone a drink, they may come to think of you warmly as staff. You then never learn whether they would have crossed the room for you.
        tryThisMonth: At the next get-together, you could try one conversation sitting down, with nothing in your hands to pass round. When the talk turns to you, let it rest there for a whole answer before you steer it back. Somebody else may notice the empty bowls, or the bowls may simply stay empty.
        question: How would you like to be introduced, if helpfulness could not be mentioned?
  - index: 3
    traits:
      steady:
        strength: The long middle of a relationship, where others get restless, may be where you come into your own. You like knowing how the story ends and hearing it anyway. Even in a quarrel you still take out two mugs, so the people close to you learn that being cross and being gone are different things.
        blindSpot: Peace may matter so much to you that you mistake it for happiness. As long as the two of you are not arguing, you see no reason to look over the side of the basket. Someone with a small, reasonable sadness may feel that it is not worth the disturbance.
        tryThisMonth: With someone you have known for ages, you might hold a light-hearted review of one tradition. Ask whether they still like the usual café, or have been going for your sake. If it survives, you will both enjoy it more with the doubt cleared up, and if it does not, there is a vacancy.
        question: What are you still carrying for two that neither of you has looked at lately?
      curious:
        strength: To you, a familiar person may be a country with a largely unmapped interior. Years in, you can still turn from the sink and ask what they wanted to be at nine. This leaves the people you love free to change, since a new opinion is more likely to delight you than alarm you.
        blindSpot: In a quarrel, you may start investigating while the other person is still hurt. Why that word, and why today? They are good questions, but someone with snow down their collar can feel like a specimen, when all they were hoping for was “sorry”.
        tryThisMonth: When someone close is next out of sorts, you could put your first three questions in your pocket and just stay nearby. Peel something, or look out of the same window. If the questions still seem interesting tomorrow, ask one then, and compare the answer with what the silence had already told you.
        question: Which thing about someone dear could you be content never to understand?
      bold:
        strength: Very little gets the chance to fester near you. You are likely to say “something is off between us” on the day it goes off, in the car park if necessary. It makes for some bracing ten minutes, and for long relationships with remarkably clear air, where nobody is saving up a list.
        blindSpot: You may feel wonderful after a row, rinsed and ready for lunch. The other person can still be picking up sentences you have forgotten throwing. Because it is over for you, their slowness to brighten may look like sulking, and so round two begins.
        tryThisMonth: Next time something wants saying, you might name the subject and let the other person name the hour. “Can we talk about Saturday, whenever suits?” still gets it into the open. See whether they bring more of their own side when they have had time to pack, and whether yours changes in the meantime.
        question: After you have cleared the air, who usually does the sweeping up?
      tender:
        strength: Even at your crossest, you probably cannot stop seeing the other person’s face. You know precisely which remark would win, and you leave it unsaid, year after year. That restraint may be why people trust you with the full map of their weak points, and why making up with you rarely needs a speech.
        blindSpot: The cold between two people can bother you so much that you apologise just to end it. Warmth returns, and your own complaint goes back in the drawer unheard. The other person may sincerely believe that the two of you have never had a real problem.
        tryThisMonth: On a day when all is well, you could mention one very small thing that you mind. Choose something teaspoon-sized, and resist comforting them about it for a full minute. You may find that they look briefly sorry, say “fair enough” and carry on loving you at exactly the same height.
        question: Which apology of yours was really a request to be close again?
      playful:
        strength: You may be the reason a long relationship has folklore. There is a song for taking the bins out, a voice for the houseplant and a word that has meant “rescue me” since one dreadful lunch. On flat days this gives two people somewhere to go, and after a quarrel it offers a dignified way back.
        blindSpot: You can get a laugh out of someone who was halfway through a complaint, and it may feel to both of you like a solution. Then the same complaint comes round next month, a bit heavier. It never got to the end of its sentence.
        tryThisMonth: You could agree a silly password with someone close that means “I am serious for the next three minutes.” Either of you may use it, and the other has to keep a straight face until time is up. It is still a game, which may help, and the prize is hearing how the sentence ends.
        question: What keeps coming back, however many times you both laugh it off?
      reflective:
        strength: Inside a new argument, you can often hear the old one. A day after words about the washing-up, you come back with “I think I felt left out”, and something that might have run for years is finished in an evening. Your apologies tend to be accurate, which makes them unusually easy to accept.
        blindSpot: You may hold the whole discussion privately, playing both parts, and emerge with a finished verdict. It is often a fair one. Still, the other person has been represented throughout by your impression of them, and might have liked to say a few words.
        tryThisMonth: You might invite someone in while a thought is still wet. Try opening with “I have not worked this out yet”, perhaps on a walk, where nobody has to look at anybody. Notice the first point at which they say something that your imaginary version of them would never have come up with.
        question: Whose side of an old disagreement have you only ever heard in your own voice?
      independent:
        strength: A small basket needs a lot of sky around it, as you appear to know. The people you love can take up the trombone, go away for a month or want an evening without you, and meet no wounded look. Because you keep a life of your own, you also keep coming home with news.
        blindSpot: When things get heavy, you may go off to deal with your share alone and return once it is tidy. You mean it as a courtesy. Someone who loves you can find it lonely to hear about your hardest month afterwards, as an anecdote.
        tryThisMonth: The next time you want some room, you could say when you will be back. “I am going for a wander, see you at six” takes nothing from the wander. If you feel adventurous, mention one thing that is still unsolved before you go, and let somebody else hold it until you return.
        question: What could you let someone help with, even though you can manage it?
      generous:
        strength: Over the long haul, you seem to adopt other people’s hopes as household projects. You test them on their lines, take the worse pillow and rearrange your week around their big day. There may be someone who thinks of a thing as their proudest achievement and cannot tell the story without your name.
        blindSpot: Things you threw overboard gladly can turn out to have been counted after all. The total tends to appear without warning, in a quarrel about something else. It may come as a shock to a companion who was told each time that you really did not mind.
        tryThisMonth: When someone close next asks what you would prefer, you might tell them, before working out what they are hoping to hear. The film or the side of the table will do. They may have been waiting a long time for a chance to give you your way, with very little to go on.
        question: Which ladder of your own would you like somebody to hold for a winter?
