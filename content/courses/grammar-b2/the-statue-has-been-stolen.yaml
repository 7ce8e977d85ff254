title: The statue has been stolen
cover: the-statue-has-been-stolen
free: false
note: The passive is a form of "be" with a past participle, as in "was taken" or "is being repaired". Use it when you don't know who did something, or when you would rather not say.
names: [Varga]
sentences:
  - text: The statue of General Varga was removed from our town square at some point last spring.
    senses:
      square: an open public area in a town
      point: a particular time or place
  - The exact date is not known, because its absence wasn't noticed until August.
  - text: The general had been put up a century earlier, in honor of a battle that is now believed to have been lost.
    senses:
      general: an army officer of very high rank
      lost: to not win
  - text: Once the crime had been discovered, everyone was deeply shocked.
    lemmas: { shocked: shocked }
  - text: An investigation was carried out, dozens of people were questioned, and a reward was offered.
    senses: { questioned: to ask someone about something officially }
  - Foreign art thieves were blamed.
  - text: Flowers were left on the empty base by citizens who had never been seen to look at it.
    senses: { left: to let something stay in a place or state }
  - The mayor promised that those responsible would be brought to justice, no matter who they were.
  - text: In October, the truth came to light.
    senses: { light: the brightness that lets you see }
  - text: A bill was received from a local workshop, where the general was being cleaned.
    senses: { general: an army officer of very high rank }
  - text: The order had been signed in March by the mayor herself.
    senses: { order: something that a person in charge tells you to do }
  - A short statement was issued the following day.
  - text: It said that mistakes had been made, that documents had not been fully examined and that lessons would be learned.
    senses: { lessons: something useful that an experience teaches you }
  - When she was asked who had made the mistakes, the mayor said that the matter was being looked into.
  - text: The search has now been called off, and the statue has been returned to the square.
    senses: { returned: to give or send something back }
  - It was welcomed home by a band and two thousand people.
  - It has not been looked at since.
targetPhrases: [in honor of, carry out, no matter, come to light, look into, call off]
speakingPrompt: Talk about a building or monument in your town. When was it built, how is it used, and what should be done with it?
frames:
  - It was built in honor of ___.
  - Repairs were carried out when ___.
  - I think ___ should be looked into.
writingPrompt: Write one sentence of local news in the passive, using "called off" or "carried out".
