title: The surprise party
cover: the-surprise-party
free: false
note: Use "am", "is" or "are" with "going to" and a verb for a plan that you have already made. In a question, say "What are you going to do?"
names: [Nadia, Felix]
speakers: { Nadia: female, Felix: male }
sentences:
  - text: What are you going to do on your birthday, Nadia?
    speaker: Felix
  - text: Nothing.
    speaker: Nadia
  - text: I'm going to stay at home and go to bed early.
    speaker: Nadia
    senses: { early: before the usual or expected time }
  - text: Are you going to go out at all?
    speaker: Felix
  - text: Maybe between five and seven?
    speaker: Felix
  - text: Felix, are you going to have a party in my apartment?
    speaker: Nadia
  - text: No!
    speaker: Felix
  - text: Why do you think that?
    speaker: Felix
  - text: Because you added me to the group chat.
    speaker: Nadia
    senses: { chat: relaxed talk }
  - text: I know that my sister is going to hide in the bathroom.
    speaker: Nadia
  - text: Oh no.
    speaker: Felix
  - text: Everyone is going to be so angry with me.
    speaker: Felix
  - text: Don't worry, I can keep a secret.
    speaker: Nadia
    senses: { keep: to do what you promised }
  - text: I'm going to open the door, scream and drop my shopping.
    speaker: Nadia
    senses: { shopping: the things that you have just bought or are about to pay for }
  - text: Really?
    speaker: Felix
  - text: Thank you!
    speaker: Felix
  - text: Is there anything I can do for you?
    speaker: Felix
  - text: Yes.
    speaker: Nadia
  - text: You're going to order a lemon cake.
    speaker: Nadia
  - text: Make it chocolate.
    speaker: Nadia
targetPhrases: [going to, stay at home, go out, have a party, keep a secret]
speakingPrompt: What are you going to do for your next birthday or holiday?
frames:
  - I am going to ___ with ___.
  - We are going to have a party for ___.
  - I am going to stay at home and ___.
writingPrompt: Write one sentence about what you are going to do this weekend.
