import { type DictEntry, sliceSpan, type Span } from '@mynah/shared';
import { findEntrySpans } from '../dictionary/findEntrySpans';

export const BLANK = '_____';

/** A text split around the word that it tests. */
export interface Cloze {
  before: string;
  answer: string;
  after: string;
}

/** Returns null unless `text` holds the entry's word exactly once, beside other words. */
export function createCloze(text: string, entry: DictEntry): Cloze | null {
  const [span, ...otherSpans] = findEntrySpans(text, entry);
  if (!span || otherSpans.length > 0 || sliceSpan(text, span) === text) return null;
  return { before: text.slice(0, span.start), answer: sliceSpan(text, span), after: text.slice(span.end) };
}

export function joinCloze({ before, answer, after }: Cloze): string {
  return before + answer + after;
}

export function getAnswerSpan({ before, answer }: Cloze): Span {
  return { start: before.length, end: before.length + answer.length };
}

/** Replaces the "a" or "an" that ends `text` with "a/an", since it reveals the first sound of the next word. */
export function maskFinalArticle(text: string): string {
  return text.replace(/(^|[\s"'“‘(])(a)n? $/i, '$1$2/an ');
}
