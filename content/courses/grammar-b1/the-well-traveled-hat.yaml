title: The well-traveled hat
cover: the-well-traveled-hat
free: true
note: Use the present perfect, "have" or "has" with a past participle, for experiences up to now. When you say exactly when something happened, use the past simple instead.
names: [Goran, Egypt, Brazil, Japan]
sentences:
  - My uncle Goran has never been abroad.
  - text: He has run the cafe at our station for thirty years, and he has hardly ever taken a day off.
    senses:
      run: to be in charge of a business or activity
      taken: to do the action named by the next noun
  - His hat, however, has been to twenty-six countries so far.
  - It started six years ago, when a customer borrowed it on a rainy morning and accidentally took it to Egypt.
  - She sent him a photo of it on a camel.
  - Ever since, passengers have asked to take it with them.
  - It has crossed a desert, and it has danced in Brazil.
  - It has fallen into the sea twice.
  - People have sent pictures from all over the world, and Goran has put every one on the wall.
  - '"Have you ever wanted to go too?"'
  - I asked him recently.
  - '"Nobody has ever invited me," he said.'
  - '"They only ask for the hat."'
  - I have never felt so ashamed in my life.
  - text: So I have just bought two tickets to Japan, and he has already packed.
    senses: { just: a very short time ago }
  - The hat is staying at home, because it has been there before.
targetPhrases: [a day off, so far, ever since, all over the world, have you ever, in my life]
speakingPrompt: What interesting things have you done so far? What have you never done but always wanted to do?
frames:
  - So far, I have ___.
  - I have never ___ in my life.
  - I have loved ___ ever since ___.
writingPrompt: Write one sentence about the places you have visited so far.
