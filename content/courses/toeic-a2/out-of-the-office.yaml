title: Out of the office
cover: out-of-the-office
free: true
names: [Chen, Marta, Paulo]
sentences:
  - Thank you for your email.
  - I am out of the office until Monday, the tenth of June.
  - This is my first vacation in three years, and my family is watching me carefully.
  - text: If you have a question about an order, please contact Ms. Chen in the sales office.
    spokenText: If you have a question about an order, please contact Miz Chen in the sales office.
    senses: { sales: the act of selling something }
  - text: She is in charge of my customers while I am away.
    senses:
      charge: control of something and responsibility for it
      away: not at home or at work
  - text: If the printer stops working, turn it off and speak to it kindly.
    senses:
      stops: to not continue
      working: to run correctly
  - text: If you need the key to the meeting room, I am sorry.
    senses: { key: a piece of metal that opens a lock }
  - text: I have just found it in my pocket.
    senses: { just: a very short time ago }
  - I will get back to you as soon as possible after my trip.
  - You may get an answer from me before then.
  - If that happens, please tell my wife, Marta.
targetPhrases: [out of the office, in charge of, turn off, get back to, as soon as possible]
speakingPrompt: What happens to your work when you are away? Do you check your messages?
frames:
  - When I am out of the office, ___.
  - I am in charge of ___.
  - I turn off my phone when ___.
writingPrompt: Write one sentence that says when you will be out of the office.
