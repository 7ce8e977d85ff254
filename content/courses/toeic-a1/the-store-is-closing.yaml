title: The store is closing
cover: the-store-is-closing
free: false
names: [Hana, Bobo]
sentences:
  - text: Good evening, everyone.
    senses: { Good: of high quality }
  - It is now ten to nine, and the store closes in ten minutes.
  - text: Please take your shopping to the front of the store.
    senses: { shopping: the things that you have just bought or are about to pay for }
  - Today, all bread and cakes are on sale.
  - We also have a message for Hana, age four.
  - Are you looking for Bobo?
  - He is a small brown bear with one ear.
  - text: Don't worry, he is at the information desk.
    senses: { desk: a place in a hotel or airport where you get help }
  - He is helping us with our work, but now he wants to go home.
  - We open again at eight tomorrow morning.
  - Thank you for shopping with us, and good night.
targetPhrases: [on sale, look for, information desk, go home, thank you for]
speakingPrompt: Talk about your favorite store. What do you buy there?
frames:
  - I often look for ___.
  - I buy ___ when it is on sale.
  - After shopping, I go home and ___.
writingPrompt: Write one sentence that begins with "Thank you for".
