title: In defense of bad singing
cover: in-defense-of-bad-singing
free: false
names: [Bogdan]
sentences:
  - I have sung in a choir for eleven years without showing the slightest sign of improvement.
  - This is no false modesty.
  - Our conductor has gradually moved me backward, row by row, and I now perform from a position partly behind a pillar.
  - Friends find my persistence baffling.
  - Surely, they suggest, I could take lessons, or else cut my losses and try pottery.
  - text: Underlying their advice is the assumption that a pastime must lead somewhere.
    spokenText: Underlying their advice is the assumption that a pastime must leed somewhere.
  - Anyone who bakes a decent loaf is urged to open a bakery, and nobody may jog without training for something.
  - We have brought the annual performance review home with us and installed it in the spare room.
  - I have nothing against excellence.
  - I am a dentist, and my patients are entitled to expect it.
  - But being competent all day takes its toll, because a reputation has to be defended every time you pick up the drill.
  - On Wednesday evenings I have no reputation to live up to.
  - I am corrected, kindly and often, by a bus driver half my age, and it does me a world of good.
  - It has even made me gentler with people who still can't brush their teeth properly at fifty.
  - Admittedly, there is the audience to consider.
  - Here, however, the mathematics of a choir comes to the rescue.
  - I tend to sing slightly flat, while Bogdan, who shares my pillar, is reliably sharp.
  - Add sixty other people, each wrong in a private way, and the errors more or less cancel out.
  - What reaches the back of the hall is a warm, broad sound that none of us could produce alone.
  - text: Last December it moved a woman to tears.
    spokenText: Last December it moved a woman to teers.
  - Bogdan maintains that she was sitting too near our side.
targetPhrases: [cut my losses, take its toll, live up to, come to the rescue, cancel out]
speakingPrompt: What do you enjoy despite being bad at it? Would getting better spoil it?
frames:
  - I could cut my losses and ___, but ___.
  - Having to ___ every day takes its toll.
  - I have stopped trying to live up to ___.
writingPrompt: Write one sentence about an expectation you no longer try to live up to.
