title: A question about your cake
cover: a-question-about-your-cake
free: false
names: [Petrov, Lucia, Sunrise Bakery, Ahmed]
sentences:
  - Mr. Petrov, this is Lucia from Sunrise Bakery.
  - You placed an order on our website for an office party tomorrow.
  - It's a large chocolate cake, and it's ready.
  - However, I want to make sure the message is correct.
  - text: Our new machine copies everything from the order form.
    senses: { copies: to make or do something the same as another }
  - text: So the cake now says, "Good luck, Ahmed, in blue if it's not too expensive."
    senses: { Good: of high quality }
  - text: The letters are blue, by the way.
    senses: { letters: one of the signs of an alphabet }
  - We can make a new one free of charge, but I need to know today.
  - Could you call me back before five?
  - Our driver will bring it to your office by noon.
  - text: You can have the first cake too, at half price.
    senses: { half: being one of two equal parts of }
  - Just don't eat it in front of Ahmed.
targetPhrases: [place an order, make sure, by the way, free of charge, call back]
speakingPrompt: Talk about a time when there was a problem with something you ordered.
frames:
  - I placed an order for ___.
  - Now I always make sure ___.
  - They gave me ___ free of charge.
writingPrompt: Write one sentence that asks someone to call you back.
