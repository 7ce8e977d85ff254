title: The cat with two names
cover: the-cat-with-two-names
free: true
names: [Mina, Coco, Ali, Captain]
sentences:
  - My name is Mina, and I live on a quiet street.
  - Every morning, a fat gray cat comes to my window.
  - text: I call him Coco.
    senses: { call: to give someone or something a name or description }
  - He is always hungry, so we have breakfast together.
  - text: Then I go to work.
    senses: { work: the place where you do it }
  - text: Today I come home early.
    senses: { early: before the usual or expected time }
  - My neighbor, Mr. Ali, is in his garden.
  - text: Coco is next to him, with a big plate of fish.
    senses: { next: beside }
  - '"This is Captain," says Mr. Ali.'
  - text: '"The poor cat never gets any breakfast."'
    senses: { poor: used to show that you feel sorry for someone }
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
