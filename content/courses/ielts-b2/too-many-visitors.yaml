title: Too many visitors
cover: too-many-visitors
free: true
names: [Greece]
sentences:
  - text: My mother's blue front door, on a small island in Greece, has become famous on the internet.
    senses: { front: at the part that faces forward }
  - In summer she has to knock before going out, so as not to hit anyone posing against it.
  - You might therefore expect me to be in favor of limiting tourism, and to some extent I am.
  - text: There is no doubt that visitors have driven up the cost of living.
    lemmas: { living: living }
    senses:
      driven: to push someone or something to act or change
      living: the money you earn
  - text: Owners can earn more from a week's guests than from a month's rent, so our only teacher spent last June in a tent.
    senses:
      only: with no others of the same kind
      spent: to use time doing something or being somewhere
  - text: The hardware store now sells small models of my mother's door, but nothing you could repair it with.
    senses: { models: a small copy of something }
  - Nevertheless, I remember the island before it was discovered.
  - It was peaceful because everyone under forty had left.
  - Tourism paid for the clinic, the daily ferry and my own education.
  - People who wish such places would remain untouched rarely have to make a living in them.
  - In the long run, I believe we should encourage fewer people to stay longer.
  - A tax on day trips, for instance, could be spent on housing for essential workers.
  - text: Someone who stops for two hours takes a photograph and leaves a plastic bottle.
    senses:
      stops: to not continue
      takes: to do the action named by the next noun
      leaves: to let something stay in a place or state
  - text: Someone who stays for a week buys fish, learns a few words and eventually notices that a person lives behind the door.
    spokenText: Someone who stays for a week buys fish, learns a few words and eventually notices that a person livs behind the door.
targetPhrases: [in favor of, to some extent, there is no doubt, cost of living, make a living, in the long run]
speakingPrompt: Describe a place that attracts many tourists. Say why they come, how local people are affected and what should change.
frames:
  - There is no doubt that tourism has ___.
  - I am in favor of ___ because ___.
  - In the long run, ___.
writingPrompt: Does tourism do more good than harm? Give your view in one sentence, using "to some extent".
