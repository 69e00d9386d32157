entries:
  - id: reflective-01
    theme: The edge of sleep
    morning: 'For a few minutes after waking, you may be able to feel the night’s thinking draining away, like a tide going out over flat sand. It usually leaves something behind: a mood, half a dream, a name from years ago. You are one of those who go down to look. See what has been washed up today.'
    midday: By noon the person who woke in your bed can seem a distant relation. Yet you may have been carrying their mood about all morning, and finding reasons for it in whatever came to hand. Think back to the very first thing you felt today, before anything had happened. It might explain a good deal.
    evening: The moment the light goes off may be when your mind clears its throat and produces an agenda. It has waited all day to get you alone. Some of the items are worthwhile, though few are improved by being taken lying down. Would tonight’s first item settle for five minutes now, while you are still upright?
  - id: reflective-02
    theme: Both at once
    morning: Asked whether you are looking forward to today, you might truthfully say yes and no, and mean each completely. Your feelings tend to come in chords. It makes you slow with simple questions and good with hard ones. Listen to whatever you feel about the hours ahead, and try to pick out the lower note.
    midday: Someone may want a quick opinion from you this afternoon, and “it depends” will be taken for dodging. But you really can see the duck and the rabbit, and it seems rude to either to pretend otherwise. You could try telling them what it depends on. That is often the most useful thing anybody says.
    evening: Days get sorted into good and bad as though they were eggs. Yours seldom go neatly into either box, since the nice part had an ache in it and the dreary part was somehow restful. There is no call to round it off. Which two things did you feel today that aren’t supposed to go together?
  - id: reflective-03
    theme: The long question
    morning: Under the day’s small questions, you may have a large one that has been running for years, like a river under a town. It could be about what makes a life enough, or whether people change. You seldom put it into words. Listen at a grating this morning, and see if you can tell which it is.
    midday: When you have been wondering about something for long enough, everything starts to be about it. A stranger’s remark or a line on a packet slots in as another piece. Others may think that you have drifted off, when you have just been handed a clue. One could turn up in the next few hours.
    evening: Some questions are never answered and simply get outgrown, so that you come across one years later like a pencil mark on a door frame. Others keep pace with you. Think of what you used to puzzle over at seventeen, and what you were turning over in today’s gaps. Is it a new question, or the old one in a larger size?
  - id: reflective-04
    theme: Spiral or circle
    morning: Your mind likes to go round a thing several times, and from above it is hard to tell a spiral staircase from a roundabout. The difference is whether the view changes. Some subject is bound to present itself for another lap this morning. As you pass the start, check if you are any higher up.
    midday: There may be a thought that you have had four times since breakfast, in exactly the same words. Real thinking tends to alter its wording as it goes, so this one is possibly just pacing. It might like to be let out. Saying it aloud, even to a wall, often shows how short it is.
    evening: Going over things is how you get the goodness out of them, and it has made you wiser than a quicker person might be. But even a good tea bag has only so many cups in it. Of the matters you returned to today, which gave you something new, and which is now just hot water?
  - id: reflective-05
    theme: What it was like
    morning: An experience may not feel quite yours until you have found what it resembles. This tiredness is like wet sand; that friendship is like a house with one locked room. Perhaps you do this without thinking of it as poetry. See what the morning is like, and don’t accept the first offer.
    midday: Every so often you describe a thing and somebody says “yes, that’s exactly it”, with a look of having had a splinter out. They had felt it for years and never had the words. So all your inward rummaging has a public use. Listen this afternoon for a person who is groping for a phrase.
    evening: The comparisons you live with can start giving orders. Call a week an uphill climb and your legs will ache; call it a crossing and you begin to look for the other side. Being a maker of such pictures, you are free to swap them. What have you been likening today to, and what else would fit?
  - id: reflective-06
    theme: Small hinges
    morning: 'You like to trace things back, and have probably found that the largest parts of your life hang on absurdly small pegs: a missed train, a seat that happened to be free. None of them looked like anything at the time. This morning will be full of equally unpromising moments. Give one of them a second glance.'
    midday: Knowing how much can follow from a trifle may make it hard for you to choose a sandwich. Each option has descendants. Yet the turns that really mattered were mostly ones you never knew you were taking, which is a sort of holiday. The next small choice could be made lightly, since it is in disguise either way.
    evening: It will be years before anyone knows what today was the beginning of. You are likely to be the one who works it out, some night, following a thread back to this unremarkable date. Have a guess in advance, for the pleasure of being wrong. Which small thing since this morning might turn out to have mattered?
  - id: reflective-07
    theme: The listener in your head
    morning: Much of your thinking may be addressed to someone. It could be an old teacher, a friend you have lost touch with or an interviewer who finds you fascinating. They have been hearing your side of things for years. When the commentary starts up this morning, turn round and see who is in the seat.
    midday: You have possibly spent part of today explaining yourself to a person who isn’t there and hasn’t asked. The explanation is getting very good. Meanwhile the original has gone on changing, somewhere, and might no longer hold the view you are answering. Consider how old your copy of them is.
    evening: An inward life has a small regular audience, and not all of its members were invited. Some got in years ago and have been sighing in the third row ever since. You do have some say over the seating. How would today sound, told to the kindest listener you have ever had?
  - id: reflective-08
    theme: The memory’s edit
    morning: By next month, nearly all of today will have been thrown away, and some editor in you will have kept four seconds for reasons of their own. You spend a good deal of time in that archive, so you know how odd the selection is. Try nominating a moment this morning, and see if it takes.
    midday: A memory that is often handled gets worn to the shape of the hand. Your most visited ones may by now be largely your own work, with better lighting and tighter dialogue. In a spare minute, take out a favourite and look at its edges. See if anything is there that you haven’t already told yourself.
    evening: You can be nostalgic for a time that you didn’t much enjoy, right down to the damp room and the terrible curtains. Distance seems to be where you see best. So stand well back from today, ten years or so, until its furniture looks quaint. What about it makes you ache a little from there?
  - id: reflective-09
    theme: Below the waterline
    morning: Of all that goes through your head this morning, perhaps a fiftieth will be said. The rest is the underside of the iceberg, where you do most of your living. It is easy to forget that other people can only see the tip. Notice the first time you answer “not much” when the truth is a great deal.
    midday: Sometimes you come out with a remark that is the last carriage of a very long train, and are surprised by the blank looks. You were there for the whole route, and they only saw it emerge from the tunnel. This afternoon, somebody might enjoy being told how you got there, stops included.
    evening: A number of things went unsaid by you today. Some were kept back wisely, some weren’t ready, and one or two were perfectly good and just missed their gap in the traffic. They are all still parked somewhere. If one could be let out before midnight, which would you wave through?
  - id: reflective-10
    theme: News from the neck down
    morning: It is possible that you think of your body mainly as the thing that carries your head to its appointments. It can be washed, dressed and halfway down the road before you look in. This morning, try arriving a bit earlier. The soles of the feet are a good place to start, having few opinions.
    midday: A thoughtful person can build an entire philosophy of disappointment on what turns out to be a missed lunch. The reasoning is often excellent. Before you trust any large conclusion reached around now, you might ask downstairs whether anybody is thirsty, stiff or too warm. They tend not to interrupt.
    evening: Your shoulders often know what you think some hours before you do. They go up at a certain name, or come down in a certain doorway, and wait for the rest of you to reason its way there. Go back through today by posture alone. What had your shoulders decided that you are only now hearing about?
  - id: reflective-11
    theme: Earlier editions
    morning: You have been several people by now, and unlike most of us you keep in touch with them. One was very sure about everything, and one had that haircut. They tend to turn up with comments. See which of your former selves is nearest the surface this morning, and what has brought them out.
    midday: Coming across something you wrote years ago can make you want to leave the country. The wince is really a measure of distance travelled, though it seldom feels like good news. That author had far less to go on than you do, and still got one or two things right. Could you name one?
    evening: The present you has a way of seeming like the final text, with all the earlier ones as drafts. But somebody further on is going to look back at tonight and find you touchingly young. You know how that reader thinks, better than anyone. What will they forgive at once?
  - id: reflective-12
    theme: Places to think
    morning: Certain thoughts can only be had in certain places. You may have one kind for running water and another for the top of a bus, and know them as an angler knows pools. One of the best could lie on your morning route between bed and door. Notice where you slow down and go glassy.
    midday: The middle of the day is poorly supplied with alcoves. Everything is lit and everyone can see you, and your thoughts may be circling with nowhere to land. People like you become expert in back corridors and the long way back from the tap. Work out where the nearest two minutes of cloister could be found.
    evening: A mind that needs still water to see into can go a whole day without getting any, and feel obscurely that it hasn’t been anywhere. Then some dull job with the hands comes along and everything clears. Where did you do your real thinking today? If it hasn’t happened yet, where would it like to?
