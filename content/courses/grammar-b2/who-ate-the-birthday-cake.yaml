title: Who ate the birthday cake?
cover: who-ate-the-birthday-cake
free: false
note: To guess about the past, use a modal verb with "have" and a past participle. "Must have" means you are sure it happened, "might have" means it is possible, and "can't have" means you are sure it didn't.
names: [Zara, Marco, Leo]
speakers: { Zara: female, Marco: male }
sentences:
  - text: Marco, a quarter of Leo's birthday cake is missing, and the party starts in three hours.
    speaker: Zara
    lemmas: { missing: missing }
    senses: { missing: not in its place and not able to be found }
  - text: How awful.
    speaker: Marco
  - text: The dog must have eaten it during the night.
    speaker: Marco
  - text: He can't have opened the fridge by himself.
    speaker: Zara
  - text: And whoever did this used a knife, so I think we can rule out the dog.
    speaker: Zara
  - text: Then Leo might have come downstairs.
    speaker: Marco
  - text: You shouldn't be too hard on him.
    speaker: Marco
    senses: { hard: strict or unkind toward someone }
  - text: He's four, so he couldn't have reached the top shelf.
    speaker: Zara
  - text: It doesn't make sense.
    speaker: Zara
  - text: Well, someone could have broken in.
    speaker: Marco
    senses: { Well: said when you start to speak or pause to think }
  - text: And ignored the computer, and washed his plate afterward?
    speaker: Zara
  - text: He must have been very well brought up.
    speaker: Zara
  - text: Let's not jump to conclusions, Zara.
    speaker: Marco
  - text: The bakery may have sold it to us like that.
    speaker: Marco
  - text: What I can't figure out is why the plate was put back in the wrong cupboard.
    speaker: Zara
  - text: I only know one person who does that.
    speaker: Zara
    senses: { know: to be familiar with a person or place }
  - text: That person might have had a very stressful week.
    speaker: Marco
  - text: He may only have meant to make the edge straight.
    speaker: Marco
    senses:
      meant: to plan or want to do or say something
      make: to cause someone to feel
  - text: It must have taken him several attempts.
    speaker: Zara
    senses: { taken: to need an amount of time or effort }
  - text: It kept getting worse.
    speaker: Marco
    senses: { kept: to continue doing something }
  - text: I should have owned up, shouldn't I?
    speaker: Marco
  - text: Yes, and you can make up for it by driving to the bakery.
    speaker: Zara
  - text: All right.
    speaker: Marco
    senses: { right: said to check that something is true }
  - text: But it's odd, because I never touched the chocolate dinosaur on top, and that's gone too.
    speaker: Marco
    senses: { top: the highest part of something }
  - text: That must have been the dog.
    speaker: Zara
targetPhrases: [must have, rule out, make sense, jump to conclusions, figure out, make up for]
speakingPrompt: Talk about a small mystery in your life. What must have happened, and what can't have happened?
frames:
  - I have never figured out why ___.
  - Someone must have ___.
  - I can rule out ___, because they can't have ___.
writingPrompt: A friend didn't arrive for dinner. Guess why in one sentence, using "must have" or "can't have".
