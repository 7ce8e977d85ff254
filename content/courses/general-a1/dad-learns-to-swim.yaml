title: Dad learns to swim
cover: dad-learns-to-swim
free: false
names: [Zuri]
sentences:
  - On Saturdays, my father and I go swimming.
  - text: Well, I swim, and he stands in the pool.
    senses: { Well: said when you start to speak or pause to think }
  - text: He is sixty years old, and he is afraid of water.
    senses: { old: of a certain age }
  - There are five children in his class.
  - His best friend there is Zuri.
  - She is six.
  - '"Look at me," she tells him.'
  - '"It''s easy!"'
  - Dad puts his face in the water.
  - He moves his arms and legs.
  - text: For the first time, he swims across the small pool.
    senses: { time: one occasion when something happens }
  - The teacher gives him a yellow star.
  - On Monday, he wears it to his job at the bank.
targetPhrases: [go swimming, afraid of, best friend, for the first time]
speakingPrompt: What do you want to learn? Are you afraid of anything?
frames:
  - I am afraid of ___.
  - My best friend can ___.
  - I want to ___ for the first time.
writingPrompt: Write one sentence about something you are afraid of.
