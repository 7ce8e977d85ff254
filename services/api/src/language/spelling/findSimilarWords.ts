import { doubleMetaphone } from 'double-metaphone';
import { isOffensiveTerm } from './isOffensiveTerm';
import { LEXICON } from './lexicon';

const MIN_SUGGESTED_ZIPF = 0.8;
const MIN_PHONETIC_ZIPF = 2.4;
const MAX_BIGRAM_MATCH_COUNT = 150;
const MAX_PHONETIC_MATCH_COUNT = 20;
/** One edit changes at most four bigrams, counting those of both words. */
const MAX_BIGRAM_DISTANCE = 12;

interface SpellingIndex {
  /** Most frequent first. */
  words: string[];
  bigramCounts: Uint8Array;
  wordIndexesByBigram: Map<string, Uint32Array>;
  wordsByPhoneticKey: Map<string, string[]>;
}

/** Returns the distinct letter pairs of `word`, each sorted so that a transposition keeps its pair. */
function listBigrams(word: string): Set<string> {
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

function buildIndex(): SpellingIndex {
  const entries = [...LEXICON]
    .filter(([word, zipf]) => zipf >= MIN_SUGGESTED_ZIPF && !isOffensiveTerm(word))
    .sort((first, second) => second[1] - first[1]);
  const bigramCounts = new Uint8Array(entries.length);
  const postings = new Map<string, number[]>();
  const wordsByPhoneticKey = new Map<string, string[]>();
  entries.forEach(([word, zipf], wordIndex) => {
    const bigrams = listBigrams(word);
    bigramCounts[wordIndex] = bigrams.size;
    for (const bigram of bigrams) appendValue(postings, bigram, wordIndex);
    if (zipf < MIN_PHONETIC_ZIPF) return;
    for (const key of new Set(doubleMetaphone(word))) appendValue(wordsByPhoneticKey, key, word);
  });
  return {
    words: entries.map(([word]) => word),
    bigramCounts,
    wordIndexesByBigram: new Map(
      [...postings].map(([bigram, indexes]) => [bigram, new Uint32Array(indexes)]),
    ),
    wordsByPhoneticKey,
  };
}

function findBigramMatches(index: SpellingIndex, misspelling: string): string[] {
  const bigrams = listBigrams(misspelling);
  const sharedCounts = new Uint8Array(index.words.length);
  for (const bigram of bigrams) {
    for (const wordIndex of index.wordIndexesByBigram.get(bigram) ?? new Uint32Array()) {
      sharedCounts[wordIndex] = (sharedCounts[wordIndex] ?? 0) + 1;
    }
  }

  // A bucket sort by distance. Each tenfold of frequency rank counts as one more differing bigram.
  const buckets = Array.from({ length: MAX_BIGRAM_DISTANCE + 1 }, (): string[] => []);
  const minSharedCount = bigrams.size / 3;
  for (let wordIndex = 0; wordIndex < sharedCounts.length; wordIndex++) {
    const sharedCount = sharedCounts[wordIndex] ?? 0;
    if (sharedCount < minSharedCount) continue;
    const distance = bigrams.size + (index.bigramCounts[wordIndex] ?? 0) - 2 * sharedCount;
    const rankPenalty = Math.round(Math.log10(1 + wordIndex / 1000));
    buckets[distance + rankPenalty]?.push(index.words[wordIndex] ?? '');
  }
  const matches: string[] = [];
  for (const bucket of buckets) matches.push(...bucket.slice(0, MAX_BIGRAM_MATCH_COUNT - matches.length));
  return matches;
}

let cachedIndex: SpellingIndex | undefined;

/** Returns inoffensive words that are spelled or pronounced like `misspelling`. The first call builds the index. */
export function findSimilarWords(misspelling: string): { bySpelling: string[]; bySound: string[] } {
  const index = (cachedIndex ??= buildIndex());
  return {
    bySpelling: findBigramMatches(index, misspelling),
    bySound: doubleMetaphone(misspelling).flatMap(
      (key) => index.wordsByPhoneticKey.get(key)?.slice(0, MAX_PHONETIC_MATCH_COUNT) ?? [],
    ),
  };
}
