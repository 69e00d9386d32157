sets:
  - id: love-1
    index: 1
    title: The Lighthouse Post
    imageKeyByTrait:
      steady: lighthouse-letter
      curious: whale-pear-tree
      bold: paper-ship-arrival
      tender: bottled-storm
      playful: whale-pear-tree
      reflective: truthful-ink
      independent: harbour-fog
      generous: paper-ship-arrival
    questions:
      - id: love-1-paper-boat
        scenario: In this harbour, the post comes in on the tide. At dusk a paper boat drifts towards you with your name on its seal.
        imageKey: lighthouse-letter
        symbolism: The paper boat is the moment you learn that somebody has been thinking about you.
        choices:
          - id: love-1-paper-boat-wade
            label: Wade in and open the letter on the spot
            traits: [bold, curious]
            interpretation: When someone makes a move towards you, you may be halfway to them before you notice the cold.
            recollection: When the paper boat drifted into the harbour, you waded out in your shoes and read it standing in the sea.
          - id: love-1-paper-boat-carry
            label: Carry the letter somewhere quiet first
            traits: [reflective, independent]
            interpretation: The more a thing matters, the more you seem to want a closed door and time to take it in.
            recollection: When the paper boat came in with your name on it, you carried it somewhere quiet before you opened it.
          - id: love-1-paper-boat-scan
            label: Scan the sea for whoever sent the letter
            traits: [curious, reflective]
            interpretation: A kind word may interest you less than the person who thought of saying it.
            recollection: With a sealed letter bobbing at your feet, you looked straight past it and searched the horizon for the sender.
          - id: love-1-paper-boat-reply
            label: Fold a reply before you read the letter
            traits: [generous, playful]
            interpretation: Perhaps your first thought on being given anything is that the giver deserves something too.
            recollection: Before you had even broken the seal on the paper boat, you were folding another one to send back.
      - id: love-1-true-ink
        scenario: 'The letter is from the keeper of a far lighthouse: “Tell me about you.” Your ink glows, and will only write what is true.'
        imageKey: truthful-ink
        symbolism: The ink stands for the first true thing you let another person know about you.
        choices:
          - id: love-1-true-ink-day
            label: Describe your day, and again tomorrow
            traits: [steady, reflective]
            interpretation: You might prefer to be known in instalments, through ordinary days that add up.
            recollection: Given ink that could only tell the truth, you described your ordinary day and sat down to do the same tomorrow.
          - id: love-1-true-ink-seagull
            label: Confess your long feud with a seagull
            traits: [playful, bold]
            interpretation: Letting someone laugh at you may be your way of handing them the spare key.
            recollection: Asked by a distant lighthouse keeper for the truth about yourself, you led with your long feud with a seagull.
          - id: love-1-true-ink-hoping
            label: Admit you were hoping someone would write
            traits: [tender, bold]
            interpretation: You seem willing to let a person see how much their interest means.
            recollection: When the far keeper asked who you were, you admitted in glowing ink that you had been hoping for a letter.
          - id: love-1-true-ink-cove
            label: Draw the cove where you go to be alone
            traits: [independent, reflective]
            interpretation: To know you, a person may first have to meet the part that is happy without company.
            recollection: Invited to introduce yourself to the far keeper, you drew the cove where you go to be on your own.
      - id: love-1-pear-tree
        scenario: After a summer of letters, a whale surfaces by the quay with a parcel on its back. The keeper has sent you a whole pear tree.
        imageKey: whale-pear-tree
        symbolism: The pear tree is affection that arrives larger than you expected, and alive.
        choices:
          - id: love-1-pear-tree-ask
            label: Quiz the whale on what the keeper is like
            traits: [curious, playful]
            interpretation: You may enjoy the side of a person that only their neighbours get to see.
            recollection: When a whale delivered a pear tree, you kept it at the quay with questions about what the keeper was really like.
          - id: love-1-pear-tree-jam
            label: Send the whale back laden with jam
            traits: [generous, playful]
            interpretation: Being given a lot seems to make you want to give a little more than that.
            recollection: The keeper sent you a pear tree, and you sent the whale home low in the water with jam.
          - id: love-1-pear-tree-savour
            label: Eat the first pear alone on the rocks
            traits: [independent, steady]
            interpretation: You might feel closest to someone when you have room to enjoy them from a distance.
            recollection: You took the first pear from the keeper’s tree out to the rocks and ate it in your own good company.
          - id: love-1-pear-tree-sign
            label: Ask the whale where to sign for the tree
            traits: [playful, steady]
            interpretation: When a gesture is enormous, a bit of nonsense may be how you get your arms round it.
            recollection: Presented with an entire pear tree by a whale, you kept a straight face and asked where you were meant to sign.
      - id: love-1-fog
        scenario: In autumn a fog settles, thick enough to lean on. The far light goes dark, and for nine days the tide brings nothing.
        imageKey: harbour-fog
        symbolism: The fog is any silence from someone you care about, before you know its reason.
        choices:
          - id: love-1-fog-note
            label: Float out a note that needs no answer
            traits: [tender, generous]
            interpretation: In a silence, your first guess may be that the other person is having a hard time.
            recollection: After nine days of fog and no post, you floated out a note to say that it needed no answer.
          - id: love-1-fog-row
            label: Row straight out into the fog
            traits: [bold, independent]
            interpretation: You would perhaps rather arrive uninvited than sit at home with a question.
            recollection: When fog swallowed the far light and the letters stopped, you pushed a boat out and started rowing.
          - id: love-1-fog-lamp
            label: Light your lamp at the usual hour
            traits: [steady, independent]
            interpretation: You seem able to keep your half of a bond going while the other half is out of sight.
            recollection: Through nine days of fog, with nothing coming back across the water, you lit your lamp at the usual hour.
          - id: love-1-fog-reread
            label: Reread the keeper’s letters in order
            traits: [reflective, curious]
            interpretation: When words stop, you may go back to the earlier ones to hear what you missed.
            recollection: While the fog kept the post away, you laid out the keeper’s old letters and read them again from the beginning.
      - id: love-1-bottle
        scenario: At last a bottle washes up with a small, live storm inside. The label says, “Sorry. This is how I have been.”
        imageKey: bottled-storm
        symbolism: The bottled storm is someone trusting you with the mood they usually hide.
        choices:
          - id: love-1-bottle-umbrella
            label: Post the keeper a very small umbrella
            traits: [playful, tender]
            interpretation: You might use a joke to say that the worst of someone has not put you off.
            recollection: When the keeper owned up to a storm in a bottle, you replied by return of tide with a very small umbrella.
          - id: love-1-bottle-hold
            label: Hold the bottle until the storm settles
            traits: [tender, steady]
            interpretation: You may feel no hurry to mend a sadness, so long as it has company.
            recollection: You picked the keeper’s bottled storm off the sand and held it against your coat until the thunder stopped.
          - id: love-1-bottle-uncork
            label: Uncork the storm and stand in it
            traits: [bold, generous]
            interpretation: Perhaps you want people at full strength, even on the days when that means getting soaked.
            recollection: Handed a bottle with somebody else’s storm inside it, you pulled the cork and stood there in the rain.
          - id: love-1-bottle-listen
            label: Listen for what started the storm
            traits: [curious, tender]
            interpretation: Understanding how a person got here may be your way of sitting beside them.
            recollection: You put the keeper’s bottle to your ear and listened beneath the thunder for whatever had started it.
      - id: love-1-arrival
        scenario: One spring dawn, a ship folded from all your letters rounds the headland. The keeper is on deck, waving.
        imageKey: paper-ship-arrival
        symbolism: The ship is the point where someone you have imagined becomes someone who is here.
        choices:
          - id: love-1-arrival-cottage
            label: Offer the keeper the cottage next door
            traits: [independent, generous]
            interpretation: Your idea of very close may still include two front doors.
            recollection: When the keeper finally sailed in, you offered the cottage next door, with a short path between the two gates.
          - id: love-1-arrival-pier
            label: Wait on the pier, just where you promised
            traits: [steady, tender]
            interpretation: Being exactly who you said you were might be the best welcome you know.
            recollection: On the morning the paper ship came in, you were standing on the pier exactly where you had promised to be.
          - id: love-1-arrival-unsent
            label: Hand over the one letter you never sent
            traits: [reflective, bold]
            interpretation: What you hold back longest may be what you mean most.
            recollection: You met the keeper off the paper ship and handed over the one letter you had never managed to send.
          - id: love-1-arrival-breakfast
            label: Cook every dish the keeper ever mentioned
            traits: [generous, curious]
            interpretation: You seem to store up what people like, waiting for the day you can put it on the table.
            recollection: By the time the paper ship had docked, you were cooking every dish the keeper had mentioned in a year of letters.
  - id: love-2
    index: 2
    title: The Midnight Ballroom
    imageKeyByTrait:
      steady: midnight-hotel
      curious: mask-cloakroom
      bold: floating-waltz
      tender: memory-cloche
      playful: floating-waltz
      reflective: unmasking-clock
      independent: hotel-moths
      generous: midnight-hotel
    questions:
      - id: love-2-hotel
        scenario: For one night a year, a grand hotel stands on the lake. Tonight every window is lit, and the doorman knows your name.
        imageKey: midnight-hotel
        symbolism: The hotel is any room that might hold someone who will matter to you.
        choices:
          - id: love-2-hotel-revolve
            label: Take the revolving door round twice
            traits: [playful, curious]
            interpretation: You may find your people by doing something silly and seeing who smiles.
            recollection: Arriving at the grandest hotel that ever stood on a lake, you went round in the revolving door twice.
          - id: love-2-hotel-garden
            label: Slip in alone by the garden door
            traits: [independent, reflective]
            interpretation: You seem to like meeting people by your own route, before anyone can introduce you.
            recollection: Although the doorman of the midnight hotel knew your name, you went round the side and slipped in through the garden.
          - id: love-2-hotel-table
            label: Pick one table and settle in for the night
            traits: [steady, independent]
            interpretation: Perhaps you trust that the right people will come past if you stay in one place.
            recollection: In a hotel that would be gone by morning, you chose one table and settled in like a regular.
          - id: love-2-hotel-stairs
            label: Sweep up the middle of the grand stairs
            traits: [bold, playful]
            interpretation: If you are hoping to be noticed, you may see little point in pretending otherwise.
            recollection: On the one night the hotel stood on the lake, you walked in and took the grand stairs right up the middle.
      - id: love-2-masks
        scenario: The cloakroom takes your coat and your small talk. In return you may borrow a mask, and each has a habit of its own.
        imageKey: mask-cloakroom
        symbolism: The mask is the side of yourself that you send ahead to meet new people.
        choices:
          - id: love-2-masks-owl
            label: Wear the owl mask that asks questions
            traits: [curious, bold]
            interpretation: You might feel most at ease with a stranger once the subject is them.
            recollection: At the cloakroom you traded your small talk for the owl mask, the one that cannot stop asking questions.
          - id: love-2-masks-deer
            label: Wear the deer mask that blushes
            traits: [tender, playful]
            interpretation: It may be a relief to you when your face says it first.
            recollection: Of all the masks in the hotel cloakroom, you chose the deer, knowing perfectly well that it blushed.
          - id: love-2-masks-sun
            label: Wear the sun mask that warms the room
            traits: [generous, bold]
            interpretation: Making others comfortable could be how you get comfortable yourself.
            recollection: Offered any mask in the cloakroom, you took the sun, so that whoever stood near you would be warm.
          - id: love-2-masks-moon
            label: Wear the moon mask that listens
            traits: [reflective, independent]
            interpretation: You seem to get to know people a little before they know you have started.
            recollection: You went into the ballroom behind the moon mask, which says very little and hears nearly everything.
      - id: love-2-waltz
        scenario: A stranger in a fox mask offers you a hand. Three bars into the waltz, you notice that you have both left the floor.
        imageKey: floating-waltz
        symbolism: The rising waltz is the giddy stretch when you like someone faster than you can know them.
        choices:
          - id: love-2-waltz-spotlight
            label: Turn so the stranger catches the light
            traits: [generous, tender]
            interpretation: When you admire someone, you may want the whole room to see why.
            recollection: As the waltz lifted you both off the floor, you turned so that the light fell on the stranger.
          - id: love-2-waltz-lead
            label: Take the lead and aim for the chandelier
            traits: [bold, playful]
            interpretation: Once a feeling has lifted you, you might want to find out how high it goes.
            recollection: Finding that the waltz had left the floor, you took the lead and steered for the chandelier.
          - id: love-2-waltz-learn
            label: Ask the stranger to teach you that step
            traits: [curious, generous]
            interpretation: Part of anyone’s charm, for you, may be what they know that you do not.
            recollection: Several feet above the ballroom floor, you asked the stranger in the fox mask to show you how that step went.
          - id: love-2-waltz-count
            label: Keep count so neither of you falls
            traits: [steady, generous]
            interpretation: Even when swept away, some part of you seems to be looking after the landing.
            recollection: While the waltz carried you up towards the ceiling, you kept count under your breath so that nobody would fall.
      - id: love-2-supper
        scenario: At supper the waiter lifts a silver lid. There, tiny and lit, is a memory you have never told anyone. The stranger leans in.
        imageKey: memory-cloche
        symbolism: The dish is your past, turning up at the table sooner than you had planned.
        choices:
          - id: love-2-supper-look
            label: Study the memory before you explain it
            traits: [reflective, curious]
            interpretation: You may like to know what a story means to you before anyone else has a view.
            recollection: When your own memory was served at supper, you looked at it for a long time before you said a word.
          - id: love-2-supper-voices
            label: Narrate the memory, doing all the voices
            traits: [playful, generous]
            interpretation: Turning an old hurt into a good story might be how you make it safe to share.
            recollection: Served an untold memory under a silver lid, you performed it for the stranger and did all the voices.
          - id: love-2-supper-lid
            label: Smile, and put the lid back on the memory
            traits: [independent, steady]
            interpretation: You can perhaps like someone enormously and still keep a few things for yourself.
            recollection: When the waiter uncovered a memory you had never told, you smiled at the stranger and put the lid back on.
          - id: love-2-supper-ache
            label: Show the stranger the part that still aches
            traits: [tender, reflective]
            interpretation: You seem to feel that closeness starts where the polished version stops.
            recollection: With your memory lit up on a supper plate, you showed the stranger exactly which part of it still ached.
      - id: love-2-unmasking
        scenario: At five, the great clock holds its breath so that everyone can unmask. The stranger’s fingers are shaking on the ribbon.
        imageKey: unmasking-clock
        symbolism: The stopped clock is the pause in which someone decides whether to let you see them.
        choices:
          - id: love-2-unmasking-first
            label: Pull your own mask off first
            traits: [bold, tender]
            interpretation: Going first may be your way of making a risk smaller for the next person.
            recollection: When the clock stopped and the stranger’s fingers shook on the ribbon, you pulled your own mask off first.
          - id: love-2-unmasking-seen
            label: Tell the stranger what you already see
            traits: [reflective, tender]
            interpretation: You might reassure people by showing how closely you have been paying attention.
            recollection: Before the fox mask came off, you told the stranger what you had been noticing about them all night.
          - id: love-2-unmasking-curtain
            label: Screen the stranger with a curtain
            traits: [generous, steady]
            interpretation: Faced with someone’s nerves, you seem to look for something useful to do with your hands.
            recollection: At the unmasking, you held up a heavy curtain until your arms ached, so the stranger could do it unwatched.
          - id: love-2-unmasking-swap
            label: Suggest the two of you swap masks
            traits: [playful, curious]
            interpretation: You may have a knack for changing the rules until a frightening thing becomes a game.
            recollection: With the whole ballroom unmasking and the stranger too nervous to begin, you suggested that the two of you swap.
      - id: love-2-dawn
        scenario: Dawn touches the roof, and the hotel begins to leave as a cloud of moths. You and the stranger stand on the last of the steps.
        imageKey: hotel-moths
        symbolism: The moths are the end of the first enchantment, when you find out what you want to keep.
        choices:
          - id: love-2-dawn-hand
            label: Hold hands until the last moth has gone
            traits: [tender, steady]
            interpretation: You would perhaps rather feel the whole of a goodbye than be spared any of it.
            recollection: As the hotel came apart into moths, you held the stranger’s hand until the very last one had gone.
          - id: love-2-dawn-book
            label: Book the same table for next year
            traits: [steady, bold]
            interpretation: When something is lovely, your instinct may be to make it a tradition.
            recollection: With the hotel already dissolving into the dawn, you caught the doorman and booked the same table for next year.
          - id: love-2-dawn-follow
            label: Follow the moths to see where they land
            traits: [curious, independent]
            interpretation: For you an ending may mostly be a way of finding out what happens next.
            recollection: When the hotel flew away at sunrise, you set off round the lake to see where the moths would land.
          - id: love-2-dawn-hum
            label: Walk home alone, humming the waltz
            traits: [independent, reflective]
            interpretation: A wonderful night might only feel like yours once you have had it to yourself.
            recollection: After the hotel had gone, you said good morning to the stranger and walked home alone, humming the waltz.
  - id: love-3
    index: 3
    title: A Balloon for Two
    imageKeyByTrait:
      steady: homesick-house
      curious: cloud-sheep
      bold: balloon-lift-off
      tender: snowy-basket
      playful: cloud-sheep
      reflective: star-ladder
      independent: balloon-lift-off
      generous: star-ladder
    questions:
      - id: love-3-lift-off
        scenario: You and someone dear are to spend a year crossing the cloud country. The balloon tugs at its rope. There is room for one more thing.
        imageKey: balloon-lift-off
        symbolism: The last thing packed is what you believe keeps two people going.
        choices:
          - id: love-3-lift-off-cake
            label: Pack your companion’s favourite cake
            traits: [generous, tender]
            interpretation: When you picture a long stretch together, you may think first of what the other person will miss.
            recollection: With room in the balloon for one more thing, you gave the space to your companion’s favourite cake.
          - id: love-3-lift-off-map
            label: Pack a blank map to fill in together
            traits: [curious, bold]
            interpretation: You might feel closest when neither of you knows what is round the corner.
            recollection: For a year in a balloon with someone dear, the last thing you packed was a completely blank map.
          - id: love-3-lift-off-logbook
            label: Pack a logbook for the long evenings
            traits: [reflective, steady]
            interpretation: Time with someone may feel unfinished to you until you have thought it over.
            recollection: Just before the balloon left the ground, you tucked in a logbook so that the days could be gone over later.
          - id: love-3-lift-off-kettle
            label: Pack the kettle you use every morning
            traits: [steady, generous]
            interpretation: One small daily habit could be all you need to make a home with someone anywhere.
            recollection: Setting off across the cloud country for a year, you made room in the basket for your everyday kettle.
      - id: love-3-becalmed
        scenario: Day forty, and no wind. Cloud sheep graze around the basket. You have both told all your stories, some of them twice.
        imageKey: cloud-sheep
        symbolism: The still air is the stretch when someone has become completely familiar.
        choices:
          - id: love-3-becalmed-borrow
            label: Borrow a cloud for an afternoon alone
            traits: [independent, playful]
            interpretation: A few hours apart may be how you get your appetite for someone back.
            recollection: On the fortieth windless day, you stepped out of the basket and borrowed a cloud for an afternoon by yourself.
          - id: love-3-becalmed-race
            label: Organise the first cloud sheep derby
            traits: [playful, bold]
            interpretation: You seem to treat boredom as raw material, best worked by two.
            recollection: Becalmed among the cloud sheep with every story told, you numbered the flock and announced a derby.
          - id: love-3-becalmed-burner
            label: Fire the burner and go and find a wind
            traits: [bold, curious]
            interpretation: When things go flat between you and someone, you may be the one who changes the altitude.
            recollection: When the wind dropped and the conversation went with it, you fired the burner and climbed in search of both.
          - id: love-3-becalmed-story
            label: Dig for one story you have never heard
            traits: [curious, steady]
            interpretation: Perhaps you doubt that anybody can really be known to the end.
            recollection: After forty days in one basket, you went digging for a story your companion had never told you.
      - id: love-3-quarrel
        scenario: You quarrel about who lost the teaspoon. It begins to snow, in the basket and nowhere else.
        imageKey: snowy-basket
        symbolism: The snow is the chill after a small argument that was about something larger.
        choices:
          - id: love-3-quarrel-brush
            label: Brush the snow off your companion
            traits: [tender, generous]
            interpretation: Even while cross, you may find it hard to watch the other person be cold.
            recollection: In the middle of the teaspoon quarrel, still cross, you reached over and brushed the snow from your companion’s shoulders.
          - id: love-3-quarrel-meaning
            label: Work out what the quarrel was really about
            traits: [reflective, independent]
            interpretation: You might find an argument hard to put down until you know its real subject.
            recollection: While snow filled the basket, you sat and worked out what the quarrel about the teaspoon had really been about.
          - id: love-3-quarrel-snowman
            label: Build a snowman of yourself, sulking
            traits: [playful, reflective]
            interpretation: Making fun of yourself could be the most sincere apology you have.
            recollection: When a quarrel made it snow in the basket, you built a small snowman of yourself in a sulk.
          - id: love-3-quarrel-out
            label: Have the quarrel out, snow and all
            traits: [bold, steady]
            interpretation: You seem to trust a bond more once it has survived some plain speaking.
            recollection: With snow settling on the pair of you, you turned round and had the teaspoon quarrel out properly.
      - id: love-3-homesick
        scenario: Your companion’s homesickness turns into a small house, hanging from the basket. The balloon sinks towards the peaks.
        imageKey: homesick-house
        symbolism: The hanging house is a weight that belongs to someone else and lowers you both.
        choices:
          - id: love-3-homesick-tend
            label: Tend the burner, night after night
            traits: [steady, independent]
            interpretation: Your answer to a long sadness may be to keep everything running until it lifts.
            recollection: When homesickness hung from the basket like a house, you sat up with the burner night after night.
          - id: love-3-homesick-luggage
            label: Throw your own luggage overboard
            traits: [generous, bold]
            interpretation: You might give up something of your own before it occurs to anyone to ask.
            recollection: As your companion’s homesickness dragged the balloon towards the peaks, you heaved your own luggage over the side.
          - id: love-3-homesick-close
            label: Sit close and let your companion miss home
            traits: [tender, reflective]
            interpretation: You seem able to let someone long for elsewhere without taking it as a slight.
            recollection: With the balloon sinking and the peaks coming up, you sat close and let your companion miss home.
          - id: love-3-homesick-tour
            label: Climb down for a tour of the little house
            traits: [curious, playful]
            interpretation: What a person misses may strike you as one of the best ways to know them.
            recollection: When your companion’s homesickness became a little house, you climbed down the rope and asked to see every room.
      - id: love-3-ladder
        scenario: In a town on a cloud, your companion is offered a winter’s work lighting the stars. The wind you wanted leaves tonight.
        imageKey: star-ladder
        symbolism: The ladder is a dream of theirs that does not happen to include you.
        choices:
          - id: love-3-ladder-come
            label: Ask your companion outright to come too
            traits: [bold, tender]
            interpretation: You may think people deserve to know what you want before they choose.
            recollection: When your companion was offered a winter among the stars, you said outright that you wanted them to come with you.
          - id: love-3-ladder-solo
            label: Fly on solo and swap stories in spring
            traits: [independent, curious]
            interpretation: Two people going different ways for a while might look to you like trust.
            recollection: You left your companion happily lighting stars, caught the wind alone and promised to swap stories in the spring.
          - id: love-3-ladder-stay
            label: Stay and hold your companion’s ladder
            traits: [generous, tender]
            interpretation: Seeing someone get their wish may please you as much as getting yours.
            recollection: You let your own wind leave without you and spent the winter holding a ladder under the stars.
          - id: love-3-ladder-walk
            label: Walk the cloud’s edge before you answer
            traits: [reflective, independent]
            interpretation: You seem to want an answer that will still be true in a month.
            recollection: Asked to choose between your wind and your companion’s stars, you walked the whole edge of the cloud before answering.
      - id: love-3-silk
        scenario: 'A year to the day, you stand together in a poppy field. The balloon sighs and lies down: an acre of silk, still warm.'
        imageKey: balloon-silk
        symbolism: The silk is a shared past, and what you make of it once the adventure is over.
        choices:
          - id: love-3-silk-pyjamas
            label: Sew two pairs of outrageous pyjamas
            traits: [playful, generous]
            interpretation: You may like your history best as a joke that only two people get.
            recollection: At the end of the year aloft, you turned the balloon into two pairs of outrageous striped pyjamas.
          - id: love-3-silk-patch
            label: Patch the balloon for its next flight
            traits: [steady, curious]
            interpretation: Looking after what has carried you might be your way of saying “again”.
            recollection: No sooner had the balloon lain down among the poppies than you were patching it for the next flight.
          - id: love-3-silk-kites
            label: Cut two kites, each with its own string
            traits: [independent, playful]
            interpretation: Perhaps your picture of love is two things flying separately in the same wind.
            recollection: From a year’s worth of balloon silk you cut two kites, and gave each a string of its own.
          - id: love-3-silk-quilt
            label: Make a quilt from the mended places
            traits: [tender, reflective]
            interpretation: The parts that tore and were repaired may be the ones you treasure.
            recollection: Out of a whole acre of balloon silk, you kept the mended places and made them into a quilt.
