title: Luck and merit
cover: luck-and-merit
free: false
names: [Soraya]
speakers: { Soraya: female, Examiner: male }
sentences:
  - text: We've been discussing ambition, Soraya.
    speaker: Examiner
  - text: To what extent do successful people deserve their success?
    speaker: Examiner
  - text: Rather less than their memoirs would have us believe.
    speaker: Soraya
    senses: { Rather: quite }
  - text: I won a scholarship at eleven because the essay topic was volcanoes, and our only book happened to concern volcanoes.
    speaker: Soraya
    spokenText: I won a scholarship at eleven because the ess-ay topic was volcanoes, and our only book happened to concern volcanoes.
    senses:
      only: with no others of the same kind
      book: a set of printed pages that you read
      happened: to do or be something by chance
  - text: Had it been rivers, I'd be gutting fish.
    speaker: Soraya
  - text: Isn't that a little disingenuous?
    speaker: Examiner
    spokenText: Izent that a little disingenuous?
  - text: Presumably you still had to study the book.
    speaker: Examiner
    senses: { still: even so }
  - text: Until it fell apart, yes.
    speaker: Soraya
  - text: But my cousin works harder than I do, and she does gut fish.
    speaker: Soraya
  - text: Effort may be necessary, but it's by no means sufficient.
    speaker: Soraya
  - text: We only lose sight of that because nobody interviews the diligent people for whom nothing came of it.
    speaker: Soraya
    senses: { interviews: to ask someone questions in a formal meeting }
  - text: Some would say that perseverance, at least, is to one's own credit.
    speaker: Examiner
    senses: { credit: praise for something that you did }
  - text: Up to a point, though I don't recall selecting my temperament from a catalog.
    speaker: Soraya
  - text: I concede that it's a slippery slope.
    speaker: Soraya
  - text: Pursue the argument to its logical conclusion, and there's nobody left to congratulate.
    speaker: Soraya
    lemmas: { left: left }
    senses:
      argument: a reason that supports an opinion
      left: still there after the rest has gone
  - text: Wouldn't it be corrosive to teach children that?
    speaker: Examiner
  - text: That's the crux of the matter.
    speaker: Soraya
  - text: The belief that your fate is in your own hands is enormously useful, and only partly true.
    speaker: Soraya
  - text: It gets you out of bed at twenty, and by fifty it has made you insufferable.
    speaker: Soraya
    senses: { made: to cause someone to feel }
  - text: Worse, it implies that those at the bottom have only themselves to blame, which adds insult to injury.
    speaker: Soraya
  - text: An aristocrat could at least suspect that he was an accident.
    speaker: Soraya
    senses: { accident: something that happens by chance }
  - text: Would you abandon selection on merit, then?
    speaker: Examiner
  - text: Certainly not, I'd like my pilot to be chosen with the utmost rigor.
    speaker: Soraya
    senses: { like: to want }
  - text: But who should get the job is one question, and how wretched life should be for everyone else is quite another.
    speaker: Soraya
    senses: { question: a matter that needs to be discussed or decided }
  - text: We have a way of passing off an answer to the first as an answer to the second.
    speaker: Soraya
    senses: { second: next after the first }
  - text: What will you tell your children?
    speaker: Examiner
  - text: To look ahead as if everything depended on them, and to look back as if very little had.
    speaker: Soraya
    senses: { little: a small amount. }
  - text: And I've bought a book on rivers, to be on the safe side.
    speaker: Soraya
targetPhrases: [by no means, lose sight of, up to a point, a slippery slope, the crux of the matter, add insult to injury]
speakingPrompt: Describe a turning point in your life. Say what led to it, what part chance played and how far you deserve the outcome.
frames:
  - It was by no means inevitable that ___.
  - I agree up to a point that ___, but ___.
  - The crux of the matter is whether ___.
writingPrompt: Is a true meritocracy possible? Write one sentence that identifies the crux of the matter.
