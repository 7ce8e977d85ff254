title: Never again in a tent
cover: never-again-in-a-tent
free: true
note: For emphasis, start with a negative or limiting expression such as "never", "no sooner" or "only then". The auxiliary verb then comes before the subject, as it does in a question. The effect is formal or dramatic.
names: [Anouk, Scotland]
sentences:
  - text: Rarely have I been so thoroughly misled as when my friend Anouk described camping in Scotland as restful.
    spokenText: Rarely have I been so thoroughly misled as when my friend Ah-nook described camping in Scotland as restful.
  - text: Little did I know, as we set out under a cloudless sky, that I had already seen the whole of that year's summer.
    senses:
      Little: slightly
      whole: All of something.
  - No sooner had we reached the lake than the wind picked up.
  - text: Not only had Anouk left the instructions at home, but she had also brought the poles of an entirely different tent.
    spokenText: Not only had Ah-nook left the instructions at home, but she had also brought the poles of an entirely different tent.
    senses: { left: to let something stay in a place or state }
  - text: Only after two hours of bitter negotiation did we produce something that could be crawled into.
    senses: { bitter: full of anger and bad feeling }
  - Hardly had we done so when the insects arrived.
  - text: '"Under no circumstances should you touch the sides," Anouk warned, as the rain set in.'
    spokenText: '"Under no circumstances should you touch the sides," Ah-nook warned, as the rain set in.'
  - So narrow was the tent that this ruled out breathing.
  - text: By midnight a modest stream was running through my sleeping bag, and I had begun listing her faults in chronological order.
    senses:
      running: to flow
      faults: something wrong with a machine or a person's character
      order: the way things are arranged
  - Not once did she answer back, which was unlike her.
  - text: At no point, in fact, had she been herself that day, had I only been paying attention.
    senses:
      point: a particular time or place
      paying: to give something such as attention or respect
  - Not until three in the morning did she tell me why we had come.
  - Her father had brought her to this spot every June, and this was the first June without him.
  - He had always been the one who packed the poles.
  - text: Never in my life have I so badly wanted to take back a list.
    senses: { badly: very much }
  - We gave up on sleep and sat outside, wrapped in what remained of our accommodation, while she talked about him.
  - Toward dawn the rain eased off, and a deer came down to drink.
  - text: On no account would I describe the experience as enjoyable, and I told her so on the drive home.
    senses: { home: to or at the place where you live }
  - Nor have I enjoyed any of the six trips since.
  - These days, I pack the poles.
targetPhrases: [little did I know, no sooner, not only, under no circumstances, at no point, on no account]
speakingPrompt: Tell the story of a disastrous trip or event as dramatically as you can.
frames:
  - Little did I know that ___.
  - No sooner had I ___ than ___.
  - Not only did ___, but ___.
  - Under no circumstances would I ___.
writingPrompt: Write one sentence about a bad day, beginning "No sooner" or "Not only".
