sets:
  - index: 1
    traits:
      steady:
        strength: You seem to make friends by being in the same place twice. The nod at the bus stop becomes a remark, the remark becomes a coffee, and two winters later you are feeding their cat. People who freeze under a charm offensive do well with you, because there is always next week to try again.
        blindSpot: Your method needs about forty meetings, and some people only come past once. You may have sat beside a perfect friend at a wedding, enjoyed every minute and let them go, because asking for a number after three hours felt like skipping the queue.
        tryThisMonth: There is probably someone you have been nodding to for a year, at the pool or on the stairs. One day this month you might find out their name, admitting cheerfully that it is far too late to ask. All those nods count as groundwork, and the other person may have been laying it too.
        question: Which familiar face would you miss if it stopped appearing, and do they know you?
      curious:
        strength: Small talk rarely stays small with you. Someone mentions that they mend lifts, and twenty minutes later you know what people drop down the shafts. Strangers who had thought themselves dull may leave your company with a revised opinion, and that is a very good reason to want to see a person again.
        blindSpot: The first conversation is your favourite, and the fourth has to compete with somebody else’s first. A person who was the most fascinating thing in your world on Tuesday may assume that a friendship has begun, while you have already moved along to the next carriage.
        tryThisMonth: Think of a person whose life story you got in one sitting, and consider going back for an entirely uneventful hour. A walk to the shops would do. With the big revelations used up, you could discover what they are like when they have nothing to report, which is how friends spend most of their time.
        question: Who fascinated you once and never got a second conversation out of you?
      bold:
        strength: Most adults have no idea how to say “shall we be friends?”, and you more or less just say it. You cross the room, suggest the lunch and name the day. A surprising number of the people in your phone may have liked you from afar and would have done nothing about it, ever.
        blindSpot: Since you always get there first, you seldom learn who would have come to find you. It can leave a small doubt under even your good friendships. And a slower person, swept into three plans in a fortnight, may never have had the chance to choose you back.
        tryThisMonth: After your next good first meeting, you might hand over the timetable. Say that you would love to do it again and that the choosing is theirs, then let it take as long as it takes. You could end up at a bird hide or a launderette café, somewhere you would never have thought to drag them.
        question: What is it like for you on the rare occasions when somebody else asks first?
      tender:
        strength: At any gathering you probably find the person who is studying the bookshelves too hard. You go and stand near them and say something easy to answer. Many of your friendships may date from somebody’s first day, first week or worst evening, and they tend to remember exactly what you said.
        blindSpot: People confide in you so early that a friendship can set in that shape, with one of you telling and one of you nodding. Months later you might know all about their worst year and still never have been asked along to anything fun.
        tryThisMonth: If a newer friend knows you mainly as a listener, you could suggest something that makes a heart-to-heart impossible. Table tennis works, and so does a very loud film. It might be a relief to both of you to find out that you also get on when nothing at all is the matter.
        question: Who would you like to know better, even though they seem perfectly all right?
      playful:
        strength: Two strangers who have laughed at the same platform announcement already have a past together, and you seem able to supply one in about a minute. It saves months of asking people what they do. By your second meeting there is something to refer back to, and you are greeted like an old schoolmate.
        blindSpot: A person who misses your first joke may not get a second audition. Some of them were only nervous, or listening in their third language, or funny in a way that takes a month to surface. You might be walking past excellent friends on the evidence of one blank look.
        tryThisMonth: Pick an acquaintance you have filed under serious, and give them ten minutes in which you are the audience. You could ask what the silliest part of their week was and then leave the gap unfilled. Dry people often run on a delay, and the remark may come just as you are putting on your coat.
        question: What would a new friend learn about you on a day when you felt unfunny?
      reflective:
        strength: While others are making an impression, you are usually receiving one. You see who thanks the driver and who listens to the end of an answer, and you choose accordingly. When you finally do speak to someone, it tends to be about something they really care about, and the friendship starts several stations in.
        blindSpot: From outside, your growing fondness looks exactly like someone gazing out of a window. You may have spent six weeks coming to the view that a person is wonderful, while they have spent the same six weeks concluding that you cannot stand them.
        tryThisMonth: The reply you think of on the way home is often your best, and it is allowed to arrive late. Once this month you might send it to a person you hardly know, beginning “I kept thinking about what you said.” Very few people have ever had that message and been sorry.
        question: Who have you privately decided you like, without giving them any way to tell?
      independent:
        strength: You can walk into a place alone and look as though that was the plan, which it was. New people seem to find this restful. Nobody feels recruited, so they wander over in their own time, and your friendships tend to start side by side, over something you would both have been doing anyway.
        blindSpot: Looking so complete has a cost, which is that people hate to interrupt. Turn down a first invitation because you fancied an evening in, and a shy person may take it as your final answer. You might never hear how long they spent working up to it.
        tryThisMonth: Next time you are going somewhere by yourself, you could mention it to one promising acquaintance, in the manner of a railway timetable. “I’ll be at the market about ten” commits you to nothing you were not already doing. If they come, you have company for an hour, and otherwise you still have the market.
        question: How could a new person tell your “not today” from your “no thank you”?
      generous:
        strength: Newcomers are lucky to land near you. Within a day they have your spare charger, the name of the good bakery and an introduction to someone who also plays the oboe. You seem to remember what it is to arrive knowing nothing, and you make a strange place usable for people very fast.
        blindSpot: A great deal of kindness, very early, can leave a new friend feeling behind before they have started. They cannot think what to offer someone so well supplied. Some may back away out of sheer embarrassment, leaving you to wonder what more you could have done.
        tryThisMonth: You might begin one friendship the other way round, by borrowing something. A ladder, a recipe or an opinion on two shirts would all serve. Being asked for a small favour tells a person that they have something you want, and you could watch how quickly they relax once they have been of use.
        question: If you turned up empty-handed, what do you suppose people would like about you?
  - index: 2
    traits:
      steady:
        strength: Every group has a chat full of “we really must”, and yours may be the message with three possible dates in it. You know who has the tickets and when the last bus goes. The others get to feel that good times just happen to them, which is the mark of your work done well.
        blindSpot: When five people drop your plan for a whim, it can feel as though they have dropped you. You probably say “no, that’s fine” and then mention the original booking twice over lunch. They rarely guess that the arrangements were your way of being fond of them.
        tryThisMonth: For one outing, you might go as a passenger. Let somebody else pick the place, and resist looking up whether it is open. It could well go slightly wrong, and you would get to see what your friends are like when they have to find the way, and what you are like with your hands free.
        question: What do you imagine would happen to the group if you stopped booking things?
      curious:
        strength: Groups tend to have the same conversation for years, and you seem to be how yours escapes. You ask the funny one a serious question, or the sensible one about their tattoo, and suddenly the whole table is leaning in. Friends who thought they knew each other keep being reintroduced because you are there.
        blindSpot: You often end up knowing everyone’s side of everything, and an interesting fact is hard to sit on. A question asked across the table in pure fascination can open a subject that its owner had meant for you alone, or had not meant to open at all.
        tryThisMonth: In most circles there is one member you have never seen without the others. You could arrange to walk to the station together, or take on the same errand, and meet the version of them that exists off the island. Whatever you learn, it might be a pleasure to keep it entirely to yourself.
        question: Which of your friends has been playing a part in the group that no longer fits?
      bold:
        strength: Six polite people can stand on a pavement until every kitchen in town has closed. You are probably the one who says “this one” and opens the door. The same nerve serves when a joke has gone too far or somebody is being talked over, and the others may count on it more than they admit.
        blindSpot: Your suggestions come out sounding like decisions, so you may hear agreement where there was only a lack of time. One of your friends has possibly been up several hills, in several kinds of weather, without ever having liked hills or found the moment to say so.
        tryThisMonth: When the next “what shall we do?” comes round, you could lend your voice to someone else’s wish. Ask the mildest person beforehand what they would really like, then propose it with all your usual conviction and give them the credit. You might enjoy finding out that your engine pulls just as well in another direction.
        question: When did a friend last talk you out of something, and how hard was it?
      tender:
        strength: You seem to keep a running count of who has not spoken lately. When a story gets trampled, you are the one who says “you were telling us about the ferry”, and when the path narrows you drop back beside whoever is left over. A group with you in it has very few outsiders.
        blindSpot: Two friends snap at each other over breakfast, forget it by ten, and you are still carrying it at dusk. Watching everybody’s mood is a full day’s work. You may come home from a weekend that the others found blissful and need a lie-down.
        tryThisMonth: At one gathering, you might give yourself half an hour off watch. Choose the person you most enjoy, sit where you cannot see the rest, and let any small sulks look after themselves. Afterwards you could check how many needed you, and how many had simply blown out to sea on their own.
        question: Who in your circle notices when you are the one who has gone silent?
      playful:
        strength: Your friends probably speak a dialect that you invented. The nicknames, the awards ceremony for worst sandwich and the word that cannot be said in a lift all trace back to you. It looks like nonsense, yet it is how a handful of people who happen to know each other come to feel like a country.
        blindSpot: A joke about someone can outlive their enjoyment of it by years. The friend who got lost once, in one car park, may be very tired of being The Navigator. Since they laugh along every time, you are likely to be the last person to find out.
        tryThisMonth: You could review the repertoire. Choose the oldest joke that has a friend as its subject and ask them, away from the audience, whether it still earns its keep. If they would like it retired, a small funeral might be in order, and you may find them a more flattering legend to be going on with.
        question: Who takes over the entertainment when you arrive tired, and do you let them?
      reflective:
        strength: You are in the group and also slightly above it, like a gull. From there you can see that the row about the tent is really about who was asked last. Friends tend to find you afterwards, over the drying-up, to learn what just happened, and your account is usually fair to everyone in it.
        blindSpot: By the time you have worked out what you think, the talk is three subjects further on and the decision has been made. You let it go, again. The others may believe you have no preferences, while you slowly gather evidence that nobody consults you.
        tryThisMonth: Some evening when you catch yourself thinking how much you like these people, you might say it there and then, unpolished, with your mouth half full. Ordinarily that thought goes home with you and nobody hears it. It could be interesting to see what a table does when its observer files a live report.
        question: What have you understood about your friends that they might be glad to hear?
      independent:
        strength: By saying “I’ll skip the castle and see you at dinner”, you may free four other people to do as they like. You belong to a group without being dissolved in it. When everyone starts agreeing a little too warmly about an absent friend, yours is often the voice that does not join in.
        blindSpot: Much of a group’s closeness gets made in the boring parts, in the queue and the wrong turning and the hour of deciding. Those are the parts you skip. You might return refreshed to find a new joke in circulation, and feel oddly stung that it needs explaining.
        tryThisMonth: Just once, you could stay for the bit after the point when you would normally leave. The dregs of an evening, with shoes off and someone scraping a dish, have a conversation of their own that never happens earlier. You can treat it as a field trip, and keep the next morning completely to yourself.
        question: When you slip away from the others, what do you think they assume?
      generous:
        strength: Somebody brought plasters, a second towel and the crisps that only one person likes, and it was probably you. You seem to think in portions of five. Around you the counting of turns and shares tends to die down, and friends who are careful elsewhere find themselves passing things along the table too.
        blindSpot: You can spend a whole gathering on your feet and appear in none of the photographs. The others have learned that you like doing it, which is true until about Thursday. When you finally bang a pan down, they are honestly astonished, having been told all week to sit.
        tryThisMonth: The next time a friend asks whether there is anything they can do, you might have an answer ready. Hand over the salad, the whole salad, and go and sit in the good chair while they make it wrongly. Some of them may have been waiting a long while to be let into the kitchen.
        question: How much of the last get-together did you spend sitting down with everyone?
  - index: 3
    traits:
      steady:
        strength: Other people have friends from a time in their lives, and you just have friends. The card still goes out, through four changes of address, whether or not one came back. Someone who vanished for years can return without a speech, because at your end the friendship was never switched off.
        blindSpot: Length of service counts for so much with you that it can settle every other question. You may be giving your best Saturdays to someone you have not enjoyed since the old days, while a person you met three years ago still ranks as new and waits for a cancellation.
        tryThisMonth: With a friend you always meet in the same way, you could try one thing that neither of you has done before. It might be no more than the other side of the park. Old friendships live largely on stored material, and an hour of being beginners together may give you a story from this year to tell.
        question: Which of your old friends would you choose again if you met them tomorrow?
      curious:
        strength: When an old friend takes up bell-ringing, changes their name or moves on to a boat, you want the tour. You seem to have no stake in their staying as you found them. That may make you the one person from the old days whom they can see without having to climb back into costume.
        blindSpot: A friend whose news is that there is no news can feel like a disappointment to you, and may sense it. Same house, same dog, same everything. You might mistake a contented life for a finished story, and ring a little less often than you ring the ones in uproar.
        tryThisMonth: You could take your questions to the friend whose life has changed least. Ask what they know about their street, or their allotment, that only ten years in one spot could teach. There may be a great deal going on under that ice, and you are possibly the first person to have knelt down and looked.
        question: Whose last five years could you not describe, although you call them a close friend?
      bold:
        strength: Four years of silence can stop most people from sending so much as a birthday message. You just ring. “It’s been ages, whose fault is that, are you free Sunday?” gets through in one breath what others rehearse for a decade, and several of your friendships may be on their second life because of it.
        blindSpot: Knowing someone at nineteen can feel like a permanent licence to tell them the truth. You may arrive after a long absence and review their choices before your coat is off. The ice that bore that weight when you met daily has perhaps grown thinner since.
        tryThisMonth: If there is a friendship that ended in an actual bang, you might spend some of your courage on the smallest possible message. One line naming your own share would do, with no summit proposed. It may get no answer, and you could find that having sent it changes how the whole story sits with you.
        question: Which old friend gets your opinions these days before you have heard their news?
      tender:
        strength: You tend to remember the dates that are not on anyone’s calendar, like the week a friend lost their father or the month they always find hard. Years after everyone else has stopped asking, a line arrives from you. With you, people never have to explain the background, because you are still holding it.
        blindSpot: Ordinary drift can reach you as a verdict. A friend gets busy, two messages go unanswered, and you start searching the last conversation for what you did. Then you withdraw so as not to be a nuisance, and they look up months later wondering where you went.
        tryThisMonth: Choose one silence that you have been taking personally, and try on the dullest explanation available, such as a phone read on a bus and then put away. If it fits, you might write as though it were true. A photograph of something they would like, with no question attached, is easy to answer late.
        question: Whose silence have you been translating, and what else might it be saying?
      playful:
        strength: Reunions can begin like job interviews, until you use the old nickname. You seem able to find the ridiculous young person inside any respectable adult and get them out in under a minute. For friends who now spend all day being responsible, you may be the last place where that person is still expected.
        blindSpot: The old routines work so well that a whole evening can go by on them. You part with aching ribs, and hear a month later, from somebody else, what your friend had come meaning to tell you. There was perhaps never a gap long enough to put it in.
        tryThisMonth: When you next see someone from way back, enjoy the greatest hits and then, on the walk to the bus, you might ask one plain question in your ordinary voice. Coming from you it will have the force of novelty. The laughing beforehand may turn out to have been exactly what made an honest answer possible.
        question: What has happened to you lately that your oldest friend has only heard as an anecdote?
      reflective:
        strength: You may be the archive of several people’s lives. You remember what a friend wanted at twenty, and what they swore they could never do, and can produce it on the day they have just done it. Few presents compare with being shown the shape of your own story by someone who was watching.
        blindSpot: You visit your friends so often in thought that it can feel like being in touch. Meanwhile their message sits unanswered, because it deserves a proper reply, and a proper reply needs a clear evening. The people who matter most to you may hear from you least.
        tryThisMonth: Somewhere in your phone is a message that has been waiting for the answer it deserves. You could send it a worse one. Two lines from a queue, with a spelling mistake left in, would thaw the thing nicely, and the long letter can still follow if it turns out to be wanted.
        question: Which friend have you thought about most this year without their hearing a word?
      independent:
        strength: Your friendships seem to keep without refrigeration. Eighteen months go by, you are passing through their town, and the talk resumes with no apologies on either side. Friends in the thick of babies, night shifts or bad years may treasure you as the one person they have never felt they were letting down.
        blindSpot: Because your own affection keeps indefinitely, you assume that everyone’s does. Some people’s needs topping up. You may stroll back after two years, as fond as ever, to find that a friend went through something large in the meantime and noticed who was not there.
        tryThisMonth: You might sort three far-off friends into those who are like you and those who only put up with it. If one of them belongs in the second group, a sign of life could go a long way. It can be a picture of wherever you are standing, and it need not lead to a phone call.
        question: If an old friend needed you this week, how would you come to hear of it?
      generous:
        strength: Distance does not seem to get anyone off your list. You are the one who takes the two trains, who posts the book because page forty was so like them, who can be glad about a friend’s good luck without a twinge. Several long friendships may have survived on your willingness to go more than halfway.
        blindSpot: After years of your making the trip, it has stopped looking like a trip to anyone else. There may be old friends who have never seen where you live. You told them it was no trouble so convincingly that it now feels unfair to mind, and yet you do.
        tryThisMonth: You could invite a faraway friend to come to you for once, and stay silent while they look up the route. Offering to meet in the middle does not count. Show them your corner shop and your view, and it may emerge that they have long wanted to be able to picture you somewhere.
        question: Which friendship would you like to be carried by for a while, for a change?
