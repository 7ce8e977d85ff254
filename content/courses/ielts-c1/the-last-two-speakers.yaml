title: The last two speakers
cover: the-last-two-speakers
free: false
names: [Leilani, Stefan]
speakers: { Leilani: female, Stefan: male }
sentences:
  - text: How was the fieldwork, Leilani?
    speaker: Stefan
    spokenText: How was the fieldwork, Laylani?
  - text: I gather you tracked down the last two fluent speakers in the valley.
    speaker: Stefan
    senses:
      gather: to believe something because of what you have heard or seen
      last: coming after all the others
  - text: I did, Stefan.
    speaker: Leilani
  - text: They're sisters, and they haven't been on speaking terms since a dispute over a goat shed.
    speaker: Leilani
    spokenText: They're sisters, and they have-unt been on speaking terms since a dispute over a goat shed.
    senses:
      terms: how well people get along
      shed: a small building for tools or animals
  - text: That must be something of a drawback for a thesis on conversation.
    speaker: Stefan
  - text: I ended up carrying recordings from one house to the other.
    speaker: Leilani
  - text: Each was so appalled by her sister's grammar that she'd talk for hours.
    speaker: Leilani
  - text: Your examiners will ask why it matters, you know.
    speaker: Stefan
  - text: One could argue that a shared national language gives people access to jobs and health care.
    speaker: Stefan
    senses: { argue: to give reasons for an opinion }
  - text: And I wouldn't dispute that.
    speaker: Leilani
  - text: I've no right to ask anyone to stay poor for the sake of my dictionary.
    speaker: Leilani
    senses:
      right: something that the law or fairness allows you to do or have
      stay: to continue to be a certain way
  - text: But one language needn't come at the expense of another, since children handle two perfectly well.
    speaker: Leilani
  - text: Then why didn't the sisters pass it on?
    speaker: Stefan
    senses: { pass: to give something to someone }
  - text: They were beaten for using it at school, and they wanted to spare their own children.
    speaker: Leilani
    senses:
      beaten: to hit a person or animal many times
      spare: to save someone from something unpleasant
  - text: People describe these languages as dying of natural causes, which rather lets everyone off the hook.
    speaker: Leilani
    senses: { rather: quite }
  - text: What would you say is actually lost, in concrete terms?
    speaker: Stefan
    senses: { terms: a way of describing or looking at something }
  - text: Well, their place names shed light on the landscape.
    speaker: Leilani
    senses:
      Well: said when you start to speak or pause to think
      light: the brightness that lets you see
  - text: There's a meadow whose name means "the river comes back."
    speaker: Leilani
  - text: A developer has just put forty houses on it.
    speaker: Leilani
    spokenText: A developer has just put forty howzes on it.
    senses: { just: a very short time ago }
  - text: Oh dear.
    speaker: Stefan
    senses: { dear: said after "oh" when you are sorry or worried }
  - text: Is there any realistic prospect of a revival?
    speaker: Stefan
  - text: It remains to be seen.
    speaker: Leilani
  - text: The official evening classes were a flop.
    speaker: Leilani
  - text: But a few teenagers have realized that their parents can't understand a word of it, and it's beginning to catch on.
    speaker: Leilani
  - text: They visit both sisters, mainly to collect insults.
    speaker: Leilani
  - text: And how do the sisters feel about that?
    speaker: Stefan
    senses: { feel: to have an opinion }
  - text: They think the young people's pronunciation is a disgrace.
    speaker: Leilani
    senses: { disgrace: something so bad that people should feel ashamed }
  - text: In fact, last week one of them crossed the road to tell the other so.
    speaker: Leilani
targetPhrases: [on speaking terms, for the sake of, at the expense of, shed light on, it remains to be seen, catch on]
speakingPrompt: Describe a language, dialect or tradition that is fading where you come from. Say why, what would be lost and whether it can be saved.
frames:
  - Many people have given up ___ for the sake of ___.
  - Progress has come at the expense of ___.
  - It remains to be seen whether ___.
writingPrompt: Does the spread of English come at the expense of other languages? Answer in one sentence.
