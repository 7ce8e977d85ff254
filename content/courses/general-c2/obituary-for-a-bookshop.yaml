title: Obituary for a bookshop
cover: obituary-for-a-bookshop
free: true
names: [Lindqvist, Harbor Street]
sentences:
  - Lindqvist's, the secondhand bookshop on Harbor Street, died on Saturday after a long indifference to commerce.
  - text: It was fifty-three, and had been on its last legs since roughly the week it opened.
    senses: { last: coming after all the others }
  - text: It would be customary at this point to blame the internet, but credit should go where it is due.
    senses:
      point: a particular time or place
      credit: praise for something that you did
      due: owed or deserved
  - text: Mr. Lindqvist regarded customers as an interruption and went to great lengths to discourage them.
    senses: { great: very large or important }
  - The opening hours were a matter of conjecture.
  - text: The stock was shelved according to which authors, in his estimation, would have enjoyed one another's company.
    senses: { company: the fact of being with someone }
  - text: Political memoirs were filed under fiction, a joke of which he never tired.
    lemmas: { tired: tire }
    senses: { tired: to lose energy or interest }
  - Nor did finding a book entitle you to buy it.
  - text: At seventeen, I approached the counter with a forbidding volume of philosophy, chosen chiefly to be seen with on buses.
    senses: { volume: a book }
  - He saw through me at a glance.
  - Without a word, he confiscated it, vanished into the gloom and returned with a battered comic novel about a provincial fraud.
  - text: I took umbrage, then took it home, and was halfway through before I recognized myself.
    senses: { home: to or at the place where you live }
  - No recommendation since has been so insulting or so exact.
  - text: The software that now suggests my reading is, by contrast, unfailingly courteous.
    spokenText: The software that now suggests my reeding is, by contrast, unfailingly courteous.
  - text: It studies what I have liked and deferentially proposes more of the same.
    spokenText: It studies what I have liked and deaf-erentially proposes more of the same.
  - It would never presume to think that I might be improved.
  - text: Let us not wax lyrical, however.
    senses: { wax: to begin to speak or write in a certain way }
  - text: The place was damp, the proprietor was frequently wrong, and those of us now wringing our hands had not set foot in it for months.
    senses: { set: to put something in a place }
  - We liked living in the sort of town that had such a shop, and trusted somebody else to pay for the privilege.
  - text: It is survived by its owner and nine thousand books.
    senses: { survived: to live longer than a member of your family }
  - text: A closing sale was held, at which he declined to part with most of them.
    senses:
      held: to have a meeting or event
      declined: to say no politely
targetPhrases: [on its last legs, go to great lengths, take umbrage, wax lyrical, set foot in, part with]
speakingPrompt: Describe a place you loved that no longer exists. Be honest about its faults as well as its charms.
frames:
  - I could wax lyrical about ___, but ___.
  - The last time I set foot in ___, ___.
  - The people there went to great lengths to ___.
writingPrompt: Write one sentence of an affectionate obituary for something of yours that is on its last legs.
