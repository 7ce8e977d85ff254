title: A toast to my sister
cover: a-toast-to-my-sister
free: false
names: [Priya, Lukas, Arjun]
sentences:
  - text: Good evening, everyone, and for those who don't know me, I'm Arjun, the bride's little brother.
    senses:
      Good: of high quality
      know: to be familiar with a person or place
  - text: Priya has given me three minutes and a list of forbidden subjects, so I'll skip the incident with the goat.
    spokenText: Preeya has given me three minutes and a list of for-bidden subjects, so I'll skip the incident with the goat.
    senses: { subjects: the thing that is being talked or written about }
  - Growing up, I looked up to my sister, largely because she told me to.
  - text: She ran our childhood like a small airline.
    senses: { ran: to be in charge of a business or activity }
  - There were schedules, there were safety announcements, and complaints were ignored.
  - But when I failed my final exams, she drove five hours through the night without being asked.
  - She sat on my floor, made a study plan and never brought it up again.
  - text: I have always been able to count on her, and I'm ashamed to say I took that for granted.
    senses: { took: to understand or think of something in a certain way }
  - text: It never crossed my mind that she might like someone to count on too.
    senses: { like: to want }
  - Then, two summers ago, the three of us drove to the coast.
  - text: Lukas was at the wheel, and he was clearly going the wrong way.
    senses:
      wheel: the round part that a driver turns to steer
      way: a route
  - I waited for the explosion.
  - When none came, I leaned forward and saw something I had never seen in a moving vehicle.
  - My sister was asleep.
  - Lukas, you have no sense of direction, and she trusts you completely.
  - text: Please raise your glasses, everybody, because I have four seconds left.
    lemmas: { left: left }
    senses: { left: still there after the rest has gone }
targetPhrases: [look up to, bring up, count on, cross my mind, sense of direction]
speakingPrompt: Give a short toast to someone you love. Tell one story that shows what they are like.
frames:
  - I have always looked up to ___ because ___.
  - I knew I could count on ___ when ___.
  - It never crossed my mind that ___.
writingPrompt: Write one sentence about a person you can always count on.
