title: The man in the kitchen
cover: the-man-in-the-kitchen
free: true
names: [Sofia, Tanaka]
sentences:
  - It is Sofia's first day at work.
  - In the office kitchen, an old man is washing cups.
  - text: '"Excuse me," she says.'
    spokenText: '"Excuze me," she says.'
    senses: { Excuse: to forgive someone for something small }
  - '"I have a meeting with Mr. Tanaka at ten o''clock.'
  - text: It's his company, right?
    senses: { right: said to check that something is true }
  - Is he nice?"
  - '"Sometimes," says the man.'
  - '"But he talks too much."'
  - Sofia laughs and helps him with the cups.
  - text: At ten, she goes to the big office on the second floor.
    senses: { floor: one level of a building }
  - text: She is right on time.
    senses: { right: exactly or immediately }
  - The old man is behind the desk.
  - '"Please sit down," he says.'
  - '"And stop me when I talk too much."'
targetPhrases: [at work, excuse me, have a meeting, on time, sit down]
speakingPrompt: Talk about your work or school. Who do you see there?
frames:
  - At work, I talk to ___.
  - I have a meeting with ___ on ___.
  - I am always on time for ___.
writingPrompt: Write one sentence about a person at work or at school.
