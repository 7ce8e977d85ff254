title: A fair price for coffee
cover: a-fair-price-for-coffee
free: false
names: [Valeria, Henrik]
speakers: { Valeria: female, Henrik: male }
sentences:
  - text: I'll get straight to the point, Valeria.
    speaker: Henrik
    senses: { straight: without turning }
  - text: We love your coffee, but I've been told to bring the price down by eight percent.
    speaker: Henrik
  - text: That's awkward, Henrik, because I was about to raise it by five.
    speaker: Valeria
  - text: Could we meet halfway?
    speaker: Henrik
  - text: Halfway is still a loss for me.
    speaker: Valeria
    senses:
      still: even so
      loss: money that a business spends beyond what it earns
  - text: I'm afraid any discount is out of the question.
    speaker: Valeria
    senses: { afraid: sorry }
  - text: Help me understand, then.
    speaker: Henrik
  - text: You had an excellent harvest, so where is the money going?
    speaker: Henrik
  - text: To the bank, mostly.
    speaker: Valeria
  - text: I pay my workers in November, and your company pays me in April.
    speaker: Valeria
  - text: In between, I have to take out a loan at eighteen percent.
    speaker: Valeria
  - text: We pay in April?
    speaker: Henrik
  - text: Why?
    speaker: Henrik
  - text: I've been asking that for six years.
    speaker: Valeria
  - text: I was told it's what your software does.
    speaker: Valeria
  - text: So we're effectively buying your bank manager a boat.
    speaker: Henrik
    spokenText: So weer effectively buying your bank manager a boat.
    senses: { effectively: in reality }
  - text: Suppose we paid half up front, in October.
    speaker: Henrik
    senses: { half: One of two equal parts. }
  - text: What difference would that make?
    speaker: Henrik
  - text: I wouldn't need to borrow at all.
    speaker: Valeria
  - text: I could lower the price by three percent and still be better off.
    lemmas: { lower: lower }
    speaker: Valeria
    senses:
      lower: to make something less or move it down
      still: even so
  - text: Make it four, and I'll offer you a three-year contract.
    speaker: Henrik
  - text: Four, provided that you put it in writing today.
    speaker: Valeria
  - text: But what will you tell your boss about the other four?
    speaker: Valeria
  - text: That I'm looking for savings closer to home, starting with the software.
    speaker: Henrik
targetPhrases: [get straight to the point, meet halfway, out of the question, up front, better off, provided that]
speakingPrompt: Describe a time when you negotiated something. What did the other person really need?
frames:
  - For me, ___ was out of the question.
  - I agreed to ___, provided that ___.
  - We would both be better off if ___.
writingPrompt: Make an offer to a supplier or client in one sentence, using "provided that".
