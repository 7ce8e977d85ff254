import { definePatternRule } from '../defineRule';

/** "In the Japan", "play the football", "by the bus". */
export const extraArticle = definePatternRule(
  'extraArticle',
  `
  in|to|from|@visit|@love|@like [the] <Name.place> $|<Preposition>|and|last|next|when|because !of => 
  @speak|@study|@learn|@teach [the] <Name.language> $|and|at|in|every|very|well|because|with|for =>
  @play [the|a] football|soccer|tennis|basketball|volleyball|badminton|baseball|golf|chess !<Noun> =>
  @go|@travel|@come|@commute <PrepositionalPhrase>|there|home? by [the|a] bus|car|train|plane|taxi|bike|subway $|every|to|with|because =>
  @have|@eat [a] breakfast|lunch|dinner $|at|with|in|every|together|and =>
  @go|@get to [the] bed|work $|at|early|late|by|every|very|now|today|tomorrow =>
  @stay|@be at [the] home $|and|with|all|on =>
  [a|an|the] my|your|his|our|their|every|each|another <Noun>|<Adjective> =>
  ^|that|but|because|and [the] most people|of !all =>
  from|since [the] childhood $ =>
  throughout [the] history !of =>
  @love|@enjoy|in|with|@protect|to [the] nature $|and|because =>
  @go [the] shopping|swimming|fishing|camping $|with|on|every =>
  i|he|she @have [a] long|short|curly|straight <Adjective.colour>? hair $|and =>
  [a|an] some|any|many <Noun> =>
  the key to [a] success|happiness $ =>
  @be [a] good|bad|important|useful|difficult|easy for|to <Determiner>|<Pronoun>|<Noun.plural>|<Verb> =>
  `,
);
