title: A bicycle in twelve parts
cover: a-bicycle-in-twelve-parts
free: false
names: [Salma]
sentences:
  - The best gift I ever got was a bell.
  - text: My aunt Salma gave it to me for my tenth birthday, and I tried to look happy.
    senses: { look: to seem }
  - A month later, she brought me a seat.
  - text: Next came a wheel, and at last I understood.
    senses:
      came: to happen
      last: coming after all the others
  - text: She didn't have much money, so she bought one old part at a time.
    senses: { time: one occasion when something happens }
  - Once a month, we sat in her yard and cleaned the new piece.
  - text: Little by little, we put together a whole bicycle.
    senses: { Little: a small amount. }
  - text: It took a year, and it was five different colors.
    senses: { took: to need an amount of time or effort }
  - text: Of course, by then I was too tall for it.
    senses: { course: used after "of" to say yes strongly or show that something is no surprise }
  - I rode it anyway, with my knees near my ears.
  - My own daughter will be ten next week, and I have already bought the bell.
targetPhrases: [at last, once a month, little by little, put together, of course]
speakingPrompt: Describe a gift you received. Say what it was, who gave it to you and why it is special.
frames:
  - I wanted ___, and at last I got it.
  - Little by little, I learned to ___.
  - Of course, I felt ___.
writingPrompt: Write one sentence about something you learned little by little.
