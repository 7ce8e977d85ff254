import { type Correction, findWordSpans, normalizeQuotes, type Span } from '@mynah/shared';
import { escapeRegExp, upperFirst } from 'es-toolkit';
import { GenerationError } from '../../../modules/generation/generationError';

const PREVIOUS_WORD_PATTERN = /[\p{L}\p{N}'’-]+\s*$/u;
const NEXT_WORD_PATTERN = /^\s*[\p{L}\p{N}'’-]+/u;

/** Returns the span of each occurrence of `quote`. A match inside a word ("go" in "ago") is not one. */
export function findQuoteSpans(input: string, quote: string): Span[] {
  const target = normalizeQuotes(quote).trim();
  if (target === '') return [];
  const words = findWordSpans(input);
  const isInsideWord = (offset: number): boolean =>
    words.some(({ start, end }) => start < offset && offset < end);
  const matches = normalizeQuotes(input).matchAll(new RegExp(escapeRegExp(target), 'g'));
  const spans = Array.from(matches, ({ index }) => ({ start: index, end: index + target.length }));
  return spans.filter(({ start, end }) => !isInsideWord(start) && !isInsideWord(end));
}

/** Returns the span of the 1-based `occurrence` of `quote`, and throws if there is none. */
export function locateQuote(input: string, quote: string, occurrence: number): Span {
  const spans = findQuoteSpans(input, quote);
  const span = spans[occurrence - 1];
  if (!span) {
    throw new GenerationError(`Occurrence ${occurrence} of a quote is absent: the input has ${spans.length}`);
  }
  return span;
}

/** Expresses the deletion of `span` as a replacement that includes the previous word, or else the next one. */
export function convertDeletion(input: string, { start, end }: Span): Correction {
  const previousWord = PREVIOUS_WORD_PATTERN.exec(input.slice(0, start))?.[0];
  if (previousWord) return { start: start - previousWord.length, end, suggestion: previousWord.trim() };
  const nextWord = NEXT_WORD_PATTERN.exec(input.slice(end))?.[0] ?? '';
  const isCapitalized = /\p{Lu}/u.test(input.charAt(start));
  const suggestion = isCapitalized ? upperFirst(nextWord.trim()) : nextWord.trim();
  return { start, end: end + nextWord.length, suggestion };
}
