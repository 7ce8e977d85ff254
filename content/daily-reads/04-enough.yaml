question: How much is enough?
cover: week-enough
days:
  - day: 1
    title: The new sofa
    perspective: psychology
    keyPhrases: [save up, take for granted, make ends meet, do without, give away]
    sentences:
      - text: You save up for a year, and at last two men carry the new sofa up the stairs.
        senses: { last: coming after all the others }
      - For a week, nobody is allowed to eat on it.
      - You sometimes walk into the room just to look at it.
      - By spring, it is the place where you throw your coat.
      - text: And now the carpet beside it looks rather old.
        senses:
          looks: to seem
          rather: quite
      - text: Psychologists call this adaptation.
        senses: { call: to give someone or something a name or description }
      - text: Our minds are built to notice change, so anything that stays the same slowly disappears from view.
        senses: { stays: to continue to be a certain way }
      - text: This is a great help in bad times, but it also eats our pleasures.
        senses: { great: very large or important }
      - text: We soon take for granted the things that we once dreamed about.
        senses: { take: to understand or think of something in a certain way }
      - That does not mean money is useless.
      - text: For a family that is struggling to make ends meet, a little more can change everything.
        senses: { ends: the last part or farthest point of something }
      - But the richer you are, the more it costs to feel a difference.
      - text: Luckily, the process also works backward.
        senses: { works: to run correctly }
      - In one study, people who had to do without chocolate for a week enjoyed it more afterward than people who ate plenty.
      - So before you give away the carpet, try spending three nights in a tent.
      - When you come back, you will own a wonderful sofa again.
  - day: 2
    title: One Swedish word
    perspective: culture
    names: [Sweden, Lagom, lagom]
    keyPhrases: [do without, keep up with, save up, take for granted]
    sentences:
      - text: At an office coffee break in Sweden, watch the last piece of cake.
        senses:
          break: a short rest from work or study
          last: coming after all the others
      - Somebody will cut it in half and take one part.
      - text: The next person will take half of the half.
        senses: { half: One of two equal parts. }
      - This can go on until the piece is almost too small to see.
      - text: The Swedes laugh about this habit, and they have a word that helps to explain it.
        senses: { laugh: to make the sound that shows you think something is funny }
      - text: '"Lagom" means not too much and not too little.'
        spokenText: '"Lah-gom" means not too much and not too little.'
        senses: { little: a small amount. }
      - text: A bath can be lagom, and so can a house or a working day.
        spokenText: A bath can be lah-gom, and so can a house or a working day.
      - In English, "enough" often sounds a bit sad, as if you had to do without something better.
      - The Swedish word is praise.
      - Behind it is the idea that your share depends on who else is at the table.
      - text: If nobody shows off, nobody has to keep up with the neighbors.
        senses: { keep: to stay }
      - You may save up for a boat, but you should not talk about it too loudly.
      - Not everyone loves this way of thinking.
      - text: Some Swedes complain that it makes people afraid to shine.
        senses:
          makes: to cause someone to feel
          shine: to be clearly very good at something
      - text: Others take it for granted until they move abroad.
        senses:
          take: to understand or think of something in a certain way
          move: to go to live or work in a different place
      - text: There they watch in horror as a colleague simply eats the last piece of cake.
        senses: { last: coming after all the others }
  - day: 3
    title: A house for twenty-eight dollars
    perspective: history
    names: [Henry David Thoreau, Thoreau, Massachusetts]
    keyPhrases: [add up, make ends meet, do without, cut back on, get rid of]
    sentences:
      - text: In the spring of 1845, Henry David Thoreau borrowed an ax and walked into the woods.
        senses: { woods: a small forest }
      - Beside a pond in Massachusetts, he built a house with one room.
      - He wrote down the price of every board and nail, and it added up to about twenty-eight dollars.
      - text: All around him, farmers worked from morning to night to make ends meet.
        senses: { ends: the last part or farthest point of something }
      - It seemed to him that their farms owned them.
      - He wanted to find out how much a person could do without.
      - text: He cut back on meat, drank water and ate a lot of plain bread.
        senses: { cut: to make an amount smaller }
      - text: He had three pretty stones on his desk, but they needed dusting every day, so he got rid of them.
        senses: { pretty: nice to look at }
      - It was not a perfect experiment.
      - He had no children, the land belonged to a friend, and he often walked home for dinner.
      - text: Still, he came back after two years with a useful way of counting.
        senses: { Still: even so }
      - The real price of a thing, he decided, is the amount of life you exchange for it.
      - text: Try his method the next time you go shopping.
        senses: { time: one occasion when something happens }
      - text: That jacket costs three days.
        senses: { costs: to have a certain price }
      - It may be worth it, but now you know what you are paying.
  - day: 4
    title: The unhappy silver medal
    perspective: psychology
    names: [Olympics, Barcelona]
    keyPhrases: [keep up with, add up, take for granted, cut back on]
    sentences:
      - Look at a photo of three athletes with their medals.
      - text: The winner is smiling, of course, and so is the person who came third.
        senses:
          course: used after "of" to say yes strongly or show that something is no surprise
          came: to happen
      - text: The one in second place often looks as if someone has stolen her car.
        senses:
          place: a position in a race or competition
          looks: to seem
      - Psychologists noticed this when they studied film from the 1992 Olympics in Barcelona.
      - text: On average, people who won bronze looked happier than people who won silver.
        senses:
          average: the result of adding amounts and dividing by how many there are
          looked: to seem
      - The likely reason is simple.
      - One athlete is thinking that she nearly got gold, while the other nearly went home with nothing.
      - text: We measure our own lives in the same way.
        spokenText: We measure our own lyves in the same way.
      - text: Your pay seems fine until you learn what the man at the next desk earns.
        senses: { pay: the money you get for your work }
      - text: Our grandparents only had to keep up with a few families on their street.
        senses: { keep: to stay }
      - We carry the best kitchens and vacations in the world around in our pockets.
      - text: Each picture hurts only a little, but they add up.
        senses: { little: slightly }
      - text: Soon we take for granted a life that would have amazed us ten years ago.
        senses: { take: to understand or think of something in a certain way }
      - text: You probably cannot stop comparing, although you can cut back on the pictures.
        senses: { cut: to make an amount smaller }
      - text: You can also choose which way to look.
        senses: { way: a route }
      - The woman with the bronze medal is having a lovely day.
  - day: 5
    title: The host who gives everything
    perspective: culture
    names: [Canada, Pacific]
    keyPhrases: [save up, cut back on, add up, give away, keep up with, get rid of]
    sentences:
      - text: Imagine a party where the host spends hours handing gifts to the guests.
        senses: { spends: to use time doing something or being somewhere }
      - There are blankets, bowls, bags of flour and sometimes even a boat.
      - text: Among the native peoples of Canada's Pacific coast, this ceremony is called a potlatch.
        senses:
          peoples: all the members of one nation or culture
          called: to give someone or something a name or description
      - text: A family may hold one to mark a marriage, remember a death or pass on a name.
        senses:
          hold: to have a meeting or event
          mark: to celebrate an important event
          pass: to give something to someone
      - There are speeches, dances and enormous meals.
      - text: The hosts often save up for years, and they cut back on their own comforts to do it.
        senses: { cut: to make an amount smaller }
      - The gifts can add up to a small fortune.
      - text: By accepting them, the guests agree to remember what happened that day.
        senses: { agree: to say yes to a plan or request }
      - text: Here, a great family is known by how much it can give away.
        senses: { great: very large or important }
      - text: There is competition too, since other chiefs must keep up with a generous neighbor.
        senses:
          competition: a situation in which people try to do better than each other
          keep: to stay
      - Government officials thought that all this was a terrible waste, and they tried to get rid of it.
      - text: From 1885 to 1951, the ceremony was against the law, and some people went to prison.
        spokenText: From eighteen eighty-five to 1951, the ceremony was against the law, and some people went to prison.
      - Families continued in secret, and today they do it openly again.
      - text: The morning after, the host's house may look rather empty.
        senses:
          look: to seem
          rather: quite
      - But hundreds of people will be telling the story for years.
  - day: 6
    title: The fifteen-hour week
    perspective: history
    names: [John Maynard Keynes, Keynes, Britain]
    keyPhrases: [make ends meet, cut back on, do without, take for granted, keep up with]
    sentences:
      - text: In 1930, factories in Britain were closing, and millions of people could not make ends meet.
        senses: { ends: the last part or farthest point of something }
      - text: That year, the economist John Maynard Keynes published a surprisingly cheerful essay.
        spokenText: That year, the economist John Maynard Keynes published a surprisingly cheerful ess-ay.
      - text: In a hundred years, he said, people in rich countries would be four to eight times better off.
        senses: { times: one occasion when something happens }
      - They might work only fifteen hours a week.
      - Their biggest problem would be how to fill the time.
      - He was right about the money.
      - So where is our five-day weekend?
      - text: We have cut back on work, but much less than he expected.
        senses: { cut: to make an amount smaller }
      - text: One reason is that the new wealth was not shared equally, and rent still takes a large part of many people's pay.
        senses: { pay: the money you get for your work }
      - text: Another is that we kept finding new things to need.
        senses: { kept: to continue doing something }
      - In his day, most British families did without a car, a fridge and a telephone.
      - text: Now people take them for granted, and it is hard even to get a job with no phone.
        senses:
          take: to understand or think of something in a certain way
          hard: difficult
      - text: Each time we could choose between more hours and more things, we mostly tried to keep up with everyone else.
        senses:
          time: one occasion when something happens
          keep: to stay
      - text: Keynes himself was no better at stopping.
        senses: { better: able to do something well }
      - He became rich, but he worked until he died, even with a weak heart.
  - day: 7
    title: My grandmother's cups
    perspective: reflection
    names: [Thoreau]
    keyPhrases: [make ends meet, get rid of, add up, give away, save up, do without]
    sentences:
      - text: When my grandmother moved to a small apartment, she owned thirty-one cups.
        senses: { moved: to go to live or work in a different place }
      - I know, because I had to wrap them.
      - text: She had spent half her life trying to make ends meet, and she never threw anything out.
        senses:
          spent: to use time doing something or being somewhere
          half: being one of two equal parts of
          ends: the last part or farthest point of something
      - I expected a fight when I said that we had to get rid of some.
      - Instead, she sat down and began counting on her fingers.
      - text: There was her sister, the two women from her card game, my mother and me.
        senses: { card: one of a set of 52 pieces of stiff paper used in games }
      - With one for herself, that added up to six.
      - She gave away the others that afternoon, even the gold ones that she had saved up for as a bride.
      - I have often thought about her method.
      - If you ask how many cups it would be nice to have, there is no answer.
      - There is always a prettier one in a shop window.
      - She asked who was coming, and that question has a number.
      - Thoreau would have told her to do without five of them, but he was never much fun at parties.
      - Last month I noticed a seventh cup on her shelf.
      - text: She turned a little pink and said that his name was none of my business.
        senses:
          turned: to become
          business: something private that concerns only you
