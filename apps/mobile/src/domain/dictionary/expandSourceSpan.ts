import { type DictEntry, overlapsSpan, type WordSource } from '@mynah/shared';
import { findEntrySpans } from './findEntrySpans';

/** Expands the span of a tapped word to the whole of `entry`, where that is a phrase around it. */
export function expandSourceSpan(source: WordSource, entry: DictEntry): WordSource {
  const entrySpan = findEntrySpans(source.sentence, entry).find((span) => overlapsSpan(span, source));
  return { ...source, ...entrySpan };
}
