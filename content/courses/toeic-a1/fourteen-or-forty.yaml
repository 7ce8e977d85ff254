title: Fourteen or forty
cover: fourteen-or-forty
free: false
names: [Pizza Palace, Omar]
speakers: { Clerk: female, Omar: male }
sentences:
  - text: Good morning, Pizza Palace.
    speaker: Clerk
    senses: { Good: of high quality }
  - text: Can I help you?
    speaker: Clerk
  - text: Yes, this is Omar from the bank.
    speaker: Omar
  - text: I'm calling about our lunch order.
    speaker: Omar
  - text: There are forty pizzas on my desk.
    speaker: Omar
  - text: That's right, sir.
    speaker: Clerk
  - text: Is there a problem?
    speaker: Clerk
  - text: We only need fourteen.
    speaker: Omar
  - text: One, four.
    speaker: Omar
  - text: Oh, I'm so sorry!
    speaker: Clerk
    spokenText: Oh, Ime so sorry!
  - text: You can pay for fourteen.
    speaker: Clerk
  - text: Our driver can pick up the other boxes at two.
    speaker: Clerk
    senses: { pick: to take something with your fingers }
  - text: Thank you.
    speaker: Omar
  - text: Oh, just a moment.
    speaker: Omar
  - text: The people from the computer room are here.
    speaker: Omar
  - text: They can smell the cheese.
    speaker: Omar
  - text: So, is two o'clock okay?
    speaker: Clerk
    senses: { okay: fine }
  - text: Forget the driver.
    speaker: Omar
  - text: Can we have five more?
    speaker: Omar
targetPhrases: [can I help you, call about, pay for, pick up, just a moment]
speakingPrompt: Order lunch for your team or your family. What do you need, and when?
frames:
  - Hello, I'm calling about ___.
  - I want to pay for ___.
  - Can I pick up the food at ___?
writingPrompt: Write one sentence about something you pay for every week.
