title: A reference for Mr. Osei
cover: a-reference-for-mr-osei
free: false
names: [Kwame Osei, Kwame, Osei, Rotterdam]
sentences:
  - text: You have asked me to list the major achievements of Kwame Osei, who has run our shipping department for seven years.
    spokenText: You have asked me to list the major achievements of Kwah-may Osei, who has run our shipping department for seven years.
    senses: { run: to be in charge of a business or activity }
  - This puts me in an awkward position, as I cannot recall anything happening during that time.
  - text: Allow me to put that in context.
    senses: { put: to say something in a certain way }
  - His predecessor was widely regarded as a hero.
  - text: She was forever rising to the occasion, chartering planes at midnight and rescuing orders from the brink of disaster.
    senses: { forever: very often }
  - We gave her two awards.
  - text: It occurred to none of us to ask why there were so many occasions to rise to.
    senses: { occurred: to come into your mind }
  - text: Since Kwame took over, the department has been profoundly uneventful.
    spokenText: Since Kwah-may took over, the department has been profoundly uneventful.
  - text: When a strike closed the port of Rotterdam, our containers happened to be elsewhere.
    senses: { happened: to do or be something by chance }
  - When our main carrier went out of business, it emerged that he had moved our account a month earlier.
  - He had noticed that their drivers were no longer getting their trucks washed.
  - text: For a long time I put all this down to luck, and his annual bonuses, I am embarrassed to say, reflected that view.
    senses:
      put: to say what caused something
      reflected: to show what something is really like
      view: an opinion or way of thinking
  - Your form also inquires about weaknesses.
  - He is a dismal advocate for himself and will almost certainly interview badly.
  - Asked to describe a crisis he has overcome, he will think for some time and say that he can't.
  - text: He also has a habit of asking, just as a meeting is wrapping up, what we would do if the supplier's warehouse flooded.
    senses: { just: exactly }
  - text: You will find this irritating, and I advise you to answer him.
    senses: { find: to have an opinion about something from your own experience }
  - text: I considered writing a lukewarm letter in the hope of keeping him.
    senses: { lukewarm: showing little interest or excitement }
  - However, he has a track record that deserves a larger stage, and we had ample opportunity to provide one.
  - text: I therefore recommend him without reservation.
    senses: { reservation: a doubt about a plan or idea }
  - If you appoint him, you can look forward to years of wondering what exactly he does.
targetPhrases: [rise to the occasion, take over, go out of business, wrap up, track record, without reservation]
speakingPrompt: Talk about a colleague or classmate whose work goes unnoticed. What would happen without them?
frames:
  - Since ___ took over, ___.
  - This person has a track record of ___.
  - I would recommend ___ without reservation because ___.
writingPrompt: Write one sentence of a reference that describes someone's track record.
