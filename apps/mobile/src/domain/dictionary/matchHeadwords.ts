import { normalizeHeadword } from '@mynah/shared';

const MAX_MATCH_COUNT = 12;
const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

/** A normalized headword and its normalized inflected forms. */
interface HeadwordForms {
  key: string;
  forms: readonly string[];
}

/** Returns the keys that `query` is, then those that it is a form of, then the shortest that start with it. */
export function matchHeadwords(candidates: readonly HeadwordForms[], query: string): string[] {
  const literalQuery = normalizeHeadword(query);
  const prefix = literalQuery.replace(OUTER_PUNCTUATION_PATTERN, '');
  if (prefix === '') return [];
  const matches = [
    ...candidates.filter(({ key }) => key === literalQuery || key === prefix),
    ...candidates.filter(({ forms }) => forms.includes(prefix)),
    ...candidates
      .filter(({ key }) => key.startsWith(prefix))
      .sort((first, second) => first.key.length - second.key.length),
  ];
  return [...new Set(matches.map(({ key }) => key))].slice(0, MAX_MATCH_COUNT);
}
