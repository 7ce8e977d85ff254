title: To whoever buys this house
cover: to-whoever-buys-this-house
free: false
names: [Marek]
sentences:
  - text: The agent has forbidden me to speak to you, on the grounds that I have already talked two buyers out of it.
    spokenText: The agent has for-bidden me to speak to you, on the grounds that I have already talked two buyers out of it.
  - I am therefore leaving this in the fuse box, which you will have occasion to visit before long.
  - The boiler is temperamental but responds to firmness.
  - The third stair creaks, and I would urge you to leave well enough alone, particularly if you intend to raise teenagers.
  - The crack above the kitchen door was pronounced ominous by a surveyor whom it has since outlived.
  - You will be wondering about the walnut tree, which blocks the light and is, by any rational measure, in the wrong place.
  - My husband, Marek, planted it the spring he received his diagnosis.
  - text: He knew full well that it would take a decade to bear fruit, and he had been given eighteen months at the outside.
    spokenText: He knew full well that it would take a deck-aid to bear fruit, and he had been given eighteen months at the outside.
  - I thought it a piece of theatrical defiance and, to my lasting regret, said as much.
  - He replied that he simply liked walnuts and saw no reason why that should depend on who ate them.
  - For years I bore that tree a grudge.
  - It thrived so tactlessly.
  - I watered it through two droughts in a spirit of pure resentment, which I have found to be horticulturally indistinguishable from love.
  - When the first crop came, all seven nuts of it, I ate them standing in the rain.
  - They were mediocre, and I have rarely enjoyed anything more.
  - None of this places you under any obligation.
  - I have no patience with the departed, whether dead or merely relocated, who expect to go on arranging the furniture.
  - If you want a sunny kitchen, by all means cut it down, and do so with a clear conscience.
  - I ask only that you hold off until October, since it promises to be a good year.
  - The nutcracker is on the hook behind you.
targetPhrases: [on the grounds that, leave well enough alone, know full well, bear fruit, by all means, a clear conscience]
speakingPrompt: What would you tell the next person to live in your home that no agent could?
frames:
  - By all means ___, but please ___.
  - I knew full well that ___, and yet ___.
  - When it comes to ___, I would leave well enough alone.
writingPrompt: Write one sentence about an effort of yours that took years to bear fruit.
