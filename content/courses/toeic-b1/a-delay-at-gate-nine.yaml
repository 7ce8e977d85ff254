title: A delay at gate nine
cover: a-delay-at-gate-nine
free: true
names: [Singapore, Moreno]
sentences:
  - May I have your attention, please, passengers on flight two sixteen to Singapore.
  - This flight was due to take off at eleven fifteen, but it will now leave at about one thirty.
  - We usually blame the weather, but you can all see out of the window, so I will tell you the truth.
  - Several thousand bees have landed on the left wing.
  - A local expert is coming to move them safely to a new home.
  - Captain Moreno has been flying for twenty-six years, and she says she is not going to argue with them.
  - In the meantime, please show your boarding pass at any cafe to receive a free lunch.
  - If you have a connecting flight, come to the desk, and we will make other arrangements for you.
  - Please stay near the gate in case the situation changes.
  - We apologize for the delay, and we thank you for your patience.
  - Finally, I have an answer for the young man who asked me a question earlier.
  - No, the queen will not be traveling in first class.
targetPhrases: [take off, in the meantime, boarding pass, connecting flight, in case, apologize for]
speakingPrompt: Describe a time when your trip was delayed. How did the company treat you?
frames:
  - We had to wait for ___, and in the meantime ___.
  - The company apologized for ___.
  - I always carry ___ in case ___.
writingPrompt: Write one sentence to a client to apologize for a delay.
