import type { Database } from '../../db/database';
import { isKnownWord } from '../../language/spelling/isKnownWord';
import { prepareSpellingIndex } from '../../language/spelling/spellingIndex';
import { suggestSpellings } from '../../language/spelling/suggestSpellings';
import { normalizeQuery, trimPunctuation } from './listCandidateKeys';
import { searchEntries } from './queries';

const MAX_SUGGESTION_COUNT = 5;
/** More than are shown, since some have no entry. */
const MAX_CANDIDATE_COUNT = 8;

/** Returns `word` with a space at each position that leaves two known words: "infact" gives "in fact". */
function listSplits(word: string): string[] {
  return Array.from(word, (_letter, index) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every(isKnownWord))
    .map((parts) => parts.join(' '));
}

function listCorrections(phrase: string): string[] {
  const words = phrase.split(' ');
  if (words.length === 1) return [...listSplits(phrase), ...suggestSpellings(phrase, MAX_CANDIDATE_COUNT)];
  const unknownWord = words.find((word) => !isKnownWord(word));
  if (unknownWord === undefined) return words.sort((first, second) => second.length - first.length);
  const spellings = suggestSpellings(unknownWord, MAX_CANDIDATE_COUNT);
  return [
    ...spellings.map((spelling) => words.with(words.indexOf(unknownWord), spelling).join(' ')),
    ...spellings,
  ];
}

/**
 * Returns what a `query` without entries may have meant: corrected spellings, or the words of an unlisted
 * phrase. Each suggestion leads to an inoffensive entry.
 */
export async function findSuggestions(database: Database, query: string): Promise<string[]> {
  await prepareSpellingIndex();
  const corrections = listCorrections(trimPunctuation(normalizeQuery(query)));
  const results = await searchEntries(database, corrections);
  const suggestions = corrections.flatMap((correction, index) => {
    const entry = results[index]?.[0];
    if (!entry || entry.priority === null) return [];
    if (entry.key === correction) return entry.headword;
    // A phrase that matches only after losing a word, such as "to day", is not a correction.
    return correction.includes(' ') && !/[ -]/.test(entry.key) ? [] : correction;
  });
  return [...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT);
}
