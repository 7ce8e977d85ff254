title: Grandpa and the phone
cover: grandpa-and-the-phone
free: false
note: Use "can" or "can't" before a verb to say what someone is able to do. It is the same for every person, so say "she can swim" with no -s and no "to".
names: [Aiko]
sentences:
  - text: Aiko's new phone can do many things.
    spokenText: Iko's new phone can do many things.
  - text: It can take photos, play music and speak thirty languages.
    senses:
      take: to do the action named by the next noun
      play: to make music or start a recording
  - Her grandfather can't use it at all.
  - One day, they go fishing in his boat.
  - '"It''s time to go home," he says.'
  - '"I can smell rain."'
  - '"You can''t smell rain, Grandpa.'
  - My phone says it's sunny all day."
  - Ten minutes later, the sky is black.
  - They sit under his big coat and listen to the rain.
  - text: '"Can your phone find the way home?" he asks.'
    senses:
      way: a route
      home: to or at the place where you live
  - '"No, it can''t.'
  - It's full of water.
  - Can you?"
  - '"Yes, I can."'
targetPhrases: [take photos, play music, go fishing, listen to, find the way]
speakingPrompt: What can you do well? What can someone in your family do that you can't?
frames:
  - I can take photos of ___.
  - I can find the way to ___.
  - I can listen to ___, but I can't ___.
writingPrompt: Write one sentence about something you can do and something you can't do.
