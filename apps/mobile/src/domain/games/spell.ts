import { deburr } from 'es-toolkit/string';
import { listWords } from '../dictionary/findEntrySpans';
import { countCommonPrefix, countCommonSuffix } from '../review/compareTokens';
import { QUESTION_COUNT, type Round, type RoundInput } from './Round';
import { getAmericanSpelling } from './spellingVariants';

export const HIDDEN_LETTER = '_';

export function buildSpellRound({ words }: RoundInput): Round | null {
  return words.length > 0 ? { words: words.slice(0, QUESTION_COUNT) } : null;
}

/** Removes what cannot be heard: case, accents, hyphens, extra spaces, punctuation and British spellings. */
export function normalizeSpelling(text: string): string {
  return listWords(deburr(text).replace(/-/g, ' ')).map(getAmericanSpelling).join(' ');
}

export function isSpellingCorrect(input: string, headword: string): boolean {
  return normalizeSpelling(input) === normalizeSpelling(headword);
}

/**
 * Returns `headword` with `HIDDEN_LETTER` in place of its letters. Still visible are the first
 * `minPrefixLength` letters, and the start and the end that a wrong `input` has right.
 */
export function maskLetters(headword: string, input: string, minPrefixLength: number): string {
  const expected = [...headword.toLowerCase()];
  const actual = [...input.trim().toLowerCase()];
  const prefixLength = Math.max(countCommonPrefix(expected, actual), minPrefixLength);
  const suffixLength = countCommonSuffix(expected, actual);
  // One letter always stays hidden, even where `input` only adds a letter.
  const hiddenStart = Math.min(prefixLength, expected.length - 1);
  const hiddenEnd = Math.max(expected.length - suffixLength, hiddenStart + 1);
  const hiddenText = headword.slice(hiddenStart, hiddenEnd).replace(/[\p{L}\p{N}]/gu, HIDDEN_LETTER);
  return headword.slice(0, hiddenStart) + hiddenText + headword.slice(hiddenEnd);
}
