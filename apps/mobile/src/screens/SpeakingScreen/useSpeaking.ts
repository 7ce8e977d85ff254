import { type Lesson, MAX_RECORDING_SECONDS } from '@mynah/shared';
import { useState } from 'react';
import { appendFilledFrames, fillFrame } from '@/domain/feedback/frames';
import { shouldOfferFrames } from '@/domain/feedback/shouldOfferFrames';
import { type AnswerControls, useAnswer } from '@/hooks/useAnswer';
import { type EndReason, type RecordingControls, useRecording } from '@/hooks/useRecording';
import { type Transcription, useTranscription } from './useTranscription';

export const MAX_RECORDING_MS = MAX_RECORDING_SECONDS * 1000;

export interface Speaking {
  lesson: Lesson;
  answer: AnswerControls;
  recorder: RecordingControls;
  transcription: Transcription;
  /** The text editor is shown, instead of the recorder. */
  isEditing: boolean;
  /** How the draft's recording ended, if it was made on this visit. */
  endReason: EndReason | null;
  areFramesShown: boolean;
  areFramesOffered: boolean;
  /** The frames with no empty blank. */
  filledFrames: string[];
  /** Also opens the recorder, above which the frames are listed. */
  showFrames(): void;
  hideFrames(): void;
  /** Also copies the filled frames into the text. */
  openEditor(): void;
  /** Leaves the result for the editor. */
  editAnswer(): void;
  openRecorder(): void;
  /** Clears the draft and opens the recorder. A sent answer stays among the earlier attempts. */
  startNextAttempt(): void;
}

export function useSpeaking(lesson: Lesson): Speaking {
  const answer = useAnswer(lesson.id, 'speak');
  const { draft, result, updateDraft } = answer;
  const [isEditing, setIsEditing] = useState(answer.hasUnsentAnswer);
  const [areFramesShown, setAreFramesShown] = useState(Object.keys(draft.blankValuesByFrame).length > 0);
  const [endReason, setEndReason] = useState<EndReason | null>(null);
  const transcription = useTranscription(lesson.id, (text) => updateDraft({ text, isTranscript: true }));

  const recorder = useRecording({
    maxDurationMs: MAX_RECORDING_MS,
    unmountReason: 'interrupted',
    onRecorded(recording, reason) {
      updateDraft({ recording, text: '', isTranscript: false });
      setEndReason(reason);
      setIsEditing(true);
      transcription.resetTranscription();
      if (reason !== 'interrupted') transcription.transcribeRecording(recording);
    },
  });

  const canOfferFrames = lesson.frames.length > 0 && !areFramesShown;
  const latestAttempt = result?.status === 'answered' || result?.status === 'failed' ? result.attempt : null;

  return {
    lesson,
    answer,
    recorder,
    transcription,
    isEditing,
    endReason,
    areFramesShown,
    areFramesOffered:
      canOfferFrames && latestAttempt !== null && shouldOfferFrames(latestAttempt, answer.attempts),
    filledFrames: lesson.frames.filter((frame) => fillFrame(frame, draft.blankValuesByFrame[frame]) !== null),
    hideFrames: () => setAreFramesShown(false),
    openRecorder: () => setIsEditing(false),

    showFrames() {
      setAreFramesShown(true);
      setIsEditing(false);
    },

    editAnswer() {
      setIsEditing(true);
      answer.closeResult();
    },

    openEditor() {
      if (areFramesShown && !draft.isTranscript)
        updateDraft({ text: appendFilledFrames(draft.text, lesson.frames, draft.blankValuesByFrame) });
      recorder.clearProblem();
      setIsEditing(true);
    },

    startNextAttempt() {
      updateDraft({ recording: null, text: '', isTranscript: false });
      setIsEditing(false);
      answer.closeResult();
    },
  };
}
