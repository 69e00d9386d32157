entries:
  - id: curious-01
    theme: How it got here
    morning: Your breakfast is better travelled than most explorers. Parts of it have been up a hillside, through a port and along a motorway at four in the morning. You are the sort who might actually want to know. Pick one thing on the table, and see how far back you can follow it before the trail goes cold.
    midday: Water comes out of the wall, and most people are content to leave the matter there. You may have caught yourself wondering where it was yesterday. Somewhere near you now is a pipe, a cable or a delivery on its way in. Follow it with your eyes to the point where it disappears, then carry on without them.
    evening: Pull on any ordinary object and half the planet comes up with it, which may be why you can take so long to tidy a shelf. Of all the things that passed through your hands today, which one would you most like to accompany from its very beginning?
  - id: curious-02
    theme: That’s odd
    morning: A good many discoveries began with someone frowning and saying that something was a bit odd. You seem to have that frown ready at all times, for the one brick of a different colour or the van that is always there. See what the first thing is today that doesn’t quite add up.
    midday: Most minds smooth over a small irregularity, the way a foot learns to miss a loose tile. Yours is more likely to go back and lift the tile. Hunt about for something that is the wrong size, in the wrong place or oddly new. There was a reason, and somebody knows it.
    evening: 'Perhaps you keep a file of unsolved cases: why that neighbour goes out at the same minute each night, what the extra switch is for. They do no harm, and they make the world feel inhabited. Did today add to the pile? Is there one that you would be a little sorry to have explained?'
  - id: curious-03
    theme: Experts in disguise
    morning: Everyone you come across today knows a great deal about something, and most of them will never be asked. One has kept bees, and another can tell from the sound what is wrong with a lift. You have a knack for finding the hidden subject. Watch for the moment when somebody starts talking faster.
    midday: The dullest conversation of your day may be one turning away from a world authority on canal locks. You tend to suspect as much, which is why you try a few more handles than other people do. This afternoon, listen for an oddly precise word. It usually marks the spot where the knowledge is buried.
    evening: Much of what you know was probably got from people who had no idea they were teaching, on trains and in other people’s kitchens. It makes for a large and peculiar faculty. Given ten more minutes with its newest member, what would you ask?
  - id: curious-04
    theme: What was here before
    morning: The place where you woke up has been other things. Someone else’s bed stood at another angle, and before that there may have been turnips, or a warm sea. You are apt to feel those layers where others just see a floor. Look for one clue this morning that an earlier version left behind.
    midday: Streets are bad at keeping secrets. A bricked-up window gives one away, and so does a Mill Lane with no mill. For someone who can’t pass a loose end, a short errand can turn into a dig. Wherever you are, try to pick out the oldest thing in sight, and what it used to look at.
    evening: One day somebody with your kind of mind will find a scrap of today, a receipt or a hair clip down the back of something, and be thrilled. They will get a good deal wrong. Which of your things will they decide was ceremonial?
  - id: curious-05
    theme: Roughly how many
    morning: How many times have you put on that shoe? Nobody needs to know, and yet you may already have started multiplying. There is a particular pleasure in getting from total ignorance to a decent guess using only what is in your head. Find something this morning to count the lazy way.
    midday: 'A physicist once liked to ask his students how many piano tuners there were in Chicago, just to watch them build a ladder out of nothing. It sounds like your sort of class. Here is one for the afternoon: within a mile of you, how many people are eating at this very moment?'
    evening: 'A day throws off a mass of figures that nobody collects: words spoken, doors opened, distance covered by one thumb. An inquisitive person could lose a happy evening in those tables. If you could be handed one exact number about today, or about your whole life so far, which would you ask for?'
  - id: curious-06
    theme: The pigeon’s version
    morning: Several other mornings are going on in the same place as yours. A spider has had a structural setback, and a pigeon is running an errand of some kind. You are liable to wonder what it is actually like in there. Give the first creature you meet a full minute, and try to work out its plan.
    midday: To a dog, a lamp post is a noticeboard. To a bee, some plain flowers have landing lights. It may nag at you, pleasantly, that you are getting only a thin slice of what is being broadcast. Choose an animal and go over your present surroundings as it would, noting what suddenly matters.
    evening: For all your finding out, you have only ever had the one pair of eyes to do it with, which can seem a meagre allowance. Imagine that you could replay ten minutes of today from inside any other head that was present, feathered ones included. Whose would you borrow?
  - id: curious-07
    theme: A sample of one
    morning: 'What happens if the water goes in first? You may run small studies like this all the time, with no funding and a single, willing subject. It is why some of your breakfasts have been so memorable. There is room for one this morning: alter a single thing and make a prediction.'
    midday: Not knowing what a button does has always seemed to you an excellent reason for pressing it. The afternoon is full of harmless buttons. You could greet someone with a different word or hold the pen in the other hand, purely to see what the world does back.
    evening: The good thing about treating life as an experiment is that a flop still counts as a result. The catch is that you may get your answer and never use it, having moved on to the next study. What have you established beyond doubt about what suits you? Did today show any sign of having read the paper?
  - id: curious-08
    theme: The dullest thing here
    morning: You may hold, privately, that nothing is boring once you get close enough. Today could be a test of the theory. Nominate the least promising thing in your morning, something on the level of a drain cover or the little clip on the bread, and see how long it can hold out against you.
    midday: There is a society somewhere for people who love pylons, and another for roundabouts. You might laugh, but you know you would be gripped within ten minutes of the first talk. If the afternoon has a tedious patch coming, go into it wondering what its enthusiasts would be arguing about.
    evening: Even a wide appetite leaves something on the side of the plate. There was perhaps a moment today when your attention, normally so willing, lay down in the road and refused to go on. That is rare enough to be worth a look. What bored you, and what exactly was missing from it?
  - id: curious-09
    theme: Where nobody looks
    morning: Most looking is done in a narrow band, about the height of a face. Above and below it, things are left much as they were, unadvertised. You tend to be drawn to the parts that nobody arranged for you. This morning, try the tops of buildings, or the ceiling of a room you thought you knew.
    midday: The back of a thing is often more informative than the front. The front says what it would like to be, and the back says who made it and what it is afraid of. You may be a habitual turner-over of plates. Find something nearby whose underside you have never seen, and put that right.
    evening: Given the choice of a seat at the show or a tour behind the scenery, you would probably be off among the ropes. Knowing how it is done seems to add to the magic, for you. Of all the places you passed today, where would you most like to be let round the back?
  - id: curious-10
    theme: Words from other trades
    morning: Printers have widows and orphans, and people who put up stage lights have barn doors. Every line of work keeps a private hoard of words, and you may pocket them the way some people pocket shells. One is likely to wash up today, on a van or in the small print. Have a pocket ready.
    midday: When an unknown term goes by in conversation, most people nod and let it pass like someone else’s bus. You are more inclined to stick out an arm. It costs a second of looking ignorant, and often half the room wanted the same stop. See if one comes along this afternoon.
    evening: Somewhere there is probably a language with a single word for the thing that took you a paragraph today. Finding such words may be one of your minor joys, since each proves that somebody else noticed it too. What did you run into since this morning that still lacks a name, and what might do?
  - id: curious-11
    theme: Other people’s shelves
    morning: 'A lit window, a stranger’s shopping basket, the bookcase behind someone on a screen: you may find it almost impossible not to read them. Four lemons and a mop is practically a novel. Some such glimpse will be offered this morning. Enjoy your theory, and notice how little it was built from.'
    midday: Without meaning to pry, you can work out a fair amount about the people around you, from their key rings and the state of their thumbs. It is affectionate work, mostly. But a good deduction can close a case too early. Choose someone you have solved, and look for one detail that your account doesn’t cover.
    evening: Those who ask the questions can get through a whole day without being asked any, and may even steer it that way. Picture somebody as inquisitive as you, left alone for five minutes with your shelves. What are you rather hoping they would pick up?
  - id: curious-12
    theme: The edge of the map
    morning: Nearly everyone believes they know how a bicycle goes together until they are asked to draw one. You might be unusual in enjoying that moment, when solid knowledge turns out to be painted scenery. Pick something you will use this morning and explain it to yourself until you reach the first “um”.
    midday: Each answer you get seems to arrive with two new questions in its luggage, so that the more you learn, the longer your coastline of ignorance grows. Some people would find that discouraging. Take whatever you have found out so far today, however slight, and see what it has brought along.
    evening: Honest mapmakers used to leave a blank where nobody had been, and those were the parts that people like you stared at. By bedtime your own map has usually shifted a little. What do you now know that you don’t know, which this morning you had never even thought to wonder about?
