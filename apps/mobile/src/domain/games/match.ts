import { joinCloze } from './cloze';
import type { GameWord } from './GameWord';
import { shuffleItems } from './random';
import { QUESTION_COUNT, type Round, type RoundInput } from './Round';
import { selectDistinctWords } from './synonyms';

const MIN_PAIR_COUNT = 2;
const MAX_USAGE_COUNT = 2;

export interface MatchRound extends Round {
  /** The same words, in the initial order of their meanings. */
  meaningOrder: readonly GameWord[];
}

export function buildMatchRound(input: RoundInput): MatchRound | null {
  const words = selectDistinctWords(input.words, QUESTION_COUNT);
  if (words.length < MIN_PAIR_COUNT) return null;
  // Each row takes the meaning of the next word in a random cycle, so no meaning starts beside its word.
  const cycle = shuffleItems(words, input.random);
  const meaningOrder = words.flatMap((word) => cycle[(cycle.indexOf(word) + 1) % cycle.length] ?? []);
  return { words, meaningOrder };
}

/** Returns the order of the meanings once each of `matchedWords` has swapped its meaning into its own row. */
export function arrangeMeanings(round: MatchRound, matchedWords: readonly GameWord[]): GameWord[] {
  const meanings = [...round.meaningOrder];
  for (const word of matchedWords) {
    const rowIndex = round.words.indexOf(word);
    meanings[meanings.indexOf(word)] = meanings[rowIndex] ?? word;
    meanings[rowIndex] = word;
  }
  return meanings;
}

/** Returns the context that a hint gives for `word`: its collocations, or else its sentence. */
export function listUsages({ sense, sentence }: GameWord): string[] {
  if (sense.collocations.length > 0) return sense.collocations.slice(0, MAX_USAGE_COUNT);
  return sentence ? [joinCloze(sentence)] : [];
}
