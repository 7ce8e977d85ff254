title: The exit interview
cover: the-exit-interview
free: false
names: [Ravi, Helen]
speakers: { Helen: female, Ravi: male }
sentences:
  - text: I must admit, Ravi, your resignation came out of the blue.
    speaker: Helen
  - text: We promoted you only eight months ago.
    speaker: Helen
    senses: { promoted: to give someone a higher job }
  - text: Yes, and I've tried not to hold it against you.
    speaker: Ravi
    senses: { hold: to keep blaming someone for something }
  - text: If it comes down to salary, there may be some room for maneuver.
    speaker: Helen
    senses: { room: space for something }
  - text: It doesn't.
    speaker: Ravi
  - text: In fact, I'm taking a pay cut.
    speaker: Ravi
    senses:
      taking: to accept something
      cut: a drop in an amount that someone decides on
  - text: Do you remember why I was promoted?
    speaker: Ravi
    senses: { promoted: to give someone a higher job }
  - text: Because you were by far the best technician we had.
    speaker: Helen
    senses: { far: very much }
  - text: You could diagnose a faulty elevator from the parking lot.
    speaker: Helen
    senses: { lot: a piece of land used for one purpose }
  - text: And as a reward, you made sure I never touched one again.
    speaker: Ravi
  - text: I now spend my days approving vacation requests, and I'm not even good at it.
    speaker: Ravi
    senses:
      spend: to use time doing something or being somewhere
      good: able to do something well
  - text: Last August I accidentally let the entire department go to the beach.
    speaker: Ravi
  - text: I assumed you were still finding your feet.
    speaker: Helen
  - text: Why didn't you mention any of this in your performance review?
    speaker: Helen
  - text: You'd ordered a cake, Helen.
    speaker: Ravi
  - text: My mother had told all her friends.
    speaker: Ravi
  - text: There's no dignified way of asking to climb back down the ladder.
    speaker: Ravi
  - text: I take your point, but management is the only way we can justify paying anyone more.
    speaker: Helen
    senses:
      take: to accept something
      only: with no others of the same kind
  - text: Then you'll go on converting excellent technicians into mediocre supervisors.
    speaker: Ravi
  - text: Meanwhile, the person who actually holds the team together keeps being passed over because her repair figures are average.
    speaker: Ravi
    senses:
      holds: to keep something in position or stop it from coming apart
      keeps: to continue doing something
      passed: to go by
  - text: They're average because she's forever helping everybody else.
    speaker: Ravi
    senses: { forever: very often }
  - text: That's uncomfortably plausible.
    speaker: Helen
  - text: Hypothetically, if I created a senior technical role with no staff whatsoever, would you reconsider?
    speaker: Helen
  - text: Would it involve spreadsheets?
    speaker: Ravi
  - text: One a month.
    speaker: Helen
  - text: I'd have to sleep on it.
    speaker: Ravi
  - text: Incidentally, your left elevator has a worn bearing.
    speaker: Ravi
    lemmas: { left: left }
    senses: { left: on the side of the body where the heart is }
  - text: I've been listening to it since March, and it's been breaking my heart.
    speaker: Ravi
  - text: You're on the payroll until five.
    speaker: Helen
  - text: Do you have your tools with you?
    speaker: Helen
  - text: They're in the car.
    speaker: Ravi
targetPhrases: [out of the blue, come down to, room for maneuver, find your feet, pass over, sleep on it]
speakingPrompt: Would you rather be an expert or a manager? What would make you leave a good job?
frames:
  - For me, job satisfaction comes down to ___.
  - It took me ___ to find my feet as ___.
  - If I were offered ___ out of the blue, I would ___.
writingPrompt: Write one sentence explaining what your next career decision will come down to.
