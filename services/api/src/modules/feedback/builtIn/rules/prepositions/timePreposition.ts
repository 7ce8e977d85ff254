import { definePatternRule } from '../defineRule';

/** "In Monday", "on 2019", "in 7 o'clock". The guards leave out prepositions that belong to a verb. */
export const timePreposition = definePatternRule(
  'timePreposition',
  `
  !@come|@check|@hand|@be|@move|@look|@get|interested|it|@sleep|@stay [in|at] <Name.weekday> !'s|school|class|newspapers => on
  !@look|@decide|@agree|@depend|@focus|@start|based|@work|@stop [on|at] <Name.month> $|and|with|because|but|last|i|we => in
  born|@move|@graduate|married|here|there|<Name>|^|school|university [on|at] <Number.year> !<Noun>|<Name> => in
  [in|at] <Name.month> <Adjective.ordinal> => on
  !@come|@check|@decide|@agree [in|on] <Number.clock> o'clock|a.m.|p.m.|pm !<Noun> => at
  !@look [at|on] the morning|afternoon|evening $|i|we|and|he|she|they|with => in
  [in|on] night|noon|midnight $|i|we|and|he|she|they|with => at
  [in] the weekend|weekends $|i|we|and|he|she|they|with => on
  [in] weekends $|i|we|and|he|she|they|with => on
  [in|on] weekend $|i|we|and|he|she|they|with => on the
  !interested [in] my|his|her birthday $|i|we|and|he|she|they|last => on
  [in] the age of <Number> => at
  @get|@wake up [in|on] <Number.clock> $|every|and => at
  [in|on] the same time $|i|we|and|he|she|they|it => at
  !@look [at|on] summer|winter|spring|autumn $|i|we|and|it|because => in
  [in|at] <Name.month> !<Number.year> <Number> => on
  i|we|you must|should|will finish|submit|return|send|pay <Object> [until|till] <Name.weekday>|tomorrow|next => by
  `,
);

/** "Since two years", "for 2019". */
export const sinceOrFor = definePatternRule(
  'sinceOrFor',
  `
  [since] <Number>|many|several|a <Adjective>|few? @year|@month|@week|@day|@hour|@minute !ago|old|before|after|of => for
  [since] a long time !ago => for
  @live|@work|@study|@stay|@wait|@sleep|there|here|<Name> [during] <Number>|many|several years|months|weeks|days|hours|minutes !of => for
  @live|@work|@study|@stay|@wait|@sleep|there|here [during] a|an year|month|week|hour $ => for
  @have <Adverb>? been? <Verb> here|there|<Name>|<PrepositionalPhrase>? [from] <Number.year> $ => since
  `,
);
