import type { Correction, Span } from '@mynah/shared';

export function shiftSpan<Item extends Span>(span: Item, offset: number): Item {
  return { ...span, start: span.start + offset, end: span.end + offset };
}

/** Returns where `span` of a text lies once `corrections` are applied. It must not cut through one of them. */
export function mapToCorrected(span: Span, corrections: readonly Correction[]): Span {
  const mapOffset = (offset: number): number =>
    corrections
      .filter(({ end }) => end <= offset)
      .reduce((sum, { start, end, suggestion }) => sum + suggestion.length - (end - start), offset);
  return { start: mapOffset(span.start), end: mapOffset(span.end) };
}

/** Returns the span of the original text that `span` of the corrected text comes from, in whole corrections. */
export function mapToOriginal(span: Span, corrections: readonly Correction[]): Span {
  let { start, end } = span;
  for (const correction of corrections.toSorted((first, second) => first.start - second.start)) {
    const corrected = mapToCorrected(correction, corrections);
    if (span.start >= corrected.end) start = correction.end + span.start - corrected.end;
    else if (span.start >= corrected.start) start = correction.start;
    if (span.end > corrected.start) end = correction.end + Math.max(0, span.end - corrected.end);
  }
  return { start, end };
}
