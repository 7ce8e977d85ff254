title: Who turned off the stars?
cover: who-turned-off-the-stars
free: true
names: [Namibia]
sentences:
  - I'd like to begin today's lecture with a former student of mine, who joined our field trip to Namibia.
  - On the first night, she remarked that it was a pity about the long, pale cloud spoiling the view.
  - She had a degree in physics, and she was looking at her own galaxy.
  - Light pollution tends to be dismissed as a sentimental concern, but its consequences extend well beyond astronomy.
  - text: Life evolved under a dependable alternation of day and night, and we have disrupted it within a few generations.
    spokenText: Life evolved under a dependable alter-nation of day and night, and we have disrupted it within a few generations.
  - Newly hatched turtles, which head for the brightest horizon, crawl toward hotels instead of the sea.
  - There is also a growing body of evidence that artificial light interferes with human sleep.
  - You might suppose that efficient modern lamps would have improved matters.
  - On the contrary, making light cheaper has often encouraged us to use more of it.
  - This in turn gives rise to a kind of arms race, since one dazzling gas station makes the whole street seem gloomy.
  - The standard objection to dimming our cities is safety, and it should not be brushed aside.
  - Anyone who has walked home alone at midnight knows that fear restricts people's lives.
  - But brightness and visibility do not necessarily go hand in hand.
  - A harsh floodlight creates deep shadows and leaves your eyes unable to see into them.
  - And light that escapes upward protects nobody, unless you are expecting burglars by helicopter.
  - What sets this problem apart from the others on our syllabus is how readily it can be reversed.
  - Carbon will linger in the atmosphere for centuries, and plastic will outlast everyone in this room.
  - Shield a lamp or switch it off, and the pollution departs at the speed of light.
  - With that in mind, would the last person to leave please do the obvious?
targetPhrases: [a growing body of evidence, on the contrary, give rise to, brush aside, go hand in hand, with that in mind]
speakingPrompt: Describe an overlooked environmental problem where you live. Say what causes it, whom it affects and how it could be tackled.
frames:
  - People tend to brush aside ___, yet ___.
  - In my area, ___ has given rise to ___.
  - Progress and ___ do not always go hand in hand.
writingPrompt: Write one sentence about a modern convenience that has given rise to an unexpected problem.
