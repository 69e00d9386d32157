sets:
  - id: family-1
    index: 1
    title: The House That Grows
    imageKeyByTrait:
      steady: growing-house
      curious: gossiping-taps
      bold: room-on-a-limb
      tender: room-on-a-limb
      playful: tuba-newcomer
      reflective: acorn-house
      independent: acorn-house
      generous: curling-table
    questions:
      - id: family-1-new-room
        scenario: This house grows a room for everyone who belongs in it. As you come up the path, a new one is budding on the roof. It has your curtains.
        imageKey: growing-house
        symbolism: The budding room is the discovery that some people have counted you in, whether or not you applied.
        choices:
          - id: family-1-new-room-climb
            label: Shin up the drainpipe and claim your room
            traits: [bold, playful]
            interpretation: Offered a place among people, you may take it whole and see about the formalities later.
            recollection: Seeing a room with your curtains budding on the roof, you skipped the front door and went up the drainpipe.
          - id: family-1-new-room-watch
            label: Sit on the gate and watch your room unfold
            traits: [reflective, independent]
            interpretation: Being counted in may be something you like to look at for a while before you use it.
            recollection: While the growing house put out a room for you, you sat on the gate and watched until the last slate had unfurled.
          - id: family-1-new-room-bread
            label: Go back for enough buns to feed the house
            traits: [generous, steady]
            interpretation: You might feel properly arrived only once you have put something on the table.
            recollection: Halfway up the path to a house that was growing you a room, you turned round and went back for buns.
          - id: family-1-new-room-roots
            label: Find out where the house’s roots go
            traits: [curious, bold]
            interpretation: Before settling among people, you seem to want to know how they came to be together.
            recollection: With your own room budding overhead, you set off across the garden to learn where the roots of the house went.
      - id: family-1-long-supper
        scenario: At supper the table puts out another leaf, then another, until it curls like a fern. A dozen people are talking at once.
        imageKey: curling-table
        symbolism: The table is everyone in one place, and the part you slip into when that happens.
        choices:
          - id: family-1-long-supper-whisper
            label: Start a silly whisper round the table
            traits: [playful, curious]
            interpretation: A full table may look to you like an instrument that somebody has left lying about.
            recollection: When the supper table curled up like a fern, you started a ridiculous whisper at one end and waited for it at the other.
          - id: family-1-long-supper-chair
            label: Take your usual chair and pass the potatoes
            traits: [steady, generous]
            interpretation: In the general din, you might be the fixed point by which the others find their seats.
            recollection: However far the supper table grew, you kept to your usual chair and saw that the potatoes went round.
          - id: family-1-long-supper-silent
            label: Sit by the one who has hardly said a word
            traits: [tender, curious]
            interpretation: The louder a gathering gets, the more clearly you seem to hear whoever has dropped out of it.
            recollection: With a dozen people talking at once, you carried your plate round the curling table to the one who had hardly spoken.
          - id: family-1-long-supper-stairs
            label: Eat on the stairs, just within earshot
            traits: [independent, reflective]
            interpretation: You may enjoy your people most from a spot where nobody expects you to keep up.
            recollection: As the table sprouted leaf after leaf, you took your supper to the stairs and enjoyed the uproar from there.
      - id: family-1-talking-pipes
        scenario: You tell one person your news, in confidence. By bath time it has got into the plumbing, and is bubbling out of every tap.
        imageKey: gossiping-taps
        symbolism: The plumbing is the way news travels among people who feel that your life is partly theirs.
        choices:
          - id: family-1-talking-pipes-listen
            label: Run a bath to hear what else the pipes know
            traits: [curious, playful]
            interpretation: Even when you are the subject, you might be more intrigued by the network than cross about the leak.
            recollection: On finding that your secret had got into the plumbing, you ran a deep bath to hear what else the pipes knew.
          - id: family-1-talking-pipes-stopcock
            label: Fit a stopcock to keep your news in your room
            traits: [independent, steady]
            interpretation: You seem to feel that being close to people leaves you the right to choose what they know.
            recollection: After your news came bubbling out of every tap in the house, you fitted a neat little stopcock outside your door.
          - id: family-1-talking-pipes-announce
            label: Announce your news properly from the landing
            traits: [bold, independent]
            interpretation: If they are going to discuss you anyway, you may prefer that they work from the original.
            recollection: Since the taps were already telling everyone your news, you went out on the landing and delivered it yourself.
          - id: family-1-talking-pipes-rumour
            label: Pour a much better rumour down the plughole
            traits: [playful, bold]
            interpretation: Perhaps you deal with an interested household by giving it something to be interested in.
            recollection: When the plumbing gave away your secret, you leaned over the plughole and fed it a far more exciting one.
      - id: family-1-far-room
        scenario: You have words with someone you have known for years. By nightfall their room has grown out on a limb, as far from yours as it can get.
        imageKey: room-on-a-limb
        symbolism: The far room is a falling-out with somebody who is still attached to the same house.
        choices:
          - id: family-1-far-room-cocoa
            label: Take the cocoa along as usual, quarrel or not
            traits: [steady, tender]
            interpretation: You might let an unbroken habit say that the quarrel has not changed who you are to each other.
            recollection: The night a quarrel sent someone’s room out on a limb, you took their cocoa along at ten, the same as ever.
          - id: family-1-far-room-knock
            label: Walk out along the branch and knock
            traits: [bold, tender]
            interpretation: A wobbly five minutes may bother you less than a household tiptoeing round a sulk.
            recollection: When a room grew away from yours after an argument, you walked out along the branch in the dark and knocked.
          - id: family-1-far-room-older
            label: Work out how old this quarrel really is
            traits: [reflective, curious]
            interpretation: You seem to suspect that most rows at home began long before the evening they broke out.
            recollection: Looking across at the room that had grown away from you, you traced the quarrel back through the years to where it started.
          - id: family-1-far-room-lamp
            label: Hang a lamp to light the way back from the quarrel
            traits: [tender, generous]
            interpretation: Even while you are cross, part of you may be worrying that the other person is cold.
            recollection: Though you were still smarting from the quarrel, you hung a lamp on the branch so that the other person could get back safely.
      - id: family-1-newcomer
        scenario: One wet night, somebody brings home a stranger with a tuba. The house thinks it over. Down by the skirting board, a tiny door sprouts.
        imageKey: tuba-newcomer
        symbolism: The stranger is anyone who joins your people late, and changes the sound of the place.
        choices:
          - id: family-1-newcomer-bed
            label: Lend the stranger your own bed for now
            traits: [generous, tender]
            interpretation: Your welcome tends to cost you something, and you may hardly notice that it has.
            recollection: A dripping stranger arrived whose room had barely sprouted, and you gave up your own bed until it was grown.
          - id: family-1-newcomer-lesson
            label: Ask the newcomer for a go on the tuba
            traits: [curious, playful]
            interpretation: A new person in the household may strike you as a whole new subject, delivered to the door.
            recollection: Before the newcomer had got their wet coat off, you were asking how the tuba worked and whether you could try it.
          - id: family-1-newcomer-space
            label: Nod hello and give the newcomer some room
            traits: [independent, reflective]
            interpretation: You might offer new arrivals what you would want yourself, which is an hour of not being looked at.
            recollection: While the whole house crowded down to inspect the stranger with the tuba, you nodded once and left them room to breathe.
          - id: family-1-newcomer-first-night
            label: Tell the stranger you were nervous here too
            traits: [tender, generous]
            interpretation: You seem to remember just how it feels to stand on the mat among people who all know each other.
            recollection: Seeing a stranger stuck on the doormat behind a tuba, you murmured that you had been nervous on your first night too.
      - id: family-1-acorn
        scenario: The day you move on, the house drops an acorn on your suitcase. Wherever you plant it, one part of the old place will come up.
        imageKey: acorn-house
        symbolism: The acorn is the piece of one home that you choose to carry into the next.
        choices:
          - id: family-1-acorn-window
            label: Grow the window seat where you used to think
            traits: [reflective, independent]
            interpretation: What you keep from a home may be the spot from which you came to understand it.
            recollection: Given an acorn that would grow one part of the old house, you chose the window seat where you used to think.
          - id: family-1-acorn-banister
            label: Grow the banister, for sliding purposes
            traits: [playful, bold]
            interpretation: A place might not feel like home to you until something in it is being used improperly.
            recollection: Out of everything the house’s acorn could have grown for you, you picked the banister, purely for sliding down.
          - id: family-1-acorn-spare
            label: Grow the spare room before anything else
            traits: [generous, steady]
            interpretation: Your idea of a place of your own seems to have somebody else staying in it.
            recollection: You planted the house’s parting acorn and asked it for the spare room, before you had anywhere to sleep yourself.
          - id: family-1-acorn-stair
            label: Grow the old house’s third stair, creak and all
            traits: [steady, reflective]
            interpretation: Home, for you, may be a small thing that can be relied on to happen every time.
            recollection: When the house gave you an acorn to take away, you grew the third stair from it, with the creak exactly as it was.
  - id: family-2
    index: 2
    title: The Tortoise Caravan
    imageKeyByTrait:
      steady: tortoise-caravan
      curious: giant-strawberry
      bold: lake-crossing
      tender: shell-in-the-rain
      playful: giant-strawberry
      reflective: star-on-a-rod
      independent: tortoise-hatchling
      generous: tortoise-caravan
    questions:
      - id: family-2-setting-off
        scenario: Every spring, your household rides to the summer hills on a giant tortoise. She has just stood up, and nobody has finished packing.
        imageKey: tortoise-caravan
        symbolism: The setting-off is any upheaval at home, and the job you find yourself holding in it.
        choices:
          - id: family-2-setting-off-knots
            label: Count heads and check every knot twice
            traits: [steady, reflective]
            interpretation: When your people are all in motion, you may be the one who knows how many there ought to be.
            recollection: When the great tortoise stood up early, you went calmly round her shell, counting heads and checking every knot twice.
          - id: family-2-setting-off-commentary
            label: Commentate on the packing like a horse race
            traits: [playful, curious]
            interpretation: You might take the panic out of a morning by turning it into a sporting event.
            recollection: As the tortoise set off and the luggage began to slide, you gave a breathless racing commentary from the roof.
          - id: family-2-setting-off-luggage
            label: Haul up everyone’s luggage before your own
            traits: [generous, bold]
            interpretation: In a scramble, your own things seem to go to the back of the queue without being told.
            recollection: With the tortoise already on her feet, you hauled up everybody else’s luggage while your own sat in the grass.
          - id: family-2-setting-off-walk
            label: Shoulder your own bag and stroll alongside
            traits: [independent, curious]
            interpretation: Perhaps your contribution to a shared effort is to be one less thing to organise.
            recollection: While the household scrambled aboard the tortoise, you shouldered your one bag and strolled along beside her on your own feet.
      - id: family-2-strawberry
        scenario: Your people have always taken the west road. Today the tortoise smells a strawberry taller than a barn, due east, and everyone has a view.
        imageKey: giant-strawberry
        symbolism: The strawberry is whatever tempts a household away from how it has always done things.
        choices:
          - id: family-2-strawberry-why
            label: Ask who chose the west road, and why
            traits: [curious, reflective]
            interpretation: Told that something has always been so, you may want the name of the person who started it.
            recollection: When a giant strawberry lured the tortoise off the usual road, you asked who had picked that road in the first place.
          - id: family-2-strawberry-east
            label: Call out that this year you are going east
            traits: [bold, playful]
            interpretation: You seem willing to end a long household debate by being the one who can be blamed.
            recollection: While everyone argued beneath the enormous strawberry, you stood up on the shell and declared that this year you were going east.
          - id: family-2-strawberry-slice
            label: Pack some strawberry and keep to the road
            traits: [steady, generous]
            interpretation: You might allow a treat gladly, so long as everyone still ends up where they are expected.
            recollection: You cut the tortoise one large slice of the giant strawberry, then turned her back to the road your people had always taken.
          - id: family-2-strawberry-views
            label: Hear every view before you offer yours
            traits: [reflective, steady]
            interpretation: In a family debate you may speak last, having noticed what it is really about.
            recollection: During the great strawberry debate, you let every person on the tortoise have their say before you offered a word.
      - id: family-2-low-water
        scenario: Halfway over the lake, the tortoise is swimming very low. Something has to go overboard, and everything aboard is somebody’s treasure.
        imageKey: lake-crossing
        symbolism: The load is all that a household carries, and the question of who gives way when it is too much.
        choices:
          - id: family-2-low-water-own-bed
            label: Set your own bed adrift before anyone asks
            traits: [generous, tender]
            interpretation: When somebody has to go without, you may find it simplest for that to be you.
            recollection: When the tortoise swam too low in the lake, you slid your own bed into the water before anyone could be asked for theirs.
          - id: family-2-low-water-farewell
            label: Help each person say goodbye to one thing
            traits: [tender, reflective]
            interpretation: You seem to know that giving something up goes easier when another person admits it mattered.
            recollection: In the middle of the lake, you sat with each person in turn while they said goodbye to one heavy treasure.
          - id: family-2-low-water-bathtub
            label: Launch the bathtub and be towed along in it
            traits: [playful, independent]
            interpretation: You might get your people out of a hard choice by finding the ridiculous third option.
            recollection: To lighten the swimming tortoise, you launched the bathtub, climbed in and had yourself towed across the rest of the lake.
          - id: family-2-low-water-piano
            label: Point out that nobody ever plays the piano
            traits: [bold, independent]
            interpretation: Perhaps you are the one who names the burden that everybody has been too polite to question.
            recollection: With the water lapping at the doorstep, you said aloud that nobody on the tortoise had ever played the piano.
      - id: family-2-old-driver
        scenario: For fifty years the old driver has steered by dangling a star from a fishing rod. Tonight you notice that his arms are trembling.
        imageKey: star-on-a-rod
        symbolism: The heavy rod is the moment when a person you leaned on begins to lean on you.
        choices:
          - id: family-2-old-driver-beside
            label: Lean close so the driver can rest on you
            traits: [tender, generous]
            interpretation: You may look for the kind of help that lets a proud person go on feeling like themselves.
            recollection: Noticing the old driver’s arms tremble, you sat so close that he could rest the rod on your shoulder without mentioning it.
          - id: family-2-old-driver-teach
            label: Ask the driver how he first caught the star
            traits: [curious, tender]
            interpretation: As people get older, you might feel most keenly how much they know that nobody has asked about.
            recollection: The night the star grew heavy for the old driver, you asked him to tell you exactly how he had caught it.
          - id: family-2-old-driver-turn
            label: Tell the driver it is your turn to steer
            traits: [bold, steady]
            interpretation: You seem able to begin the conversation that the rest of the household has been putting off.
            recollection: When you saw the star shaking on its line, you told the old driver plainly that it was your turn to steer.
          - id: family-2-old-driver-nights
            label: Take over the driver’s coldest night shifts
            traits: [generous, steady]
            interpretation: Seeing someone struggle, you may reach straight for the worst part of the job.
            recollection: Once the rod had become too much for the old driver, you took the coldest hours of every night and left him the sunsets.
      - id: family-2-tortoise-stops
        scenario: A day short of the hills, in the rain, the tortoise pulls in her legs and stops. In two hundred years, nobody has asked if she was tired.
        imageKey: shell-in-the-rain
        symbolism: The halt is what happens when whoever carries everyone cannot do it today.
        choices:
          - id: family-2-tortoise-stops-camp
            label: Get off the tortoise and pitch your own tent
            traits: [independent, bold]
            interpretation: You might show consideration by taking your weight off a person and managing for yourself.
            recollection: When the tired tortoise stopped in the rain, you climbed down off her back and pitched a tent of your own.
          - id: family-2-tortoise-stops-signs
            label: Think back to when the tortoise first slowed
            traits: [reflective, tender]
            interpretation: After something gives way, you seem to go back over the road for the signs that were there.
            recollection: Standing in the rain by the halted tortoise, you went back over the miles until you found where she had begun to slow.
          - id: family-2-tortoise-stops-thanks
            label: Crawl in and stroke the tortoise’s nose
            traits: [tender, generous]
            interpretation: The one who always copes may be the very one your heart goes out to.
            recollection: After the tortoise drew in her legs and gave up, you crawled in under the rim of her shell and stroked her nose.
          - id: family-2-tortoise-stops-supper
            label: Serve supper at six until she is ready
            traits: [steady, playful]
            interpretation: When the centre of things gives way, you might hold the day together by its mealtimes.
            recollection: For as long as the tortoise stayed in her shell, you put supper on at six as if this had been the plan.
      - id: family-2-hatchling
        scenario: In the summer hills an egg hatches. Out plods a tortoise with one small room on its back. It looks the household over and picks you.
        imageKey: tortoise-hatchling
        symbolism: The hatchling is your own life, and how near to the others you would like it to walk.
        choices:
          - id: family-2-hatchling-race
            label: Challenge the household to a very slow race
            traits: [playful, bold]
            interpretation: Going your own way may be, for you, mostly a chance to have someone to wave at.
            recollection: Chosen by a newly hatched tortoise, you at once challenged the whole household to the slowest race ever run.
          - id: family-2-hatchling-valley
            label: Ride the hatchling to a valley of your own
            traits: [independent, curious]
            interpretation: You seem to trust that people stay yours when there is a hill in between.
            recollection: When a hatchling with one small room picked you, you rode it over the hill to a valley of your own.
          - id: family-2-hatchling-pack
            label: Think over what your hatchling will carry
            traits: [reflective, independent]
            interpretation: Having seen what a household can pile up, you may want to choose your own load with care.
            recollection: You spent a whole summer beside your hatchling, deciding which of the household’s things it would carry and which it would be spared.
          - id: family-2-hatchling-lead
            label: See where the hatchling heads by itself
            traits: [curious, playful]
            interpretation: You might be keen to learn what you turn into when nobody has told you the route.
            recollection: Given a small tortoise of your own, you dropped the reins to find out where it would go if nobody told it.
  - id: family-3
    index: 3
    title: The Snow Globe Attic
    imageKeyByTrait:
      steady: attic-snow-globe
      curious: sledge-shadow
      bold: parlour-mammoth
      tender: sledge-shadow
      playful: rising-pudding
      reflective: attic-snow-globe
      independent: glowing-footprints
      generous: photograph-gap
    questions:
      - id: family-3-globe
        scenario: In the attic is a snow globe holding one winter from your people’s past, before your time. The chimney is smoking. A door opens in the base.
        imageKey: attic-snow-globe
        symbolism: The globe is the part of your story that happened before you came into it.
        choices:
          - id: family-3-globe-settle
            label: Let the snow settle and look for a while
            traits: [reflective, independent]
            interpretation: You may like to see the past whole, from outside, before you let it close over your head.
            recollection: When you found a long-ago winter under glass in the attic, you let every flake settle before you went any nearer.
          - id: family-3-globe-stride
            label: Stride into that winter without a coat
            traits: [bold, playful]
            interpretation: Whatever is back there, you seem to prefer meeting it to hearing about it.
            recollection: A door opened in the base of the snow globe, and you strode into that old winter without stopping for a coat.
          - id: family-3-globe-label
            label: Turn the globe over and look for a date
            traits: [curious, reflective]
            interpretation: Handed a piece of family history, you might begin by checking the underside.
            recollection: Faced with a snow globe whose chimney was really smoking, you turned it upside down in search of a date.
          - id: family-3-globe-wool
            label: Tie wool to a rafter before you go in
            traits: [steady, independent]
            interpretation: You may be happy to visit the past so long as you are back in time for tea.
            recollection: Before stepping into the snow globe, you tied a length of wool to an attic rafter and tested the knot.
      - id: family-3-sledge
        scenario: Inside, someone you only ever knew as a grown-up is nine years old and towing a sledge. Their shadow is the age you remember.
        imageKey: sledge-shadow
        symbolism: The child is the person an elder was before they became a fixture in your life.
        choices:
          - id: family-3-sledge-scarf
            label: Tuck in the child’s scarf against the cold
            traits: [tender, reflective]
            interpretation: Knowing what lay ahead of someone may soften you, whatever they were like by the time you met.
            recollection: Meeting one of your elders at nine years old, and knowing what winters lay ahead, you bent down and tucked in their scarf.
          - id: family-3-sledge-snowball
            label: Get in the first snowball while you can
            traits: [playful, bold]
            interpretation: You might get on best with imposing people once you have found the nine-year-old in them.
            recollection: On discovering that a grown-up from your life was only nine in there, you seized your chance and threw the first snowball.
          - id: family-3-sledge-pull
            label: Pull the child’s sledge uphill all evening
            traits: [generous, steady]
            interpretation: Perhaps you like to give people what they went short of, even when the shortage was before your time.
            recollection: Inside the globe you met a child with an old person’s shadow, and pulled their sledge uphill as often as they liked.
          - id: family-3-sledge-ask
            label: Ask the child what they want to be
            traits: [curious, tender]
            interpretation: You seem to wonder about the lives your elders had in mind before they got the ones you saw.
            recollection: You crouched beside a nine-year-old whose whole future you knew, and asked what they were hoping to be.
      - id: family-3-footprints
        scenario: A line of footprints glows across the field, left by one of your people long ago. You try a boot in the first. It fits exactly.
        imageKey: glowing-footprints
        symbolism: The footprints are the ways you take after someone, without ever having agreed to.
        choices:
          - id: family-3-footprints-fresh
            label: Step off and make tracks in the fresh snow
            traits: [independent, bold]
            interpretation: A resemblance may be all the reason you need to try the other direction.
            recollection: Finding that the old footprints fitted your boots exactly, you stepped out of them and crossed the field through untouched snow.
          - id: family-3-footprints-tread
            label: Tread the old prints firm for those to come
            traits: [steady, generous]
            interpretation: You might take comfort in being one of a line, with somebody ahead and somebody to come.
            recollection: You followed the glowing footprints across the field, treading each one firm for whoever might come along after you.
          - id: family-3-footprints-pause
            label: Stand where the footprints once hesitated
            traits: [reflective, curious]
            interpretation: You seem less interested in where your people went than in what they nearly did.
            recollection: Partway along the glowing footprints you found a place where their maker had hesitated, and you stood there a good while.
          - id: family-3-footprints-walk
            label: Do the walk that goes with the footprints
            traits: [playful, curious]
            interpretation: Catching an inherited habit in yourself, you may be inclined to work it up into an impression.
            recollection: As soon as your boots fitted the old footprints, you began doing the walk that went with them, elbows and all.
      - id: family-3-pudding
        scenario: In the kitchen, the sacred family pudding is being made for the very first time. It is plainly an accident, and it is still rising.
        imageKey: rising-pudding
        symbolism: The pudding is any tradition that began as somebody doing their best on a bad afternoon.
        choices:
          - id: family-3-pudding-same
            label: Vow to keep making the pudding just as wrong
            traits: [steady, tender]
            interpretation: For you, a custom may earn its place by being kept, however it happened to start.
            recollection: Having seen that the sacred pudding began as a blunder, you resolved to go on making precisely the same blunder every year.
          - id: family-3-pudding-street
            label: Carry bowls of pudding to the whole street
            traits: [generous, playful]
            interpretation: A tradition might only make sense to you once it is feeding people from outside.
            recollection: As the first family pudding rose towards the ceiling, you fetched every bowl in the house and served the whole street.
          - id: family-3-pudding-pepper
            label: Slip one more odd ingredient into history
            traits: [playful, curious]
            interpretation: You seem to regard customs as unfinished, and yourself as qualified to continue them.
            recollection: Present at the accidental birth of the family pudding, you waited until the cook’s back was turned and added something of your own.
          - id: family-3-pudding-free
            label: Decide you need never eat the pudding again
            traits: [independent, bold]
            interpretation: Learning how a rule began may be what frees you to leave it on the plate.
            recollection: Once you had watched the famous pudding happen by mistake, you cheerfully excused yourself from ever eating it again.
      - id: family-3-mammoth
        scenario: A woolly mammoth stands in the parlour, and nobody mentions it. They pass the tea underneath. Someone has put a lamp on it.
        imageKey: parlour-mammoth
        symbolism: The mammoth is the subject that a family arranges its furniture around.
        choices:
          - id: family-3-mammoth-name
            label: Remark loudly that there is a mammoth
            traits: [bold, generous]
            interpretation: You may feel that a room gets bigger the moment somebody says what is in it.
            recollection: In a parlour where everyone was passing the tea under a mammoth, you remarked in a carrying voice that there was a mammoth.
          - id: family-3-mammoth-cook
            label: Ask the cook when the mammoth moved in
            traits: [curious, steady]
            interpretation: Where there is a silence, you might go looking for the one person who will tell you its history.
            recollection: Since nobody in the parlour would mention the mammoth, you slipped out to ask the cook how long it had been there.
          - id: family-3-mammoth-brush
            label: Brush the dust from the poor mammoth’s coat
            traits: [tender, generous]
            interpretation: You seem to feel for the hurt that gets ignored, and for the people who could only cope by ignoring it.
            recollection: While the others took tea around the unmentioned mammoth, you stood beside it and brushed years of dust out of its coat.
          - id: family-3-mammoth-duck
            label: Notice that you already know when to duck
            traits: [reflective, independent]
            interpretation: Perhaps you can spot, in your own habits, the outline of things that nobody ever explained.
            recollection: Crossing the parlour, you ducked under the mammoth’s tusk without looking, and stopped to wonder where you had learned that.
      - id: family-3-photograph
        scenario: As the last flakes fall, everyone lines up for a photograph you have seen a hundred times. It has always had a gap in it, just your size.
        imageKey: photograph-gap
        symbolism: The gap is the place kept for you in an old story, and yours to use as you like.
        choices:
          - id: family-3-photograph-fetch
            label: Fetch everyone left out of the photograph
            traits: [generous, tender]
            interpretation: Given a place in the picture, you may wonder straight away how many more it could hold.
            recollection: Offered the gap in the old photograph, you ran and fetched the cook, the lodger and everybody else who had been left out.
          - id: family-3-photograph-camera
            label: Leave the gap and work the camera yourself
            traits: [independent, reflective]
            interpretation: You might belong most comfortably as the one who sees them all from a few steps away.
            recollection: When the old photograph turned out to have a gap your size, you left it open and went round behind the camera.
          - id: family-3-photograph-step
            label: Step into the gap and look at the lens
            traits: [bold, playful]
            interpretation: You seem ready to claim your place among your people, in the clothes you came in.
            recollection: You walked into the gap in that long-ago photograph, wearing your own modern clothes, and looked straight down the lens.
          - id: family-3-photograph-hand
            label: Hold the nearest hand until the flash
            traits: [tender, steady]
            interpretation: What you want from the past may be less a record than one moment of being close.
            recollection: As the last flakes fell and the photographer counted to three, you found the nearest cold hand and held on to it.
