sets:
  - index: 1
    traits:
      steady:
        strength: A good month does not seem to go to your head, or a thin one to your knees. You think in whole years, with the winter already pencilled in, and can get real pleasure from a cupboard with one spare of everything. Whatever amount you have, it tends to last longer in your hands.
        blindSpot: A full shelf has a way of suggesting a second shelf. You may have passed the point you once called enough without looking up, because the line moved as you approached it. Some of what you are keeping for best is going soft in the drawer.
        tryThisMonth: You might look out one thing that you have been saving for an occasion, such as the good soap or the notebook too nice to write in. Start it on a day with nothing to recommend it. See whether you feel poorer afterwards, or whether it has only now become yours.
        question: How would you recognise the day that you have been putting things by for?
      curious:
        strength: Plenty, for you, is probably measured in things you have yet to try. A library card or an unfamiliar bus route can leave you feeling better off than a full wardrobe would. When there is less to go round, you get interested, and discover six things that can be done with a lentil.
        blindSpot: Things may lose their shine for you at about the moment you have worked them out. That makes enough a difficult place to stay, since the next interest always comes with its own equipment. Under the bed, perhaps, lie the remains of three people you were briefly going to be.
        tryThisMonth: One wet afternoon, you could go through a cupboard of your own as though it had been left to you by a stranger. Pick the object that raises the most questions and give it five minutes. There may be a second harvest in something you had filed as finished.
        question: What do you already own that you have never got to the bottom of?
      bold:
        strength: You appear to be on good terms with your own appetite. Asked what you would like from life, you give an answer with a size and a view, while others are still murmuring that they cannot complain. Wanting things so plainly means that you recognise luck on sight and get up to meet it.
        blindSpot: Having it may be your least favourite part. The thing you wanted for two years gets about a weekend of your attention before something higher up catches the light. People who helped hold the ladder can be left wondering when the picnic was supposed to be.
        tryThisMonth: Perhaps write down three things in your present life that you once wanted badly. Go and stand next to one of them, if it can be stood next to, for two whole minutes by the clock. Let the person who did all that wanting have a proper look before you move on.
        question: Which of the things you reached for still tastes as good as it looked?
      tender:
        strength: What you have seems to come with names attached. You know whose pan that was, and who went without so that you could go on the school trip. This may be why a fairly ordinary kitchen can strike you, some evenings, as an almost embarrassing amount to have been given by other people.
        blindSpot: Good luck may reach you with a little guilt folded inside. Before you have enjoyed a thing, you have thought of someone who lacks it, and turned your pleasure down out of respect. They get nothing from this, and you get rather less than you were sent.
        tryThisMonth: When some small piece of luck comes along, even a seat on a full train, you might try having all of it. Leave out the apology and the glance at who is standing. If the feeling needs somewhere to go, tell one person who would be glad to hear that you had a good day.
        question: Whose permission are you waiting for before you enjoy what you have?
      playful:
        strength: You may get more out of a small amount than anyone you know. A coin in an old coat is a public holiday, and the last odds and ends in the fridge become a tasting menu. Feeling rich seems to be a knack with you, and one that works fairly independently of the facts.
        blindSpot: In mid-celebration, next winter can seem like something that will happen to a distant relative. You wish that person well, and assume they will think of something. When they turn out to be you, there may be a bleak week or two that no amount of style quite covers.
        tryThisMonth: For fun, you could hide something you already have where you will come across it in three months. A teabag of the good sort in a winter pocket would do, with a rude note. It is a way of getting acquainted with your future self, who may prove to be excellent company.
        question: If next year’s you could join the party, what would they ask you to save them?
      reflective:
        strength: You have probably given real thought to how much would do. Looking back over your happiest stretches, you may have noticed that they were seldom the best supplied, and drawn conclusions. So you have a line, where most people have only a direction, and can get the rare sensation of arriving at it.
        blindSpot: Few wishes survive one of your interviews. Questioned for long enough, nearly any desire will confess to being vanity or boredom, and so you send it away. You can end up with less than you would have enjoyed, and a very good explanation of why.
        tryThisMonth: You might let one small wish through without an interview. If you find yourself wanting the window seat, the long bath or the last of the jam, have it before the reasons have been heard. Any thinking can be done afterwards, when you will have some evidence to go on.
        question: What have you talked yourself out of wanting that keeps coming back anyway?
      independent:
        strength: Other people’s gardens do not seem to trouble you much. You can admire a friend’s new kitchen and go home to your own with your mood intact, because you are measuring something else, probably how much of the week is yours. Needing little, on your own terms, may be the wealth you take most pride in.
        blindSpot: Doing without can become a point of honour. You may sit in a cold room feeling splendidly unbeholden while somebody who loves you has a spare heater in the loft. They would be glad of the space, and you would be able to feel your feet.
        tryThisMonth: Should you find yourself short of something minor, like a stepladder or an egg, you could ask next door before working out how to manage without. Watch what it actually costs you. It may come to two minutes of conversation, and your life may still be entirely your own afterwards.
        question: Which things do you truly not want, and which would merely involve asking?
      generous:
        strength: A surplus seems to make you think of people. Too many tomatoes, a spare ticket or an unexpected refund has a name on it before you have got your coat off. You may never feel better off than when you are handing something over a fence, and your good years get remembered by the whole street.
        blindSpot: You may declare a surplus rather early, before checking that you have had any yourself. Because you look so well supplied while you are handing things out, few people guess when you are down to the last jar. Your own share is whatever nobody else happened to need.
        tryThisMonth: The next time there is something to divide, you could serve yourself first, and as well as you would serve a guest. A cake will do for the purpose, or a free Saturday. Then share out the rest as usual, and look round to see whether anybody has actually gone short.
        question: How big would your portion be if somebody like you were doing the dividing?
  - index: 2
    traits:
      steady:
        strength: Shops have a hard time with you. You tend to arrive knowing what you came for, and walk past the pyramid of temptations by the door as if it were scenery. Friends may rely on this more than they say, since you are the one who remembers who paid last time.
        blindSpot: An unplanned expense can spoil the thing it paid for. When the evening swerves towards a taxi or a second pudding, part of you may stay behind at the table redoing the sums. The others remember a wonderful night, and you remember it to the penny.
        tryThisMonth: You could let one tiny account stay open. If a friend gets the teas or lends you a stamp, resist squaring it that same day, and notice where in your body the unpaid stamp lives. Some people keep such trifles running on purpose, as a way of saying that they expect to meet again.
        question: What is the best thing you ever came home with that was not on the list?
      curious:
        strength: A price seems to strike you as the start of a conversation. You want to know why this one is double that one, who makes it and what happens to the ones that nobody takes. You can spend a morning at a market, part with nothing and leave feeling that you got the best of it.
        blindSpot: Your research may cost more than the item. Eleven open tabs and a working knowledge of the kettle industry can swallow three evenings, none of which appears on the receipt. Meanwhile the person who asked which one to get has been boiling water in a saucepan.
        tryThisMonth: For a change of subject, you might investigate the customer. Find an old receipt and read it as a detective would, asking what sort of day this person was having and what they hoped the third item would do for them. It may be the one part of the transaction that you have never looked into.
        question: When you are hunting for something, how much do you want the hunt to end?
      bold:
        strength: You can probably say a number out loud without wrapping it in an apology. Asking whether that is the best they can do, or who is paying for what, costs you about as much as asking the time. Whole tables of politely suffering people have been released by your picking up the bill and reading it.
        blindSpot: Your “let’s just do it” can carry a group further than some of its members can afford to go. Hardly anyone can say “that is too dear for me” to a face so lit up. Somebody may be living on toast next week because of your excellent idea.
        tryThisMonth: When a plan is next being made, you might hold your suggestion until the least talkative person has offered theirs. Then back it with all your usual force, even if it is a flask on a bench. You could learn a good deal about what the people around you count as a comfortable evening.
        question: Who finds it hardest to tell you that something costs too much?
      tender:
        strength: Perhaps you see the people on both sides of a counter. You notice the stallholder who has sold nothing since lunch, and the friend who has suddenly decided that they only want a starter. Very often you do something about it so lightly, by fancying a walk instead, that nobody knows they have been rescued.
        blindSpot: It may be almost impossible for you to leave a small shop empty-handed once the owner has smiled. The same softness gets into your own prices, which drop as soon as you imagine the other person’s face. A fair amount of what you pay goes on sparing feelings.
        tryThisMonth: You could practise admiring something without taking it home. Tell the maker exactly what you like about it, say thank you and walk on. If you can bear to, glance back from a little way off. They may well look like somebody who has just been paid a compliment and is having a nice day.
        question: What would you ask for if you knew that nobody would wince?
      playful:
        strength: You seem to have an eye for the small thing that pays out for years. Somewhere you may have an object of no use whatever, shaped perhaps like a lobster, that has started more conversations than the furniture. Errands turn into outings around you, and even the reduced shelf acquires the glamour of a tombola.
        blindSpot: The fun may be nearly all in the moment of saying yes. By the time a parcel arrives you can have forgotten what is in it, and each lark was so small that it hardly counted. Added together they make a figure that you prefer to tell as a joke.
        tryThisMonth: One idea is an imaginary spree. Walk down a street of shop windows with a friend, award yourselves one thing from each and defend your choices. On the way home, check how much of the usual fizz you got. It would be interesting to know which part of it ever needed a till.
        question: Which of your silly treasures is still funny, and what does it have that the others lacked?
      reflective:
        strength: You tend to convert prices into a currency of your own. A jacket becomes so many early mornings, or the trip that it would replace. Then you go home and see whether you are still thinking about it next week. As a result, you could probably give a good account of nearly everything you own.
        blindSpot: Paying may not close the case for you. The hearing continues on the bus and reopens whenever you see the other one, in the other colour. A modest treat can be gone over so often that it is worn thin before you have had any use from it.
        tryThisMonth: You might choose one past purchase that you still argue with and deliver a final verdict. Say it aloud, in a sentence, including the words “with what I knew then”. If the matter comes up again in the shower, you can tell it that the court has risen and gone to lunch.
        question: What has deciding cost you lately, if you count the hours at a fair rate?
      independent:
        strength: Being told that everyone has one tends to put you off. You seem to carry your own scales, and will wear a coat for fifteen years while going to great lengths over something nobody else can see the point of. Your spending, large or small, would make a recognisable portrait of you and nobody else.
        blindSpot: Being paid for may feel to you like being put on a lead. You have your half ready before the other person has found their pocket, and mean it as good manners. To someone who wanted to give you lunch, it can look like a refusal.
        tryThisMonth: If someone says “this one’s on me”, you might try keeping both hands on the table. Count slowly to five, by which time it will have happened. Later in the week, see whether they have in fact made any attempt to own you, or whether it seems to have been just a sandwich.
        question: From whom could you accept a favour and not start counting the days?
      generous:
        strength: You probably shop with a crowd in your head. One shelf reminds you of a neighbour’s bad knee and the next of a friend who loves anything with ginger in it. When a bill is split, the odd bit left over has a way of becoming yours, and evenings end more warmly because of it.
        blindSpot: There may be two price lists in your mind. An amount that is nothing at all when it is for somebody else becomes an extravagance when it is for you. Friends who have noticed the state of your shoes can find your lovely presents a little hard to enjoy.
        tryThisMonth: Just as an exercise, you could pick out a present for yourself with the care you would take for a friend. There is no call to get it. Think about what this person has been putting up with lately and what they keep looking at, and notice how long it takes you to come up with anything.
        question: When you reach for the bill, who else at the table was hoping for a turn?
  - index: 3
    traits:
      steady:
        strength: Things left with you tend to be there when their owners come back. You may have been handed the kitty, the tickets or the spare key without any vote being taken. When something does go missing, you count what is left before you count what is gone, and the room calms down around you.
        blindSpot: Guard duty has no natural end. You may check a figure that cannot have changed since breakfast, and feel that the checking is what keeps it there. Being so good at minding things, you are seldom offered a night off, and might not know what to do with one.
        tryThisMonth: You might give your inner dragon an afternoon’s leave. Choose a few hours when nothing is due, and let everything you usually keep an eye on sit there unwatched. On your return, have a look round. Whatever is exactly as you left it has been managing without you, perhaps for some time.
        question: What are you still guarding that stopped being in danger years ago?
      curious:
        strength: When money goes astray, you seem to get interested before you get upset. An odd line on a statement is a small mystery, and you will follow it through three departments and some hold music. Subjects that others keep in a locked room tend to lose their horror once you have been in with a torch.
        blindSpot: Other people’s finances may interest you more than they would like. You only wondered how they manage that house on that job, and it came out as a question. What is a puzzle to you can be the thing that they lie awake over.
        tryThisMonth: When you next wonder how somebody affords their life, you could try volunteering a figure of your own, a small and slightly embarrassing one. What you once paid for a lampshade would do. Then leave a gap. They may fill it or admire the lampshade, and either way you will have learned something.
        question: Whose accounts would you most like to read, and what do you hope they would say?
      bold:
        strength: A loss rarely seems to hold you for long. You swear once, look at what is left and begin wondering aloud who might want a second-hand canoe. Perhaps your sense of safety lives in your ability to start again, which is one possession that cannot be left on a train.
        blindSpot: Because you bounce, you may forget that others land. A setback that you have turned into a good story by Friday can still be keeping somebody close to you awake. Their caution may look like a lack of faith, when they are simply the one who remembers the last time.
        tryThisMonth: You could ask a more careful person what makes them feel safe, and listen to the whole answer without offering to cure it. Find out where they learned it. You might come away with some respect for the bolted door, or at least with an idea of what they hear when you say it will be fine.
        question: The last time you shrugged off a loss, who was still thinking about it?
      tender:
        strength: People can probably tell you that they are in a mess. You seem to know how many times a request has been rehearsed on the way to your door, and you make the last few feet easy. Whether or not you have anything to lend, they leave standing as tall as they ever did.
        blindSpot: Asking for something back may be beyond you. You would sooner lose the book or the twenty than see a friend blush, so you say nothing and feel it each time you meet. They may have simply forgotten, and be puzzled by the slight ache in your hello.
        tryThisMonth: If something of yours is living at another person’s house, you might draft the one friendly line that would bring it home. Sending it is optional. Read it over as though it had been sent to you, and see whether you feel wounded, or only glad that somebody mentioned it.
        question: What are you holding on to because letting it go would feel like leaving someone?
      playful:
        strength: Money likes to be spoken of in a hushed voice, and you rarely oblige. Your worst mishaps have become party pieces, with accents, and hearing them lets other people admit to their own. You may also be hard to impress, since anyone being grand about their possessions looks to you like somebody in a funny hat.
        blindSpot: Anything that cannot be made amusing may get put behind the clock. The plain envelope waits there, growing more important by the day, while you are marvellous in the next room. It can take more energy to keep not thinking about it than the contents ever called for.
        tryThisMonth: Should there be a dreary message that you have been stepping round, you could open it in character. A butler would do, or a dragon going through her post. Read it aloud to the end in that voice. Nothing further is required, though most such documents are smaller once they have been performed.
        question: Which money story of yours has never had a funny version, and why not?
      reflective:
        strength: When you catch yourself guarding something, you tend to ask what it is standing in for. The untouchable sum turns out to be a wish never to feel a certain way again. Having found that out, you can tell a real threat from an old fright, which is more than most dragons ever manage.
        blindSpot: Old losses may stay on your books long after everyone else has written them off. You can still state what that mistake cost, and what it would have come to by now. The lesson was learned in the first week, and the years since have all been revision.
        tryThisMonth: You might write a receipt for one old mistake. Put down what it cost and what you got for it, including anything you have known ever since. Add the date, mark it paid in full, and put it out with the recycling. Notice whether it is any quieter the next time you lie awake.
        question: Whose voice do you hear when something is wasted, and is it still right?
      independent:
        strength: You are probably clear about where your affairs stop and other people’s begin. You can turn down a request without a speech, and watch a friend do something unwise with their own money without feeling called upon. Possessions have a similarly light hold on you, as you probably know just how quickly you could pack.
        blindSpot: Yours may be a cave with one key. Nobody else knows where anything is kept or whether you are worried, so any fright has to be had alone, at night, with no second opinion. Privacy of that quality can make a middling problem look enormous.
        tryThisMonth: Perhaps tell one trusted person one thing about you and money that involves no figures. It might be what you dread, or what you did with your first pocket money. You choose the item and when the subject closes. See whether the door swings any wider than you opened it.
        question: If you had to leave your key with somebody for a week, who would it be?
      generous:
        strength: Keeping things may strike you as a temporary arrangement until the right person turns up. Anything that is only sitting there looks to you like a dog that wants walking. You appear to store your security in other people, trusting that a street where things get lent is the safest place to live.
        blindSpot: A yes can be out of your mouth before you have looked in the cupboard. You may also give a bucket to someone who carefully asked for a cup, and who knew they could return a cup. Now they owe more than they meant to, and cross the road.
        tryThisMonth: When the next request comes, you could try “let me look and tell you tonight”. Use the gap to find out what you can spare without wincing. Then, if it is a yes, give exactly what was asked for, and watch whether the other person seems disappointed or a little relieved.
        question: What is one thing you would like to keep, simply because you like having it?
