title: The ring and the carrot
cover: the-ring-and-the-carrot
free: true
note: Use the past simple for finished actions. Regular verbs end in -ed, like "looked", but many common verbs change, like "lose" and "lost". After "didn't", use the base verb.
names: [Olga, Pavel]
sentences:
  - Nine years ago, Olga lost her wedding ring.
  - She looked for it everywhere, but she didn't find it.
  - She didn't want to tell her husband, Pavel.
  - So she saved some money, went to town and bought the same ring again.
  - He didn't notice anything.
  - Last week, Pavel went into the garden and pulled up a carrot.
  - It had a gold ring around its middle.
  - He washed it, carried it into the kitchen and looked at Olga's hand for a long time.
  - text: Her face turned red, and she told the truth.
    senses: { turned: to become }
  - To her surprise, Pavel started to laugh.
  - Then he took off his own ring and put it on the table.
  - '"This is number three," he said.'
  - '"The other two are in the lake."'
targetPhrases: [last week, for a long time, tell the truth, to my surprise, take off]
speakingPrompt: Tell the story of something you lost. Where did you look, and did you find it?
frames:
  - I looked for ___ for a long time.
  - To my surprise, I found ___.
  - Last week, I ___.
writingPrompt: Write one sentence about something you did last week.
