title: A town with one bus
cover: a-town-with-one-bus
free: true
names: [Peru, Lima, Pablo]
sentences:
  - I come from a small town in the mountains of Peru.
  - text: It isn't famous for anything.
    spokenText: It izent famous for anything.
  - It has one school, two shops and one bus.
  - text: The driver, Pablo, knows everyone.
    senses: { knows: to be familiar with a person or place }
  - When you are late, he stops at your house and waits for you.
  - text: Now I live in Lima.
    spokenText: Now I live in Leema.
  - It is a big, exciting city, and it has a lot of buses.
  - text: They are fast and clean, but they never wait.
    senses: { fast: moving or happening quickly }
  - I go back to my town every summer.
  - text: Pablo opens the door and looks at his watch.
    senses: { watch: a small clock that you wear on your wrist }
  - '"You are one year late," he says.'
targetPhrases: [come from, famous for, wait for, live in, go back]
speakingPrompt: Describe your hometown. Say where it is, what is there and what you like about it.
frames:
  - I come from ___.
  - My town is famous for ___.
  - Now I live in ___, and it is ___.
writingPrompt: Write one sentence about the place you come from.
