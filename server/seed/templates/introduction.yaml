openingsByChapterCount:
  - This is a short book so far, with one chapter and one subject. You walked into a story where slightly impossible things kept happening, and each time you were asked what you would do. None of the answers was the right one, which is what makes yours worth reading. What follows is a first sketch, drawn from a single side.
  - One chapter is a sketch, but with two there is something to compare. You have now made your way through two parts of your life by the back door, choosing among odd things in invented places with no time to work out what would look best. Laid side by side, those choices have begun to comment on each other.
  - Surveyors like to have three points before they say where anything is. You have now supplied three, each from a different part of your life and each made of small decisions in places that don’t exist. Somewhere between them stands a person. These pages are an attempt to say roughly where, and you are the only one who can check.
  - With four chapters, this book has reached the middle, where a reader usually starts to feel they know the main character. You have the advantage of having met already. Even so, it can be strange to see your own choices written down in order, like hearing your voice played back. Some of it may sound more familiar to your friends than to you.
  - Five chapters in, coincidence is wearing thin as an explanation. You have been set down in one unlikely place after another, with different things at stake, and have gone on choosing like somebody in particular. This introduction stands back from the separate stories to see who that might be, and where they have been keeping a surprise or two.
  - A house with six rooms lit can be made out fairly well from the road. You have been through that many parts of your life now, switching on lamps by choosing one thing over another, and the shape of the place is showing. Two windows are still dark. What follows is the view from the gate, by someone who has never been inside.
  - Seven chapters make a book that would stand up on a shelf. Few people who know you have seen you in so many settings, since most get only the one or two in which they appear themselves. Here the versions are gathered in one place for once, like guests at a wedding, with a single chair still empty. They have plenty to discuss.
  - An octavo is made by folding one large sheet until it gives eight leaves. You have now filled all eight, and although they read as separate chapters, they were the same piece of paper all along. This introduction opens the sheet out flat for a moment, to see which lines run right across it and where the creases fall.
recurringTraitParagraphs:
  steady: The thing that keeps coming back is, fittingly, your habit of keeping on. In more than one part of your life, offered something dazzling, you looked first at whether it would hold. You seem to think in long stretches, and to judge a promise by how it will look on a wet day three years from now. People have probably built more on top of you than they realise, in the way that nobody thinks about a floor.
  curious: Change the setting and one thing stays put, which is that you want to know what is behind it. In more than one chapter you passed over a comfortable option for the one with something to find out. It seems that a question is how you take hold of things, including things that other people would simply enjoy or dread. You may have been told that you are easily distracted, though from inside it probably feels like being very easily interested.
  bold: Across these pages, you keep moving first. The circumstances differ and so do the stakes, but in more than one of them you were through the door while the alternatives were still being read out. You appear to find out what you think by doing it, and to regard a mistake as a reasonable fare for getting somewhere. A fair amount of your life may exist because you said yes before anybody, yourself included, had time to object.
  tender: What recurs is how much you pick up. In more than one part of your life, your choices went towards whoever or whatever might be hurt, often before the story had said that anything was wrong. It looks as though you get the world with the volume a little higher than most people do, the lovely parts along with the rest. That can make an ordinary week quite eventful, and it is probably why people lower their guard near you.
  playful: A certain glint turns up in more than one of these chapters. Handed a perfectly serious situation, you kept finding the part of it that could be played with, and the subject didn’t seem to matter. This suggests something sturdier than a good mood. Lightness may be your way of getting close to things, including heavy ones, much as a person tests ice by sliding on it. Those around you have likely been carried through some long days by it.
  reflective: The same pause can be heard in several places in this book. Something happens, and before you answer it you take it indoors and look at it under a better light. You did this in more than one part of your life, so it is probably how you have most things twice, once as they occur and again when you work out what they were. The second time may well be the one that you count.
  independent: One set of footprints keeps leaving the path in these pages. In more than one part of your life, when a ready-made way was on offer, you had a look at it and went by your own. There seldom appears to be any quarrel involved. You just like to have arrived at things yourself, and to know that you could manage if everyone went home. Whatever you do keep close has therefore been chosen, and may not know how rare that is.
  generous: Other people keep turning up in your chapters, generally leaving with something. In more than one part of your life, when a good thing came your way, your first thought was who else could use it. You seem to experience having as a stage on the way to handing on, and to feel richest just afterwards. It is quite an achievement to be given a book about yourself and fill so much of it with everybody else.
singleTraitParagraphs:
  steady: The clearest note so far is a liking for things that last. Where a story offered you a choice, you were drawn to whatever could be relied on tomorrow, and were willing to be that thing yourself if nothing else was available. This has shown in just one part of your life, so it may be local. Then again, people who check the ropes in one place have usually had a look at them elsewhere.
  curious: What stands out at this stage is an appetite for finding out. Faced with something strange, you tended to go closer, and seemed more bothered by an unopened box than by anything that might be in it. So far this belongs to a single chapter, and it is too soon to say whether it runs through the rest of you. That leaves an open question, which you of all people are unlikely to mind.
  bold: The strongest impression so far is of somebody already on their feet. When the story hesitated, you tended not to, and you seemed to prefer a consequence to a wait. Only one part of your life has shown this yet. Nerve can be oddly specialised, and there are lion tamers who dread the telephone, so it would be rash to assume that it goes everywhere with you. You might be tempted to assume it anyway.
  tender: What comes through first is a fine ear for how things feel. You chose as though everything in the story could be bruised, and noticed who was at the edge of the picture. For now, this rests on one chapter. It may be that this part of your life is where you take your gloves off, or it may be that you have never owned any. You will have a shrewd idea which, and so will your friends.
  playful: The first thing to show is a readiness to enjoy yourself. Given several sensible options and one with a bit of bounce in it, you were apt to see how high it would go. This has appeared in one part of your life so far, which might be your playground, or just the first place where you were caught. Either way, somebody who can find the game in an invented world has probably had practice in the real one.
  reflective: The most distinct thing so far is the time you take. Where the story invited a quick reaction, you were inclined to stay with what had happened until it gave up its meaning. It shows in just one chapter, a thin sample as you would be the first to point out, and other parts of your life may be run at quite a different speed. Still, you have possibly read this paragraph twice already, to see whether it is true.
  independent: What shows most plainly for now is that you steer for yourself. Offered company, instructions or a well-worn route, you often preferred to see what you could do with your own two hands. That comes from a single part of your life, and it may be the one where you most need elbow room. You are unlikely to take a book’s word for it in any case, and the book thinks the better of you for that.
  generous: The first thing a reader would notice is your open hand. When the story gave you something, you tended to look round for who else might like it, as though that were the obvious next step. So far this has been seen in one part of your life only, and people can be lavish in one room and careful in the next. It would be no great surprise, however, if you had already thought of someone to show this to.
pillSentences:
  love:
    steady: In love, you seem to say it by still being there, at the usual time, long after the speeches are over.
    curious: Love, for you, looks like a long study of one person, with no wish ever to finish the course.
    bold: Where love is concerned, you would apparently sooner say it first and blush than spend a year wondering.
    tender: You love at close range, it seems, hearing the change in a voice before its owner does.
    playful: Your idea of love probably involves a private language and at least one joke that has run for years.
    reflective: Matters of love get carried home and thought over, so that what you finally say tends to be meant.
    independent: You appear to love best with a door ajar, coming back each time because you were free to go.
    generous: When you love someone, their life tends to get mysteriously easier, one unmentioned favour at a time.
  career:
    steady: At work, yours is likely to be the part that nobody has to check.
    curious: Your career may look like a wander from outside, though each turn followed a perfectly good question.
    bold: Working life seems to find you with your hand up, agreeing to things you will learn on the way.
    tender: Whatever the work is, you tend to know how everyone doing it is bearing up.
    playful: You seem to do your best work when it could be mistaken for messing about.
    reflective: Work has to mean something to you, and you may be the one who asks what it is all for.
    independent: Given a piece of work, you would like to be told where it is going and then left alone.
    generous: A good deal of your work is probably to be found inside other people’s successes.
  money:
    steady: With money, what you seem to enjoy most is knowing that next month has already been thought of.
    curious: Money appears to interest you chiefly as a ticket to things you haven’t tried yet.
    bold: You tend to make up your mind about money quickly, and to waste little time on the receipt.
    tender: Questions of money come to you with faces attached, and you feel for whoever is awkward about the bill.
    playful: You have trouble treating money with the solemnity it expects, and remember the treats long after the totals.
    reflective: Before money changes hands, you have often had a long talk with yourself about what enough would be.
    independent: To you, money seems mostly to mean never having to ask anybody whether you may.
    generous: Money has a way of passing through your hands and turning into somebody else’s good evening.
  mind:
    steady: Your mind seems to keep regular hours, and to settle itself by doing the next ordinary thing.
    curious: Left to itself, your mind is off down a side street, reading the names on the doorbells.
    bold: Yours is a mind that clears when it has something to do, and frets mainly in waiting rooms.
    tender: Inside your mind, the day’s small moments appear to arrive at full size and stay for supper.
    playful: There seems to be a heckler in your mind, on your side, who can make most troubles look slightly ridiculous.
    reflective: The mind is perhaps where you really live, going out now and then to collect more material.
    independent: You keep your mind like a cabin up a track, and sort things out there before anyone hears of them.
    generous: Even in the privacy of your mind, much of the space seems to be let to other people, rent free.
  friendship:
    steady: As a friend you are probably the fixed address, still there when the others get back from their phases.
    curious: Your friends may have nothing in common except that you once asked each of them a very good question.
    bold: Among friends, you are often the reason that the thing everyone kept talking about actually happened.
    tender: Friends tend to find that they have told you the real version without having planned to.
    playful: Friendship with you seems to consist largely of being unable to explain afterwards what was so funny.
    reflective: You appear to go in for few friendships and long conversations, some of them resumed after years.
    independent: Your friendships seem to be the hardy kind, which can be left out all year and still flower.
    generous: In friendship you are apt to arrive early with extra chairs and stay to wash up.
  family:
    steady: Within whatever you call family, you seem to be the one who knows how things are always done.
    curious: Family strikes you as a mystery with the witnesses still about, and you keep asking who is in the photograph.
    bold: In a family, you are liable to be the one who finally says it, halfway through the meal.
    tender: Around family, you can probably read the whole day’s weather from the way a cupboard is shut.
    playful: Your part in family life may be to start the nonsense that later gets called a tradition.
    reflective: You seem to have thought hard about what family handed you, and which of it to hand on.
    independent: You belong to your family, however it is made up, rather as an island belongs to its coast.
    generous: Family, as you practise it, tends to expand to include whoever happens to be there at dinner time.
  purpose:
    steady: Your sense of purpose looks like a wall built a stone a day, with very little said about it.
    curious: Purpose may be something you follow from clue to clue, half hoping that it never quite gets solved.
    bold: You seem to find your purpose by setting off, trusting it to catch up at the first bend.
    tender: Ask what gives your life purpose and the answer is likely to be small, alive and known by name.
    playful: On the great question of purpose, you suspect that enjoying the afternoon may be a large part of the answer.
    reflective: Wondering about your purpose has gone on for so long that it may have become part of it.
    independent: Any purpose of yours has to be home-made, since the ready-made ones never seem to fit across the shoulders.
    generous: As for purpose, you appear to measure it by who is better off for your having come by.
  creativity:
    steady: Creativity, in your case, seems to come from turning up so regularly that ideas know where to find you.
    curious: You create in order to see what happens, and the finished object is something of a by-product.
    bold: Creatively, you tend to make the big mark first and find out afterwards what it was the start of.
    tender: The things you create are often addressed to one person, even when they are shown to everybody.
    playful: Your creativity seems to thrive on accidents, and to wilt a little when anybody calls it a project.
    reflective: Most of your creative work may be done before anything is visible, like a bulb’s.
    independent: What you create has to satisfy one judge, and you would probably make it on a desert island.
    generous: You are at your most creative, it appears, when the result is going to be given away.
contrastParagraphs:
  steady:
    curious: There is a pull in these pages between staying with what you know and seeing what else there is. Part of you has a usual table, and part is reading the menu of the place next door. They may need each other more than they let on, since it is easier to wander when somebody is keeping your seat.
    bold: You seem to contain both a keel and a sail. One chooses what will last and the other wants to be off, and people who have met only one of them might not recognise a description of the other. Yet it is the weight underneath that lets a boat carry so much canvas.
    tender: Alongside the part of you that stays level runs a part that feels every bump. From outside, the first tends to hide the second, so that you may be thought unshakeable at the very moments when you are most moved. It makes you good to have near in bad times, and rather easy to overlook afterwards.
    playful: Somebody in this book checks that the doors are locked, and somebody else has drawn a face on the key. It seems that both are you. Order and nonsense are usually housed separately, but a game does need lines to be played inside, and you may be at your silliest exactly where you feel that everything is safe.
    reflective: Two kinds of slowness show here, and they are less alike than they look. One carries on with what was decided, while the other keeps reopening the file. You may know the sensation of faithfully doing a thing while privately wondering whether it is the right thing at all. Years can pass like that, some of them very well spent.
    independent: You like to be counted on, and you like to be left alone, and now and then those two must meet in the corridor. One has made promises that the other would quite like to slip out of. The arrangement you seem to have reached is that you will certainly do it, provided that nobody tells you how.
    generous: One of your instincts is to keep something in reserve, and another is to hand it to the first person who looks cold. So the storeroom is forever being filled by one of you and emptied by the other. This may feel like inconsistency from inside. To the neighbours, it probably looks like a house where there is always something.
  curious:
    bold: At times you want to know more, and at other times you have heard enough and are already climbing the fence. These pages show both. The first can make the second wait for ages, and the second can land the first in places it had only meant to read about. Your best stories probably begin where they overlapped.
    tender: A wish to know and a wish not to hurt are both at work here, and they sometimes reach for the same door. One has a question ready, while the other has seen the person’s face. Which of them wins may depend on the day. When they go in together, people can feel understood to a degree that surprises them.
    playful: Shown a mysterious lever, one side of you wants to learn what it is connected to, and another just wants to pull it while somebody is standing underneath. They are easily mistaken for each other, both being bright-eyed and late for things. The difference appears when the fun runs out and you find out whether you are still interested.
    reflective: Your attention seems to have two directions of travel. It goes out, collecting whatever is new, and it goes down, into what you have already got. Each can feel slightly robbed by the other, like a traveller who is always either missing the view or behind with the diary. You may be happiest in the weeks when they take turns.
    independent: Wanting to find out keeps drawing you towards other people, who know things, and wanting your own way keeps drawing you off again. So you may ask a great many questions and take very little advice. It can puzzle those who thought that they were being consulted. You were gathering materials, and the building was always going to be yours.
    generous: Some of your choices follow your own fascination wherever it leads, and others turn back to see who needs a hand. There are only so many hours, and the two may squabble over them. Yet you have probably noticed how often something picked up for no reason turns out, years later, to be exactly what somebody was looking for.
  bold:
    tender: You appear to be both quick to act and easy to wound, which is a more common pairing than either party admits. One of you says the thing, and the other lies awake wondering how it landed. It can be tiring to share a life with both. It also means that your courage generally knows what it might cost somebody.
    playful: Sometimes you go at a thing because you mean to win, and sometimes because it would be funny, and onlookers can’t always tell which. Possibly you can’t either until it goes wrong, when it becomes convenient to have been joking. The places in this book where you were plainly in earnest may be worth a second look for that reason.
    reflective: This book has a hare in it and also an owl. In some matters you act before the question is finished, and in others you are still considering it long after everyone has left. Each probably finds the other embarrassing. What may be interesting is which matters go to which, and whether they were shared out on purpose.
    independent: Going first and going alone can look the same for the opening hundred yards. After that, one of them glances back to see if anyone is following. You seem to have both in you, the one who wants to bring the room along and the one who would be relieved to lose it. People may need telling which is out.
    generous: Part of you goes after what it wants, and part of you can’t enjoy a thing until it has been shared out. So you may fight your way to the front and then give away your place. That puzzles people who had you down as one sort or the other. Possibly the getting was the bit you wanted all along.
  tender:
    playful: Laughing and minding very much are close neighbours in you, with a thin wall between. In some places you meet life with a joke, and in others you have no cover at all. It may be the same alertness in both, since timing and sympathy each depend on watching faces. Close friends can probably hear one through the other.
    reflective: Some things reach you at once, through the skin, and others only after a long spell of thought. So you can be moved in a second and need a fortnight to learn why. The two don’t always agree, and you may have reasoned your way out of a feeling only to find it sitting there the next morning.
    independent: You feel other people keenly and you like to get away from them, and each may explain the other. Someone who takes in so much has to shut the door sometimes. It can be confusing for those who were just getting used to the warmth. A tide might seem inconsistent too, to anyone who had only visited once.
    generous: Feeling for someone and doing something for them sound like a single motion, but in your pages they come apart. At times you simply stay beside a trouble, and at others you are already off fetching things. It may be worth knowing which you reach for when you can’t bear to watch, and which you would want for yourself.
  playful:
    reflective: One of you is good at parties, and another walks home afterwards thinking about time. People tend to know one or the other, and might be startled to compare notes. Both seem to depend on standing a little to the side of things, where it is easier to see that they are absurd and that they matter.
    independent: Fun generally wants company, and a part of you generally wants to go home. So you may be the life of an occasion and then vanish from it, leaving people holding the end of a joke. Both halves appear to dislike the same thing, which is being told what happens next. Between them, they have escaped some very long speeches.
    generous: One side of you would like to skip the chores, and another has already volunteered for them. These pages catch you both ways, as the grasshopper and as the ant who would have let him in. When the two cooperate, people get helped without ever feeling like a good cause, because you so evidently came for the laugh.
  reflective:
    independent: You go off by yourself for two different reasons, it seems. Sometimes it is to question everything, and sometimes it is because you are perfectly sure and would rather not discuss it. From outside, the closed door looks the same. You may be the only person who knows how much doubt and how much certainty have shared that room.
    generous: Your attention is called both inwards and next door. One part of you needs long, unclaimed stretches in which to think, and another keeps giving them away to whoever knocks. Each may suspect the other of being a bit of an indulgence. Yet the help that people remember from you was probably the kind that had been thought about first.
  independent:
    generous: You would do nearly anything for other people, and would prefer that they did nothing for you. Both show in these pages, and together they make a sort of one-way street, very well kept. It leaves you free and leaves them grateful. Now and again, somebody may stand at the far end with a parcel, wondering how to get in.
closings:
  steady: The chapters will keep, so there is no hurry, though you will probably read them in order and to the end. Where a line seems wrong, trust your own long record over ours. Where it seems right, you have most likely known for years.
  curious: Take what follows as a set of leads. Some will go nowhere, and one may keep you up tonight. The places where the book has got you wrong could be the most interesting of all, since you will want to work out how it happened.
  bold: You may well have skipped this page and gone straight to the chapters, in which case, welcome back. Argue with them freely. If one sentence makes you want to get up and do something, the rest will still be here when you return.
  tender: Each chapter has a passage about what your way of being costs, and you are likely to feel that part most and remember it longest. It is only a small share of the whole. The rest is meant just as much, and would like the same attention.
  playful: A whole book about yourself is a faintly ridiculous object, and you are welcome to read it aloud in a voice. If you come to a line where the voice won’t quite work, you might turn down the corner of that page.
  reflective: Little in these chapters will be entirely new to someone who has been studying the subject for so long. Still, it can help to see it in another hand. Read slowly, stop where you like, and expect to know what you think in about a week.
  independent: Nobody else has a say in what you make of this. Keep the parts that fit and leave the others on the bench. A book can only follow you as far as your choices went, and there is plainly a good deal of country beyond that.
  generous: As you read, you will probably keep thinking of other people whom a line would suit, and want to send it to them. They can have it afterwards. For the length of these pages, at least, the one being looked after is you.
