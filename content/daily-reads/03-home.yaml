question: What makes a place home?
cover: week-home
days:
  - day: 1
    title: The first night
    perspective: psychology
    keyPhrases: [move in, next door, little by little, get used to, feel at home]
    sentences:
      - text: On the day you move in, the new apartment seems perfect.
        senses: { move: to go to live or work in a different place }
      - Then you turn off the light.
      - The fridge makes a noise like a small truck, and someone next door is moving a chair.
      - At three in the morning, you are still looking at the ceiling.
      - Sleep scientists know this problem well.
      - text: People sleep so badly on their first night in a laboratory that researchers often ignore the results.
        senses: { sleep: to rest with your eyes closed and your mind not awake }
      - text: In a strange place, part of the brain seems to stay on guard.
        senses:
          stay: to continue to be a certain way
          guard: a state of watching carefully for danger
      - It does not know yet which sounds are safe, so it reports all of them.
      - text: Little by little, you get used to the fridge.
        spokenText: Little by little, you get yoost to the fridge.
        senses: { Little: a small amount. }
      - text: Your hand learns where the light switch is, and your feet learn the way to the bathroom.
        senses:
          light: the brightness that lets you see
          way: a route
      - text: Even your nose stops paying attention, which is why you can smell every home except your own.
        senses:
          stops: to not continue
          paying: to give something such as attention or respect
      - text: One evening you walk in, drop your keys and notice nothing at all.
        senses:
          drop: to let something fall
          notice: to see or become aware of something
      - text: We spend a lot of money on making our rooms interesting to look at.
        senses: { making: to cause someone to feel }
      - Yet we only feel at home when we can stop looking.
      - Then a guest comes to stay and asks, over breakfast, how you can sleep with that terrible fridge.
  - day: 2
    title: A house that travels
    perspective: culture
    names: [Mongolia, ger]
    keyPhrases: [leave behind, get used to, grow up, next door, feel at home]
    sentences:
      - On the grasslands of Mongolia, a family can take down its house in about an hour.
      - text: The wooden walls fold up, and the thick wool covers go onto a truck or a few camels.
        senses: { covers: the outside part of a book }
      - text: The family leaves behind only a pale circle in the grass.
        senses: { leaves: to let something stay in a place or state }
      - text: Their animals need fresh land, so they may move several times a year.
        senses:
          move: to go to live or work in a different place
          times: one occasion when something happens
      - To a city person, this sounds exhausting.
      - text: How could anyone get used to a new address every season?
        spokenText: How could anyone get yoost to a new address every season?
      - text: The answer is inside the round tent, which is called a "ger."
        spokenText: The answer is inside the round tent, which is called a "gair."
        senses: { called: to give someone or something a name or description }
      - By tradition, the door faces south and the stove stands in the center.
      - The kitchen things go on the east side, and the saddles go on the west.
      - The north is for honored guests and the family's most precious objects.
      - text: When the tent goes up again, everything returns to exactly the same position.
        senses: { returns: to go or come back }
      - A child who grows up here can wake in a new valley and find her boots without opening her eyes.
      - The family next door may be an hour's ride away, but she will feel at home in their tent too.
      - text: In a way, she has never moved.
        senses: { moved: to go to live or work in a different place }
      - Only the view from the door has changed.
  - day: 3
    title: The first front doors
    perspective: history
    names: [Turkey]
    keyPhrases: [next door, settle down, get used to, grow up, little by little, put down roots]
    sentences:
      - Nine thousand years ago, in what is now Turkey, people came home through the roof.
      - Their town had almost no streets.
      - text: Each mud house stood right against the one next door, so neighbors walked across the top and climbed down a ladder.
        senses: { top: the highest part of something }
      - The same hole let the people in and the smoke out.
      - Staying in one place was still a fairly new idea.
      - text: For most of history, people had moved with the seasons.
        senses: { moved: to go to live or work in a different place }
      - Then some families began to settle down beside their fields.
      - text: They had to get used to mice, garbage and the same faces every morning.
        spokenText: They had to get yoost to mice, garbage and the same faces every morning.
      - But they clearly cared about their rooms.
      - They swept the floors, covered the walls with fresh white clay and painted them with red patterns.
      - When someone died, the body was often buried under the floor.
      - text: Children grew up sleeping just above the people who came before them.
        senses:
          just: exactly
          came: to happen
      - text: When a house got too old, its owners filled it with earth and built a new one on top.
        senses:
          earth: the soil that plants grow in
          top: the highest part of something
      - text: Little by little, over more than a thousand years, the town became a hill.
        senses: { Little: a small amount. }
      - There was plenty of empty land all around.
      - But these people had put down roots, and no other spot would do.
  - day: 4
    title: The shelf you built yourself
    perspective: psychology
    keyPhrases: [move in, leave behind, feel at home, settle down, put down roots]
    sentences:
      - text: My bookshelf leans a little to the left.
        lemmas: { left: left }
        senses:
          little: slightly
          left: The side opposite the right.
      - text: I built it on the weekend I moved in, and three screws were left over.
        lemmas: { left: left }
        senses:
          moved: to go to live or work in a different place
          left: still there after the rest has gone
      - text: It is the worst piece of furniture I own, and I would never leave it behind.
        senses: { leave: to let something stay in a place or state }
      - Researchers have studied this kind of foolish love.
      - In one experiment, some people put together a plain storage box, while others just examined a finished one.
      - Then everyone was asked how much they would pay to keep it.
      - The builders offered much more, although the boxes were the same.
      - When we work on something, it starts to seem like a part of us.
      - This may be why it is hard to feel at home in a beautiful hotel.
      - Everything there was finished before you arrived, and nothing needs you.
      - Many people treat a rented room in the same way.
      - They keep their pictures in a box, waiting for the day when they finally settle down.
      - text: Five years can pass like that.
        senses: { pass: to go by }
      - But you can put down roots in a place that you do not own.
      - text: Fix the door that sticks, or grow a tomato by the window.
        senses:
          sticks: to join one thing to another
          grow: to plant and care for plants
      - text: It works even if you do it badly.
        senses: { works: to run correctly }
  - day: 5
    title: A taste of somewhere else
    perspective: culture
    names: [Lima, Peru, China, chifa]
    keyPhrases: [leave behind, settle down, grow up, next door, little by little, put down roots]
    sentences:
      - text: In Lima, a family that does not want to cook on Sunday often goes out for Chinese food.
        spokenText: In Leema, a family that does not want to cook on Sunday often goes out for Chinese food.
        senses: { Chinese: from or connected with China }
      - The city has thousands of these restaurants, and their story begins with hungry, homesick men.
      - From 1849, ships brought workers from southern China to Peru.
      - They had left behind their families, and the work was cruel.
      - When their contracts ended, many settled down in the capital and opened tiny kitchens.
      - They wanted to make the dishes that they had grown up with.
      - But some vegetables were impossible to find, so they tried what the market had.
      - text: Local peppers went into the pan with the ginger and soy sauce.
        senses: { peppers: a hollow red }
      - The people next door smelled something good and came to ask about it.
      - text: Little by little, a new kind of cooking appeared, known as "chifa."
        spokenText: Little by little, a new kind of cooking appeared, known as "cheefa."
        senses: { Little: a small amount. }
      - Today its fried rice is one of the country's favorite meals.
      - People who put down roots in a new land often begin in the kitchen, because a recipe weighs nothing.
      - text: And the story keeps going.
        senses: { keeps: to continue doing something }
      - text: When students from Lima go abroad, they try the local Chinese restaurant and come out disappointed.
        spokenText: When students from Leema go abroad, they try the local Chinese restaurant and come out disappointed.
        senses: { Chinese: from or connected with China }
      - It just does not taste like Peru.
  - day: 6
    title: The soldiers' disease
    perspective: history
    names: [Johannes Hofer, Hofer, Europe]
    keyPhrases: [leave behind, grow up, get used to, little by little]
    sentences:
      - text: In 1688, a medical student named Johannes Hofer described a dangerous new illness.
        spokenText: In sixteen eighty-eight, a medical student named Yo-honnus Hofer described a dangerous new illness.
      - His patients could not sleep, refused to eat and sometimes had a fever.
      - text: They were young people who had left their villages behind to work or study.
        senses: { study: to spend time learning about or examining something }
      - text: Hofer joined the Greek words for returning home and for pain, and he called the illness "nostalgia."
        senses:
          home: to or at the place where you live
          called: to give someone or something a name or description
      - It was famous among Swiss soldiers, who fought for kings all over Europe.
      - text: These men had grown up in the mountains and could not get used to life on flat land.
        spokenText: These men had grown up in the mountains and could not get yoost to life on flat land.
      - One doctor blamed the change in air pressure.
      - text: People said that an old song for calling cows could make a whole group of soldiers sick.
        senses:
          calling: to say something in a loud voice
          make: to cause someone to feel
      - text: "The best cure was simple: send the patient home."
        senses:
          patient: a person who gets care from a doctor
          home: to or at the place where you live
      - Hofer wrote about one student who seemed to be dying.
      - The young man began to recover on the road, before he even saw his town.
      - text: Little by little, the word changed its meaning.
        lemmas: { meaning: meaning }
        senses:
          Little: a small amount.
          meaning: the idea that something expresses
      - Today we feel nostalgia for a time, such as a summer when we were ten.
      - In one way, the soldiers were luckier than we are.
      - text: The thing they missed was still there, and they could walk to it.
        senses: { missed: to feel sad because a person or thing is not with you }
  - day: 7
    title: The spare key
    perspective: reflection
    names: [Mongolia]
    keyPhrases: [next door, grow up, settle down, move in, put down roots, feel at home]
    sentences:
      - Last spring, the old man next door knocked and handed me a key.
      - He was going to visit his daughter, and somebody had to water his plants.
      - I almost told him that he had the wrong person.
      - I did not grow up in this city, and I had never planned to settle down here.
      - text: When I moved in, I kept the empty boxes under the bed.
        senses: { moved: to go to live or work in a different place }
      - That was six years ago.
      - text: But I took the key, and on my way to work I started counting.
        senses:
          key: a piece of metal that opens a lock
          way: a route
          work: the place where you do it
      - text: The woman at the bakery reached for my usual bread before I asked.
        senses: { reached: to stretch your arm to touch or take something }
      - The bus driver waited when he saw me running.
      - text: A dog that I know only by sight was pleased to see me.
        senses: { know: to be familiar with a person or place }
      - text: Without meaning to, I had put down roots.
        senses: { meaning: to plan or want to do or say something }
      - I always thought that you chose a home, the way you choose a coat.
      - text: Perhaps it is more like a path across a field, which appears because you keep walking there.
        senses: { keep: to continue doing something }
      - You can feel at home in a tent in Mongolia or in a room with a noisy fridge.
      - The plants survived, and my neighbor told me to keep the key.
      - That weekend, I threw out the boxes.
