title: The last tram home
cover: the-last-tram-home
free: false
names: [Ines]
sentences:
  - text: After twelve hours at the hospital, Ines got on the last tram.
    spokenText: After twelve hours at the hospital, Inez got on the last tram.
    senses: { last: coming after all the others }
  - text: She closed her eyes for a second and fell asleep.
    senses:
      second: one of the sixty parts of a minute
      fell: to pass into a new state
  - When she woke up, the tram wasn't moving.
  - All the other seats were empty.
  - '"Oh no, did I miss my stop?" she asked.'
  - text: '"No, this is your stop," said the driver.'
    senses: { stop: a place where a bus or train lets people on and off }
  - '"You get off here every night, so I waited."'
  - text: Ines looked at her watch.
    spokenText: Inez looked at her watch.
    senses: { watch: a small clock that you wear on your wrist }
  - The tram was seven minutes late.
  - '"Why didn''t you wake me?"'
  - text: '"You took care of my father last winter," he said.'
    senses: { took: to do the action named by the next noun }
  - '"I slept in a chair by his bed, and you never woke me."'
  - She didn't remember him at all.
  - But she stood in the street and watched until his lights turned the corner.
targetPhrases: [get on, fall asleep, wake up, get off, take care of]
speakingPrompt: Talk about a time when someone you didn't know was kind to you.
frames:
  - One day I got on ___, and ___.
  - I sometimes fall asleep when ___.
  - Someone took care of me when ___.
writingPrompt: Write one sentence about a person who took care of you.
