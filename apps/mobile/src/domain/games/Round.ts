import type { DictEntry, Story } from '@mynah/shared';
import type { GameWord } from './GameWord';
import type { Random } from './random';

export const QUESTION_COUNT = 5;

export interface RoundInput {
  /** Saved words, in order of preference. */
  words: readonly GameWord[];
  /** Common words at the learner's level. They serve only as distractors. */
  starterEntries: readonly DictEntry[];
  random: Random;
}

/** A round in progress. It asks about each of `words` once. */
export interface Round {
  words: readonly GameWord[];
  story?: Story;
}
