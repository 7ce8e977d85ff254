import { containsSpan, findSentenceSpans, sliceSpan, type Span } from '@mynah/shared';
import type {
  ConfirmedError,
  DraftError,
  FeedbackVerifier,
  Verification,
} from '../../../modules/feedback/types';
import { GenerationError } from '../../../modules/generation/generationError';
import type { ChatModel } from '../chatModel';
import { describeTask } from './describeTask';
import { findQuoteSpans } from './locateQuote';
import { VERIFIER_PROMPT, type VerifierOutput } from './verifierPrompt';

type Ruling = VerifierOutput['errors'][number];

/** Enough to tell two occurrences of a quote apart. */
const TEXT_BEFORE_LENGTH = 40;

function describeError(input: string, error: DraftError, index: number): object {
  const { start, suggestion, explanation, tip, example } = error;
  const textBefore = input.slice(Math.max(0, start - TEXT_BEFORE_LENGTH), start);
  return { index, textBefore, quote: sliceSpan(input, error), suggestion, explanation, tip, example };
}

function isConfirmed(ruling: Ruling): boolean {
  return ruling.isMistake && ruling.isSuggestionCorrect && ruling.isTeachingCorrect;
}

function getVerifiedContext(input: string, { start, end }: Span, ruling: Ruling): Span {
  const spans = ruling.isSentenceCorrectAfterFixes
    ? findSentenceSpans(input)
    : findQuoteSpans(input, ruling.contextQuote);
  return spans.find((span) => containsSpan(span, { start, end })) ?? { start, end };
}

function listConfirmedErrors(
  input: string,
  errors: readonly DraftError[],
  rulings: Ruling[],
): ConfirmedError[] {
  return errors.flatMap((error, index) => {
    const [ruling, duplicateRuling] = rulings.filter((candidate) => candidate.index === index);
    if (!ruling || duplicateRuling) throw new GenerationError(`Error ${index} must have exactly one ruling`);
    return isConfirmed(ruling) ? [{ index, context: getVerifiedContext(input, error, ruling) }] : [];
  });
}

/** Weakens a verdict that the model's own rulings contradict. */
function resolveVerdict({ isEnglish, errors, verdict }: VerifierOutput): Verification['verdict'] {
  const mistakes = errors.filter((ruling) => ruling.isMistake);
  if (!isEnglish || (verdict === 'correct' && mistakes.length > 0)) return 'unsure';
  const isFullyCorrected = mistakes.every(
    (ruling) => isConfirmed(ruling) && ruling.isSentenceCorrectAfterFixes,
  );
  return verdict === 'incorrect' && !isFullyCorrected ? 'partial' : verdict;
}

export function createModelVerifier(model: ChatModel): FeedbackVerifier {
  return {
    async verifyFeedback(task, draft, signal) {
      const data = {
        ...describeTask(task),
        proposedErrors: draft.errors.map((error, index) => describeError(task.input, error, index)),
        proposedUpgrade: draft.upgrade,
      };
      const output = await model.generateObject(VERIFIER_PROMPT, data, signal);
      return {
        verdict: resolveVerdict(output),
        confirmedErrors: listConfirmedErrors(task.input, draft.errors, output.errors),
        confirmedPhrases: output.phrases.filter(({ isUsedWell }) => isUsedWell).map(({ phrase }) => phrase),
        isUpgradeConfirmed: output.isUpgradeConfirmed,
      };
    },
  };
}
