title: A bicycle in twelve parts
cover: a-bicycle-in-twelve-parts
free: false
names: [Salma]
sentences:
  - The best gift I ever got was a bell.
  - My aunt Salma gave it to me for my tenth birthday, and I tried to look happy.
  - A month later, she brought me a seat.
  - Next came a wheel, and at last I understood.
  - She didn't have much money, so she bought one old part at a time.
  - Once a month, we sat in her yard and cleaned the new piece.
  - Little by little, we put together a whole bicycle.
  - It took a year, and it was five different colors.
  - Of course, by then I was too tall for it.
  - I rode it anyway, with my knees near my ears.
  - My own daughter will be ten next week, and I have already bought the bell.
targetPhrases: [at last, once a month, little by little, put together, of course]
speakingPrompt: Describe a gift you received. Say what it was, who gave it to you and why it is special.
frames:
  - I wanted ___, and at last I got it.
  - Little by little, I learned to ___.
  - Of course, I felt ___.
writingPrompt: Write one sentence about something you learned little by little.
