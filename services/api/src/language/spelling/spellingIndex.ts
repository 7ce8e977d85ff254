import { setImmediate } from 'node:timers/promises';
import { doubleMetaphone } from 'double-metaphone';
import { isOffensiveTerm } from './isOffensiveTerm';
import { LEXICON } from './lexicon';

const MIN_SUGGESTED_ZIPF = 0.8;
const MIN_PHONETIC_ZIPF = 2.4;
const WORDS_PER_STEP = 1000;

export interface SpellingIndex {
  /** Most frequent first. */
  words: string[];
  bigramCounts: Uint8Array;
  wordIndexesByBigram: Map<string, Uint32Array>;
  wordsByPhoneticKey: Map<string, string[]>;
}

/** Returns the distinct letter pairs of `word`, each sorted so that a transposition keeps its pair. */
export function listBigrams(word: string): Set<string> {
  const bigrams = new Set<string>();
  let previousLetter = '^';
  for (const letter of `${word}$`) {
    bigrams.add(previousLetter < letter ? previousLetter + letter : letter + previousLetter);
    previousLetter = letter;
  }
  return bigrams;
}

function appendValue<T>(valuesByKey: Map<string, T[]>, key: string, value: T): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** Yields after every `WORDS_PER_STEP` words, so that the caller need not block the event loop. */
function* buildIndex(): Generator<undefined, SpellingIndex> {
  const words: string[] = [];
  const bigramCounts = new Uint8Array(LEXICON.size);
  const postings = new Map<string, number[]>();
  const wordsByPhoneticKey = new Map<string, string[]>();
  for (const [word, zipf] of [...LEXICON].sort((first, second) => second[1] - first[1])) {
    if (zipf < MIN_SUGGESTED_ZIPF || isOffensiveTerm(word)) continue;
    const wordIndex = words.length;
    if (wordIndex % WORDS_PER_STEP === 0) yield;
    const bigrams = listBigrams(word);
    words.push(word);
    bigramCounts[wordIndex] = bigrams.size;
    for (const bigram of bigrams) appendValue(postings, bigram, wordIndex);
    if (zipf < MIN_PHONETIC_ZIPF) continue;
    for (const key of new Set(doubleMetaphone(word))) appendValue(wordsByPhoneticKey, key, word);
  }
  const wordIndexesByBigram = new Map(
    Array.from(postings, ([bigram, wordIndexes]) => [bigram, new Uint32Array(wordIndexes)]),
  );
  return { words, bigramCounts, wordIndexesByBigram, wordsByPhoneticKey };
}

const buildSteps = buildIndex();
let spellingIndex: SpellingIndex | undefined;

/** Finishes the index in short steps, between which the event loop serves other requests. */
export async function prepareSpellingIndex(): Promise<void> {
  while (!spellingIndex) {
    await setImmediate();
    spellingIndex ??= buildSteps.next().value;
  }
}

/** Returns the index of inoffensive words, after running any remaining build steps at once. */
export function getSpellingIndex(): SpellingIndex {
  while (!spellingIndex) spellingIndex = buildSteps.next().value;
  return spellingIndex;
}
