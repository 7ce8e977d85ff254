title: No experience necessary
cover: no-experience-necessary
free: false
names: [Silva]
speakers: { Manager: female, Silva: male }
sentences:
  - text: So, Mr. Silva, you've applied for a job at our hotel's front desk.
    speaker: Manager
    senses:
      front: at the part that faces forward
      desk: a place in a hotel or airport where you get help
  - text: I see that you haven't worked for the last five years.
    speaker: Manager
    spokenText: I see that you have-unt worked for the last five years.
  - text: Not for money, no.
    speaker: Silva
  - text: I've been at home with three small boys.
    speaker: Silva
  - text: I see.
    speaker: Manager
    senses: { see: to understand }
  - text: Well, our guests can be difficult.
    speaker: Manager
    senses:
      Well: said when you start to speak or pause to think
      difficult: hard to please or work with
  - text: Can you deal with people who are tired and angry?
    speaker: Manager
  - text: This morning, someone screamed at me because his banana was broken.
    speaker: Silva
    lemmas: { broken: broken }
    senses: { broken: in pieces }
  - text: And how did you handle the complaint?
    speaker: Manager
  - text: I listened, and I agreed that it was a terrible thing.
    speaker: Silva
  - text: Then I came up with two solutions and let him choose.
    speaker: Silva
  - text: That's more or less our whole training course.
    speaker: Manager
  - text: Can you work under pressure, and at night?
    speaker: Manager
  - text: I've been on the night shift since the twins were born.
    speaker: Silva
    lemmas: { born: born }
    senses: { born: having come into the world as a baby }
  - text: What would you say is your greatest weakness?
    speaker: Manager
    senses: { greatest: very large or important }
  - text: I sometimes cut up other people's food without thinking.
    speaker: Silva
  - text: We'll keep you out of the restaurant.
    speaker: Manager
    senses: { keep: to stay }
  - text: Do you have any questions for me?
    speaker: Manager
  - text: Is it true that staff can take a break for lunch?
    speaker: Silva
    senses: { take: to do the action named by the next noun }
  - text: Alone?
    speaker: Silva
  - text: For a whole hour.
    speaker: Manager
  - text: Mr. Silva, are you crying?
    speaker: Manager
targetPhrases: [apply for, deal with, come up with, under pressure, night shift, take a break]
speakingPrompt: What have you learned outside work that would help you in a job?
frames:
  - I would like to apply for ___.
  - I learned to deal with ___ when ___.
  - When I am under pressure, I ___.
writingPrompt: Write one sentence about a problem and the solution you came up with.
