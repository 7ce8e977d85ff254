title: My year in one chart
cover: my-year-in-one-chart
free: false
names: [Elena]
sentences:
  - The chart shows how much money one student spent on coffee over a period of twelve months.
  - The student is me, and the information comes from my bank.
  - From January to March, spending stayed the same, at about ten dollars a month.
  - In April, however, it rose sharply to sixty dollars.
  - This was when a girl called Elena started working at the library cafe.
  - The figure continued to go up during the spring and reached a peak of two hundred dollars in July.
  - At that point I was drinking three cups a day, and my hands were shaking.
  - I had still only said the words "medium, please."
  - In August, she asked me if I would ever invite her to dinner.
  - After that, there was a sudden fall, and by the end of the year the amount was close to zero.
  - The main reason is that I don't actually like coffee.
  - Compared with the summer, my situation now looks excellent.
  - Unfortunately, there is a second chart, which shows restaurants.
targetPhrases: [stay the same, rise sharply, go up, reach a peak, by the end of, compared with]
speakingPrompt: Describe how you spend your money or time. Say what has gone up, what has stayed the same and why.
frames:
  - Compared with last year, I spend more on ___.
  - The time I spend on ___ has stayed the same.
  - My spending reached a peak when ___.
writingPrompt: Write one sentence about something in your life that rose sharply, and why.
