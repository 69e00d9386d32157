sets:
  - id: purpose-1
    index: 1
    title: The Door in the Dunes
    imageKeyByTrait:
      steady: caravan-shadows
      curious: dune-door
      bold: dune-door
      tender: flowering-footprints
      playful: retired-sphinx
      reflective: doormat-compass
      independent: doormat-compass
      generous: flowering-footprints
    questions:
      - id: purpose-1-door
        scenario: It is midnight in the desert. A door stands open on the sand with no wall around it, and on the other side it is morning.
        imageKey: dune-door
        symbolism: The door is the first suspicion that your life has room for something more.
        choices:
          - id: purpose-1-door-stride
            label: Stride through the door before it shuts
            traits: [bold, curious]
            interpretation: You may only find out whether a thing matters to you by being in the middle of it.
            recollection: When a door stood open in the midnight desert, you were through it before the hinges had time to reconsider.
          - id: purpose-1-door-circle
            label: Walk round to see the back of the door
            traits: [curious, playful]
            interpretation: Perhaps a thing you cannot explain is all the invitation you have ever needed.
            recollection: Offered a door with morning inside it, you first walked round to find out what it looked like from behind.
          - id: purpose-1-door-sit
            label: Sit on the doorstep, between night and day
            traits: [reflective, steady]
            interpretation: You seem to like knowing what you are leaving before you call anything a beginning.
            recollection: At the door in the dunes, you sat for a while on the step, with night on your back and morning on your knees.
          - id: purpose-1-door-wedge
            label: Wedge the door open for whoever is next
            traits: [generous, steady]
            interpretation: A chance may feel more real to you once somebody else can have it too.
            recollection: Finding a way out of the desert night, you stopped to wedge the door open for travellers you would never meet.
      - id: purpose-1-compass
        scenario: Beyond the door, the green hills are still days away. On the mat lies a compass with no north. It points at whatever you care about.
        imageKey: doormat-compass
        symbolism: The compass stands for the pull you feel before you can give a reason for it.
        choices:
          - id: purpose-1-compass-bearing
            label: Take one compass bearing and hold it
            traits: [steady, reflective]
            interpretation: Once you know what matters, you might see little point in asking again every morning.
            recollection: Given a compass that pointed at what you cared about, you took a single bearing and held it for days.
          - id: purpose-1-compass-home
            label: See if the needle points to anyone you miss
            traits: [tender, reflective]
            interpretation: Your sense of direction may have more faces in it than places.
            recollection: When you picked up the compass with no north, you watched to see whether it would swing towards someone you missed.
          - id: purpose-1-compass-lunch
            label: Test the compass on your sandwich
            traits: [playful, curious]
            interpretation: You may suspect that small pleasures belong on the same dial as great aims.
            recollection: Entrusted with a compass that knew what you cared about most, you promptly tried it out on your sandwich.
          - id: purpose-1-compass-guess
            label: Pick your way first, then check the needle
            traits: [independent, reflective]
            interpretation: Even good guidance might have to wait until you have heard your own opinion.
            recollection: You covered the desert compass with your hand, chose a direction yourself, and only then looked to see if it agreed.
      - id: purpose-1-caravan
        scenario: A caravan passes below your dune, very sure of its road. One camel’s shadow has come loose and is strolling off the other way.
        imageKey: caravan-shadows
        symbolism: The caravan is the route that everybody else appears to have agreed on.
        choices:
          - id: purpose-1-caravan-shadow
            label: Leave the road with the runaway shadow
            traits: [independent, playful]
            interpretation: A crowd heading one way may be what reminds you that there are others.
            recollection: When the whole caravan went one way and a loose shadow went the other, you fell into step with the shadow.
          - id: purpose-1-caravan-shade
            label: Lend the camel your own shadow
            traits: [generous, tender]
            interpretation: You might find your direction by noticing who is short of something you have.
            recollection: Seeing a camel left without a shadow in the middle of the desert, you unhooked your own and lent it out.
          - id: purpose-1-caravan-ask
            label: Ask each rider what they set out for
            traits: [curious, tender]
            interpretation: Other people’s reasons may be the way you try on lives without having to move house.
            recollection: You worked your way along the desert caravan, asking one rider after another what had made them set out.
          - id: purpose-1-caravan-pace
            label: Walk with the caravan from well to well
            traits: [steady, generous]
            interpretation: A well-worn road may strike you as evidence that it leads to water.
            recollection: When the caravan came by, you matched its pace and crossed the sand the old way, one well at a time.
      - id: purpose-1-mirage
        scenario: On the ninth day you reach the green hills. They are painted on an enormous cloth, and one corner is flapping in the wind.
        imageKey: painted-hills
        symbolism: The painted hills are a goal that turns out to be different from how it looked at a distance.
        choices:
          - id: purpose-1-mirage-pose
            label: Have a picnic under the painted hills
            traits: [playful, independent]
            interpretation: When a plan falls flat, you seem able to rescue the afternoon from it.
            recollection: On discovering that the green hills were only painted cloth, you spread out a picnic and admired the view regardless.
          - id: purpose-1-mirage-hoped
            label: Work out what you wanted the hills to be
            traits: [reflective, independent]
            interpretation: A disappointment may be where you get the clearest look at what you were hoping for.
            recollection: Standing before hills that had turned out to be paint, you asked yourself what you had been expecting to find there.
          - id: purpose-1-mirage-sail
            label: Pull the hills down and rig them as a sail
            traits: [bold, playful]
            interpretation: You might treat the end of one ambition as raw material for the next.
            recollection: After nine days of walking towards a painted cloth, you hauled it down and rigged it as a sail.
          - id: purpose-1-mirage-painter
            label: Find the painter who missed green so much
            traits: [tender, generous]
            interpretation: Behind something that lets you down, you may see somebody else’s longing.
            recollection: When the hills proved to be a painting, you went looking for the person who had missed green as badly as that.
      - id: purpose-1-sphinx
        scenario: 'Behind the cloth lives a retired sphinx. She has given up riddles, apart from one: “Which day would you gladly live twice?”'
        imageKey: retired-sphinx
        symbolism: The sphinx asks what you already count as time well spent.
        choices:
          - id: purpose-1-sphinx-learned
            label: Relive the day a mystery came clear
            traits: [curious, independent]
            interpretation: Understanding something may be the nearest thing you know to arriving.
            recollection: Asked by a sphinx which day you would live twice, you chose the one when a long puzzle suddenly made sense.
          - id: purpose-1-sphinx-ordinary
            label: Relive an ordinary day that went right
            traits: [steady, tender]
            interpretation: You may measure a life by its usual days and regard the highlights as a bonus.
            recollection: The retired sphinx offered you any day over again, and you asked for an ordinary one on which nothing went wrong.
          - id: purpose-1-sphinx-talk
            label: Relive the night someone opened up to you
            traits: [tender, generous]
            interpretation: Being trusted with another person’s truth might be what you count as an achievement.
            recollection: You told the sphinx that you would go back to the night when somebody finally told you how things really were.
          - id: purpose-1-sphinx-dared
            label: Relive the day you were scared and went ahead
            traits: [bold, steady]
            interpretation: The hours you value most could be the ones that cost you some nerve.
            recollection: For the day you would gladly repeat, you gave the sphinx the one when your knees shook and you went ahead.
      - id: purpose-1-footprints
        scenario: The sphinx nods at something behind you. All the way back to the door, every footprint you left has come up in flowers.
        imageKey: flowering-footprints
        symbolism: The flowers are the difference you made while you thought you were only on your way.
        choices:
          - id: purpose-1-footprints-seeds
            label: Take the flower seeds to the driest town
            traits: [generous, bold]
            interpretation: Something good may seem unfinished to you until it has reached a person who lacks it.
            recollection: When your footprints came up in flowers, you gathered the seeds and set off for the driest town you knew.
          - id: purpose-1-footprints-dance
            label: Dance about and plant a meadow
            traits: [playful, bold]
            interpretation: Learning that you have an effect might chiefly make you want to enjoy having it.
            recollection: As soon as you saw that flowers grew wherever you trod, you danced a whole meadow into the desert.
          - id: purpose-1-footprints-bare
            label: Walk on to sand that nobody has crossed
            traits: [independent, bold]
            interpretation: You seem content to leave good things behind you without staying to be known for them.
            recollection: With a trail of flowers at your back, you turned towards the one stretch of sand that nobody had crossed.
          - id: purpose-1-footprints-retrace
            label: Look for where your flowers grew thickest
            traits: [reflective, curious]
            interpretation: You may understand what mattered by looking back, and be surprised at which parts did.
            recollection: You followed your flowering footprints back across the dunes, noting on which days they had grown the thickest.
  - id: purpose-2
    index: 2
    title: The Comet Observatory
    imageKeyByTrait:
      steady: comet-observatory
      curious: orrery-cat
      bold: comet-overhead
      tender: watchers-logbook
      playful: orrery-cat
      reflective: watchers-logbook
      independent: comet-observatory
      generous: comet-overhead
    questions:
      - id: purpose-2-key
        scenario: The comet comes once in eighty years, and this is the year. The observatory has looked the town over and picked you to keep watch.
        imageKey: comet-observatory
        symbolism: The watch is the knowledge that your time is limited and that this part of it is yours.
        choices:
          - id: purpose-2-key-rounds
            label: Sweep the sky at the same hour each night
            traits: [steady, independent]
            interpretation: A rare chance may seem to you like something best met with a regular habit.
            recollection: Put in charge of the comet watch, you chose an hour and swept the sky at that hour every night.
          - id: purpose-2-key-town
            label: Give the whole town turns at the telescope
            traits: [generous, playful]
            interpretation: Being singled out might make you think at once of everyone who was not.
            recollection: The observatory picked you alone to watch for the comet, and you gave the entire town turns at the telescope.
          - id: purpose-2-key-date
            label: Name the comet’s night and put up posters
            traits: [bold, independent]
            interpretation: You may like to stake something on a hope, so that it has to be taken seriously.
            recollection: With a whole year in which the comet might come, you named the night and had it printed on posters.
          - id: purpose-2-key-dome
            label: See how fast the observatory dome can spin
            traits: [playful, curious]
            interpretation: A solemn duty may only feel like yours after you have had some fun with it.
            recollection: On your first night as keeper of the comet watch, you found out how fast the dome would go round.
      - id: purpose-2-logbook
        scenario: Stars drift out of the old logbook. Its author kept watch for fifty years, all of them between comets, and wrote on every page.
        imageKey: watchers-logbook
        symbolism: The logbook is effort whose reward falls in somebody else’s lifetime.
        choices:
          - id: purpose-2-logbook-chair
            label: Set out a chair in the old watcher’s honour
            traits: [tender, steady]
            interpretation: It may matter to you that nobody’s devotion goes unremembered.
            recollection: After reading fifty years of notes by a watcher who never saw the comet, you set out a chair in their honour.
          - id: purpose-2-logbook-fresh
            label: Watch a patch of sky that nobody has logged
            traits: [independent, curious]
            interpretation: You can perhaps admire a life without feeling obliged to continue it.
            recollection: You read the old watcher’s fifty years with respect, then swung the telescope round to a patch of sky they had never tried.
          - id: purpose-2-logbook-found
            label: Search the log for what turned up instead
            traits: [curious, reflective]
            interpretation: You might expect the best discoveries to be made while waiting for something else.
            recollection: In a logbook with no comet in it, you went hunting for everything that its author had found instead.
          - id: purpose-2-logbook-worth
            label: Wonder if the old watcher was happy
            traits: [reflective, tender]
            interpretation: Other people’s lives may be where you test your idea of a good one.
            recollection: Over the logbook of a watcher born between comets, you sat wondering whether those fifty years had been happy ones.
      - id: purpose-2-orrery
        scenario: Months pass with no comet. Downstairs, a brass model of the heavens ticks away your spare hours while the cat rides round on Saturn.
        imageKey: orrery-cat
        symbolism: The ticking model is the long, ordinary middle that makes up most of a life.
        choices:
          - id: purpose-2-orrery-gears
            label: Open up the brass heavens to see the gears
            traits: [curious, independent]
            interpretation: An empty stretch may never stay empty for long once you start wondering how things work.
            recollection: During the months when no comet came, you took the back off the brass heavens to see what moved them.
          - id: purpose-2-orrery-ride
            label: Climb on Jupiter and race the cat
            traits: [playful, bold]
            interpretation: You may refuse to treat any part of your life as a waiting room.
            recollection: With the comet months overdue, you climbed on to a brass Jupiter and raced the observatory cat around the sun.
          - id: purpose-2-orrery-oil
            label: Oil one brass planet every evening
            traits: [steady, tender]
            interpretation: Looking after things might be how you make uneventful time add up.
            recollection: Through the long wait at the observatory, you oiled one brass planet each evening and then began again at Mercury.
          - id: purpose-2-orrery-planet
            label: Build a small planet of your own
            traits: [independent, playful]
            interpretation: Hours that nobody has a claim on could be the ones in which you feel most like yourself.
            recollection: Left with spare months and a brass model of the heavens, you built a small planet that appeared on nobody’s chart.
      - id: purpose-2-cloud
        scenario: 'At last the sums agree: it is tonight. At dusk a large, tired cloud settles on the observatory dome and falls fast asleep.'
        imageKey: sleeping-cloud
        symbolism: The cloud is plain bad luck, arriving on the one day that you had been counting on.
        choices:
          - id: purpose-2-cloud-shove
            label: Climb the dome and heave the cloud off
            traits: [bold, steady]
            interpretation: When something matters this much, you may decline to accept that it is out of your hands.
            recollection: When a cloud fell asleep on the dome on the night of the comet, you climbed up and put your shoulder to it.
          - id: purpose-2-cloud-wake
            label: Coax the cloud to a softer hill
            traits: [tender, playful]
            interpretation: Even on your big night, you seem to notice that the obstacle is having a hard day.
            recollection: With the comet only hours away, you took the trouble to find an exhausted cloud a softer place to sleep.
          - id: purpose-2-cloud-weigh
            label: Ask if the wait was worth it, comet or not
            traits: [reflective, steady]
            interpretation: You might want a reason for your efforts that bad luck cannot take away.
            recollection: Under the cloud that threatened to hide the comet, you considered whether the year had been worth it either way.
          - id: purpose-2-cloud-valley
            label: Send the town off to clearer sky with your best lens
            traits: [generous, bold]
            interpretation: It may be enough for you that the good thing happens, even if others get the view.
            recollection: When cloud covered the observatory, you unscrewed your best lens and sent the townspeople off with it to clearer ground.
      - id: purpose-2-comet
        scenario: The sky clears and there it is, so bright that the cockerels start crowing. The comet will be overhead for eleven minutes.
        imageKey: comet-overhead
        symbolism: The comet is a moment that you know, even as it happens, will not come round for you again.
        choices:
          - id: purpose-2-comet-alone
            label: Watch the comet alone from the far ridge
            traits: [independent, reflective]
            interpretation: Your largest moments may need no witness in order to count.
            recollection: For the eleven minutes of the comet, you slipped off to the far ridge and had the whole sky to yourself.
          - id: purpose-2-comet-tail
            label: Find out what the comet’s tail is made of
            traits: [curious, bold]
            interpretation: Looking closely might be your own form of awe.
            recollection: Given eleven minutes with the comet of a lifetime, you spent them finding out what its tail was made of.
          - id: purpose-2-comet-lift
            label: Lift a child up to see the comet
            traits: [generous, tender]
            interpretation: You may feel that a wonder goes further when it is stored in someone younger.
            recollection: While the comet crossed the sky, you held up a child who might just live to see it twice.
          - id: purpose-2-comet-faces
            label: Look at the faces lit by the comet
            traits: [tender, reflective]
            interpretation: What an event means may reach you by way of the people standing next to you.
            recollection: When the comet finally came, you found yourself looking at the upturned faces with its light on them.
      - id: purpose-2-trunk
        scenario: By dawn the comet has gone, leaving one warm spark. You pack it in a trunk for the watcher eighty years on. There is room for one thing more.
        imageKey: next-watchers-trunk
        symbolism: The trunk is whatever you would like to outlast you.
        choices:
          - id: purpose-2-trunk-letter
            label: Pack a letter on what the waiting taught you
            traits: [reflective, generous]
            interpretation: You might hope to be survived by something that you understood.
            recollection: Into the trunk for the next comet watcher, you put a long letter about what the waiting had taught you.
          - id: purpose-2-trunk-dare
            label: Pack plans for a ship to chase the comet
            traits: [bold, curious]
            interpretation: The legacy you like best may be a challenge that somebody has to rise to.
            recollection: For the watcher eighty years on, you left drawings of a ship and a dare to go after the comet.
          - id: purpose-2-trunk-hat
            label: Pack a party hat for the next watcher
            traits: [playful, generous]
            interpretation: Making a stranger laugh in eighty years could be as much immortality as you want.
            recollection: Beside the comet’s last spark you packed a party hat, to be worn by somebody who had not yet been born.
          - id: purpose-2-trunk-spares
            label: Pack spare parts for the telescope
            traits: [steady, generous]
            interpretation: You may care less about being remembered than about things still working.
            recollection: Thinking of a watcher eighty years away, you filled the last corner of the trunk with spare parts for the telescope.
  - id: purpose-3
    index: 3
    title: The Mountain of Bells
    imageKeyByTrait:
      steady: bell-mountain
      curious: bell-foundry
      bold: famous-bell
      tender: teacup-bell
      playful: laden-yak
      reflective: frozen-bells
      independent: teacup-bell
      generous: bell-mountain
    questions:
      - id: purpose-3-foot
        scenario: A bell hangs on this mountain for everyone alive. The wind hums across them all, and carries one note that only you can hear.
        imageKey: bell-mountain
        symbolism: The note is the sense that some way of living would fit you better than any other.
        choices:
          - id: purpose-3-foot-whistle
            label: Whistle back and start a duet with the bell
            traits: [playful, tender]
            interpretation: You might take a serious summons best when you are allowed to answer it with a tune.
            recollection: When the wind brought you the note of your own bell, you whistled back and kept the duet going up the first slope.
          - id: purpose-3-foot-steps
            label: Climb a thousand steps a day, rain or shine
            traits: [steady, reflective]
            interpretation: A distant aim may become believable to you once it has been divided into days.
            recollection: At the foot of the mountain of bells, you settled on a thousand steps a day, whatever the weather.
          - id: purpose-3-foot-ear
            label: Leave the marked path and climb by ear
            traits: [independent, curious]
            interpretation: If only you can hear it, you may reason, nobody else’s directions will be much use.
            recollection: Since nobody else could hear your bell, you left the marked path and went up the mountain by ear.
          - id: purpose-3-foot-cliff
            label: Go straight up the cliff towards the note
            traits: [bold, independent]
            interpretation: Wanting something and setting off after it may be a single movement for you.
            recollection: Hearing one note meant for you, you ignored the zigzags and went straight up the cliff towards it.
      - id: purpose-3-foundry
        scenario: In a cave, a bell-maker is casting the clapper your bell will need. “It takes one thing of yours,” she says. “Anything melts.”
        imageKey: bell-foundry
        symbolism: The casting asks which part of your past gives your life its particular sound.
        choices:
          - id: purpose-3-foundry-spoon
            label: Melt down the ladle that fed your friends
            traits: [generous, steady]
            interpretation: The part of your history you prize may be the part that other people ate, used or kept.
            recollection: Asked for one thing to melt into your bell, you handed over the ladle that had fed all your friends.
          - id: purpose-3-foundry-diary
            label: Melt down a diary from your hardest year
            traits: [reflective, independent]
            interpretation: You seem to think that what you have been through can be made to ring.
            recollection: In the bell-maker’s cave, you dropped the diary of your hardest year into the pot and watched it turn to bronze.
          - id: purpose-3-foundry-lullaby
            label: Hum an old lullaby into the hot bronze
            traits: [tender, reflective]
            interpretation: Perhaps what you most want to pass along is the feeling of being comforted.
            recollection: When the bell-maker said that anything would melt, you leaned over the bronze and hummed a lullaby into it.
          - id: purpose-3-foundry-question
            label: Melt down a question you never solved
            traits: [curious, playful]
            interpretation: An open question may have kept you better company than most answers.
            recollection: Your gift to the bell-maker’s pot was a question that you had carried for years and never managed to solve.
      - id: purpose-3-yak
        scenario: A yak catches you up, hung with bells that other people think would suit you. They are all very handsome, and they all clank.
        imageKey: laden-yak
        symbolism: The yak carries the hopes that other people have had on your behalf.
        choices:
          - id: purpose-3-yak-listen
            label: Work out who each wrong bell was chosen for
            traits: [reflective, tender]
            interpretation: Other people’s hopes may help you to see your own outline, by where they fail to fit.
            recollection: You rang each of the bells that others had chosen for you, and worked out who they had taken you for.
          - id: purpose-3-yak-return
            label: Send the yak home with a polite no
            traits: [independent, bold]
            interpretation: You can perhaps be grateful for a suggestion and feel no duty at all to carry it.
            recollection: When a yak arrived with the bells that other people had picked for you, you thanked it and sent it home.
          - id: purpose-3-yak-band
            label: Play a jig on the yak’s unsuitable bells
            traits: [playful, generous]
            interpretation: Expectations might lose most of their weight once you have found them funny.
            recollection: Presented with a yak-load of bells that did not suit you, you found two sticks and played a jig on them.
          - id: purpose-3-yak-smallest
            label: Keep one wrong bell for the love in it
            traits: [tender, steady]
            interpretation: You may hear the affection in a suggestion even when the suggestion is hopeless.
            recollection: From all the wrong bells on the yak, you kept one, because of how fondly it had been chosen.
      - id: purpose-3-summit
        scenario: At the summit hangs the great golden bell that everyone hopes is theirs. You swing the beam. It makes no sound for you at all.
        imageKey: famous-bell
        symbolism: The golden bell is a kind of success that is real, and belongs to someone else.
        choices:
          - id: purpose-3-summit-inside
            label: Crawl under the golden bell to learn why
            traits: [curious, bold]
            interpretation: A failure may stop stinging at about the moment it starts to interest you.
            recollection: When the great golden bell stayed silent for you, you crawled underneath it to find out how it knew.
          - id: purpose-3-summit-shout
            label: Shout your own note from the summit
            traits: [bold, playful]
            interpretation: Being turned down might only make you clearer, and louder, about what you came for.
            recollection: The famous bell would not sound for you, so you stood on the summit and shouted your own note instead.
          - id: purpose-3-summit-owner
            label: Help the golden bell’s owner up the steps
            traits: [generous, tender]
            interpretation: You seem able to put your back into a triumph that will have another name on it.
            recollection: Learning that the golden bell was somebody else’s, you went back and helped its owner up the last steps.
          - id: purpose-3-summit-next
            label: Retie your boots and try the next bell
            traits: [steady, curious]
            interpretation: You may count a wrong answer as one more crossed off, and carry on.
            recollection: After the golden bell gave you nothing but silence, you retied your boots and moved along to the next one.
      - id: purpose-3-frost
        scenario: On the way down, a frost stills every bell on the mountain. For the first time since you set out, you cannot hear your note.
        imageKey: frozen-bells
        symbolism: The frost is a spell when nothing calls to you and the point of things is hard to hear.
        choices:
          - id: purpose-3-frost-fire
            label: Light a bonfire and thaw the bells
            traits: [bold, generous]
            interpretation: When meaning goes missing, you might prefer to make something happen and see what wakes.
            recollection: On the night that frost silenced every bell, you built a bonfire big enough to thaw the mountainside.
          - id: purpose-3-frost-huddle
            label: Sit with a climber whose bell has stopped
            traits: [tender, generous]
            interpretation: Your own lost stretches may be what makes you such good company in other people’s.
            recollection: When the frost took away your note, you found another climber who had lost theirs and sat down beside them.
          - id: purpose-3-frost-continue
            label: Keep walking to where the note last was
            traits: [steady, independent]
            interpretation: You seem able to run for a long time on the memory of a reason.
            recollection: With every bell frozen and nothing to follow, you kept walking towards the place where your note had last been.
          - id: purpose-3-frost-silence
            label: Hear what you want when no bell is calling
            traits: [reflective, curious]
            interpretation: A blank spell could be, for you, a rare chance to check whose wishes you have been following.
            recollection: In the hush of the frozen bells, you stood still and listened for what you wanted when nothing was calling.
      - id: purpose-3-bell
        scenario: At the thaw you find it, on a low branch you passed on the first day. Your bell is the size of a teacup, and the clapper fits.
        imageKey: teacup-bell
        symbolism: 'The small bell is enough: a life of your own size, nearer than you thought.'
        choices:
          - id: purpose-3-bell-pocket
            label: Pocket your bell and tell nobody
            traits: [independent, reflective]
            interpretation: Knowing what your life is about may be complete for you without an announcement.
            recollection: Having found your own small bell at last, you slipped it into your pocket and mentioned it to nobody.
          - id: purpose-3-bell-guide
            label: Ring your bell to guide climbers down
            traits: [generous, steady]
            interpretation: Whatever you turn out to have, your next thought may be who could use it.
            recollection: Once your bell had its voice, you stood at the bend in the path and rang the late climbers safely down.
          - id: purpose-3-bell-places
            label: Try your bell in every cave and valley
            traits: [curious, playful]
            interpretation: Finding your thing might feel like the start of the enquiry.
            recollection: You carried your new-found bell to every cave and valley on the mountain, to hear how it sounded in each.
          - id: purpose-3-bell-bicycle
            label: Fix your bell to your bicycle
            traits: [playful, bold]
            interpretation: You may like your meaning best when it is out in all weathers, getting used.
            recollection: After climbing a whole mountain for the one bell meant for you, you fixed it to the handlebars of your bicycle.
