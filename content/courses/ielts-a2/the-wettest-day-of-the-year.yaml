title: The wettest day of the year
cover: the-wettest-day-of-the-year
free: false
names: [Thailand, Songkran, Mali]
speakers: { Mali: female, Examiner: male }
sentences:
  - text: Mali, tell me about an important festival in your country.
    speaker: Examiner
  - text: In Thailand, we celebrate Songkran.
    speaker: Mali
    spokenText: In Thailand, we celebrate Song-kron.
  - text: It takes place in April, when the weather is very hot.
    speaker: Mali
  - text: What do people do?
    speaker: Examiner
  - text: In the morning, families get together.
    speaker: Mali
  - text: We put a little water on our grandparents' hands, and they wish us good luck.
    speaker: Mali
    senses:
      little: a small amount of
      wish: to tell someone that you hope they will have something good
  - text: After that, we go outside and throw water at everyone.
    speaker: Mali
  - text: Is that part only for children?
    speaker: Examiner
  - text: No, people of all ages take part.
    speaker: Mali
  - text: My grandmother is the most dangerous person on our street.
    speaker: Mali
  - text: Why is that?
    speaker: Examiner
  - text: She walks very slowly, so people stop to help her.
    speaker: Mali
  - text: They never see the bottle behind her back.
    speaker: Mali
    senses: { back: the part of your body behind you }
  - text: And do they throw water at her?
    speaker: Examiner
  - text: Nobody is brave enough.
    speaker: Mali
  - text: She stays dry all day long.
    speaker: Mali
    senses:
      stays: to continue to be a certain way
      long: for a lot of time
targetPhrases: [take place, get together, good luck, of all ages, take part, all day long]
speakingPrompt: Describe a festival in your country. Say when it is, what people do and why you enjoy it.
frames:
  - The festival takes place in ___.
  - We get together and ___.
  - People of all ages ___.
writingPrompt: Write one sentence about a day when your family or friends get together.
