import type { Correction, Level, NativeLanguage, PracticeMode, Span } from '@mynah/shared';

/** A learner's answer and the lesson that it belongs to. */
export interface FeedbackTask {
  input: string;
  mode: PracticeMode;
  nativeLang: NativeLanguage;
  level: Level;
  /** The lesson's speaking or writing prompt. */
  prompt: string;
  targetPhrases: readonly string[];
}

export interface DraftError extends Correction {
  explanation: string;
  tip: string;
  example: string;
}

/** Unverified feedback. It never reaches a learner directly. */
export interface DraftFeedback {
  /** In input order, never overlapping, each with a non-empty suggestion. */
  errors: DraftError[];
  phrasesUsed: string[];
  /** `original` is a corrected sentence of the answer. `improved` equals it when no rewrite applies. */
  upgrade: { original: string; improved: string } | null;
}

export interface ConfirmedError {
  /** Index into the draft's `errors`. */
  index: number;
  /** The span of the input around the error that is correct once all confirmed errors are fixed. */
  context: Span;
}

export interface Verification {
  /**
   * - `correct`: positive evidence that the whole answer has no error.
   * - `incorrect`: the answer has errors, and is correct once the confirmed ones are fixed.
   * - `partial`: particular errors or phrases are confirmed, and the rest could not be judged.
   * - `unsure`: nothing is confirmed.
   */
  verdict: 'correct' | 'incorrect' | 'partial' | 'unsure';
  confirmedErrors: ConfirmedError[];
  confirmedPhrases: string[];
  isUpgradeConfirmed: boolean;
}

export interface FeedbackGenerator {
  generateFeedback(task: FeedbackTask, signal: AbortSignal): Promise<DraftFeedback>;
}

export interface FeedbackVerifier {
  verifyFeedback(task: FeedbackTask, draft: DraftFeedback, signal: AbortSignal): Promise<Verification>;
}

export interface FeedbackEngine {
  generator: FeedbackGenerator;
  verifier: FeedbackVerifier;
}
