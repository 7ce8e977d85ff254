title: A delay at gate nine
cover: a-delay-at-gate-nine
free: true
names: [Singapore, Moreno]
sentences:
  - text: May I have your attention, please, passengers on flight two sixteen to Singapore.
    senses: { May: used to ask for or give permission politely }
  - This flight was due to take off at eleven fifteen, but it will now leave at about one thirty.
  - We usually blame the weather, but you can all see out of the window, so I will tell you the truth.
  - Several thousand bees have landed on the left wing.
  - A local expert is coming to move them safely to a new home.
  - Captain Moreno has been flying for twenty-six years, and she says she is not going to argue with them.
  - text: In the meantime, please show your boarding pass at any cafe to receive a free lunch.
    senses: { pass: a card or ticket that lets you enter or travel }
  - text: If you have a connecting flight, come to the desk, and we will make other arrangements for you.
    senses: { desk: a place in a hotel or airport where you get help }
  - text: Please stay near the gate in case the situation changes.
    senses:
      gate: the place in an airport where you get on a plane
      changes: to become different or make something different
  - We apologize for the delay, and we thank you for your patience.
  - Finally, I have an answer for the young man who asked me a question earlier.
  - text: No, the queen will not be traveling in first class.
    senses:
      queen: the large female that lays the eggs in a group of bees or ants
      class: a level in society or in the quality of a service
targetPhrases: [take off, in the meantime, boarding pass, connecting flight, in case, apologize for]
speakingPrompt: Describe a time when your trip was delayed. How did the company treat you?
frames:
  - We had to wait for ___, and in the meantime ___.
  - The company apologized for ___.
  - I always carry ___ in case ___.
writingPrompt: Write one sentence to a client to apologize for a delay.
