entries:
  - id: playful-01
    theme: Good words to say
    morning: Some words are simply better to have in the mouth than others. Plinth is one, and so is kerfuffle. It would be like you to repeat one until it stopped meaning anything. Choose a favourite now, while the day is young, and see whether it can be got into a serious conversation undetected.
    midday: Around this time, language tends to put on a lanyard. Things get actioned, and people revert to each other going forward. You may be unable to hear such phrases without picturing them literally, which is a private cinema that never closes. Wait for the next one, and give it the full production.
    evening: Wherever you have stayed for long, the local language has probably suffered. Somebody mispronounced a thing once, you refused to let it go, and now nobody there can say it properly. It is one way of marking a place as home. Which wrong word would you be sorriest to see die out?
  - id: playful-02
    theme: Spotting an accomplice
    morning: In any solemn gathering there is one other person who has also noticed the thing. You find them by a flicker, about an eyebrow in size, and after that you are never quite alone. You seem to scan for this person as others do for the exits. Today’s may be the last one you would suspect.
    midday: You may have a habit of dropping one slightly absurd remark into a practical exchange, like a spy trying half of a password. Most people step over it politely. But once in a while a total stranger supplies the other half, with a straight face. The afternoon is long enough for one attempt.
    evening: A funny thing seen alone is only half cooked. You may carry it about all day, keeping it level, for the one person who will appreciate it properly. That is a fairly good working definition of love. Whose laugh were you hearing, in advance, today?
  - id: playful-03
    theme: Not its intended use
    morning: A colander is obviously a helmet, and you may never have fully accepted that it is anything else. Most people stop seeing an object once they know its job. You go on seeing what it would rather have been. Look over the equipment of your morning, and pick out whichever item is most wasted in its present role.
    midday: Leave you near a paper clip for long enough and it will be a giraffe. Your hands seem to hold their own break time while the rest of you attends to business, and you may listen better for it. What have they been making, peeling or balancing since you last checked?
    evening: The knack that turns a banana into a telephone is the same one that props a window with a spoon or finds a way round a rule. People call it silliness until the moment it is useful, and then they call it ingenuity. What did you misuse today, and which name did it earn?
  - id: playful-04
    theme: Minor public holidays
    morning: The calendar is very thinly supplied with occasions, and you appear to have been making up the shortfall for years. The opening of a new jar can be a state event if somebody says a few words. Today is so far unclaimed. Decide what it is the festival of, and how the devout would observe it.
    midday: Halfway is an achievement that hardly anyone marks. There are no cards for it. Yet here you are, with a morning behind you and no serious losses, and you are just the person to see that this calls for something. A toast would do, in whatever you are drinking, to whoever is absent or nearest.
    evening: Do a daft thing twice and it is a tradition, and people who rolled their eyes the first time will be upset if it is skipped. You may have founded several without meaning to. They are often what gets remembered of whole years. Did anything happen today that deserves to become annual?
  - id: playful-05
    theme: Dignity and its slips
    morning: Human beings are animals that put on trousers and then try to look as if it had been their idea. You may never have got over this. All morning, people will be breaking into a little run and pretending that they haven’t. Watch them fondly, bearing in mind that you are in the same production.
    midday: 'Somebody near you is being important, and something small is about to let them down: a chair that sinks, perhaps, or a crumb. You will see it, because you always do. The art, which takes years, is in knowing whether they could be invited to enjoy it too.'
    evening: Being willing to look ridiculous makes you hard to embarrass, since you generally get there first. It lets other people off as well. Still, nearly everyone keeps one small patch on which they would hate to be laughed at. Did anybody wander near yours today?
  - id: playful-06
    theme: The day’s soundtrack
    morning: Toothbrushing is in four-four time, and a reversing lorry is only waiting for someone to add the drums. You tend to hear the invitation in such things, and some part of you, a knee or an eyebrow, usually accepts. Find the first beat that the morning offers and see how it would like to go on.
    midday: There is a kind of dancing that can be done in public without anyone knowing, mostly inside the shoes. You may be a leading exponent. The middle of the day is when it is most needed, with everyone moving as though carrying soup. Take your next ten steps, or taps, to music only you can hear.
    evening: If today were a musical, there is a point at which everyone would have put down what they were holding and sung. You may have felt it go by, and thought it a pity that nobody else knew the steps. Where did the big number belong?
  - id: playful-07
    theme: Matters of no importance
    morning: Which is the best ring on the cooker? No doubt you have a view, and could defend it for an hour. There is a special joy in bringing your full powers to a question on which nothing depends. Find one this morning, such as the correct ranking of the spoons, and begin preparing your position.
    midday: Ask people what they think about the state of the world and they go grey. Ask whether soup counts as a drink and they come alive, and you learn far more about them. You seem to know this by instinct. If the afternoon sags, there is probably someone nearby with shocking opinions about toast.
    evening: An argument about nothing lets people go at each other with great force and come away closer, like puppies. You may start them for exactly that reason. Once in a while, too, a real subject gets smuggled in under the nonsense. Think of your most pointless conversation lately. What else was it about?
  - id: playful-08
    theme: The dressing-up box
    morning: All clothes are fancy dress, if you look at them in a certain way, and you generally do. Some people are going as Responsible Adult, and some as Person Who Might Go Running. As you get ready, consider who you are going as. There may be room for one detail that gives the game away.
    midday: 'At some point today you may be required to act like a grown-up, and find yourself rather enjoying the part: the nod, the telephone voice, the thoughtful “mm”. It can feel like being three children in a long coat. Look around, though. It is quite possible that every other coat is similarly staffed.'
    evening: At a guess, you have been five people since breakfast, with voices, and matched each to its audience. It is a real skill, and it leaves the dressing room in a bit of a state. Now the house is emptying. Which voice is left when there is nobody in?
  - id: playful-09
    theme: Left for someone to find
    morning: 'There is a particular thrill in setting something up and walking away: a face drawn on an egg, a toy placed as if reading. The laugh will go off hours later, without you. You may be one of the few who find that sufficient. Look at your surroundings this morning with an eye to planting something.'
    midday: Somebody has put a hat on a statue, or written a small joke into the washing instructions. There is a scattered underground of such people, who will never meet, and you are very likely a member. They leave signs for each other in the dullest places. See if you can pick up a message this afternoon.
    evening: A surprise takes more thought than it lets on. To make one, you have to know where a person will look, and when, and what would undo them. It is close study, got up as mischief. If somebody had studied you that carefully, what would you find under your pillow tonight?
  - id: playful-10
    theme: Heads or tails
    morning: A fully planned day can look to you like a crossword that someone has already filled in. You like a square or two left for luck. This morning, one small decision could be handed over to a coin, or to the colour of the next thing that passes. See how it feels to be under new management.
    midday: If the lift comes before you count to ten, everything will be fine. You may run little wagers like this with the universe all day, believing in none of them and minding very much. They turn a wait into a cliffhanger. Set one up now, and notice how soon you make it best of three.
    evening: People who are easily diverted get called lucky, perhaps because they are so often standing somewhere they weren’t supposed to be. A fair amount of what you love may have begun as a whim. Did anything beckon today that you had to be too good to follow?
  - id: playful-11
    theme: Supposing
    morning: What if everyone had to travel by hopping? Thoughts like this may arrive in your head unordered, and where another person would show them out, you ask about the implications for stairs. One is about due. When it comes, give it a chair and find out how far it is prepared to go.
    midday: The best nonsense is built by two people, each adding a storey and neither looking down. It only takes one “well, actually” to bring it all to the ground. You tend to be the one who passes up more bricks. Shy people lay their first one very casually, so that it can be disowned. “And then what?” is all the mortar it takes.
    evening: Anyone who keeps imagining how things could be sillier has noticed that they could be otherwise. That is a more radical discovery than it looks. Plenty of solemn arrangements were only made up by somebody, on an afternoon. Which part of today would you redesign first, and is your version entirely a joke?
  - id: playful-12
    theme: When it falls flat
    morning: Anyone who makes a lot of jokes is going to lose a few, and you send yours out like baby turtles, in numbers, knowing the odds. It takes more nerve than you get credit for. One of today’s won’t reach the sea. Notice what you do in the second afterwards, and how soon you try again.
    midday: Some rooms are just not having it. You offer something light and it is looked at, like a balloon at a passport desk. The temptation then is to fetch more balloons. But a room at this hour may only be tired or worried, and glad of you in a way that doesn’t reach its face.
    evening: There are days when the fizz goes out of you, and it can feel like having mislaid your keys to other people. Yet those who are fond of you seldom think that they are there for the show. Who has seen you with nothing funny to say and stayed for the whole evening?
