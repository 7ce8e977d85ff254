title: Clause nineteen
cover: clause-nineteen
free: false
names: [Tariq, Okafor]
speakers: { Okafor: female, Tariq: male }
sentences:
  - text: Ms. Okafor, I've been through the fine print of the packaging contract, and I think I've struck gold.
    speaker: Tariq
    spokenText: Miz Oh-kah-for, I've been through the fine print of the packaging contract, and I think I've struck gold.
    senses:
      fine: very thin
      struck: to find or reach something
  - text: They've misplaced a decimal point in clause nineteen.
    speaker: Tariq
    senses: { point: the dot that separates a whole number from its tenths }
  - text: As drafted, our volume rebate is twenty-five percent rather than two and a half.
    speaker: Tariq
    senses: { volume: the total amount of something }
  - text: How exhilarating.
    speaker: Okafor
  - text: And was that, at any stage, what either party had in mind?
    speaker: Okafor
    senses: { party: one of the sides in an agreement or argument }
  - text: No, but they drafted it, they've signed it, and it supersedes all prior correspondence.
    speaker: Tariq
  - text: They could ask a court to rectify it, but they haven't the stomach or the funds for litigation.
    speaker: Tariq
    spokenText: They could ask a court to rectify it, but they have-unt the stomach or the funds for litigation.
    senses: { stomach: the wish or courage to do something unpleasant }
  - text: So, to all intents and purposes, we have them over a barrel.
    speaker: Okafor
  - text: Walk me through what happens next.
    speaker: Okafor
    senses:
      Walk: to explain something to someone step by step
      next: Right after this.
  - text: We save roughly three million a year.
    speaker: Tariq
    senses: { save: to use less of something and not waste it }
  - text: For how many years, Tariq?
    speaker: Okafor
  - text: You've seen their balance sheet.
    speaker: Okafor
    senses: { balance: the amount of money in an account }
  - text: I suppose they'd be insolvent by the second winter.
    speaker: Tariq
  - text: Whereupon we go cap in hand to their only rival, who will have heard precisely how the vacancy arose.
    speaker: Okafor
    senses: { only: with no others of the same kind }
  - text: What sort of contract do you imagine we'll be offered?
    speaker: Okafor
  - text: A long one.
    speaker: Tariq
  - text: But with all due respect, aren't we obliged to pursue the company's interests?
    speaker: Tariq
    senses:
      due: owed or deserved
      interests: what is good or useful for someone
  - text: It's hardly our job to proofread for the opposition.
    speaker: Tariq
    senses: { opposition: the people that you are competing against }
  - text: We're pursuing them now.
    speaker: Okafor
    spokenText: Weer pursuing them now.
  - text: When our warehouse burned down, that firm extended us six months' credit on the strength of a phone call.
    speaker: Okafor
    senses: { extended: to offer or give something formally }
  - text: You won't find that in any clause, and I couldn't draft one that would compel it.
    speaker: Okafor
  - text: So we simply waive the point?
    speaker: Tariq
  - text: We might at least extract a concession.
    speaker: Tariq
  - text: Then it would be a ransom, and they'd remember it as one.
    speaker: Okafor
  - text: Send over a corrected page, and describe it as a typing error that we both overlooked.
    speaker: Okafor
  - text: Should I copy in their managing director?
    speaker: Tariq
    senses:
      copy: to send someone the same email that you send to another person
      managing: to control or organize work
  - text: No, just the junior who drafted it.
    speaker: Okafor
  - text: Somebody once did as much for me.
    speaker: Okafor
  - text: You misplaced a decimal point?
    speaker: Tariq
    senses: { point: the dot that separates a whole number from its tenths }
  - text: I omitted the word "not."
    speaker: Okafor
  - text: Close the door on your way out.
    speaker: Okafor
    senses:
      Close: to shut
      way: a route
targetPhrases: [the fine print, strike gold, to all intents and purposes, over a barrel, with all due respect, on the strength of]
speakingPrompt: Have you ever chosen not to press an advantage, or been spared by someone who could have? What came of it?
frames:
  - To all intents and purposes, I was ___.
  - I once agreed to ___ on the strength of ___.
  - With all due respect to those who ___, I believe ___.
writingPrompt: Object courteously to a senior colleague in one sentence, beginning "With all due respect".
