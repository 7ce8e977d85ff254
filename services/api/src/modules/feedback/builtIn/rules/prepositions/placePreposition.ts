import { definePatternRule } from '../defineRule';

/** "I live at Hanoi", "in the internet", "by foot". */
export const placePreposition = definePatternRule(
  'placePreposition',
  `
  @live|born [at|on] <Name.place> !<Noun>|<Name>|'s => in
  @live [at|on] a|an|the <AdjectiveGroup>? city|town|village|apartment|countryside !<Noun> => in
  @work [on] a|an bank|hospital|office|factory|restaurant|company $ => in
  !interested|@invest|@believe|@interest [in] the internet !<Noun> => on
  !interested|@invest|@work|career|job [in] tv|television|<Name.platform> $|and|every|yesterday|last => on
  [in|at] the first|second|third|fourth|fifth|top|ground|<Adjective.ordinal> floor !<Noun> => on
  @be|@stay|@work|@study|@eat|@cook|@relax [in] home $|and|with|all|on|every|because|today|now => at
  @talk|@speak|@chat [in|at] the phone !<Noun> => on
  @be|@sit|@stand [in] the left|right $|of => on
  @be|people|countries|place|city [on] the world $ => in
  @be|@smile|@stand [on] this|the photo|picture $ => in
  ^ [on] this|the photo|picture ,|i|we|you|there|my => in
  @go|@travel|@come|@commute <PrepositionalPhrase>|there|home? [in|on|with] bus|car|train|plane|airplane|taxi|bike|bicycle|motorbike|subway !<Noun> => by
  [on] the fresh air => in
  city|town|village [on] <Name.place> $ => in
  @be|@go [in] holiday|vacation !<Noun> => on
  @travel [through|with] air $|is|has|and => by
  `,
);
