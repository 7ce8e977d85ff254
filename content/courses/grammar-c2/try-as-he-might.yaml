title: Try as he might
cover: try-as-he-might
free: false
note: A concession can be sharpened by moving an adjective, adverb or verb to the front, as in "strange as it may seem" or "try as he might". "Much as", "for all" and "albeit" also concede a point without "although".
names: [Matthias, Ximena, Chile]
sentences:
  - text: Try as he might, Matthias could not translate the last line.
    senses: { last: coming after all the others }
  - The other four hundred pages had yielded, albeit grudgingly, over six years.
  - text: But the novel closed on a single word from the south of Chile, uttered by a woman watching her son's boat depart.
    senses: { south: the direction at the bottom of a map }
  - Exhaustive though his dictionaries were, not one of them had heard of it.
  - text: Much as he disliked troubling authors, whom he regarded as unreliable witnesses, he eventually wrote to Ximena herself.
    spokenText: Much as he disliked troubling authors, whom he regarded as unreliable witnesses, he eventually wrote to Hee-mayna herself.
  - She did not reply.
  - text: Scholars, for all their erudition, proved no more helpful.
    senses: { proved: to be found }
  - One detected an indigenous term for the ebbing tide, while another discerned a corrupted prayer.
  - Ingenious as these theories were, neither would fit in the mouth of a woman standing on a cold dock.
  - text: However he rendered it, whether as farewell or forgiveness, the sentence lay on the page like a wet glove.
    senses:
      However: no matter how
      rendered: to express something in another language or form
  - Strange as it may seem, he remortgaged his apartment and flew out.
  - The novelist, her ninety years notwithstanding, was splitting firewood when he arrived.
  - text: Frail she may have looked, but she kept him stacking logs for an hour before she would hear the question.
    senses:
      looked: to seem
      kept: to stay
  - Then she laughed until she had to sit down.
  - It was a misprint.
  - She had written the ordinary word for a scarf, and the typesetter had made a hash of it.
  - text: The boy had forgotten his scarf, and his mother had noticed too late.
    senses: { late: after the usual time }
  - text: Tempted though she had been to correct it, the critics had found the thing so profound that she hadn't had the heart.
    senses:
      found: to have an opinion about something from your own experience
      heart: the courage or will to do something
  - text: Say what you will about pedants, they know when they have been handed something better than a mystery.
    spokenText: Say what you will about peddants, they know when they have been handed something better than a mystery.
  - Matthias thought of his own mother, who had never once told him that she loved him, and who had pursued him to every train with sandwiches.
  - text: Like it or not, he informed the author, he was going to put the scarf back.
    senses: { Like: to enjoy something or think that someone is nice }
  - The reviewers, while admiring his translation, agreed that something had been lost at the end.
targetPhrases: [try as he might, much as, strange as it may seem, say what you will, like it or not]
speakingPrompt: Talk about something that has defeated you despite your best efforts, or that you admire despite its faults.
frames:
  - Much as I admire ___, I ___.
  - Strange as it may seem, ___.
  - Say what you will about ___, it ___.
writingPrompt: Write one sentence about a word in your language that resists translation, beginning "Much as".
