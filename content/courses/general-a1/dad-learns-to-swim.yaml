title: Dad learns to swim
cover: dad-learns-to-swim
free: false
names: [Zuri]
sentences:
  - On Saturdays, my father and I go swimming.
  - Well, I swim, and he stands in the pool.
  - He is sixty years old, and he is afraid of water.
  - There are five children in his class.
  - His best friend there is Zuri.
  - She is six.
  - '"Look at me," she tells him.'
  - '"It''s easy!"'
  - Dad puts his face in the water.
  - He moves his arms and legs.
  - For the first time, he swims across the small pool.
  - The teacher gives him a yellow star.
  - On Monday, he wears it to his job at the bank.
targetPhrases: [go swimming, afraid of, best friend, for the first time]
speakingPrompt: What do you want to learn? Are you afraid of anything?
frames:
  - I am afraid of ___.
  - My best friend can ___.
  - I want to ___ for the first time.
writingPrompt: Write one sentence about something you are afraid of.
