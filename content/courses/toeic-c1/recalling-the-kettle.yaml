title: Recalling the kettle
cover: recalling-the-kettle
free: true
names: [Mei Tan, Aurora, Dubois]
sentences:
  - Thank you for coming at such short notice.
  - text: I am Mei Tan, the chief executive, and we are recalling every Aurora kettle sold since March, with immediate effect.
    spokenText: I am May Tan, the chief executive, and we are recalling every Aurora kettle sold since March, with immediate effect.
    senses: { recalling: to ask buyers to return a product because it is not safe }
  - The handle can come loose when the kettle is full.
  - Eleven people have been scalded, and one of them is still receiving treatment.
  - text: If you own one, please unplug it now, even if it appears perfectly sound.
    senses:
      appears: to seem
      sound: in good condition
  - I have in front of me a statement prepared by our advisers.
  - text: It says that a limited number of units may have fallen short of customer expectations.
    senses: { short: not having enough of something }
  - text: I won't be using it, since I doubt anyone's expectations extended to boiling water on their feet.
    senses: { extended: to reach as far as something }
  - Here is what actually happened.
  - text: Last winter, to cut costs, we replaced two steel screws with an adhesive.
    senses: { cut: to make an amount smaller }
  - text: The change saved us nine cents per kettle.
    senses: { saved: to use less of something and not waste it }
  - text: A junior engineer, Ms. Dubois, raised concerns in writing on two occasions.
    spokenText: A junior engineer, Miz Doob-wah, raised concerns in writing on two occasions.
    senses: { raised: to bring a subject to people's attention }
  - text: Her warning was watered down at each level of management, until it reached my desk as a minor observation about durability.
    senses: { observation: a remark about something that you noticed }
  - It would be convenient to blame the people who softened it.
  - text: However, they did so because I had made it abundantly clear that I wanted no delays.
    senses: { made: to cause someone to feel }
  - text: I take full responsibility for that.
    senses:
      take: to accept something
      full: complete
  - text: Customers will be reimbursed whether or not they have kept the receipt, and we will cover all medical expenses.
    senses: { cover: to pay for something }
  - text: Nobody will be asked to sign away any rights in return.
    senses: { rights: something that the law or fairness allows you to do or have }
  - text: From today, any engineer can halt a product launch without going through a manager.
    senses: { launch: the start of a new product or activity }
  - text: An independent firm will review our procedures, and its findings will be published in full.
    senses: { full: complete }
  - You will want to know whether I intend to step down.
  - text: That is for the board to decide on Thursday.
    senses: { board: the group of people who control a company }
  - Until then, there are sixty thousand kettles in people's kitchens, so please put the model number in your first paragraph.
targetPhrases: [with immediate effect, fall short of, raise concerns, water down, take full responsibility, step down]
speakingPrompt: Describe a mistake that an organization you know handled well or badly. What should its leaders have said?
frames:
  - The response fell short of ___.
  - When people raised concerns about ___, ___.
  - A leader should step down if ___.
writingPrompt: Write one sentence in which you take full responsibility for a mistake at work.
