import { type Correction, findWordSpans, normalizeQuotes, type Span } from '@mynah/shared';
import { GenerationError } from '../../../modules/generation/generationError';

/** Returns the span of the 1-based `occurrence` of `quote`. A match inside a word ("go" in "ago") is not counted. */
export function locateQuote(input: string, quote: string, occurrence: number): Span {
  const text = normalizeQuotes(input);
  const target = normalizeQuotes(quote).trim();
  if (target === '') throw new GenerationError('A quote is blank');
  const words = findWordSpans(input);
  const isInsideWord = (offset: number): boolean =>
    words.some(({ start, end }) => start < offset && offset < end);

  const spans: Span[] = [];
  for (let start = text.indexOf(target); start !== -1; start = text.indexOf(target, start + 1)) {
    const end = start + target.length;
    if (!isInsideWord(start) && !isInsideWord(end)) spans.push({ start, end });
  }
  const span = spans[occurrence - 1];
  if (!span) {
    throw new GenerationError(`Occurrence ${occurrence} of a quote is absent: the input has ${spans.length}`);
  }
  return span;
}

/** Expresses the deletion of `span` as a replacement that includes the next word, or else the previous one. */
export function convertDeletion(input: string, span: Span): Correction {
  const words = findWordSpans(input);
  const nextWord = words.find(({ start }) => start >= span.end);
  if (
    nextWord &&
    /^\s+$/.test(input.slice(span.end, nextWord.start)) &&
    words.some(({ start }) => start === span.start)
  ) {
    return { start: span.start, end: nextWord.end, suggestion: input.slice(nextWord.start, nextWord.end) };
  }
  const start = words.findLast(({ end }) => end <= span.start)?.start ?? span.start;
  return { start, end: span.end, suggestion: input.slice(start, span.start).trimEnd() };
}
