import { definePatternRule } from '../defineRule';

/** "I have a friend lives in Paris", "there are many people like football". */
export const missingRelativePronoun = definePatternRule(
  'missingRelativePronoun',
  `
  i|we @have a|an|one <Adjective>? friend|sister|brother|cousin|uncle|aunt|colleague [lives|works|likes|loves|speaks|studies|is|has|can] => who $6
  there are|were many|some|several people|students|tourists|children [like|love|want|live|work|come|go|visit|play|think|use] !me|you|him|her|us|them|that|this|my|<Name> => who $5
  `,
);
