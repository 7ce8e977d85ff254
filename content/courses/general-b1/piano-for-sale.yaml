title: Piano for sale
cover: piano-for-sale
free: false
names: [Rosa, Kenji]
speakers: { Rosa: female, Kenji: male }
sentences:
  - text: Hi, are you Rosa?
    speaker: Kenji
  - text: I'm Kenji, and I've come about the piano.
    speaker: Kenji
  - text: Come in.
    speaker: Rosa
  - text: I have to get rid of it before I move, but I should warn you that it's very heavy.
    speaker: Rosa
    senses: { move: to go to live or work in a different place }
  - text: That's fine, I have three brothers.
    speaker: Kenji
  - text: It seems to be in good condition.
    speaker: Kenji
  - text: Not really.
    speaker: Rosa
  - text: This key makes no sound when it rains.
    speaker: Rosa
    senses: { key: one of the parts that you press on a piano or computer }
  - text: And my son cut his name into the side with a fork.
    speaker: Rosa
  - text: I don't mind.
    speaker: Kenji
  - text: The advertisement said four hundred dollars, right?
    speaker: Kenji
    senses: { right: said to check that something is true }
  - text: Did it?
    speaker: Rosa
  - text: I meant nine hundred.
    speaker: Rosa
    senses: { meant: to plan or want to do or say something }
  - text: Can I ask how many people have come to see it?
    speaker: Kenji
  - text: You're the twelfth.
    speaker: Rosa
  - text: It's all right to change your mind, you know.
    speaker: Kenji
    senses: { right: correct or suitable }
  - text: I can't, because there's no room for it in the new apartment.
    speaker: Rosa
    senses: { room: space for something }
  - text: I taught on it for thirty years.
    speaker: Rosa
  - text: Well, my daughter is looking for a teacher.
    speaker: Kenji
    senses: { Well: said when you start to speak or pause to think }
  - text: What if you came over on Tuesdays?
    speaker: Kenji
  - text: You could keep an eye on it.
    speaker: Kenji
  - text: Does she wash her hands?
    speaker: Rosa
  - text: Sometimes.
    speaker: Kenji
  - text: Two hundred dollars, and hide your forks.
    speaker: Rosa
targetPhrases: [get rid of, in good condition, change your mind, come over, keep an eye on]
speakingPrompt: What do you own that you could never sell? Why is it important to you?
frames:
  - I could never get rid of ___.
  - It is still in good condition because ___.
  - I might change my mind if ___.
writingPrompt: Write one sentence about something you should get rid of but still keep.
