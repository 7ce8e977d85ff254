title: The cat with two names
cover: the-cat-with-two-names
free: true
names: [Mina, Coco, Ali, Captain]
sentences:
  - My name is Mina, and I live on a quiet street.
  - Every morning, a fat gray cat comes to my window.
  - I call him Coco.
  - He is always hungry, so we have breakfast together.
  - Then I go to work.
  - Today I come home early.
  - My neighbor, Mr. Ali, is in his garden.
  - Coco is next to him, with a big plate of fish.
  - '"This is Captain," says Mr. Ali.'
  - '"The poor cat never gets any breakfast."'
  - I look at the cat.
  - The cat looks at the sky.
  - Now I know why he is fat.
targetPhrases: [every morning, have breakfast, go to work, come home, next to]
speakingPrompt: Who do you see every day? Talk about your day.
frames:
  - Every morning, I see ___.
  - I have breakfast with ___.
  - I come home at ___, and then I ___.
writingPrompt: Write one sentence about something you do every morning.
