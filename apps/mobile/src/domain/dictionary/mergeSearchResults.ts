import type { DictEntry } from '@mynah/shared';

export interface SearchEntries {
  /** The entries that the query is the headword or a form of. */
  matches: readonly DictEntry[];
  /** The entries that start with the query, common words first. The API leaves offensive ones out. */
  completions: readonly DictEntry[];
}

/**
 * Lists matches before completions. Until the query `isSubmitted`, it may be the start of a longer word, so a
 * match that is neither a core entry nor a completion is hidden: it is obscure, and may be offensive.
 */
export function mergeSearchResults(
  { matches, completions }: SearchEntries,
  isSubmitted: boolean,
): { entries: DictEntry[]; hasHiddenMatches: boolean } {
  const isListedIn = (entries: readonly DictEntry[], { headword }: DictEntry): boolean =>
    entries.some((entry) => entry.headword === headword);
  const isCompleteWord = isSubmitted || completions.length === 0;
  const visibleMatches = matches.filter(
    (match) => isCompleteWord || match.source === 'core' || isListedIn(completions, match),
  );
  return {
    entries: [...visibleMatches, ...completions.filter((entry) => !isListedIn(matches, entry))],
    hasHiddenMatches: visibleMatches.length < matches.length,
  };
}
