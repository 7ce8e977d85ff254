question: What makes a friendship last?
cover: week-friendship
days:
  - day: 1
    title: The door by the stairs
    perspective: psychology
    names: [Boston]
    keyPhrases: [in common, get along, open up, drift apart, keep in touch]
    sentences:
      - In the late 1940s, three psychologists knocked on doors in some student housing near Boston.
      - text: The young couples there had arrived as strangers and had not chosen their apartments.
        senses: { couples: two people who are married or in love }
      - text: The researchers asked which neighbors they saw most often as friends.
        senses: { saw: to meet or visit someone }
      - text: You might expect people to choose those who had the most in common with them.
        senses: { common: shared by two or more people }
      - In fact, one of the best clues was the distance between their doors.
      - text: People named the family next door far more often than a family at the end of the same floor.
        senses:
          named: to say who or what someone or something is
          far: very much
          floor: one level of a building
      - text: Those at the bottom of the stairs had more friends upstairs, because everyone walked past them.
        senses: { past: later than a time }
      - It is not a romantic discovery.
      - text: We like to believe that we found our friends, when often we just kept meeting them by the mailbox.
        senses: { kept: to continue doing something }
      - text: You say hello twenty times, and one day you complain about the rain.
        senses: { times: one occasion when something happens }
      - You notice that you get along.
      - Months later, one of you opens up about a real worry.
      - This also explains why good friends can drift apart after a move, without any argument.
      - text: The building used to arrange their meetings for free.
        spokenText: The building yoost to arrange their meetings for free.
      - text: Now, if they want to keep in touch, somebody has to do the job of the stairs.
        senses:
          keep: to stay
          job: a task that has to be done
  - day: 2
    title: The table that is always taken
    perspective: culture
    names: [Germany, Stammtisch]
    keyPhrases: [catch up, in common, get along, make time for, count on]
    sentences:
      - Walk into a village pub in Germany, and you may see one large, empty table in the best corner.
      - Do not sit there.
      - text: A small metal sign says "Stammtisch," which means that it belongs to the regular guests.
        spokenText: A small metal sign says "Stahm-tish," which means that it belongs to the regular guests.
      - They come on the same evening every week, and some have done so for forty years.
      - text: They play cards, catch up on the local news and explain what the government is doing wrong.
        senses:
          cards: one of a set of 52 pieces of stiff paper used in games
          wrong: in a way that is not correct
      - text: They may have little in common except the table.
        senses:
          little: a small amount.
          common: shared by two or more people
      - They do not even have to get along all the time.
      - The clever part is that nobody sends an invitation.
      - Think of how most busy adults try to make time for each other.
      - text: Someone suggests a date, two people are away, and thirty messages later the plan is dead.
        senses: { away: not at home or at work }
      - At the regular table, the decision was made once, years ago.
      - If you miss this Thursday, you can count on the next one.
      - And if you miss three, somebody will come and knock on your door.
      - You can borrow the idea without the beer or the metal sign.
      - text: All it takes is a place, a day and one person who is willing to sit alone at first.
        senses:
          takes: to need an amount of time or effort
          first: before anything else
  - day: 3
    title: Two old presidents
    perspective: history
    names: [John Adams, Thomas Jefferson, Adams, Jefferson, United States, Benjamin Rush]
    keyPhrases: [count on, get along, drift apart, reach out, keep in touch]
    sentences:
      - On the first day of 1812, John Adams sat down to write a short, careful letter.
      - text: It was addressed to Thomas Jefferson, a man he had not spoken to for more than ten years.
        senses: { addressed: to write on a letter or package who it is for }
      - The two had once been able to count on each other.
      - Together they had helped to create the United States.
      - text: Adams was short and talked too much, while Jefferson was tall and quiet, but they got along wonderfully.
        senses: { short: not tall }
      - text: Then they joined different political parties and began to drift apart.
        senses: { parties: an organized group that tries to win elections }
      - text: In 1800, Jefferson beat Adams in an ugly election for president.
        senses: { ugly: unpleasant and full of anger }
      - Adams left town at four in the morning and missed the ceremony.
      - text: It took a friend, the doctor Benjamin Rush, years to persuade one of them to reach out.
        senses:
          took: to need an amount of time or effort
          reach: to contact someone
      - The letter did not mention the election.
      - Adams simply gave some family news and said that he was sending a gift.
      - text: Jefferson answered warmly, and they kept in touch for the next fourteen years.
        senses: { kept: to stay }
      - text: In more than a hundred and fifty letters, they discussed books, religion, grief and growing old.
        senses: { growing: little by little }
      - They still disagreed about plenty.
      - They died on the same day, the fourth of July, 1826.
  - day: 4
    title: The walk home from dinner
    perspective: psychology
    keyPhrases: [open up, reach out, drift apart, catch up]
    sentences:
      - You are walking home from dinner with someone new, and the review begins.
      - Why did you tell that long story about your dentist?
      - Did you open up too much?
      - text: By the time you find your keys, you have decided not to bother this poor person again.
        senses: { poor: used to show that you feel sorry for someone }
      - Across town, the other person is probably thinking the same thing.
      - Psychologists have tested this by asking pairs of strangers to chat.
      - text: Afterward, each one says how much they liked their partner and guesses how much their partner liked them.
        senses: { guesses: to give an answer or have an opinion without being sure }
      - Again and again, the guesses are too low.
      - We are so busy listening to our own mistakes that we miss the other person's smile.
      - Something similar happens with old friends.
      - text: We think about sending a message, and then we worry that it will seem strange after so long.
        senses: { long: for a lot of time }
      - text: But studies show that when we reach out, people are usually more pleased than we expect.
        senses:
          show: to let someone see something
          reach: to contact someone
      - So two people can drift apart while each of them would love to catch up.
      - Both are being polite, and both are wrong.
      - text: If you are wondering whether somebody wants to hear from you, take your best guess and add a little.
        senses:
          take: to do the action named by the next noun
          little: a small amount.
  - day: 5
    title: Money in the middle
    perspective: culture
    names: [Mexico, South Korea, Kenya]
    keyPhrases: [in common, count on, make time for, keep in touch, catch up]
    sentences:
      - Ten women meet for lunch, and each one puts an envelope on the table.
      - text: Every envelope holds the same amount of money.
        senses: { holds: to contain something or have space for it }
      - text: At the end of the meal, one woman takes all ten home.
        senses: { home: to or at the place where you live }
      - text: Next month they will meet again, and it will be someone else's turn.
        senses: { turn: the time when you can or must do something }
      - text: You can find savings circles like this in Mexico, South Korea, Kenya and many other countries.
        senses: { circles: a group of people who know each other }
      - text: The names are different, but they have one thing in common.
        senses: { common: shared by two or more people }
      - text: They run on trust, usually with no lawyer and no contract.
        senses: { run: continue as planned }
      - The first woman could take the money and disappear, and now and then somebody does.
      - text: Far more often she comes back, because nine people are counting on her.
        senses: { Far: very much }
      - text: Circles like these have paid for weddings, school fees and small shops.
        senses: { Circles: a group of people who know each other }
      - But many members have perfectly good bank accounts, so why do they still come?
      - text: Well, a bank never asks about your mother's knee.
        senses: { Well: said when you start to speak or pause to think }
      - It is easy to cancel a lunch, but you make time for a lunch where you owe money.
      - text: And so the women keep in touch, catching up month after month.
        senses: { keep: to stay }
      - We are often warned never to mix money with friendship.
      - text: At this table, a small debt is what keeps everyone coming.
        senses: { keeps: to stay }
  - day: 6
    title: Letters to a bookstore
    perspective: history
    names: [New York, Helene Hanff, Helene, London, Frank Doel, Frank, Britain]
    keyPhrases: [in common, open up, make time for, keep in touch]
    sentences:
      - In 1949, a writer in New York sent a list of old books to a shop in London.
      - text: Her name was Helene Hanff, and she had very little money.
        senses: { little: a small amount of }
      - text: A man named Frank Doel sent a correct and serious reply.
        senses: { serious: meaning what you say and not joking }
      - text: They seemed to have nothing in common except books.
        senses: { common: shared by two or more people }
      - text: She was loud and funny, and she complained in capital letters when he was slow.
        senses:
          capital: written in the large form
          letters: one of the signs of an alphabet
      - text: He took more than two years to call her by her first name.
        senses:
          took: to need an amount of time or effort
          call: to give someone or something a name or description
      - But Helene learned that meat and eggs were still hard to get in Britain after the war.
      - She began sending boxes of food to everyone in the shop.
      - Slowly, Frank opened up and told her about his wife, his daughters and his car.
      - text: However busy he was, he made time for her strange requests.
        senses: { However: no matter how }
      - text: They kept in touch for almost twenty years.
        senses: { kept: to stay }
      - She often planned to visit, but the money always went on something else, such as her teeth.
      - Then a letter came to say that Frank had died.
      - They had never met.
      - text: Helene turned their letters into a book, and its success finally took her to London.
        senses: { turned: to become }
      - The shop was empty by then, but she went inside anyway.
  - day: 7
    title: A picture of a dog
    perspective: reflection
    names: [Rosa, Adams, Jefferson]
    keyPhrases: [in common, catch up, make time for, drift apart, reach out, count on]
    sentences:
      - Every few weeks, my friend Rosa sends me a photo of an ugly dog.
      - There is never any message.
      - The joke began when we shared an office, and neither of us remembers why.
      - text: She has since moved to another country and had three children.
        senses: { moved: to go to live or work in a different place }
      - text: Our days have almost nothing in common now.
        senses: { common: shared by two or more people }
      - text: For a while, we kept promising each other a long phone call to catch up properly.
        senses: { kept: to continue doing something }
      - We could never make time for it, and I was afraid that we were drifting apart.
      - text: The dogs seemed like a poor sort of friendship.
        senses: { poor: not good }
      - Then my father got sick, and one night I needed to talk to someone.
      - text: It is hard to reach out after five silent years, because you have to explain the silence first.
        senses:
          reach: to contact someone
          first: before anything else
      - But Rosa had sent me a dog on Tuesday.
      - I called, and she stayed on the phone until morning.
      - text: Adams and Jefferson had their letters, and the German card players have their table.
        senses:
          German: from Germany
          card: one of a set of 52 pieces of stiff paper used in games
      - Any small habit will do, if it tells you who you can count on.
      - Somebody probably came into your mind this week.
      - You do not need any news to write to them.
