sets:
  - id: creativity-1
    index: 1
    title: The Town Without Colour
    imageKeyByTrait:
      steady: blank-peacock
      curious: last-paintbox
      bold: runaway-colours
      tender: colours-come-home
      playful: paint-drip-cat
      reflective: half-painted-sun
      independent: runaway-colours
      generous: half-painted-sun
    questions:
      - id: creativity-1-hares
        scenario: One night the town’s colours bolt for the hills like hares. Every street is left white, and you have the last paintbox.
        imageKey: runaway-colours
        symbolism: 'The white town is any beginning: an empty room, a bare table or a free day that could become anything.'
        choices:
          - id: creativity-1-hares-window
            label: Paint the view that only your window has
            traits: [independent, tender]
            interpretation: You seem to start with what you yourself would miss, whether or not anyone else will see it.
            recollection: With a whole white town waiting for paint, you began on the scrap of view that could be seen only from your window.
          - id: creativity-1-hares-snail
            label: Warm up by giving a snail racing stripes
            traits: [playful, reflective]
            interpretation: Perhaps you sneak up on a large undertaking by way of something too silly to go wrong.
            recollection: The night the colours ran away, you opened the last paintbox in town and gave a passing snail some racing stripes.
          - id: creativity-1-hares-requests
            label: Go door to door taking colour requests
            traits: [generous, curious]
            interpretation: An idea may come most easily when you know who is hoping for it.
            recollection: After the colours bolted, you carried the paintbox from door to door and asked each household what it would like back first.
          - id: creativity-1-hares-clock
            label: Paint the clock tower gold, top to toe
            traits: [bold, steady]
            interpretation: You might begin with the biggest thing in sight and let the rest arrange itself around that.
            recollection: Faced with a town as white as a plate, you went straight to the clock tower and painted all of it gold.
      - id: creativity-1-paintbox
        scenario: Only three colours are left in the box. Two you know. The third has never been seen before, and it is humming.
        imageKey: last-paintbox
        symbolism: The unknown colour is a new idea, on the day when nobody else knows that you have had it.
        choices:
          - id: creativity-1-paintbox-fountain
            label: Tip the new colour into the fountain
            traits: [bold, generous]
            interpretation: A fresh idea seems to strike you as something to use at once, and all of it.
            recollection: On finding a colour that nobody had ever seen, you marched it to the square and tipped it into the fountain.
          - id: creativity-1-paintbox-lining
            label: Line your coat with the new colour
            traits: [independent, playful]
            interpretation: You may enjoy an idea most while it is still a secret that you can walk around in.
            recollection: You used the humming, nameless colour on the lining of your own coat, and went about town with the buttons done up.
          - id: creativity-1-paintbox-mix
            label: Mix the new colour with everything in turn
            traits: [curious, reflective]
            interpretation: Perhaps you get to know an idea by seeing what it does to all your other ones.
            recollection: When a brand-new colour turned up in the paintbox, you mixed it with one thing after another to see what it would do.
          - id: creativity-1-paintbox-recipe
            label: Practise until you can remake the colour
            traits: [steady, tender]
            interpretation: A stroke of luck may not satisfy you until you can do it again on purpose.
            recollection: Given one small pan of an unheard-of colour, you practised until you could mix it again whenever it was wanted.
      - id: creativity-1-peacock
        scenario: A white peacock steps into your path and opens his tail. It has two hundred blank eyes, and they are all looking at you.
        imageKey: blank-peacock
        symbolism: The peacock is the moment you see how much work your lovely idea is going to be.
        choices:
          - id: creativity-1-peacock-daily
            label: Paint ten feathers every morning
            traits: [steady, reflective]
            interpretation: You seem able to shrink a daunting thing by giving it a regular hour.
            recollection: When the peacock spread two hundred blank feathers at you, you booked him in for ten each morning until he was done.
          - id: creativity-1-peacock-sweep
            label: Paint the peacock’s tail in one great sweep
            traits: [bold, tender]
            interpretation: You might trust a single heartfelt go more than a hundred careful ones.
            recollection: You looked the white peacock in all two hundred eyes, loaded the brush and did his tail in a single sweep.
          - id: creativity-1-peacock-different
            label: Try a new method on every feather
            traits: [curious, independent]
            interpretation: Repetition may be bearable to you so long as it doubles as a series of trials.
            recollection: You treated the peacock’s tail as two hundred separate trials, and no feather was painted the same way as its neighbour.
          - id: creativity-1-peacock-passers
            label: Give each passer-by a feather to paint
            traits: [generous, playful]
            interpretation: When a thing is too big for one, you perhaps see room in it for everybody.
            recollection: Since the peacock had so many feathers to fill, you stopped everyone who came past and handed them the brush.
      - id: creativity-1-drip
        scenario: A drip falls from your brush, stretches and becomes a cat. It has already walked over somebody’s clean washing.
        imageKey: paint-drip-cat
        symbolism: The cat is the accident that turns out to have more life in it than the plan.
        choices:
          - id: creativity-1-drip-saucer
            label: Paint the cat a cushion and a saucer
            traits: [tender, generous]
            interpretation: You may grow fond of your mistakes and want them to have somewhere to live.
            recollection: When a drip from your brush got up and became a cat, you painted it a cushion and something to drink.
          - id: creativity-1-drip-flick
            label: Flick more drips to see what they become
            traits: [curious, bold]
            interpretation: A slip might look to you like a technique that has yet to be investigated.
            recollection: One drip had turned into a cat, so you flicked the brush again to learn what else was in there.
          - id: creativity-1-drip-watch
            label: Wait to see what the paw prints spell
            traits: [reflective, playful]
            interpretation: You seem to suspect that an accident is telling you something, and to give it time to finish.
            recollection: As the paint cat strolled across the washing, you sat down and waited for the paw prints to make a pattern.
          - id: creativity-1-drip-wall
            label: Let the cat roam and finish your wall
            traits: [steady, independent]
            interpretation: Surprises may be welcome to come and go, provided that you can get on with what you started.
            recollection: A cat made of spilt paint wound round your ankles, and you wished it well and finished the wall you were on.
      - id: creativity-1-sun
        scenario: You are up the scaffolding, exactly halfway through painting the sun, when the paintbox runs dry.
        imageKey: half-painted-sun
        symbolism: The dry paintbox is the day the inspiration gives out with the thing half made.
        choices:
          - id: creativity-1-sun-vat
            label: Boil onion skins into gold paint for all
            traits: [generous, steady]
            interpretation: Running short may prompt you to make sure that nobody else has to.
            recollection: When the paint gave out halfway across the sun, you boiled up onion skins until there was gold enough for the whole town.
          - id: creativity-1-sun-study
            label: Climb down and look at the half-done sun
            traits: [reflective, curious]
            interpretation: A forced pause might be when you first see what you have really been making.
            recollection: With the paintbox empty, you climbed down the scaffolding and took a long look at what half a sun was like.
          - id: creativity-1-sun-marmalade
            label: Finish the sun in marmalade
            traits: [playful, bold]
            interpretation: You are perhaps at your most inventive once the proper materials have gone.
            recollection: Out of paint and only halfway through the sun, you sent down for marmalade and did the rest in that.
          - id: creativity-1-sun-blush
            label: Whisper to the sun until it blushes
            traits: [tender, independent]
            interpretation: When technique runs out, you seem to carry on with feeling alone.
            recollection: Having no paint left for the sun, you leaned close and whispered to it until the pale half blushed.
      - id: creativity-1-return
        scenario: At dusk the old colours creep home and peer over the rooftops. You have done the whole town differently.
        imageKey: colours-come-home
        symbolism: The old colours are the usual way of doing things, met again after you have found your own.
        choices:
          - id: creativity-1-return-swap
            label: Have the colours swap places every Friday
            traits: [playful, steady]
            interpretation: You might prefer an arrangement that never quite sets, so that the fun of making it comes round again.
            recollection: When the old colours came home to a repainted town, you ruled that everything would swap shades on Fridays.
          - id: creativity-1-return-ask
            label: Stroke the colours and ask why they ran
            traits: [tender, curious]
            interpretation: Even with your own work on show, you may be thinking about whatever it replaced.
            recollection: You met the runaway colours at the edge of town, stroked their ears and asked what had made them go.
          - id: creativity-1-return-keep
            label: Keep your version of the town, and sign it
            traits: [independent, bold]
            interpretation: Having found your own way, you seem to feel no duty to put things back.
            recollection: The old colours stared over the rooftops at what you had done, and you left it just so and signed the corner.
          - id: creativity-1-return-place
            label: Ponder where each old colour now belongs
            traits: [reflective, generous]
            interpretation: Perhaps you like to work out what the old way was good for before deciding how much of it stays.
            recollection: As the colours crept back at dusk, you walked the streets considering where each of them might belong now.
  - id: creativity-2
    index: 2
    title: The Undersea Orchestra
    imageKeyByTrait:
      steady: octopus-conductor
      curious: coral-piano
      bold: anglerfish-spotlight
      tender: humming-whale
      playful: pufferfish-trumpet
      reflective: concert-bubbles
      independent: coral-piano
      generous: octopus-conductor
    questions:
      - id: creativity-2-score
        scenario: The sea bed’s concert is tonight, and the score has dissolved. The octopus lifts six batons and looks hopefully at you.
        imageKey: octopus-conductor
        symbolism: The lost score is any occasion when several people have to make something up together.
        choices:
          - id: creativity-2-score-favourites
            label: Build the music from everyone’s best bit
            traits: [generous, curious]
            interpretation: Your ideas may often be ways of fitting other people’s together.
            recollection: When the orchestra’s score dissolved, you asked every creature for the bit it played best and built the music out of those.
          - id: creativity-2-score-round
            label: Start a round about a forgetful haddock
            traits: [playful, steady]
            interpretation: You seem to know that a group loosens up faster on nonsense than on a plan.
            recollection: With no score and six batons waiting, you started the whole sea bed on a round about a forgetful haddock.
          - id: creativity-2-score-tide
            label: Listen for a tune already in the tide
            traits: [reflective, tender]
            interpretation: You might feel that making something up is mostly a matter of hearing it.
            recollection: While the octopus waited with his batons raised, you shut your eyes and listened for the tune already in the tide.
          - id: creativity-2-score-trench
            label: Swim off and compose in a deep trench
            traits: [independent, bold]
            interpretation: Perhaps you bring most to a group after you have been well away from it.
            recollection: Asked to help an orchestra with no score, you swam off to a deep trench and came back with something of your own.
      - id: creativity-2-piano
        scenario: In a wrecked liner you find a grand piano. Coral has grown through the strings, and middle C is an eel.
        imageKey: coral-piano
        symbolism: The piano is whatever you have to work with, which is never quite what the instructions assume.
        choices:
          - id: creativity-2-piano-tickle
            label: Write a piece that tickles the eel
            traits: [playful, tender]
            interpretation: A flaw in the equipment may well become your favourite thing about it.
            recollection: Finding that middle C on the sunken piano was an eel, you wrote a piece that tickled him in every bar.
          - id: creativity-2-piano-keys
            label: Try every key of the coral piano in turn
            traits: [curious, steady]
            interpretation: You seem to ask what a thing can do before you ask what it was meant for.
            recollection: You went up the coral piano one key at a time, finding out what the sea had done to each note.
          - id: creativity-2-piano-haul
            label: Haul the piano back for all to play
            traits: [generous, bold]
            interpretation: A fine tool may seem wasted to you until there is a queue for it.
            recollection: You found a grand piano in a wreck and dragged it across the sea bed so that everyone could have a go.
          - id: creativity-2-piano-conch
            label: Leave the piano and carve your own horn
            traits: [independent, reflective]
            interpretation: You may prefer a rough tool that fits your hand to a grand one shaped by somebody else.
            recollection: You left the grand piano to its eel and carved yourself a horn that nobody else would know how to play.
      - id: creativity-2-whale
        scenario: You have just thought of a tune when a whale passes overhead, singing the very same one, magnificently.
        imageKey: humming-whale
        symbolism: The whale is the discovery that somebody has already done your idea, and done it well.
        choices:
          - id: creativity-2-whale-small
            label: Hum your small tune, and love it anyway
            traits: [tender, independent]
            interpretation: What you make may matter to you for where it came from, whatever its size.
            recollection: A whale sailed over singing your tune far better, and you went on humming the small version because you were fond of it.
          - id: creativity-2-whale-practise
            label: Practise the tune until it sounds like you
            traits: [steady, reflective]
            interpretation: You seem to trust that enough repetition will make anything your own.
            recollection: After hearing a whale sing your tune, you practised it over and over until it could only have been yours.
          - id: creativity-2-whale-follow
            label: Swim inside the whale to see how it’s done
            traits: [curious, playful]
            interpretation: Being outdone might bother you for only as long as it takes to wonder about the method.
            recollection: When the whale outsang you, you swam in at its mouth to have a look at how the low notes were done.
          - id: creativity-2-whale-duet
            label: Strike up a duet with the whale
            traits: [bold, generous]
            interpretation: Perhaps brilliance in someone else makes you want to get up there beside it.
            recollection: Hearing your own tune come out of a whale, you kicked up from the sand and turned it into a duet.
      - id: creativity-2-rehearsal
        scenario: At rehearsal a pufferfish plays your tune upside down on the trumpet. He is so proud that he has doubled in size.
        imageKey: pufferfish-trumpet
        symbolism: The pufferfish is what happens to an idea once other people get their hands on it.
        choices:
          - id: creativity-2-rehearsal-how
            label: Ask the pufferfish how he hears the tune
            traits: [curious, tender]
            interpretation: Being misunderstood may interest you, since it shows a side of the idea that you could not see.
            recollection: When the pufferfish played your tune upside down, you asked him to show you how it sounded from where he was.
          - id: creativity-2-rehearsal-against
            label: Play your tune your way over the pufferfish’s
            traits: [independent, playful]
            interpretation: You seem content for two versions to exist, so long as one of them is yours.
            recollection: You let the pufferfish keep his upside-down tune and played yours the right way up, straight across it.
          - id: creativity-2-rehearsal-weigh
            label: Turn the whole concert upside down to match
            traits: [bold, reflective]
            interpretation: If a change is better, you might follow it much further than its author dared.
            recollection: One pufferfish got your tune upside down, and you promptly turned the rest of the concert over to match.
          - id: creativity-2-rehearsal-beat
            label: Keep time so the pufferfish can shine
            traits: [generous, steady]
            interpretation: You may be glad to see an idea of yours become somebody else’s big moment.
            recollection: Seeing how proud the pufferfish was of his version, you gave him the tune and kept time for him.
      - id: creativity-2-solo
        scenario: Mid-concert, everyone stops. An anglerfish swings her lamp over your head and grins. It seems that you have a solo.
        imageKey: anglerfish-spotlight
        symbolism: The lamp is the moment when people turn to see what you, in particular, have got.
        choices:
          - id: creativity-2-solo-high
            label: Go for a note you have never reached
            traits: [bold, curious]
            interpretation: An audience might be just what you need to attempt something for the first time.
            recollection: Under the anglerfish’s lamp, with the whole ocean listening, you went for a note that you had never once reached.
          - id: creativity-2-solo-rest
            label: Play three notes and a very long pause
            traits: [reflective, playful]
            interpretation: You seem to know how much can be done with what is left out.
            recollection: Handed a solo without warning, you played three notes and a pause so long that the sea bed leaned in.
          - id: creativity-2-solo-known
            label: Play the piece your hands know best
            traits: [steady, independent]
            interpretation: Under pressure, you may draw on something that you laid down long ago.
            recollection: When the anglerfish turned her light on you, you played the piece that your hands had known for years.
          - id: creativity-2-solo-home
            label: Play a lullaby for the smallest shrimp
            traits: [tender, generous]
            interpretation: Perhaps a crowd becomes bearable once you have picked one listener to mean it for.
            recollection: You spent your one solo on a lullaby, aimed at a very small shrimp near the back of the audience.
      - id: creativity-2-bubbles
        scenario: The concert rises in bubbles and bursts, note by note, around one rowing boat. Nobody wrote any of it down.
        imageKey: concert-bubbles
        symbolism: The bubbles are everything you make that lasts one evening, and whoever it happens to reach.
        choices:
          - id: creativity-2-bubbles-wonder
            label: Imagine how the concert sounded from the boat
            traits: [reflective, generous]
            interpretation: You may go on thinking about where a thing has landed long after it has left you.
            recollection: As the concert bubbled up around a lone rowing boat, you lay on the sand imagining how it sounded from there.
          - id: creativity-2-bubbles-hiccup
            label: Send up one last bubble with a hiccup in it
            traits: [playful, independent]
            interpretation: Perhaps you sign your work with the one bit that has no business being there.
            recollection: After the last chord had floated up to the rowing boat, you sent one more bubble with a hiccup inside.
          - id: creativity-2-bubbles-face
            label: Surface just enough to see the rower’s face
            traits: [tender, curious]
            interpretation: One person, truly reached, might be all the review that you want.
            recollection: You followed the music up to the surface and put your head out just far enough to see the rower’s face.
          - id: creativity-2-bubbles-again
            label: Call the next rehearsal for the morning tide
            traits: [steady, bold]
            interpretation: A wonderful night seems to suggest to you that there could be a great many more.
            recollection: The concert had scarcely finished bursting on the surface when you called the next rehearsal for the morning tide.
  - id: creativity-3
    index: 3
    title: The Paper Theatre
    imageKeyByTrait:
      steady: toy-theatre
      curious: moth-critic
      bold: stork-scissors
      tender: paper-wolf
      playful: paper-wolf
      reflective: crumpled-mountain
      independent: script-birds
      generous: toy-theatre
    questions:
      - id: creativity-3-attic
        scenario: In the attic, a toy theatre lights itself. Its paper cast has been stuck in Act Two for forty years, awaiting an ending.
        imageKey: toy-theatre
        symbolism: The stalled play is the half-made thing that most of us have in a cupboard somewhere.
        choices:
          - id: creativity-3-attic-read
            label: Take the script away and read it twice
            traits: [reflective, independent]
            interpretation: You may need to know what a thing was trying to be before you can add to it.
            recollection: On finding a play that had been stuck for forty years, you took the script under the skylight and read it twice.
          - id: creativity-3-attic-wishes
            label: Ask each paper actor what ending they want
            traits: [generous, tender]
            interpretation: You seem to finish things most willingly for the sake of whoever is waiting.
            recollection: In the attic theatre, you went along the paper cast and asked each of them how they had hoped it would end.
          - id: creativity-3-attic-line
            label: Write the play’s next line, then the next
            traits: [steady, bold]
            interpretation: A long delay might not trouble you much, since the next step is the same size as ever.
            recollection: The paper actors had waited forty years for their next line, so you wrote it, and then the one after.
          - id: creativity-3-attic-reel
            label: Send a cotton reel on stage as a bishop
            traits: [playful, curious]
            interpretation: Perhaps you get a stuck thing moving by dropping something irrelevant into it.
            recollection: To get the toy theatre out of Act Two, you sent on a cotton reel and announced that it was a bishop.
      - id: creativity-3-wolf
        scenario: The plot needs the paper wolf to eat the queen. He has crossed out his lines and would like to be a florist.
        imageKey: paper-wolf
        symbolism: The wolf is the point at which a thing you are making develops ideas of its own.
        choices:
          - id: creativity-3-wolf-rehearse
            label: Rehearse the wolf’s scene until it works
            traits: [steady, reflective]
            interpretation: When the plan resists, you may give it a few more honest tries before you blame it.
            recollection: When the paper wolf refused his part, you took him through the scene again and again until he found a way to play it.
          - id: creativity-3-wolf-flower
            label: Let the wolf have his flowers, plot or no
            traits: [tender, independent]
            interpretation: You might sooner lose a good design than force anything into it.
            recollection: The plot required a villain, but you saw how the wolf held his flower and let him keep it.
          - id: creativity-3-wolf-parts
            label: Let the whole cast draw new parts from a hat
            traits: [playful, generous]
            interpretation: One thing going astray may strike you as a fine excuse to shuffle the lot.
            recollection: Since the wolf wanted to be a florist, you put every part in a hat and let the whole cast draw again.
          - id: creativity-3-wolf-unfold
            label: Unfold the wolf to see what he was before
            traits: [curious, bold]
            interpretation: You seem to meet resistance by opening the thing up to find the cause.
            recollection: You unfolded the reluctant wolf to see what he was made of, and found a page from a seed catalogue.
      - id: creativity-3-scissors
        scenario: The scissors stalk on like a stork. The play is too long, they say, and your favourite scene, with the moon, has to go.
        imageKey: stork-scissors
        symbolism: The scissors ask what you do when the part you love best does not fit the whole.
        choices:
          - id: creativity-3-scissors-both
            label: Run the play with the moon and without
            traits: [curious, steady]
            interpretation: You may prefer to settle a question of taste by trying it both ways.
            recollection: When the scissors came for your moon scene, you ran the play once with it and once without, to see the difference.
          - id: creativity-3-scissors-own
            label: Give the moon a play of its own
            traits: [independent, generous]
            interpretation: What does not fit might be, to you, the start of something that answers to nobody.
            recollection: Told that the moon scene did not fit, you carried it off and gave it a small play of its own.
          - id: creativity-3-scissors-rest
            label: Keep the moon and cut everything else
            traits: [bold, playful]
            interpretation: Perhaps you will sacrifice any amount of decent work for the one part that is alive.
            recollection: The scissors wanted the moon scene out, so you kept the moon and had them cut everything else.
          - id: creativity-3-scissors-why
            label: Work out why the moon scene matters so
            traits: [reflective, tender]
            interpretation: A stubborn attachment may be your clue to what the whole thing is about.
            recollection: With the scissors open around the moon’s thread, you asked for a minute to work out why that scene mattered so much.
      - id: creativity-3-drafts
        scenario: By three in the morning, your crumpled endings have become a mountain with its own weather. The queen has climbed it.
        imageKey: crumpled-mountain
        symbolism: The mountain is all the attempts that did not work, and what you take them to mean.
        choices:
          - id: creativity-3-drafts-smooth
            label: Smooth out each ending and save one line
            traits: [tender, steady]
            interpretation: You seem to believe that every failed attempt had something in it worth keeping.
            recollection: At three in the morning you smoothed out every crumpled ending and rescued one good line from each.
          - id: creativity-3-drafts-view
            label: Ask the paper queen what she sees from the top
            traits: [curious, generous]
            interpretation: A heap of failures might look to you like a place to get a new view from.
            recollection: When the paper queen scaled your heap of discarded endings, you called up to ask what she could see from there.
          - id: creativity-3-drafts-roof
            label: Slip out and write on a bus ticket instead
            traits: [independent, playful]
            interpretation: You may come unstuck by leaving the proper place and the proper paper behind.
            recollection: You left the mountain of crumpled endings to its weather, slipped outside and wrote on the back of a bus ticket.
          - id: creativity-3-drafts-ink
            label: Sweep the desk and write one ending in ink
            traits: [bold, reflective]
            interpretation: After enough dithering, you perhaps find it a relief to make a choice that cannot be rubbed out.
            recollection: You swept a whole mountain of false endings off the desk and wrote a single new one, in ink.
      - id: creativity-3-critic
        scenario: A moth attends the dress rehearsal in the royal box. He has eaten some of the script, and found the middle rather dry.
        imageKey: moth-critic
        symbolism: The moth is the first opinion you get, which always comes a little before you are ready.
        choices:
          - id: creativity-3-critic-supper
            label: Bring the moth a fresh page every night
            traits: [generous, steady]
            interpretation: You may treat a critic as one more guest whom you would like to see well fed.
            recollection: The moth found your script dry, so you brought him a freshly written page each night until he was satisfied.
          - id: creativity-3-critic-holes
            label: Reread the script with the holes left in
            traits: [reflective, playful]
            interpretation: You might turn a hard remark over until it becomes an improvement that nobody intended.
            recollection: After the moth had eaten his way through the script, you reread it with the holes in and thought some of them rather good.
          - id: creativity-3-critic-stage
            label: Tell the moth what the play means to you
            traits: [bold, tender]
            interpretation: Perhaps you answer a cool opinion by standing up and caring in public.
            recollection: When the moth called your play dry, you stood up in front of the royal box and told him what it meant to you.
          - id: creativity-3-critic-taste
            label: Nibble the script and judge for yourself
            traits: [independent, curious]
            interpretation: A verdict seems to count with you only after you have checked it against your own.
            recollection: Hearing from a moth that the middle of the script was dry, you tore off a corner and tasted it yourself.
      - id: creativity-3-curtain
        scenario: At dawn the curtain falls at last. The pages of your play fold themselves into birds and make for the open window.
        imageKey: script-birds
        symbolism: The birds are what any finished thing does, which is to stop belonging only to you.
        choices:
          - id: creativity-3-curtain-wave
            label: Wave the paper birds off, in floods of tears
            traits: [tender, bold]
            interpretation: Finishing may feel to you like a parting, and one that deserves to be felt.
            recollection: As the pages of your play flew out of the window, you stood and waved with the tears running down your face.
          - id: creativity-3-curtain-sequel
            label: Scribble a false ending on the last bird
            traits: [playful, reflective]
            interpretation: You might like to leave one thread loose, so that nothing is ever completely over.
            recollection: You caught the last paper bird on the windowsill and scribbled a quite different ending under its wing.
          - id: creativity-3-curtain-address
            label: Send the birds to other stuck theatres
            traits: [generous, curious]
            interpretation: You seem to hope that what you finish will get somebody else started.
            recollection: When your script took wing at dawn, you gave the birds directions to every other attic with an unfinished play.
          - id: creativity-3-curtain-sheet
            label: Sweep the stage and lay out a clean sheet
            traits: [steady, independent]
            interpretation: For you, the reward for finishing may simply be a clear table for the next thing.
            recollection: Once the paper birds had gone, you swept the little stage, sharpened your pencil and laid out a clean sheet.
