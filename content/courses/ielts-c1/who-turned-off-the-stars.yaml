title: Who turned off the stars?
cover: who-turned-off-the-stars
free: true
names: [Namibia]
sentences:
  - text: I'd like to begin today's lecture with a former student of mine, who joined our field trip to Namibia.
    senses: { like: to want }
  - text: On the first night, she remarked that it was a pity about the long, pale cloud spoiling the view.
    senses: { pity: a fact that disappoints you a little }
  - text: She had a degree in physics, and she was looking at her own galaxy.
    senses: { degree: what you receive when you complete your studies at a university }
  - text: Light pollution tends to be dismissed as a sentimental concern, but its consequences extend well beyond astronomy.
    senses:
      extend: to reach as far as something
      well: by a large amount
  - text: Life evolved under a dependable alternation of day and night, and we have disrupted it within a few generations.
    spokenText: Life evolved under a dependable alter-nation of day and night, and we have disrupted it within a few generations.
  - text: Newly hatched turtles, which head for the brightest horizon, crawl toward hotels instead of the sea.
    senses: { head: to go toward a place }
  - text: There is also a growing body of evidence that artificial light interferes with human sleep.
    senses: { light: the brightness that lets you see }
  - You might suppose that efficient modern lamps would have improved matters.
  - text: On the contrary, making light cheaper has often encouraged us to use more of it.
    senses: { making: to cause someone to feel }
  - text: This in turn gives rise to a kind of arms race, since one dazzling gas station makes the whole street seem gloomy.
    senses:
      turn: the time when you can or must do something
      makes: to cause someone to feel
  - The standard objection to dimming our cities is safety, and it should not be brushed aside.
  - Anyone who has walked home alone at midnight knows that fear restricts people's lives.
  - But brightness and visibility do not necessarily go hand in hand.
  - text: A harsh floodlight creates deep shadows and leaves your eyes unable to see into them.
    senses: { leaves: to let something stay in a place or state }
  - text: And light that escapes upward protects nobody, unless you are expecting burglars by helicopter.
    senses: { light: the brightness that lets you see }
  - text: What sets this problem apart from the others on our syllabus is how readily it can be reversed.
    senses: { sets: to make someone or something different from others }
  - text: Carbon will linger in the atmosphere for centuries, and plastic will outlast everyone in this room.
    senses: { atmosphere: the gases around the earth }
  - text: Shield a lamp or switch it off, and the pollution departs at the speed of light.
    senses: { light: the brightness that lets you see }
  - text: With that in mind, would the last person to leave please do the obvious?
    senses: { last: coming after all the others }
targetPhrases: [a growing body of evidence, on the contrary, give rise to, brush aside, go hand in hand, with that in mind]
speakingPrompt: Describe an overlooked environmental problem where you live. Say what causes it, whom it affects and how it could be tackled.
frames:
  - People tend to brush aside ___, yet ___.
  - In my area, ___ has given rise to ___.
  - Progress and ___ do not always go hand in hand.
writingPrompt: Write one sentence about a modern convenience that has given rise to an unexpected problem.
