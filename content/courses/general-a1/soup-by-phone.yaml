title: Soup by phone
cover: soup-by-phone
free: false
names: [Mateo]
speakers: { Grandma: female, Mateo: male }
sentences:
  - text: Hi, Grandma, it's Mateo.
    speaker: Mateo
  - text: I want to make your chicken soup.
    speaker: Mateo
  - text: How much water do I need?
    speaker: Mateo
  - text: Not a lot, but not a little.
    speaker: Grandma
    senses: { little: a small amount. }
  - text: Okay, and how many potatoes?
    speaker: Mateo
  - text: One for each person.
    speaker: Grandma
  - text: That's one potato, then.
    speaker: Mateo
  - text: I don't have any friends here.
    speaker: Mateo
  - text: Put in six.
    speaker: Grandma
  - text: Six?
    speaker: Mateo
  - text: That's a lot of soup!
    speaker: Mateo
  - text: Yes, it is.
    speaker: Grandma
  - text: Now open your door and cook for an hour.
    speaker: Grandma
    senses:
      open: to move something so that it is not closed
      cook: to prepare food with heat
  - text: Why do I open the door?
    speaker: Mateo
  - text: Because your building is full of hungry students.
    speaker: Grandma
  - text: Call me tomorrow and tell me their names.
    speaker: Grandma
    senses: { Call: to phone someone }
targetPhrases: [want to, how much, how many, a lot of, full of]
speakingPrompt: What food does your family make? Who cooks it?
frames:
  - I want to make ___.
  - We eat a lot of ___.
  - Our kitchen is full of ___.
writingPrompt: Write one sentence about a food you want to make.
