entries:
  - id: general-01
    theme: Where the light lands
    morning: Daylight takes much the same route through your home each day, touching the same few things in the same order, mostly with nobody there to see. Have a look at where it has got to, or where it will come in. Some quite undeserving object may be about to have its big moment.
    midday: The middle of the day has the most light and gets the least thanks for it. Nobody gathers on a beach to watch noon. Wherever you are, find the brightest patch in view, then the deepest shadow, and see what colour that shadow really is. It is very seldom grey.
    evening: At some point today the daylight handed over to the lamps, or soon will, and the change is easy to miss. Think back through the places you have been since waking, remembering only how each was lit. If a painter could have had one of them, with you in it, which would you offer?
  - id: general-02
    theme: The private forecast
    morning: 'Before your feet reach the floor, you may already have issued a forecast: tiresome until lunch, brighter later, one awkward conversation moving in from the west. It arrives with great authority and nobody ever checks its record. Catch today’s if you can, along with the part it seems surest about.'
    midday: Most of us decide early on what sort of day it is going to be, then go round collecting proof. By now there is enough actual day to compare with the one you expected. Look for one detail that doesn’t fit the prediction, such as a dreaded thing that turned out merely dull.
    evening: Weather forecasters get told when they were wrong. The voice that predicts your days has gone a lifetime without a single letter of complaint. Set what you expected of today beside what it delivered. If you did write in, what would you point out that it had missed completely?
  - id: general-03
    theme: Somebody made this
    morning: Somebody chose the curve of your spoon. There was very possibly a meeting about it, and a person who went home cross because a different curve had won. Nearly everything you touch in the first hour of the day was once a stranger’s whole week. See whose work you are glad of.
    midday: 'Within a few steps of you is something that a person fitted, stitched or painted by hand, with the radio on. If you look closely you can sometimes find them: a brush mark, a screw at a slight angle, a seam that wanders and recovers. Try to spot one such signature.'
    evening: It took thousands of people to get you through today, and you met hardly any of them. They laid the pipes, picked the fruit and hemmed the sheets. Supposing you could send a single postcard back up the line, who would you like to tell that it is all holding up nicely?
  - id: general-04
    theme: The furthest sound
    morning: Every place has its own way of starting up. A pipe knocks, a door goes, some bird or engine clears its throat. You might know this overture well enough to tell the time by it, without ever having sat through it on purpose. Listen for a moment and find out who comes in first.
    midday: Hearing goes round corners, which makes it a cheap way to travel. Start with the nearest sound, perhaps your own sleeve, and move outwards one noise at a time until you reach the furthest you can make out. Something is going on over there, in the middle of a completely different day.
    evening: A fridge is often heard for the first time at the moment it stops. As things wind down, you may discover how much noise you have been leaning against since you got up. Of everything that reached your ears today, which sound would make you homesick if you heard it ten years from now?
  - id: general-05
    theme: Someone’s big day
    morning: This date may mean nothing to you, but somebody nearby has had it circled for months. They are getting the keys, sitting the exam or meeting the plane, and they have been awake since five. From outside they will look like anyone else. Keep an eye out for suspiciously clean shoes.
    midday: Any ordinary crowd contains a few people who have just had enormous news and still have to stand in the queue. The one dawdling in your way could be among them. Pick a passer-by, or a name on your screen, and allow for a moment that they will remember today all their life.
    evening: Tonight somebody is telling the story of today for the first of many hundred times. You could even be in it, as a figure crossing the background. Think of a date that is circled in your own past. Is there a stranger in it whom you have never managed to forget?
  - id: general-06
    theme: Signs of wear
    morning: Things wear out where they are loved, or at least where they are leant on. One key loses its letter, one stair its paint, and the cookery book falls open at the only recipe anyone makes. As you get ready, look for a place where your habits have rubbed through to the surface.
    midday: Park planners lay a handsome path, and everyone walks across the corner of the grass until there is a better one. Most places carry marks like that, showing what people really do there. Find a polished handle or a scuffed patch of floor, and read what the vote was.
    evening: 'Today took an invisible layer off a few things: a sole, a cuff, the arm of a chair. Give it twenty years and the result would be a fairly good portrait of you. Which of your belongings would you refuse to swap for a brand-new one?'
  - id: general-07
    theme: The word “just”
    morning: It is just a quick question, it will just take a minute, it is just me. Few words do so much lifting while claiming to be so small. You are likely to meet it before long, from your own mouth or another. When you do, peep behind it and see what size the thing really is.
    midday: 'Somewhere in your recent messages there is probably a “just”: just checking, just wondering, just a thought. It is the sound of a sentence wiping its feet. Find one and read the line again without it. Sometimes the result is rude, and sometimes it is simply what you meant, standing up straight.'
    evening: Asked about a day like this one, people tend to say that it was just the usual. The word folds up a whole day’s worth of living and slides it under the bed. Suppose you had to report on today without making any of it smaller. What would turn out to have been quite a lot?
  - id: general-08
    theme: Following your nose
    morning: Your home has a smell that every visitor knows and you can only catch after a fortnight away. The nose stops reporting whatever stays the same and saves itself for news. So its best chance today comes when you first open a window or a door. See what it has to say.
    midday: 'English has dozens of names for colours and hardly any for smells, which have to go about under other things’ names: like toast, like pencils, like rain. Around now, a good deal of lunch is in the air. Catch one scent and try to describe it without saying what it comes from.'
    evening: No photograph of today will record how it smelt, yet that is the part that could ambush you decades from now, in a stranger’s hallway. Some floor polish or sun cream probably has this power over you already. When it picks you up, where does it put you down?
  - id: general-09
    theme: Your name, out loud
    morning: 'You wake up without a name and can manage for quite a while before anyone hands it to you. Then it comes in several sizes: the full one for forms, the short one for friends, perhaps a ridiculous one that only two people may use. Notice which version gets to you first today.'
    midday: Across a noisy room, with every other word a blur, people can still pick out their own name. It seems we keep one ear permanently reserved. Next time you thank or greet somebody, you could put their name on the end, and watch for the very slight lift it gives their head.
    evening: Between waking and now you may have been a first name, a surname, a customer number and “excuse me”. Each one called up a slightly different person, and you answered to the lot. Out of everything you have ever been called, which name feels most like home, and whose voice is it in?
  - id: general-10
    theme: Doorways
    morning: People walk into a room and forget what they came for, as though the doorway had gone through their pockets. A threshold seems to tell the mind that a new scene has begun. You will cross dozens today. At the first important one, feel what your face and shoulders do to get ready.
    midday: There is a half second, outside a door or before answering a call, when a person puts on whoever they are about to be. It is among the fastest costume changes in the world. You could be on your sixth already. See if you can catch yourself in the wings before the next.
    evening: Most people have a small ceremony for being done with the day. The shoes come off, the keys hit the dish, or a particular sigh is let out that would alarm anyone in public. You may never have thought of yours as a ritual. At what exact moment do you know that you are in?
  - id: general-11
    theme: One colour
    morning: Choose a colour now, before the day has shown you its hand. Yellow is easy and purple is for the ambitious. You won’t have to search, because once it has been named it will start stepping forward by itself, on lids and socks and lorries, as if it had been waiting to be asked.
    midday: Without looking up, guess how many green things are around you. Then count them. There are nearly always more, and they were all there a moment ago, in plain view, going to waste. Attention seems to work like a shop assistant, fetching what was requested and leaving everything else in the back.
    evening: Go out looking for red and the world is full of red. The same appears to hold for rudeness, good luck and dogs. Whether or not you chose it, you were probably tuned to something today, and found plenty. Judging by what you have brought home, what were you collecting?
  - id: general-12
    theme: Your best hour
    morning: The clock pretends that all hours are the same size, but most people have one that is worth three of the others. In it, words come when called and jars open. Yours may be now, or it may be a long way off yet. Watch for its arrival, and for what it gets handed.
    midday: Somewhere after the middle of the day, a lot of people conclude that their life has gone wrong, when all that has happened is three o’clock. Opinions have their own tides. A gloomy one is worth labelling with the hour at which it washed up, since it has often gone out again by six.
    evening: Drawn as a line, your day would have a summit somewhere, a stretch when you were more awake than at any other. It may have gone to something you care about, or to hunting for a password. Who or what had the best of you today?
