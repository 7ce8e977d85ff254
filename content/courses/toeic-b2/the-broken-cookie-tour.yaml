title: The broken cookie tour
cover: the-broken-cookie-tour
free: false
names: [Bianchi, Wanjiru]
sentences:
  - text: Before we go in, please put on your safety glasses and keep in mind that everything here is hotter than it looks.
    lemmas: { glasses: glasses }
    senses: { looks: to seem }
  - The Bianchi family has been making cookies on this site for seventy years.
  - text: The line on your left runs around the clock and produces four thousand an hour.
    lemmas: { left: left }
    senses:
      left: The side opposite the right.
      runs: continue as planned
  - text: Now, this camera is responsible for quality control.
    senses: { Now: said to get attention or to move to the next step }
  - text: Any cookie that fails to meet our standards is blown off the belt by a jet of air.
    senses:
      meet: to do or give what is needed
      belt: a moving band that carries things or turns part of a machine
      jet: a thin
  - text: For decades, the broken ones were simply thrown away, or so the management believed.
    spokenText: For deck-aids, the broken ones were simply thrown away, or so the management believed.
  - text: In fact, a cleaner named Wanjiru was taking them to her brother, who mixed them into the ice cream he sold.
    spokenText: In fact, a cleaner named Wahn-jeeroo was taking them to her brother, who mixed them into the ice cream he sold.
    lemmas: { cleaner: cleaner }
    senses: { cleaner: a person whose job is to remove dirt from rooms }
  - When the director heard about the lines outside his shop, she was called upstairs.
  - She brought her coat, expecting to be fired.
  - Instead, he asked her how much she thought they should charge.
  - text: Today, broken pieces account for a third of our sales, and we supply ice cream makers in twelve countries.
    lemmas: { broken: broken }
    senses:
      broken: in pieces
      third: one of three equal parts
      sales: the act of selling something
  - text: The only trouble is that our modern equipment hardly ever makes a mistake.
    senses:
      only: with no others of the same kind
      trouble: problems or difficulty
  - text: To keep up with demand, we had to invest in the large blue machine ahead of you.
    senses: { keep: to stay }
  - text: It takes perfect cookies and drops them.
    senses: { drops: to let something fall }
  - text: If you have questions about that, you can ask our sales director at the end.
    senses:
      questions: something that you ask
      sales: the act of selling something
  - She still brings her coat to meetings, for luck.
targetPhrases: [keep in mind, around the clock, responsible for, quality control, account for, invest in]
speakingPrompt: Give a visitor a short tour of the place where you work or study. What would surprise them?
frames:
  - Please keep in mind that ___.
  - This team is responsible for ___.
  - I think we should invest in ___.
writingPrompt: Write one sentence explaining what you are responsible for.
