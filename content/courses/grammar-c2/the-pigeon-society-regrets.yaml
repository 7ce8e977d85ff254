title: The pigeon society regrets
cover: the-pigeon-society-regrets
free: true
note: The subjunctive uses the base verb for every person after words of demand or proposal, as in "we insist that he resign". It also survives in fixed expressions such as "be that as it may", and after "lest".
names: [Oyelaran, Duchess]
sentences:
  - text: Dear Mr. Oyelaran, the committee has asked that I write to you concerning your bird, Duchess.
    spokenText: Dear Mr. Oh-yeh-lah-ron, the committee has asked that I write to you concerning your bird, Duchess.
  - As you are aware, the rules of this society require that every pigeon complete the course under its own power.
  - It has never before been thought necessary that this be spelled out.
  - Suffice it to say that her victory in the coastal race raised eyebrows.
  - text: She is eleven years old and, if it be not ungallant to mention it, stout.
    spokenText: She is eleven years old and, if it be not un-gallant to mention it, stout.
  - A witness has since come forward who observed her boarding the nine forty express, where she spent the journey beneath a table in the dining car.
  - She is understood to have changed at the junction.
  - You have protested that you knew nothing of this, and that no rule expressly demands that a competitor fly.
  - Be that as it may, the committee feels it imperative that a line be drawn, lest the younger birds get ideas.
  - Were the practice to spread, we should find ourselves, as it were, a society for the study of timetables.
  - One member went so far as to move that she be disqualified for life and that you resign.
  - Another proposed that she at least reimburse the railroad.
  - Far be it from me to question my colleagues' judgment.
  - I did, however, ask that the minutes reflect one consideration.
  - Our founders' sole stipulation was that a bird find its way home, come what may.
  - Most of us are now of an age at which we can no longer do things as we once did, and few have responded with comparable ingenuity.
  - The treasurer, who recently surrendered his driver's license, requested that the window be opened, as he had something in his eye.
  - It is accordingly resolved that the cup be returned, and that Duchess be made an honorary vice president.
  - If this exposes us to ridicule, so be it.
  - We insist only that she not compete again, and recommend that she avoid the Sunday service, which is subject to delays.
targetPhrases: [suffice it to say, be that as it may, as it were, far be it from me, come what may, so be it]
speakingPrompt: Talk about a rule you would change in a group you belong to. What would you propose, and what would you insist on?
frames:
  - Far be it from me to ___, but I suggest that ___.
  - Be that as it may, it is essential that ___.
  - If that means ___, so be it.
writingPrompt: Write a formal request in one sentence, using "I ask that" with the subjunctive.
