steady:
  titles:
    curious: The Tide Reader
    bold: The Sea Wall
    tender: The Safe Harbour
    playful: The Favourite Waltz
    reflective: The Harbour Light
    independent: The Lighthouse Keeper
    generous: The Constant Flame
  firstSentences:
    - You love by staying where someone can find you.
    - You grow on people slowly, and then they cannot picture the room without you.
    - Your love is at its best around day four hundred.
  secondSentences:
    - Whatever the weather, your answer comes on the next tide.
    - When the music stops, you are still the person you seemed.
    - After any quarrel, you still say goodnight.
curious:
  titles:
    steady: The Lifelong Pen Pal
    bold: The Romantic Explorer
    tender: The Heart Reader
    playful: The Smitten Detective
    reflective: The Scholar of Hearts
    independent: The Cloud Rambler
    generous: The Devoted Biographer
  firstSentences:
    - You say “I adore you” by asking one more question.
    - You fall for the odd detail that someone nearly left out.
    - You can know a person for years and still suspect there is another room.
  secondSentences:
    - You read the postscript first, since that is where people hide things.
    - No mask stays on for long once you get interested.
    - When someone changes, you want to be the first to meet them.
bold:
  titles:
    steady: The Lifeboat Heart
    curious: The Headlong Romantic
    tender: The Open Love Letter
    playful: The Daredevil Sweetheart
    reflective: The Midnight Declaration
    independent: The Grand Entrance
    generous: The Grand Gesture
  firstSentences:
    - You say it first, and you sign your name.
    - When you like someone, you cross the room while others are still finding their shoes.
    - You would rather have the storm tonight than a week of drizzle.
  secondSentences:
    - If a silence goes on too long, you get the boat out.
    - When it counts, yours is the first mask off.
    - Nobody who travels with you has to guess what you want.
tender:
  titles:
    steady: The Soft Landing
    curious: The Seashell Listener
    bold: The Unmasked Heart
    playful: The Blushing Dancer
    reflective: The Keeper of Letters
    independent: The Pearl in the Shell
    generous: The Silk Quilt
  firstSentences:
    - You can hear a bad day in a two-word message.
    - People take their masks off near you without quite deciding to.
    - Even mid-quarrel, you notice that the other person is cold.
  secondSentences:
    - Anything fragile that is sent to you arrives in one piece.
    - Your face tends to give away how much you care.
    - The mended places are the ones you love best.
playful:
  titles:
    steady: The Paper Boat Captain
    curious: The Charming Accomplice
    bold: The Ceiling Waltzer
    tender: The Shared Umbrella
    reflective: The Wry Postscript
    independent: The Runaway Balloon
    generous: The Confetti Heart
  firstSentences:
    - Your love letters look a lot like nonsense, and the right people keep them all.
    - You know you have found someone when you both laugh at the wrong moment.
    - You can keep one joke in the air between two people for years.
  secondSentences:
    - There is usually something daft tucked into the envelope.
    - Grand occasions get less frightening once you start whispering.
    - Few sulks survive a whole afternoon with you.
reflective:
  titles:
    steady: The Deep Anchorage
    curious: The Moonlit Correspondent
    bold: The Letter Finally Sent
    tender: The Message in a Bottle
    playful: The Balcony Wit
    independent: The Moon on the Lake
    generous: The Secret Admirer
  firstSentences:
    - You answer slowly, and people keep what you wrote.
    - You notice someone for a long while before they notice being noticed.
    - You can tell when the argument about the teaspoon is about something else.
  secondSentences:
    - Big feelings get carried somewhere private, then answered with care.
    - You keep one remark from the evening, and it lasts you for weeks.
    - You keep the logbook, and know how far the two of you have come.
independent:
  titles:
    steady: The Light Across the Bay
    curious: The Faraway Postcard
    bold: The Solo Balloonist
    tender: The Hidden Cove
    playful: The Dancer at Dawn
    reflective: The Island Heart
    generous: The Open Sky
  firstSentences:
    - You love like a lighthouse, from your own rock and for miles.
    - You were happy to come alone, so it means something when you stay for a dance.
    - You give the people you love a great deal of sky.
  secondSentences:
    - One cove stays off the map, and you are better company for it.
    - You choose your own people, whatever the seating plan says.
    - An afternoon on your own cloud brings you back fonder.
generous:
  titles:
    steady: The Faithful Tide
    curious: The Perfect Parcel
    bold: The Armful of Roses
    tender: The Warmest Welcome
    playful: The Sun at Midnight
    reflective: The Star Lighter
    independent: The Fair Wind
  firstSentences:
    - Your affection tends to arrive in a parcel, still warm.
    - When you like someone, you turn them towards the light.
    - You would throw your own bags overboard to keep someone else aloft.
  secondSentences:
    - No boat leaves your harbour empty.
    - Whoever dances with you goes home feeling good at it.
    - When someone reaches for a star, you are the one holding the ladder.
