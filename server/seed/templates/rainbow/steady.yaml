entries:
  - id: steady-01
    theme: Where the scissors live
    morning: You could probably find your way round your own morning in the dark. Things have addresses, and your hand arrives at each one expecting to be met. It took a lot of small puttings-back to build that. As you get going, count how many things are exactly where you reach for them.
    midday: 'By this hour the world has usually begun leaving things in the wrong places, and you may have been returning them without noticing: a chair pushed in, a lid reunited with its jar. Catch yourself at the next one. There is often a tiny click of relief, somewhere behind the ribs.'
    evening: Even people who know where everything lives tend to keep one lawless drawer, full of dead batteries and keys to former doors. Perhaps the rest of the order depends on it. Days produce unfileable things too. Is there something from today that could go in the drawer overnight, unsorted?
  - id: steady-02
    theme: One speed
    morning: Some people start the day like a dropped tray. You seem to have a pace that you could keep up until dark, and you set off at it whoever happens to be sprinting past. See if you can feel it this morning, in your feet or your toothbrush, before anybody tries to adjust it.
    midday: About now, someone else’s hurry may come looking for a home. It will be marked urgent, and it will want you to look more flustered than you do. People sometimes mistake an even pace for not having understood. If that happens, watch whether speeding up would get anything there sooner, or only look sympathetic.
    evening: The tortoise is always praised for winning, though it seems likely that it would have gone at that speed anyway, race or no race. You may know the feeling. Looking back along today, was there a stretch where you were being towed?
  - id: steady-03
    theme: The back of the cabinet
    morning: Old furniture makers sometimes finished the side that would face the wall. You might understand them better than most, being someone who rinses the recycling and gets the corners right under the mattress. Before long, chances are, you will do something properly that nobody could ever check. Be its one witness.
    midday: There is a quick way to do what you are in the middle of, and you have most likely seen it and gone round by the proper one. Usually that is why your things hold. Now and then, though, you may be dovetailing a cardboard box. Have a guess at which kind this afternoon’s job is.
    evening: Thoroughness leaves very little to show, since its whole effect is that nothing comes loose later. So the best thing you did today may be facing the wall, where it will stay. If a fellow cabinetmaker came round tonight with a torch, which hidden corner would you hope they looked at?
  - id: steady-04
    theme: Things that need watering
    morning: 'A fair number of things stay alive because you keep turning up: a plant, perhaps, or a group that would have stopped meeting. None of them asks for much at a time. This morning, walk round that garden in your head and see how large it has become while you were busy with the can.'
    midday: Beginnings get ribbons and speeches, whereas nobody has ever been photographed continuing. Yet much of your day so far will have gone on upkeep, doing again what was done before so that it can be done again tomorrow. Pick one such job, and picture how things would look after a year without it.
    evening: A faithful person can go on watering a stick for a remarkably long time. Once in a while the stick even flowers, which only encourages them. Think over everything you kept going today, out of love or out of habit. Which of those things is still putting out new leaves?
  - id: steady-05
    theme: The new version
    morning: Sooner or later, somebody improves a thing you were perfectly happy with. The button moves, the packet is redesigned, and years of fluency go in the bin. Your grumble at such times may be a form of loyalty. If anything has been updated on you today, notice precisely what it is you miss.
    midday: When a new way of doing things is announced, you are inclined to let it sit outside for a while and see if it survives the weather. Plenty of them haven’t. There may be one on your doorstep at the moment, though, that has lasted rather well. It could be worth a look through the curtains.
    evening: Every old favourite of yours was once an intruder. The trusted shoes pinched, and the friend of fifteen years was a stranger who talked too much. It can be hard to believe, now that they are part of the walls. What did you resist at first that you would now defend against all comers?
  - id: steady-06
    theme: Nothing to report
    morning: With luck, nothing much will happen today. You may be one of the few who can hear that as a blessing, knowing how many parts have to work for a day to be uneventful. While it is all still running to time, take a moment to enjoy the hum of the machinery.
    midday: “What’s new?” can be an awkward question for someone whose good things are mostly old. The same people are still there and the same arrangements still suit, and none of it makes an anecdote. “What’s still good?” would suit you far better, and there is nothing to stop you answering that one instead.
    evening: Ships’ logs are full of days that read, in their entirety, “Wind fair, held course.” Those were the days on which the ocean actually got crossed. Yours may have been one of them, and you may have liked it that way. What coast are you a few miles nearer to tonight?
  - id: steady-07
    theme: How you were shown
    morning: There is a right way to fold a towel, and you can perhaps still hear who told you so. People like you become a sort of living museum, where other people’s methods are kept in working order. As your hands go through their first jobs today, see how many you can put a name to.
    midday: A story is told of a cook who always cut the ends off the roast, as her teacher had, and learnt years later that the teacher had only owned a small tin. Anyone who keeps faith with a method risks a little of that. One of this afternoon’s habits may have outlived its tin.
    evening: Because you do things the same way each time, you are easy to learn from, even when you have no idea that a lesson is going on. Somebody may already be coiling a cable or signing off a message exactly as you do. Which of your ways would you be happiest to see outlast you?
  - id: steady-08
    theme: Taking turns
    morning: 'A queue is a small miracle: strangers agreeing, with nobody in charge, that arriving first means something. You seem to be one of those who hold such arrangements up, by waiting, returning things and doing your week on the rota. Look out this morning for the others who are keeping their end level.'
    midday: Someone will probably cut a corner in front of you today and suffer no consequences whatever. It can sting out of all proportion, when you have gone the long way round all your life. If the sting comes, look at it closely. There might be a speck of envy in among the principle.
    evening: Doing your share is so built in that you may never think of it as a choice. Still, there were moments today when you could have skipped your turn and nobody would have known. What did you get from taking it anyway? And is there anything for which your turn is now overdue?
  - id: steady-09
    theme: What holds you up
    morning: The floor took your weight this morning without being asked, and you very likely didn’t thank it. You may feel a certain kinship. Dependable people spend so long being stood on that they can forget they are standing on something too. See what you lean against today, starting with the actual furniture.
    midday: Check, for a second, whether you are letting the chair or the ground do all of its job. People who are used to holding things together often keep a little of their own weight in reserve, hovering, in case they are wanted. You could hand over the whole amount for a breath or two.
    evening: An arch stays up because every stone is falling against another one. From below it looks like pure self-control, and people may think the same of you. Suppose you had been unable to manage today, and had said so. Who would have been glad of the chance to take some weight?
  - id: steady-10
    theme: Out of character
    morning: Reliable people often have one wild pocket. It may be a taste for ferociously hot sauce, or for music that sounds like a scaffold collapsing. It gets all the recklessness that the rest of you has no use for. Think what yours is, and whether there might be room for it today.
    midday: One advantage of being consistent is that you can cause a sensation very cheaply. Another person would have to run off to sea; you would only have to sit somewhere else. With half the day still to go, consider what tiny departure would raise the most eyebrows. Imagining it counts.
    evening: People who know you might have written most of your day in advance, and there is comfort in that for all concerned. But they would have got something wrong, if only a thought you had while looking sensible. Which moment of today would have surprised the person who knows you best?
  - id: steady-11
    theme: A favour from yesterday
    morning: Somebody has been in and got things ready for you. They charged what needed charging and made sure there was something for breakfast. It was you, of course, last night, tired and doing it anyway. As you come across these small arrangements, try receiving them as you would from a considerate host.
    midday: Part of you tends to live a few hours ahead, like a scout, checking that this evening has what it will need. It makes for smooth evenings. It can also mean that lunch gets eaten by someone who isn’t entirely there. Call the scout in for five minutes, and let them sit down.
    evening: Around now you may start working for tomorrow’s you, laying things out and thinking things through. That person is very well looked after, and always passes the benefit straight on to the next one. Somebody in this long line could be allowed to keep it. What would you do tonight if it were your turn?
  - id: steady-12
    theme: Written down
    morning: A day can feel like loose sheep until it has been got into a list. Once everything is penned and counted, you are usually content to start, however long the column. Look over today’s, on paper or in your head, and see whether anything has been let in purely because you would enjoy it.
    midday: By now something has generally turned up that was never in the plan, and is standing there expecting to be fitted in. You may feel that it has jumped the queue. Before you find it a slot, have a look at its face. Interruptions are occasionally the best thing that happens all day.
    evening: To you, writing a thing down may amount to giving your word, so that an unticked line looks back at you like someone left waiting at a station. Yet the list was only a guess, made by a person who hadn’t seen the day. Knowing what you know now, what would have been a fair one?
