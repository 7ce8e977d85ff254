title: Do we still need zoos?
cover: do-we-still-need-zoos
free: false
names: [Thandi]
speakers: { Thandi: female, Examiner: male }
sentences:
  - text: Let's move on to wildlife, Thandi.
    speaker: Examiner
    spokenText: Let's move on to wildlife, Tahndy.
    senses: { move: to change place or position }
  - text: Some people argue that zoos should be closed.
    speaker: Examiner
    senses: { argue: to give reasons for an opinion }
  - text: What's your view?
    speaker: Examiner
    senses: { view: an opinion or way of thinking }
  - text: I have mixed feelings, because I worked in one for two summers.
    speaker: Thandi
  - text: We had a bear who walked the same eleven steps all day.
    speaker: Thandi
  - text: I counted them, and I still can't justify it.
    speaker: Thandi
  - text: So would you do away with zoos altogether?
    speaker: Examiner
  - text: Not quite.
    speaker: Thandi
  - text: Behind the gift shop, there was a room full of tiny brown snails.
    speaker: Thandi
  - text: They had died out in the wild, and our staff were breeding them to send home.
    speaker: Thandi
    senses: { wild: places where animals live freely }
  - text: So zoos can play a role in protecting endangered species.
    speaker: Thandi
    senses: { play: to have a part in a movie or an event }
  - text: Couldn't that work be done without the bear?
    speaker: Examiner
  - text: In theory, yes, but nobody buys a ticket to see a snail.
    speaker: Thandi
  - text: The bear was basically paying their rent.
    speaker: Thandi
  - text: Then what should governments do?
    speaker: Examiner
  - text: As far as I'm concerned, they should fund the scientific work directly.
    speaker: Thandi
    senses: { concerned: involved in something or affected by it }
  - text: Then zoos could stop keeping animals that need a huge amount of space.
    speaker: Thandi
  - text: Wouldn't children lose interest in nature?
    speaker: Examiner
  - text: I doubt it.
    speaker: Thandi
  - text: When it comes to animals, it's the adults who care about size.
    speaker: Thandi
    senses: { care: to feel that someone or something is important }
  - text: I once watched a father hold up his son to see the elephant.
    speaker: Thandi
  - text: The boy was absolutely delighted, because from up there he could see a pigeon.
    speaker: Thandi
targetPhrases: [have mixed feelings, do away with, die out, play a role in, as far as I'm concerned, when it comes to]
speakingPrompt: Describe a time when you saw a wild animal. Say where it was, how you felt and how such animals should be protected.
frames:
  - I have mixed feelings about ___ because ___.
  - When it comes to protecting animals, ___.
  - As far as I'm concerned, ___.
writingPrompt: Write one sentence about how ordinary people can play a role in protecting wildlife.
