title: The right to repair
cover: the-right-to-repair
free: false
names: [Hiroshi]
sentences:
  - text: When my toaster stopped working, the manufacturer informed me that a repair would cost twice as much as a replacement.
    senses: { working: to run correctly }
  - Out of pure annoyance, I took it to a volunteer named Hiroshi, who fixes things at our library on Saturdays.
  - text: He needed two minutes to replace the broken spring, and fifty to open the case without destroying it.
    senses:
      spring: a twisted piece of metal that returns to its shape after you press it
      case: a container that protects something
  - text: It is often said that consumers are to blame for electronic waste, since we always want the latest model.
    senses: { waste: things that are thrown away }
  - text: There is some truth in this where phones are concerned.
    senses: { concerned: involved in something or affected by it }
  - However, I have never met anyone who was excited about the latest toaster.
  - text: Most of us throw away household equipment because we have been left with no sensible alternative.
    senses: { left: to let something stay in a place or state }
  - text: Manufacturers claim that sealed products are cheaper and prevent customers from injuring themselves.
    senses: { claim: to say that something is true without proving it }
  - The first point is reasonable, and higher prices would have an impact on poorer families.
  - text: Yet a cheap machine that must be bought three times is hardly a bargain.
    senses: { times: one occasion when something happens }
  - As for safety, we already trust independent mechanics with the brakes of our cars.
  - On balance, I believe companies should be required by law to supply spare parts and instructions for ten years.
  - text: Labels should also state how long a product is expected to last, so that shoppers can take this into account.
    senses:
      long: for a lot of time
      account: thought that you give to a fact when you decide
  - text: Meanwhile, my toaster is working perfectly.
    senses: { working: to run correctly }
  - text: Hiroshi closed it with ordinary screws, for whoever comes next.
    senses:
      comes: to happen
      next: Right after this.
targetPhrases: [it is often said, to blame for, throw away, have an impact on, on balance, spare parts]
speakingPrompt: Describe something of yours that broke. Say what happened, what you did and whether repairs should be easier.
frames:
  - I had to throw away ___ because ___.
  - It is often said that ___, but ___.
  - On balance, I think ___.
writingPrompt: Who is to blame for waste, companies or consumers? Answer in one sentence, beginning "On balance".
