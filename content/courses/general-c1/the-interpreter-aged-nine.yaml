title: The interpreter, aged nine
cover: the-interpreter-aged-nine
free: true
names: [Toronto, Gallagher]
sentences:
  - Within a year of our arrival in Toronto, I had picked up enough English to become the family's official interpreter.
  - I negotiated with landlords, disputed gas bills and once described my uncle's symptoms to a pharmacist in humiliating detail.
  - It was only a matter of time before the power went to my head.
  - My opportunity came at a parents' evening.
  - Mrs. Gallagher announced that I was bright but lazy, and that I talked incessantly in class.
  - Keeping a straight face, I informed my mother in Vietnamese that I was a natural leader.
  - My homework, the teacher continued, left a lot to be desired.
  - I reported that she wished there were more of it to admire.
  - My mother nodded gravely throughout, thanked the teacher and bought me a doughnut on the way home.
  - I could hardly believe I had gotten away with it.
  - The following week, she remarked that such a gifted child deserved to be stretched.
  - She enrolled me in Saturday school, where I remained for seven years.
  - I was thirty-four when I finally came clean, over the dishes one New Year's Eve.
  - She didn't even look up from the sink.
  - '"Bright but lazy," she said, in English, with a passable imitation of Mrs. Gallagher''s accent.'
  - She had been cleaning offices with the radio on for months, and understood far more than she could say.
  - I asked why on earth she had played along.
  - She rinsed a bowl while she considered the question.
  - All year, she said, she had been forced to make me act like an adult.
  - It had been such a relief to hear me lie like a child.
targetPhrases: [a matter of time, keep a straight face, leave a lot to be desired, get away with, come clean, play along]
speakingPrompt: Talk about something you thought you had gotten away with as a child. What did the adults really know?
frames:
  - I thought I had gotten away with ___.
  - It was only a matter of time before ___.
  - When I finally came clean, ___.
writingPrompt: Write one sentence about a time when you decided to come clean.
