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
      - Your boss called, the bus was full, and you ran the last two blocks.
      - You certainly did not do it on purpose.
      - Your friend knows something different.
      - She knows that the waiter asked her three times if she was still expecting someone.
      - Psychologists once asked people to write two true stories from their lives.
      - In one, they had made somebody angry, and in the other, somebody had made them angry.
      - When the writers were guilty, they had good reasons, and everyone soon moved on.
      - When they were hurt, the act made no sense, and the pain lasted.
      - These were the same people, on the same day.
      - We see our own mistakes from the inside, where all the reasons are.
      - So we start to make excuses, and we honestly believe that we are just explaining.
      - It is hard to own up when your story has no bad person in it.
      - The trick is to tell her story first.
      - Say that you let her down and that it must have been a long forty minutes.
      - The bus can wait until dessert.
  - day: 2
    title: Twenty seconds early
    perspective: culture
    names: [Tokyo, Japan]
    keyPhrases: [on purpose, lose face, take responsibility, make excuses]
    sentences:
      - One morning in 2017, a train near Tokyo left a station twenty seconds early.
      - The driver had not done it on purpose, and no passenger complained.
      - Even so, the company published a serious apology.
      - The story went around the world, and it was especially popular with people waiting for late trains.
      - In Japan, saying sorry is part of keeping daily life smooth.
      - text: One common word can mean "excuse me," "I'm sorry" or even "thank you."
        spokenText: One common word can mean "Excuze me," "I'm sorry" or even "thank you."
      - You can say it to someone who holds the elevator, because you have caused them a little trouble.
      - The question of who is guilty does not have to come up.
      - In many other countries, an apology sounds more like something said in court.
      - Managers fear that they will lose face, or lose money, if they take responsibility.
      - So they make excuses about the weather or the computer system.
      - A Japanese manager is often in more danger if he fails to apologize.
      - Of course, a deep bow can be as empty as any other habit.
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
      - He was Henry, the German king, and he had come to say sorry.
      - He had argued with Pope Gregory about who could choose bishops, and the pope had thrown him out of the church.
      - Now his own princes were planning to replace him.
      - He could lose face, or he could lose his crown.
      - So he crossed the mountains in a terrible winter to make things right.
      - The pope kept him waiting at the gate of Canossa for three days.
      - Henry did not make excuses or go away.
      - He probably looked as miserable as possible on purpose, because a priest can hardly refuse a man like that.
      - At last the gate opened, and he was forgiven.
      - But neither man really moved on.
      - Seven years later, Henry took Rome with an army, and Gregory died far from the city.
      - Germans still speak of "going to Canossa" when they must make a painful apology.
      - It may be the most famous one in history, and it changed the king's behavior very little.
  - day: 4
    title: The little word after sorry
    perspective: psychology
    keyPhrases: [take responsibility, make up for, own up, make things right]
    sentences:
      - A neighbor borrows your bicycle and brings it back with a bent wheel.
      - "\"I'm sorry if you're upset, but it was pretty old,\" he says."
      - You were only sad before, and now you are angry.
      - The word "sorry" was in there, so what went wrong?
      - The "if" suggested that the problem was your feelings.
      - The "but" blamed the bicycle.
      - Researchers have tested apologies by dividing them into parts and asking people to judge each version.
      - "The part that matters most is simple: you take responsibility."
      - Next comes an offer to make up for the damage.
      - Asking to be forgiven matters least, perhaps because it is one more thing that you want.
      - Unfortunately, the most useful part is also the most painful to say.
      - When we own up, we have to be the careless person for a moment, with nothing to hide behind.
      - Those little extra words are there to protect us.
      - Now imagine that your neighbor tries again.
      - "\"I rode too fast, I bent your wheel, and I'd like to make things right.\""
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
      - There will be new clothes and far too much food.
      - There will also be a sentence that everyone says to everyone else, asking them to forgive all wrongs.
      - In many families, grown children kneel in front of their parents to say it.
      - It covers the things they did on purpose and the things they never noticed.
      - Jewish tradition has a similar season, in the days before Yom Kippur.
      - If you have let someone down, prayer alone is not enough.
      - You must go to that person and try to make things right.
      - You might think that an apology means less when the calendar orders it.
      - Sometimes that is true, and people send the same message to two hundred phones.
      - But a fixed date solves the hardest problem, which is who goes first.
      - Nobody can lose face on a day when the whole street is saying sorry.
      - Two brothers who have not spoken since March can take each other's hands and move on.
      - Only they need to know how much they meant it.
  - day: 6
    title: The judge who stood up
    perspective: history
    names: [Boston, Samuel Sewall, Sewall, Salem]
    keyPhrases: [let down, make excuses, own up, make up for, take responsibility]
    sentences:
      - In January 1697, a rich man stood up in a church in Boston and lowered his head.
      - His name was Samuel Sewall, and he had handed the minister a note.
      - About five years earlier, he had been one of the judges at the witch trials in Salem.
      - The court had believed wild stories, and nineteen innocent people were hanged.
      - By now, many knew that the law had let those people down.
      - It would have been easy to make excuses.
      - There were several other judges, and the whole region had been afraid.
      - But the note said that he wished to take the blame and the shame himself.
      - He stayed on his feet while his neighbors listened to every word.
      - He was the only one of the judges who ever owned up in public.
      - Nothing could make up for those deaths, and he knew it.
      - Yet a man who has taken responsibility once may find it easier to question what everyone believes.
      - Three years later, Sewall published one of the first American attacks on slavery.
      - It did not make him popular.
      - But he already knew how it felt to stand while everyone else was sitting.
  - day: 7
    title: The blue bowl
    perspective: reflection
    keyPhrases: [own up, move on, lose face, let down, take responsibility, make up for]
    sentences:
      - When I was eleven, I broke my mother's blue bowl and said nothing.
      - My little brother was blamed, and he missed a birthday party.
      - I meant to own up the next day, and then the next week.
      - Thirty years went by.
      - It seemed silly to mention it, since everyone had clearly moved on.
      - Besides, I was the sensible older sister, and I did not want to lose face.
      - Then one night, while we were washing dishes together, I heard myself say it.
      - I told him that I had broken the bowl and that I had let him down.
      - I badly wanted to add that I was only a child, but I kept my mouth shut.
      - He dried a plate for a long time.
      - '"I know, I saw you," he said.'
      - All those years, I had thought that I was protecting his good opinion of me.
      - In fact, he had known the worst and had loved me anyway.
      - When we finally take responsibility, we are rarely telling people anything new.
      - I asked how I could make up for the party.
      - He thought about it, handed me the towel and went to watch television.
