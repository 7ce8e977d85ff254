title: To our shareholders
cover: to-our-shareholders
free: true
names: [Busan, Valparaiso]
sentences:
  - text: Convention dictates that a chairman attribute good years to strategy and bad ones to the weather.
    spokenText: Convention dictates that a chairman atribbute good years to strategy and bad ones to the weather.
  - text: Having just presided over the most profitable year in our history, I am sorely tempted to observe the custom.
    senses:
      just: a very short time ago
      observe: to follow a law or custom
  - Unfortunately, it was the weather.
  - text: An exceptionally hot summer drove demand for refrigerated transport to unprecedented heights, just as our principal competitor was immobilized by a software upgrade.
    spokenText: An exceptionally hot summer drove demand for refrigerated transport to unprecedented heights, just as our principal competitor was immobilized by a software up-grade.
    senses:
      drove: to push someone or something to act or change
      just: exactly
      principal: most important
      upgrade: a change to something newer or better
  - We had spare capacity only because I had grossly overestimated demand the year before.
  - text: Strip out these windfalls, and underlying earnings were flat.
    senses: { flat: not rising or falling in amount }
  - text: I would ask you to bear this in mind when you encounter my photograph in the business press above the word "visionary."
    senses: { bear: to keep a thought or feeling in your mind }
  - The decision of which I am proudest, by contrast, lost money.
  - text: We spent heavily to insure the Busan and Valparaiso depots against a disruption that failed to materialize.
    spokenText: We spent heavily to insure the Pusan and Valpa-rye-so depots against a disruption that failed to materialize.
  - text: With the benefit of hindsight, several analysts have called this wasteful.
    senses: { called: to give someone or something a name or description }
  - text: By the same token, they presumably regret their life insurance at the close of every year they survive.
    spokenText: By the same token, they presumably regret their life insurance at the cloze of every year they survive.
    senses: { close: the end of a period or an activity }
  - I labor the point because prosperity is when companies do their most expensive thinking.
  - Cash is burning a hole in our pocket, and bankers have begun laughing at my jokes.
  - text: Scarcely a week passes without our being offered some transformative acquisition, invariably accompanied by a graph that rises toward the top right corner.
    spokenText: Scarcely a week passes without our being offered some trans-formative acquisition, invariably accompanied by a graph that rises toward the top right corner.
    senses:
      passes: to go by
      rises: to go up
      right: on the side opposite the left
  - text: We have examined nineteen such opportunities and intend to err on the side of caution by declining all of them.
    senses: { declining: to say no politely }
  - Instead, we shall pay down debt, replace four hundred aging trucks and distribute a tenth of the profit among the people who drove them through that heat.
  - Next year's results will in all likelihood be worse.
  - text: Those of you who find this prospect intolerable will never have a better moment to sell, and we shall part on good terms.
    senses:
      find: to have an opinion about something from your own experience
      terms: how well people get along
  - Those who remain are warmly invited to the annual meeting in May.
  - In keeping with the above, lunch will be sandwiches.
targetPhrases: [the benefit of hindsight, by the same token, labor the point, err on the side of caution, in all likelihood, in keeping with]
speakingPrompt: Assess one of your own successes candidly. How much was judgment, and how much was circumstance?
frames:
  - With the benefit of hindsight, I ___.
  - I tend to err on the side of caution when ___.
  - Without ___, I would in all likelihood have ___.
writingPrompt: Review your past year in one sentence, with the benefit of hindsight.
