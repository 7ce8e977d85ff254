title: The laundry room war
cover: the-laundry-room-war
free: true
names: [Haddad]
sentences:
  - It began with a polite note above the washing machine, asking residents to remove their clothes promptly.
  - text: I took it personally, mainly because it was about me.
    senses: { took: to understand or think of something in a certain way }
  - text: I corrected the spelling in red ink and left it where it was.
    senses: { left: to let something stay in a place or state }
  - The next morning there was a second note, thanking the mystery professor and pointing out that his socks were still in the machine.
  - After that, things got out of hand.
  - I replied with a poem.
  - My enemy answered with a chart showing my washing habits over six weeks.
  - text: Neither of us would back down, and neighbors who owned their own machines started coming downstairs to follow the story.
    senses: { follow: to keep watching or reading about something as it develops }
  - Then, in February, the notes stopped.
  - I enjoyed my victory for about two days.
  - text: On the third, I deliberately left a wet towel in the machine overnight, and nobody said a word.
    senses: { left: to let something stay in a place or state }
  - text: By Friday I was worried enough to knock on doors.
    lemmas: { worried: worried }
    senses: { worried: unhappy because you keep thinking something bad may happen }
  - text: My enemy turned out to be Mrs. Haddad, a retired judge, who was in the hospital with a broken hip.
    spokenText: My enemy turned out to be Mrs. Ha-dahd, a retired judge, who was in the hospital with a broken hip.
  - I visited with some grapes and offered to do her laundry until she was back on her feet.
  - She accepted, and we had a surprisingly pleasant afternoon.
  - The first bag arrived a week later.
  - Pinned to it were two pages of instructions, with one spelling mistake.
  - I'm fairly sure she made it on purpose.
targetPhrases: [take it personally, point out, get out of hand, back down, turn out, on purpose]
speakingPrompt: Describe a small disagreement with a neighbor or roommate. How did it end?
frames:
  - Things got out of hand when ___.
  - I didn't want to back down because ___.
  - In the end, it turned out that ___.
writingPrompt: Write one sentence that politely points out a problem to someone you live near.
