import type { Span } from '../schemas/primitives';

export interface Correction extends Span {
  suggestion: string;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlapsSpan(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns `range` of `text` with the corrections inside it applied. `corrections` must not overlap. */
export function applyCorrections(
  text: string,
  corrections: readonly Correction[],
  range: Span = { start: 0, end: text.length },
): string {
  const correctionsInRange = corrections
    .filter((correction) => containsSpan(range, correction))
    .sort((first, second) => first.start - second.start);
  let result = '';
  let offset = range.start;
  for (const correction of correctionsInRange) {
    result += text.slice(offset, correction.start) + correction.suggestion;
    offset = correction.end;
  }
  return result + text.slice(offset, range.end);
}
