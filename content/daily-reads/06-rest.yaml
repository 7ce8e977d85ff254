question: What does it mean to rest?
cover: week-rest
days:
  - day: 1
    title: The office in your head
    perspective: psychology
    keyPhrases: [worn out, fall asleep, switch off, slow down, a waste of time]
    sentences:
      - It is nine in the evening, and you have been on the sofa for two hours.
      - Anyone looking through the window would say that you were resting.
      - But inside your head, you are still in the afternoon meeting, giving a much better answer.
      - You go to bed worn out, and then you cannot fall asleep.
      - Psychologists who study work have found that free hours are only part of recovery.
      - People also need to switch off and think about something else.
      - text: Those who cannot do it tend to sleep worse and feel more tired the next day.
        lemmas: { tired: tired }
      - The body reacts to a remembered argument a little like a real one.
      - Sadly, you cannot just order your thoughts to slow down.
      - It works better to give them another job.
      - This is why some people come home from a hard day and start making bread or learning the drums.
      - It looks like more work, and their families may call it a waste of time.
      - But nobody can play the drums and write an imaginary email to the boss.
      - After an hour, their arms ache and the meeting is gone.
      - The neighbors, of course, may need a hobby of their own.
  - day: 2
    title: Asleep on the train
    perspective: culture
    names: [Tokyo, Japan, inemuri]
    keyPhrases: [fall asleep, worn out, feel guilty, day off, take a break]
    sentences:
      - On an evening train in Tokyo, half the passengers in one row have their eyes shut.
      - A man in a dark suit is slowly leaning toward a stranger's shoulder.
      - Just before his station, he wakes, stands up and walks out.
      - text: The Japanese have a word, "inemuri," for sleeping while you are officially doing something else.
        spokenText: The Japanese have a word, "ee-neh-moo-ree," for sleeping while you are officially doing something else.
      - People fall asleep in class, in cafes and sometimes in meetings.
      - Often, nobody minds very much.
      - If you are worn out, people suppose that you have been working hard.
      - There are rules, however.
      - You should stay sitting up and look ready to return at any moment.
      - It also helps to be the boss.
      - Visitors sometimes think that they have found a country that really understands rest.
      - But in international surveys, people in Japan get less sleep than almost anyone else.
      - Many workers say that they feel guilty about taking a day off, because their colleagues will have more to do.
      - So the short sleep is forgiven because it looks like an accident.
      - Plenty of us follow the same rule without knowing it.
      - We will not choose to take a break, so we wait until the body takes one for us.
  - day: 3
    title: A country without Sundays
    perspective: history
    names: [Soviet Union]
    keyPhrases: [a waste of time, worn out, slow down, day off, set aside]
    sentences:
      - In 1929, workers in the Soviet Union were given a new calendar in five colors.
      - The government had decided that Sunday was a waste of time.
      - Why should expensive machines stand still just because people were worn out?
      - Under the new plan, each worker belonged to one color group.
      - Every day, one group stayed home while the other four worked.
      - The factories never had to slow down.
      - On paper, it was a good deal for the workers too.
      - They now had one day off in every five, instead of one in seven.
      - But people soon began to complain.
      - A husband might be green while his wife was red.
      - He sat at home in an empty room, with his children at school and his friends at work.
      - The machines suffered as well, since there was no quiet time to repair them.
      - After two years, the plan was mostly dropped, and in 1940 Sunday came back.
      - The planners had counted the hours correctly, but they had forgotten why we set aside the same day for everyone.
      - Today many of us choose our own hours and are proud of it.
      - Then we try to find one evening when four friends are all free.
  - day: 4
    title: Ideas in the shower
    perspective: psychology
    keyPhrases: [switch off, take a break, a waste of time, set aside]
    sentences:
      - All afternoon, you try to remember the name of your first music teacher.
      - It arrives the next morning, when your hair is full of soap.
      - Most people know this experience, and scientists take it seriously.
      - When they began taking pictures of the working brain, they asked people to lie still between tasks.
      - They did not expect to see much during those minutes.
      - To their surprise, some areas became more active when there was nothing to do.
      - The brain, it turns out, does not simply go dark when we switch off.
      - It wanders through old memories, imagines the future and thinks about other people.
      - Along the way, it sometimes finds what we were looking for.
      - In many experiments, people who take a break from a puzzle do better than people who keep going.
      - "There is one condition: you have to work on the problem first."
      - The shower cannot finish something that you never began.
      - text: We used to get these empty moments for free, at bus stops and in waiting rooms.
        spokenText: We yoost to get these empty moments for free, at bus stops and in waiting rooms.
      - Now they seem like a waste of time, and we fill them with our phones.
      - It may be wise to set aside a few, before someone sells us a screen for the shower.
  - day: 5
    title: Walking to nowhere
    perspective: culture
    names: [Italy]
    keyPhrases: [set aside, slow down, switch off, day off, feel guilty]
    sentences:
      - At about six in the evening, the main street of a small town in Italy begins to fill.
      - Grandparents come out in good jackets, and teenagers come out in groups.
      - Everyone walks to the end of the street, turns around and walks back.
      - Then they do it again.
      - A visitor may ask where they are all going, but there is no answer.
      - The evening walk is an old custom, and the hour is set aside for it.
      - Nobody counts steps, and it would be hard to call it exercise.
      - If you try to move quickly, a baby carriage or somebody's uncle will force you to slow down.
      - People stop to admire a new dog, buy ice cream and see who is walking with whom.
      - It puts a clear line between work and dinner, and it helps the whole town to switch off.
      - Many of us save all our rest for a day off or two weeks in August.
      - Here it comes daily, in small amounts, like bread.
      - And it is difficult to feel guilty about doing nothing when your doctor and your bank manager are doing it too.
      - You just nod to them and turn around again.
  - day: 6
    title: Eight hours for what we will
    perspective: history
    names: [Melbourne, Australia, America]
    keyPhrases: [worn out, take a break, fall asleep, set aside]
    sentences:
      - On an April day in 1856, stone workers in Melbourne put down their tools and marched through the city.
      - They had been cutting stone for ten hours a day under the hot sun of Australia.
      - They were worn out, and they wanted eight.
      - At that time, many factory workers had it even worse.
      - They could hardly take a break, and at home they ate and fell asleep.
      - text: Some employers warned that free time would only lead to drinking.
        spokenText: Some employers warned that free time would only leed to drinking.
      - But the city was growing fast and needed builders, so the men won, with no loss of pay.
      - "Their movement had a simple sign: the number eight, written three times."
      - Eight hours were for work, and eight were for sleep.
      - The last eight were set aside for anything a person liked.
      - Workers in America later sang about the same idea.
      - They wanted to feel the sunshine and smell the flowers, their song said.
      - Today we often defend rest by saying that it helps us to work better.
      - The people who sang that song were asking for something bigger.
      - They believed that a third of the day belonged to them, and that they did not have to explain what it was for.
  - day: 7
    title: A lesson from the cat
    perspective: reflection
    names: [Melbourne]
    keyPhrases: [day off, feel guilty, slow down, fall asleep, take a break, a waste of time]
    sentences:
      - Last month I had a day off, and I made a list for it.
      - I would run, cook, call the bank and finally learn to relax.
      - At ten o'clock, I sat down on the floor to tie my running shoes.
      - The cat was lying there in a square of sunlight.
      - She had done nothing to earn it, and she did not seem to feel guilty.
      - I lay down beside her, just to see what the ceiling looked like.
      - Somebody downstairs was practicing the piano and making the same mistake each time.
      - I felt my breathing slow down.
      - I did not fall asleep, and I had no brilliant ideas.
      - When the sunlight moved, we both moved with it.
      - I had always thought that I would take a break when everything was finished.
      - But everything is never finished, as the stone workers of Melbourne knew.
      - They went home at the end of the day with the wall half built.
      - That evening, my sister called and asked what I had done.
      - I told her, and she said that it sounded like a waste of time.
      - Then she was quiet for a moment, and asked if she could borrow the cat.
