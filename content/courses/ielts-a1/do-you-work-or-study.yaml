title: Do you work or study?
cover: do-you-work-or-study
free: false
names: [Yusuf]
speakers: { Examiner: female, Yusuf: male }
sentences:
  - text: Good morning, Yusuf.
    speaker: Examiner
    senses: { Good: of high quality }
  - text: Do you work, or are you a student?
    speaker: Examiner
  - text: I work in my uncle's shop.
    speaker: Yusuf
  - text: I make the bread.
    speaker: Yusuf
  - text: What time do you get up?
    speaker: Examiner
  - text: At nine in the evening.
    speaker: Yusuf
  - text: I work at night.
    speaker: Yusuf
  - text: Do you like your job?
    speaker: Examiner
  - text: Yes, very much.
    speaker: Yusuf
  - text: The kitchen is warm, and the city is quiet.
    speaker: Yusuf
  - text: And what do you do in your free time?
    speaker: Examiner
    senses: { free: not busy or not being used }
  - text: I study English.
    speaker: Yusuf
  - text: I talk to the bread, because it never laughs at me.
    speaker: Yusuf
  - text: What do you usually do at this time of day?
    speaker: Examiner
  - text: I go to bed.
    speaker: Yusuf
  - text: Are there many more questions?
    speaker: Yusuf
targetPhrases: [get up, at night, very much, in my free time, go to bed]
speakingPrompt: Describe your work or studies. Say what you do, when you do it and why you like it.
frames:
  - I get up at ___ and go to ___.
  - In my free time, I ___.
  - At night, I usually ___.
writingPrompt: Write one sentence about what you do in your free time.
