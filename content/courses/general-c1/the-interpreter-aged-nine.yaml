title: The interpreter, aged nine
cover: the-interpreter-aged-nine
free: true
names: [Toronto, Gallagher]
sentences:
  - text: Within a year of our arrival in Toronto, I had picked up enough English to become the family's official interpreter.
    senses: { official: approved by the people in charge }
  - text: I negotiated with landlords, disputed gas bills and once described my uncle's symptoms to a pharmacist in humiliating detail.
    senses: { gas: a substance like air }
  - It was only a matter of time before the power went to my head.
  - text: My opportunity came at a parents' evening.
    senses: { came: to happen }
  - text: Mrs. Gallagher announced that I was bright but lazy, and that I talked incessantly in class.
    senses: { bright: quick to learn }
  - text: Keeping a straight face, I informed my mother in Vietnamese that I was a natural leader.
    senses:
      Keeping: to stay
      natural: having a skill from birth
  - text: My homework, the teacher continued, left a lot to be desired.
    senses: { left: to let something stay in a place or state }
  - I reported that she wished there were more of it to admire.
  - text: My mother nodded gravely throughout, thanked the teacher and bought me a doughnut on the way home.
    senses:
      throughout: during the whole time
      way: a route
      home: to or at the place where you live
  - I could hardly believe I had gotten away with it.
  - text: The following week, she remarked that such a gifted child deserved to be stretched.
    senses: { stretched: to make someone use all their ability }
  - She enrolled me in Saturday school, where I remained for seven years.
  - text: I was thirty-four when I finally came clean, over the dishes one New Year's Eve.
    senses: { dishes: a plate or bowl for food }
  - She didn't even look up from the sink.
  - text: '"Bright but lazy," she said, in English, with a passable imitation of Mrs. Gallagher''s accent.'
    senses: { Bright: quick to learn }
  - text: She had been cleaning offices with the radio on for months, and understood far more than she could say.
    senses: { far: very much }
  - I asked why on earth she had played along.
  - She rinsed a bowl while she considered the question.
  - text: All year, she said, she had been forced to make me act like an adult.
    senses: { make: to cause someone to feel }
  - text: It had been such a relief to hear me lie like a child.
    senses: { lie: to say something that you know is not true }
targetPhrases: [a matter of time, keep a straight face, leave a lot to be desired, get away with, come clean, play along]
speakingPrompt: Talk about something you thought you had gotten away with as a child. What did the adults really know?
frames:
  - I thought I had gotten away with ___.
  - It was only a matter of time before ___.
  - When I finally came clean, ___.
writingPrompt: Write one sentence about a time when you decided to come clean.
