entries:
  - id: bold-01
    theme: The first three seconds
    morning: You often know what you are going to do before the question has finished. The reasons come along afterwards, slightly out of breath, and take the credit. Some choice will be put to you this morning. See if you can catch the instant when it is really settled, and where in your body that happens.
    midday: By now you will have made a dozen decisions that someone else would still be walking round. Most were fine, and the speed was a gift to everybody behind you. For the next one, as a curiosity, note your instant answer and then wait ten breaths. Find out whether a second answer exists.
    evening: A quick instinct is mostly old experience that has stopped showing its working. That makes it brilliant on home ground and just as confident everywhere else. Run back over the snap decisions you made today. Which came from really knowing the territory, and which from wanting the question to be over?
  - id: bold-02
    theme: A size too big
    morning: You tend to take things on the way people choose jumpers for children, a size too big, trusting that you will grow. It has worked often enough to become a policy. Somewhere in today there may be a thing you don’t yet know how to do. Notice whether that is the part you are looking forward to.
    midday: There is a stretch in any overambitious undertaking when the shore you left and the shore you promised are equally far off. You have been there so often that you may recognise the seagulls. What got you across last time? It was possibly something quite dull.
    evening: Things that once took all your nerve have a way of turning into errands, and you are seldom there to see it, being busy with something larger. Today probably included at least one former impossibility, done while thinking of something else. Which bit would have astonished you at sixteen?
  - id: bold-03
    theme: Nobody said you could
    morning: A lot of fences turn out to be chalk lines. You seem to have found this out early, and now move the table, open the window or go straight to the person in charge while others are wondering if it is allowed. Watch this morning for something you do that another person would have asked about first.
    midday: Somewhere near you, a person is waiting for a go-ahead that nobody knows they are supposed to give. It might not occur to you, since you issue your own. But you appear to have spares, and a plain “I think you could just do it” from you can carry surprising authority. Listen for who is hovering.
    evening: Going ahead and apologising later is an efficient system, and you may have run on it for years. Just occasionally, the person who wasn’t asked would have said yes, and only wanted the pleasure of saying it. Where did you help yourself today? Was there anyone who would have liked to be in on it?
  - id: bold-04
    theme: The door marked pull
    morning: When something sticks, your first thought is probably to push harder, and the annoying truth is that this usually works. Lids, forms and reluctant organisations have all given way. The first bit of resistance you meet today is worth watching, though, just for the half second in which your shoulder volunteers.
    midday: If some part of the day has refused to budge, you may by now be taking it personally. Effort is the tool nearest your hand, and it feels wrong to put it down. All the same, a few doors open towards you. Step back a pace from the stuck thing, and read what is written on it.
    evening: Sailors get upwind by heading off at an angle, which must be maddening for anyone who can see exactly where they want to go. You might have been tempted to get out and row. Think of whatever resisted you today. Did it call for more force, or would it have come loose by itself tomorrow?
  - id: bold-05
    theme: The ground crew
    morning: Behind most people who leap there is somebody holding their coat. Yours may be the friend who asks one sensible question, or whoever finds out what time the place shuts. They rarely feature in the story as you tell it. Before you take off today, have a glance at who is on the tarmac.
    midday: Cautious people can feel like a handbrake, especially at this time of day, with everything finally moving. Yet the one who says “hang on” has often been studying your plan more closely than anyone who cheered. Coming from them, an objection can be an offer to come along.
    evening: A fast boat seldom sees its own wake, since everything interesting is in front. But each sudden, splendid decision sends a little wave through other people’s arrangements, and some of them bail without a word. How would today be described by whoever was in the dinghy behind you?
  - id: bold-06
    theme: Other people’s cliffs
    morning: For someone you meet today, making a phone call will be the north face of a mountain. You could easily miss the whole ascent, since to you that ground looks flat. As a judge of nerve, you might enjoy spotting it in unfamiliar sizes. Look for the deep breath before a very ordinary sentence.
    midday: “Just tell them” is advice you may have given often, and it is usually right. It can also sound like a fish recommending the sea. The next ditherer you meet could be asked what the worst part is. The answer is often something that would never have crossed your mind.
    evening: 'Bravery is measured from the inside, so the most daring act you witnessed today may have looked like nothing: a person sending food back, or turning up at all. Your own big gestures might have cost less. On that scale, who gets tonight’s medal?'
  - id: bold-07
    theme: Worth the fight
    morning: You seem to wake with a certain amount of fight in you, as other people wake with an appetite. It will get used on something, and it isn’t fussy. A real injustice will do, but so will a printer. While the supply is still whole, think about what you would most like it to go on.
    midday: Something unfair tends to get you to your feet before you have decided to stand. People who couldn’t speak up have been glad of that more often than you know. On your way up, there is just time for one look at the person you are defending. Their face will say whether they want a champion or a witness.
    evening: Some hills are worth defending, and others you may have charged up simply because there was somebody on top. It is hard to tell them apart until the evening, when the view clears. Of the things you pushed back on today, which would you take on again? The rest can be left to the sheep.
  - id: bold-08
    theme: Spare fuel
    morning: Some mornings you may be like a large dog in a small flat, full of excellent intentions and knocking things over. The energy comes first and looks for its reason afterwards. Before you hand it the nearest project, see how it feels by itself, in the legs and the jaw, with nothing to chase yet.
    midday: When things are running smoothly, you can start to eye them. A perfectly good plan begins to look as if it could do with a shake. That itch has started some fine adventures, and also some unnecessary ones. It likes this time of day. The good ideas are generally the ones still there after a few brisk minutes of moving about.
    evening: People with big engines often have no gauge, only full speed and then a sudden interest in lying on the floor. No doubt the signs were there earlier, going past too quickly to read. If you did have a needle, where would it be pointing now?
  - id: bold-09
    theme: The short version
    morning: Your messages may be among the shortest that your friends receive. You know what you mean and see no reason to send it in three layers of tissue. Many people find this as refreshing as a cold flannel. Reread the first thing you write today, and admire how little of it is packaging.
    midday: Some people approach their point like a plane circling an airport, and you can usually see the runway long before they do. The urge to land it for them may be strong. Once this afternoon, let a person come down in their own time. Now and again they are heading somewhere else.
    evening: The good thing about plain speaking is that your praise is believed. People know you would have said if it was awful. That makes it worth a good deal, and you may hand out less of it than you think. What did you like today without saying so, and how would it go in five words?
  - id: bold-10
    theme: No going back
    morning: There is an old trick for getting over a high wall, which is to throw your hat across first. You may do this by announcing things. Once three people have heard that you are going to, you more or less have to. Listen today for the moment when a passing notion leaves your mouth as a promise.
    midday: Keeping options open seems to tire you more than closing them. With the way back gone, you can finally concentrate. It is worth knowing that some of those around you feel exactly the reverse, and go pale at the smell of burning bridges. See whether anything you commit to this afternoon has passengers.
    evening: Over the years you will have declared a great many things, and a surprising number came true out of sheer embarrassment at the alternative. A few may still be lying where you threw them. Is there an announcement from which you would secretly like to be released?
  - id: bold-11
    theme: Making an entrance
    morning: Rooms tend to know when you have come in. It may be the voice, or only the air of someone who expects things to start now. You never get to see the before, so the difference is hard for you to judge. At your first arrival today, pause outside and listen to how it sounds without you.
    midday: In any group there is a moment when it becomes clear that nobody is in charge, and you may last about four seconds in it. Then you hear yourself saying “Right.” Who else was about to speak? Holding out for ten would be one way to learn.
    evening: Being noticeable is a kind of service, since it draws the eyes away from those who would rather not have them. It can also be a long shift. Think of where you were at full volume today, and where you turned it down. With whom can you be the least impressive person present, and like it?
  - id: bold-12
    theme: Making it up from here
    morning: You are inclined to set off with about a third of a plan, on the grounds that the rest will be easier to see from further along. It alarms people who like the whole map. At some point this morning your preparation will run out. Notice whether that is when you start to enjoy yourself.
    midday: If something has fallen through today, you may have felt a disreputable little surge of pleasure. While others are still mourning the arrangement, you are already looking at what is left and what it could be made into. Give them a minute to catch up. They were fonder of the plan than you were.
    evening: Getting away with it is one of life’s great sensations, and you have possibly had more than your share. It does make it hard to tell skill from a following wind. Take one thing that you improvised today or lately. Just between ourselves, how much of it was the wind?
