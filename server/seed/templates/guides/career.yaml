sets:
  - index: 1
    traits:
      steady:
        strength: You seem to do your best work in the stretch where other people lose interest. The first hour of anything has plenty of volunteers. You are still there at the second coat of paint and the last page of the form, giving them the same attention you gave the beginning.
        blindSpot: A method that has never failed you can be very hard to retire. You might go on doing something in twelve careful steps long after it could be done in four, and feel faintly insulted by the person who points this out.
        tryThisMonth: If you fancy a small experiment, pick one chore that you always do in the same order and run it backwards, just once. Start where you normally finish. You may well return to the old way with relief, but see whether one of the steps turns out to have been there purely for company.
        question: What can your hands do now that once took all of your concentration?
      curious:
        strength: Being shown which button to press has probably never satisfied you. You want to know what the button does, and who decided it should be there. This makes your first week at anything rather slow, and by the third month it makes you the person everyone fetches when the machine starts making that noise.
        blindSpot: Once you understand a task, it may feel finished, although nothing has actually been sent, hung or handed in. The last tenth holds no surprises, so it waits. Somewhere near you there is probably a small museum of things that are very nearly done.
        tryThisMonth: You could choose one nearly finished thing and treat its ending as a puzzle. Guess how many minutes are really left in it, write the number on a scrap of paper, then give it four of them. The gap between the guess and the truth may be the most interesting result of your week.
        question: What did you last take apart, and did it ever get put back together?
      bold:
        strength: While others are still finding the right pen, you have perhaps already made a bad first version and learned three things from it. Starting costs you less than it costs most people. You make the awkward phone call, cut into the cloth, and give everybody something real to improve by mid-morning.
        blindSpot: Because you are so good in a rush, you may arrange, without quite meaning to, for there always to be one. A task with three calm weeks in it gets left until it has some thunder. Whoever works beside you lives through that weather too.
        tryThisMonth: One thing to try, when you are about to send or hand over something at speed, is to walk to the nearest window and back first. Then look at it once more as the person receiving it. If you change nothing, you have lost a minute and gained the right to be smug.
        question: What might you make of a task if you met it before it became urgent?
      tender:
        strength: For you there is usually a person at the far end of the task. You may reword a two-line message because of who will be opening it, or leave a shared table the way you would like to find it when tired. Your work has few sharp edges, because you have already imagined someone catching one.
        blindSpot: When so much feeling goes into the work, a remark about the work can land on you. Someone says the second paragraph is a bit long, forgets it by lunchtime, and you might still be wondering a week later whether they ever liked you.
        tryThisMonth: The next time a comment on your work stings, you might write down the exact words that were said, and underneath them the words you heard. Leave the two lines overnight. In the morning, see which one has something usable in it, and which was supplied entirely by you.
        question: Whose face do you picture when you are taking extra trouble over something?
      playful:
        strength: Boredom rarely gets the better of you, perhaps because you see it coming. You give the folders ridiculous names and supply a hushed commentary on the stocktaking. From outside this can look like messing about, yet it carries you through heaps of dull work that defeat far more solemn people.
        blindSpot: The amusing part of a job can swell until it has eaten the afternoon. The title slide is a masterpiece, with a moving goat, and the figures on the next one are last year’s. Whoever needed the figures may not be in the mood for the goat.
        tryThisMonth: Should the mood take you, try keeping the flourish for last, like pudding. Do the plain part of one job to a piece of music that is far too dramatic for it, and only then let yourself decorate. You could see whether the joke comes out better for having been made to wait.
        question: Which piece of your work got better because you were mucking about with it?
      reflective:
        strength: You seem to read a job to the end before you begin it. While others are already on step two, you have noticed that step seven needs something which takes a week to order. You meet the snag in your head and go round it there, so your days contain remarkably little running.
        blindSpot: Being interrupted may cost you more than anyone realises. Somebody’s quick question brings down half an hour of scaffolding that only you could see, and you surface looking vague or cross. They go away believing that you were doing nothing, and did not like being caught.
        tryThisMonth: Perhaps give your thinking something to wear, so that other people can recognise it as work. An open notebook would do, or a particular hat. You could mention once, lightly, what it means and when it comes off. See whether the half hours that it protects are any different from the ones you have to steal.
        question: How do you tell when thinking about a task has stopped improving it?
      independent:
        strength: You probably work much the same whether or not anyone is checking, since the inspector who matters lives in your own head. Given a result to reach and an undisturbed afternoon, you find a method that fits your hands. It may look peculiar to passers-by, and it tends to work.
        blindSpot: It is possible that you have spent two hours on something a neighbour could have explained in two minutes, and counted this as a win. Working it out alone is a real pleasure. It also means that nobody knows you are stuck until you have finished being stuck.
        tryThisMonth: When you next hit a snag, you could note the time and carry on as usual. If it is still there twenty minutes later, consider putting one narrow question to someone who would know. You keep the task, the method and the final say, and find out what the shortcut feels like.
        question: Which of your private standards would surprise the people who see your work?
      generous:
        strength: When your own part is finished, you seem to feel only halfway done. You look up, see who is still buried, and drift over with your sleeves rolled. If you find a quicker way, you have told three people by the afternoon. Whole days go better around you without anybody tracing the cause.
        blindSpot: Your own task is the only one that never comes over and asks nicely, so it may get whatever is left of you at the end of the day. You can be useful for nine hours straight and still find your list exactly as you wrote it.
        tryThisMonth: One morning, you might give the first five minutes to something that is purely yours, before looking at any message. Think of it as a favour for a person who has been waiting very politely for ages. See whether anybody else even notices that they were served second.
        question: What would you get done if your own work could ask you for help?
  - index: 2
    traits:
      steady:
        strength: Your sense of direction may owe more to mileage than to visions. You pick something worth being good at and keep turning up to it, through the years when progress is too slow to see. Then one day somebody asks how you make it look so easy, and you honestly cannot remember it being hard.
        blindSpot: You may assume that good work is a queue, and that your turn will come if you keep your place. Meanwhile people with half your mileage stroll up and ask. It can be years before you learn that nobody was keeping a list.
        tryThisMonth: If it appeals, draw the last five years of your work, of whatever kind, as a single line on a scrap of paper. Mark each place where you actually chose something. Then continue the line in dots, once straight ahead and once with a bend, and notice which your eye goes back to.
        question: If the path you are on ended tomorrow, what would you secretly be pleased about?
      curious:
        strength: You might judge a next step mainly by what it could teach you. Even on a straight road you collect side interests, borrowed books and other people’s trade secrets. The reward is an unusual set of tools, so that you keep solving a problem in one field with something you picked up in another.
        blindSpot: Every subject has a plateau just after the beginner’s slope, and that tends to be when another valley catches your eye. You may have left several things a few months before they would have become interesting again, in the deeper way that only regulars get to see.
        tryThisMonth: You might ask someone who has done one thing for twenty years what they only noticed after the tenth. A baker, a bus driver or a neighbour with an allotment would do nicely. Their answer could give you a glimpse of the country on the far side of the plateau.
        question: Whose job would you borrow for a week, just to see how it is done?
      bold:
        strength: You appear willing to want things out loud, which is rarer than talent. Where others wait until they match the whole description, you put your name down on about half and plan to learn the remainder on the way. Some of your best chapters probably began with a yes you had no business giving.
        blindSpot: You may be so good at getting the part that you give little thought to playing it. The pitch is thrilling, the yes is better, and then comes a Monday with a desk in it. Some of your victories have been sentences to work that you do not enjoy.
        tryThisMonth: Before the next big push, you might find somebody who already has the thing you are after and ask what they did yesterday, hour by hour. Skip the story of how they got there. If their ordinary Wednesday still makes your pulse go, you will climb all the better for knowing what is on top.
        question: Which job did you talk your way into, and when did it stop being a bluff?
      tender:
        strength: When you picture a future, you seem to see who is in it and how everyone feels at six in the evening. That gives you a test which glossier plans often fail. You can tell early when an impressive opportunity would make you brusque, and you take that as seriously as any other fact.
        blindSpot: Moving on means disappointing somebody, and you can feel their disappointment months before they do. So you might remain in a role, a class or a committee you have outgrown, keeping a promise that the other person does not remember asking you to make.
        tryThisMonth: As a private exercise, you could finish the sentence “If nobody would be hurt, I would” three different ways. Nothing has to follow from it. Then imagine the person you were protecting reading the list, and consider whether their face really does what you have been assuming it would.
        question: Whose feelings are drawn on your map, and do they know they are there?
      playful:
        strength: You may have chosen more than one turning because it sounded like a laugh, and been right. People get good at what they cannot stop fiddling with, and you have put in thousands of hours without noticing any. Your best skill may be the very one you were once told to stop doing.
        blindSpot: If you were only ever mucking about, you cannot be said to have failed. That shelter may be keeping one real ambition permanently in fancy dress. People who would gladly help you towards it have heard it only as a joke, and so they laughed.
        tryThisMonth: There may be something you always say you would love to do, in a funny voice. You could try saying it once in your ordinary one, to the bathroom mirror or to somebody safe. Count to five before adding the punchline, and see what the sentence does when left standing by itself.
        question: What would you apply for if you had to do it with a straight face?
      reflective:
        strength: Every ambition has small print, and you have probably read it. Where others see the title, you picture the meetings that come with it and the part of the work that you would have to give up. So you let some flattering offers go by, and what you do pursue tends to fit for years.
        blindSpot: You may want a next step to make sense of all the previous ones, which is a lot to ask of a vacancy. Perfectly good openings get turned down for not fitting the story. Most working lives only acquire their plot afterwards, in the retelling.
        tryThisMonth: For one week, you might jot down a single word each evening for the part of the day when you felt most useful. Resist interpreting as you go. On the seventh day, read the words in a row, as though a stranger had left them, and see whether they point somewhere.
        question: What do you already know about your next step that more thinking will not change?
      independent:
        strength: The usual order of doing things has perhaps always struck you as one suggestion among several. You can turn down something that everyone agrees is a marvellous chance and sleep perfectly well. Your idea of success was drawn at home, to your own measurements, and it probably has a lot of unclaimed hours in it.
        blindSpot: You may treat knowing people as a slightly shabby way of getting on, and prefer to let the work speak. Unfortunately work has a very small voice. Openings get mentioned over lunches that you skipped, and go to somebody less able who was simply easier to think of.
        tryThisMonth: You could write three lines to someone whose work you respect, saying what you are making at the moment and asking for nothing. There is no need to call it networking, or to meet. It only puts you on one other person’s map, at a spot that you chose yourself.
        question: Where would you be heading if nobody had ever told you where to go?
      generous:
        strength: Getting somewhere seems to interest you mostly as a way of holding the gate. You forward the opening, make the introduction, and write out what you wish you had been told. Over the years this builds something that no list of achievements shows, a scattering of people who got their start from you.
        blindSpot: When a good chance appears, your first thought may be of who it would be perfect for. It can be forwarded within the minute, before you have checked whether the answer was you. Your own plans stay in pencil while you ink in everybody else’s.
        tryThisMonth: Next time you come across an opportunity and reach for someone’s name, perhaps keep it to yourself for one night. Read it again in the morning as if a friend had sent it with the words “saw this and thought of you”. You can still pass it on after breakfast.
        question: If someone offered to open one door for you, which would you name?
  - index: 3
    traits:
      steady:
        strength: In any group there is someone whose “I’ll do it” lets the others stop thinking about the matter, and it may well be you. You arrive when you said, with the thing you promised. The daring members of a team can fly as they do because they know precisely where your hands will be.
        blindSpot: People stop seeing what never goes wrong. Your share of a joint effort may be taken for part of the building, while the thanks go to whoever rescued something at the last minute. You are unlikely to mention it, and quite likely to remember.
        tryThisMonth: When somebody next asks how things are going, you might swap “all fine” for one specific thing that you kept from going wrong. A sentence is enough, delivered as plainly as a train time. They may have had no idea that the tent was being held up by anyone.
        question: What would people discover about your part if you were away for a fortnight?
      curious:
        strength: You are perhaps the one who says “sorry, why do we do it this way?” and finds that nobody knows. Other people’s work interests you as much as your own, so you end up understanding how the pieces join. When two camps are arguing, you often bring the fact that neither had looked up.
        blindSpot: A question that is pure interest on your side can sound like an audit on theirs, especially with others listening. And when a tired group has finally agreed on something, your fascinating new angle may be received with less joy than it deserves.
        tryThisMonth: In one conversation, you could try saying where a question comes from before you ask it, with something like “I love how this works and I want to understand it”. Watch the other person’s shoulders. You might get a longer answer, including the part they usually keep back.
        question: Who near you knows something remarkable that nobody has thought to ask about?
      bold:
        strength: That long pause after “so, who wants to take this?” is probably more than you can stand. You pick a day, name a plan and accept that it might be the wrong one. Groups are often grateful, since it is easier to adjust a decision than to produce one from a circle of polite people.
        blindSpot: Silence can sound like agreement from the front. By the time slower speakers have assembled their doubts, you may have thanked everyone and left the room. Some of them had the missing piece, and after a while they stop bringing it along.
        tryThisMonth: Just once, when a group falls silent and you feel the plan rising in your throat, you might count slowly to ten. It will feel like a week. Notice who speaks at around eight, and what they say, because that person may have been reaching eight for a long time.
        question: Who might pick up the hat if you left it lying there a little longer?
      tender:
        strength: You seem to follow a second meeting underneath the first, the one made of glances and unfinished sentences. You know who was stung and who is out of their depth, and you find them afterwards on the stairs. People admit mistakes to you early, while they are small, which saves more projects than anyone records.
        blindSpot: By the time you have cushioned a hard message, there may be no message left inside. The other person goes off cheered, and you stay behind to redo their part yourself. They lose the chance to get better, and you lose an evening.
        tryThisMonth: If there is something you have been softening for a while, you could write it down in twelve words or fewer, with no “just” and no “sorry”. Sending it is entirely optional. Read it as though it were addressed to you, and ask whether you would sooner have been told.
        question: Who might feel trusted, more than hurt, if you told them plainly?
      playful:
        strength: When a room has gone stiff with effort, you tend to be the one who lets the air back in. You say what the diagram looks like, and someone has to remove their glasses. People who have laughed together will own up to being confused, so your nonsense often marks the moment when real work begins.
        blindSpot: Once a group has cast you as the light relief, it can miss the moments when you mean it. Your sharpest observation may get a laugh and no action, then be adopted ten minutes later when someone repeats it with a straight face.
        tryThisMonth: Perhaps pick one point that you care about and deliver it completely unwrapped, beginning with “I mean this one”. Coming from you, the plainness is likely to be as startling as a cymbal. You can go back to being entertaining immediately afterwards, and see what has shifted in the meantime.
        question: What have you said as a joke that you wish the group had acted on?
      reflective:
        strength: You might be the one who, forty minutes in, says in two sentences what has been decided and what has not. Even from inside a group you can see its shape, including the assumption that every plan on the table depends on. When you do speak, people tend to put down their cups.
        blindSpot: Your best contribution sometimes arrives on the stairs, an hour after the decision. Since the moment has passed, you may keep it. The others then take your silence for consent or lack of interest, and never learn how closely you were following.
        tryThisMonth: Before the next discussion that matters, you might ask what is going to be decided, and have your thought on the stairs the day before. Bring it on a card, two lines at most, and spend it in the first ten minutes. See how it feels to be the one whom everybody else is responding to.
        question: What have you noticed about your group that nobody in it has heard yet?
      independent:
        strength: You seem able to sit in a roomful of nodding without joining in. You can like people very much and still think that their plan is wrong, which makes your agreement worth having. Handed a whole piece of a shared effort, you take it away, need no chasing, and return with it done.
        blindSpot: From outside, someone working beautifully alone looks identical to someone who has forgotten. You may go silent for days and be puzzled by the worried messages. When you do come back, your finished piece sometimes fits a plan that the others have since changed.
        tryThisMonth: You might try sending one unrequested line from the middle of a task, saying where you have got to and when you expect to surface. Think of it as a light left on in the caravan. It could earn you more undisturbed time than any closed door has managed.
        question: What is one thing you could only make with other people in the room?
      generous:
        strength: You appear to keep track of who did what, for the purpose of making sure it gets said. The person who booked the hall or checked the figures hears their name from you in public. People grow a size in your company, and will often take on for you what they would dodge for anyone else.
        blindSpot: Say “it was all them, really” often enough and people may take you at your word. Your own part fades from the story, with your help. If a small sourness follows, it can be confusing, since you were the one who handed out the flowers.
        tryThisMonth: When praise next comes your way, you could try holding it for one full breath before passing any along. “Thank you, I worked hard on that” is a complete reply. The others can have their mention straight afterwards, and it may mean more from someone who has admitted to being there.
        question: Which piece of shared work would you like to hear described as yours?
