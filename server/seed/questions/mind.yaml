sets:
  - id: mind-1
    index: 1
    title: The Remembering Lake
    imageKeyByTrait:
      steady: lake-autumn-oak
      curious: reminder-fish
      bold: tomorrow-storm
      tender: jetty-kite
      playful: heron-droplet
      reflective: lake-autumn-oak
      independent: bathing-moon
      generous: jetty-kite
    questions:
      - id: mind-1-autumn
        scenario: It is a summer morning in the forest, but the lake is running late. Its water still shows a moonlit night from last autumn.
        imageKey: lake-autumn-oak
        symbolism: The late reflection is whatever catches your attention by failing to match what you expected.
        choices:
          - id: mind-1-autumn-stone
            label: Drop in a pebble to see when it splashes
            traits: [curious, playful]
            interpretation: An oddity seems to hold your attention until you have found out how it works.
            recollection: Finding a lake that ran months behind the sky, you dropped in a pebble to learn when the splash would arrive.
          - id: mind-1-autumn-swim
            label: Dive in and swim through last autumn
            traits: [bold, curious]
            interpretation: You may understand a thing best once you are in it up to the neck.
            recollection: When the lake showed you last autumn on a summer morning, you dived straight in among the red leaves.
          - id: mind-1-autumn-recall
            label: Work out where you were that autumn night
            traits: [reflective, tender]
            interpretation: What you see outside probably sends you indoors, to look for the memory that goes with it.
            recollection: Seeing an old autumn night in the lake, you stood on the bank and worked out where you had spent it.
          - id: mind-1-autumn-wait
            label: Sit on the bank until the lake catches up
            traits: [steady, reflective]
            interpretation: You might be able to watch one slow thing for longer than most people can watch anything.
            recollection: On discovering that the lake was three seasons late, you found a dry place to sit and let it catch up.
      - id: mind-1-child
        scenario: You look down from the jetty. Your reflection is seven years old, and flying a kite you had forgotten you ever owned.
        imageKey: jetty-kite
        symbolism: The child in the water stands for the way you keep company with your own past.
        choices:
          - id: mind-1-child-race
            label: Race your younger self along the jetty
            traits: [playful, bold]
            interpretation: The past may be somewhere you go to play, and the seven-year-old still knows the rules.
            recollection: When your reflection turned out to be seven years old, you raced it to the end of the jetty and lost.
          - id: mind-1-child-wave
            label: Kneel and tell your younger self you remember
            traits: [tender, reflective]
            interpretation: Old feelings seem to reach you at full strength, and you meet them at their own height.
            recollection: Meeting your seven-year-old self in the water, you knelt down on the planks and said that you remembered.
          - id: mind-1-child-string
            label: Pass down more string for the child’s kite
            traits: [generous, playful]
            interpretation: Even in a memory, your eye may go first to what somebody could do with.
            recollection: You saw a child with your face flying a kite under the jetty, and you passed down some extra string.
          - id: mind-1-child-ask
            label: Ask your younger self what else you forgot
            traits: [curious, playful]
            interpretation: You might treat your own history as a place with plenty still to be dug up.
            recollection: Shown a forgotten kite by your own young reflection, you immediately asked what else had slipped your mind since then.
      - id: mind-1-fish
        scenario: You row out for some peace. Up come the fish, dozens of them, each carrying one small thing you meant to remember.
        imageKey: reminder-fish
        symbolism: The fish are the loose ends that surface the moment your mind has nothing else to do.
        choices:
          - id: mind-1-fish-row
            label: Row on to water the fish cannot find
            traits: [independent, bold]
            interpretation: You seem to regard your attention as your own property, with no public right of way.
            recollection: When the fish crowded round with all your forgotten errands, you rowed on until you had the water to yourself.
          - id: mind-1-fish-promises
            label: Net the fish that carry promises to others
            traits: [generous, steady]
            interpretation: The things you owe other people probably swim to the top of every list you make.
            recollection: Out of a whole shoal of things you had meant to remember, you netted the promises to other people first.
          - id: mind-1-fish-queue
            label: Take the fish one at a time, nearest first
            traits: [steady, independent]
            interpretation: A crowded head may settle for you as soon as it has been asked to form a queue.
            recollection: Surrounded by fish bearing reminders, you shipped your oars and dealt with them singly, beginning with the nearest.
          - id: mind-1-fish-song
            label: Teach the fish to sing your list in a round
            traits: [playful, generous]
            interpretation: Dull things might only stay in your head once they have been given a tune.
            recollection: Faced with a lake full of nagging fish, you divided them into sections and had them sing your errands as a round.
      - id: mind-1-heron
        scenario: A heron lifts one drop from the lake. Inside it, your most embarrassing moment is playing over and over, cake and all.
        imageKey: heron-droplet
        symbolism: The drop is the memory that comes back uninvited, long after everyone else has lost their copy.
        choices:
          - id: mind-1-heron-study
            label: Watch the blunder again, very slowly
            traits: [reflective, curious]
            interpretation: You may go back to an awkward moment until it has told you everything it knows.
            recollection: When the heron held up your most embarrassing moment in a drop of water, you asked to see it again, slower.
          - id: mind-1-heron-pop
            label: Burst the embarrassing memory with a finger
            traits: [bold, independent]
            interpretation: Once a thing is over, you seem willing to end the discussion, even with yourself.
            recollection: Offered an endless replay of an old blunder, you reached up to the heron’s beak and burst it with a finger.
          - id: mind-1-heron-commentary
            label: Give your old blunder a sports commentary
            traits: [playful, generous]
            interpretation: Perhaps a memory stops stinging for you at the point where it becomes material.
            recollection: As your worst moment with a cake played over and over, you supplied the heron with a full sporting commentary.
          - id: mind-1-heron-cup
            label: Cup the memory and forgive the person in it
            traits: [tender, reflective]
            interpretation: You might remember how hard you were trying as clearly as how badly it went.
            recollection: You took the drop that held your old embarrassment in both hands, and forgave the small, flustered person inside.
      - id: mind-1-storm
        scenario: By the far shore, the water runs ahead of time. The boathouse stands in sunshine, while its reflection is having tomorrow’s storm.
        imageKey: tomorrow-storm
        symbolism: Tomorrow’s storm stands for trouble you can picture well before you can do much about it.
        choices:
          - id: mind-1-storm-shutters
            label: Latch the boathouse shutters, then have tea
            traits: [steady, generous]
            interpretation: You seem able to turn a worry into a small job and consider it dealt with.
            recollection: Having seen tomorrow’s storm in the water, you latched every shutter on the boathouse and then sat down to tea.
          - id: mind-1-storm-sky
            label: Trust your own reading of the sky
            traits: [independent, steady]
            interpretation: A forecast may count for little with you until your own eyes have seconded it.
            recollection: Although the lake was forecasting thunder, you looked up, read the sky for yourself and went by that.
          - id: mind-1-storm-warn
            label: Row round and warn everyone on the shore
            traits: [generous, tender]
            interpretation: When you see something coming, your next thought is probably a list of who else it will reach.
            recollection: Given a day’s notice of a storm, you spent it rowing from door to door so that everybody else had notice too.
          - id: mind-1-storm-meet
            label: Row into tomorrow’s storm and get it done
            traits: [bold, curious]
            interpretation: You might find almost any trouble easier to have than to wait for.
            recollection: When tomorrow’s storm appeared in the lake, you rowed directly into it so as to have it over with today.
      - id: mind-1-moon
        scenario: At midnight the lake finally reaches the present. The moon climbs down for a soak, and there is nothing left to think about.
        imageKey: bathing-moon
        symbolism: The moon’s bath is rest, and what your mind chooses when nothing is being asked of it.
        choices:
          - id: mind-1-moon-listen
            label: Let the moonlight and frog song soak in
            traits: [tender, steady]
            interpretation: Rest may come to you through the senses, once there is nothing to brace against.
            recollection: On the night the moon came down to bathe, you lay still and let the light and the frog song soak in.
          - id: mind-1-moon-far-side
            label: Paddle round to see the back of the moon
            traits: [curious, bold]
            interpretation: A fresh thing to wonder about might refresh you more than an early night.
            recollection: With nothing left to think about and the moon in the lake, you paddled round for a look at its far side.
          - id: mind-1-moon-drift
            label: Sling a hammock where no one can find you
            traits: [independent, tender]
            interpretation: You probably come back to yourself fastest when nobody knows quite where you are.
            recollection: Once the lake had caught up with midnight, you slung a hammock in a spot that nobody else knew about.
          - id: mind-1-moon-day
            label: Drift back through the day from its start
            traits: [reflective, independent]
            interpretation: A day may not feel finished to you until you have been through it a second time.
            recollection: While the moon soaked in the shallows, you went back through the whole strange day, beginning with the morning.
  - id: mind-2
    index: 2
    title: The Overgrown Library
    imageKeyByTrait:
      steady: rooted-book
      curious: fact-orchard
      bold: library-dome-tree
      tender: question-fern
      playful: spectacled-bookworm
      reflective: rooted-book
      independent: library-dome-tree
      generous: tortoise-librarian
    questions:
      - id: mind-2-door
        scenario: You bring one question to the old library. The books have taken root since your last visit, and History has gone through the roof.
        imageKey: library-dome-tree
        symbolism: The wild library is any large subject on the day you first stand in front of it.
        choices:
          - id: mind-2-door-shelf
            label: Start at shelf A and clear a path inwards
            traits: [steady, reflective]
            interpretation: You seem to like knowledge laid in order, with each piece resting on the one before.
            recollection: At the door of a library gone to forest, you began with shelf A and cleared a path from there.
          - id: mind-2-door-window
            label: Find your own way in, round the back
            traits: [independent, curious]
            interpretation: You may learn best by a route that no teacher would have thought to set.
            recollection: Ignoring the front steps of the overgrown library, you went round the back and found an entrance of your own.
          - id: mind-2-door-vine
            label: Follow the oddest vine wherever it leads
            traits: [curious, playful]
            interpretation: The question you arrive with might be mainly an excuse for the ones you meet on the way.
            recollection: You came to the library with one question, then saw a peculiar vine and followed that through eleven rooms.
          - id: mind-2-door-climb
            label: Climb History and drop in through the dome
            traits: [bold, independent]
            interpretation: You probably start with the hardest part and pick up the basics on the way down.
            recollection: Seeing that History had grown through the library roof, you climbed it and let yourself in by the dome.
      - id: mind-2-book
        scenario: The book you need has rooted itself to a desk. It is still growing, and unfurls just one new page an hour.
        imageKey: rooted-book
        symbolism: The slow book stands for understanding that will not come any faster for being wanted.
        choices:
          - id: mind-2-book-guess
            label: Invent the next page, then see who was closer
            traits: [playful, curious]
            interpretation: A guess and a scoreboard may be all it takes to keep you interested in something slow.
            recollection: While the rooted book grew its next page, you made up a rival version and kept score between the two.
          - id: mind-2-book-reread
            label: Reread the first page until it deepens
            traits: [reflective, steady]
            interpretation: You might get more from one page read five times than from five read once.
            recollection: Given a book that grew one page an hour, you spent the hour rereading the page you already had.
          - id: mind-2-book-light
            label: Turn the growing book towards the light
            traits: [tender, generous]
            interpretation: You seem to sense that half-formed ideas bruise, and to handle them accordingly.
            recollection: When the book you needed was still only a seedling, you eased its desk round a little to face the light.
          - id: mind-2-book-hourly
            label: Come back on the hour for each new page
            traits: [steady, independent]
            interpretation: Small regular helpings are perhaps how you have learned everything you know well.
            recollection: Since the book would only unfurl a page an hour, you turned up on the hour, every hour, and read it.
      - id: mind-2-worm
        scenario: A bookworm the size of a sofa has eaten all of Philosophy. It peers over its spectacles and says your question is wrong.
        imageKey: spectacled-bookworm
        symbolism: The bookworm is the well-read voice that disagrees with you, and might have a point.
        choices:
          - id: mind-2-worm-debate
            label: Pull up a stool and argue with the worm
            traits: [bold, playful]
            interpretation: You may find out what you think by defending it against somebody large.
            recollection: Told by an enormous bookworm that your question was wrong, you pulled up a stool and argued the point.
          - id: mind-2-worm-help
            label: Help the worm put its case even better
            traits: [generous, tender]
            interpretation: You seem willing to lend your wits to anyone, including the other side.
            recollection: When the bookworm objected to your question, you helped it to phrase the objection far better than it had managed alone.
          - id: mind-2-worm-taste
            label: Ask the worm which thinker tasted best
            traits: [playful, curious]
            interpretation: A solemn argument might bring out your urge to find the silly door into it.
            recollection: Confronted by a worm that had eaten the whole of Philosophy, you enquired which of the great thinkers had tasted best.
          - id: mind-2-worm-why
            label: Get the worm to show you the right question
            traits: [curious, reflective]
            interpretation: Being told you are wrong may register with you chiefly as news.
            recollection: The bookworm declared that you were asking the wrong question, and you wanted very much to hear the right one.
      - id: mind-2-orchard
        scenario: In the Reference Room the facts are ripe. They drop from the shelves like pears, far more than anyone could carry home.
        imageKey: fact-orchard
        symbolism: The falling fruit is everything there is to know, and the problem of having only two hands.
        choices:
          - id: mind-2-orchard-basket
            label: Fill a basket with facts your friends would love
            traits: [generous, tender]
            interpretation: You probably read with several other people in mind, and remember things under their names.
            recollection: When ripe facts were falling from the shelves like pears, you filled a basket with the ones your friends would enjoy.
          - id: mind-2-orchard-bite
            label: Take one bite out of every kind of fact
            traits: [curious, playful]
            interpretation: Range may matter more to you than finishing, since anything could turn out to connect.
            recollection: Let loose in a room of ripe facts, you took a single bite out of every variety you could reach.
          - id: mind-2-orchard-one
            label: Choose one ripe fact and eat it to the core
            traits: [reflective, steady]
            interpretation: You might prefer knowing one thing all the way through to having heard of a hundred.
            recollection: With facts thudding down all round you, you chose just one and ate it slowly, right to the core.
          - id: mind-2-orchard-high
            label: Pick from the branch everyone else ignores
            traits: [independent, bold]
            interpretation: What everybody is talking about may lose some of its flavour for you on that account.
            recollection: In the orchard of the Reference Room, you walked past the windfalls and picked from a branch nobody else had touched.
      - id: mind-2-ending
        scenario: The librarian, a tortoise, brings the book you have trusted since childhood. Overnight it has sprouted a different ending.
        imageKey: tortoise-librarian
        symbolism: The new ending is the moment when something you have long believed turns out to have moved.
        choices:
          - id: mind-2-ending-press
            label: Press the old ending like a flower
            traits: [tender, reflective]
            interpretation: You can perhaps let go of a belief and still be grateful for the years it gave you.
            recollection: When your most trusted book sprouted a new ending, you pressed the old one like a flower and kept it.
          - id: mind-2-ending-write
            label: Write a third ending of your own
            traits: [independent, bold]
            interpretation: Offered two authorities, you may feel that there is room for one more.
            recollection: Shown two endings to the book you grew up on, you borrowed the tortoise’s pencil and wrote a third.
          - id: mind-2-ending-prune
            label: Prune off the old ending there and then
            traits: [bold, steady]
            interpretation: Once persuaded, you seem to change your mind all at once and without a funeral.
            recollection: The tortoise showed you that a favourite book had changed its ending, and you snipped off the old one on the spot.
          - id: mind-2-ending-compare
            label: Trace where the two endings part ways
            traits: [reflective, tender]
            interpretation: It may matter to you to know exactly where, and why, you came to think otherwise.
            recollection: Finding that a childhood book now ended differently, you leafed back to the very line where the two versions parted.
      - id: mind-2-cutting
        scenario: You never do find your answer, but the tortoise lends you a cutting. On your windowsill that night, it curls into a new question.
        imageKey: question-fern
        symbolism: The cutting stands for what you do not know yet, and the place you give it at home.
        choices:
          - id: mind-2-cutting-share
            label: Pot up cuttings for the whole street
            traits: [generous, bold]
            interpretation: A good question might improve, for you, with every person who takes one home.
            recollection: When your library cutting grew into a question, you potted up its offshoots and knocked on every door in the street with one.
          - id: mind-2-cutting-water
            label: Water the question every morning
            traits: [steady, generous]
            interpretation: You seem able to live beside an open question for years, on friendly terms.
            recollection: You came home from the library with a living question, and added it to the things you water each morning.
          - id: mind-2-cutting-bedside
            label: Bring the cutting in out of the draught
            traits: [tender, generous]
            interpretation: The questions you care about may feel less like puzzles than like things in your keeping.
            recollection: Noticing that the little question on your windowsill was shivering, you moved it somewhere out of the draught.
          - id: mind-2-cutting-hat
            label: Hang your hat on the question mark
            traits: [playful, independent]
            interpretation: Not knowing probably bothers you very little, provided you can get some fun out of it.
            recollection: When the tortoise’s cutting curled itself into a question mark, you found it was just the shape for hanging a hat on.
  - id: mind-3
    index: 3
    title: The Thinking Maze
    imageKeyByTrait:
      steady: circling-hedges
      curious: topiary-head-gate
      bold: hedge-lion
      tender: minotaur-tea
      playful: sprouting-signpost
      reflective: maze-lookout
      independent: topiary-head-gate
      generous: minotaur-tea
    questions:
      - id: mind-3-gate
        scenario: This maze rearranges itself to match your thoughts. You have only reached the gate, and the hedges are already shuffling.
        imageKey: topiary-head-gate
        symbolism: The gate is the start of a decision, when thinking about the problem begins to change its shape.
        choices:
          - id: mind-3-gate-flamingo
            label: Think of flamingos and watch the hedges try
            traits: [playful, curious]
            interpretation: You may loosen a problem by fooling with it before you make any attempt to solve it.
            recollection: On learning that the maze copied your thoughts, you thought hard about flamingos and watched the hedges do their best.
          - id: mind-3-gate-hand
            label: Keep one hand on the hedge and walk
            traits: [steady, independent]
            interpretation: A simple rule, faithfully kept, might be your answer to most complicated things.
            recollection: At the gate of a maze that would not keep still, you put one hand on the hedge and started walking.
          - id: mind-3-gate-test
            label: Test the hedges with one thought at a time
            traits: [curious, reflective]
            interpretation: Before choosing anything, you probably want to know what is connected to what.
            recollection: Before entering the thinking maze, you tried out a few thoughts on it to see which hedge each one moved.
          - id: mind-3-gate-map
            label: Leave the visitors’ map in its box
            traits: [independent, steady]
            interpretation: You seem to suspect that other people’s routes were drawn for other people’s heads.
            recollection: There were maps at the gate of the thinking maze, and you left them in their box for somebody else.
      - id: mind-3-signpost
        scenario: At the first fork stands a signpost. Each time you think of another option, it grows another arm. It is starting to creak.
        imageKey: sprouting-signpost
        symbolism: The signpost is the way that choices multiply for as long as you go on looking at them.
        choices:
          - id: mind-3-signpost-pull
            label: Take the path that feels warmest
            traits: [tender, independent]
            interpretation: Your feelings may have finished deciding while your reasons are still taking off their coats.
            recollection: Beneath a signpost with far too many arms, you shut your eyes and took the path that felt warmest.
          - id: mind-3-signpost-go
            label: Set off before the signpost grows again
            traits: [bold, playful]
            interpretation: You might think a fair choice made now is worth more than a perfect one on Thursday.
            recollection: As the signpost sprouted an arm for every option, you set off briskly before it could grow another.
          - id: mind-3-signpost-prop
            label: Prop up the signpost for the next walker
            traits: [generous, steady]
            interpretation: Even in the middle of your own dilemma, you seem to think of whoever will have it next.
            recollection: When the signpost began to creak under all your options, you stopped to prop it up for whoever came next.
          - id: mind-3-signpost-why
            label: Sit under the signs and recall why you came
            traits: [reflective, curious]
            interpretation: You may shorten a list of options by going back to what you wanted in the first place.
            recollection: With the signpost pointing everywhere at once, you sat down at its foot and asked yourself why you had come.
      - id: mind-3-circle
        scenario: One thought keeps coming back, so the path does too. You are now passing the same fountain for the fifth time.
        imageKey: circling-hedges
        symbolism: The circular path is the thought you go round and round without getting any nearer the middle.
        choices:
          - id: mind-3-circle-differences
            label: Look for what has changed at the fountain
            traits: [curious, playful]
            interpretation: Even a thought you have had five times might strike you as having one unexamined corner.
            recollection: Passing the same fountain for the fifth time, you began searching it for whatever had changed since the fourth.
          - id: mind-3-circle-finish
            label: Stop and hear the circling thought out
            traits: [reflective, tender]
            interpretation: You seem to assume that a thought keeps knocking because it has something to deliver.
            recollection: When one returning thought bent the path into a circle, you sat on the fountain’s rim and let it finish speaking.
          - id: mind-3-circle-laps
            label: Keep walking laps until the thought tires
            traits: [steady, tender]
            interpretation: Perhaps you trust your legs and a little time to settle what argument cannot.
            recollection: Caught on a path that kept returning to one fountain, you held your pace until the thought got tired first.
          - id: mind-3-circle-through
            label: Shoulder straight through the hedge
            traits: [bold, playful]
            interpretation: When thinking stops getting anywhere, you may do something abrupt just to change the facts.
            recollection: After five laps of the same fountain, you turned sharp left and went through the hedge with your shoulder.
      - id: mind-3-lion
        scenario: You think, “What if I have got this wrong?” The nearest hedge shakes itself, grows a mane and lies down across the path.
        imageKey: hedge-lion
        symbolism: The hedge lion is doubt, which grows to whatever size you happen to imagine it.
        choices:
          - id: mind-3-lion-stare
            label: Walk up and tell the lion to move
            traits: [bold, independent]
            interpretation: A doubt may shrink for you as soon as you have looked it in the face.
            recollection: When your doubt became a hedge lion and blocked the path, you walked up to its nose and told it to move.
          - id: mind-3-lion-poodle
            label: Reimagine the lion as a poodle
            traits: [playful, curious]
            interpretation: You might get the better of a fear by noticing how it would look with pompoms.
            recollection: Finding a lion of your own making across the path, you thought about poodles until it had pompoms.
          - id: mind-3-lion-around
            label: Leave the lion to it and cut your own path
            traits: [independent, reflective]
            interpretation: You seem able to hear a doubt out and still feel under no obligation to it.
            recollection: A leafy lion of doubt lay down in your way, so you left it the path and made yourself another.
          - id: mind-3-lion-stroke
            label: Stroke the lion and ask what it is guarding
            traits: [tender, generous]
            interpretation: Your doubts may look to you like signs of how much you care about the outcome.
            recollection: You stroked the mane of the lion that your doubts had grown, and asked what it was trying to protect.
      - id: mind-3-minotaur
        scenario: Near the centre sits a minotaur with two teapots. He has been deciding between them for three hundred years, and asks what you think.
        imageKey: minotaur-tea
        symbolism: The minotaur is somebody else’s dilemma, which tends to show how you really believe choices get made.
        choices:
          - id: mind-3-minotaur-talk
            label: Stay and talk the minotaur through both teas
            traits: [generous, reflective]
            interpretation: You may give another person’s small dilemma the full use of your brain.
            recollection: Meeting a minotaur who could not choose between two teapots, you sat down and went through the merits of each with him.
          - id: mind-3-minotaur-rota
            label: Suggest one teapot today, the other tomorrow
            traits: [steady, generous]
            interpretation: You probably like to turn one large decision into an arrangement that can be lived with.
            recollection: You ended three centuries of dithering by suggesting that the minotaur have one teapot today and the other tomorrow.
          - id: mind-3-minotaur-glance
            label: Notice which teapot the minotaur glances at
            traits: [tender, generous]
            interpretation: You might believe that most people have already chosen, and only want it noticed kindly.
            recollection: While the minotaur listed his reasons, you watched his eyes and saw which teapot he had wanted all along.
          - id: mind-3-minotaur-blend
            label: Pour both teas at once and name the blend
            traits: [playful, bold]
            interpretation: Given two options, you seem to go looking for the cheeky third.
            recollection: Asked by a minotaur to choose between two teapots, you poured from both at once and named the blend after him.
      - id: mind-3-lookout
        scenario: From the tower at the centre, you see the whole maze by night. Every path you did not take is lit with little lanterns.
        imageKey: maze-lookout
        symbolism: The lanterns are the choices you passed over, as they look once the deciding is done.
        choices:
          - id: mind-3-lookout-trace
            label: Trace the turns that brought you to the tower
            traits: [reflective, tender]
            interpretation: A decision may be complete for you only when you understand how you came to make it.
            recollection: From the tower at the heart of the maze, you traced your whole route back to the gate, turn by turn.
          - id: mind-3-lookout-call
            label: Call directions to those still in the maze
            traits: [generous, bold]
            interpretation: Whatever you have worked out seems to strike you as wasted until somebody else can use it.
            recollection: Having reached the tower, you leaned over the rail and called out directions to everyone still among the hedges.
          - id: mind-3-lookout-stars
            label: Turn from the lanterns and watch the stars
            traits: [independent, steady]
            interpretation: Once you have chosen, you might feel little need to compare your life with its alternatives.
            recollection: With every path you had not taken lit up below, you turned your back on them and looked at the stars.
          - id: mind-3-lookout-again
            label: Go back down and try a path you did not take
            traits: [curious, bold]
            interpretation: The option you passed over probably leaves you more intrigued than sorry.
            recollection: No sooner had you reached the centre of the maze than you went back down to see where the other paths led.
