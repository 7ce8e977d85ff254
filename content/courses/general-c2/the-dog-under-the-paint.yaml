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
    senses: { later: coming after something else in time }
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
    senses:
      rather: quite
      light: the way that something is seen or understood
  - text: Presumably some dealer found that grief was slow to sell and had it tactfully upholstered.
    speaker: Farah
  - text: And you, I take it, are itching to reach for the solvent.
    speaker: Anselm
    senses:
      take: to understand or think of something in a certain way
      itching: to want very much to do something
      reach: to stretch your arm to touch or take something
  - text: I was, at first.
    speaker: Farah
    senses: { first: before anything else }
  - text: She sat for weeks so that one fact about her life would be remembered, and we've turned it into merchandise.
    speaker: Farah
    senses:
      sat: to stay still while an artist paints you
      turned: to become
  - text: Leaving it goes against the grain.
    speaker: Farah
    senses:
      Leaving: to let something stay in a place or state
      grain: the direction of the natural lines in wood
  - text: Allow me to play devil's advocate.
    speaker: Anselm
    senses: { play: to have a part in a movie or an event }
  - text: Generations have loved that animal in good faith, and people have proposed marriage in front of it.
    speaker: Anselm
    senses: { proposed: to ask someone to marry you }
  - text: At what point does vandalism mature into heritage?
    speaker: Anselm
    senses: { point: a particular time or place }
  - text: Around the time it starts paying your salary, I imagine.
    speaker: Farah
  - text: That was uncalled for, though not inaccurate.
    speaker: Anselm
  - text: But you said you were itching at first.
    speaker: Anselm
    senses:
      itching: to want very much to do something
      first: before anything else
  - text: What gave you pause?
    speaker: Anselm
    senses: { pause: a reason to stop and think again }
  - text: The brushwork.
    speaker: Farah
  - text: Whoever did it laid down a coat of varnish beforehand, so that nothing underneath would be harmed.
    speaker: Farah
    senses: { coat: a layer of paint or something similar }
  - text: And he painted the dog curled around the cradle's outline, as though guarding it.
    speaker: Farah
  - text: He was a hack doing a shabby job, and he did it with extraordinary tact.
    speaker: Farah
    senses: { job: a task that has to be done }
  - text: If I rescue her, I obliterate him.
    speaker: Farah
  - text: So we're damned either way.
    speaker: Anselm
    spokenText: So weer damned either way.
  - text: We could hang the scan alongside and let people draw their own conclusions.
    speaker: Farah
    senses: { draw: to form an idea by thinking about facts }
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
