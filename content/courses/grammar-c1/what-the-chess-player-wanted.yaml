title: What the chess player wanted
cover: what-the-chess-player-wanted
free: false
note: A cleft sentence splits one idea in two so that one part stands out. Use "It was ... that" or "What ... was", as in "What I needed was time". "All" can replace "what" to mean "the only thing".
names: [Buenos Aires, Ernesto]
sentences:
  - It was loneliness that drove me to the chess tables during my first winter in Buenos Aires.
  - text: What I had in mind was a little gentle conversation.
    senses: { little: a small amount of }
  - What I got was Ernesto, a retired pharmacist who beat me in eleven moves without removing his gloves or saying hello.
  - text: All he did was set up the pieces again.
    senses:
      set: to put something in a place
      pieces: a small object that you move in a board game
  - I came back out of wounded pride, and later out of habit.
  - text: What struck me about his game was how little seemed to happen in it.
    senses:
      struck: to give someone a certain feeling or a sudden idea
      little: a small amount.
  - text: It was always I who lost patience, rushed forward and brought about my own destruction.
    senses: { brought: to cause a feeling or result }
  - text: The thing that really got on my nerves was the small sigh he gave whenever I touched the wrong piece.
    senses:
      nerves: feelings of worry or stress
      gave: to do an action
      piece: a small object that you move in a board game
  - text: It wasn't until September that he addressed a complete sentence to me.
    senses: { addressed: to speak to a person or a group }
  - text: '"The reason why you lose," he said, "is that you use my turn to plan your own."'
    spokenText: '"The reason why you lose," he said, "is that you yooz my turn to plan your own."'
    senses: { lose: to not win }
  - text: What he meant was that I never wondered what the other person was up to.
    senses: { meant: to plan or want to do or say something }
  - text: It dawned on me that my former wife had made much the same observation without the aid of a board.
    senses: { observation: a remark about something that you noticed }
  - text: What I had always thought of as listening was really a polite form of waiting.
    senses: { form: a type or shape of something }
  - text: So I began to watch him instead of the pieces.
    senses: { pieces: a small object that you move in a board game }
  - text: It was then that I noticed the frayed cuffs, and the way he dragged out a won position as the light faded.
    senses: { dragged: to go on too long }
  - He could have finished me off by four every afternoon.
  - What he was putting off was the walk back to an empty apartment.
  - That evening, I asked whether he knew anywhere decent to eat.
  - It was after midnight when he finally stopped talking.
  - text: I have still never beaten him, but what matters is that he now does it in twenty minutes, so that we can get a good table.
    senses: { matters: to be important }
targetPhrases: [have in mind, what struck me, bring about, get on my nerves, it wasn't until, dawn on]
speakingPrompt: Talk about someone who taught you something about yourself. What was it that made the difference?
frames:
  - What struck me about ___ was ___.
  - It wasn't until ___ that I ___.
  - What finally dawned on me was that ___.
writingPrompt: Write one sentence about a first impression, beginning "What struck me" or "It wasn't until".
