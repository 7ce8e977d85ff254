import { definePatternRule } from '../defineRule';

/** "I think, that it is true". A second comma marks an aside, which is right: "It is true, I think, that". */
export const extraComma = definePatternRule(
  'extraComma',
  `
  !,|and <Subject> <Auxiliary>|<Adverb>? @think|@believe|@suppose|@know|@hope|@agree|@feel|@say|@understand [,] that <Clause> =>
  it|i|we @be <Adverb>? obvious|clear|sure|true|important [,] that <Clause> =>
  n't|not know|understand [,] why|how|what|where|if|whether <Clause>|to =>
  ^ because [,] <Subject> <VerbPhrase> =>
  `,
);
