import type { Feedback, PracticeMode } from '@mynah/shared';
import { useState, useSyncExternalStore } from 'react';
import { fetchFeedback } from '@/api/feedback';
import type { Attempt } from '@/domain/feedback/Attempt';
import { playHaptic } from '@/interaction/haptics';
import type { Draft } from '@/stores/draftStore';
import { useAttempts } from './queries/useAttempts';
import { useAbortController } from './useAbortController';
import { useProfile } from './useProfile';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

/** `failed`: the request got no answer or was refused. `reopened`: an earlier attempt is shown. */
export type AnswerResult =
  | { status: 'checking'; input: string }
  | { status: 'failed'; attempt: Attempt; error: unknown }
  | { status: 'answered' | 'reopened'; attempt: Attempt };

export interface AnswerControls {
  mode: PracticeMode;
  draft: Draft;
  /** The draft holds text or a recording. */
  hasUnsentAnswer: boolean;
  /** This exercise's attempts, newest first. */
  attempts: readonly Attempt[];
  /** Null while the learner composes an answer. */
  result: AnswerResult | null;
  updateDraft(changes: Partial<Draft>): void;
  /** Sends the draft's text for feedback. The caller must have the learner's consent. */
  checkAnswer(): void;
  /** Returns to composing, and cancels a check in progress. */
  closeResult(): void;
  reopenAttempt(attempt: Attempt): void;
  /** Stores the feedback that is left after a dismissal. */
  replaceFeedback(attempt: Attempt, feedback: Feedback): Promise<void>;
}

/** The draft, the feedback request and the history that Speaking and Writing share. */
export function useAnswer(lessonId: string, mode: PracticeMode): AnswerControls {
  const { api, attemptStore, progressStore } = useRuntime();
  const { drafts } = attemptStore;
  const { nativeLang, level } = useProfile();
  const runAction = useRunAction();
  const { renewSignal, abortSignal } = useAbortController();
  const [result, setResult] = useState<AnswerResult | null>(null);
  const exercise = { lessonId, mode };
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.getDraft(exercise));

  async function requestResult(
    input: string,
    signal: AbortSignal,
  ): Promise<AnswerResult & { attempt: Attempt }> {
    try {
      const feedback = await fetchFeedback(api, { ...exercise, input, nativeLang, level }, signal);
      return { status: 'answered', attempt: attemptStore.createAttempt(exercise, feedback) };
    } catch (error) {
      return { status: 'failed', attempt: attemptStore.createAttempt(exercise, null), error };
    }
  }

  async function checkAnswer(): Promise<void> {
    const signal = renewSignal();
    const input = drafts.getDraft(exercise).text;
    setResult({ status: 'checking', input });
    const nextResult = await requestResult(input, signal);
    if (signal.aborted) return;
    // Feedback that cannot be stored is still shown.
    await attemptStore.addAttempt(nextResult.attempt).finally(() => setResult(nextResult));
    if (nextResult.status === 'failed') return;
    playHaptic();
    await progressStore.recordStep(lessonId, mode);
  }

  return {
    mode,
    draft,
    hasUnsentAnswer: draft.text.trim() !== '' || draft.recording !== null,
    attempts: useAttempts(lessonId).data?.filter((attempt) => attempt.mode === mode) ?? [],
    result,
    updateDraft: (changes) => runAction(() => drafts.updateDraft(exercise, changes)),
    checkAnswer: () => runAction(checkAnswer),
    reopenAttempt: (attempt) => setResult({ status: 'reopened', attempt }),

    closeResult() {
      abortSignal();
      setResult(null);
    },

    async replaceFeedback(previousAttempt, feedback) {
      const attempt = { ...previousAttempt, feedback };
      await attemptStore.updateAttempt(attempt);
      setResult((shownResult) =>
        shownResult?.status !== 'checking' && shownResult?.attempt.id === attempt.id
          ? { ...shownResult, attempt }
          : shownResult,
      );
    },
  };
}
