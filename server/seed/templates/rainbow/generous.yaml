entries:
  - id: generous-01
    theme: Who gets the first hour
    morning: 'Before you are fully awake, you may have done a round of everybody: who has something on today, who is running out of what. It is like a farmer listening to the sheds. There is one animal that tends to get missed. See how far into the morning you get before you do something that is only for you.'
    midday: Your own plan for today has possibly been standing aside since breakfast, saying “no, after you” to one small request at a time. It has lovely manners and may be there until dark. Can you still remember what it was? There could be a gap in the next hour through which it might be waved.
    evening: If today were a cake, you could say who had each slice, and you would have been glad to see them enjoy it. The cook traditionally gets whatever stuck to the tin. There is a bit of the day left now, and nobody has asked for it yet. What would you like it to be?
  - id: generous-02
    theme: Two kinds of yes
    morning: You have at least two ways of saying yes, and they sound identical from outside. One leaps out like a dog into a car. The other is fetched, with a smile, from some way down. Only you can tell which has been sent. When the first request comes today, feel for the difference.
    midday: “No problem” may be out of your mouth several times an hour, and mostly it is true. But people who care about you have no way of finding the times when it isn’t, since the label is the same. This afternoon you might try “I can, though it’s a bit of a squeeze”, and see how well they bear it.
    evening: Some giving leaves you with more than you had, and some leaves you staring into the fridge with no idea why. The size of the favour seems to have little to do with it. Go through what you did for people today. Which one would you happily get up and do again right now?
  - id: generous-03
    theme: Room for one more
    morning: Your idea of how many people fit round a table seems to be at odds with the manufacturer’s. There is always a stool somewhere, or a box. The same instinct makes you shift along benches and forward invitations. Watch for the first time today that you make yourself slightly smaller so that something else can be bigger.
    midday: A circle of people talking has a way of closing, with no ill will, like a pond freezing. You tend to be the one who steps back half a pace and turns it into a horseshoe. It is such a small movement that you may not know you do it. See if your feet get the chance this afternoon.
    evening: “Bring them along” has given you some wonderful evenings. It may also have disappointed the odd person who was hoping to have you to themselves, and could hardly say so. Being chosen alone is a present too. Who might like an hour of you with nobody else invited?
  - id: generous-04
    theme: Other currencies
    morning: 'You give in large, recognisable notes: meals, lifts, whole afternoons. Other people sometimes deal in coins so foreign that you could take them for buttons. One sends a picture of a bird, and another simply stays on the line. Look out this morning for something that may be a gift in its own country.'
    midday: It is natural to hand people what you would want yourself, and you would want plenty. But there are those for whom the handsomest present is to be left to get on, or to be asked for their opinion. Think of someone you will deal with this afternoon, and what counts as riches where they come from.
    evening: When you are usually the one who gives more, it is easy to conclude that not much is coming the other way. Yet a person with very little to spare may have handed you half of it today, and it would have looked tiny. What did you receive, once you allow for the exchange rate?
  - id: generous-05
    theme: Have you eaten?
    morning: In your dialect, “how are you?” often comes out as “have you had breakfast?” It is the same question, with the advantage that something can be done about it. You may know the likes and loathings of a dozen stomachs by heart. Notice who you first think of feeding today, in any sense.
    midday: It may be physically difficult for you to open a packet without pointing it at someone. Food eaten alone can seem to have a bit of its flavour missing. All the same, the person who makes sure that everybody has had lunch is often running on a crust. See that yours gets a plate, and possibly a chair.
    evening: For a guest you would warm the dish and find the nice glass. For yourself, there is a fair chance that it is something eaten over the sink. The two diners have much the same tastes. If you were the one expected tonight, what would be on the table?
  - id: generous-06
    theme: Here, let me show you
    morning: Asked how you did something, you are inclined to give away the whole recipe, including the bit that makes it work. It doesn’t seem to occur to you that you might be less needed afterwards. Watch for a chance today to save somebody the year it took you.
    midday: Doing it for them takes two minutes, and showing them takes twenty, most of it spent watching the wrong button being approached. The second is by far the larger present, and feels much less like one. When someone last brought you a difficulty, which of you ended up holding it?
    evening: The reward for teaching a person well is that they forget they were ever taught. They go about doing it as though born to it, and you may get a pang along with the pride. Who is managing beautifully without you tonight, thanks to you?
  - id: generous-07
    theme: No forwarding address
    morning: Most of what you give goes off like a message in a bottle. You lend the umbrella or put in the word, and never hear how it came out. You seem to keep throwing them in regardless. Something you do before noon today will have an ending that you don’t get to see. Wave it off.
    midday: A present, once given, may be put in a cupboard, and good advice may be thanked for and ignored. It can be hard to watch, when you chose it so carefully. You might find that a thread is still attached to something you handed over lately. Give it a small tug, just to learn where it is tied.
    evening: Somewhere, a person you have completely forgotten tells a story about you. You are “this stranger” or “someone I used to know”, and you turned up at the right moment with the thing. It took you ten minutes. Could anything you did today end up being told like that?
  - id: generous-08
    theme: A bit extra
    morning: Bakers used to add a thirteenth loaf to the dozen, and you would have made it fourteen. Asked for one suggestion, you send six, with notes. The extra is so habitual that the plain amount may look stingy to you. Notice this morning what was actually requested, and then what you were about to deliver.
    midday: A very large kindness can leave a person wondering how they will ever get level. You meant it to be a weight off, and they are standing there holding it. Sometimes a small one is easier to carry home. This afternoon, try giving exactly what was asked for, and watch whether anything at all is missing.
    evening: Going beyond what was needed is often pure high spirits, like a flourish under a signature. At other times it may be a way of making quite sure of your welcome. The two look alike once they are wrapped. Think of where you did more than was asked today. Which was inside?
  - id: generous-09
    theme: The front row
    morning: Every small venture needs one person who turns up, claps first and takes a leaflet. You have probably sat on a lot of hard chairs in that capacity. People remember for ever who came when there were only nine. Somebody you know is at the nine stage with something now. Think who, as you start the day.
    midday: Encouragement costs you so little that you may not realise how scarce it is. Plenty of people go from one year to the next without hearing “you’re good at this”. You could be somebody’s entire supply. The next person you praise is likely to keep the exact wording for years.
    evening: Those who do the cheering are not always known to have anything on themselves. You may have some small hope or project that you mention last, quickly, when people are already standing up. It could do with a front row as well. Whose face would you like to see there?
  - id: generous-10
    theme: Nobody’s job
    morning: Every shared place has jobs that belong to no one, and they seem to call to you in a voice that others can’t hear. The communal plant gets watered and the stray trolley gets walked home. Many people believe that these things happen naturally. Count how many times this morning you are nature.
    midday: When a volunteer is wanted, there follows a silence, and you may find it the most uncomfortable sound in the world. Others can sit in it like a warm bath. What would it be like to stay in until your fingers wrinkled? Somebody slower could be just on the point of being kind.
    evening: 'You appear to think of rather a lot of the world as partly yours to look after: the stairwell, the street, the mood of the group. It is tiring, but it may be why you feel at home in so many places. Which corner of the estate could get through tomorrow without you?'
  - id: generous-11
    theme: Rounding people up
    morning: You tend to round people up to the nearest good person. The late one was surely held up, and the rude one can’t have meant it. It is a kind of giving that never shows on any list. Notice the first allowance you make for somebody today, and how smoothly you supply their excuse.
    midday: People often behave a little better around someone who assumes that they will. You may have been going about for years in a small travelling patch of improved conduct, thinking that this is just what the world is like. Watch this afternoon for a person rising, with some surprise, to your opinion of them.
    evening: Second chances are something you seem to keep in bulk, and a few customers may be on their ninth. That is your own affair, and some of them will come good. It is only worth glancing at the shelf occasionally. When did you last take one down for your own use?
  - id: generous-12
    theme: Take it, it’s yours
    morning: It is risky to admire anything in your home, since the visitor may have to leave with it. Things seem to strike you as being on their way to whoever would like them most, and only resting with you. Look round this morning at what has stayed. There may be a reason why those never got offered.
    midday: “I’ve got one you can have” is a sentence that gives you a distinct physical pleasure, like a drawer closing flush. A spare thing has met a gap, and the world is slightly better organised. Some such match may suggest itself this afternoon. Before you make it, check that the thing is really spare.
    evening: 'Open-handed people are sometimes ashamed to find one thing that they don’t want to share: a certain pen, a walk, a friend. It can feel like discovering a locked room in your own house. But it may be where the rest is replenished from. What is yours alone, and did you get any of it today?'
