title: A weekend by the sea
cover: a-weekend-by-the-sea
free: false
names: [Yuki, Tomas]
sentences:
  - text: Dear Yuki, you asked about our weekend by the sea.
    senses: { Dear: used before a name to begin a letter }
  - Tomas planned everything, and his list was two pages long.
  - We set off at six on Saturday.
  - As soon as we arrived, it started to rain.
  - text: There were no boat trips, and the castle was closed.
    lemmas: { closed: closed }
    senses: { closed: not open }
  - Then a big white bird flew away with my sandwich.
  - By two o'clock, even Tomas gave up.
  - text: We ran into a small cafe and played cards with the owner's mother.
    senses: { cards: one of a set of 52 pieces of stiff paper used in games }
  - She is ninety, and she won every game.
  - In the end, we stayed until midnight and had a great time.
  - On Sunday the sun was shining, so we could finally go for a walk.
  - Did we?
  - No, Tomas wanted one more game.
  - text: He lost again.
    senses: { lost: to not win }
targetPhrases: [set off, as soon as, give up, in the end, have a great time, go for a walk]
speakingPrompt: Talk about a trip that was different from your plan.
frames:
  - We set off for ___ at ___.
  - As soon as we arrived, ___.
  - In the end, we ___.
writingPrompt: Write one sentence about a day when you had a great time.
