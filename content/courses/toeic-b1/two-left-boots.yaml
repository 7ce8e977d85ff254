title: Two left boots
cover: two-left-boots
free: false
names: [Adeyemi, Norway, Berg]
sentences:
  - text: Dear Ms. Adeyemi, thank you for getting in touch about your recent order.
    spokenText: Dear Miz Ahday-yemi, thank you for getting in touch about your recent order.
    senses: { Dear: used before a name to begin a letter }
  - You are quite right that a pair of walking boots should include one for each foot.
  - text: I am sorry that we sent you two left ones, especially so close to your vacation.
    senses: { left: on the side of the body where the heart is }
  - I have looked into the problem, and it happened when we were training new staff.
  - text: Your right boot went to a Mr. Berg in Norway, who now has two of them.
    senses: { right: on the side opposite the left }
  - He tells us that he has been walking in circles.
  - Unfortunately, this style is out of stock until April.
  - I have therefore sent each of you a pair of our best mountain boots at no extra cost.
  - They should arrive by Thursday.
  - text: If you would prefer a full refund, just let me know.
    spokenText: If you would prefer a full reefund, just let me know.
    senses: { full: complete }
  - text: You also asked whether you should return the wrong boots.
    senses: { return: to give or send something back }
  - text: Please use the enclosed label, which is addressed to a charity for people who need only one shoe.
    senses: { addressed: to write on a letter or package who it is for }
  - text: That was Mr. Berg's idea, and we have decided to make it company policy.
    senses: { make: to cause someone to feel }
targetPhrases: [get in touch, look into, out of stock, at no extra cost, a full refund, let me know]
speakingPrompt: Talk about a complaint you made or received. How was the problem solved?
frames:
  - I got in touch with ___ because ___.
  - They promised to look into ___.
  - I would ask for a full refund if ___.
writingPrompt: Write one sentence to tell a customer that an item is out of stock.
