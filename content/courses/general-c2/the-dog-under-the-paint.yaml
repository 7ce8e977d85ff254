title: The dog under the paint
cover: the-dog-under-the-paint
free: false
names: [Farah, Anselm]
speakers: { Farah: female, Anselm: male }
sentences:
  - text: You had better sit down, Anselm.
    speaker: Farah
  - text: The scans have come back, and the dog is a later addition.
    speaker: Farah
  - text: The dog, Farah?
    speaker: Anselm
  - text: The dog is on our tickets, our umbrellas and the side of the building.
    speaker: Anselm
  - text: How much later?
    speaker: Anselm
  - text: A century and a half, give or take.
    speaker: Farah
  - text: That particular white wasn't manufactured in the artist's lifetime.
    speaker: Farah
  - text: Dare I ask what the duchess is gazing at so tenderly, if not a spaniel?
    speaker: Anselm
  - text: An empty cradle.
    speaker: Farah
  - text: It casts the whole portrait in a rather different light.
    speaker: Farah
  - text: Presumably some dealer found that grief was slow to sell and had it tactfully upholstered.
    speaker: Farah
  - text: And you, I take it, are itching to reach for the solvent.
    speaker: Anselm
  - text: I was, at first.
    speaker: Farah
  - text: She sat for weeks so that one fact about her life would be remembered, and we've turned it into merchandise.
    speaker: Farah
  - text: Leaving it goes against the grain.
    speaker: Farah
  - text: Allow me to play devil's advocate.
    speaker: Anselm
  - text: Generations have loved that animal in good faith, and people have proposed marriage in front of it.
    speaker: Anselm
  - text: At what point does vandalism mature into heritage?
    speaker: Anselm
  - text: Around the time it starts paying your salary, I imagine.
    speaker: Farah
  - text: That was uncalled for, though not inaccurate.
    speaker: Anselm
  - text: But you said you were itching at first.
    speaker: Anselm
  - text: What gave you pause?
    speaker: Anselm
  - text: The brushwork.
    speaker: Farah
  - text: Whoever did it laid down a coat of varnish beforehand, so that nothing underneath would be harmed.
    speaker: Farah
  - text: And he painted the dog curled around the cradle's outline, as though guarding it.
    speaker: Farah
  - text: He was a hack doing a shabby job, and he did it with extraordinary tact.
    speaker: Farah
  - text: If I rescue her, I obliterate him.
    speaker: Farah
  - text: So we're damned either way.
    speaker: Anselm
    spokenText: So weer damned either way.
  - text: We could hang the scan alongside and let people draw their own conclusions.
    speaker: Farah
  - text: They'll never look at the umbrellas in the same way again.
    speaker: Anselm
  - text: No, but they might finally look at her face.
    speaker: Farah
targetPhrases: [give or take, go against the grain, play devil's advocate, in good faith, uncalled for, draw their own conclusions]
speakingPrompt: Have you ever learned something that changed how you saw a thing you loved? Would you rather not have known?
frames:
  - For years I believed in good faith that ___.
  - It goes against the grain to ___, but ___.
  - To play devil's advocate, one could say that ___.
writingPrompt: Play devil's advocate against one of your own opinions in one sentence.
