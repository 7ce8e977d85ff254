question: Why do we put things off?
cover: week-procrastination
days:
  - day: 1
    title: A very clean oven
    perspective: psychology
    keyPhrases: [end up, put off, in the long run, feel like]
    sentences:
      - The tax form has been on the kitchen table since Monday.
      - text: On Saturday morning you sit down, pick up a pen and notice that the oven is dirty.
        senses:
          pick: to take something with your fingers
          notice: to see or become aware of something
      - You have never cared about the oven before.
      - Somehow you end up cleaning it for two hours.
      - text: Nobody could call you lazy, because your arms hurt and your shirt is wet.
        senses:
          call: to give someone or something a name or description
          hurt: to feel painful
      - text: So why did you put off a job that you could do sitting down?
        senses: { job: a task that has to be done }
      - Many psychologists think the answer is in our moods.
      - text: The form makes you feel bored, and maybe a little stupid.
        senses: { makes: to cause someone to feel }
      - It might also tell you that you owe money.
      - When you turn away from it, those feelings disappear at once.
      - Your brain enjoys the relief and remembers how it got there.
      - text: Next time, it will suggest the oven even sooner.
        senses:
          time: one occasion when something happens
          even: used to make a comparison stronger
      - text: In the long run, of course, this is a bad deal.
        senses: { course: used after "of" to say yes strongly or show that something is no surprise }
      - The form is still there on Sunday, and now you feel guilty too.
      - It can help to ask which feeling you are trying to avoid.
      - You will probably never feel like doing your taxes.
      - text: But you can be bored and nervous and still hold a pen.
        senses: { still: even so }
  - day: 2
    title: How soon is now?
    perspective: culture
    names: [Mexico City, South Africa, Ahorita]
    keyPhrases: [end up, get around to, put off, feel like, at the last minute]
    sentences:
      - text: A visitor in Mexico City tells the hotel owner that her shower is broken.
        lemmas: { broken: broken }
        senses: { broken: in pieces }
      - text: 'He smiles and answers with one word: "Ahorita."'
        spokenText: 'He smiles and answers with one word: "ah-oh-rita."'
        senses: { answers: to reply to a question }
      - text: Her dictionary says that this means "right now," so she goes upstairs and waits.
        senses: { right: exactly or immediately }
      - She ends up washing her hair in the sink.
      - text: The owner was not lying to her.
        senses: { lying: to say something that you know is not true }
      - Depending on the voice and the situation, the word can mean in a moment, later today or never.
      - A local guest would understand and go out for lunch.
      - English has the same kind of trap.
      - In South Africa, a person who promises to call you "just now" will call when he gets around to it.
      - An American who says "We should have lunch sometime" may have no plans to eat with you at all.
      - These expressions survive because they are useful.
      - text: They let us put off a job without saying no to a person.
        senses: { job: a task that has to be done }
      - text: We may not feel like helping today, but we still want to be friends tomorrow.
        senses: { still: even so }
      - text: The trouble begins when one side hears a promise and learns the truth at the last minute.
        senses:
          side: opinions in an argument
          last: coming after all the others
      - So if the shower really matters, smile back and ask, "Before or after dinner?"
  - day: 3
    title: The writer with no clothes
    perspective: history
    names: [Victor Hugo, Paris, Notre Dame]
    keyPhrases: [put off, run out of, feel like, get started, stick to]
    sentences:
      - In the fall of 1830, Victor Hugo locked away his own clothes.
      - He had promised his publisher a novel about old Paris, and it was more than a year late.
      - text: He had put off the book again and again while he wrote plays and saw his friends.
        senses:
          plays: a story that actors perform in a theater
          saw: to meet or visit someone
      - Now the publisher had run out of patience.
      - text: If Hugo missed the new date, he would have to pay a large fine.
        senses: { fine: money that you must pay for breaking a rule }
      - text: His wife later described what he did next.
        senses: { next: Right after this. }
      - He bought a bottle of ink and a huge piece of gray wool clothing that covered him from neck to toe.
      - It was warm enough for writing, but no gentleman could wear it in the street.
      - When he felt like going out, he had nothing to put on.
      - So he sat down at his desk and got started.
      - text: He stuck to his plan through the winter, stopping mainly to eat and sleep.
        senses: { sleep: to rest with your eyes closed and your mind not awake }
      - text: By the middle of January, he had finished his famous story of Notre Dame.
        spokenText: By the middle of January, he had finished his famous story of Notre Dom.
      - text: Hugo knew himself well enough not to trust his own promises.
        senses: { knew: to be familiar with a person or place }
      - text: He made one hard decision on a strong day, and the lock did the rest.
        senses: { rest: the part that is left }
  - day: 4
    title: It will only take an hour
    perspective: psychology
    names: [Canada]
    keyPhrases: [end up, run out of, get started, at the last minute, stick to]
    sentences:
      - In the 1990s, researchers in Canada asked some university students a simple question.
      - text: When would they finish their big final paper?
        senses: { paper: a piece of writing about a subject that you have studied }
      - text: On average, the students said that they needed about thirty-four days.
        senses: { average: the result of adding amounts and dividing by how many there are }
      - text: Then they were asked to imagine that everything went as badly as possible.
        senses: { went: to happen in a certain way }
      - text: In that case, they said, it might take forty-nine.
        senses: { take: to need an amount of time or effort }
      - text: They ended up taking about fifty-five.
        senses: { taking: to need an amount of time or effort }
      - Real life was slower than the worst thing they could imagine.
      - Most of us make the same mistake.
      - text: When we plan, we picture a clear desk and a quiet afternoon.
        senses: { clear: with no clouds }
      - text: Nobody in this picture catches a cold, and the printer never runs out of paper.
        senses:
          catches: to get an illness
          cold: a common illness that makes you cough and sneeze
      - text: The job looks small, so there seems to be no reason to get started today.
        senses:
          job: a task that has to be done
          looks: to seem
      - text: Then we do it all at the last minute and feel surprised, just as we did last time.
        lemmas: { surprised: surprised }
        senses:
          surprised: feeling that something is not what you expected
          just: exactly
          time: one occasion when something happens
      - Strangely, we are much more realistic about other people.
      - You know perfectly well that your brother will not paint his kitchen in one weekend.
      - So try treating yourself like your brother.
      - text: Ask how long a similar job took before, write down that number and stick to it.
        senses:
          long: for a lot of time
          job: a task that has to be done
          took: to need an amount of time or effort
  - day: 5
    title: The pile beside the bed
    perspective: culture
    names: [Japan, Umberto Eco, Milan, tsundoku]
    keyPhrases: [get around to, put off, feel like, in the long run, run out of]
    sentences:
      - There are six books beside my bed, and I have finished none of them.
      - text: The one at the bottom has moved with me to three different apartments.
        senses: { moved: to go to live or work in a different place }
      - I am sure that I will get around to it soon.
      - 'In Japan, there is a word for this habit: "tsundoku."'
      - text: It means buying books and leaving them in a pile, unread.
        senses: { leaving: to let something stay in a place or state }
      - text: The word is more than a century old, and people usually say it with a smile.
        senses: { old: of a certain age }
      - text: It describes a small weakness, like eating too much cake.
        senses: { like: similar to }
      - text: The Italian writer Umberto Eco did not think it was a weakness at all.
        spokenText: The Italian writer Umberto Echo did not think it was a weakness at all.
      - He kept about thirty thousand books in his home in Milan.
      - Visitors often asked if he had finished them all, and he thought they had missed the point.
      - For him, a library was a tool for finding out what he did not know yet.
      - Perhaps some things are safe to put off.
      - An unpaid bill gets worse every week, but a novel can wait until you feel like opening it.
      - In the long run, the pile may even be a comfort.
      - You will never run out of things to discover.
  - day: 6
    title: The horse that never stood
    perspective: history
    names: [Leonardo da Vinci, Leonardo, Milan, France, Mona Lisa]
    keyPhrases: [get started, stick to, get around to, end up, in the long run]
    sentences:
      - text: In 1493, the people of Milan came to look at a horse as tall as a house.
        spokenText: In fourteen ninety-three, the people of Milan came to look at a horse as tall as a house.
      - text: It was only a clay model, but Leonardo da Vinci planned to make the real one in bronze.
        spokenText: It was only a clay model, but Leonardo da Vin-chee planned to make the real one in bronze.
        senses: { model: a small copy of something }
      - text: He had first offered to do the job about ten years earlier.
        senses: { job: a task that has to be done }
      - Before he could get started, he wanted to understand horses.
      - He measured their legs, drew their muscles and filled page after page with notes.
      - text: He also studied water, designed machines and organized parties for the court.
        senses: { court: a king or queen's home and the people who live and work there }
      - text: He could never stick to one subject for long.
        senses:
          subject: the thing that is being talked or written about
          long: for a lot of time
      - text: Meanwhile, about seventy tons of metal sat waiting for him.
        senses: { sat: to stay in one place without being moved or used }
      - text: Before he got around to using it, war came, and the bronze was sent away to make guns.
        senses: { came: to happen }
      - text: Later, French soldiers entered the city and shot arrows at the clay horse for practice.
        lemmas: { Later: later }
      - text: It is easy to call this a warning.
        senses: { call: to give someone or something a name or description }
      - text: Yet the same slow man kept one small portrait for years, adding a little paint now and then.
        senses: { little: a small amount of }
      - The customer never received it, and it ended up in France.
      - We know it as the Mona Lisa.
      - In the long run, one habit cost us a horse and gave us that smile.
  - day: 7
    title: The first five minutes
    perspective: reflection
    names: [Hugo, Leonardo]
    keyPhrases: [put off, get around to, run out of, get started, stick to, end up, at the last minute]
    sentences:
      - For eight months, I owed my aunt a letter.
      - She had sent me a sweater that she made herself, and I wanted to thank her properly.
      - After a week, a short note no longer seemed enough.
      - After a month, I needed two pages and a good excuse.
      - The longer I put it off, the better the letter had to be.
      - By summer, only a great poet could have written it.
      - text: I finally got around to it at a bus stop, on a cheap postcard.
        senses: { stop: a place where a bus or train lets people on and off }
      - I wrote four sentences and ran out of space.
      - text: She keeps that card on her fridge.
        senses: { card: a folded piece of stiff paper with a picture and a message }
      - text: I think of it whenever a job starts to grow in my mind.
        senses: { job: a task that has to be done }
      - Few of us can lock away our clothes like Hugo, and few of us have Leonardo's excuse.
      - text: But anyone can make a job smaller.
        senses:
          make: to cause someone to feel
          job: a task that has to be done
      - These days, I promise myself five minutes of bad work, just to get started.
      - It is an easy promise to stick to, and I often end up working for an hour.
      - text: I still do plenty of things at the last minute.
        senses: { last: coming after all the others }
      - text: But when another sweater arrived this winter, I wrote the card before I tried it on.
        senses: { card: a folded piece of stiff paper with a picture and a message }
