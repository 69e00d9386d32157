sets:
  - id: career-1
    index: 1
    title: The Weather Works
    imageKeyByTrait:
      steady: cloud-loom
      curious: weather-works-hill
      bold: thunder-barrels
      tender: apprentice-cloud
      playful: june-snow
      reflective: bottled-morning
      independent: cloud-loom
      generous: june-snow
    questions:
      - id: career-1-first-shift
        scenario: The whistle blows at the hilltop factory where tomorrow’s weather is made. It is your first shift, and nobody meets you.
        imageKey: weather-works-hill
        symbolism: The unattended gate is any beginning that comes without instructions, and what you reach for in their place.
        choices:
          - id: career-1-first-shift-follow
            label: Follow the humming pipe to its source
            traits: [curious, bold]
            interpretation: You may feel at home in a place only once you have seen what drives it.
            recollection: On your first shift at the Weather Works, with nobody there to meet you, you followed a humming pipe to its source.
          - id: career-1-first-shift-handbook
            label: Read the rain handbook from page one
            traits: [steady, curious]
            interpretation: Perhaps you like to inherit what is already known before adding anything of your own.
            recollection: Left unmet at the gate of the Weather Works, you found the rain handbook and began at page one.
          - id: career-1-first-shift-controls
            label: Take the empty seat at the wind controls
            traits: [bold, steady]
            interpretation: You seem to treat a gap as an invitation, and expect to learn with your hands on the levers.
            recollection: Nobody came to show you round the Weather Works, so you took the empty seat at the wind controls.
          - id: career-1-first-shift-newcomer
            label: Befriend the other lost newcomer
            traits: [tender, playful]
            interpretation: Your own nerves might settle fastest while you are easing someone else’s.
            recollection: When nobody met you on your first shift at the Weather Works, you made friends with the other lost newcomer.
      - id: career-1-cloud-loom
        scenario: You are put on the cloud loom. The order is for four hundred plain clouds, all alike, and you have just finished the ninth.
        imageKey: cloud-loom
        symbolism: The loom stands for the repetitive middle of any work, and whatever keeps you there.
        choices:
          - id: career-1-cloud-loom-rethread
            label: Rethread the loom to suit your hands
            traits: [independent, bold]
            interpretation: A dull task may become bearable as soon as the method belongs to you.
            recollection: Faced with an order for four hundred identical clouds, you stopped and rethreaded the loom to suit your own hands.
          - id: career-1-cloud-loom-picture
            label: Picture where each cloud will end up
            traits: [reflective, tender]
            interpretation: You might need to see what a small task is part of before you can care about it.
            recollection: At the loom, with hundreds of plain clouds still to weave, you pictured where each of them would end up.
          - id: career-1-cloud-loom-rabbit
            label: Hide a rabbit in every tenth cloud
            traits: [playful, generous]
            interpretation: Perhaps you stay awake to routine by leaving something in it for a stranger to find.
            recollection: Asked to weave four hundred clouds exactly alike, you hid a rabbit in every tenth for somebody to spot.
          - id: career-1-cloud-loom-round
            label: Turn the order into a weaving party
            traits: [generous, playful]
            interpretation: Long work seems lighter to you when it gives everybody a reason to sit together.
            recollection: Given four hundred plain clouds to make, you pulled up more stools and turned the order into a weaving party.
      - id: career-1-june-snow
        scenario: Your sleeve catches a lever. Down in the valley, in the middle of June, it begins to snow on a single street.
        imageKey: june-snow
        symbolism: The snow is a mistake that other people can see, and your first move once it has landed.
        choices:
          - id: career-1-june-snow-announce
            label: Announce that the snow was your doing
            traits: [bold, independent]
            interpretation: You may prefer one hot minute of owning up to an afternoon of waiting to be found.
            recollection: When your sleeve sent snow down on a street in June, you told the whole factory that it was your doing.
          - id: career-1-june-snow-cocoa
            label: Take cocoa down to the snowy street
            traits: [generous, tender]
            interpretation: Your apologies might tend to arrive with something in their hands.
            recollection: After you made it snow in June by accident, you went down to the whitened street carrying cocoa for everyone.
          - id: career-1-june-snow-retrace
            label: Retrace how your sleeve met the lever
            traits: [reflective, steady]
            interpretation: A slip perhaps stops bothering you only when you can tell the story of how it happened.
            recollection: While your accidental snow fell on a June street, you retraced exactly how your sleeve had met the lever.
          - id: career-1-june-snow-thaw
            label: Thaw the street one degree at a time
            traits: [steady, reflective]
            interpretation: You seem to know that a hurried repair is how one mistake becomes two.
            recollection: Having snowed on one street in the middle of June, you thawed it out a single degree at a time.
      - id: career-1-apprentice
        scenario: 'An apprentice shows you a first attempt: a lopsided cloud that rains upwards. Inspection is in ten minutes.'
        imageKey: apprentice-cloud
        symbolism: The upward rain is someone else’s imperfect work, and what you do when your opinion matters to them.
        choices:
          - id: career-1-apprentice-praise
            label: Show the apprentice what went right
            traits: [tender, generous]
            interpretation: You may be looking after the second attempt, which depends on how the first is received.
            recollection: Handed a lopsided cloud that rained upwards, you showed the nervous apprentice everything that had gone right with it.
          - id: career-1-apprentice-umbrella
            label: Catch the upward rain in an umbrella
            traits: [playful, curious]
            interpretation: Perhaps a fault looks to you like a use that nobody has thought of yet.
            recollection: With ten minutes until inspection, you held an umbrella over the apprentice’s cloud and caught its upward rain.
          - id: career-1-apprentice-standard
            label: Judge the cloud by your own standard
            traits: [independent, steady]
            interpretation: You might trust your own measure of good work over whatever is on the inspector’s clipboard.
            recollection: When the apprentice brought you a cloud that rained upwards, you forgot the inspector and judged it by your own standard.
          - id: career-1-apprentice-why
            label: Work out why the rain falls upwards
            traits: [curious, reflective]
            interpretation: An odd result seems to interest you more than a correct one would have.
            recollection: The apprentice’s cloud rained upwards, and you spent the last minutes before inspection working out how it managed that.
      - id: career-1-thunder
        scenario: A thunderstorm promised for Friday is suddenly due tonight. Sixty barrels of thunder are still grumbling in the cellar.
        imageKey: thunder-barrels
        symbolism: The barrels are a deadline that has jumped forward, and who you become when time runs short.
        choices:
          - id: career-1-thunder-pace
            label: Set a barrel-rolling pace all can keep
            traits: [steady, generous]
            interpretation: Under pressure you may become the rhythm that other people work to.
            recollection: When Friday’s storm was suddenly due that night, you set a pace for rolling the thunder that everyone could keep.
          - id: career-1-thunder-hoist
            label: Ride the hoist up with ten barrels at once
            traits: [bold, playful]
            interpretation: A short deadline might be the thing that finally makes a task your size.
            recollection: With the storm brought forward and the thunder still in the cellar, you rode the hoist up with ten barrels at once.
          - id: career-1-thunder-heavy
            label: Take the heavy end of every barrel
            traits: [generous, bold]
            interpretation: In a rush you seem to look for the worst part, so that nobody else gets it.
            recollection: Sixty barrels of thunder had to leave the cellar in one evening, and you took the heavy end of each.
          - id: career-1-thunder-enough
            label: Consider how little thunder would do
            traits: [reflective, independent]
            interpretation: When everyone speeds up, perhaps you stop to ask what is really being asked for.
            recollection: As the others ran for sixty barrels of thunder, you stood and considered how few the storm could manage with.
      - id: career-1-own-morning
        scenario: The shift ends. By custom, you may bottle one morning of your own design, to be opened over the valley tomorrow.
        imageKey: bottled-morning
        symbolism: The jar holds the work you would do if nobody had ordered it.
        choices:
          - id: career-1-own-morning-breeze
            label: Bottle a breeze that swaps people’s hats
            traits: [playful, tender]
            interpretation: Left to yourself, you might measure a day’s work by who ended up laughing.
            recollection: Allowed to bottle one morning of your own, you made a breeze that would swap every hat in the valley.
          - id: career-1-own-morning-untried
            label: Mix a weather nobody has tried yet
            traits: [curious, independent]
            interpretation: Your idea of a reward may be the freedom to run an experiment.
            recollection: At the end of your shift, given an empty jar and a free hand, you mixed a weather nobody had tried.
          - id: career-1-own-morning-sun
            label: Make soft sun for someone’s hard day
            traits: [tender, reflective]
            interpretation: You perhaps do your finest work with one particular person in mind.
            recollection: Offered one morning to design as you pleased, you bottled soft sun for somebody with a hard day ahead.
          - id: career-1-own-morning-fog
            label: Brew the odd fog that only you love
            traits: [independent, curious]
            interpretation: It seems you can be proud of a thing without needing it to be popular.
            recollection: When the Weather Works let you bottle any morning at all, you brewed the odd fog that only you love.
  - id: career-2
    index: 2
    title: The Unfinished Map
    imageKeyByTrait:
      steady: pencil-bridge
      curious: canyon-blank-edge
      bold: inked-summit
      tender: surveyor-tent
      playful: spilt-ink-lake
      reflective: surveyor-tent
      independent: last-map-corner
      generous: pencil-bridge
    questions:
      - id: career-2-blank-edge
        scenario: The canyon stops where your map does, in plain white paper. Whatever you draw will appear. Your pencil is sharp.
        imageKey: canyon-blank-edge
        symbolism: The white paper is the part of your working life that nobody has planned for you.
        choices:
          - id: career-2-blank-edge-waterfall
            label: Start with a mile-high waterfall
            traits: [bold, playful]
            interpretation: You may find a large ambition easier to begin than a modest one.
            recollection: Where the canyon ran out into white paper, the first thing you drew was a waterfall a mile high.
          - id: career-2-blank-edge-mile
            label: Extend the trail by one measured mile
            traits: [steady, curious]
            interpretation: Perhaps your future grows most naturally from the place where you already stand.
            recollection: Handed a pencil that could make anything appear, you extended the canyon trail by one carefully measured mile.
          - id: career-2-blank-edge-road
            label: Draw a road wide enough for everyone
            traits: [generous, bold]
            interpretation: Your plans might feel worth making only when other people fit inside them.
            recollection: At the blank edge of the canyon, you began by drawing a road wide enough for the whole survey party.
          - id: career-2-blank-edge-cave
            label: Sketch a cave and see what is inside
            traits: [curious, independent]
            interpretation: You seem to choose a direction by how much of it you cannot yet predict.
            recollection: With all that white paper beyond the canyon to fill, you sketched a cave and went to see what was inside.
      - id: career-2-old-notebook
        scenario: In an empty tent you find the last surveyor’s notebook. A river she never finished drawing still trickles off the page.
        imageKey: surveyor-tent
        symbolism: The notebook is the path of those who went before you, and how much of it you take on.
        choices:
          - id: career-2-old-notebook-margins
            label: Ponder why the last surveyor stopped there
            traits: [reflective, tender]
            interpretation: You may learn more from where people turned back than from where they arrived.
            recollection: Finding the last surveyor’s notebook in her tent, you read all the margins to learn why she had stopped.
          - id: career-2-old-notebook-slide
            label: End the river in a public water slide
            traits: [playful, generous]
            interpretation: Perhaps you honour what you inherit by letting people enjoy it.
            recollection: You found a river that the last surveyor had left unfinished, and ended it in a water slide open to all.
          - id: career-2-old-notebook-fresh
            label: Shut the old notebook and open your own
            traits: [independent, bold]
            interpretation: Someone else’s plan, however good, might always feel like a borrowed coat.
            recollection: In the empty tent you shut the last surveyor’s notebook, river and all, and opened one of your own.
          - id: career-2-old-notebook-finish
            label: Finish the river as its maker hoped
            traits: [tender, reflective]
            interpretation: You seem to feel the person inside a piece of work, even after they have left it.
            recollection: A half-drawn river was trickling from the last surveyor’s notebook, and you finished it as she would have liked.
      - id: career-2-gorge
        scenario: Halfway over a gorge, on a bridge you are still drawing, you see your pencil is running out. The crew waits behind you.
        imageKey: pencil-bridge
        symbolism: The half-drawn bridge is a commitment that turns out to need more than you brought.
        choices:
          - id: career-2-gorge-test
            label: Test whether mud or tea can draw a bridge
            traits: [curious, reflective]
            interpretation: Running short might make you question what the work really depended on.
            recollection: When your pencil began to run out halfway over the gorge, you tested whether mud or tea would draw a bridge too.
          - id: career-2-gorge-planks
            label: Finish the bridge in small, sure planks
            traits: [steady, tender]
            interpretation: You may answer a shortage by making every remaining stroke count.
            recollection: Halfway across the gorge with very little pencil left, you drew small, sure planks all the way to the far side.
          - id: career-2-gorge-leap
            label: Leap the gorge with a rope for the crew
            traits: [bold, generous]
            interpretation: When the plan gives out, you seem willing to cover the difference with nerve.
            recollection: With the bridge half drawn and the pencil failing, you leapt the gap, carrying a rope for the others.
          - id: career-2-gorge-share
            label: Snap the pencil and share out the bits
            traits: [generous, playful]
            interpretation: Perhaps you believe that a little goes further in many hands.
            recollection: Down to your last inch of pencil above the gorge, you snapped it and shared the bits among the crew.
      - id: career-2-spilt-ink
        scenario: The mule knocks over the ink. Three weeks of your best mapping now lie at the bottom of a brand-new lake.
        imageKey: spilt-ink-lake
        symbolism: The lake is effort lost through nobody’s plan, and what you make of the place where it was.
        choices:
          - id: career-2-spilt-ink-mule
            label: Reassure the mule and its mortified owner
            traits: [tender, generous]
            interpretation: In a setback you may look first for whoever feels worst about it.
            recollection: When spilt ink drowned three weeks of your mapping, you went first to reassure the mule and its mortified owner.
          - id: career-2-spilt-ink-shore
            label: Walk the shore alone and pick a new way
            traits: [independent, reflective]
            interpretation: You might need to hear your own verdict on a loss before anyone offers theirs.
            recollection: After the ink made a lake of your best work, you walked its shore alone and picked a new way on.
          - id: career-2-spilt-ink-recall
            label: Recall which lost miles deserve redrawing
            traits: [reflective, steady]
            interpretation: Perhaps losing work shows you which parts of it you meant.
            recollection: With three weeks of mapping under a lake of ink, you sat recalling which of those miles deserved drawing again.
          - id: career-2-spilt-ink-dive
            label: Name the lake after the mule and dive in
            traits: [playful, bold]
            interpretation: You seem to recover by turning a disaster into a story while it is still wet.
            recollection: The mule turned your best mapping into a lake, so you named the water after the culprit and dived in.
      - id: career-2-rival-peak
        scenario: Overnight, a rival surveyor has drawn a mountain, with a staircase and a flag. Your whole crew is gazing up at it.
        imageKey: inked-summit
        symbolism: The mountain is another person’s success, standing where you cannot help seeing it.
        choices:
          - id: career-2-rival-peak-handrail
            label: Add a handrail to your rival’s stairs
            traits: [generous, steady]
            interpretation: You may care more that a good thing works than whose flag is on it.
            recollection: When a rival surveyor drew a whole mountain overnight, you went over and added a handrail to the stairs.
          - id: career-2-rival-peak-taller
            label: Draw a taller peak before breakfast
            traits: [bold, independent]
            interpretation: Another person’s triumph might reach you as news of what is possible.
            recollection: You woke to find a rival’s mountain towering over the camp, and had drawn a taller one before breakfast.
          - id: career-2-rival-peak-ask
            label: Ask your rival how the snow was done
            traits: [curious, tender]
            interpretation: Envy, in you, seems to turn rather quickly into questions about technique.
            recollection: While your crew gazed up at a rival’s new mountain, you went to ask how the snow had been done.
          - id: career-2-rival-peak-wonder
            label: Ask yourself if you even want a mountain
            traits: [reflective, curious]
            interpretation: Perhaps you check that an ambition is yours before you start to climb it.
            recollection: Standing under the mountain that your rival had drawn, you asked yourself whether you had ever wanted one.
      - id: career-2-last-corner
        scenario: The survey is done, and the map glows with lit windows. One corner, the size of a stamp, is left blank for you.
        imageKey: last-map-corner
        symbolism: The last corner is what you hope all the work will have been for.
        choices:
          - id: career-2-last-corner-door
            label: Draw a trapdoor to who knows where
            traits: [playful, curious]
            interpretation: You may like an ending best when it has a way out into more mischief.
            recollection: Given the last blank corner of the map for yourself, you drew a trapdoor with no idea where it led.
          - id: career-2-last-corner-porch
            label: Draw a porch where the tired crew can rest
            traits: [tender, steady]
            interpretation: Success might look to you like everyone home, with their boots off.
            recollection: In the one corner of the map that was left for you, you drew a porch where the tired crew could rest.
          - id: career-2-last-corner-workshop
            label: Draw a workshop to keep the map true
            traits: [steady, independent]
            interpretation: Perhaps looking after a finished thing pleases you as much as making it.
            recollection: When the survey was over, you used your own corner of the map for a workshop to keep it true.
          - id: career-2-last-corner-island
            label: Draw an island with one hammock
            traits: [independent, playful]
            interpretation: It may be that you work towards days that answer to nobody.
            recollection: The finished map had one small corner saved for you, and you filled it with an island and a single hammock.
  - id: career-3
    index: 3
    title: The Circus Without a Master
    imageKeyByTrait:
      steady: big-top-gale
      curious: circus-cannon
      bold: ringmaster-hat
      tender: acrobat-aloft
      playful: circus-cannon
      reflective: circus-last-bow
      independent: circus-high-wire
      generous: big-top-gale
    questions:
      - id: career-3-empty-hat
        scenario: The circus opens tomorrow and the ringmaster has gone. His top hat still hovers over the ring, looking for a head.
        imageKey: ringmaster-hat
        symbolism: The hat is authority that nobody has been given, and how near to it you like to stand.
        choices:
          - id: career-3-empty-hat-wear
            label: Put on the top hat and call a rehearsal
            traits: [bold, steady]
            interpretation: You may find being in charge less tiring than watching nobody be.
            recollection: When the ringmaster vanished and left his hat hovering over the ring, you put it on and called a rehearsal.
          - id: career-3-empty-hat-nominate
            label: Steer the top hat to someone overlooked
            traits: [generous, bold]
            interpretation: Perhaps your favourite use of influence is getting another person their chance.
            recollection: The ringmaster’s hat was looking for a head, and you steered it towards somebody the circus had always overlooked.
          - id: career-3-empty-hat-watch
            label: Watch who the troupe turns to first
            traits: [reflective, curious]
            interpretation: You seem to look for where the trust already lies, whoever has the title.
            recollection: While the ringmaster’s empty hat hung over the ring, you watched to see who the troupe would turn to first.
          - id: career-3-empty-hat-turns
            label: Give everyone a silly turn in the hat
            traits: [playful, tender]
            interpretation: You might take the fright out of a big role by making it something to try on.
            recollection: With the ringmaster gone and everybody frightened of his hat, you gave the whole troupe a silly turn in it.
      - id: career-3-quarrel
        scenario: Every act wants to go on last. The human cannonball is sulking in mid-air and will not land until it is settled.
        imageKey: circus-cannon
        symbolism: The stalled flight is a group stuck on who matters most, and your way of getting it moving.
        choices:
          - id: career-3-quarrel-ladder
            label: Climb up and hear the human cannonball out
            traits: [tender, steady]
            interpretation: You may suspect that most quarrels about order are about feeling valued.
            recollection: When the human cannonball sulked in mid-air over the running order, you climbed a ladder and heard the whole grievance.
          - id: career-3-quarrel-posters
            label: Search old posters for what worked before
            traits: [curious, independent]
            interpretation: While others trade opinions, you might slip away to find some evidence.
            recollection: As every act argued for the last spot, you searched the old circus posters for what had worked before.
          - id: career-3-quarrel-order
            label: Time each act and draw up a fair order
            traits: [steady, curious]
            interpretation: Perhaps you trust a clear method to cool what persuasion cannot.
            recollection: With the cannonball refusing to land, you timed every act in the circus and drew up a fair running order.
          - id: career-3-quarrel-practise
            label: Leave the quarrel and polish your act
            traits: [independent, reflective]
            interpretation: You seem to know which arguments are yours, and to count very few.
            recollection: While the troupe fought over who would go on last, you left them to it and polished your own act.
      - id: career-3-high-wire
        scenario: There is a gap in the programme, and your name is in it. A wire has been strung from the tent top to the moon.
        imageKey: circus-high-wire
        symbolism: The wire is being asked to do something in public before you feel qualified.
        choices:
          - id: career-3-high-wire-invent
            label: Skip the wire and invent your own act
            traits: [independent, playful]
            interpretation: You may accept a role gladly, provided you can rewrite it.
            recollection: Offered a wire that ran from the tent top to the moon, you skipped it and invented an act of your own.
          - id: career-3-high-wire-wobble
            label: Make wobbling the whole point of the act
            traits: [playful, curious]
            interpretation: Perhaps you get past inexperience by letting everybody in on it.
            recollection: Put down for the high wire with no training at all, you made wobbling the whole point of the act.
          - id: career-3-high-wire-step
            label: Step on the wire and head for the moon
            traits: [bold, independent]
            interpretation: You might expect readiness to turn up somewhere around the middle.
            recollection: You found your name in the circus programme, stepped straight on to the wire and headed for the moon.
          - id: career-3-high-wire-retired
            label: Invite the old acrobat who misses the wire
            traits: [tender, generous]
            interpretation: Even in your own big moment, you seem aware of who is watching from the side.
            recollection: Given a wire to the moon, you thought of the old acrobat who missed it, and asked them along.
      - id: career-3-gale
        scenario: At midnight a gale lifts the big top off the ground like a jellyfish. The troupe runs out in pyjamas and grabs the ropes.
        imageKey: big-top-gale
        symbolism: The flying tent is a crisis that belongs to everyone, and the part you take without being told.
        choices:
          - id: career-3-gale-anchor
            label: Hold the main rope for as long as it takes
            traits: [steady, generous]
            interpretation: In an emergency you may be the fixed point that others tie things to.
            recollection: When a midnight gale lifted the big top off the ground, you took the main rope and held it until morning.
          - id: career-3-gale-lull
            label: Stand back and count between the gusts
            traits: [reflective, independent]
            interpretation: You might help most by being the one person who is still looking.
            recollection: As the big top rose into the gale, you stood back from the ropes and counted the seconds between gusts.
          - id: career-3-gale-toast
            label: Keep the rope crews in toast and songs
            traits: [generous, playful]
            interpretation: Perhaps you see to the people who are seeing to the problem.
            recollection: On the night the tent nearly blew away, you kept every crew on the ropes supplied with toast and songs.
          - id: career-3-gale-climb
            label: Shin up a rope to see what came loose
            traits: [curious, bold]
            interpretation: You seem to head for the cause, even when it is the least comfortable place to be.
            recollection: With the big top floating overhead like a jellyfish, you shinned up a rope to see what had come loose.
      - id: career-3-stage-fright
        scenario: Opening night. The young trapeze star freezes on her perch, and the spotlight, out of sympathy, freezes too.
        imageKey: acrobat-aloft
        symbolism: The frozen spotlight is a teammate faltering in public, with the shared result at stake.
        choices:
          - id: career-3-stage-fright-trip
            label: Trip over a bucket to draw every eye
            traits: [playful, generous]
            interpretation: You may be happy to spend your dignity when somebody else needs a minute.
            recollection: When the trapeze star froze on opening night, you tripped over a bucket so that every eye would turn to you.
          - id: career-3-stage-fright-script
            label: Drop the script and start your own number
            traits: [independent, bold]
            interpretation: When a plan stalls, you might act on your own judgement before anyone confers.
            recollection: With the trapeze star and her spotlight both frozen, you dropped the script and started a number of your own.
          - id: career-3-stage-fright-count
            label: Count the trapeze star in, as rehearsed
            traits: [steady, tender]
            interpretation: Perhaps your way of reassuring people is to be exactly what they expected.
            recollection: The young trapeze star froze above a full house, and you counted her in exactly as you had in rehearsal.
          - id: career-3-stage-fright-perch
            label: Sit with the trapeze star until she is ready
            traits: [tender, reflective]
            interpretation: You seem able to let a whole room wait for the sake of one person.
            recollection: Seeing the trapeze star frozen on her perch, you climbed up and sat beside her until she was ready.
      - id: career-3-applause
        scenario: The show ends. The applause turns to gold petals as it falls, and the crowd is calling for whoever was in charge.
        imageKey: circus-last-bow
        symbolism: The petals are credit for shared work, and what you do when it comes your way.
        choices:
          - id: career-3-applause-riggers
            label: Bring the riggers out to take the bow
            traits: [generous, tender]
            interpretation: Praise may please you most as it passes through your hands to someone else.
            recollection: When the crowd called for whoever had been in charge, you brought out the riggers to take the bow.
          - id: career-3-applause-bow
            label: Bow low and promise a wilder show
            traits: [bold, playful]
            interpretation: You might hear applause as permission to attempt something larger.
            recollection: As the applause came down in gold petals, you bowed low and promised the crowd an even wilder show.
          - id: career-3-applause-crowd
            label: Ask the crowd which moment got them
            traits: [curious, reflective]
            interpretation: A success perhaps feels unfinished until you know why it worked.
            recollection: With the applause still falling on the ring, you went among the crowd asking which moment had got them.
          - id: career-3-applause-wings
            label: Take in the applause from the wings
            traits: [reflective, steady]
            interpretation: You seem to enjoy an achievement best from where you can see all of it.
            recollection: The crowd was calling for whoever had run the circus, and you stayed in the wings to take it all in.
