question: Why is it so hard to say sorry?
cover: week-apology
days:
  - day: 1
    title: Two stories about one evening
    perspective: psychology
    keyPhrases: [on purpose, move on, make excuses, own up, let down]
    sentences:
      - You arrive forty minutes late, and your friend is sitting alone with an empty bread basket.
      - You know exactly why it happened.
      - text: Your boss called, the bus was full, and you ran the last two blocks.
        senses: { last: coming after all the others }
      - You certainly did not do it on purpose.
      - Your friend knows something different.
      - text: She knows that the waiter asked her three times if she was still expecting someone.
        senses: { times: one occasion when something happens }
      - Psychologists once asked people to write two true stories from their lives.
      - text: In one, they had made somebody angry, and in the other, somebody had made them angry.
        senses: { made: to cause someone to feel }
      - text: When the writers were guilty, they had good reasons, and everyone soon moved on.
        senses: { guilty: having done a crime }
      - text: When they were hurt, the act made no sense, and the pain lasted.
        senses: { hurt: injured }
      - These were the same people, on the same day.
      - We see our own mistakes from the inside, where all the reasons are.
      - So we start to make excuses, and we honestly believe that we are just explaining.
      - It is hard to own up when your story has no bad person in it.
      - text: The trick is to tell her story first.
        senses:
          trick: a clever way to do something
          first: before anything else
      - Say that you let her down and that it must have been a long forty minutes.
      - The bus can wait until dessert.
  - day: 2
    title: Twenty seconds early
    perspective: culture
    names: [Tokyo, Japan]
    keyPhrases: [on purpose, lose face, take responsibility, make excuses]
    sentences:
      - text: One morning in 2017, a train near Tokyo left a station twenty seconds early.
        senses: { early: before the usual or expected time }
      - The driver had not done it on purpose, and no passenger complained.
      - text: Even so, the company published a serious apology.
        senses: { serious: meaning what you say and not joking }
      - The story went around the world, and it was especially popular with people waiting for late trains.
      - text: In Japan, saying sorry is part of keeping daily life smooth.
        senses:
          part: one piece of a whole thing
          keeping: to stay
      - text: One common word can mean "excuse me," "I'm sorry" or even "thank you."
        spokenText: One common word can mean "Excuze me," "I'm sorry" or even "thank you."
        senses: { excuse: to forgive someone for something small }
      - text: You can say it to someone who holds the elevator, because you have caused them a little trouble.
        senses:
          holds: to keep something in position or stop it from coming apart
          little: a small amount of
      - text: The question of who is guilty does not have to come up.
        senses:
          question: a matter that needs to be discussed or decided
          guilty: having done a crime
      - In many other countries, an apology sounds more like something said in court.
      - text: Managers fear that they will lose face, or lose money, if they take responsibility.
        senses:
          fear: to be afraid of or worried about something
          take: to accept something
      - So they make excuses about the weather or the computer system.
      - text: A Japanese manager is often in more danger if he fails to apologize.
        senses: { Japanese: from or connected with Japan }
      - text: Of course, a deep bow can be as empty as any other habit.
        senses:
          course: used after "of" to say yes strongly or show that something is no surprise
          empty: with no real meaning or value
      - But there is something to be said for daily practice.
      - If you can apologize for twenty seconds, the word is ready when you need it.
  - day: 3
    title: A king in the snow
    perspective: history
    names: [Italy, Henry, Gregory, Canossa, Rome]
    keyPhrases: [lose face, make things right, make excuses, on purpose, move on]
    sentences:
      - text: In January 1077, a young man stood outside a castle in northern Italy.
        spokenText: In January ten seventy-seven, a young man stood outside a castle in northern Italy.
      - He wore rough wool, and it is said that he had no shoes.
      - text: He was Henry, the German king, and he had come to say sorry.
        senses: { German: from Germany }
      - He had argued with Pope Gregory about who could choose bishops, and the pope had thrown him out of the church.
      - Now his own princes were planning to replace him.
      - He could lose face, or he could lose his crown.
      - text: So he crossed the mountains in a terrible winter to make things right.
        senses:
          make: to cause someone to feel
          right: correct or suitable
      - text: The pope kept him waiting at the gate of Canossa for three days.
        senses: { kept: to stay }
      - Henry did not make excuses or go away.
      - text: He probably looked as miserable as possible on purpose, because a priest can hardly refuse a man like that.
        senses: { looked: to seem }
      - text: At last the gate opened, and he was forgiven.
        senses: { last: coming after all the others }
      - But neither man really moved on.
      - text: Seven years later, Henry took Rome with an army, and Gregory died far from the city.
        senses: { took: to get control of a place by force }
      - Germans still speak of "going to Canossa" when they must make a painful apology.
      - text: It may be the most famous one in history, and it changed the king's behavior very little.
        senses: { little: slightly }
  - day: 4
    title: The little word after sorry
    perspective: psychology
    keyPhrases: [take responsibility, make up for, own up, make things right]
    sentences:
      - A neighbor borrows your bicycle and brings it back with a bent wheel.
      - text: "\"I'm sorry if you're upset, but it was pretty old,\" he says."
        senses: { upset: unhappy or worried because of something that happened }
      - You were only sad before, and now you are angry.
      - text: The word "sorry" was in there, so what went wrong?
        senses:
          went: to happen in a certain way
          wrong: in a way that is not correct
      - text: The "if" suggested that the problem was your feelings.
        senses: { suggested: to show that something is probably true }
      - The "but" blamed the bicycle.
      - Researchers have tested apologies by dividing them into parts and asking people to judge each version.
      - text: "The part that matters most is simple: you take responsibility."
        senses:
          matters: to be important
          take: to accept something
      - text: Next comes an offer to make up for the damage.
        senses: { comes: to happen }
      - text: Asking to be forgiven matters least, perhaps because it is one more thing that you want.
        senses: { matters: to be important }
      - Unfortunately, the most useful part is also the most painful to say.
      - When we own up, we have to be the careless person for a moment, with nothing to hide behind.
      - text: Those little extra words are there to protect us.
        senses: { little: small or young }
      - text: Now imagine that your neighbor tries again.
        senses: { Now: said to get attention or to move to the next step }
      - text: "\"I rode too fast, I bent your wheel, and I'd like to make things right.\""
        senses:
          like: to want
          make: to cause someone to feel
          right: correct or suitable
      - Then he stops talking.
      - You will probably hear yourself telling him that it was a pretty old bicycle anyway.
  - day: 5
    title: A day for saying it
    perspective: culture
    names: [Ramadan, Indonesia, Yom Kippur]
    keyPhrases: [on purpose, let down, make things right, lose face, move on]
    sentences:
      - text: At the end of Ramadan, the roads of Indonesia fill with buses, cars and motorcycles.
        spokenText: At the end of Rah-ma-don, the roads of Indonesia fill with buses, cars and motorcycles.
      - Millions of people are traveling back to their parents' homes.
      - text: There will be new clothes and far too much food.
        senses: { far: very much }
      - There will also be a sentence that everyone says to everyone else, asking them to forgive all wrongs.
      - In many families, grown children kneel in front of their parents to say it.
      - text: It covers the things they did on purpose and the things they never noticed.
        senses: { covers: to include or deal with a subject }
      - Jewish tradition has a similar season, in the days before Yom Kippur.
      - text: If you have let someone down, prayer alone is not enough.
        senses: { alone: only }
      - text: You must go to that person and try to make things right.
        senses:
          make: to cause someone to feel
          right: correct or suitable
      - text: You might think that an apology means less when the calendar orders it.
        senses: { orders: to tell someone that they must do something }
      - Sometimes that is true, and people send the same message to two hundred phones.
      - text: But a fixed date solves the hardest problem, which is who goes first.
        senses:
          hardest: difficult
          first: before anything else
      - Nobody can lose face on a day when the whole street is saying sorry.
      - text: Two brothers who have not spoken since March can take each other's hands and move on.
        senses: { move: to change place or position }
      - text: Only they need to know how much they meant it.
        senses: { meant: to plan or want to do or say something }
  - day: 6
    title: The judge who stood up
    perspective: history
    names: [Boston, Samuel Sewall, Sewall, Salem]
    keyPhrases: [let down, make excuses, own up, make up for, take responsibility]
    sentences:
      - In January 1697, a rich man stood up in a church in Boston and lowered his head.
      - text: His name was Samuel Sewall, and he had handed the minister a note.
        senses: { minister: a leader in some Christian churches }
      - About five years earlier, he had been one of the judges at the witch trials in Salem.
      - text: The court had believed wild stories, and nineteen innocent people were hanged.
        senses:
          court: a king or queen's home and the people who live and work there
          wild: not based on facts
          hanged: to kill someone with a rope around the neck
      - By now, many knew that the law had let those people down.
      - It would have been easy to make excuses.
      - There were several other judges, and the whole region had been afraid.
      - text: But the note said that he wished to take the blame and the shame himself.
        senses: { take: to accept something }
      - text: He stayed on his feet while his neighbors listened to every word.
        senses: { stayed: to continue to be a certain way }
      - text: He was the only one of the judges who ever owned up in public.
        senses: { only: with no others of the same kind }
      - Nothing could make up for those deaths, and he knew it.
      - text: Yet a man who has taken responsibility once may find it easier to question what everyone believes.
        senses:
          taken: to accept something
          find: to have an opinion about something from your own experience
      - Three years later, Sewall published one of the first American attacks on slavery.
      - text: It did not make him popular.
        senses: { make: to cause someone to feel }
      - text: But he already knew how it felt to stand while everyone else was sitting.
        senses: { felt: to seem a certain way to you }
  - day: 7
    title: The blue bowl
    perspective: reflection
    keyPhrases: [own up, move on, lose face, let down, take responsibility, make up for]
    sentences:
      - When I was eleven, I broke my mother's blue bowl and said nothing.
      - My little brother was blamed, and he missed a birthday party.
      - text: I meant to own up the next day, and then the next week.
        senses: { meant: to plan or want to do or say something }
      - Thirty years went by.
      - It seemed silly to mention it, since everyone had clearly moved on.
      - Besides, I was the sensible older sister, and I did not want to lose face.
      - text: Then one night, while we were washing dishes together, I heard myself say it.
        senses: { dishes: a plate or bowl for food }
      - I told him that I had broken the bowl and that I had let him down.
      - text: I badly wanted to add that I was only a child, but I kept my mouth shut.
        senses:
          badly: very much
          kept: to stay
          shut: closed
      - He dried a plate for a long time.
      - '"I know, I saw you," he said.'
      - All those years, I had thought that I was protecting his good opinion of me.
      - In fact, he had known the worst and had loved me anyway.
      - text: When we finally take responsibility, we are rarely telling people anything new.
        senses: { take: to accept something }
      - I asked how I could make up for the party.
      - He thought about it, handed me the towel and went to watch television.
