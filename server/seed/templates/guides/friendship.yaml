sets:
  - index: 1
    traits:
      steady:
        strength: You seem to make friends by being in the same place twice. The nod at the bus stop becomes a remark, the remark becomes a coffee, and two winters later you are feeding their cat. People who freeze under a charm offensive do well with you, because there is always next week to try again.
        blindSpot: Since your friends come out of your routines, your routines do the choosing. You may know everyone who catches the 8.10 and nobody who catches the 8.25. And when a class ends or a café closes, people you were really fond of can vanish with it, surnames unknown.
        tryThisMonth: There is probably someone you have been nodding to for a year, at the pool or on the stairs. One day this month you might find out their name, admitting cheerfully that it is far too late to ask. All those nods count as groundwork, and the other person may have been laying it too.
        question: Which familiar face would you miss if it stopped appearing, and do they know you?
      curious:
        strength: You do not seem to require anything in common. Someone forty years older, who mends lifts and has never heard of your favourite band, strikes you as an excellent prospect. While others search a room for people like themselves, you have the whole train to pick from, and your friendships may be wonderfully hard to explain.
        blindSpot: You can leave a new acquaintance knowing all about their divorce and their thesis, and without their number. The conversation felt complete, so it did not occur to you to arrange another. Some excellent friends may have got off at their stops like that.
        tryThisMonth: When a chance conversation next turns out well, you could leave one question unasked on purpose, and say so. “I want to hear about the lighthouse, but that needs a whole coffee” is an invitation that few people mind. You would have a loose end to look forward to, and they would have a reason to reappear.
        question: Who fascinated you once and never got a second conversation out of you?
      bold:
        strength: Most adults have no idea how to say “shall we be friends?”, and you more or less just say it. A good chat in a queue ends with you holding out your phone. A surprising number of the people in it may have liked you from afar and would have done nothing about it, ever.
        blindSpot: You can promote someone to close friend before they know that they have applied. A slower person, swept into three plans in a fortnight, may start inventing dentists. They like you very much, and had been hoping to do so gradually.
        tryThisMonth: After your next good first meeting, you might hand over the timetable. Say that you would love to do it again and that the choosing is theirs, then let it take as long as it takes. You could end up at a bird hide or a launderette café, somewhere you would never have thought to drag them.
        question: What is it like for you on the rare occasions when somebody else asks first?
      tender:
        strength: You may never have forgotten what it is like to stand holding a tray with nowhere to sit. So you explain the in-joke, get the name right and say something easy to answer. Many of your friendships probably date from somebody’s first day, and they can still tell you exactly what you said.
        blindSpot: People confide in you so early that a friendship can set in that shape, with one of you telling and one of you nodding. Months later you might know all about their worst year and still never have been asked along to anything fun.
        tryThisMonth: If a newer friend knows you mainly as a listener, you could suggest something that makes a heart-to-heart impossible. Table tennis works, and so does a very loud film. It might be a relief to both of you to find out that you also get on when nothing at all is the matter.
        question: Who would you like to know better, even though they seem perfectly all right?
      playful:
        strength: Two strangers who have laughed at the same platform announcement already have a past together, and you seem able to supply one in about a minute. It saves months of asking people what they do. By your second meeting there is something to refer back to, and you are greeted like an old schoolmate.
        blindSpot: A person who misses your first joke may not get a second audition. Some of them were only nervous, or listening in their third language, or funny in a way that takes a month to surface. You might be walking past excellent friends on the evidence of one blank look.
        tryThisMonth: Pick an acquaintance you have filed under serious, and give them ten minutes in which you are the audience. You could ask what the silliest part of their week was and then leave the gap unfilled. Dry people often run on a delay, and the remark may come just as you are putting on your coat.
        question: What would a new friend learn about you on a day when you felt unfunny?
      reflective:
        strength: However well a first meeting goes, part of you probably reserves judgement. You enjoy the charm, then wait to see what the person is like when the train is late. It means that you have few false starts, and often end up with the excellent, unshowy one whom everybody else overlooked.
        blindSpot: You can take so long to be sure of someone that the occasion for knowing them runs out. The course ends or they move desks, a week before you would have suggested lunch. Several people have passed all your tests without ever learning that they were entered.
        tryThisMonth: The reply you think of on the way home is often your best, and it is allowed to arrive late. Once this month you might send it to a person you hardly know, beginning “I kept thinking about what you said.” Very few people have ever had that message and been sorry.
        question: Who have you privately decided you like, without giving them any way to tell?
      independent:
        strength: You can walk into a place alone and look as though that was the plan, which it was. New people seem to find this restful. Nobody feels recruited, so they wander over in their own time, and your friendships tend to start side by side, over something you would both have been doing anyway.
        blindSpot: Looking so complete has a cost, which is that people hate to interrupt. Turn down a first invitation because you fancied an evening in, and a shy person may take it as your final answer. You might never hear how long they spent working up to it.
        tryThisMonth: Next time you are going somewhere by yourself, you could mention it to one promising acquaintance, in the manner of a railway timetable. “I’ll be at the market about ten” commits you to nothing you were not already doing. If they come, you have company for an hour, and otherwise you still have the market.
        question: How could a new person tell your “not today” from your “no thank you”?
      generous:
        strength: Newcomers are lucky to land near you. Within a day they have your spare charger, the name of the good bakery and an introduction to someone who also plays the oboe. You seem to treat everything that took you years to find out as a welcome pack, to be handed over at once.
        blindSpot: A great deal of kindness, very early, can leave a new friend feeling behind before they have started. They cannot think what to offer someone so well supplied. Some may back away out of sheer embarrassment, leaving you to wonder what more you could have done.
        tryThisMonth: You might begin one friendship the other way round, by borrowing something. A ladder, a recipe or an opinion on two shirts would all serve. Being asked for a small favour tells a person that they have something you want, and you could watch how quickly they relax once they have been of use.
        question: Which of your friendships began with somebody doing you a good turn?
  - index: 2
    traits:
      steady:
        strength: Every group has a chat full of “soon, definitely”, and yours may be the message with three possible dates in it. You know who has the tickets and when the last bus goes. The others get to feel that good times just happen to them, which is the mark of your work done well.
        blindSpot: When five people drop your plan for a whim, it can feel as though they have dropped you. You probably say “no, that’s fine” and then mention the original booking twice over lunch. They rarely guess that the arrangements were your way of being fond of them.
        tryThisMonth: For one outing, you might go as a passenger. Let somebody else pick the place, and resist looking up whether it is open. It could well go slightly wrong, and you would get to see what your friends are like when they have to find the way, and what you are like with your hands free.
        question: Which outing did you enjoy most, and were you holding the tickets that day?
      curious:
        strength: Groups tend to have the same conversation for years, and you seem to be how yours escapes. You ask the funny one a serious question, or the sensible one about their tattoo, and suddenly the whole table is leaning in. Friends who thought they knew each other keep being reintroduced because you are there.
        blindSpot: You often end up knowing everyone’s side of everything, and an interesting fact is hard to sit on. A question asked across the table in pure fascination can open a subject that its owner had meant for you alone, or had not meant to open at all.
        tryThisMonth: In most circles there is one member you have never seen without the others. You could arrange to walk to the station together, or take on the same errand, and meet the version of them that exists off the island. Whatever you learn, it might be a pleasure to keep it entirely to yourself.
        question: Which of your friends has been playing a part in the group that no longer fits?
      bold:
        strength: Six polite people can stand on a pavement until every kitchen in town has closed. You are probably the one who says “this one” and opens the door. The same nerve serves when a joke has gone too far or somebody is being talked over, and the others may count on it more than they admit.
        blindSpot: Your enthusiasm is a hard thing to disappoint, and people who love you may prefer not to try. One of your friends has possibly been up several hills, in several kinds of weather, without ever having liked hills or found the moment to say so.
        tryThisMonth: You could ask each of your friends, separately, which of your famous outings they would least like to repeat. Promise immunity and keep the promise. There may be one that nobody enjoyed, and you might also find that the person who complained loudest on the day has the photograph on their fridge.
        question: When did a friend last talk you out of something, and how hard was it?
      tender:
        strength: Very little goes to waste in a conversation that you are part of. When a story gets trampled, you are the one who says “you were telling us about the ferry”, and when the path narrows you drop back beside whoever is left over. A group with you in it has very few outsiders.
        blindSpot: You may be unable to leave anybody out, even when the occasion was meant for three. One invitation leads to another, for fear of a hurt look, until the easy supper you wanted has fourteen people at it and you are on a stool.
        tryThisMonth: You might arrange one outing with only the people you most feel like seeing, and offer nobody an explanation. Two would be plenty. Afterwards you could check how many of the others were wounded, and how many had spent that same evening happily at something to which they had not invited you.
        question: Who in your circle notices when you are the one who has gone silent?
      playful:
        strength: The barbecue is under water, the last bus has gone, and five people are about to start blaming each other. This may be your finest hour. You open the awards ceremony for worst sandwich, and a day that could have damaged the group becomes the one that it talks about for years.
        blindSpot: A joke about someone can outlive their enjoyment of it by years. The friend who got lost once, in one car park, may be very tired of being The Navigator. Since they laugh along every time, you are likely to be the last person to find out.
        tryThisMonth: You could review the repertoire. Choose the oldest joke that has a friend as its subject and ask them, away from the audience, whether it still earns its keep. If they would like it retired, a small funeral might be in order, and you may find them a more flattering legend to be going on with.
        question: Who takes over the entertainment when you arrive tired, and do you let them?
      reflective:
        strength: You are in the group and also slightly above it, like a gull. From there you can see what each person is for, and that the one who seems to add least is the one without whom it never works. When somebody doubts their place, you can say what goes missing when they stay at home.
        blindSpot: An evening of pure chatter can leave you privately disappointed, as though the real meeting had been postponed again. You may keep trying to lower the talk to a depth where the others cannot stand. For some of them, the two hours about crisps were the closeness.
        tryThisMonth: Some evening when you catch yourself thinking how much you like these people, you might say it there and then, unpolished, with your mouth half full. Ordinarily that thought goes home with you and nobody hears it. It could be interesting to see what a table does when its observer files a live report.
        question: What have you understood about your friends that they might be glad to hear?
      independent:
        strength: By saying “I’ll skip the castle and see you at dinner”, you may free four other people to do as they like. You belong to a group without being dissolved in it. When everyone starts agreeing a little too warmly about an absent friend, yours is often the voice that does not join in.
        blindSpot: Much of a group’s closeness gets made in the boring parts, in the queue and the wrong turning and the hour of deciding. Those are the parts you skip. You might return refreshed to find a new joke in circulation, and feel oddly stung that it needs explaining.
        tryThisMonth: Just once, you could stay for the bit after the point when you would normally leave. The dregs of an evening, with shoes off and someone scraping a dish, have a conversation of their own that never happens earlier. You can treat it as a field trip, and keep the next morning completely to yourself.
        question: When you slip away from the others, what do you think they assume?
      generous:
        strength: Somebody brought plasters, a second towel and the crisps that only one person likes, and it was probably you. You seem to think in portions of five. Around you the counting of turns and shares tends to die down, and friends who are careful elsewhere find themselves passing things along the table too.
        blindSpot: Whatever you do twice becomes yours, and a group learns fast. Capable adults may have lost the power to find a tea towel when you are about. By the Thursday of any holiday you are banging pans, and they are honestly astonished, having been told all week to sit.
        tryThisMonth: For the next outing, you might pack for exactly one person and mention beforehand that you are doing so. Somebody will forget the corkscrew. You could then have the novel experience of watching your friends solve it, with a shoe, and of being offered half a sandwich by someone who is thrilled to have the chance.
        question: Which of your jobs in the group did you ever actually apply for?
  - index: 3
    traits:
      steady:
        strength: Other people have friends from a time in their lives, and you just have friends. The card still goes out, through four changes of address, whether or not one came back. Someone who vanished for years can return without a speech, because at your end the friendship was never switched off.
        blindSpot: Length of service counts for so much with you that it can settle every other question. You may be giving your best Saturdays to someone you have not enjoyed since the old days, while a person you met three years ago still ranks as new and waits for a cancellation.
        tryThisMonth: With a friend you always meet in the same way, you could try one thing that neither of you has done before. It might be no more than the other side of the park. Old friendships live largely on stored material, and an hour of being beginners together may give you a story from this year to tell.
        question: Who still counts as a new friend, and how long have they been serving?
      curious:
        strength: When an old friend takes up wrestling, changes their name or moves on to a boat, you want the tour. You seem to have no stake in their staying as you found them. That may make you the one person from the old days whom they can see without having to climb back into costume.
        blindSpot: A friend whose news is that there is no news can feel like a disappointment to you, and may sense it. Same house, same dog, same everything. You might mistake a contented life for a finished story, and ring a little less often than you ring the ones in uproar.
        tryThisMonth: You could take your questions to the friend whose life has changed least. Ask what they know about their street, or their allotment, that only ten years in one spot could teach. There may be a great deal going on under that ice, and you are possibly the first person to have knelt down and looked.
        question: Whose last five years could you not describe, although you call them a close friend?
      bold:
        strength: Four years of silence can stop most people from sending so much as a birthday message. You just ring. “It’s been ages, whose fault is that, are you free Sunday?” gets through in one breath what others rehearse for a decade, and several of your friendships may be on their second life because of it.
        blindSpot: Having known someone for ever can feel like a permanent licence to tell them the truth. You may arrive after a long absence and review their choices before your coat is off. The ice that bore that weight when you met daily has perhaps grown thinner since.
        tryThisMonth: If there is a friendship that ended in an actual bang, you might spend some of your courage on the smallest possible message. One line naming your own share would do, with no summit proposed. It may get no answer, and you could find that having sent it changes how the whole story sits with you.
        question: Which old friend gets your opinions these days before you have heard their news?
      tender:
        strength: You tend to remember the dates that are not on anyone’s calendar, like the week a friend lost their father or the month they always find hard. Years after everyone else has stopped asking, a line arrives from you. With you, people never have to explain the background, because you are still holding it.
        blindSpot: Ordinary drift can reach you as a verdict. A friend has a baby or a new crowd, and you feel yourself being moved to a smaller room. Then you withdraw so as not to be a nuisance, and they look up months later wondering where you went.
        tryThisMonth: You could write to one friend who has drifted, skipping the paragraph where you apologise for bothering them. Mention something of theirs that you still do, such as their way of making toast. It asks for nothing and is easy to answer late, and they may have been thinking that you were the one who left.
        question: Whose silence have you been translating, and what else might it be saying?
      playful:
        strength: Reunions can begin like job interviews, until you use the old nickname. You seem able to find the ridiculous young person inside any respectable adult and get them out in under a minute. For friends who now spend all day being responsible, you may be the last place where that person is still expected.
        blindSpot: The old routines work so well that a whole evening can go by on them. You part with aching ribs, and hear a month later, from somebody else, what your friend had come meaning to tell you. There was perhaps never a gap long enough to put it in.
        tryThisMonth: When you next see someone from way back, enjoy the greatest hits and then, on the walk to the bus, you might say “now tell me the boring version”, and mean it. Fifty yards without a punchline would be enough. The laughing beforehand may turn out to have been exactly what made an honest answer possible.
        question: What has happened to you lately that your oldest friend has only heard as an anecdote?
      reflective:
        strength: You may be the archive of several people’s lives. You remember what a friend once wanted, and what they swore they could never do, and can produce it on the day they have just done it. Few presents compare with being shown the shape of your own story by someone who was watching.
        blindSpot: The friend you remember is so finely drawn that the living one can be a let-down. They have forgotten the night you consider the turning point, and want to talk about their gutters. You may come home from a reunion missing someone you have just spent four hours with.
        tryThisMonth: You could lend something from the archive. Send an old friend one small memory of them, two lines at most, and ask what they remember of the same day. Their copy will probably differ, and may include a view of you that you have never seen. The gutters might be easier to enjoy after that.
        question: What do you like about your oldest friend that was not there in the old days?
      independent:
        strength: Your friendships seem to keep without refrigeration. Eighteen months go by, you are passing through their town, and the talk resumes with no apologies on either side. Friends in the thick of babies, night shifts or bad years may treasure you as the one person they have never felt they were letting down.
        blindSpot: Reunions, big birthdays and send-offs may strike you as optional, since you would sooner see the person properly another time. But people remember who was in the room. A friend can understand perfectly why you skipped it and still look at the photograph and count.
        tryThisMonth: If an invitation comes that you would normally let drift past, you might go for the first forty minutes. Arrive under your own steam, find the person it is for, and be in one photograph. Your reputation works in your favour here, since a short appearance from you may count as a whole evening from anyone else.
        question: If an old friend needed you this week, how would you come to hear of it?
      generous:
        strength: Distance does not seem to get anyone off your list. You are the one who takes the two trains, who posts the book because page forty was so like them, who can be glad about a friend’s good luck without a twinge. Several long friendships may have survived on your willingness to go more than halfway.
        blindSpot: After years of your making the trip, it has stopped looking like a trip to anyone else. There may be old friends who have never seen where you live. You told them it was no trouble so convincingly that it now feels unfair to mind, and yet you do.
        tryThisMonth: You could invite a faraway friend to come to you for once, and stay silent while they look up the route. Offering to meet in the middle does not count. Show them your corner shop and your view, and it may emerge that they have long wanted to be able to picture you somewhere.
        question: Which friendship would you like to be carried by for a while, for a change?
