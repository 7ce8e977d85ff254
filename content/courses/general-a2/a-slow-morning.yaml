title: A slow morning
cover: a-slow-morning
free: true
sentences:
  - text: I used to check my phone before I got out of bed.
    spokenText: I yoost to check my phone before I got out of bed.
  - By eight o'clock I already felt tired.
  - Last spring I decided to take my time and build a new habit.
  - Now I open the window and make a cup of coffee.
  - I look forward to those ten quiet minutes.
  - text: The street is empty, and the air is still cool.
    senses: { cool: a little cold }
  - text: Across the road, an old woman waters her tomatoes.
    senses: { waters: to pour liquid on plants to help them grow }
  - text: At first we only smiled.
    senses: { first: before anything else }
  - text: Then one day she called, "Welcome to the street!"
    senses: { called: to say something in a loud voice }
  - I have lived here for six years.
  - I was always in a hurry, so she never saw my face.
  - I didn't know what to say, so I thanked her.
  - text: Yesterday she left four tomatoes at my door.
    senses: { left: to let something stay in a place or state }
  - The note said, "For my new neighbor."
targetPhrases: [used to, take my time, look forward to, at first, in a hurry]
speakingPrompt: How are your mornings different from five years ago?
frames:
  - I used to ___, but now I ___.
  - I take my time when I ___.
  - Every morning I look forward to ___.
  - When I am in a hurry, I ___.
writingPrompt: Write one sentence about something you used to do.
