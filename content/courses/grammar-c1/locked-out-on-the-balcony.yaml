title: Locked out on the balcony
cover: locked-out-on-the-balcony
free: false
note: A participle clause shortens a sentence whose two parts share a subject. Use -ing for an active meaning, a past participle for a passive one, and "having" with a past participle for an earlier action.
names: [Seoul, Park, Adriana]
sentences:
  - text: Having prepared for the video interview for three weeks, Adriana found herself with ten minutes to spare.
    senses: { found: to notice that you are in a place or situation without planning it }
  - text: Wanting to clear her head, she stepped onto the balcony and slid the door shut behind her.
    senses: { shut: closed }
  - It locked with a discreet, expensive click.
  - Dressed in a silk blouse, a tailored jacket and pajama pants, she took stock of the situation.
  - text: Her laptop sat on the other side of the glass, its camera pointing straight at her.
    senses:
      sat: to stay in one place without being moved or used
      straight: without turning
  - Her phone, switched off to avoid interruptions, lay beside it.
  - Being a punctual person, she had already joined the call.
  - At ten precisely, three directors appeared on the screen from Seoul.
  - text: Confronted with an empty chair, they waited politely, until one of them caught sight of a distant figure waving among the tomato plants.
    senses:
      caught: to hear or notice something
      figure: the shape of a person
  - Not knowing what else to do, Adriana bowed.
  - text: Having nothing left to lose, she then held up five fingers.
    lemmas: { left: left }
    senses: { left: still there after the rest has gone }
  - Leaning over the railing, she attracted the attention of a boy downstairs.
  - Bribed with the promise of a pizza, he went in search of the caretaker.
  - text: The caretaker, known for never climbing stairs before lunch, was informed that water was pouring through the ceiling.
    senses: { pouring: to flow or fall fast and in large amounts }
  - text: He burst in four minutes later, carrying a wrench and a bucket, and was greeted in Korean.
    senses: { burst: to enter or begin suddenly and with force }
  - Once released, Adriana sat down, resigned to her fate.
  - text: Judging by their expressions, the directors had missed very little.
    senses:
      expressions: the look on someone's face
      little: a small amount.
  - text: She was on the verge of apologizing when the eldest, Ms. Park, crossed a question off her list.
    spokenText: She was on the verge of apologizing when the eldest, Miz Park, crossed a question off her list.
    senses: { crossed: to draw a line through something written }
  - text: '"We usually ask candidates to describe a time when they had to think on their feet," she said.'
    senses: { time: one occasion when something happens }
  - '"Having seen it, I believe we can move on."'
  - Offered the job that afternoon, Adriana accepted on the spot.
  - text: All things considered, she felt it was worth the two pizzas, the caretaker having demanded one as well.
    senses:
      considered: to have a certain opinion of someone or something
      felt: to have an opinion
targetPhrases: [take stock of, catch sight of, judging by, on the verge of, on the spot, all things considered]
speakingPrompt: Tell the story of a time when you had to improvise. Try opening some sentences with a participle.
frames:
  - Having taken stock of the situation, I ___.
  - Not knowing ___, I was on the verge of ___.
  - All things considered, ___.
writingPrompt: Write one sentence about an awkward moment, beginning "Having" or "Judging by".
