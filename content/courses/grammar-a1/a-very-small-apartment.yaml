title: A very small apartment
cover: a-very-small-apartment
free: true
note: Use "there is" for one thing and "there are" for two or more. To say no, use "there isn't" or "there aren't".
sentences:
  - Welcome to my new home!
  - Please come in, but not too fast.
  - There is only one room.
  - There is a bed, and there is a small table.
  - There aren't any chairs, so we can sit on the floor.
  - There are two cups, and one of them is for you.
  - Be careful, there are some eggs in the shower.
  - text: There isn't any other place for them.
    spokenText: There izent any other place for them.
  - Now stand on the bed and look out of the window.
  - There is something blue between those two buildings.
  - Can you see it?
  - That's the sea.
  - I have a home by the sea!
targetPhrases: [there is, there are, come in, be careful, look out of]
speakingPrompt: Talk about your home. What is in your favorite room?
frames:
  - In my room, there is ___.
  - There are ___ in my kitchen.
  - When I look out of the window, I see ___.
writingPrompt: Write one sentence about your home. Use "there is" or "there are".
