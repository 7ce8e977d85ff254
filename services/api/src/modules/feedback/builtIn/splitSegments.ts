import { setImmediate } from 'node:timers/promises';
import { findSentenceSpans, findWordSpans, sliceSpan, type Span } from '@mynah/shared';
import type { Analysis, SentenceAnalyzer } from './analyzeSentence';
import { shiftSpan } from './editing/mapSpans';
import { findDependent, findFirstWord } from './parser/dependencies';
import type { ParsedSentence } from './parser/types';
import { findStoryTime } from './rules/verbs/timeReference';

/** Parsing time grows with the cube of this. */
const MAX_SEGMENT_WORD_COUNT = 30;
/** A clause that starts this near the end of a truncated text may be misread. */
const MIN_TRAILING_TOKEN_COUNT = 4;

export interface Segment extends Span {
  text: string;
  /** Analyzes the segment, or a rewording of it, in the context of the earlier segments. */
  analyze: (text: string) => Analysis;
}

/** Returns the offset at which the last coordinated or run-on clause starts, with its conjunction. */
function findLastClauseOffset({ words, tokens }: ParsedSentence): number | undefined {
  const firstWord = words
    .filter((word) => (word.relation === 'conjunct' || !word.parent) && findDependent(word, 'subject'))
    .map(findFirstWord)
    .findLast(({ first }) => first.index > 1 && tokens.length - first.index >= MIN_TRAILING_TOKEN_COUNT);
  return (firstWord?.previous?.wordClass === 'Conjunction' ? firstWord.previous : firstWord)?.start;
}

function* splitLongSentence(input: string, span: Span, analyze: SentenceAnalyzer): Generator<Span> {
  const text = sliceSpan(input, span);
  const firstExcessWord = findWordSpans(text)[MAX_SEGMENT_WORD_COUNT];
  if (!firstExcessWord) {
    yield span;
    return;
  }
  const offset = findLastClauseOffset(analyze(text.slice(0, firstExcessWord.start))) ?? firstExcessWord.start;
  yield shiftSpan({ start: 0, end: text.slice(0, offset).trimEnd().length }, span.start);
  yield* splitLongSentence(input, { start: span.start + offset, end: span.end }, analyze);
}

/**
 * Splits an answer into sentences, and a long one, such as an unpunctuated transcript, between its clauses.
 * The event loop runs between segments, so that a long answer does not delay other requests.
 */
export async function* splitSegments(input: string, analyze: SentenceAnalyzer): AsyncGenerator<Segment> {
  let previous: Segment | undefined;
  for (const sentence of findSentenceSpans(input)) {
    for (const span of splitLongSentence(input, sentence, analyze)) {
      if (previous) await setImmediate();
      const storyTime: string | undefined = previous && findStoryTime(previous.analyze(previous.text));
      previous = { ...span, text: sliceSpan(input, span), analyze: (text) => analyze(text, storyTime) };
      yield previous;
    }
  }
}
