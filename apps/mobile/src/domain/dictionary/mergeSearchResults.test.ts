import type { DictEntry } from '@mynah/shared';
import { buildEntry } from '@test/builders';
import { mergeSearchResults } from './mergeSearchResults';

const buildBaseEntry = (headword: string): DictEntry => ({ ...buildEntry(headword), source: 'wordnet' });

const OBSCURE_ENTRY = buildBaseEntry('ha');
const COMMON_ENTRY = buildEntry('have');

it('lists matches before completions, each entry once', () => {
  const [see, saw, sawdust] = [buildEntry('see'), buildBaseEntry('saw'), buildBaseEntry('sawdust')];

  const { entries } = mergeSearchResults({ matches: [see, saw], completions: [sawdust, saw] }, false);

  expect(entries).toEqual([see, saw, sawdust]);
});

it('hides a match that the API would not suggest, while the learner may still be typing', () => {
  const result = mergeSearchResults({ matches: [OBSCURE_ENTRY], completions: [COMMON_ENTRY] }, false);

  expect(result).toEqual({ entries: [COMMON_ENTRY], hasHiddenMatches: true });
});

it('shows every match once the query is submitted', () => {
  const result = mergeSearchResults({ matches: [OBSCURE_ENTRY], completions: [COMMON_ENTRY] }, true);

  expect(result).toEqual({ entries: [OBSCURE_ENTRY, COMMON_ENTRY], hasHiddenMatches: false });
});

it('shows every match when no longer word starts with the query', () => {
  const { entries } = mergeSearchResults({ matches: [OBSCURE_ENTRY], completions: [] }, false);

  expect(entries).toEqual([OBSCURE_ENTRY]);
});
