title: My year in one chart
cover: my-year-in-one-chart
free: false
names: [Elena]
sentences:
  - The chart shows how much money one student spent on coffee over a period of twelve months.
  - The student is me, and the information comes from my bank.
  - text: From January to March, spending stayed the same, at about ten dollars a month.
    senses: { stayed: to continue to be a certain way }
  - In April, however, it rose sharply to sixty dollars.
  - text: This was when a girl called Elena started working at the library cafe.
    senses: { called: to give someone or something a name or description }
  - The figure continued to go up during the spring and reached a peak of two hundred dollars in July.
  - text: At that point I was drinking three cups a day, and my hands were shaking.
    senses: { point: a particular time or place }
  - I had still only said the words "medium, please."
  - In August, she asked me if I would ever invite her to dinner.
  - text: After that, there was a sudden fall, and by the end of the year the amount was close to zero.
    senses: { fall: a drop to the ground or to a lower level }
  - The main reason is that I don't actually like coffee.
  - text: Compared with the summer, my situation now looks excellent.
    senses: { looks: to seem }
  - Unfortunately, there is a second chart, which shows restaurants.
targetPhrases: [stay the same, rise sharply, go up, reach a peak, by the end of, compared with]
speakingPrompt: Describe how you spend your money or time. Say what has gone up, what has stayed the same and why.
frames:
  - Compared with last year, I spend more on ___.
  - The time I spend on ___ has stayed the same.
  - My spending reached a peak when ___.
writingPrompt: Write one sentence about something in your life that rose sharply, and why.
