entries:
  - id: bold-01
    insight: Your hand tends to go up before you have heard what the volunteers are for. The details have usually caught up with you on the way.
    task: Recall the best thing you ever agreed to too quickly, and what it led to.
  - id: bold-02
    insight: After the third “I don’t mind, what do you fancy?”, it is probably you who names a place. Whole groups have eaten because of you.
    task: Before you settle something today, ask the person who has said least for their pick.
  - id: bold-03
    insight: People may assume that you don’t get nervous. It could be that you do, and simply find the waiting worse than the jump.
    task: Tell someone about a time when your knees were shaking and nobody could tell.
  - id: bold-04
    insight: A progress bar stuck at ninety-nine can test you more than a real emergency. An emergency at least has a part for you in it.
    task: Get through one wait today with your hands still, and note the second at which you want to intervene.
  - id: bold-05
    insight: You are apt to say what the whole room is thinking, and then get thanked for it afterwards, in private, by the whole room.
    task: Think who last stuck their neck out before you could, and tell them that you noticed.
  - id: bold-06
    insight: Your flops seem to turn into anecdotes unusually fast, sometimes before the smoke has cleared.
    task: Take a mishap you tell for laughs, and write the one line that you always leave out.
  - id: bold-07
    insight: Cold water, you might argue, is only made worse by the steps. You tend to take awkward conversations the same way.
    task: Before raising something today, ask “Is now a good moment?” and let the other person use the steps.
  - id: bold-08
    insight: “You’d never manage it” may be the most reliable way to get you to do something, whether or not you wanted to.
    task: Think of one goal of yours, and ask if you would still want it with nobody to prove wrong.
  - id: bold-09
    insight: While others discuss how to begin, you have often made a bad version already. Everyone finds it much easier to improve on that.
    task: Give something you have in mind a three-minute first draft, as rough as you like.
  - id: bold-10
    insight: You have likely had a few things in life purely because you asked, while better-qualified people were waiting to be offered.
    task: Make one small, cheerful request that could easily get a no.
  - id: bold-11
    insight: At the top of a hill, you may give the view about four seconds before you spot the next hill.
    task: Go back to the last thing you pulled off, and be pleased about it for one full minute.
  - id: bold-12
    insight: A good row can leave you refreshed and rather hungry. The other person might still be picking over it next week.
    task: Send a friendly word to the last person you disagreed with, on any other subject.
  - id: bold-13
    insight: Perhaps you walk slightly ahead of whoever you are with, including when you don’t know the way.
    task: Let someone else set the pace of one walk, meal or conversation.
  - id: bold-14
    insight: Given the choice, you would rather wince at something you did than wonder about something you didn’t. Your wince collection may be excellent.
    task: Find the rare thing you have been circling, and write down what the first move would be.
  - id: bold-15
    insight: Courage seems to be catching, and you may be a carrier. Someone has probably done a brave thing by imagining what you would say.
    task: Ask a friend what they are working up to, and just hear the answer.
  - id: bold-16
    insight: When life goes flat, you might move all the furniture or cut off your hair. Some people merely open a window.
    task: Shift one object a hand’s width, and see how much change that turns out to be.
  - id: bold-17
    insight: A clear no probably suits you better than a long maybe. You can do something with a no.
    task: If you have left anyone with a maybe, turn it into a real answer.
  - id: bold-18
    insight: The things that scare you may be oddly small. A stage is fine; “that hurt my feelings” is the high board.
    task: Say “I missed you” or “I wasn’t sure” today, if there is a moment when it is true.
  - id: bold-19
    insight: You can sound completely certain about an idea you met a minute ago. Listeners may not realise that they were meant to push back.
    task: Follow one opinion today with “Tell me where that’s wrong”.
  - id: bold-20
    insight: 'One trip from the door with all the bags, whatever it does to your fingers: this could be your approach to most weeks.'
    task: Look at what you have loaded onto today, and leave one item for a second trip.
  - id: bold-21
    insight: When you like someone, they tend to find out the same day. It spares people a surprising amount of guesswork.
    task: Tell a person whose work you enjoy exactly which bit, in two sentences.
  - id: bold-22
    insight: The last minute seems to be where you feel most awake, which would explain why you visit so often.
    task: Give a dull chore a deadline four minutes from now, and make it a close thing.
  - id: bold-23
    insight: 'You might be good at leaving: the bad film, the wrong party, the plan gone stale. Others often follow once you have found the exit.'
    task: Name one thing you stayed with past the boring part, and what was on the other side.
  - id: bold-24
    insight: Turning round can be harder for you than setting off, especially when you have told everyone it is definitely this way.
    task: Announce one change of mind with all the gusto you gave the original.
