title: Every map tells a lie
cover: every-map-tells-a-lie
free: false
names: [Mercator, Greenland, Africa, London]
sentences:
  - Anyone who has tried to flatten an orange peel has grasped the central predicament of cartography.
  - A sphere cannot be transferred to a page without being stretched or torn, so the mapmaker's only choice is which falsehood to commit.
  - Mercator, whose concern was navigation, preserved angles at the cost of area.
  - As a consequence, generations of schoolchildren have supposed Greenland to be on a par with Africa, which is some fourteen times its size.
  - It has become fashionable to infer from such examples that objectivity is a sham.
  - Every account of the world leaves something out, the argument runs, and so each is merely somebody's prejudice drawn to scale.
  - The premise is impeccable, but the conclusion does not stand up to scrutiny.
  - Consider the diagram of the London subway, which plays fast and loose with distance and straightens every curve.
  - In my first week, I dutifully changed trains twice to reach a station within sight of my starting point.
  - Yet I had not, strictly speaking, been deceived.
  - The diagram undertakes to say what connects with what, and on that score it is scrupulous.
  - A version that put the stations in the wrong order would be no alternative perspective, and its champions would simply be late.
  - Much the same holds true for news reports, economic models and histories of the nation.
  - To complain that they are selective is beside the point, for selection is the service they provide.
  - The pertinent questions are what purpose the omissions serve, whether that purpose is declared, and who bears the cost.
  - When colonial surveyors marked inhabited grazing land as empty, the blank space was an instrument of policy, and people were duly removed to make it accurate.
  - The maps most liable to mislead us are those so familiar that we take them at face value.
  - The remedy is to own several, and to attend closely to where they disagree.
  - Failing that, one can occasionally come up the stairs and look at the street.
targetPhrases: [on a par with, stand up to scrutiny, play fast and loose with, hold true, beside the point, at face value]
speakingPrompt: Describe a source of information you once trusted completely. Say what it left out, how you noticed and how you judge sources now.
frames:
  - I used to take ___ at face value.
  - The claim that ___ does not stand up to scrutiny.
  - Whether ___ is beside the point, because ___.
writingPrompt: Can news reporting ever be objective? In one sentence, examine one claim that does not stand up to scrutiny.
