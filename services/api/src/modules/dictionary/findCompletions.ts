import type { Database } from '../../db/database';
import { removeDiacritics } from '../../language/spelling/removeDiacritics';
import { normalizeQuery, trimPunctuation } from './listCandidateKeys';
import { searchEntries, selectEntriesByPrefix } from './queries';
import type { StoredEntry } from './types';

const MAX_COMPLETION_COUNT = 12;

/** Returns the entries that start with `query`, common words first. With none, those that it is a form of. */
export async function findCompletions(database: Database, query: string): Promise<StoredEntry[]> {
  const prefix = removeDiacritics(trimPunctuation(normalizeQuery(query)));
  if (prefix === '') return [];
  const entries = await selectEntriesByPrefix(database, prefix, MAX_COMPLETION_COUNT);
  if (entries.length === 0) {
    const results = await searchEntries(database, [query]);
    return results.flat().filter(({ priority }) => priority !== null);
  }
  const isTypedWord = ({ key, source }: StoredEntry): boolean => key === prefix && source === 'core';
  return [...entries.filter(isTypedWord), ...entries.filter((entry) => !isTypedWord(entry))];
}
