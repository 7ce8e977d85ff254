import { applyCorrections, type Correction, countWords, sliceSpan, type Span } from '@mynah/shared';
import { createCorrection } from '../editing/createCorrection';
import type { MistakeKind } from '../explanations/examples';
import type { ViolationKind } from '../grammar/outcomes';
import { hasTrait } from '../lexicon/types';
import { quoteSpan } from '../parser/dependencies';
import { isBoundary } from '../parser/tokenContext';
import type { ParsedSentence, Violation, Word } from '../parser/types';
import { matchPatterns } from '../patterns/matchPatterns';
import { parsePatterns } from '../patterns/parsePatterns';

/** A reading or a construction that costs more is a sign that the parse went wrong. */
const MAX_RELIABLE_COST = 2.6;
const MAX_UNDERLINED_WORD_COUNT = 3;

export interface Finding extends Correction {
  kind: MistakeKind;
  /** The learner's words that call for the change, such as the subject of a verb. */
  cue: string;
}

export interface SentenceInContext extends ParsedSentence {
  /** The words with which an earlier sentence began a story about the past, such as "last night". */
  storyTime?: string;
}

export type Rule = (sentence: SentenceInContext) => Finding[];

/** What a rule proposes. `replacement` may be empty, and `span` may be part of a contraction. */
export interface Edit {
  kind: MistakeKind;
  span: Span;
  replacement: string;
  cue?: Span | string;
  /** A phrase around `span` to underline as a whole, if it is short. */
  underline?: Span;
}

function createFindings(sentence: ParsedSentence, edit: Edit | null): Finding[] {
  if (!edit) return [];
  const { kind, span, replacement, cue = span, underline = span } = edit;
  const correction = createCorrection(sentence, span, replacement);
  const isShort = countWords(sliceSpan(sentence.text, underline)) <= MAX_UNDERLINED_WORD_COUNT;
  const { start, end } = isShort ? underline : span;
  const range = { start: Math.min(start, correction.start), end: Math.max(end, correction.end) };
  const suggestion = applyCorrections(sentence.text, [correction], range);
  return [{ ...range, suggestion, kind, cue: typeof cue === 'string' ? cue : quoteSpan(sentence, cue) }];
}

/** Returns false if the parse is doubtful around the violation, which is then likelier the grammar's fault. */
function isReliable({ words, phrases, fragments }: ParsedSentence, { word, trigger }: Violation): boolean {
  const firstIndex = Math.min(word.first.index, trigger.first.index) - 1;
  const lastIndex = Math.max(word.last.index, trigger.last.index) + 1;
  const hasDoubtfulWord = words
    .filter(({ first, last }) => last.index >= firstIndex && first.index <= lastIndex)
    .some(
      (nearby) =>
        nearby.cost > MAX_RELIABLE_COST || (hasTrait(nearby, 'unknown') && nearby.wordClass !== 'Name'),
    );
  const hasBreak = fragments
    .slice(1)
    .some(({ first }) => first.index >= firstIndex && first.index <= lastIndex + 1);
  const hasStrainedPhrase = phrases.some(
    ({ outcome: { doubt = 0, cost = 0 }, parts }) =>
      doubt >= 1 && cost > MAX_RELIABLE_COST && parts.some(({ head }) => head === word || head === trigger),
  );
  return !hasDoubtfulWord && !hasBreak && !hasStrainedPhrase;
}

/** Defines a rule that inspects each word of the parse. */
export function defineWordRule(proposeEdit: (word: Word, sentence: SentenceInContext) => Edit | null): Rule {
  return (sentence) =>
    sentence.words.flatMap((word) => createFindings(sentence, proposeEdit(word, sentence)));
}

/** Defines a rule that repairs one kind of broken grammatical constraint. */
export function defineViolationRule(
  kind: ViolationKind,
  proposeEdit: (violation: Violation, sentence: ParsedSentence) => Edit | null,
): Rule {
  return (sentence) =>
    sentence.violations
      .filter((violation) => violation.kind === kind && isReliable(sentence, violation))
      .flatMap((violation) => createFindings(sentence, proposeEdit(violation, sentence)));
}

/** Widens `context`, so that the quote neither starts inside a contraction nor ends before its noun. */
function quoteCorrectedPhrase(
  { text, tokens, words }: ParsedSentence,
  context: Span,
  correction: Correction,
): string {
  const host = tokens.find((token) => token.end === context.start && !isBoundary(token));
  const determiner = words.find(({ end, relation }) => end === context.end && relation === 'determiner');
  return applyCorrections(text, [correction], {
    start: Math.min((host ?? context).start, correction.start),
    end: Math.max((determiner?.parent ?? context).end, correction.end),
  });
}

/** Defines a rule from rewrite patterns, one a line. Its cue is the corrected phrase. */
export function definePatternRule(kind: MistakeKind, lines: string): Rule {
  const patterns = parsePatterns(lines);
  return (sentence) =>
    matchPatterns(sentence, patterns).map((match) => {
      const correction = createCorrection(sentence, match, match.replacement);
      return { ...correction, kind, cue: quoteCorrectedPhrase(sentence, match.context, correction) };
    });
}
