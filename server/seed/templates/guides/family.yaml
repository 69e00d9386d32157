sets:
  - index: 1
    traits:
      steady:
        strength: A household seems to set its clocks by you. You know which night the bins go out and whose birthday is creeping up, and you are in roughly the same mood at every breakfast. People who have been away for a year can walk in, see you at the sink and feel their shoulders come down.
        blindSpot: Once you know where everyone sits, you may be slow to move the chairs. A newcomer can find that every job is taken and every custom settled. You mean only to keep things nice, while they stand there with a tea towel, looking for a way in.
        tryThisMonth: If there is a shared meal coming up, you might hand one fixed part of it to whoever joined your circle most recently. Let them pick the time, say, or do the potatoes their own alarming way. Watch what stays the same regardless. That remainder could be the thing you have really been looking after.
        question: Which household custom would you miss most, and who else knows how it is done?
      curious:
        strength: Long acquaintance does not appear to have put you off the scent. You can sit across from someone you have known half your life and get a story out of them that nobody at the table has heard. Thanks to you, people who had been filed under one heading for years are reopened.
        blindSpot: Among your own people, you may forget that a closed door is an answer. What you found out on the landing is so interesting that it reaches the kitchen before you do. Someone who wanted to tell their own news can find it already unwrapped.
        tryThisMonth: You could ask one of your people for a tour of something they know inside out, such as a shed, a playlist or the route they walk each morning. Let them choose where it stops. Afterwards, try keeping the best discovery entirely to yourself for a week, just to see what it is like to own one.
        question: Who at your table gets asked the fewest questions, and what might they know?
      bold:
        strength: In a home with you in it, things probably get said in the room where they happened. You will ask what that look meant while the plates are still warm. Pudding may be delayed, but it saves everybody the three weeks of messages passed along through whoever is speaking to both sides.
        blindSpot: You may forget that a home has no wings to wait in. Your frank exchange with one person is attended, through the floor, by all the others. Those who only overheard it can take longest to recover, since nobody thinks of making up with them.
        tryThisMonth: When something next needs raising with one of your own, you might try doing it side by side and with no audience, over the drying-up or on the way to the shop. Use about half your usual volume. It may be interesting to see how much they say back when nobody is there to see who wins.
        question: Who goes silent when you clear the air, and what would they have said?
      tender:
        strength: You probably know where each of your people goes to be miserable. One has the shed and another the third stair, and you know how long to leave them there. So the person who slipped off unnoticed finds, at about the right moment, that you have come to look for some string.
        blindSpot: Under a shared roof, you may find it hard to be happier than the gloomiest person in the building. Two others fall out and you are the one who cannot eat. They may even start hiding small troubles from you, to spare themselves the sight of your face.
        tryThisMonth: The next time two of your people are being frosty, you could leave them to it and go and enjoy something in another room. A bath would do, or a chapter. It may feel like desertion for the first few minutes. See whether the thaw comes any later than it does when you stand over it.
        question: When everyone at home is fine, what do you find that you are feeling?
      playful:
        strength: You may be the reason that a wet Sunday indoors ends with nobody in tears. The sofa becomes a ship, or supper is served under the table by a waiter with a grudge. People who share a fridge can easily forget that they like each other, and you keep giving them occasion to remember.
        blindSpot: You wind a household up beautifully and are not always there for the winding down. The game that began ten minutes before bedtime was a triumph, and somebody else now has to be the voice of reason. They may be getting tired of the part.
        tryThisMonth: Perhaps pick the newest or shyest of your people and start a joke that belongs to the two of you, with no history required. A rating system for biscuits would do. If an old favourite comes up in front of them, you could tell them how it began, and make them a citizen on the spot.
        question: Who at home used to be silly, and what might tempt them back?
      reflective:
        strength: While the rest are busy being a family, you seem to be up in the gallery, following the plot. You see who changes the subject for whom, and who always gets up just before the praise. When somebody finally asks why lunch went so strangely, you can tell them, and without making anyone the villain.
        blindSpot: At home you may answer a simple question as though it were a deep one. Asked whether you are staying for supper, you pause, look into the distance and appear to be weighing the whole relationship. Somebody is standing there with a fourth potato, growing anxious.
        tryThisMonth: After you next see your people, you could send one of them a single thing you noticed and liked. “You moved your chair so that she could hear” is about the size. It needs no theory attached. They may be astonished to learn what you were doing over there by the bookcase all afternoon.
        question: If somebody studied you at a family meal, what part would they say you play?
      independent:
        strength: You seem able to live at close quarters without being drawn into everything. You can leave a gathering at nine, decline to take sides and have a perfectly nice time on the back step. Others who feel swallowed by the group may look at you and realise that the door was never locked.
        blindSpot: A shut door says more in a home than it does anywhere else. You only wanted an hour, but on the other side people may be lowering their voices and asking each other what they did. The smallest members tend to assume that it was them.
        tryThisMonth: You might try taking your solitude into the common room for once. Bring the book or the mending, sit where the others are, and let it be known that you are not available. They may be content just to have you in view, like a cat, and you could find it nearly as restful as upstairs.
        question: Who would you least mind knocking at your door, and have you told them?
      generous:
        strength: Your headcount is probably always approximate. A neighbour on their own, somebody’s ex and the person who came to look at the boiler may all end up with a plate. You treat family as a thing that can be made by feeding people repeatedly, and there are likely some who have one only because of you.
        blindSpot: It is possible to host a whole evening and attend none of it. You are up for the gravy, up for another chair, and eating last from the pan. People who came chiefly to see you may go home very full, having mostly seen your back.
        tryThisMonth: At one meal this month, you might take the seat that is hardest to get out of, the one against the wall. When something needs fetching, say where it is kept. The wrong bowl will probably appear. Meanwhile you may hear the end of a story whose beginning you have caught several times.
        question: What do your people talk about while you are out in the kitchen?
  - index: 2
    traits:
      steady:
        strength: The long, dull stretches of family life tend to bring out your best. Plenty will rally round for a weekend. You are still doing the Tuesday lift in the second year, with the folder in order and change for the car park, at a pace you knew you could keep up.
        blindSpot: A load that never wobbles looks light. Because you have not complained, the others may sincerely believe that the arrangement suits you, and you may be waiting for them to notice that it does not. Both sides can keep this up for a remarkably long time.
        tryThisMonth: Some evening, you could jot down everything you do for your people that would only be noticed if it stopped. Include the remembering, which is a job too. Nobody else has to see the page. You might simply put a small mark beside anything you took on “just for now”, and work out how long ago that was.
        question: If you sat down in the road tomorrow, who might turn out to be capable?
      curious:
        strength: Faced with a chore that has been making everyone miserable for years, you are apt to ask what it is for. Sometimes it emerges that nobody likes the long drive, or that the person being fussed over would prefer a phone call. A surprising amount of family duty has been lifted by your simply checking.
        blindSpot: When one of your own is struggling, you may go off and become an expert. You return with a folder of articles and a better system for the cupboards. Whoever has been doing the actual mornings can find this hard to receive with a good grace.
        tryThisMonth: You might ask to shadow whoever does a job in your family that you have never done, and copy their method exactly, as an apprentice would. Save any improvements until you have been through it twice. The step that looks most pointless could turn out to have a person, and a rather good story, behind it.
        question: What does everyone in your family assume that somebody else wants?
      bold:
        strength: Many a family has a message thread in which sixty replies have settled nothing, and you may be the one who ends it. You name a day, ring the difficult person and ask the official to repeat that in plain words. In a frightening week, the others get to be frightened behind somebody who is moving.
        blindSpot: Having grabbed the reins in an emergency, you might not notice when it ends. People stop offering opinions, since yours arrive first, and then you wonder why everything is left to you. The person being helped can feel like a parcel with excellent delivery arrangements.
        tryThisMonth: The next time a plan is needed and little hangs on it, you could announce that you will go along with whatever is decided, then sit on your hands. The silence may be long, and the picnic may be in a peculiar place. Notice who eventually speaks, and whether they seem to have been waiting some years.
        question: Which decision are you carrying that really belongs to the person it is about?
      tender:
        strength: You appear to understand that being helped can sting. So you take an arm as if you were the one who wanted it, and discover a need to sit down just when somebody else is short of breath. Those in your care get looked after without having to become a problem first.
        blindSpot: Because you can feel exactly how a refusal would land, you may hardly ever deliver one. A small sigh down the telephone rearranges your weekend. In time the people who sigh get most of you, and those who ask for little, yourself among them, share what is left.
        tryThisMonth: Should a small request arrive on a day when you have nothing spare, you might try “I can’t this time” in your warmest voice, and add no reasons. Then look in on that person a few days later. It could be useful to compare how they really are with how you had been picturing them.
        question: Whose disappointment do you dread most, and how long does it usually last?
      playful:
        strength: You may be at your most useful in corridors, on hard chairs, when there is nothing to be done but wait. Out comes a game involving the vending machine. People who have been brave since six that morning get to laugh, and the one everybody is worried about gets treated as good company again.
        blindSpot: Being in charge of morale can excuse a person from a lot of hoovering. You might arrive, delight everyone and leave, while somebody who has been there all week is told how much good your visit did. They are fond of you, and they could also scream.
        tryThisMonth: You could ask the most overworked of your people for their dreariest job, and do it from start to finish. By all means wear a special hat. Paperwork and freezer drawers have rarely had the benefit of your talents, and the person you relieve might use the hour to be the amusing one for a change.
        question: Which dreary family errand might go a good deal better with you along?
      reflective:
        strength: When your people have something to settle, you seem to be thinking about how it will look in ten years, and to the one who is not in the room. You let everybody else go first. Decisions made after you have spoken tend not to need making again.
        blindSpot: Much of your share of the load may be carried at three in the morning, going over what would be fairest for everyone. It is tiring work that appears on no rota. You can arrive already worn out by a problem, among people who think you have only just heard.
        tryThisMonth: If you have been turning over how best to support one of your people, you might offer the rough version now. “Would Thursday be any use?” commits you to very little. You can go on thinking while you are there, with a potato peeler in your hand, and may find that the kitchen supplies facts you were missing.
        question: What do you believe you owe your people, and who did that sum originally?
      independent:
        strength: You are probably the one nobody has to worry about, and you assume that others can run their lives too. When the whole clan is deciding what is best for somebody, yours may be the voice asking whether anyone has consulted them. The very old and the nearly grown tend to love you for it.
        blindSpot: Asking for nothing can come to feel like having paid your share. Yet a family’s load is seldom made of things anyone chose, and it may settle on whoever lives nearest. Your light luggage can look rather different to the person left holding the piano.
        tryThisMonth: Perhaps there is one piece of the common load that could be wholly yours, done in your own way and with no committee. It might be the forms, the hedge or a monthly call to somebody talkative. You could offer to take just that. A duty with a fence round it may prove surprisingly pleasant to keep.
        question: What would you let your people carry for you, if it came without opinions attached?
      generous:
        strength: You seem to skip the stage of asking a person in difficulty whether there is anything you can do. You are already outside with boxes. Your sofa, your Saturday and your good coat are treated as common property, so the people around you take risks knowing that they have somewhere to land.
        blindSpot: You may take on a load in the name of the whole household, and forget that they will be carrying it too. The cousin is welcome for as long as it takes, you say. Somebody else has just lost their bedroom, and cannot object without seeming a monster.
        tryThisMonth: When the next call for help goes round, you might say “let me ask the others”, and then really ask them, in a way that could be answered no. They may offer less than you would have promised, or something better. Either way it will be their present too, and they may carry it more cheerfully.
        question: Who in your family has never had the pleasure of coming to your rescue?
  - index: 3
    traits:
      steady:
        strength: Whatever was good in your past has a decent chance of surviving, because you keep doing it. The same dish appears on the same date, in the same chipped bowl. If you were handed few such things, you have probably founded some, and there are people who now assume that they go back centuries.
        blindSpot: Loyalty can preserve things without tasting them first. Along with the recipes, you may be keeping up a rule about not making a fuss, or a coolness towards some branch of the family, whose reasons ended long ago. Dropping it would feel oddly like leaving someone behind.
        tryThisMonth: You might choose one thing you always do the old way and picture its inventor watching you. Would they be touched, or would they say that they only did it like that because the oven was small? Either answer leaves you free to carry on. You might only find yourself smiling at the size of the tin.
        question: What did you inherit that nobody ever actually meant to hand down?
      curious:
        strength: The official version of your people’s history has probably never quite satisfied you. You notice that the dates leave a spare year, and that nobody can name the woman on the left. Because you ask while there is still someone to ask, whole lives that had shrunk to a single anecdote get their details back.
        blindSpot: Your favourite mystery may be a year that somebody else had to live through. In the pleasure of getting the pieces to fit, you can miss that the person opposite has begun folding and refolding a napkin. Some gaps were left on purpose.
        tryThisMonth: You could ask someone who goes back further than you about a thing of no importance, such as what their first kitchen smelled of or how they got to school. Leave the great riddles alone for the day. Small questions let people choose how far in to go, and they sometimes go a very long way.
        question: What will somebody wish they had asked you, sixty winters from now?
      bold:
        strength: Perhaps something that went on for generations stops with you. You seem able to say “that was not all right” about a thing everyone else calls just how it was, and equally able to ring a person nobody has rung in years. Those who come after you will have more floor to walk on.
        blindSpot: You may be ready to open a subject years before the others are, and take their flinching for dishonesty. Some of them built a whole life around not looking at it. When the sheet comes off in the middle of lunch, they tend to remember the lunch.
        tryThisMonth: If there is an old matter you have been meaning to bring up, you might begin by asking one person whether they would ever like to talk about it, and let “not yet” count as a reply. Alternatively, spend the same courage on an overdue compliment. Families leave plenty of good things unmentioned as well.
        question: Where did your nerve come from, and who had to do without it?
      tender:
        strength: You seem able to look at a formidable elder and see the child who was sent to school in the wrong shoes. It need not excuse anything. It does mean that the past, in your keeping, is full of people instead of verdicts, and that a button tin can be handled as carefully as it deserves.
        blindSpot: Understanding why someone was as they were, you may hurry past what it was like for you. Their hard winter always seems to outrank your own. You can also end up housing sorrows, and sideboards, that belonged to people who never asked you to keep them.
        tryThisMonth: If you have a picture of yourself at nine or so, or can call one to mind, you might give it the look you usually save for other people. Notice the haircut, and what that person was trying hard at. Then perhaps do one small thing they would have loved, such as having toast for dinner in a blanket.
        question: Which keepsake do you love, and which do you only feel sorry for?
      playful:
        strength: In your hands the past tends to get up and do the voices. You can bring back someone long gone with one sniff and a way of holding a cup, and turn the worst holiday on record into a request number. Younger listeners end up fond of people they never met, just from hearing you.
        blindSpot: A story that always gets its laugh can set hard. You may have told the funny version of some bad year so often that the other one is difficult to reach. Anyone who was there, and did not find it funny, is left with nowhere to put that.
        tryThisMonth: You might take one of your best-loved family routines to somebody else who was present, and ask how they remember it. Let them tell it badly, with the ending in the wrong place. There could be a detail you cut long ago for the sake of the timing, and you may now be glad to have it back.
        question: Which of your funniest stories would sound quite different if you told it slowly?
      reflective:
        strength: Now and then you hear a sentence leave your mouth and know exactly whose it was. You seem to have traced many of your habits to their first owners, down to the way you save string or apologise to waiters. That gives you a half-second, which most people never get, in which to do something else.
        blindSpot: An explanation can be so satisfying that you move into it. Having worked out why everyone turned out as they did, you may stop expecting any of them to surprise you, yourself included. Meanwhile the living have gone on changing, outside the glass, without informing the historian.
        tryThisMonth: For a change of direction, you could go looking for something in yourself that came from nobody. It might be a taste, a knack or a way of spending a morning that has no precedent among your people. Give it the same attention you would give an heirloom. Somebody may one day trace it back to you.
        question: What has one of your people done lately that does not fit your theory?
      independent:
        strength: You appear to treat what you were handed as an offer. Some of it you kept, and some you left politely in the attic, perhaps a town or a set of opinions. The life you have made fits you, and it shows anyone watching that one can come from somewhere without having to stay.
        blindSpot: Doing the opposite is also a way of following footprints. You may have turned down a few things you would have liked, a hobby or a stretch of coast, purely because of who liked them first. Being told that you take after someone can spoil your whole afternoon.
        tryThisMonth: In private, and with no announcement, you might try one thing you gave up because it was so very like them. Cook the dish, or put on the record. You may dislike it as much as ever, which is worth knowing. If it turns out that you enjoy it, nobody ever has to be told.
        question: Which resemblance could you enjoy, if nobody were going to point it out?
      generous:
        strength: Perhaps you think of yourself as a place that good things pass through. The knack someone once showed you gets taught to the next person, and the best teapot goes to whoever is setting up home. Even what you went without has been put to use, since it tells you precisely what to give.
        blindSpot: The thing you once lacked may not be what anyone lacks now. You can heap a person with the attention or the dinners you would have given anything for, and feel strangely hurt when they only say thanks. Part of that present was addressed to somebody else.
        tryThisMonth: Before you next pass something on, you could ask the person what they would most like to have from you. It may be nothing you had thought of as valuable, perhaps your way with pastry or an account of your first job. And if there is something you keep giving everyone, you might set one portion aside for yourself.
        question: What do you always make sure others have, and when did you first want it?
