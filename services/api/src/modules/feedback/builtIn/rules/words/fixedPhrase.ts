import { definePatternRule } from '../defineRule';

/** Set phrases with one word wrong or missing: "in the other hand", "on my opinion". */
export const fixedPhrase = definePatternRule(
  'fixedPhrase',
  `
  ^|but|and [in|at|from|an|by] the other|one hand => on
  ^|but|and [on|in] other hand => on the
  ^|but|and on [another] hand => the other
  ^|but|and|so [on|for|to|by|from|at] my opinion => in
  [according to] my opinion => in
  ^ [according to me] => in my opinion
  ^ [as] conclusion => in
  ^ in [the] conclusion , =>
  ^ [in] the contrary => on
  [in] some|certain extent => to
  [in] nowadays =>
  [for] to <Verb.base> =>
  @go|@come|@travel <PrepositionalPhrase>|there|home? [by walk|feet] => on foot
  ^ [thanks] you|god => thank
  ^ [thank] for => thanks
  for [first] time => the first
  all over [world] => the world
  as [result] ,|of => a result
  for [long] time => a long
  @have [good|great] time $|with|at|in|there|together => a $2
  @have [a] fun $|with|at|in|there|together =>
  @be in [hurry] => a hurry
  @go for [walk] => a walk
  @make|@let me|him|her|us|them|you|people [to] feel|laugh|cry|do|go|think|work|study|be|stay|wait|clean|eat =>
  ^ [how] do you think about|of => what
  ^ [how] do you call this|it|that => what
  [how] does|do|did <Subject> look like => what
  each [others] $ => other
  [every people] => everyone
  [all the] day|night $ => all
  [others] people|countries|things|students|cities|friends !<Verb> => other
  <Number> [hundreds] <Noun> => hundred
  <Number> [thousands] <Noun> => thousand
  <Number> [millions] <Noun> => million
  would|'d like [<Verb.gerund>] => to $3:base
  @spend <NounGroup.duration> [to <Verb.base>] => $4:gerund
  @be worth [to <Verb.base>] => $4:gerund
  had|'d better [to] <Verb.base> =>
  would|'d rather [to] <Verb.base> =>
  @prefer <NounGroup>|<VerbPhrase.gerund> [than] <NounGroup>|<VerbPhrase.gerund> $ => to
  [despite] i|he|she|we|they <VerbPhrase> => although
  [despite] it was|is|rained => although
  [during] i|he|she|we|they <VerbPhrase> => while
  because [of] i|he|she|we|they <VerbPhrase> =>
  ^|and|but i n't|do n't|not like|know|have|want <Object>? [too] $ => either
  @be [so] <Adjective.general> <Noun.countOnly> $|that => such a
  @be [too much] expensive|big|small|hot|cold|difficult|tired|busy|spicy $|for|to|and => too
  my|his|her|our [the] best|most|first|favorite =>
  n't|not @have [some] money|friends|time|brothers|sisters|pets|plans $ => any
  ^ what [means <Pronoun>|<NounGroup>] $ => does $4 mean
  @want [that you] <Verb.base> => you to
  @want [that i] <Verb.base> => me to
  @want [that we] <Verb.base> => us to
  i|we|you|he|she|they will [can] <Verb.base> => be able to
  ^|and i [am|'m] born in|on => was
  ^|and he|she [is] born in|on => was
  @suggest [me to] <Verb.base> => that I
  @suggest|@describe [me|us|him|them <Determiner> <Nominal>] $ => $3 $4 to $2
  @say [me|us|him|them hello|goodbye|sorry] $ => $3 to $2
  @give|@send|@show|@lend [to] me|us|him|them a|an|some <Nominal> $ =>
  @be not|n't [<Adjective.general>] as mine|yours|ours|theirs|hers|me|him => as $3
  @hope you [to] come|enjoy|like|feel|get|have =>
  @feel [myself] very|so|really? tired|happy|sad|good|bad|better|comfortable|lonely|sick $ =>
  ^ i|we|he|she|they @have [ever] <Verb.participle>|been =>
  @ask [a] help|advice $|from|to => for
  @look|@seem|@sound [like] very|so|really? happy|sad|tired|angry|delicious|young|old|nice $ =>
  @take <NounGroup.duration> [by walk|walking] $ => on foot
  [a] same <Noun> $|as|and|with => the
  @suggest [you to] <Verb.base> => that you
  @be [so] fun day|place|person|trip $ => such a
  `,
);
