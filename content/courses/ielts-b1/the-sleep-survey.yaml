title: The sleep survey
cover: the-sleep-survey
free: false
names: [Ivan, Rahman]
speakers: { Rahman: female, Ivan: male }
sentences:
  - text: Dr. Rahman, I've carried out my survey, and the results are amazing.
    speaker: Ivan
  - text: According to my research, students love getting up early.
    speaker: Ivan
    senses:
      love: to care about someone
      early: before the usual or expected time
  - text: That's certainly a surprise, Ivan.
    speaker: Rahman
  - text: How many people took part in it?
    speaker: Rahman
  - text: Eighty, and almost all of them are awake before six.
    speaker: Ivan
  - text: They also exercise much more than we thought.
    speaker: Ivan
  - text: I see.
    speaker: Rahman
    senses: { see: to understand }
  - text: And where did you find these people?
    speaker: Rahman
  - text: Outside the swimming pool, on my way to work.
    speaker: Ivan
    senses:
      way: a route
      work: the place where you do it
  - text: At what time?
    speaker: Rahman
  - text: Half past six in the morning.
    speaker: Ivan
    senses: { past: later than a time }
  - text: Oh, wait.
    speaker: Ivan
  - text: Go on, you're nearly there.
    speaker: Rahman
  - text: Who did you leave out?
    speaker: Rahman
    senses: { leave: to let something stay in a place or state }
  - text: Everybody who was asleep.
    speaker: Ivan
  - text: So the whole project was a waste of time!
    speaker: Ivan
  - text: Not at all.
    speaker: Rahman
  - text: The answers you get depend on the people you ask.
    speaker: Rahman
  - text: Some scientists take twenty years to learn that, so put it in your report.
    speaker: Rahman
    senses: { take: to need an amount of time or effort }
  - text: Should I collect some more information as well?
    speaker: Ivan
  - text: Yes, try to find a more typical group.
    speaker: Rahman
  - text: There's a party on Friday.
    speaker: Ivan
  - text: I could ask everyone who's still there at three.
    speaker: Ivan
  - text: Sit down, Ivan.
    speaker: Rahman
targetPhrases: [carry out, according to, take part in, leave out, a waste of time, depend on]
speakingPrompt: Describe a project that taught you something. Say what you did, what went wrong and what you learned.
frames:
  - I once took part in ___.
  - It wasn't a waste of time, because ___.
  - I learned that good results depend on ___.
writingPrompt: Write one sentence about what a good night's sleep depends on for you.
