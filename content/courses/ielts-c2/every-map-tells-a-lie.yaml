title: Every map tells a lie
cover: every-map-tells-a-lie
free: false
names: [Mercator, Greenland, Africa, London]
sentences:
  - text: Anyone who has tried to flatten an orange peel has grasped the central predicament of cartography.
    senses: { orange: a round }
  - text: A sphere cannot be transferred to a page without being stretched or torn, so the mapmaker's only choice is which falsehood to commit.
    senses:
      only: with no others of the same kind
      commit: to do something wrong or illegal
  - text: Mercator, whose concern was navigation, preserved angles at the cost of area.
    senses:
      concern: something that matters to you or is your job to think about
      area: the size of a flat surface
  - text: As a consequence, generations of schoolchildren have supposed Greenland to be on a par with Africa, which is some fourteen times its size.
    senses: { times: one occasion when something happens }
  - It has become fashionable to infer from such examples that objectivity is a sham.
  - text: Every account of the world leaves something out, the argument runs, and so each is merely somebody's prejudice drawn to scale.
    senses:
      account: a description of something that happened
      leaves: to let something stay in a place or state
      argument: a reason that supports an opinion
      scale: the size of a map or model compared with the real thing
  - The premise is impeccable, but the conclusion does not stand up to scrutiny.
  - Consider the diagram of the London subway, which plays fast and loose with distance and straightens every curve.
  - text: In my first week, I dutifully changed trains twice to reach a station within sight of my starting point.
    senses:
      changed: to leave one train
      point: a particular time or place
  - Yet I had not, strictly speaking, been deceived.
  - text: The diagram undertakes to say what connects with what, and on that score it is scrupulous.
    senses: { undertakes: to promise formally to do something }
  - text: A version that put the stations in the wrong order would be no alternative perspective, and its champions would simply be late.
    senses:
      order: the way things are arranged
      champions: a person who speaks or fights for an idea or a group
  - text: Much the same holds true for news reports, economic models and histories of the nation.
    senses: { models: an example to follow }
  - To complain that they are selective is beside the point, for selection is the service they provide.
  - text: The pertinent questions are what purpose the omissions serve, whether that purpose is declared, and who bears the cost.
    senses: { serve: to be useful for a purpose or to a group of people }
  - text: When colonial surveyors marked inhabited grazing land as empty, the blank space was an instrument of policy, and people were duly removed to make it accurate.
    senses:
      instrument: something that is used to reach an aim
      make: to cause someone to feel
  - text: The maps most liable to mislead us are those so familiar that we take them at face value.
    senses: { take: to understand or think of something in a certain way }
  - text: The remedy is to own several, and to attend closely to where they disagree.
    senses: { attend: to give your care or thought to something }
  - Failing that, one can occasionally come up the stairs and look at the street.
targetPhrases: [on a par with, stand up to scrutiny, play fast and loose with, hold true, beside the point, at face value]
speakingPrompt: Describe a source of information you once trusted completely. Say what it left out, how you noticed and how you judge sources now.
frames:
  - I used to take ___ at face value.
  - The claim that ___ does not stand up to scrutiny.
  - Whether ___ is beside the point, because ___.
writingPrompt: Can news reporting ever be objective? In one sentence, examine one claim that does not stand up to scrutiny.
