title: A street without cars
cover: a-street-without-cars
free: true
names: [Demir]
sentences:
  - Two years ago, the city closed our street to traffic for six weeks in order to repair a water pipe.
  - Everyone complained about it, especially Mr. Demir, who owns the fruit shop.
  - He said that without parking spaces he would lose all his customers.
  - text: For the first few days, the street felt strangely empty.
    senses:
      first: before all the others
      felt: to seem a certain way to you
  - Then some children drew a football field on the road, and somebody carried a sofa outside.
  - People began to walk to the shops instead of driving to the supermarket.
  - text: As a result, I met neighbors who I had only known by the color of their cars.
    senses: { known: to be familiar with a person or place }
  - It wasn't perfect.
  - Deliveries were difficult, and one elderly man had to walk much farther to get a taxi.
  - On the other hand, we could sleep with our windows open.
  - text: In my opinion, the advantages were greater than the problems.
    senses: { greater: very large or important }
  - When the workers finished, the city received a letter with three hundred names on it.
  - It asked them to check the pipe again, very slowly.
  - The first name on the list was Mr. Demir's.
targetPhrases: [in order to, complain about, instead of, as a result, on the other hand, in my opinion]
speakingPrompt: Describe a change in your neighborhood. Say what changed, how people reacted and whether it was an improvement.
frames:
  - The city ___ in order to ___.
  - As a result, people now ___.
  - In my opinion, ___.
  - On the other hand, ___.
writingPrompt: Should city centers be closed to cars? Answer in one sentence, beginning "In my opinion".
