title: I'm almost there
cover: im-almost-there
free: false
note: Use "am", "is" or "are" with an -ing verb for something that is happening now, as in "I am waiting". In a question, say "Are you waiting?"
names: [Lena, Sami]
speakers: { Lena: female, Sami: male }
sentences:
  - text: Sami, where are you?
    speaker: Lena
  - text: I'm waiting for you at the cinema.
    speaker: Lena
  - text: Hi, Lena!
    speaker: Sami
  - text: I'm getting off the bus right now.
    speaker: Sami
    senses: { right: exactly or immediately }
  - text: Really?
    speaker: Lena
  - text: What's that noise?
    speaker: Lena
  - text: Is someone taking a shower on the bus?
    speaker: Lena
  - text: No, it's raining.
    speaker: Sami
  - text: It isn't raining.
    speaker: Lena
    spokenText: It izent raining.
  - text: I'm standing in the sun.
    speaker: Lena
  - text: Are you brushing your teeth?
    speaker: Lena
  - text: Okay, okay, I'm still at home.
    speaker: Sami
  - text: I'm sorry!
    speaker: Sami
  - text: I'm putting on my shoes.
    speaker: Sami
  - text: Wait, is that your cat?
    speaker: Sami
  - text: Why is your cat at the cinema?
    speaker: Sami
  - text: She isn't.
    speaker: Lena
    spokenText: She izent.
  - text: She's sleeping on my bed.
    speaker: Lena
  - text: And what are you doing?
    speaker: Sami
  - text: I'm getting up.
    speaker: Lena
targetPhrases: [wait for, right now, take a shower, at home, put on]
speakingPrompt: Look around you. What are you doing, and what are other people doing?
frames:
  - Right now, I am ___.
  - At home, my family is ___.
  - I am waiting for ___.
writingPrompt: Write one sentence about what a friend is doing right now.
