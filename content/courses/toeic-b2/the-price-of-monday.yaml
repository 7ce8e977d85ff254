title: The price of Monday
cover: the-price-of-monday
free: true
names: [Ingrid]
sentences:
  - text: This memo concerns the Monday staff meeting, which has taken place every week for nine years.
    senses: { concerns: to be about something }
  - Last month, Ingrid from accounting asked for approval to buy a ninety-dollar chair.
  - Her request required three signatures and was turned down.
  - During the following Monday's meeting, having nothing else to do, she worked out what the meeting itself was costing.
  - text: Taking everyone's salary into account, it came to roughly fourteen chairs an hour.
    senses: { came: to reach a total }
  - Nobody had ever signed anything.
  - I have since tried to discover why the meeting was set up in the first place.
  - text: It appears that it was created to plan our move to this building.
    senses: { appears: to seem }
  - I think we can agree that the move has been a success.
  - As of next week, therefore, the meeting is canceled.
  - text: Anyone who wishes to hold another must send out an agenda in advance, stating what decision needs to be made.
    senses:
      wishes: to want something to be true or to happen
      hold: to have a meeting or event
  - If there is no decision, please write an email.
  - text: If you find yourself in a meeting that does not concern you, you may leave without pretending to have a phone call.
    senses:
      find: to notice that you are in a place or situation without planning it
      concern: to be about something
  - text: Several of you have mentioned that Monday was your only chance to catch up with other departments.
    senses: { only: with no others of the same kind }
  - That is a reasonable point, so coffee and pastries will still be served at nine.
  - Ingrid will be there, in her new chair.
targetPhrases: [take place, turn down, work out, in the first place, in advance, catch up with]
speakingPrompt: Which routine at your work or school wastes the most time? What would you do instead?
frames:
  - Every week, ___ takes place, even though ___.
  - I am not sure why we ___ in the first place.
  - It would help to know ___ in advance.
writingPrompt: Write one sentence asking colleagues to do something in advance.
