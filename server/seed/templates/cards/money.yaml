steady:
  titles:
    curious: The Orchard Almanac
    bold: The Gold Standard
    tender: The Rainy-Day Guardian
    playful: The Jam Jar Tycoon
    reflective: The Long Game
    independent: The Walled Orchard
    generous: The Village Granary
  firstSentences:
    - You can stand in the middle of August and remember February.
    - You can cross a whole market without forgetting what you came for.
    - A dragon could leave you the key and enjoy her holiday.
  secondSentences:
    - However good the harvest, one jar goes on the high shelf.
    - Somewhere in your head, a running total is being kept.
    - Whatever you borrow goes back early, and cleaner.
curious:
  titles:
    steady: The Small Print Sleuth
    bold: The Gold Prospector
    tender: The Heirloom Detective
    playful: The Market Magpie
    reflective: The Coin Botanist
    independent: The Lone Treasure Hunter
    generous: The Bargain Scout
  firstSentences:
    - Given a money tree, you would mostly want a look at the roots.
    - You ask a stallholder the price and leave with their life story.
    - To you, a hoard is a museum that nobody has labelled yet.
  secondSentences:
    - Your idea of plenty is never running out of things to try.
    - You cannot pass a box marked “odds and ends”.
    - Even a loss is bearable once you know where it went.
bold:
  titles:
    steady: The Golden Nerve
    curious: The Doubloon Diver
    tender: The Dragon’s Equal
    playful: The Merry Haggler
    reflective: The Shrewd Buccaneer
    independent: The Merchant Adventurer
    generous: The Tree Shaker
  firstSentences:
    - You want the fruit at the top of the tree, and you say so.
    - You can name your price and then stop talking.
    - You think treasure goes stale if nobody takes it anywhere.
  secondSentences:
    - When something is ripe, you are first up the ladder.
    - If nobody else will mention the bill, you will.
    - Offered anything you like, you take the offer literally.
tender:
  titles:
    steady: The Keepsake Treasurer
    curious: The Sentimental Valuer
    bold: The Heart of Gold
    playful: The Lucky Sixpence
    reflective: The Golden Locket
    independent: The Secret Benefactor
    generous: The Good Fairy
  firstSentences:
    - You remember who gave you something long after you forget how much.
    - You notice who is reading the menu by its prices.
    - The things you would guard with fire would fetch almost nothing.
  secondSentences:
    - Good fortune makes you want to thank somebody.
    - Behind every price tag, you see a pair of hands.
    - People can ask you for help and keep their dignity.
playful:
  titles:
    steady: The Pocket Money Mogul
    curious: The Lucky Dipper
    bold: The Coin Flipper
    tender: The Chocolate Coin
    reflective: The Treasury Jester
    independent: The Barefoot Millionaire
    generous: The Founder of the Feast
  firstSentences:
    - A coin found in last year’s coat can make you rich all day.
    - You judge a bargain by how good a story it makes.
    - Shown a mountain of gold, you wonder about sliding down it.
  secondSentences:
    - Even your leanest winter has a party in it somewhere.
    - There is always room in your basket for one absurd thing.
    - No crown stays solemn once you have tried it on.
reflective:
  titles:
    steady: The Weigher of Gold
    curious: The Penny Philosopher
    bold: The Golden Touchstone
    tender: The Wishing Well
    playful: The Wry Appraiser
    independent: The Connoisseur of Enough
    generous: The Wise Steward
  firstSentences:
    - While others ask how to get more, you ask how much would do.
    - You walk away from a lovely thing to see whether it follows you.
    - You look at a hoard and wonder what its owner was afraid of.
  secondSentences:
    - You let a wish ripen before you pick it.
    - You work out what things cost in hours and Sundays.
    - Sooner or later, you ask what it was all for.
independent:
  titles:
    steady: The Gold Sovereign
    curious: The Beachcomber
    bold: The Unbought Spirit
    tender: The Soft-Hearted Dragon
    playful: The Happy Scrumper
    reflective: The Light Traveller
    generous: The No-Strings Giver
  firstSentences:
    - You would take one tree of your own over a share in a forest.
    - Nobody has ever sold you anything by saying that it is popular.
    - The only treasure you would breathe fire over is your freedom.
  secondSentences:
    - What grows over the neighbour’s wall is the neighbour’s affair.
    - You like to pay your way and row yourself home.
    - You check every gift for strings before you lift it.
generous:
  titles:
    steady: The Laden Bough
    curious: The Patron of Odd Ideas
    bold: The Horn of Plenty
    tender: The Open Hand
    playful: The Walking Windfall
    reflective: The Sharer of Harvests
    independent: The Robin Hood
  firstSentences:
    - Your best branches all hang over somebody else’s side of the wall.
    - You go to market for yourself and come home with presents.
    - You would make a hopeless dragon and a very popular one.
  secondSentences:
    - When you count what you have, you count it in portions.
    - Your sums have a way of coming out in the other person’s favour.
    - Ask you for a cupful and it comes back heaped.
