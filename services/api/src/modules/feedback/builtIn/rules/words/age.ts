import { definePatternRule } from '../defineRule';

/** "I have 20 years", "she is 20 years". */
export const age = definePatternRule(
  'age',
  `
  [@have] <Number> years old $|and|but|now|i|my => @be
  ^|and|when i|he|she [@have <Number> years] $|and|i => @be $4 years old
  my <Noun.person> [@have <Number> years] $|and => @be $4 years old
  i|he|she|<Noun.person> @be <Number> [years] $|and|now => years old
  i|he|she|<Noun.person> @be <Number> [year] old $|and|now|but => years
  `,
);
