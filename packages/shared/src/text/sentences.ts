import type { Span } from '../schemas/primitives';
import { countWords } from './words';

const TERMINATOR_PATTERN = /[.!?…]+["'”’)\]]*\s*/g;
const TITLE_PATTERN = /(?:^|[^\p{L}])(?:mr|mrs|ms|dr|prof|st|mt|vs|e\.g|i\.e)$/iu;
/** An initial ("J. K.") or an abbreviation that may also end a sentence ("etc.", "p.m.", "U.S."). */
const ABBREVIATION_PATTERN = /(?:^|[\s.(])(?:[A-HJ-Z]|\p{L}\.\p{L}|etc|Jr|Sr|Inc|Ltd|No|approx)$/u;
const SENTENCE_OPENER_PATTERN = /^(?:I|He|She|It|We|They|You|My|The|Then|But|This|That)\b/;
/** A subject that no subordinating conjunction introduces. */
const MAIN_CLAUSE_PATTERN =
  /^(?:my|the|this|that)\b|(?<!\b(?:when|if|after|before|because|while) )\b(?:i|he|she|it|we|they|you)\b/i;
/** Everything before a phrase that opens a further clause: "I cook, and " in "I cook, and at 7 p.m. I eat." */
const EARLIER_CLAUSES_PATTERN = /^.*\b(?:and|but|so|then) (?=(?:at|in|by|around|after|before) )/i;

/** "I" has a capital everywhere, so it opens a sentence only after a main clause: not in "At 7 a.m. I get up." */
function isBoundaryAfterAbbreviation(before: string, after: string): boolean {
  if (!/^I\b/.test(after)) return SENTENCE_OPENER_PATTERN.test(after);
  return MAIN_CLAUSE_PATTERN.test(before.replace(EARLIER_CLAUSES_PATTERN, ''));
}

function isSentenceBoundary(before: string, terminator: string, after: string): boolean {
  if (countWords(before) === 0 || countWords(after) === 0) return false;
  if (terminator.trim() === '.') {
    if (TITLE_PATTERN.test(before)) return false;
    if (ABBREVIATION_PATTERN.test(before)) return isBoundaryAfterAbbreviation(before, after);
  }
  // Without a space, "home.Then" is a boundary, but "3.5" and "example.com" are not.
  if (terminator === terminator.trim()) return SENTENCE_OPENER_PATTERN.test(after);
  // After a quotation or an ellipsis, a lower-case word continues the sentence: "Why?" she asked.
  if (/["'”’)\]…]|\.\./.test(terminator)) return !/^\p{Ll}/u.test(after);
  return true;
}

/** Returns the span of each sentence, without surrounding whitespace. "Dr." and "3.5" end no sentence. */
export function findSentenceSpans(text: string): Span[] {
  const spans: Span[] = [];
  let start = text.length - text.trimStart().length;
  for (const { 0: terminator, index } of text.matchAll(TERMINATOR_PATTERN)) {
    const nextStart = index + terminator.length;
    if (isSentenceBoundary(text.slice(start, index), terminator, text.slice(nextStart))) {
      spans.push({ start, end: index + terminator.trimEnd().length });
      start = nextStart;
    }
  }
  const end = text.trimEnd().length;
  return start < end ? [...spans, { start, end }] : spans;
}
