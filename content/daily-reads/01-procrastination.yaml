question: Why do we put things off?
cover: week-procrastination
days:
  - day: 1
    title: A very clean oven
    perspective: psychology
    keyPhrases: [end up, put off, in the long run, feel like]
    sentences:
      - The tax form has been on the kitchen table since Monday.
      - On Saturday morning you sit down, pick up a pen and notice that the oven is dirty.
      - You have never cared about the oven before.
      - Somehow you end up cleaning it for two hours.
      - Nobody could call you lazy, because your arms hurt and your shirt is wet.
      - So why did you put off a job that you could do sitting down?
      - Many psychologists think the answer is in our moods.
      - The form makes you feel bored, and maybe a little stupid.
      - It might also tell you that you owe money.
      - When you turn away from it, those feelings disappear at once.
      - Your brain enjoys the relief and remembers how it got there.
      - Next time, it will suggest the oven even sooner.
      - In the long run, of course, this is a bad deal.
      - The form is still there on Sunday, and now you feel guilty too.
      - It can help to ask which feeling you are trying to avoid.
      - You will probably never feel like doing your taxes.
      - But you can be bored and nervous and still hold a pen.
  - day: 2
    title: How soon is now?
    perspective: culture
    names: [Mexico City, South Africa, Ahorita]
    keyPhrases: [end up, get around to, put off, feel like, at the last minute]
    sentences:
      - A visitor in Mexico City tells the hotel owner that her shower is broken.
      - text: 'He smiles and answers with one word: "Ahorita."'
        spokenText: 'He smiles and answers with one word: "ah-oh-rita."'
      - Her dictionary says that this means "right now," so she goes upstairs and waits.
      - She ends up washing her hair in the sink.
      - The owner was not lying to her.
      - Depending on the voice and the situation, the word can mean in a moment, later today or never.
      - A local guest would understand and go out for lunch.
      - English has the same kind of trap.
      - In South Africa, a person who promises to call you "just now" will call when he gets around to it.
      - An American who says "We should have lunch sometime" may have no plans to eat with you at all.
      - These expressions survive because they are useful.
      - They let us put off a job without saying no to a person.
      - We may not feel like helping today, but we still want to be friends tomorrow.
      - The trouble begins when one side hears a promise and learns the truth at the last minute.
      - So if the shower really matters, smile back and ask, "Before or after dinner?"
  - day: 3
    title: The writer with no clothes
    perspective: history
    names: [Victor Hugo, Paris, Notre Dame]
    keyPhrases: [put off, run out of, feel like, get started, stick to]
    sentences:
      - In the fall of 1830, Victor Hugo locked away his own clothes.
      - He had promised his publisher a novel about old Paris, and it was more than a year late.
      - He had put off the book again and again while he wrote plays and saw his friends.
      - Now the publisher had run out of patience.
      - If Hugo missed the new date, he would have to pay a large fine.
      - His wife later described what he did next.
      - He bought a bottle of ink and a huge piece of gray wool clothing that covered him from neck to toe.
      - It was warm enough for writing, but no gentleman could wear it in the street.
      - When he felt like going out, he had nothing to put on.
      - So he sat down at his desk and got started.
      - He stuck to his plan through the winter, stopping mainly to eat and sleep.
      - text: By the middle of January, he had finished his famous story of Notre Dame.
        spokenText: By the middle of January, he had finished his famous story of Notre Dom.
      - Hugo knew himself well enough not to trust his own promises.
      - He made one hard decision on a strong day, and the lock did the rest.
  - day: 4
    title: It will only take an hour
    perspective: psychology
    names: [Canada]
    keyPhrases: [end up, run out of, get started, at the last minute, stick to]
    sentences:
      - In the 1990s, researchers in Canada asked some university students a simple question.
      - When would they finish their big final paper?
      - On average, the students said that they needed about thirty-four days.
      - Then they were asked to imagine that everything went as badly as possible.
      - In that case, they said, it might take forty-nine.
      - They ended up taking about fifty-five.
      - Real life was slower than the worst thing they could imagine.
      - Most of us make the same mistake.
      - When we plan, we picture a clear desk and a quiet afternoon.
      - Nobody in this picture catches a cold, and the printer never runs out of paper.
      - The job looks small, so there seems to be no reason to get started today.
      - Then we do it all at the last minute and feel surprised, just as we did last time.
      - Strangely, we are much more realistic about other people.
      - You know perfectly well that your brother will not paint his kitchen in one weekend.
      - So try treating yourself like your brother.
      - Ask how long a similar job took before, write down that number and stick to it.
  - day: 5
    title: The pile beside the bed
    perspective: culture
    names: [Japan, Umberto Eco, Milan, tsundoku]
    keyPhrases: [get around to, put off, feel like, in the long run, run out of]
    sentences:
      - There are six books beside my bed, and I have finished none of them.
      - The one at the bottom has moved with me to three different apartments.
      - I am sure that I will get around to it soon.
      - 'In Japan, there is a word for this habit: "tsundoku."'
      - It means buying books and leaving them in a pile, unread.
      - The word is more than a century old, and people usually say it with a smile.
      - It describes a small weakness, like eating too much cake.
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
      - He had first offered to do the job about ten years earlier.
      - Before he could get started, he wanted to understand horses.
      - He measured their legs, drew their muscles and filled page after page with notes.
      - He also studied water, designed machines and organized parties for the court.
      - He could never stick to one subject for long.
      - Meanwhile, about seventy tons of metal sat waiting for him.
      - Before he got around to using it, war came, and the bronze was sent away to make guns.
      - text: Later, French soldiers entered the city and shot arrows at the clay horse for practice.
        lemmas: { Later: later }
      - It is easy to call this a warning.
      - Yet the same slow man kept one small portrait for years, adding a little paint now and then.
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
      - I finally got around to it at a bus stop, on a cheap postcard.
      - I wrote four sentences and ran out of space.
      - She keeps that card on her fridge.
      - I think of it whenever a job starts to grow in my mind.
      - Few of us can lock away our clothes like Hugo, and few of us have Leonardo's excuse.
      - But anyone can make a job smaller.
      - These days, I promise myself five minutes of bad work, just to get started.
      - It is an easy promise to stick to, and I often end up working for an hour.
      - I still do plenty of things at the last minute.
      - But when another sweater arrived this winter, I wrote the card before I tried it on.
