import { findWordSpans, normalizeHeadword, sliceSpan } from '@mynah/shared';

/** Returns the words of `text` in a form that ignores case, quote style and punctuation. */
export function listWordKeys(text: string): string[] {
  return findWordSpans(text).map((span) => normalizeHeadword(sliceSpan(text, span)));
}
