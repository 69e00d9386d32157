sets:
  - index: 1
    traits:
      steady:
        strength: Once settled, your attention seems to stay put. You can peel the potatoes while thinking mainly about potatoes, and finish a page although your phone has just lit up. On a day when everything surfaces at once, you take the nearest thing first, and by evening a surprising amount has been dealt with.
        blindSpot: When you are in the middle of something, an interruption may get the same flat welcome whatever it is carrying. That keeps out a lot of nonsense. It also keeps out the remarkable sky, or the good idea that had the bad manners to turn up halfway through the ironing.
        tryThisMonth: On a walk that you could do in your sleep, you might cross over and use the opposite pavement. Leave at the usual time and arrive at the usual place. All that changes is the angle, and you could count how many chimneys, trees and shop signs have been standing there for years without being introduced.
        question: Which part of your day runs so smoothly that you never remember it afterwards?
      curious:
        strength: You probably notice the thing that does not fit. One bricked-up window or a bird making the wrong noise is enough to occupy you all the way home. This makes you almost impossible to bore, since a delayed bus simply gives you longer with the puzzle of who decides where the stops go.
        blindSpot: Your idea of a break may be to feed your head something different. You sit down tired, wonder how eels find their way, and get up an hour later better informed and just as tired. Being interested feels so like being rested that the swap goes unnoticed.
        tryThisMonth: For one evening, you could write your passing questions on the back of an envelope and leave them all unanswered until breakfast. Some will have evaporated overnight. One may have got better, because your own guesses had time to gather round it, and that one might deserve the whole of your first cup of tea.
        question: What was the last thing you enjoyed looking at without wanting it explained?
      bold:
        strength: A worry seems to have a short life in your head, because you keep turning it into an errand. You open the ominous envelope on the doormat. You go downstairs and see what the noise was. The hours that many people spend imagining things are, in your case, left free for something else.
        blindSpot: Some things cannot be hurried by any action at all, and those may be the ones that get to you. Waiting for news, you are liable to send a second message or start moving furniture. An afternoon with nothing to tackle can feel oddly like losing.
        tryThisMonth: You might treat ten empty minutes as a dare. Find a bench, leave your pockets alone, and see what your mind tries in order to get you on your feet. It will probably offer several urgent jobs in the first three minutes. Whatever it brings up around the eighth could be something you usually outrun.
        question: What catches up with you on the rare days when you stand still?
      tender:
        strength: Your memory appears to be filed by feeling. The year may escape you, yet one whiff of a certain soap returns a whole bathroom, with the light and the voices downstairs. You take in the present just as fully, so an ordinary walk can give you as much as some people get from a holiday.
        blindSpot: With so little between you and the day, things get in that were never addressed to you. A sharp exchange between strangers at the till may still be with you at supper. By then it has lost its label, and you can mistake it for a mood of your own.
        tryThisMonth: When you get home, you could pause with the key in your hand and think back over what you have picked up since morning. Name where each feeling came from, as if emptying your pockets. Some will turn out to belong to a headline or a man on the bus, and those might be left on the step.
        question: Which place has the kind of light and sound that lets you put everything down?
      playful:
        strength: You seem to carry your own entertainment. In a queue you cast the other customers in a murder mystery, and the shopping list gets sung. This does real work, since a mind that is enjoying itself stays awake, and the only item you ever forget is the one that did not scan.
        blindSpot: With such good entertainment on the premises, you may miss things that are said only once. Somebody gives you directions, the second street has a funny name, and that is the last you hear. You nod warmly throughout and set off into the unknown.
        tryThisMonth: For one ordinary errand, you might give the commentary team the day off. Walk to the postbox and let a pigeon be a pigeon, with no voice and no backstory. It will probably last about forty seconds at a time. What you notice in the gaps could be new material, or just rather nice.
        question: What does your mind play with when nobody has given it anything to do?
      reflective:
        strength: Things seem to reach you twice, once when they happen and again, more clearly, on the way home. It is the second time that you catch what the pause meant, or why the afternoon felt so good. Your days rarely blur together as a result, since each has been taken out and properly looked at.
        blindSpot: While you are developing yesterday’s pictures, today goes on happening. You may walk the length of a lovely street in the company of a conversation from last week. Some scenes get replayed long after they have given up their meaning, simply because they are still in the projector.
        tryThisMonth: Next time you catch an old scene starting again, you could ask whether this showing contains anything new. If it does, stay for it. If it is the same cut as before, try finding five things of one colour in the place where you are actually standing. They may give you fresher material for tonight.
        question: What is happening this week that you will only get round to noticing next month?
      independent:
        strength: You appear to decide for yourself what deserves a thought. The story that everyone is following can pass you by entirely, and a buzzing phone is treated as a suggestion. Left alone for an afternoon, you find the company good, and come back with the sort of clear head that people go up mountains for.
        blindSpot: Since solitude mends most things for you, you may take everything there, including the few things that it makes bigger. A worry can grow very convincing in a room where nobody interrupts it. Ten words from someone else might have shown you its actual size.
        tryThisMonth: You could invite somebody to be alone alongside you. Two people reading at one table would do, or a walk on the understanding that nobody has to talk. See whether your head clears as well as it does in private. If so, you have found a rare sort of person, and a second way to rest.
        question: How do you tell when time alone has stopped refilling you and become mere habit?
      generous:
        strength: A good deal of your memory seems to be on loan to other people. You know who cannot eat walnuts, whose interview is on Thursday and where your neighbour left the spare key. It takes no effort that you can detect. Things simply stick once they matter to somebody, and so people near you forget less.
        blindSpot: Your head may have no closing time. Even in the bath you are half on duty, running through who might need what tomorrow. Your own loose ends, having nobody to speak up for them, sink to the bottom and can stay there for a year.
        tryThisMonth: You might write down everything that you are currently remembering, then put an initial beside each item to show whose it is. The proportions could be interesting. If your own initial turns up at all, circle it. Then you could hand one of the other items back to its owner, who may never have missed it.
        question: Where does your mind go when everybody you know is, for the moment, fine?
  - index: 2
    traits:
      steady:
        strength: You seem willing to be a beginner for as long as it takes. Ten minutes of verbs a day, or the same four bars on the piano, will keep you content well past the week when the rest of the class drifts off. What you learn like this has roots, and is still there years later.
        blindSpot: Because each thing you know rests on something else, replacing one fact can feel like moving a load-bearing wall. You may go on using the method you were first taught long after hearing of a better one, and describe the better one as a fad for a decade.
        tryThisMonth: You could choose one thing that you have always known, such as the right way to cook rice, and check whether the world still agrees. Treat it as routine maintenance. Most likely it will prove sound and you can enjoy it afresh, and if it has shifted, there is only the one shelf to put back up.
        question: Which of your firm opinions was formed by someone much younger than you are now?
      curious:
        strength: Ignorance does not appear to embarrass you in the least. You stop a speaker to ask what the word means, follow the footnote, and end up knowing a little about bell-ringing, soil and Portugal. Each new thing gives the next one something to stick to, so learning may be getting easier for you with age.
        blindSpot: Having read about something can feel remarkably like knowing it. The article was so clear that you never tried saying it back, and when someone asks how tides work you get as far as the moon. A good deal of your library may be spines.
        tryThisMonth: After the next fascinating thing you read, you could shut it and explain it aloud to a houseplant. Notice the exact place where you start waving your hands. That gap is a brand-new question, and one that nobody else could have set you, so going back to fill it may be better than the first reading.
        question: Of everything you know a little about, what would you most like to know thoroughly?
      bold:
        strength: You probably learn with the instructions still in the box. Forty words of a language are enough for you to start a conversation, and a half-formed view is enough to state. Being wrong in public gets you corrected quickly, so you often know by Friday what a more careful student is still preparing to ask.
        blindSpot: Your first drafts may come out in the same voice as your convictions. You were only trying the idea on, but the person who knew better heard certainty and decided against the bother. In this way you can win an argument that you would have profited from losing.
        tryThisMonth: In one discussion this month, you might put a number on your confidence. Say your piece with the usual vigour, then add that you are about sixty per cent sure. Watch who speaks next. It may be somebody who rarely contradicts you, and who has been sitting on the other forty for quite a while.
        question: Who knows more than you about something and has never managed to tell you so?
      tender:
        strength: Facts seem to reach you by way of people. A century means little until you read one letter home from it, and then you never forget. You can usually feel why somebody believes what they do, even when you disagree, and so you understand many an argument better than those who are busy having it.
        blindSpot: It may be hard for you to separate a lesson from the voice it came in. One sarcastic teacher can close a whole subject for decades, while a doubtful claim gets in because it was movingly told. True things are sometimes delivered by people with no manners at all.
        tryThisMonth: Is there a subject you decided long ago was not for you? You could spend a quarter of an hour with someone who adores it, in person or on a library shelf, and notice whether the old flinch comes. It might emerge that you never minded fractions, and only minded a particular room on Tuesday mornings.
        question: Which belief do you keep mainly out of love for the person who gave it to you?
      playful:
        strength: You tend to understand a thing by mucking about with it. You press the wrong button to see what happens, or retell the fall of an empire as a row between flatmates. The daft version only works if you have grasped the real one, so your jokes are often the best notes anybody took.
        blindSpot: Once you have got a good line out of an idea, you may feel that you have finished with it. Earnest books and earnest people are especially at risk, being so easy to imitate. A few of them were about to say something that you would have liked.
        tryThisMonth: You might pick a view that you usually do in a funny voice and, as a game, argue for it so well that a believer would applaud. The rules allow five minutes and no winking. You are free to go back to teasing it afterwards, and the teasing will probably be much more accurate.
        question: What would you love to learn if nobody could see how hard you were trying?
      reflective:
        strength: You may read fewer pages than some people and get more out of them. A single sentence can stop you for the rest of the train ride while you try it against everything you have lived. By the time you say that you understand something, it has generally altered how you see several other things.
        blindSpot: Your standard for knowing something may be so high that you seldom admit to it. Asked for a view, you say that it is complicated, which is true, and the floor goes to a person who skimmed one article. The room then leaves with their version.
        tryThisMonth: You could take something that you have been mulling for months and tell it to one person in three sentences, leaving out every qualification. It will feel like sending a tree through the post as a twig. See what they make of it, all the same, since twigs have been known to root in other people’s gardens.
        question: What do you already understand well enough, though you keep calling it a first impression?
      independent:
        strength: “Everybody knows that” seems to work on you as an invitation to check. You go back to the original, redo the sum, and teach yourself from whatever is lying about. The resulting education has an unusual shape, but you can vouch for every part of it, and fashions in opinion blow past without loosening much.
        blindSpot: A recommendation can put you off a book for years. You may give an expert a harder time than you give your own hunch, and resist a sound idea because it arrived with a crowd. Meanwhile the hunch gets in without showing a ticket.
        tryThisMonth: As an experiment, you might take one thing on trust for a week. Pick a claim from somebody who has spent their life on it, and carry it about unchecked, like a borrowed umbrella. You can audit it afterwards as severely as you please. Meanwhile, notice what you did with the time that the checking would have taken.
        question: What have you avoided so far only because too many people told you that you would love it?
      generous:
        strength: Perhaps you learn with somebody else in mind. Halfway through an article you know who needs it, and you are already working out how to put it for them. Since you remember what confused you at first, your explanations start in the right place, and people leave them feeling cleverer than they had supposed.
        blindSpot: Your reading list may be mostly other people’s problems. You have become an authority on a friend’s boiler and a neighbour’s visa, while the subject you once fancied for itself stays on the shelf. Knowledge that helps nobody can strike you as faintly like stealing biscuits.
        tryThisMonth: You might learn something of no use to anyone you know, and keep it to yourself for a fortnight. The names of mosses would do nicely. Notice the itch to pass it on, and what the knowledge is like once that fades. It could be pleasant to have one shelf that is not for lending.
        question: What would you study if you could never explain it to another soul?
  - index: 3
    traits:
      steady:
        strength: When you have decided, you appear to stop deciding. The other queue and the other sandwich cease to trouble you, and the effort goes into making the chosen one work. You probably have rules for the small things too, so that breakfast and bedtime settle themselves and your judgement is fresh when something large comes along.
        blindSpot: Reopening a decision feels so untidy that you may decline to hear the news. The road is shut, the forecast has changed, and you are still explaining that this was the plan. From the inside, being stuck can feel very like being clear-headed.
        tryThisMonth: Next time you settle something, you might settle what would unsettle it too. “We are walking, unless it is raining at the bridge” is the sort of thing. You still decide only once. If you do then turn round, it will be in strict accordance with the plan, which may make all the difference.
        question: What would count, for you, as a good enough reason to turn back?
      curious:
        strength: Faced with two options, you tend to discover five. You ring up and ask, read the odd review at the bottom, and go round to see the street after dark. Your decisions are often better for some fact that nobody else thought to look for, and even your mistakes get enjoyed as findings.
        blindSpot: Research is such good fun that it may carry on after the answer is in. You can know every turning in the maze and still be standing at the first. Choosing means that the other paths go unexplored, and one more comparison puts off that small bereavement.
        tryThisMonth: Before looking into your next small decision, you could write your guess on a scrap of paper and put it under a mug. Then investigate as much as you please. When you have finished, lift the mug. A few rounds of this might show how often the research changes your mind, and how often it is simply a hobby.
        question: Which open question in your life already has all the evidence it is going to get?
      bold:
        strength: You seem to know that most decisions can be mended later, and that dithering has a price too. If two options are so close that you cannot tell them apart, you conclude that either will do. A wrong turning gets found out in ten minutes, and you take the next with no loss of spirits.
        blindSpot: The relief of having chosen can be so sweet that you may choose just to get it. Most doors let you back through, but a few click shut, and at your pace they look alike. A doubt with something useful to say has to shout it at your back.
        tryThisMonth: When a middling decision comes along, you might make it at your usual speed and then tell nobody until morning. Go about the evening as a person who has decided. If nothing stirs, you have lost a few hours, and if something clears its throat while you brush your teeth, you can still hear it out for free.
        question: When did waiting last show you something that going ahead would have hidden?
      tender:
        strength: Perhaps you often know before you know why. One room makes your shoulders drop and another, better on paper, makes you want your coat. You treat such signals as evidence, which they are, being a thousand small observations added up. The choices you make this way tend to be ones you can comfortably live inside.
        blindSpot: Nerves and warnings can feel much alike from within. You may back away from something good because it made your stomach turn over, when it was only new. And any option that involves a disappointed face, however briefly, can look far more expensive than it really is.
        tryThisMonth: You could think of one time when you were uneasy and right, and another when you were uneasy and it all went beautifully. Try recalling where each feeling sat and how it moved. If there is any difference between the two, even a slight one, you might enjoy listening for it at the next fork.
        question: What does a true yes feel like to you, before any reasons have arrived?
      playful:
        strength: A dilemma rarely keeps its dignity around you. You ask what the worst possible plan would be, or what a pirate would do, and somewhere in the nonsense is a third option that the serious people had walked past. Because choosing does not frighten you much, you can think while others are merely clenching.
        blindSpot: Tossing a coin has the advantage that nothing is ever quite your fault. You may make a large choice look like a whim so that it cannot count as a failure. The cost is that you seldom get to say, even privately, that you wanted something and went after it.
        tryThisMonth: Next time you leave something to chance, you might catch yourself while the coin is still in the air and notice which side you are hoping for. Then pocket it without looking. It makes a rather good trick, with an audience of one, and the secret is that you had a preference the whole time.
        question: Which of your happy accidents did you, if you are honest, carefully arrange?
      reflective:
        strength: Before asking which way, you probably ask what for. A choice between two flats becomes a question about how you want your mornings to go, and once that is answered the flats sort themselves out. You also remember how you have fooled yourself before, so the same bad reason seldom gets past you twice.
        blindSpot: You can make such a good case for each side that the match never ends. Every motive turns out to have another one behind it. Meanwhile the tickets sell out or the offer lapses, and the calendar makes a decision that you would have made much better.
        tryThisMonth: If a thought brings you past the same fountain again, you could write down what you concluded on this lap, with the date. Next time, read the note before setting off. Should three notes in a row say the same thing, it may be that you decided some time ago and have been walking for the exercise.
        question: What might you learn from choosing that no amount of considering could tell you?
      independent:
        strength: Your decisions seem to be made on the premises. You can choose a dish without asking what the others are having, and a film without reading the reviews. Your sense of what you like stays sharp that way, and when something goes wrong you waste very little time in looking for anyone to blame.
        blindSpot: By the time people hear that you are thinking about something, you may have already booked it. Deciding in private protects you from pressure, and equally from the friend who tried that very thing last spring. Some dead ends you explore personally were quite well signposted.
        tryThisMonth: You might mention one decision before it has been made. Choose someone who is unlikely to push, and ask only what they would want to find out in your position. That keeps the verdict entirely with you. It simply adds a view from another part of the maze, where the gaps in the hedge show differently.
        question: Whose opinion could you hear in full without feeling that the choice had left your hands?
      generous:
        strength: You may be the person people ring when they cannot decide. You take on the whole tangle, hold the loose ends while they talk, and hand it back in an order that makes sense. Your own choices get the same wide view, so they rarely land on somebody you had forgotten to think about.
        blindSpot: Once everyone else’s preferences have been counted, your own may have left the room. “Whatever suits you” comes out so quickly that you never hear what you would have said. People then build plans, in good faith, around a liking for early trains that you do not have.
        tryThisMonth: You could describe one of your own dilemmas aloud as though it belonged to a friend, with a different name if that helps. Then give that friend your usual full service, including the part where you ask what they would actually enjoy. You may be struck by how reasonable their wishes sound, coming from somebody else.
        question: If every option suited everyone else equally well, which one would you pick?
