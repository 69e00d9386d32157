sets:
  - index: 1
    traits:
      steady:
        strength: You seem able to choose a direction once and then get on with the walking. The evening class, the allotment or the promise made years ago goes into the week and stays there. While other people are starting afresh each January, you have covered so much ground that they assume you had a head start.
        blindSpot: A bearing can outlive the reason you took it. Because stopping feels to you like a failure of character, you may go on giving your Saturdays to something that a younger version of you wanted, without ever asking whether the present one has been consulted.
        tryThisMonth: You could list three things you have kept up for more than five years, and put beside each the reason you began. Then add the reason you would give today. Some may have found a better reason along the way, which is pleasant to discover. If one line stays blank, it can simply stay blank for now.
        question: Which of your commitments would you take up today if it were offered new?
      curious:
        strength: Your sense of direction may work like an itch. A word on a plaque sends you to the library, the library sends you to a talk, and two years later it is a sizeable part of your life. You seldom have to hunt for a reason to get up, because yesterday generally left one unfinished.
        blindSpot: Every door you pass looks as though it might be the one, so you may spend years in doorways. Asked what you care about, you give a reading list. It can be oddly hard for you to say “this matters” without adding that there is another school of thought.
        tryThisMonth: Perhaps write down the last six things that fascinated you, however unrelated, and show the list to someone who knows you. Ask what they think the six have in common. From inside it probably feels like wandering. Another person may see at a glance that you have been circling one subject since you were about twelve.
        question: Which small question has taken you furthest from where you were standing?
      bold:
        strength: You probably find out what you care about by signing up for it. The form is sent and the ticket booked while the idea is still warm, and you learn in one weekend what a year of wondering could not have told you. Very little of your life is stored under “what if”.
        blindSpot: Setting off feels so much like purpose that you might use one as a substitute for the other. When a flat month comes, you reach for a departure. Some of the things you have left were possibly about a fortnight away from starting to mean something.
        tryThisMonth: When the urge for a fresh start next arrives, you might aim it at something you already have. Work out the most daring move available inside your present week, among the same people and streets. It could be asking for the harder part, or admitting how much you care. See whether your pulse can tell the difference.
        question: Of your big departures, which were towards something and which were only away?
      tender:
        strength: What moves you may be a better map than any plan you have drawn. A stranger’s story on the radio stops you with the tea towel in your hand, and you know at once that it matters. Where others argue their way to their values, you seem to be told yours directly, and without being consulted.
        blindSpot: A needle as sensitive as yours can swing to every sorrow on the horizon. You may care so much about so many things that choosing one feels like abandoning the rest. Some evenings go on aching for the whole world, with nothing left over for a corner of it.
        tryThisMonth: For a week or so, you could note each time your eyes prick at something that is none of your business. It might be a choir, a reunion at a station or an old dog being waited for. Read the notes together afterwards. They may turn out to be surprisingly specific about what you want more of.
        question: If you could look after only one corner of the world, which would it be?
      playful:
        strength: Enjoyment seems to be how you tell a live road from a dead one. You joined for a laugh, stayed because the people were funny, and somehow ended up with a thing you love. Since you collect your reward as you go, a destination that falls through can never take the whole trip with it.
        blindSpot: The stretch of any road that is no fun at all can look to you like proof that it was the wrong road. So you may turn off just where everyone finds it dreary. Some deserts simply have a middle, with nothing amusing in it for miles.
        tryThisMonth: Think of the thing you always say you will do when you run away, be it the goat farm or the seaside puppet theatre. You might give it twenty minutes with a straight face. Which part of the joke is the part you mean? There may be an afternoon-sized version within a bus ride of your door.
        question: Which of your silly ideas would you be secretly sorry never to have tried?
      reflective:
        strength: You tend to navigate by looking backwards, as rowers do. On a late bus you go over the year, notice which days had life in them, and draw a conclusion that alters the next one. It means that you can say why you live the way you do, and that the reasons are recent.
        blindSpot: You may be waiting to understand a path fully before you set foot on it. Unfortunately most of the evidence is kept at the far end. A possibility can be considered so thoroughly, over so many baths, that it starts to feel like something you already did.
        tryThisMonth: You might pick one possibility that you have been turning over for a year and give it a single hour in the real world. Visit the place, or sit at the back of the meeting. Call it research, with no decision attached. At the very least, your next long think will have some new material to work on.
        question: Which way have you been leaning for so long that it counts as a direction?
      independent:
        strength: Watching everyone you know head the same way appears to exert very little pull on you. You can admire the announcement, sign the card and go home with your own plans undisturbed. As a result, most of what is in your life was picked by you, and you could say what each piece is doing there.
        blindSpot: A well-trodden road can put you off a perfectly good oasis. If something you want happens to be popular, you may go off it on principle, and so miss a few ordinary satisfactions that are crowded for the simple reason that they are good.
        tryThisMonth: Is there something thoroughly conventional that you have a sneaking wish to try? You could go along once, to the park run or the film that everyone is talking about, strictly as a private citizen. Judge it as you would if you had discovered it yourself. Liking it would commit you to nothing, and nobody has to be told.
        question: What would you still want if it suddenly became what everybody wanted?
      generous:
        strength: You may never have needed to go looking for a purpose, since one keeps knocking to ask if you have a minute. You see a gap in a rota or a neighbour struggling with a gate, and the day has a point. Followed for years, those small answers can amount to a remarkably clear direction.
        blindSpot: If you always go where you are needed, your route is drawn by whoever asks first. You could arrive at a full and useful life that bears little resemblance to you, and feel ungrateful for noticing, because every single stop along it was worthwhile.
        tryThisMonth: Imagine a Saturday on which everyone you know is perfectly fine and wants nothing. You might plan that day in some detail, then live two hours of it. If the page stays empty for a while, that is interesting too. The first wish to turn up may be small and a bit rusty from lack of use.
        question: Of all the ways you are useful, which would you choose if nobody asked?
  - index: 2
    traits:
      steady:
        strength: You seem able to care about a day that is a long way off. A walnut seedling or a society’s centenary is a perfectly sensible object to you, and you can work towards it without needing it to wave back. Aims that are too slow for most people tend to become yours by default.
        blindSpot: Rare events are inconsiderate about timetables. When the eclipse or the last-minute invitation falls on your night for the laundry, you may sincerely feel that you are busy. Years kept in such good order can be strangely hard to tell apart when you look back.
        tryThisMonth: You might leave one evening this month marked only with a star, and spend it on whatever is happening that will not happen again. It could be a meteor shower or the closing night of a local shop. Your routine will be there in the morning, and you will have one date by which to remember the season.
        question: Which day from last year stands out, and was it one you had planned?
      curious:
        strength: Waiting is rarely wasted on you. You came for the comet, but the cloud proves interesting too, and a year in which the big thing failed to happen still leaves you knowing about moss. Your life may feel longer than other people’s, simply because so much of it was noticed for the first time.
        blindSpot: The list of things you will never get round to can spoil the one in your hand. Halfway through a marvel, you may already be looking up another. Some of your best moments were possibly spent reading about the moment, with the thing itself going on overhead.
        tryThisMonth: You could work out roughly how many more summers you might reasonably expect, and give just the next one a subject. Moths would do, or the river from its source to the sea. Everything else is excused until autumn. It may be a relief to find how large one thing gets when it has you to itself.
        question: If you could understand only one more thing properly, what would you pick?
      bold:
        strength: You appear to have really taken in the news that time runs out. It makes you the one who says “this year” when a group has been saying “sometime” for a decade, and who gets everybody to the coast. Several people may owe their favourite memory to your refusal to wait for a better weekend.
        blindSpot: If only the peaks count, most of the calendar becomes a corridor. You might write off a whole season as nothing happening, when it held dozens of decent suppers and a friendship getting deeper. The sense of running late can follow you even into the good bits.
        tryThisMonth: One unremarkable evening, you might behave as though you had crossed the world to attend it. Give the walk home and the chopping of onions the attention you would give a volcano. This may be harder than anything on your list, which could be the attraction. Afterwards, see whether it has stuck in your memory like an event.
        question: What might you be in time for if you stopped feeling late?
      tender:
        strength: You seem to know that a moment is precious while it is still going on. In the middle of a noisy meal you look round, see everybody at the age they are tonight, and take it in. People who have gone stay unusually present in your keeping, down to how they buttered their toast.
        blindSpot: Feeling how brief things are, you can begin missing them before they have finished. The last two days of a visit may be lost to the goodbye. Your cupboards, too, might be filling with objects that it would feel like a small betrayal to let go.
        tryThisMonth: You could choose one habit that you picked up from somebody you miss, a recipe or a turn of phrase, and pass it to a person who never met them. Say whose it was. It may be a relief to find that a memory can go out and about, and that you are no longer its only address.
        question: What are you already missing that is in fact still here?
      playful:
        strength: You do not appear to be waiting for life to begin. The queue gets a game, the power cut gets ghost stories, and a wet Wednesday is declared a festival of toast. When others look back for the good old days, a surprising number turn out to have been your idea.
        blindSpot: The present is such good company that the future seldom gets a word in. Things you truly mean to do, the ones with a boring first step, can be put off very pleasantly for years. Birthdays with a nought on the end may come as a shock.
        tryThisMonth: You might write a postcard from yourself at ninety, in character, complaining about the food and boasting about one thing you got round to. Write it quickly and see what the boast turns out to be. If it surprises you, the card could live on the fridge for a while, where its author can keep an eye on you.
        question: What would be even more fun in ten years if you began it now?
      reflective:
        strength: An experience seems to go on paying out for you long after it ends. One conversation on a ferry can be taken down years later and found to contain something new. You may need fewer events than most people to feel that you have lived, because you get to the bottom of the ones you have.
        blindSpot: Part of you is usually standing a little way off, working out what this will have meant. It is a fine position for an archivist and a draughty one for a guest. You might come home from a great occasion with an excellent account of having almost been there.
        tryThisMonth: Perhaps try something that moves too fast for commentary, such as a ceilidh, table tennis or singing in a round. Let it go unrecorded afterwards, with no lesson drawn. A week later you could check what is left of it. Some hours seem to keep perfectly well without having been preserved by you.
        question: When were you last so absorbed that you forgot to notice what it meant?
      independent:
        strength: You seem to have mislaid the timetable that says what a person is supposed to have done by your age. You might take up the cello decades late or settle into contentment indecently early. Other people’s milestones go by like stations on a different line, which frees a great many evenings for actually living.
        blindSpot: When your best hours happen without witnesses, you become the only copy. That may suit you now. Later on, you might wish for someone who could say “do you remember”, and find that you had very efficiently arranged for there to be no such person.
        tryThisMonth: You could take one person to a place that has mattered to you in private, with no speech about why. Let them see the bench or the stretch of canal at the right time of day. You may find it is just as much yours afterwards, and that it now has a second keeper for emergencies.
        question: Which of your unwitnessed moments would you like one other person to know about?
      generous:
        strength: Your idea of the future seems to have other people living in it. You label the fuse box for the next tenant and plant bulbs in a garden you are leaving. Being absent from the happy ending hardly troubles you, and that lets you care about things far longer than one lifetime would normally allow.
        blindSpot: You may treat your own hours as the ones that do not count. Everybody gets a turn at the telescope, and yours is to be after the last of them. Since the queue keeps growing, something you have always wanted to see could set while you are holding coats.
        tryThisMonth: When something good and limited next comes round, a window seat or the one free afternoon, you might take it at the first time of asking. Notice who looks pleased. People who have had many turns thanks to you might dearly like the chance to watch you have one.
        question: What have you been saving for when everyone else has been seen to?
  - index: 3
    traits:
      steady:
        strength: When the point of everything goes missing, you probably still water the plants. You seem to regard inspiration as a visitor who is welcome but has no key. That carries you through the blank stretches in which other people abandon good things, and when the feeling returns it finds everything where it was left.
        blindSpot: You can carry a load so well that nobody, including you, asks whose it is. A hope that someone once had for you may have been in the rucksack for twenty years. Being able to manage it has come to stand in for wanting to.
        tryThisMonth: On an ordinary walk, you might go through your regular duties and ask of each one who first handed it to you. There is no call to put anything down. Just notice which ones you would recognise as your own in a lost property office, and whether those happen to be the ones that feel lightest.
        question: How would you know, on the day, that you had climbed far enough?
      curious:
        strength: You seem to treat the question of what you are for as fieldwork. You quiz the piano tuner and the night porter about their days, and have collected dozens of ways to live well. With so many specimens to hand, you are hard to convince that there is only one kind of success.
        blindSpot: You might find the thing that suits you and keep searching out of sheer momentum. Contentment offers so few clues to follow that it can be mistaken for boredom. A perfectly good answer may have been sitting in your kitchen for years, filed as a promising lead.
        tryThisMonth: For one week, you could suppose that the search is over and that your present life is the answer. Then investigate it as a visiting researcher would. What does this person evidently value, going by the shelves and the shoes? The findings may be odder and more coherent than anything you expected to discover elsewhere.
        question: If you had already found your thing, what would the evidence look like?
      bold:
        strength: You are willing to be seen wanting something. You tell people which summit you are after, knowing that they will be there to watch if you come back down without it. Even your failures tend to be informative, since you went far enough to learn whether the prize was to your taste.
        blindSpot: Difficulty can pass for meaning with you. The highest bell gets your attention because it is highest, and you may be most of the way up before asking if you like the sound. Something that comes easily, and fits, might be dismissed as too small to count.
        tryThisMonth: You might think back to three things you fought for and won, and recall the morning after each. Which of them did you still want once it could no longer be lost? Then consider something you love that never put up any resistance. It could be worth an afternoon of the energy you usually save for cliffs.
        question: What would you go after if nobody could ever know how hard it was?
      tender:
        strength: Your measure of a life seems to be how it felt to the people in it. At a leaving do you forget the list of achievements and remember who cried. This makes you a relief to anyone who believes they have not amounted to much, because you can tell them precisely what they have amounted to.
        blindSpot: You can feel the love inside other people’s plans for you, which makes the plans very hard to return. To spare a face from falling, you may have walked a good distance in the wrong direction, looking grateful, while they believed they were helping.
        tryThisMonth: Think of somebody whose hopes for you never quite fitted. In a note that you need not send, you could separate what they suggested from what they wished you, which was probably to be safe or glad. You may find that you have been granting the wish all along, by a route they did not know about.
        question: Which small kindness, done to you long ago, are you still trying to live up to?
      playful:
        strength: Grandeur does not seem to work on you. Shown an impressive life, you wonder whether anybody in it is having a nice time, and you can usually spot the one who is. That keeps you out of a great many races, and lets you count a good sandwich on a cold hill as a complete success.
        blindSpot: If delight is your proof that life is worthwhile, a joyless month leaves you without papers. You may decide that the whole enterprise has been a mistake, when it is only February. People with duller reasons for living can be better equipped for that part of the year.
        tryThisMonth: The next time a day falls flat, you might let it lie there. Tell one person that you are feeling a bit pointless, and resist doing the voice. See what the afternoon is like when nobody is rescuing it. There could be a low, plain sort of contentment underneath that you have generally been too entertaining to hear.
        question: What stays worth doing for you even on days when it is no fun?
      reflective:
        strength: You can apparently tell a wish of your own from one you have caught. After a pang of envy at somebody’s news, you take the pang home and open it, and find that you only wanted their free mornings. Such sorting may have saved you whole years of climbing towards things you would not have liked.
        blindSpot: Few pleasures survive being asked every day whether they are enough. You may hold your life up to the light so often that you see mainly the flaws in the glass. An evening that was merely tired can get written up as a verdict on everything.
        tryThisMonth: You could give the large questions an appointment, say Sunday morning with a decent breakfast, and ask them to wait when they call at other hours. Jot down any that turn up at midnight. By Sunday it may be clear which were real enquiries and which were only tiredness dressed up as philosophy.
        question: Which part of your life is going well without ever having been examined?
      independent:
        strength: Your accounts of success are probably kept by you alone, in a currency nobody else uses. A year that looks empty on paper may have been your best, for reasons involving a shed. Praise is pleasant but gets no vote, so you can be satisfied without waiting for the results to be announced.
        blindSpot: Marking your own life leaves you nobody to ask for a second opinion. In a season when you lose faith in what you are doing, kind words from others bounce off, since you stopped counting them long ago. Your private standard may also be harsher than any you escaped.
        tryThisMonth: You might ask someone whose life you respect when they have seen you look most like yourself. Treat the reply as a sighting, which you remain free to doubt. They have had a view of your face that you have never had, and may mention an occasion that you had left out of the record entirely.
        question: Would you hold anyone else to the standard you have privately set yourself?
      generous:
        strength: Other people’s summits seem to count towards your total. When someone you once taught to swim crosses a lake, you are lit up for the rest of the day. It gives you many more chances of good news than one life could supply, and a kind of ambition that leaves nobody around you smaller.
        blindSpot: You may find it hard to let anybody struggle up their own hill. Seeing the rucksack, you have it off their back before they can explain that carrying it was the point. Some people reach the top beside you feeling grateful, rested and obscurely robbed.
        tryThisMonth: When someone near you is next making heavy weather of a thing that you could do in a minute, you might ask whether they would like help or company. If they say company, put your hands in your pockets and admire the view with them. Their face at the top could be a kind of thanks that you seldom get.
        question: Who once did you the great favour of letting you manage by yourself?
