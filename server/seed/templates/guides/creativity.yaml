sets:
  - index: 1
    traits:
      steady:
        strength: Blankness does not seem to impress you. The bare wall, the empty document and the bag of flour get the same treatment, which is a cleared surface and a first small step. By the time everything is laid out and the edges are taped, the frightening part has somehow gone by.
        blindSpot: Your first step is so dependable that it may always be the same step. You reach for the usual pan or the usual opening line, and by then half the decisions have been taken. Some ideas never reach you because they would have needed a different beginning.
        tryThisMonth: You could let somebody else choose your first ingredient, colour or opening word, and then proceed exactly as you always do. Keep your usual hour and your usual chair, so that only one thing has moved. It may be interesting to see how far the difference travels before your habits catch up with it.
        question: Which of your methods began as a guess that you have never gone back to?
      curious:
        strength: Ideas seem to reach you through the stuff itself. An unfamiliar vegetable, an offcut or a button on the screen that you have never pressed is enough to set you going. You rarely face a truly blank page, because within a minute you are wondering what this particular page would do if it got wet.
        blindSpot: Gathering materials can be so absorbing that it passes for having started. You may own the special glue, the right flour and a dozen saved videos for something that does not yet exist. Each new supply suggests another possibility, and the first one slides further down the drawer.
        tryThisMonth: One evening you might pick three things that are already in the house and allow yourself nothing else, including looking anything up. Make a supper, a card or a shelf arrangement out of those alone. When the urge comes to fetch a fourth, ask the three what else they can do.
        question: What is in your cupboard now that you brought home for an experiment?
      bold:
        strength: The first mark, which frightens most people, may be your favourite. You put a stripe of the new colour across the middle of the wall, or drag the bed to the window to see. After that there is something real to argue with, and an idea that might have stayed a remark is under way.
        blindSpot: Starting at full size uses things up. By the time you discover what the idea really wanted to be, the good paper, the free weekend and some of your appetite may have gone on the first version. A subtler second thought can find nothing left to be made from.
        tryThisMonth: When the next big notion strikes, you might make it the size of a matchbox first. Give it five minutes and all your usual swagger, then do two more, each different. If the original still wins, go ahead at full scale. Number three, however, has a way of stealing the show.
        question: Which of your grand beginnings would you most enjoy having another go at?
      tender:
        strength: What starts you off is probably a pang. The light in a kitchen you once knew, or the way somebody said goodbye, stays with you until it has to be put somewhere. So even your soups and playlists are about something, and people sense that without being able to say what it is.
        blindSpot: An idea that comes from so far in can seem too precious to attempt. Getting it wrong would feel like letting down the memory itself. You may therefore make any number of things you care about moderately, while the one that matters stays wrapped in tissue.
        tryThisMonth: Perhaps choose one corner of a memory and make only that. It might be the colour of a particular door, matched from old magazines, or the toast as somebody used to cut it. A fragment cannot be expected to do justice to anything, which may leave your hands free to enjoy it.
        question: If you could get back one colour from your past, which would you choose?
      playful:
        strength: You tend to get started by not officially starting. You are only fiddling with the foil, or seeing how the notice would sound as a sea shanty, and then it is dark outside and something exists. Since nothing was at stake, the fear that guards most beginnings never hears you go past.
        blindSpot: The moment one of your doodles shows promise, it is in danger. Somebody says that you could really do something with it, a proper notebook is obtained, and the life drains out. You may have dropped several of your best ideas for the offence of becoming important.
        tryThisMonth: You might go back to a bit of nonsense that you abandoned when it began to look promising, and give it a deliberately undignified name. Work on it only on scrap paper, or while something else is in the oven. See how big it can grow without finding out that it is a project.
        question: What did you make by accident that you would secretly like to make on purpose?
      reflective:
        strength: Much of your beginning seems to be done by looking. You live with the empty corner through several kinds of daylight before deciding what it lacks, and so your first move is often most people’s fifth. Onlookers who thought that nothing was happening are surprised at how little you then have to undo.
        blindSpot: An idea can get so finished in your head that the real materials come as an insult. The paint goes on streaky and the words sit there looking ordinary. You might stop ten minutes in, taking for failure what is only the usual look of ten minutes in.
        tryThisMonth: You could try doing some of your looking with a pencil moving. Take the idea that you have been carrying longest and make a rough version on an envelope, then prop it where you eat breakfast. You still get to contemplate it for a week, and this time it can answer back.
        question: Which thing have you made so often in your head that it feels almost used?
      independent:
        strength: You probably start making something when the available versions annoy you. No shop has the right shelf and no card says the right thing, so you do it yourself, without first checking how it is usually done. The result fits your life exactly, and often has a feature that the experts never thought of.
        blindSpot: An idea can be spoiled for you by the news that somebody has had it already. One glimpse of a similar thing in a shop window, and yours goes in the drawer. It would have come out quite differently, as everything you make does.
        tryThisMonth: As a sort of holiday, you might copy something exactly. Follow one recipe, pattern or folded paper frog to the letter, and jot down each place where you itch to depart from it. The list could turn out to be the clearest description of your own style that you have ever seen.
        question: What have you made simply because nobody else was ever going to get it right?
      generous:
        strength: Once you know who it is for, the ideas apparently start by themselves. A neighbour’s birthday or a child’s need to be a lobster by Friday brings out resources you never knew were there. The person supplies the colours, the size and the deadline, and you are spared the misery of unlimited choice.
        blindSpot: With no occasion in view, you may conclude that you have no ideas. A free afternoon and good materials can make you oddly shifty, until you think of someone who could do with something. Whatever you would make for no reason has had very few chances to speak.
        tryThisMonth: You might make something that could not possibly be given to anyone. Let it be the wrong size for every person you know, or in a colour that only you can stand. Five minutes and some scraps would be enough. When a deserving home suggests itself anyway, make the thing a little odder until the danger passes.
        question: What would you paint first if the whole town were away for the week?
  - index: 2
    traits:
      steady:
        strength: When people make something together, you are likely to be the part that holds still. You remember what was agreed last time and do your bit the way you said you would. Wilder contributors can go a long way out because of this, much as a soloist can when the bass is sound.
        blindSpot: Once you have learned your part, a better idea from somebody else can feel like vandalism. You may defend last week’s version simply because you have already practised it. The others hear a verdict on their suggestion, when what you really mind is the waste.
        tryThisMonth: Next time a shared plan gets changed halfway, you could ask for one full try of the new way before giving any opinion. Put the same care into it that you gave the old one. You may find that most of your practice comes along with you, having been in your hands all the time.
        question: If someone else kept the beat for once, what would you play over it?
      curious:
        strength: Other people’s brilliance seems to make you hungry where it might make you glum. You taste something wonderful and are soon at the kitchen door, asking what the sour note was. Tricks collected in this way, from cooks and signwriters and songs, meet in your head and produce offspring that resemble none of them.
        blindSpot: You take on a new influence so thoroughly that your own accent can vanish for weeks. Whatever you last admired is all over what you make. People working with you may just have adjusted to one enthusiasm when you come in carrying the next.
        tryThisMonth: You might lay out five things that you made in different phases, or photographs of them, and ask somebody what they have in common. You will be tempted to explain the differences. Let them talk, because the feature that survived every one of your enthusiasms is probably the sound of you.
        question: Whose way of doing things have you borrowed, and what did you change without noticing?
      bold:
        strength: In a room full of people saying that they are easy either way, you tend to propose something. It is definite, slightly too much and possible to picture. Even when it gets voted down, everyone suddenly knows what they think, and the party or the poster ends up with a character it would have lacked.
        blindSpot: Your part may be so strongly flavoured that nobody can taste the others. What was meant as a joint effort comes out looking like one of yours, with assistants. Somebody spent all week on a delicate bit for the flute, and it did technically get played.
        tryThisMonth: In the next thing you make with others, you could take the background on purpose. Paint the sky, cook the rice or hold the one long note, and do it with your whole heart. It may turn out that a ground laid by you makes everybody else look braver, which is a large effect in its way.
        question: When did somebody last change your idea for the better, and did they find out?
      tender:
        strength: People seem to show you things that they have shown nobody else. You know what it costs to say “I made this”, and you look for the place where they meant it most. Your own offerings work in the same way, going past an audience’s opinions and landing squarely on one listener.
        blindSpot: When your turn comes to be heard, you may get in first with the apologies. It is a bit dry, you rushed it, they really do not have to finish it. People obligingly look where you point, and miss the thing they would otherwise have loved.
        tryThisMonth: Once this month, you might put something that you made in front of a kind person and say only “Here.” Hold a mug if your hands need an occupation. The few seconds before they speak will be uncomfortable, but whatever comes after them will be about the thing itself, and you can believe it.
        question: Who is the one listener you have in mind, even when the room is full?
      playful:
        strength: Other people seem to have more ideas when you are about. By cheerfully offering the worst one first, you lower the bar until anyone can step over it. Then you catch whatever they say and add a hat. Half an hour later there is a plan, and nobody can remember whose it was.
        blindSpot: Riffing is such a pleasure that you can do it to something that was offered in earnest. A person brings out an idea they have nursed for months, and within a minute it has a funny voice. They laugh too, and you never hear of it again.
        tryThisMonth: When someone next tells you an idea, you could play a different game, in which the aim is to make it more like itself. Every suggestion has to push the way they were already facing. It is harder than being funny and uses the same muscles, and their expression is how you keep score.
        question: Which of your joke suggestions do you still think would really have worked?
      reflective:
        strength: While everyone else is playing, you appear to be listening to the whole band. You notice that two suggestions are secretly the same, or that the evening being planned has three beginnings and no middle. Your one remark, made late, is often what turns a pile of contributions into a piece.
        blindSpot: What you offer in a group may be mostly subtraction. You are right that the second verse could go, and the bunting too, but the others notice that you have not yet risked a verse yourself. They can start playing more cautiously whenever you look thoughtful.
        tryThisMonth: You might try handing over an idea while it is still only a direction. “Something to do with lanterns” is enough, said at the moment when it occurs to you. Other people will get it wrong in several ways, and you may enjoy having those to think about on the way home.
        question: What did you nearly suggest last time, and is it really too late?
      independent:
        strength: Your contribution can usually be identified without a label. Groups drift towards whatever everybody has seen lately, and you seem not to feel the current, so the dish or the verse that you bring comes from somewhere else entirely. It is often the part that people describe afterwards when asked what the thing was like.
        blindSpot: Having your piece adjusted may feel like having your signature corrected. Sooner than see it blended, you might withdraw it altogether and help with the chairs. The shared result is blander for that, and you get to be privately right about its being bland.
        tryThisMonth: You could make half of something and give it to one person whose taste you respect, with no instructions. A drawing, a menu or a list of songs would do. Work in separate rooms if you like. When it comes back, look for whether you are any less visible in it than before.
        question: Whose interference has ever made something of yours more like you?
      generous:
        strength: You seem to have an accompanist’s ear. You can tell what somebody is reaching for and supply the thing that makes it work, whether that is a rhyme, a trestle table or the right word of praise. People come away from making something with you convinced that they have more talent than they had realised.
        blindSpot: Wanting everyone’s bit to be included, you can end up with a concert four hours long. The menu has two lasagnes and the card has five typefaces. Somewhere in there was a lovely simple thing, which you could see and did not like to insist on.
        tryThisMonth: In one shared effort, you might claim a small part as wholly yours and say so at the outset. It could be the opening song or the look of the table. Take no requests for it. Those you usually accompany may be delighted to learn at last what you sound like.
        question: What would you play if the rest of the band offered to follow you?
  - index: 3
    traits:
      steady:
        strength: You probably own very few half-knitted sleeves. When the shine goes off an idea, somewhere around the middle, you regard that as a stage like any other and keep adding rows. As a result you know something that more excitable makers never learn, which is that the liking generally comes back near the end.
        blindSpot: The wish to reach the end can outlive the reason for going there. You may have known since the second evening that the design was wrong, and completed it beautifully anyway. Unpicking would have felt like going backwards, though it was the shorter road.
        tryThisMonth: Halfway through whatever you make next, you might schedule an interval, with a drink and a proper sit-down. Prop the thing up and look at it in a mirror, where it will seem to be somebody else’s. Then alter one part. The interval can count as progress, since it was on the list.
        question: What did you finish faithfully that had been asking to turn into something else?
      curious:
        strength: A thing going wrong seems to renew your interest in it. The sunken cake and the paragraph that will not lie flat both have causes, and you cut them open quite cheerfully to look. Criticism gets similar treatment, so that people who came to find fault end up being asked for more detail.
        blindSpot: There is always another version to try, and so nothing is ever quite the final one. You may alter something that was already right, purely because you had not yet seen it the other way. The best draft is sometimes three drafts back, and was not kept.
        tryThisMonth: You might keep a specimen. The next time something you are making pleases you, photograph it or put a spoonful aside before trying anything further. Then experiment as wildly as you like. At the end, set the last version beside the saved one, and you will have the rare luxury of being able to go back.
        question: Which of your earlier versions do you sometimes suspect was the right one?
      bold:
        strength: You seem able to cut. Where others tinker round a problem for weeks, you take out the whole first page or saw the legs down, and the thing can suddenly breathe. You can also say “done” and let people see it, which is why so much of what you make gets out of the house.
        blindSpot: Drastic remedies are so satisfying that you may use them on minor complaints. Something that needed ten minutes with fine sandpaper gets scrapped at midnight and begun again. A fair amount of very nearly excellent work has probably left your home in a bin bag.
        tryThisMonth: The next time you want to tear something up, you could shut it in a cupboard for three days, with all the ceremony of a banishment. When it comes out, allow yourself one change no bigger than a thumbnail. If it still offends you after that, the bin will not have gone anywhere.
        question: What did you throw away that you would now like another look at?
      tender:
        strength: You tend to revise the way a good gardener prunes, with a feeling for what the thing is trying to do. If it leans away from your plan, you let it. The wobble that a stricter maker would correct gets left in, and it frequently turns out to be the place where people fall for it.
        blindSpot: You may stop just short of the end because you cannot bear to be parted from the thing. While one sleeve remains to be sewn, it is still company, and still safe. Some of your best work is perhaps being kept at home with a slight cold.
        tryThisMonth: Before you next show anything, you might write down the one part that you love and would keep whatever anyone said. Put the note in your pocket. Then ask a single narrow question, such as whether the ending is clear, so that the answer has somewhere to land other than on you.
        question: Which nearly finished thing would you miss most if it were done?
      playful:
        strength: Being stuck rarely holds you for long, because you are willing to cheat. The cracked cake becomes a trifle, the stain gets a pocket sewn over it and the speech with no ending turns into a quiz. What began as a way out is quite often better than the thing you were supposed to be making.
        blindSpot: A twist can get you out of an ending that you were close to earning. Just as the thing starts to ask for something heartfelt or laborious, down comes a comic curtain. Everybody claps, and only you know that there was another act in it.
        tryThisMonth: You could give something two endings, the one with the wink and one played completely straight. Think of the second as an impression of a person who means every word. Leave both in a drawer overnight, and notice in the morning which of them you look at first.
        question: Which of your clever rescues hid something that you would still like to get right?
      reflective:
        strength: Second drafts appear to suit you far better than first ones. Once a thing exists, you can see what it is about, and which of its ornaments are only there because they were hard to do. You take those away one at a time, until what remains looks as though it could never have been otherwise.
        blindSpot: Your eye improves every time you look, so the finish keeps moving off at the speed you approach it. The album, the letter or the room stays at nearly ready for a year. The faults you are still correcting have long been invisible to anybody else.
        tryThisMonth: You might write the date on something that is nearly ready and call it this year’s version. A date claims only that this was how far you had seen by that day. Then put it where one other person will come across it, and find out whether your thoughts move on to something new.
        question: How would you recognise finished, if it happened to come with a flaw?
      independent:
        strength: You appear to carry your own finishing line. Praise does not stop you early, and a frown does not send you back, because you are checking the thing against something that only you can see. The peculiar feature that any committee would have removed therefore survives, and is usually the best part.
        blindSpot: Once you are satisfied, the matter can seem closed, and showing it feels like paperwork. Finished things may go straight into a drawer. You are spared some foolish opinions that way, and you also miss the stranger who has been looking everywhere for exactly this.
        tryThisMonth: Perhaps let one finished thing out without going along to hear the reaction. Leave it on a shared table, hang it in the hall or send it with “no reply needed”. Your own verdict stays the official one. You would merely be finding out what the thing gets up to by itself.
        question: Which drawer holds your best work, and how long has it been shut?
      generous:
        strength: You get things finished, it seems, because somebody is expecting them. The costume is wanted on Saturday, so on Saturday it has sleeves. This keeps you clear of endless polishing, and lets you part with the result gladly. Seeing it walk off down the road on somebody else is your idea of an ending.
        blindSpot: If every comment is a request, then you have a great many alterations to do. You take out the pepper for one person and the sad verse for another, until nobody could object to what is left. The bit that you liked yourself is often first to go.
        tryThisMonth: When the next suggestion comes, you could thank its author warmly and change nothing for a week. Use the time to notice whether you agree. Keeping one strong flavour in, against advice, can be a present as well, meant for whichever guest has been waiting years for somebody to use enough pepper.
        question: What did you take out to please someone, and do you miss it?
