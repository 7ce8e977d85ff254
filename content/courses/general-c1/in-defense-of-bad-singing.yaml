title: In defense of bad singing
cover: in-defense-of-bad-singing
free: false
names: [Bogdan]
sentences:
  - text: I have sung in a choir for eleven years without showing the slightest sign of improvement.
    senses: { sign: something that shows that another thing exists or is coming }
  - This is no false modesty.
  - Our conductor has gradually moved me backward, row by row, and I now perform from a position partly behind a pillar.
  - text: Friends find my persistence baffling.
    senses: { find: to have an opinion about something from your own experience }
  - text: Surely, they suggest, I could take lessons, or else cut my losses and try pottery.
    senses:
      take: to do the action named by the next noun
      cut: to make an amount smaller
  - text: Underlying their advice is the assumption that a pastime must lead somewhere.
    spokenText: Underlying their advice is the assumption that a pastime must leed somewhere.
    senses: { lead: to go toward a place or result }
  - Anyone who bakes a decent loaf is urged to open a bakery, and nobody may jog without training for something.
  - text: We have brought the annual performance review home with us and installed it in the spare room.
    senses: { home: to or at the place where you live }
  - I have nothing against excellence.
  - I am a dentist, and my patients are entitled to expect it.
  - text: But being competent all day takes its toll, because a reputation has to be defended every time you pick up the drill.
    senses:
      time: one occasion when something happens
      pick: to take something with your fingers
  - On Wednesday evenings I have no reputation to live up to.
  - text: I am corrected, kindly and often, by a bus driver half my age, and it does me a world of good.
    senses:
      half: being one of two equal parts of
      good: something that helps or is right
  - text: It has even made me gentler with people who still can't brush their teeth properly at fifty.
    senses: { made: to cause someone to feel }
  - Admittedly, there is the audience to consider.
  - Here, however, the mathematics of a choir comes to the rescue.
  - text: I tend to sing slightly flat, while Bogdan, who shares my pillar, is reliably sharp.
    senses:
      flat: a little lower than the right musical note
      sharp: a little higher than the right musical note
  - Add sixty other people, each wrong in a private way, and the errors more or less cancel out.
  - text: What reaches the back of the hall is a warm, broad sound that none of us could produce alone.
    senses:
      back: the part of something that is farthest from the front
      hall: a large room or building for events
  - text: Last December it moved a woman to tears.
    spokenText: Last December it moved a woman to teers.
    senses: { moved: to make someone feel a strong emotion }
  - text: Bogdan maintains that she was sitting too near our side.
    senses: { maintains: to keep saying that something is true }
targetPhrases: [cut my losses, take its toll, live up to, come to the rescue, cancel out]
speakingPrompt: What do you enjoy despite being bad at it? Would getting better spoil it?
frames:
  - I could cut my losses and ___, but ___.
  - Having to ___ every day takes its toll.
  - I have stopped trying to live up to ___.
writingPrompt: Write one sentence about an expectation you no longer try to live up to.
