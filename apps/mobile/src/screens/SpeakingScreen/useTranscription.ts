import { useState } from 'react';
import { fetchTranscript } from '@/api/transcription';
import { useFeedbackConsent } from '@/components/answer/useFeedbackConsent';
import type { Recording } from '@/domain/recording/Recording';
import { useAbortController } from '@/hooks/useAbortController';
import { useRuntime } from '@/hooks/useRuntime';

const IDLE_STATE = { isPending: false, error: null };

export interface Transcription {
  isPending: boolean;
  /** Why the last request failed, or null. */
  error: unknown;
  /** Asks for consent first, if the learner has not given it. */
  transcribeRecording(recording: Recording): void;
  /** Cancels a request in progress, and clears the error. */
  resetTranscription(): void;
}

export function useTranscription(lessonId: string, onTranscript: (text: string) => void): Transcription {
  const { api, services } = useRuntime();
  const runWithConsent = useFeedbackConsent();
  const { renewSignal, abortSignal } = useAbortController();
  const [state, setState] = useState<Pick<Transcription, 'isPending' | 'error'>>(IDLE_STATE);

  async function requestTranscript({ path }: Recording): Promise<void> {
    const signal = renewSignal();
    setState({ isPending: true, error: null });
    try {
      const text = await fetchTranscript(api, services.fileStore, { lessonId, audioPath: path, signal });
      onTranscript(text);
      setState(IDLE_STATE);
    } catch (error) {
      if (!signal.aborted) setState({ isPending: false, error });
    }
  }

  return {
    ...state,
    transcribeRecording: (recording) => runWithConsent(() => void requestTranscript(recording)),
    resetTranscription() {
      abortSignal();
      setState(IDLE_STATE);
    },
  };
}
