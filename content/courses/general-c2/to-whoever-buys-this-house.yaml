title: To whoever buys this house
cover: to-whoever-buys-this-house
free: false
names: [Marek]
sentences:
  - text: The agent has forbidden me to speak to you, on the grounds that I have already talked two buyers out of it.
    spokenText: The agent has for-bidden me to speak to you, on the grounds that I have already talked two buyers out of it.
    senses: { talked: to persuade someone }
  - text: I am therefore leaving this in the fuse box, which you will have occasion to visit before long.
    senses:
      leaving: to let something stay in a place or state
      occasion: a reason or need to do something
      long: for a lot of time
  - The boiler is temperamental but responds to firmness.
  - text: The third stair creaks, and I would urge you to leave well enough alone, particularly if you intend to raise teenagers.
    senses:
      leave: to let something stay in a place or state
      raise: to care for a child or animal until it is grown
  - text: The crack above the kitchen door was pronounced ominous by a surveyor whom it has since outlived.
    senses: { pronounced: to state something officially }
  - text: You will be wondering about the walnut tree, which blocks the light and is, by any rational measure, in the wrong place.
    senses:
      light: the brightness that lets you see
      measure: a way of judging how big or good something is
  - My husband, Marek, planted it the spring he received his diagnosis.
  - text: He knew full well that it would take a decade to bear fruit, and he had been given eighteen months at the outside.
    spokenText: He knew full well that it would take a deck-aid to bear fruit, and he had been given eighteen months at the outside.
    senses: { take: to need an amount of time or effort }
  - I thought it a piece of theatrical defiance and, to my lasting regret, said as much.
  - text: He replied that he simply liked walnuts and saw no reason why that should depend on who ate them.
    senses: { saw: to understand }
  - text: For years I bore that tree a grudge.
    senses: { bore: to keep a thought or feeling in your mind }
  - It thrived so tactlessly.
  - text: I watered it through two droughts in a spirit of pure resentment, which I have found to be horticulturally indistinguishable from love.
    senses: { found: to have an opinion about something from your own experience }
  - text: When the first crop came, all seven nuts of it, I ate them standing in the rain.
    senses:
      crop: all the fruit or grain gathered in one season
      came: to happen
  - They were mediocre, and I have rarely enjoyed anything more.
  - text: None of this places you under any obligation.
    senses: { places: to put something somewhere }
  - text: I have no patience with the departed, whether dead or merely relocated, who expect to go on arranging the furniture.
    senses: { arranging: to put things in a certain order or position }
  - If you want a sunny kitchen, by all means cut it down, and do so with a clear conscience.
  - text: I ask only that you hold off until October, since it promises to be a good year.
    senses:
      hold: to keep something in position or stop it from coming apart
      promises: to show signs that something will be good
  - The nutcracker is on the hook behind you.
targetPhrases: [on the grounds that, leave well enough alone, know full well, bear fruit, by all means, a clear conscience]
speakingPrompt: What would you tell the next person to live in your home that no agent could?
frames:
  - By all means ___, but please ___.
  - I knew full well that ___, and yet ___.
  - When it comes to ___, I would leave well enough alone.
writingPrompt: Write one sentence about an effort of yours that took years to bear fruit.
