title: I thought you might
cover: i-thought-you-might
free: false
note: Fluent speakers leave out whatever the listener can supply, often stopping at an auxiliary verb or at "to". "So", "not" and "do so" can stand in for a whole clause, as in "I suppose so".
names: [Miriam, Joaquin, Montreal]
speakers: { Miriam: female, Joaquin: male }
sentences:
  - text: You've heard that I've been offered the orchestra in Montreal, I suppose.
    speaker: Miriam
  - text: I meant to tell you myself, Joaquin, and I would have, if the entire brass section hadn't already.
    speaker: Miriam
    senses:
      meant: to plan or want to do or say something
      brass: metal instruments that you blow
  - text: I'd gathered as much.
    speaker: Joaquin
    senses: { gathered: to believe something because of what you have heard or seen }
  - text: Are you going to accept?
    speaker: Joaquin
  - text: Everyone seems to think I ought to.
    speaker: Miriam
  - text: I said I'd let them know by Friday, and I fully intend to do so.
    speaker: Miriam
  - text: That isn't what I asked.
    speaker: Joaquin
    spokenText: That izent what I asked.
  - text: Do you want to?
    speaker: Joaquin
  - text: Part of me does.
    speaker: Miriam
  - text: Twenty years ago I'd have leaped at it, and so would you.
    speaker: Miriam
    senses: { leaped: to accept a chance eagerly }
  - text: Can you think of any reason why I shouldn't?
    speaker: Miriam
  - text: Professionally, none whatsoever.
    speaker: Joaquin
  - text: And otherwise?
    speaker: Miriam
  - text: If so, this would be an opportune moment to mention it.
    speaker: Miriam
  - text: If not, I have boxes to find.
    speaker: Miriam
  - text: I'd rather not, Miriam.
    speaker: Joaquin
  - text: We've shared a music stand for nineteen years without an indiscreet word, and it seems a pity to start.
    speaker: Joaquin
    senses:
      stand: a frame that holds something up
      pity: a fact that disappoints you a little
  - text: You very nearly managed one once, on that ferry.
    speaker: Miriam
  - text: I didn't think you'd noticed.
    speaker: Joaquin
  - text: I was going to, but you looked as though you were about to be sick.
    speaker: Joaquin
    senses:
      looked: to seem
      sick: feeling that food is about to come up from your stomach
  - text: I was.
    speaker: Miriam
  - text: I'd have listened afterward, though.
    speaker: Miriam
  - text: I rather assumed you would try again, and when you never did, I concluded that you'd thought better of it.
    speaker: Miriam
    senses: { rather: quite }
  - text: If anything, the reverse.
    speaker: Joaquin
  - text: But the longer one doesn't, the more one can't.
    speaker: Joaquin
  - text: You might have said something yourself, come to think of it.
    speaker: Joaquin
  - text: So I might.
    speaker: Miriam
  - text: I did turn your pages for two decades, which some would regard as fairly brazen.
    speaker: Miriam
    spokenText: I did turn your pages for two deck-aids, which some would regard as fairly brazen.
  - text: I took it for professionalism.
    speaker: Joaquin
    senses: { took: to understand or think of something in a certain way }
  - text: Have we been extraordinarily stupid?
    speaker: Joaquin
  - text: I'm afraid so.
    speaker: Miriam
    senses: { afraid: sorry }
  - text: You more than I, but there's not much in it.
    speaker: Miriam
  - text: I don't suppose they're short of a viola in Montreal.
    speaker: Joaquin
    senses: { short: not having enough of something }
  - text: Nobody ever is.
    speaker: Miriam
  - text: As it happens, however, I told them I wouldn't come unless they were.
    speaker: Miriam
    senses: { happens: to do or be something by chance }
  - text: That was presumptuous.
    speaker: Joaquin
  - text: What if I hadn't wanted to?
    speaker: Joaquin
  - text: Don't you?
    speaker: Miriam
  - text: You know perfectly well I do.
    speaker: Joaquin
  - text: I always have.
    speaker: Joaquin
  - text: Yes, I thought you might.
    speaker: Miriam
targetPhrases: [if so, I'd rather not, think better of it, if anything, come to think of it, I'm afraid so]
speakingPrompt: Talk about something you meant to say or do but never did. Leave out the words a listener can supply.
frames:
  - I was going to ___, but I thought better of it.
  - People assume I ___, but I don't; if anything, ___.
  - Come to think of it, I could have ___, and perhaps I should have.
writingPrompt: You have just asked whether a friend is upset with you. Continue with one sentence that begins "If so" or "If not".
