title: The wrong suitcase
cover: the-wrong-suitcase
free: true
names: [Novak, Daniel Okoro, Lisbon, Hotel Central]
sentences:
  - text: Hello, this is a message for Ms. Novak.
    spokenText: Hello, this is a message for Miz Novak.
  - text: My name is Daniel Okoro, and we were both on the morning flight to Lisbon.
    spokenText: My name is Daniel Oh-koro, and we were both on the morning flight to Lisbon.
  - text: I'm afraid I took your suitcase by mistake.
    senses: { afraid: sorry }
  - text: It looks exactly like mine, even down to the red ribbon.
    senses:
      looks: to seem
      like: similar to
  - We probably both thought that was a clever idea.
  - I only found out when I opened it and saw a wedding dress.
  - text: Please don't worry, I closed it right away, and my hands were clean.
    senses: { right: exactly or immediately }
  - text: According to the invitation on top, you're getting married at four o'clock today.
    senses: { top: the highest part of something }
  - That means you have my suitcase, and I should explain.
  - I teach biology, and the bones are made of plastic.
  - There is really no need to call the police.
  - text: I'm in a taxi now, on my way to the Hotel Central.
    senses: { way: a route }
  - text: I've told the driver the whole story, and she is driving much faster than I would like.
    senses: { like: to want }
  - text: We should be there just in time.
    senses: { just: exactly }
  - Oh, and congratulations!
targetPhrases: [by mistake, find out, right away, on my way, just in time]
speakingPrompt: Talk about a time when you lost something or took the wrong thing. What happened next?
frames:
  - I once ___ by mistake.
  - I only found out when ___.
  - I was on my way to ___ when ___.
writingPrompt: Write one sentence to someone about something you did by mistake.
