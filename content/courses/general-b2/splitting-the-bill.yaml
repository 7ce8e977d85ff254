title: Splitting the bill
cover: splitting-the-bill
free: false
names: [Amara, Diego]
speakers: { Amara: female, Diego: male }
sentences:
  - text: That's the third dinner you've canceled this month, Diego.
    speaker: Amara
  - text: Have I done something to upset you?
    speaker: Amara
  - text: No, of course not, I've just been busy.
    speaker: Diego
    senses: { course: used after "of" to say yes strongly or show that something is no surprise }
  - text: You posted a photo of your ceiling on Saturday night.
    speaker: Amara
  - text: All right.
    speaker: Diego
    senses: { right: said to check that something is true }
  - text: To be honest, I can't afford to be your friend at the moment.
    speaker: Diego
  - text: They've reduced my hours, and I'm barely making ends meet.
    speaker: Diego
    senses: { ends: the last part or farthest point of something }
  - text: But last time you only ordered soup!
    speaker: Amara
    senses: { time: one occasion when something happens }
  - text: Exactly, and then somebody suggested splitting the bill equally.
    speaker: Diego
  - text: That soup cost me sixty dollars.
    speaker: Diego
    senses: { cost: to have a certain price }
  - text: I still think about it.
    speaker: Diego
  - text: Oh no, that somebody was me.
    speaker: Amara
  - text: Why didn't you speak up?
    speaker: Amara
  - text: In front of eight people?
    speaker: Diego
  - text: I would rather eat the bowl.
    speaker: Diego
  - text: Then let me pay from now on.
    speaker: Amara
  - text: I really wouldn't notice.
    speaker: Amara
  - text: I know you wouldn't, Amara, but I would.
    speaker: Diego
  - text: I'd feel I had to laugh at all your jokes.
    speaker: Diego
  - text: Fair enough.
    speaker: Amara
    senses: { Fair: treating people equally and in the right way }
  - text: You know, I only book those places because I assumed you loved them.
    speaker: Amara
  - text: You used to read menus aloud for fun.
    speaker: Amara
    spokenText: You yoost to read menus aloud for fun.
  - text: I love food, and I happen to cook it better than they do.
    speaker: Diego
    senses:
      happen: to do or be something by chance
      better: in a more successful way
  - text: Come to my place on Friday, and bring an onion.
    speaker: Diego
    senses: { place: someone's home }
  - text: Just one onion?
    speaker: Amara
  - text: Can't I at least bring dessert?
    speaker: Amara
  - text: One onion.
    speaker: Diego
  - text: We'll split the cost equally.
    speaker: Diego
targetPhrases: [to be honest, make ends meet, split the bill, speak up, from now on, fair enough]
speakingPrompt: How do you and your friends deal with money when you go out? Has it ever been awkward?
frames:
  - To be honest, I prefer to ___.
  - When we split the bill, ___.
  - I find it hard to speak up when ___.
writingPrompt: Write one sentence to a friend, suggesting a cheaper way to meet from now on.
