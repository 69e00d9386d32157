sets:
  - id: money-1
    index: 1
    title: The Coin Orchard
    imageKeyByTrait:
      steady: winter-coin-jar
      curious: ripening-coins
      bold: prize-coin
      tender: winter-coin-jar
      playful: windfall-barrow
      reflective: coin-seedling
      independent: coin-orchard
      generous: windfall-barrow
    questions:
      - id: money-1-inheritance
        scenario: An old gardener you met only once has left you her orchard. You push open the gate and hear the trees jingling.
        imageKey: coin-orchard
        symbolism: The orchard is whatever comes to you unearned, and the first feeling that arrives with it.
        choices:
          - id: money-1-inheritance-coat
            label: Do the old gardener’s rounds in her coat
            traits: [tender, steady]
            interpretation: Money may reach you with a person still attached, and you seem to look after both.
            recollection: On inheriting an orchard that fruited coins, you put on the old gardener’s coat and watered her trees in her order.
          - id: money-1-inheritance-slice
            label: Slice a coin open to look for pips
            traits: [curious, reflective]
            interpretation: Good fortune might not feel like yours until you understand where it comes from.
            recollection: Left a whole orchard of money, you picked a single coin and sliced it open to see whether it had pips.
          - id: money-1-inheritance-latch
            label: Latch the gate and meet the trees alone
            traits: [independent, tender]
            interpretation: You may like to find out how you feel about your luck before anybody tells you.
            recollection: On your first day in the coin orchard, you latched the gate behind you and got to know the trees in private.
          - id: money-1-inheritance-sign
            label: Hang a pick-your-own sign on the gate
            traits: [generous, playful]
            interpretation: Perhaps luck only starts to feel real once other people are up the ladder with you.
            recollection: You had owned the coin orchard for about ten minutes when you hung a pick-your-own sign on the gate.
      - id: money-1-ripening
        scenario: The coins ripen from copper to silver to gold, if they hang long enough. Yours are nearly there. A magpie has noticed.
        imageKey: ripening-coins
        symbolism: The ripening branch stands for the wait between nearly having something and having it.
        choices:
          - id: money-1-ripening-stand
            label: Face down the magpie and hold out for gold
            traits: [bold, steady]
            interpretation: You seem able to live with suspense when the thing you want is in plain sight.
            recollection: With a magpie eyeing your half-ripe coins, you planted yourself under the branch and held out for gold.
          - id: money-1-ripening-silver
            label: Sit and wonder if silver coins would do
            traits: [reflective, tender]
            interpretation: Before wanting more, you may check whether you are already fond of what you have.
            recollection: While the coins ripened and the magpie edged closer, you sat in the grass wondering whether silver might be plenty.
          - id: money-1-ripening-tops
            label: Hang up bottle tops to test the magpie
            traits: [playful, curious]
            interpretation: A worry about money might shrink for you as soon as it can be turned into a contest.
            recollection: When a magpie took an interest in your crop, you hung the tree with bottle tops to see if it could tell.
          - id: money-1-ripening-daily
            label: Pick one coin a day and salute the magpie
            traits: [steady, playful]
            interpretation: A little that comes regularly may please you more than a lot that might.
            recollection: Under the eye of a thieving magpie, you picked exactly one coin each morning and saluted the bird as you left.
      - id: money-1-windfall
        scenario: 'A gale shakes down a whole barrowful overnight. Windfalls do not keep: by sunset, every one will have turned into a leaf.'
        imageKey: windfall-barrow
        symbolism: The barrow shows what you reach for when keeping is not one of the options.
        choices:
          - id: money-1-windfall-band
            label: Hire a brass band to follow you about
            traits: [playful, independent]
            interpretation: Given a free hand, you might choose the story over anything that needs dusting.
            recollection: With a barrow of coins that would be leaves by sunset, you hired a brass band to accompany your errands.
          - id: money-1-windfall-horse
            label: Track down the toy a friend lost at six
            traits: [tender, playful]
            interpretation: The best use you can imagine for money may be to mend one small, old sadness.
            recollection: You wheeled a day’s windfall round every junk shop in town, looking for the toy a friend had lost at six.
          - id: money-1-windfall-lunch
            label: Treat the entire village to lunch
            traits: [generous, bold]
            interpretation: When you picture plenty, you seem to picture a long table with everybody at it.
            recollection: Given until sunset to use a barrowful of gold, you pushed it into the village and stood everybody lunch.
          - id: money-1-windfall-train
            label: Take the first train to anywhere, alone
            traits: [independent, curious]
            interpretation: To you, money may be mostly a way of not having to explain where you are going.
            recollection: On the morning of the windfall, you filled your pockets and caught the first train out without telling a soul.
      - id: money-1-neighbour
        scenario: Over the wall, your neighbour has grown a single coin taller than his shed. People are coming by coach to admire it.
        imageKey: prize-coin
        symbolism: The giant coin is other people’s plenty, which always shows above the wall.
        choices:
          - id: money-1-neighbour-rows
            label: Go on tending and measuring your own trees
            traits: [steady, curious]
            interpretation: Your own last year may interest you more than anybody else’s best one.
            recollection: While coaches queued to see your neighbour’s enormous coin, you went along your own rows with a tape measure, as usual.
          - id: money-1-neighbour-shade
            label: Lie in the giant coin’s shade and think
            traits: [reflective, independent]
            interpretation: Other people’s plenty might set you wondering what it is like to have to look after it.
            recollection: When the neighbour’s giant coin blocked your sun, you lay in its shade and wondered how he would ever spend it.
          - id: money-1-neighbour-rival
            label: Challenge the neighbour to next year’s show
            traits: [bold, reflective]
            interpretation: You seem willing to want something out loud, even when the reason is unflattering.
            recollection: Faced with a coin taller than a shed, you told its grower that you were envious and would see him at next year’s show.
          - id: money-1-neighbour-cake
            label: Serve the coach parties tea and ask why they came
            traits: [curious, generous]
            interpretation: The spell that a large sum casts on people may intrigue you more than the sum.
            recollection: When coaches came to see your neighbour’s enormous coin, you handed tea over the wall and asked everyone what the attraction was.
      - id: money-1-frost
        scenario: Frost comes, and the trees bear nothing but buttons. One jar of summer coins glows on the sill, and spring is a long way off.
        imageKey: winter-coin-jar
        symbolism: The last jar stands for lean times, and for what you protect when there is less.
        choices:
          - id: money-1-frost-diaries
            label: Search old diaries for other lean winters
            traits: [curious, reflective]
            interpretation: A shortage might frighten you less once you can see how it works.
            recollection: In the winter when the trees bore only buttons, you went through the old gardener’s diaries to see if it had happened before.
          - id: money-1-frost-bonfires
            label: Spend your last jar on warming the trees
            traits: [bold, tender]
            interpretation: When something you love is at stake, holding back may feel like the greater risk.
            recollection: Down to one jar of coins in a hard frost, you spent the lot on bonfires to keep the trees warm.
          - id: money-1-frost-weeks
            label: Count the coins into a pile for each week
            traits: [steady, independent]
            interpretation: You may be able to bear very little quite calmly, so long as you know how little.
            recollection: With one jar left and spring far off, you counted the coins into small piles, one for every week of winter.
          - id: money-1-frost-lamp
            label: Share the jar’s glow with a cold neighbour
            traits: [tender, generous]
            interpretation: Going short seems to make you quicker to spot who else is.
            recollection: When frost left you a single glowing jar, you thought of the cold house next door and asked your neighbour in.
      - id: money-1-seedling
        scenario: In spring, a coin you dropped puts out two leaves. This tree will bear exactly as much as you ask, and you can ask only once.
        imageKey: coin-seedling
        symbolism: 'The seedling asks the question under all the others: how much would be enough?'
        choices:
          - id: money-1-seedling-nobody
            label: Ask for enough to answer to nobody
            traits: [independent, steady]
            interpretation: Enough, for you, may be the point at which every yes is voluntary.
            recollection: Offered a tree that would bear whatever you named, you asked for just enough never to have to answer to anybody.
          - id: money-1-seedling-year
            label: Ask for what your happiest year cost
            traits: [reflective, generous]
            interpretation: You might measure enough by looking back at when you were happy, and who was there.
            recollection: When the seedling asked how much, you worked out what your happiest year had cost and added a little for a guest.
          - id: money-1-seedling-surprise
            label: Tell the seedling to surprise you
            traits: [playful, bold]
            interpretation: A life with the sum already settled may sound slightly flat to you.
            recollection: With one chance to name your fortune for good, you crouched beside the seedling and told it to surprise you.
          - id: money-1-seedling-lane
            label: Ask for branches that overhang the lane
            traits: [generous, bold]
            interpretation: Your idea of enough seems to include people you have not even met.
            recollection: Allowed one request of the new tree, you asked for branches long enough to drop coins on everyone in the lane.
  - id: money-2
    index: 2
    title: The Floating Market
    imageKeyByTrait:
      steady: heron-scales
      curious: heron-scales
      bold: gramophone-boat
      tender: moon-in-change
      playful: noodle-raft
      reflective: starlit-coat
      independent: firefly-market
      generous: noodle-raft
    questions:
      - id: money-2-fireflies
        scenario: After dark, a market drifts down the river. Ordinary money is no good here, so the ferryman hands you a jar of ten fireflies.
        imageKey: firefly-market
        symbolism: 'The fireflies are spending money: bright, limited and eager to be let out.'
        choices:
          - id: money-2-fireflies-half
            label: Give a stranger half your fireflies
            traits: [generous, bold]
            interpretation: You may find it hard to enjoy a market while somebody beside you can only look.
            recollection: Handed ten fireflies to spend at the floating market, you tipped five straight into the empty jar of a stranger.
          - id: money-2-fireflies-all
            label: Spend all ten fireflies on one perfect thing
            traits: [bold, reflective]
            interpretation: One wholehearted yes might be worth more to you than ten reasonable ones.
            recollection: At the floating market you saw one perfect thing, knew it at once and handed over all ten of your fireflies.
          - id: money-2-fireflies-drift
            label: Drift past every boat and see what haunts you
            traits: [reflective, tender]
            interpretation: You seem to trust the wish that is still there after you have walked away.
            recollection: With your fireflies unspent, you drifted the whole length of the market to find out which stall you would miss.
          - id: money-2-fireflies-parcels
            label: Get ten mystery parcels and hand them round
            traits: [playful, generous]
            interpretation: For you, the best part of spending may be the moment before the paper comes off.
            recollection: You turned your ten fireflies into ten mystery parcels and had the whole ferry unwrapping them together.
      - id: money-2-scales
        scenario: The money changer is a heron. She weighs what is in your pockets, and your old bus ticket turns out heavier than a crown.
        imageKey: heron-scales
        symbolism: The scales stand for the gap between what a thing costs and what it is worth to you.
        choices:
          - id: money-2-scales-keep
            label: Decide for yourself what a bus ticket is worth
            traits: [independent, curious]
            interpretation: A price may strike you as one opinion, and you seem to prefer your own.
            recollection: When a heron valued your bus ticket above a crown, you took it off her scales to make up your own mind.
          - id: money-2-scales-post
            label: Post the old bus ticket to whoever sat beside you
            traits: [tender, generous]
            interpretation: Things might get their value, in your eyes, from who was there at the time.
            recollection: On learning that an old bus ticket was your greatest treasure, you posted it to the person who had sat beside you.
          - id: money-2-scales-weigh
            label: Weigh everything you own, down to your shoes
            traits: [curious, steady]
            interpretation: You may be less interested in a good price than in how prices get decided.
            recollection: After the heron’s scales preferred a bus ticket to a crown, you tried them on your keys, your scarf and both shoes.
          - id: money-2-scales-receipt
            label: Ask the heron for her valuation in writing
            traits: [steady, playful]
            interpretation: Even delightful news about money seems to suit you better with a receipt.
            recollection: Told by a heron that your bus ticket outweighed a crown, you politely asked her to put that in writing.
      - id: money-2-coat
        scenario: One boat sells a coat lined with the real night sky. It fits as if it knew you. The price is a month of your Sundays.
        imageKey: starlit-coat
        symbolism: The coat is the thing you long for, with its price shown in time.
        choices:
          - id: money-2-coat-mondays
            label: Offer to pay for the coat in Mondays
            traits: [playful, reflective]
            interpretation: You might treat a price as the opening line of a joke, while knowing just what you will not part with.
            recollection: Asked a month of Sundays for a coat lined with stars, you offered the tailor your Mondays with a straight face.
          - id: money-2-coat-picture
            label: Picture each Sunday you would be giving up
            traits: [reflective, steady]
            interpretation: You seem to see, beside anything you want, the thing it would replace.
            recollection: Before deciding on the coat lined with night sky, you pictured each of the Sundays it would cost, one at a time.
          - id: money-2-coat-sewed
            label: Ask whose sore fingers sewed on the stars
            traits: [tender, curious]
            interpretation: Behind a lovely object you may see somebody’s long evening.
            recollection: Trying on a coat full of stars, you found yourself asking whose fingers had sewn them all on.
          - id: money-2-coat-sundays
            label: Find out where all the spent Sundays go
            traits: [curious, steady]
            interpretation: Perhaps you like to follow a payment all the way to the other end before you make it.
            recollection: When a tailor named his price in Sundays, you wanted to know exactly where he kept them and what for.
      - id: money-2-supper
        scenario: You share noodles on a raft with five strangers. One bill comes for the table, long enough to trail in the river, payable in songs.
        imageKey: noodle-raft
        symbolism: The bill is the moment when money turns up among people who were getting on so well.
        choices:
          - id: money-2-supper-name
            label: Seize the bill and say who sings what
            traits: [bold, independent]
            interpretation: An awkward pause about money may bother you far more than the subject does.
            recollection: When the bill came to the noodle raft and everyone studied the water, you picked it up and announced who would sing what.
          - id: money-2-supper-exact
            label: Sing exactly one sixth of the bill
            traits: [steady, independent]
            interpretation: You might feel closest to people when everything between you is square.
            recollection: Presented with one bill for six, payable in songs, you worked out your sixth and sang it to the note.
          - id: money-2-supper-cook
            label: Slip off and settle up with the cook
            traits: [independent, generous]
            interpretation: You seem happy to pay a bit over the odds to stay out of a negotiation.
            recollection: While five strangers puzzled over the supper bill, you slipped away and sang your share to the cook, with a verse extra.
          - id: money-2-supper-encore
            label: Sing for the whole table, with an encore
            traits: [generous, playful]
            interpretation: Picking up the bill may be your way of saying that you had a lovely time.
            recollection: On a raft where supper was paid for in songs, you stood up and sang for all six, then did an encore.
      - id: money-2-change
        scenario: The sky goes suddenly dark. Checking your purse, you find that the plum seller has given you the moon in your change.
        imageKey: moon-in-change
        symbolism: The moon is getting more than your due, when nobody but you knows it.
        choices:
          - id: money-2-change-skim
            label: Skim the moon back to make its owner laugh
            traits: [playful, tender]
            interpretation: You may put a mistake right in whatever way leaves nobody embarrassed.
            recollection: Finding the moon in your change, you skimmed it back across the water so that the plum seller had to laugh.
          - id: money-2-change-hold
            label: Keep the moon a minute, to see how it feels
            traits: [reflective, independent]
            interpretation: Having something briefly might teach you all that you wanted from owning it.
            recollection: Given the moon by mistake, you held it for one private minute to learn what having that much was like.
          - id: money-2-change-far
            label: Ask the plum seller how she came by the moon
            traits: [curious, tender]
            interpretation: What passes through your hands seems to interest you more than whether it stays.
            recollection: When the moon turned up in your purse, you rowed it back and asked the plum seller how it had got into her till.
          - id: money-2-change-hang
            label: Hang the moon up where everyone can use it
            traits: [generous, reflective]
            interpretation: Perhaps you cannot quite enjoy having more once you have thought about who has less.
            recollection: With the moon in your purse and the whole river in darkness, you climbed a mast and hung it up for everyone.
      - id: money-2-tune
        scenario: At dawn, a collector draws alongside. She has heard the tune you hum without noticing, and asks you to name your price.
        imageKey: gramophone-boat
        symbolism: The tune is whatever is yours to offer, and the nerve it takes to put a figure on it.
        choices:
          - id: money-2-tune-refuse
            label: Row off humming, with the tune unsold
            traits: [independent, playful]
            interpretation: Owning something that has no price may be what makes you feel rich.
            recollection: Invited to name any price for the tune you hum, you rowed away into the dawn, humming it slightly louder.
          - id: money-2-tune-boat
            label: Ask for the collector’s entire boat
            traits: [bold, curious]
            interpretation: You might sooner hear a no than wonder how much higher you could have gone.
            recollection: When a collector asked what you wanted for your tune, you said her entire boat and waited to see her face.
          - id: money-2-tune-rent
            label: Charge one firefly a week, and stick to it
            traits: [steady, bold]
            interpretation: A modest figure that you can count on seems to be worth standing firm for.
            recollection: Asked to put a price on your own tune, you named one firefly a week and could not be budged.
          - id: money-2-tune-taught
            label: Ask only that your tune’s first singer is named
            traits: [tender, bold]
            interpretation: The terms you fight hardest for may have nothing to do with the amount.
            recollection: Your only price for the tune you hum was a promise that the collector would always say who taught it to you.
  - id: money-3
    index: 3
    title: The Dragon’s Holiday
    imageKeyByTrait:
      steady: hoard-bed
      curious: runaway-coins
      bold: dragon-wages
      tender: knight-teacup
      playful: dragon-departure
      reflective: dragon-postcard
      independent: hoard-bed
      generous: knight-teacup
    questions:
      - id: money-3-key
        scenario: The dragon is taking her first holiday in nine hundred years. She hands you the key to the hoard, then hovers in her sun hat.
        imageKey: dragon-departure
        symbolism: The key stands for being trusted with something that another has spent a life gathering.
        choices:
          - id: money-3-key-first
            label: Ask which coin the hoard began with
            traits: [curious, reflective]
            interpretation: A fortune may look to you like a story whose first page is the best.
            recollection: As the dragon dithered on the doorstep in her sun hat, you asked which coin the whole hoard had started with.
          - id: money-3-key-weight
            label: Take a moment to feel the weight of the key
            traits: [reflective, tender]
            interpretation: You seem to want to know what a thing means to someone before you take charge of it.
            recollection: Handed the key to nine hundred years of treasure, you stood still for a moment and let yourself feel its weight.
          - id: money-3-key-count
            label: Promise the dragon a count every evening
            traits: [steady, generous]
            interpretation: Your way of easing a worry might be to give it a figure at the same time each day.
            recollection: To get the dragon off on her holiday, you promised to send her a full count of the hoard every evening.
          - id: money-3-key-ice
            label: Treat the dragon to a holiday ice cream
            traits: [generous, tender]
            interpretation: You may notice that those who have the most are hardly ever treated.
            recollection: Seeing off a dragon who owned a mountain of gold, you slipped her a coin of your own for an ice cream.
      - id: money-3-night
        scenario: Your bed is on top of the hoard. It is used to being slept on by a dragon, and all night it shifts and clinks and will not settle.
        imageKey: hoard-bed
        symbolism: The restless gold is the way that money, much or little, can keep a person awake.
        choices:
          - id: money-3-night-pat
            label: Pat the gold until it drops off
            traits: [tender, steady]
            interpretation: You might meet a night-time worry as you would a frightened animal.
            recollection: On the night the hoard would not settle, you hung one arm out of bed and patted the gold until it slept.
          - id: money-3-night-roar
            label: Treat the hoard to your best dragon snore
            traits: [playful, generous]
            interpretation: Being ridiculous may be how you take the fright out of a serious sum.
            recollection: When the gold lay awake missing its dragon, you stretched out on top and did your best impression of her snore.
          - id: money-3-night-porch
            label: Wish the gold goodnight and sleep outside
            traits: [independent, tender]
            interpretation: You seem able to be responsible for something without letting it have your nights.
            recollection: With a fortune clinking under your mattress, you wished it goodnight and carried your blanket outside to sleep.
          - id: money-3-night-doors
            label: Fling the doors wide and air the gold
            traits: [bold, generous]
            interpretation: Money that only sits there might strike you as money with something wrong with it.
            recollection: Kept awake by a restless hoard, you got up and flung open doors that had been bolted for nine centuries.
      - id: money-3-knight
        scenario: On Wednesday, a rusty knight knocks. He has not come to fight. He wonders, looking at his feet, if he might borrow a cup of gold.
        imageKey: knight-teacup
        symbolism: The cup is any request for money, and everything it costs the person holding it.
        choices:
          - id: money-3-knight-recipe
            label: Ask what recipe calls for a cup of gold
            traits: [curious, playful]
            interpretation: A request may interest you so much that the asker forgets to be ashamed.
            recollection: When a rusty knight came to borrow a cup of gold, you were dying to know what he could possibly be making.
          - id: money-3-knight-helmet
            label: Fill the knight’s cup, then his helmet
            traits: [generous, curious]
            interpretation: You seem to assume that people ask for about half of what they need.
            recollection: Asked by a knight for one cup of gold, you filled his helmet as well and enquired what else he was short of.
          - id: money-3-knight-own
            label: Lend no gold, but oil the knight’s armour
            traits: [independent, steady]
            interpretation: You might prefer kinds of help that leave nobody in anybody’s debt.
            recollection: You told the borrowing knight that the gold was not yours to lend, then fetched a can and oiled his armour.
          - id: money-3-knight-tea
            label: Pour the knight some tea and hear him out
            traits: [tender, curious]
            interpretation: The asking may look to you like the part that hurts, so you see to that first.
            recollection: When a knight held out his cup for gold and could not meet your eye, you filled it with tea and listened.
      - id: money-3-escape
        scenario: On Friday, you leave the door ajar. A hundred coins grow legs and set off down the mountain in single file.
        imageKey: runaway-coins
        symbolism: The runaways are money lost through your own slip, and what you do in the next minute.
        choices:
          - id: money-3-escape-join
            label: Join the back of the coins’ parade
            traits: [playful, independent]
            interpretation: Once a loss has happened, you may feel you might as well get an outing from it.
            recollection: When a hundred coins marched out of the door you had left open, you fell in at the back and kept step.
          - id: money-3-escape-why
            label: Sit on the step and count what you will miss
            traits: [reflective, steady]
            interpretation: A loss may shrink for you once you have asked what the money was actually doing.
            recollection: As the runaway coins wound down the mountain, you sat on the step and worked out what difference they would really make.
          - id: money-3-escape-confess
            label: Tell the dragon you will win the coins back
            traits: [bold, reflective]
            interpretation: You might prefer to say a bad number aloud before it has time to grow.
            recollection: Having let a hundred of her coins escape, you wired the dragon within the hour and promised to get back every one.
          - id: money-3-escape-bolt
            label: Bolt the door and check each coin for legs
            traits: [steady, curious]
            interpretation: After a setback, your eye may go first to everything that is still there.
            recollection: When some of the dragon’s coins ran away, you bolted the door and went through the remainder, checking for legs.
      - id: money-3-postcard
        scenario: A scorched postcard arrives from the seaside. “Have not missed the gold once,” the dragon writes. “What do you suppose it was for?”
        imageKey: dragon-postcard
        symbolism: The postcard asks what all the keeping was in aid of.
        choices:
          - id: money-3-postcard-mattress
            label: Conclude that the gold was just a mattress
            traits: [reflective, playful]
            interpretation: Long thought about money may lead you somewhere surprisingly plain.
            recollection: Asked by postcard what the gold had been for, you thought about it all day and wrote back, “A mattress.”
          - id: money-3-postcard-lonely
            label: Tell the dragon you think she was lonely
            traits: [tender, bold]
            interpretation: You seem to see the feeling that a pile of things is standing in for.
            recollection: When the dragon wondered why she had gathered so much, you wrote back that you thought she had been lonely.
          - id: money-3-postcard-list
            label: Ask the dragon what is so good at the beach
            traits: [curious, playful]
            interpretation: What makes someone forget about money might interest you more than the money did.
            recollection: On hearing that the dragon had not missed her gold, you sent twenty questions about what was so good at the beach.
          - id: money-3-postcard-valley
            label: List what the gold could do for the valley
            traits: [generous, reflective]
            interpretation: To you, a hoard may look like a great many good turns that have not happened yet.
            recollection: You answered the dragon’s postcard with a careful list of roofs, bridges and birthdays in the valley that her gold could help.
      - id: money-3-wages
        scenario: She comes home on Sunday, freckled and smelling of chips, and throws open her best chest. “Your wages. Any one thing.”
        imageKey: dragon-wages
        symbolism: The chest shows what you will let yourself have when you have been told that you may.
        choices:
          - id: money-3-wages-carpet
            label: Take the flying carpet that seats one
            traits: [independent, bold]
            interpretation: The reward you care about most may be a way of leaving whenever you like.
            recollection: Offered any one thing from the dragon’s best chest, you chose a flying carpet with room for exactly one.
          - id: money-3-wages-crown
            label: Wear the silliest crown home on the bus
            traits: [playful, bold]
            interpretation: Grandeur seems to appeal to you mainly as a costume.
            recollection: For a week of minding the hoard, you took the silliest crown in the chest and wore it home on the bus.
          - id: money-3-wages-purse
            label: Take the purse that always holds one coin
            traits: [steady, independent]
            interpretation: Never quite running out might be your whole idea of luxury.
            recollection: Out of all the dragon’s treasures, you picked the small purse that would always have one coin left in it.
          - id: money-3-wages-egg
            label: Point past the chest to the dragon’s egg
            traits: [bold, independent]
            interpretation: You may hear “anything” as a word that is meant to be tested.
            recollection: When the dragon said that you could have any one thing, you pointed straight past the chest at her egg.
