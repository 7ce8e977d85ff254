title: A toast to my sister
cover: a-toast-to-my-sister
free: false
names: [Priya, Lukas, Arjun]
sentences:
  - Good evening, everyone, and for those who don't know me, I'm Arjun, the bride's little brother.
  - text: Priya has given me three minutes and a list of forbidden subjects, so I'll skip the incident with the goat.
    spokenText: Preeya has given me three minutes and a list of for-bidden subjects, so I'll skip the incident with the goat.
  - Growing up, I looked up to my sister, largely because she told me to.
  - She ran our childhood like a small airline.
  - There were schedules, there were safety announcements, and complaints were ignored.
  - But when I failed my final exams, she drove five hours through the night without being asked.
  - She sat on my floor, made a study plan and never brought it up again.
  - I have always been able to count on her, and I'm ashamed to say I took that for granted.
  - It never crossed my mind that she might like someone to count on too.
  - Then, two summers ago, the three of us drove to the coast.
  - Lukas was at the wheel, and he was clearly going the wrong way.
  - I waited for the explosion.
  - When none came, I leaned forward and saw something I had never seen in a moving vehicle.
  - My sister was asleep.
  - Lukas, you have no sense of direction, and she trusts you completely.
  - Please raise your glasses, everybody, because I have four seconds left.
targetPhrases: [look up to, bring up, count on, cross my mind, sense of direction]
speakingPrompt: Give a short toast to someone you love. Tell one story that shows what they are like.
frames:
  - I have always looked up to ___ because ___.
  - I knew I could count on ___ when ___.
  - It never crossed my mind that ___.
writingPrompt: Write one sentence about a person you can always count on.
