title: If I had caught that train
cover: if-i-had-caught-that-train
free: true
note: To imagine a different past, use "if" with "had" and a past participle, then "would have" with a past participle. "Might have" and "could have" make the result less certain.
names: [Milan]
sentences:
  - text: My parents have spent thirty years arguing about who is responsible for their marriage.
    senses: { spent: to use time doing something or being somewhere }
  - The facts are simple enough.
  - My father missed a train to Milan, where he had a job interview, and my mother spilled soup on him in the station restaurant.
  - text: If his alarm had gone off, he says, he would have caught the train and ended up running a bank.
    senses:
      caught: to get on a bus
      running: to be in charge of a business or activity
  - text: She replies that if he hadn't left his bag in the middle of the floor, she wouldn't have tripped over it.
    senses: { left: to let something stay in a place or state }
  - text: If she hadn't tripped, she wouldn't have been fired, and she might have saved enough for art school.
    senses: { school: a college }
  - And if he had lost his temper like a normal person, she would never have felt sorry for him.
  - Instead, he tasted his tie and said that it needed salt.
  - text: As a child, I found these conversations terrifying.
    senses: { found: to have an opinion about something from your own experience }
  - text: If it hadn't been for a cheap clock, I would never have been born.
    lemmas: { born: born }
    senses: { born: having come into the world as a baby }
  - It also worried me that they both seemed to have missed out on so much.
  - text: Last month, while helping them move, I came across the old train ticket.
    senses: { move: to go to live or work in a different place }
  - It was for two fifteen in the afternoon.
  - text: I asked my father how anyone could have slept that late.
    senses: { late: after the usual time }
  - text: He checked that the door was shut.
    senses: { shut: closed }
  - text: '"I was an hour early," he admitted.'
    senses: { early: before the usual or expected time }
  - '"If the waitress had been anyone else, I would have made it easily."'
targetPhrases: [end up, lose my temper, feel sorry for, if it hadn't been for, miss out on, come across]
speakingPrompt: Talk about a small event that changed your life. What would have happened without it?
frames:
  - If it hadn't been for ___, I would never have ___.
  - If I had ___, I might have ended up ___.
  - If I hadn't ___, I would have missed out on ___.
writingPrompt: Write one sentence about your past that begins "If it hadn't been for".
