title: The two barbers
cover: the-two-barbers
free: false
note: To compare two things, add -er to a short adjective or put "more" before a long one, then use "than". Use "as ... as" when they are the same. "Good" becomes "better" and "the best".
names: [Bruno, Idris]
sentences:
  - Our village has two places to get a haircut.
  - Bruno's shop is newer and brighter than Idris's.
  - His chairs are more comfortable, and his coffee is much better.
  - text: He is also faster, and both sides of your head look the same as each other.
    senses:
      faster: moving or happening quickly
      look: to seem
  - Idris is older than my grandfather, and his eyes are not as good as before.
  - text: He isn't even cheaper.
    spokenText: He izent even cheaper.
  - In fact, he is probably the worst barber in the country.
  - text: So why is the line outside his door always longer?
    senses:
      line: a row of people who are waiting
      longer: measuring a lot in distance or time
  - text: Bruno talks about himself, but Idris asks questions, and he remembers your answers.
    senses: { talks: to say things to someone }
  - text: You come out with stranger hair, but you feel a little lighter.
    lemmas: { stranger: strange }
  - text: On Mondays, his best customer comes in through the back door.
    senses: { back: behind or away from the front }
  - It's Bruno.
targetPhrases: [get a haircut, much better, the same as, not as good as, in fact]
speakingPrompt: Compare two shops or cafes that you know. Which one do you like more, and why?
frames:
  - The ___ is much better at ___.
  - The ___ is not as good as ___.
  - In fact, it is the best ___.
writingPrompt: Write one sentence that compares two places. Use "much better" or "not as good as".
