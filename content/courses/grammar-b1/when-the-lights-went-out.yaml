title: When the lights went out
cover: when-the-lights-went-out
free: false
note: Use the past continuous, "was" or "were" with an -ing verb, for an action in progress in the past. Use the past simple for the shorter event that interrupted it.
names: [Kim, Abdi]
sentences:
  - text: At ten past eight last Tuesday, everyone in our building was doing something with electricity.
    senses: { past: later than a time }
  - Mrs. Kim was drying her hair.
  - text: The students upstairs were playing electric guitars, while Mr. Abdi was making a hole in his wall.
    senses: { playing: to make music or start a recording }
  - I was trying out a very old heater from the market.
  - text: Just as I was turning it up, all the lights went out.
    senses: { Just: exactly }
  - I hid the heater under my bed and went downstairs.
  - The neighbors were standing around with candles, and nobody was looking at anybody else.
  - They were all being unusually polite.
  - Mr. Abdi was handing out chocolates, and the students were offering to carry things.
  - text: All of a sudden, Mrs. Kim burst into tears.
    senses: { burst: to enter or begin suddenly and with force }
  - text: '"It was my fault!" she cried.'
    senses: { cried: to shout with strong feeling }
  - '"No, it was mine," said five other people at the same time.'
  - We were still arguing about it when a child opened the front door.
  - text: The whole city was dark, because a storm was passing over the power station.
    senses:
      passing: to go by
      power: electricity
  - I think we were all a little disappointed.
targetPhrases: [try out, go out, hand out, all of a sudden, burst into tears, at the same time]
speakingPrompt: Talk about a time when something unexpected happened. What were you and other people doing?
frames:
  - I was ___ when, all of a sudden, ___.
  - At the same time, my friend was ___.
  - I was trying out ___ when ___.
writingPrompt: Write one sentence about what you were doing when something happened all of a sudden.
