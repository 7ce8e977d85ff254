import { definePatternRule } from '../defineRule';

/** "My mother she is a nurse". */
export const repeatedSubject = definePatternRule(
  'repeatedSubject',
  `
  ^ my|our <Nominal.person> [he|she] <Auxiliary>|<Verb>|<Adverb.frequency> =>
  ^ my|our parents|friends|children|grandparents [they] <Auxiliary>|<Verb>|<Adverb.frequency> =>
  ^ my|our hometown|city|country|house|room|job|school [it] is|was|has =>
  `,
);
