import {
  containsSpan,
  type FeedbackError,
  findSentenceSpans,
  type ReportRequest,
  sliceSpan,
  type Upgrade,
} from '@mynah/shared';

/** The report quotes the error's sentence, and nothing else of the answer. */
export function createCorrectionReport(input: string, error: FeedbackError): ReportRequest {
  const sentenceSpan = findSentenceSpans(input).find((span) => containsSpan(span, error)) ?? error.context;
  return {
    kind: 'correction',
    input: sliceSpan(input, sentenceSpan),
    output: `${sliceSpan(input, error)} → ${error.suggestion}\n${error.explanation}`,
  };
}

export function createUpgradeReport({ original, improved }: Upgrade): ReportRequest {
  return { kind: 'upgrade', input: original, output: improved };
}
