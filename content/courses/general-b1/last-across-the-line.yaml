title: Last across the line
cover: last-across-the-line
free: false
names: [Farid]
sentences:
  - text: In every big race, somebody rides a bicycle behind the slowest runner.
    senses: { rides: to travel on a bike or horse }
  - text: I know this because last October I spent three hours with him.
    senses: { spent: to use time doing something or being somewhere }
  - text: His name was Farid, and his job was to collect the road signs after I had passed them.
    spokenText: His name was Fareed, and his job was to collect the road signs after I had passed them.
    senses: { passed: to go by }
  - I had signed up in January, when it seemed like a good idea.
  - text: For the first half, I managed to keep up with a man dressed as a banana.
    senses: { keep: to stay }
  - text: Then my knee started to hurt, and the banana disappeared over a hill.
    senses: { hurt: to feel painful }
  - '"I''m sorry," I said, completely out of breath.'
  - text: '"If I drop out now, you can go home for lunch."'
    senses: { drop: to stop doing or planning something }
  - text: '"I''ve brought sandwiches," said Farid.'
    spokenText: '"I''ve brought sandwiches," said Fareed.'
  - '"I ask for this job every year.'
  - The people at the front never talk to you."
  - So we talked about his divorce, my boss and the best way to cook rice.
  - text: Somehow I kept going.
    senses: { kept: to continue doing something }
  - A few meters from the finish, he stopped to check a perfectly good tire.
  - text: '"Now you can tell people that you beat a bicycle," he called.'
    senses: { called: to say something in a loud voice }
targetPhrases: [sign up, keep up with, out of breath, drop out, keep going]
speakingPrompt: Talk about something difficult that you finished. Who or what helped you?
frames:
  - I signed up for ___ because ___.
  - It was hard to keep up with ___.
  - I kept going because ___.
writingPrompt: Write one sentence about a time when you wanted to stop but kept going.
