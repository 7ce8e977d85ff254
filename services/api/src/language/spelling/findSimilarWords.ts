import { doubleMetaphone } from 'double-metaphone';
import { getSpellingIndex, listBigrams, type SpellingIndex } from './spellingIndex';

const MAX_BIGRAM_MATCH_COUNT = 150;
const MAX_PHONETIC_MATCH_COUNT = 20;
/** One edit changes at most four bigrams, counting those of both words. */
const MAX_BIGRAM_DISTANCE = 12;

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

/** Returns inoffensive words that are spelled or pronounced like `misspelling`. */
export function findSimilarWords(misspelling: string): { bySpelling: string[]; bySound: string[] } {
  const index = getSpellingIndex();
  return {
    bySpelling: findBigramMatches(index, misspelling),
    bySound: doubleMetaphone(misspelling).flatMap(
      (key) => index.wordsByPhoneticKey.get(key)?.slice(0, MAX_PHONETIC_MATCH_COUNT) ?? [],
    ),
  };
}
