steady:
  titles:
    curious: The Master of Variations
    bold: The Finisher of Epics
    tender: The Invisible Mender
    playful: The Practised Improviser
    reflective: The Patient Perfecter
    independent: The Keeper of the Craft
    generous: The Everyday Artisan
  firstSentences:
    - You can repaint a whole town, provided you may do it one door at a time.
    - You are the beat that lets everyone else go wandering.
    - You have the rare habit of getting to the last page.
  secondSentences:
    - Even the bit behind the radiator gets a second coat.
    - Your best improvising has years of practice underneath.
    - The dull middle of a thing has never yet seen you off.
curious:
  titles:
    steady: The Methodical Magician
    bold: The Fearless Alchemist
    tender: The Gatherer of Details
    playful: The Gleeful Inventor
    reflective: The Student of Wonders
    independent: The Maker of Curiosities
    generous: The Open Workshop
  firstSentences:
    - You mix two things together mainly because nobody has told you what happens.
    - When you hear something marvellous, you want to get the lid off it.
    - You keep going because you want to know how it turns out.
  secondSentences:
    - Your best ideas begin life as a test patch.
    - You pick up influences the way a hull picks up barnacles.
    - When a scene flops, you are first backstage to find out why.
bold:
  titles:
    steady: The Monument Maker
    curious: The Maker of Splashes
    tender: The Blazing Spirit
    playful: The Showstopper
    reflective: The Single Brushstroke
    independent: The Avant-Garde
    generous: The Grand Impresario
  firstSentences:
    - A blank page has about four seconds’ peace once you walk in.
    - You come in loudly, and the rest of the band finds its courage.
    - You would tear up two good acts to get one great one.
  secondSentences:
    - You use the best paint first.
    - If you hit a wrong note, the back row gets to enjoy it too.
    - When it is time to cut, you use the big scissors.
tender:
  titles:
    steady: The Labour of Love
    curious: The Poet of Small Things
    bold: The Heartstring Player
    playful: The Fond Storyteller
    reflective: The Moonlit Maker
    independent: The Hidden Masterpiece
    generous: The Handmade Heart
  firstSentences:
    - You remember the exact colour of things that you have loved.
    - You play to one listener, and the whole room feels overheard.
    - Whatever you make has a pulse, and you can feel it.
  secondSentences:
    - There is a real memory mixed into everything you paint.
    - You can hear the shy idea underneath the loud ones.
    - Even your villains end up with somewhere warm to sleep.
playful:
  titles:
    steady: The Daily Doodler
    curious: The Inspired Inkblot
    bold: The Riot of Colour
    tender: The Sock Puppet Laureate
    reflective: The Nonsense Poet
    independent: The Offbeat Genius
    generous: The Carnival Maker
  firstSentences:
    - Your masterpieces tend to start as messing about.
    - Give you a wrong note and you will have a chorus by teatime.
    - When the plot gets stuck, you send on a penguin.
  secondSentences:
    - You have never been sure that the lines were for colouring inside.
    - Rehearsals run late when you are there, and nobody minds.
    - You like an ending with a trapdoor in it.
reflective:
  titles:
    steady: The Slow-Burning Spark
    curious: The Midnight Muse
    bold: The Dramatic Pause
    tender: The Twilight Poet
    playful: The Sly Miniaturist
    independent: The Lamplit Visionary
    generous: The Unseen Director
  firstSentences:
    - You look for an hour, then make the one mark that was needed.
    - You hear the shape of the whole piece while others are learning their parts.
    - You find out what a thing is about, then remove whatever is not.
  secondSentences:
    - You know when to stand well back and squint.
    - Some of your finest contributions are rests.
    - Your second draft knows things that the first only suspected.
independent:
  titles:
    steady: The School of One
    curious: The Inventor of Worlds
    bold: The True Original
    tender: The Secret Virtuoso
    playful: The Splendid Eccentric
    reflective: The Limited Edition
    generous: The Anonymous Artist
  firstSentences:
    - You paint the sky the colour that you think it is.
    - You could be picked out of any orchestra within three notes.
    - A thing is finished when you say so, whatever the royal box thinks.
  secondSentences:
    - Your taste was not issued to you by anybody.
    - You join in best when you have a line of your own.
    - The last word on the ending is always yours.
generous:
  titles:
    steady: The Artist in Residence
    curious: The Neighbourhood Muse
    bold: The Festival Starter
    tender: The Maker of Gifts
    playful: The Master of Revels
    reflective: The Kindler of Ideas
    independent: The Wandering Wonder-Worker
  firstSentences:
    - Hand you the last paintbox and soon everyone is holding a brush.
    - People sound better than they are when you are playing alongside.
    - You finish things because somebody is saving a seat.
  secondSentences:
    - Your ideas tend to come with a person’s name on.
    - You will hand over your best tune and hum the harmony.
    - There is a part for everyone in whatever you put on.
