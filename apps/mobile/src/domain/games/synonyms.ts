import type { DictEntry, Sense } from '@mynah/shared';
import { intersection } from 'es-toolkit/array';
import { findEntrySpans, listWords } from '../dictionary/findEntrySpans';
import type { GameWord } from './GameWord';

const TRANSLATION_SEPARATOR_PATTERN = /[,;/，；、・]/;
const MIN_SHARED_KEYWORD_COUNT = 2;
const STOP_WORDS = new Set(
  `a about also an and are as at be by can do especially for from has have in into is it not of on one or other
  people person someone something such than that the thing things to used very way when which who with you your`.split(
    /\s+/,
  ),
);

export function listKeywords(text: string): string[] {
  return [...new Set(listWords(text))].filter((word) => !STOP_WORDS.has(word));
}

function listTranslations({ translations }: Sense): string[] {
  return Object.entries(translations).flatMap(([language, text]) =>
    text.split(TRANSLATION_SEPARATOR_PATTERN).map((term) => `${language}:${term.trim()}`),
  );
}

function areSensesSimilar(first: Sense, second: Sense): boolean {
  return (
    first.def === second.def ||
    intersection(listTranslations(first), listTranslations(second)).length > 0 ||
    intersection(listKeywords(first.def), listKeywords(second.def)).length >= MIN_SHARED_KEYWORD_COUNT
  );
}

/** "Huge" is defined with "big", and "make a mistake" contains "mistake". */
function mentionsEntry(entry: DictEntry, otherEntry: DictEntry): boolean {
  if (STOP_WORDS.has(otherEntry.headword)) return false;
  const texts = [entry.headword, ...entry.senses.map(({ def }) => def)];
  return texts.some((text) => findEntrySpans(text, otherEntry).length > 0);
}

/** Compares every sense, and prefers a false positive: that only keeps two words out of one question. */
export function mayShareMeaning(first: DictEntry, second: DictEntry): boolean {
  return (
    mentionsEntry(first, second) ||
    mentionsEntry(second, first) ||
    first.senses.some((sense) => second.senses.some((otherSense) => areSensesSimilar(sense, otherSense)))
  );
}

/** Returns the first `maxCount` of `words`, skipping each that may mean the same as an earlier one. */
export function selectDistinctWords(words: readonly GameWord[], maxCount: number): GameWord[] {
  const selectedWords: GameWord[] = [];
  for (const word of words) {
    if (selectedWords.length === maxCount) break;
    if (!selectedWords.some(({ entry }) => mayShareMeaning(entry, word.entry))) selectedWords.push(word);
  }
  return selectedWords;
}
