title: The night shift caller
cover: the-night-shift-caller
free: false
names: [Noor, Emeka]
speakers: { Noor: female, Emeka: male }
sentences:
  - text: It's ten past three, you're listening to Noor, and our next caller is Emeka.
    speaker: Noor
    spokenText: It's ten past three, you're listening to Noor, and our next caller is Emecca.
    senses: { past: later than a time }
  - text: What's keeping you up?
    speaker: Noor
    senses: { keeping: to stay }
  - text: I've been offered a post on a research ship, and they need an answer by nine.
    speaker: Emeka
    senses: { post: a job }
  - text: I've been going back and forth for a month.
    speaker: Emeka
  - text: I assume you've weighed the pros and cons.
    speaker: Noor
    senses: { weighed: to think carefully about choices before deciding }
  - text: I've built a spreadsheet with forty criteria.
    speaker: Emeka
  - text: On paper, staying wins comfortably, since I have a secure job and a remarkably reasonable landlord.
    speaker: Emeka
  - text: Then why are you calling a radio station in the middle of the night?
    speaker: Noor
    senses: { station: a company that sends out radio or TV programs }
  - text: I suppose I wanted an impartial opinion.
    speaker: Emeka
  - text: My friends refuse to discuss it any further.
    speaker: Emeka
    senses: { further: a longer way }
  - text: Very well, I'll settle it.
    speaker: Noor
    senses: { settle: to end a disagreement }
  - text: 'I have a coin here: heads you sail, tails you stay.'
    speaker: Noor
    senses:
      heads: the side of a coin that shows a person's face
      tails: the side of a coin that has no head on it
  - text: Do you promise to abide by the result?
    speaker: Noor
  - text: That seems a reckless way to plan a life, but I'm at the end of my rope.
    speaker: Emeka
  - text: Go ahead.
    speaker: Emeka
  - text: It's tails.
    speaker: Noor
    senses: { tails: the side of a coin that has no head on it }
  - text: Congratulations, you can turn them down and get some sleep.
    speaker: Noor
  - text: Right.
    speaker: Emeka
    senses: { Right: said to check that something is true }
  - text: Well, that's a weight off my mind.
    speaker: Emeka
    senses: { Well: said when you start to speak or pause to think }
  - text: Although, strictly speaking, I didn't see it land.
    speaker: Emeka
  - text: Did it bounce off anything?
    speaker: Emeka
  - text: It was a flawless toss.
    speaker: Noor
  - text: It's just that a single trial is hardly a reliable sample.
    speaker: Emeka
    senses: { trial: a test to see how well something works }
  - text: And they're going to be tracking whales, Noor.
    speaker: Emeka
  - text: A chance like that doesn't come along twice.
    speaker: Emeka
    senses: { come: to happen }
  - text: You sound awfully indignant for a man whose spreadsheet has just been proved right.
    speaker: Noor
    senses:
      just: a very short time ago
      right: correct or suitable
  - text: Oh.
    speaker: Emeka
  - text: Oh, I see what you've done.
    speaker: Emeka
    senses: { see: to understand }
  - text: I'd better give my landlord notice, hadn't I?
    speaker: Emeka
  - text: Perhaps wait until it's light.
    speaker: Noor
    senses: { light: pale or bright }
  - text: And for the record, I haven't carried cash in years.
    speaker: Noor
    spokenText: And for the record, I have-unt carried cash in years.
targetPhrases: [back and forth, pros and cons, on paper, abide by, a weight off my mind, for the record]
speakingPrompt: Describe a decision you struggled with. How did you discover what you really wanted?
frames:
  - I went back and forth about ___.
  - On paper, ___, but in reality ___.
  - It was a weight off my mind when ___.
writingPrompt: Write one sentence about a choice that looked right on paper.
