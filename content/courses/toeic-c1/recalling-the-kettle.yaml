title: Recalling the kettle
cover: recalling-the-kettle
free: true
names: [Mei Tan, Aurora, Dubois]
sentences:
  - Thank you for coming at such short notice.
  - text: I am Mei Tan, the chief executive, and we are recalling every Aurora kettle sold since March, with immediate effect.
    spokenText: I am May Tan, the chief executive, and we are recalling every Aurora kettle sold since March, with immediate effect.
  - The handle can come loose when the kettle is full.
  - Eleven people have been scalded, and one of them is still receiving treatment.
  - If you own one, please unplug it now, even if it appears perfectly sound.
  - I have in front of me a statement prepared by our advisers.
  - It says that a limited number of units may have fallen short of customer expectations.
  - I won't be using it, since I doubt anyone's expectations extended to boiling water on their feet.
  - Here is what actually happened.
  - Last winter, to cut costs, we replaced two steel screws with an adhesive.
  - The change saved us nine cents per kettle.
  - text: A junior engineer, Ms. Dubois, raised concerns in writing on two occasions.
    spokenText: A junior engineer, Miz Doob-wah, raised concerns in writing on two occasions.
  - Her warning was watered down at each level of management, until it reached my desk as a minor observation about durability.
  - It would be convenient to blame the people who softened it.
  - However, they did so because I had made it abundantly clear that I wanted no delays.
  - I take full responsibility for that.
  - Customers will be reimbursed whether or not they have kept the receipt, and we will cover all medical expenses.
  - Nobody will be asked to sign away any rights in return.
  - From today, any engineer can halt a product launch without going through a manager.
  - An independent firm will review our procedures, and its findings will be published in full.
  - You will want to know whether I intend to step down.
  - That is for the board to decide on Thursday.
  - Until then, there are sixty thousand kettles in people's kitchens, so please put the model number in your first paragraph.
targetPhrases: [with immediate effect, fall short of, raise concerns, water down, take full responsibility, step down]
speakingPrompt: Describe a mistake that an organization you know handled well or badly. What should its leaders have said?
frames:
  - The response fell short of ___.
  - When people raised concerns about ___, ___.
  - A leader should step down if ___.
writingPrompt: Write one sentence in which you take full responsibility for a mistake at work.
