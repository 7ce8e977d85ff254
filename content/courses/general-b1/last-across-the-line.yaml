title: Last across the line
cover: last-across-the-line
free: false
names: [Farid]
sentences:
  - In every big race, somebody rides a bicycle behind the slowest runner.
  - I know this because last October I spent three hours with him.
  - text: His name was Farid, and his job was to collect the road signs after I had passed them.
    spokenText: His name was Fareed, and his job was to collect the road signs after I had passed them.
  - I had signed up in January, when it seemed like a good idea.
  - For the first half, I managed to keep up with a man dressed as a banana.
  - Then my knee started to hurt, and the banana disappeared over a hill.
  - '"I''m sorry," I said, completely out of breath.'
  - '"If I drop out now, you can go home for lunch."'
  - text: '"I''ve brought sandwiches," said Farid.'
    spokenText: '"I''ve brought sandwiches," said Fareed.'
  - '"I ask for this job every year.'
  - The people at the front never talk to you."
  - So we talked about his divorce, my boss and the best way to cook rice.
  - Somehow I kept going.
  - A few meters from the finish, he stopped to check a perfectly good tire.
  - '"Now you can tell people that you beat a bicycle," he called.'
targetPhrases: [sign up, keep up with, out of breath, drop out, keep going]
speakingPrompt: Talk about something difficult that you finished. Who or what helped you?
frames:
  - I signed up for ___ because ___.
  - It was hard to keep up with ___.
  - I kept going because ___.
writingPrompt: Write one sentence about a time when you wanted to stop but kept going.
