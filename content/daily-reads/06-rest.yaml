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
      - text: You go to bed worn out, and then you cannot fall asleep.
        senses: { fall: to pass into a new state }
      - text: Psychologists who study work have found that free hours are only part of recovery.
        senses:
          study: to spend time learning about or examining something
          free: not busy or not being used
          part: one piece of a whole thing
      - People also need to switch off and think about something else.
      - text: Those who cannot do it tend to sleep worse and feel more tired the next day.
        lemmas: { tired: tired }
      - text: The body reacts to a remembered argument a little like a real one.
        senses: { little: slightly }
      - text: Sadly, you cannot just order your thoughts to slow down.
        senses: { order: to tell someone that they must do something }
      - text: It works better to give them another job.
        senses:
          works: to run correctly
          job: a task that has to be done
      - This is why some people come home from a hard day and start making bread or learning the drums.
      - text: It looks like more work, and their families may call it a waste of time.
        senses:
          looks: to seem
          call: to give someone or something a name or description
      - text: But nobody can play the drums and write an imaginary email to the boss.
        senses: { play: to make music or start a recording }
      - After an hour, their arms ache and the meeting is gone.
      - text: The neighbors, of course, may need a hobby of their own.
        senses: { course: used after "of" to say yes strongly or show that something is no surprise }
  - day: 2
    title: Asleep on the train
    perspective: culture
    names: [Tokyo, Japan, inemuri]
    keyPhrases: [fall asleep, worn out, feel guilty, day off, take a break]
    sentences:
      - text: On an evening train in Tokyo, half the passengers in one row have their eyes shut.
        senses:
          half: being one of two equal parts of
          shut: closed
      - A man in a dark suit is slowly leaning toward a stranger's shoulder.
      - text: Just before his station, he wakes, stands up and walks out.
        senses: { Just: exactly }
      - text: The Japanese have a word, "inemuri," for sleeping while you are officially doing something else.
        spokenText: The Japanese have a word, "ee-neh-moo-ree," for sleeping while you are officially doing something else.
        senses: { Japanese: from or connected with Japan }
      - text: People fall asleep in class, in cafes and sometimes in meetings.
        senses: { fall: to pass into a new state }
      - text: Often, nobody minds very much.
        senses: { minds: to be annoyed or worried by something }
      - text: If you are worn out, people suppose that you have been working hard.
        senses: { hard: with a lot of effort or force }
      - text: There are rules, however.
        senses: { rules: an instruction that says what you must or must not do }
      - text: You should stay sitting up and look ready to return at any moment.
        senses:
          stay: to continue to be a certain way
          look: to seem
      - It also helps to be the boss.
      - Visitors sometimes think that they have found a country that really understands rest.
      - But in international surveys, people in Japan get less sleep than almost anyone else.
      - text: Many workers say that they feel guilty about taking a day off, because their colleagues will have more to do.
        senses: { taking: to do the action named by the next noun }
      - text: So the short sleep is forgiven because it looks like an accident.
        senses:
          looks: to seem
          accident: something that happens by chance
      - text: Plenty of us follow the same rule without knowing it.
        senses: { follow: to do what a rule or piece of advice says }
      - text: We will not choose to take a break, so we wait until the body takes one for us.
        senses:
          take: to do the action named by the next noun
          takes: to do the action named by the next noun
  - day: 3
    title: A country without Sundays
    perspective: history
    names: [Soviet Union]
    keyPhrases: [a waste of time, worn out, slow down, day off, set aside]
    sentences:
      - In 1929, workers in the Soviet Union were given a new calendar in five colors.
      - The government had decided that Sunday was a waste of time.
      - text: Why should expensive machines stand still just because people were worn out?
        senses: { still: not moving }
      - Under the new plan, each worker belonged to one color group.
      - Every day, one group stayed home while the other four worked.
      - The factories never had to slow down.
      - On paper, it was a good deal for the workers too.
      - They now had one day off in every five, instead of one in seven.
      - But people soon began to complain.
      - A husband might be green while his wife was red.
      - He sat at home in an empty room, with his children at school and his friends at work.
      - The machines suffered as well, since there was no quiet time to repair them.
      - text: After two years, the plan was mostly dropped, and in 1940 Sunday came back.
        senses: { dropped: to stop doing or planning something }
      - The planners had counted the hours correctly, but they had forgotten why we set aside the same day for everyone.
      - Today many of us choose our own hours and are proud of it.
      - text: Then we try to find one evening when four friends are all free.
        senses: { free: not busy or not being used }
  - day: 4
    title: Ideas in the shower
    perspective: psychology
    keyPhrases: [switch off, take a break, a waste of time, set aside]
    sentences:
      - All afternoon, you try to remember the name of your first music teacher.
      - It arrives the next morning, when your hair is full of soap.
      - text: Most people know this experience, and scientists take it seriously.
        senses:
          experience: something that happens to you
          take: to understand or think of something in a certain way
      - text: When they began taking pictures of the working brain, they asked people to lie still between tasks.
        senses:
          taking: to do the action named by the next noun
          still: not moving
      - They did not expect to see much during those minutes.
      - To their surprise, some areas became more active when there was nothing to do.
      - The brain, it turns out, does not simply go dark when we switch off.
      - text: It wanders through old memories, imagines the future and thinks about other people.
        senses: { future: the time that has not come yet }
      - text: Along the way, it sometimes finds what we were looking for.
        senses: { way: a route }
      - text: In many experiments, people who take a break from a puzzle do better than people who keep going.
        senses:
          take: to do the action named by the next noun
          keep: to continue doing something
      - text: "There is one condition: you have to work on the problem first."
        senses:
          condition: something that must be true before another thing can happen
          first: before anything else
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
      - text: Nobody counts steps, and it would be hard to call it exercise.
        senses:
          call: to give someone or something a name or description
          exercise: activity that keeps your body strong and healthy
      - If you try to move quickly, a baby carriage or somebody's uncle will force you to slow down.
      - People stop to admire a new dog, buy ice cream and see who is walking with whom.
      - It puts a clear line between work and dinner, and it helps the whole town to switch off.
      - Many of us save all our rest for a day off or two weeks in August.
      - text: Here it comes daily, in small amounts, like bread.
        senses:
          comes: to happen
          daily: Every day.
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
      - text: At that time, many factory workers had it even worse.
        senses: { even: used to make a comparison stronger }
      - text: They could hardly take a break, and at home they ate and fell asleep.
        senses:
          take: to do the action named by the next noun
          fell: to pass into a new state
      - text: Some employers warned that free time would only lead to drinking.
        spokenText: Some employers warned that free time would only leed to drinking.
        senses:
          free: not busy or not being used
          lead: to go toward a place or result
          drinking: to have beer
      - text: But the city was growing fast and needed builders, so the men won, with no loss of pay.
        senses: { pay: the money you get for your work }
      - text: "Their movement had a simple sign: the number eight, written three times."
        senses:
          movement: a group of people working for the same change in society
          times: one occasion when something happens
      - Eight hours were for work, and eight were for sleep.
      - text: The last eight were set aside for anything a person liked.
        senses: { last: coming after all the others }
      - Workers in America later sang about the same idea.
      - They wanted to feel the sunshine and smell the flowers, their song said.
      - Today we often defend rest by saying that it helps us to work better.
      - The people who sang that song were asking for something bigger.
      - text: They believed that a third of the day belonged to them, and that they did not have to explain what it was for.
        senses: { third: one of three equal parts }
  - day: 7
    title: A lesson from the cat
    perspective: reflection
    names: [Melbourne]
    keyPhrases: [day off, feel guilty, slow down, fall asleep, take a break, a waste of time]
    sentences:
      - Last month I had a day off, and I made a list for it.
      - text: I would run, cook, call the bank and finally learn to relax.
        senses:
          cook: to prepare food with heat
          call: to phone someone
      - At ten o'clock, I sat down on the floor to tie my running shoes.
      - text: The cat was lying there in a square of sunlight.
        senses: { square: a shape with four equal sides and four equal corners }
      - She had done nothing to earn it, and she did not seem to feel guilty.
      - text: I lay down beside her, just to see what the ceiling looked like.
        senses: { looked: to seem }
      - text: Somebody downstairs was practicing the piano and making the same mistake each time.
        senses: { time: one occasion when something happens }
      - text: I felt my breathing slow down.
        senses: { slow: to become or make something less fast }
      - text: I did not fall asleep, and I had no brilliant ideas.
        senses: { fall: to pass into a new state }
      - When the sunlight moved, we both moved with it.
      - text: I had always thought that I would take a break when everything was finished.
        senses: { take: to do the action named by the next noun }
      - But everything is never finished, as the stone workers of Melbourne knew.
      - text: They went home at the end of the day with the wall half built.
        senses: { half: partly }
      - That evening, my sister called and asked what I had done.
      - I told her, and she said that it sounded like a waste of time.
      - Then she was quiet for a moment, and asked if she could borrow the cat.
