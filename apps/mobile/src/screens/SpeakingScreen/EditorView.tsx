import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/answer/AnswerForm';
import { AttemptHistory } from '@/components/answer/AttemptHistory';
import { Prompt } from '@/components/answer/Prompt';
import { TargetPhrases } from '@/components/answer/TargetPhrases';
import { IconButton } from '@/components/common';
import { BUTTON_HEIGHT } from '@/theme';
import { DraftRecording } from './DraftRecording';
import { TranscriptNotice } from './TranscriptNotice';
import type { Speaking } from './useSpeaking';

/** Takes a typed answer, or lets the learner confirm a transcript, so a misheard word is not their mistake. */
export function EditorView({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, transcription } = speaking;
  const { text, recording, isTranscript } = answer.draft;
  // Offered only for an empty field, because a transcript would replace what the learner typed.
  const transcribeAction =
    recording && text.trim() === ''
      ? { label: t('speaking.transcript.start'), onPress: () => transcription.transcribeRecording(recording) }
      : undefined;

  return (
    <AnswerForm
      answer={answer}
      kind={isTranscript ? 'transcript' : 'typed'}
      autoFocus={!recording && text === ''}
      label={t('speaking.answerLabel')}
      placeholder={t(recording ? 'speaking.transcript.placeholder' : 'speaking.placeholder')}
      submitLabel={t('speaking.submit')}
      mainAction={transcribeAction}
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
          <Prompt text={lesson.speakingPrompt} isCompact />
          <DraftRecording recording={recording} />
          <TranscriptNotice speaking={speaking} />
        </>
      }
      footer={
        <>
          <TargetPhrases lesson={lesson} />
          <AttemptHistory answer={answer} />
        </>
      }
    />
  );
}
