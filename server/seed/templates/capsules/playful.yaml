entries:
  - id: playful-01
    insight: Solemn occasions can be dangerous for you. The more a room requires a straight face, the funnier the squeak of someone’s shoe.
    task: Recall the worst moment at which you ever got the giggles, and remind whoever was with you.
  - id: playful-02
    insight: A sock is rarely just put in the basket, with you. It is more likely thrown from the doorway, with the championship at stake.
    task: Give your dullest chore a scoring system, and set a record.
  - id: playful-03
    insight: You may have friendships that run on one word, which stopped making sense years ago and still works every time.
    task: Send that word to the person who will understand, with no explanation.
  - id: playful-04
    insight: Even as a day goes wrong, part of you is probably taking notes and hoping it gets slightly worse, for the story.
    task: Give today’s first annoyance a chapter title.
  - id: playful-05
    insight: Perhaps the appliances in your life have names, and one of them has an attitude. You don’t like to live among strangers.
    task: Write a short, fair character reference for an object you use daily.
  - id: playful-06
    insight: A sincere compliment can have you reaching for a joke like someone grabbing a towel.
    task: Recall the last compliment you batted away, and give it ten seconds of being true.
  - id: playful-07
    insight: Teasing might be your highest honour. With people you don’t much like, you are perfectly polite.
    task: Tell someone you often tease one thing you admire, and let them wonder what has come over you.
  - id: playful-08
    insight: Your best ideas often arrive disguised as the stupid suggestion. Everyone laughs, and then someone says “hang on”.
    task: Think up the three worst solutions to a problem of yours, and search them for a usable part.
  - id: playful-09
    insight: Alone, you quite possibly sing about what you are doing. The work is uneven, but “Where Are My Other Shoes” has its admirers.
    task: Give the next thing you do a four-line theme tune, aloud or otherwise.
  - id: playful-10
    insight: When a room goes tense, you tend to find the remark that lets everyone breathe. It looks like mucking about and takes a safecracker’s ear.
    task: Think back to one moment you rescued with a laugh, and take a private bow.
  - id: playful-11
    insight: On days when you aren’t funny, people may ask what is wrong. It can be hard to get a night off from being good company.
    task: Let one opening for a joke go past today, and watch what the conversation does instead.
  - id: playful-12
    insight: A low wall still seems to you like something to walk along. Most adults stopped receiving these invitations some time ago.
    task: Look about for what an eight-year-old would do here, and do the most discreet version.
  - id: playful-13
    insight: A form that takes six minutes can sit on your table for a month. Difficult you can do; dull is the real opponent.
    task: Do two minutes of something tedious while narrating it as a wildlife film.
  - id: playful-14
    insight: You might prize one snort from a serious person above a whole room of easy laughers.
    task: Work out what really amuses the most solemn person you know. It may not be what amuses you.
  - id: playful-15
    insight: Misprinted signs and dogs who resemble their owners seem to turn up wherever you go. Possibly they are everywhere, and you are on duty.
    task: Find one accidental face in a socket, a bag or a building, and decide what it has just heard.
  - id: playful-16
    insight: Some of the truest things you have ever said were probably said in a silly voice, so that they could be returned if they didn’t fit.
    task: Take one thing you recently half joked, and say it to yourself in your own accent.
  - id: playful-17
    insight: Winning seems to interest you less than keeping the game going. You have been known to change the rules to help whoever is about to give up.
    task: Start a game that takes one message, such as a film plot told badly for someone to guess.
  - id: playful-18
    insight: Organised fun can leave you cold. Yours tends to break out at the back, during the instructions.
    task: Decorate the margin of something sensible.
  - id: playful-19
    insight: Your stories may gain a little with each outing. The goose was large to begin with, and is now about the size of a pony.
    task: Tell yourself a favourite anecdote strictly as it happened, and see what was good about the original.
  - id: playful-20
    insight: Being quick to laugh could be your most underrated kindness. People go home from you believing that they are hilarious.
    task: Quote someone’s own good line back to them, and say that you are still enjoying it.
  - id: playful-21
    insight: Small children and dogs seem to spot you across a room, as one professional recognises another.
    task: Teach yourself, or anyone handy, one shadow animal or trick with your thumbs.
  - id: playful-22
    insight: Because you make it look like a lark, people can miss how hard you tried. You may have arranged it that way.
    task: Admit to one person, or one page, something you would really like to be good at.
  - id: playful-23
    insight: “Five more minutes” may have been your position since early childhood. Somebody has to believe that the best bit is still to come.
    task: 'End one pleasant thing today with a proper finale: a flourish, a bow or closing credits.'
  - id: playful-24
    insight: Given a sensible option and one shaped like a frog, you are inclined to feel that the matter has been decided.
    task: Rename one alarm, list or file so that it pleases you every time it appears.
