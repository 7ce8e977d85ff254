import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { AnswerForm } from '@/components/answer/AnswerForm';
import { AttemptHistory } from '@/components/answer/AttemptHistory';
import { Prompt } from '@/components/answer/Prompt';
import { TargetPhrases } from '@/components/answer/TargetPhrases';
import { type ButtonProps, IconButton } from '@/components/common';
import { BUTTON_HEIGHT } from '@/theme';
import { DraftRecording } from './DraftRecording';
import { FramesToggle } from './FramesToggle';
import { TranscriptHeading } from './TranscriptHeading';
import { TranscriptNotice } from './TranscriptNotice';
import type { Speaking } from './useSpeaking';

/** Takes a typed answer, or lets the learner confirm a transcript, so a misheard word is not their mistake. */
export function EditorView({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, transcription, endReason } = speaking;
  const { text, recording, isTranscript } = answer.draft;

  /** Offered only for an empty field, because each of these would replace what the learner typed. */
  function getRecordingAction(): ButtonProps | undefined {
    if (!recording || text.trim() !== '') return undefined;
    if (hasErrorCode(transcription.error, 'audio_silent', 'audio_invalid', 'audio_too_long'))
      return { label: t('speaking.transcript.recordAgain'), onPress: speaking.startNextAttempt };
    return {
      label: t(transcription.error === null ? 'speaking.transcript.start' : 'common.retry'),
      onPress: () => transcription.transcribeRecording(recording),
    };
  }

  return (
    <AnswerForm
      answer={answer}
      kind={isTranscript ? 'transcript' : 'typed'}
      autoFocus={!answer.hasUnsentAnswer}
      label={t('speaking.answerLabel')}
      placeholder={t(recording ? 'speaking.transcript.placeholder' : 'speaking.placeholder')}
      submitLabel={t('speaking.submit')}
      mainAction={getRecordingAction()}
      leadingButton={
        <IconButton
          icon="mic"
          label={t('speaking.recordInstead')}
          variant="tonal"
          size={BUTTON_HEIGHT}
          onPress={speaking.openRecorder}
        />
      }
      header={
        <>
          {isTranscript ? (
            <TranscriptHeading isAtLimit={endReason === 'limit'} />
          ) : (
            <Prompt text={lesson.speakingPrompt} isCompact />
          )}
          <DraftRecording recording={recording} />
          {recording && (!isTranscript || transcription.error !== null) && (
            <TranscriptNotice speaking={speaking} />
          )}
        </>
      }
      footer={
        !recording && (
          <>
            <TargetPhrases lesson={lesson} />
            {lesson.frames.length > 0 && <FramesToggle action="show" onPress={speaking.showFrames} />}
            <AttemptHistory answer={answer} />
          </>
        )
      }
    />
  );
}
