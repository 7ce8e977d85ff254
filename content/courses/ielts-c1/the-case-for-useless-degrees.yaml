title: The case for useless degrees
cover: the-case-for-useless-degrees
free: false
names: [Beatriz, Nikolai]
sentences:
  - text: Should governments subsidize only those university courses that lead directly to employment?
    spokenText: Should governments subsidize only those university courses that leed directly to employment?
    senses: { lead: to go toward a place or result }
  - At first glance, the proposal seems unanswerable.
  - text: Public money is scarce, and it is hard to tell a bus driver that her taxes must support someone else's passion for medieval poetry.
    senses: { Public: for everyone to use }
  - text: The policy, however, rests on the assumption that we know which knowledge will be useful.
    senses: { rests: to be supported by something or based on it }
  - My cousin Nikolai, a prudent young man, specialized in a software system that employers were desperate for when he enrolled.
  - It was discontinued the spring he graduated.
  - text: His sister Beatriz, to the family's despair, spent four years studying forged letters from the twelfth century.
    spokenText: His sister Bay-ah-treez, to the family's despair, spent four years studying forged letters from the twelfth century.
    senses: { spent: to use time doing something or being somewhere }
  - She now leads a fraud team at an insurance company, where she finds that liars have barely updated their methods.
  - Two relatives do not amount to a statistical sample, and it would be dishonest to pretend that historians generally earn as much as engineers.
  - text: Applicants have a right to see such figures before they run up enormous debts.
    senses: { right: something that the law or fairness allows you to do or have }
  - text: But salary is a crude measure of social value.
    senses: { measure: a way of judging how big or good something is }
  - text: By that standard, we would train far more tax advisers and hardly any preschool teachers.
    senses: { far: very much }
  - text: Moreover, a career lasts some forty years, whereas forecasts of labor demand seldom stand the test of time.
    spokenText: Moreover, a career lasts some forty years, whereas fore-casts of labor demand seldom stand the test of time.
  - text: There is also a question of fairness at stake.
    senses: { question: a matter that needs to be discussed or decided }
  - If funding were withdrawn, philosophy and art would continue to be taught, but exclusively to the children of the wealthy.
  - The bus driver's daughter would be steered toward something practical, while other people wrote her country's history and decided what hung in its galleries.
  - That is not to say that every course deserves protection.
  - text: Some are badly taught and demand little, in business schools as elsewhere.
    senses:
      demand: to ask for something strongly
      little: a small amount.
      schools: a college
  - We should fund whatever is studied rigorously, and admit that its uses may surprise us.
  - Nikolai, incidentally, now works for his sister.
targetPhrases: [at first glance, rest on the assumption, amount to, stand the test of time, at stake, that is not to say]
speakingPrompt: Describe something you learned that seemed useless. Say how you learned it, whether it proved valuable and what schools should conclude.
frames:
  - At first glance, ___ seems pointless, but ___.
  - Our education system rests on the assumption that ___.
  - That is not to say that ___.
writingPrompt: Challenge a common view of education in one sentence, using "rests on the assumption".
