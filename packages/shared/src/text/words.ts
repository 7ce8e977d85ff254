import type { Span } from '../schemas/primitives';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['-][\p{L}\p{M}\p{N}]+|[.,:]\p{N}+)*/gu;

/** Replaces typographic quotes and apostrophes one character for one, so offsets stay valid. */
export function normalizeQuotes(text: string): string {
  return text.replace(/[‘’ʼ´`]/g, "'").replace(/[“”]/g, '"');
}

/** Returns the key under which a headword is compared: lower case, straight quotes, single spaces. */
export function normalizeHeadword(text: string): string {
  return normalizeQuotes(text).normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the span of each word. Contractions and hyphenated compounds are one word; quotes are excluded. */
export function findWordSpans(text: string): Span[] {
  return Array.from(normalizeQuotes(text).matchAll(WORD_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function countWords(text: string): number {
  return findWordSpans(text).length;
}

export function sliceSpan(text: string, span: Span): string {
  return text.slice(span.start, span.end);
}
