import type {
  DraftError,
  DraftFeedback,
  FeedbackEngine,
  FeedbackTask,
  Verification,
} from '../src/modules/feedback/types';

export function buildTask(input: string, overrides: Partial<FeedbackTask> = {}): FeedbackTask {
  return {
    input,
    mode: 'write',
    nativeLang: 'es',
    level: 'A2',
    prompt: 'Describe your day.',
    targetPhrases: [],
    ...overrides,
  };
}

/** Returns an error on the first occurrence of `quote` in `input`. */
export function buildError(input: string, quote: string, suggestion: string): DraftError {
  const start = input.indexOf(quote);
  return {
    start,
    end: start + quote.length,
    suggestion,
    explanation: 'Why.',
    tip: 'Tip.',
    example: 'It works.',
  };
}

/** Returns an engine whose verifier confirms the whole draft, except where `verification` says otherwise. */
export function createStubEngine(
  draft: Partial<DraftFeedback>,
  verification: Partial<Verification> = {},
): FeedbackEngine {
  return {
    generator: { generateFeedback: async () => ({ errors: [], phrasesUsed: [], upgrade: null, ...draft }) },
    verifier: {
      verifyFeedback: async ({ input }, { errors, phrasesUsed }) => ({
        verdict: errors.length === 0 ? 'correct' : 'incorrect',
        confirmedErrors: errors.map((_error, index) => ({ index, context: { start: 0, end: input.length } })),
        confirmedPhrases: phrasesUsed,
        isUpgradeConfirmed: true,
        ...verification,
      }),
    },
  };
}
