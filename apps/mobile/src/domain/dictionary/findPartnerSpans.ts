import {
  containsSpan,
  type DictEntry,
  findWordSpans,
  normalizeHeadword,
  sliceSpan,
  type Span,
} from '@mynah/shared';
import { findEntrySpans, POSSESSIVES } from './findEntrySpans';

const STOP_WORDS = new Set(['a', 'an', 'the', 'someone', 'something', ...POSSESSIVES]);

/** Returns the words of `collocation` that go with the entry's word: "build" in "build a habit". */
export function findPartnerSpans(collocation: string, entry: Pick<DictEntry, 'headword' | 'forms'>): Span[] {
  const entrySpans = findEntrySpans(collocation, entry);
  return findWordSpans(collocation).filter(
    (span) =>
      !entrySpans.some((entrySpan) => containsSpan(entrySpan, span)) &&
      !STOP_WORDS.has(normalizeHeadword(sliceSpan(collocation, span))),
  );
}
