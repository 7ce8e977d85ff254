import type { Analysis } from '../analyzeSentence';
import type { Word } from '../parser/types';
import { DETERMINER_DOUBTS } from './determinerDoubts';
import { PRONOUN_DOUBTS } from './pronounDoubts';
import { PUNCTUATION_DOUBTS } from './punctuationDoubts';
import { TENSE_DOUBTS } from './tenseDoubts';
import { WORD_DOUBTS } from './wordDoubts';

/** Returns how much `word` adds to the doubt about its sentence. A total of 1 prevents verification. */
type DoubtCheck = (word: Word, analysis: Analysis) => number;

export const DOUBT_CHECKS: readonly DoubtCheck[] = [
  ...WORD_DOUBTS,
  ...DETERMINER_DOUBTS,
  ...PRONOUN_DOUBTS,
  ...PUNCTUATION_DOUBTS,
  ...TENSE_DOUBTS,
];
