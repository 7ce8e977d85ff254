import { definePatternRule } from '../defineRule';

/** "A friend which lives here", "everything what I need". */
export const relativePronoun = definePatternRule(
  'relativePronoun',
  `
  !of|for|with|to @person|@friend|@man|@woman|@teacher|@student|@child|@user|@girl|@boy|someone|@sister|@brother [<which>] <VerbPhrase> => who
  everything|anything|something [what] i|you|he|she|we|they|<Auxiliary> => that
  !at|us|them|you|of|after all [what] i|you|he|she|we|they => that
  @be the|a|an <Adjective>? @thing|@book|@movie|@film|@food|@place|@song|@gift [what] i|you|he|she|we|they|my => that
  `,
);
