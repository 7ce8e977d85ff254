title: The pigeon society regrets
cover: the-pigeon-society-regrets
free: true
note: The subjunctive uses the base verb for every person after words of demand or proposal, as in "we insist that he resign". It also survives in fixed expressions such as "be that as it may", and after "lest".
names: [Oyelaran, Duchess]
sentences:
  - text: Dear Mr. Oyelaran, the committee has asked that I write to you concerning your bird, Duchess.
    spokenText: Dear Mr. Oh-yeh-lah-ron, the committee has asked that I write to you concerning your bird, Duchess.
    lemmas: { concerning: concerning }
    senses:
      Dear: used before a name to begin a letter
      concerning: a formal word for "about"
  - text: As you are aware, the rules of this society require that every pigeon complete the course under its own power.
    senses:
      society: a club for people who share an interest
      complete: to finish doing or making something
      course: the direction that something takes
  - It has never before been thought necessary that this be spelled out.
  - Suffice it to say that her victory in the coastal race raised eyebrows.
  - text: She is eleven years old and, if it be not ungallant to mention it, stout.
    spokenText: She is eleven years old and, if it be not un-gallant to mention it, stout.
    senses: { old: of a certain age }
  - text: A witness has since come forward who observed her boarding the nine forty express, where she spent the journey beneath a table in the dining car.
    senses:
      spent: to use time doing something or being somewhere
      car: one of the joined parts of a train
  - text: She is understood to have changed at the junction.
    senses: { changed: to leave one train }
  - You have protested that you knew nothing of this, and that no rule expressly demands that a competitor fly.
  - text: Be that as it may, the committee feels it imperative that a line be drawn, lest the younger birds get ideas.
    senses: { feels: to have an opinion }
  - text: Were the practice to spread, we should find ourselves, as it were, a society for the study of timetables.
    senses:
      practice: the usual or real way of doing something
      find: to notice that you are in a place or situation without planning it
      society: a club for people who share an interest
  - text: One member went so far as to move that she be disqualified for life and that you resign.
    senses: { move: to suggest something formally at a meeting }
  - Another proposed that she at least reimburse the railroad.
  - Far be it from me to question my colleagues' judgment.
  - text: I did, however, ask that the minutes reflect one consideration.
    senses:
      minutes: the written record of a meeting
      reflect: to show what something is really like
  - text: Our founders' sole stipulation was that a bird find its way home, come what may.
    senses:
      way: a route
      home: to or at the place where you live
  - Most of us are now of an age at which we can no longer do things as we once did, and few have responded with comparable ingenuity.
  - text: The treasurer, who recently surrendered his driver's license, requested that the window be opened, as he had something in his eye.
    senses: { surrendered: to give something up because you must }
  - text: It is accordingly resolved that the cup be returned, and that Duchess be made an honorary vice president.
    senses:
      resolved: to make a firm or official decision
      cup: a metal prize that is given to the winner of a competition
      returned: to give or send something back
      made: to cause someone to feel
      vice: next in rank below the person named
  - text: If this exposes us to ridicule, so be it.
    senses: { exposes: to leave someone without protection from something }
  - text: We insist only that she not compete again, and recommend that she avoid the Sunday service, which is subject to delays.
    senses:
      service: a system or business that provides something people need
      delays: a time when something happens later than planned
targetPhrases: [suffice it to say, be that as it may, as it were, far be it from me, come what may, so be it]
speakingPrompt: Talk about a rule you would change in a group you belong to. What would you propose, and what would you insist on?
frames:
  - Far be it from me to ___, but I suggest that ___.
  - Be that as it may, it is essential that ___.
  - If that means ___, so be it.
writingPrompt: Write a formal request in one sentence, using "I ask that" with the subjunctive.
