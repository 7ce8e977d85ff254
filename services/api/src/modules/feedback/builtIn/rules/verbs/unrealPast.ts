import { definePatternRule } from '../defineRule';

/** "I wish I can fly", "if I am you". */
export const unrealPast = definePatternRule(
  'unrealPast',
  `
  i wish i|we [can] !n't|not => could
  i wish i|we [have] <Object> => had
  i wish i [am] => were
  if i [am] you ,|i => were
  if i|we [would have] <Object> ,? i|we would => had
  if i|we|he|she|they|you [would have] <Verb.participle>|been => had
  `,
);
