title: The teacher who was wrong
cover: the-teacher-who-was-wrong
free: true
names: [Nguyen]
sentences:
  - text: I'd like to talk about Mrs. Nguyen, my math teacher in high school.
    spokenText: I'd like to talk about Mrs. Win, my math teacher in high school.
    senses: { like: to want }
  - On the first day, she told us something strange.
  - '"I will make a mistake in every lesson," she said.'
  - '"If you find it, you get a piece of chocolate."'
  - text: I wasn't good at math, but I was very interested in chocolate.
    senses: { good: able to do something well }
  - text: So I began to pay attention.
    senses: { pay: to give something such as attention or respect }
  - I checked every number on the board, and I even studied the night before.
  - One Friday, nobody could find the mistake.
  - text: We stayed after class and checked everything three times.
    senses: { times: one occasion when something happens }
  - Finally, we asked her for the answer.
  - '"I said there was a mistake in every lesson," she told us.'
  - '"That was today''s mistake."'
  - Thanks to her, I am now an engineer.
targetPhrases: [make a mistake, good at, interested in, pay attention, thanks to]
speakingPrompt: Describe a teacher you remember. Say what they taught, what their lessons were like and how they helped you.
frames:
  - At school, I was good at ___.
  - I paid attention because ___.
  - Thanks to my teacher, I ___.
writingPrompt: Write one sentence about a person who helped you. Begin with "Thanks to".
