import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptHistory } from '@/components/answer/AttemptHistory';
import { Prompt } from '@/components/answer/Prompt';
import { TargetPhrases } from '@/components/answer/TargetPhrases';
import { Notice, ScrollBody } from '@/components/common';
import { FrameList } from './FrameList';
import { FramesToggle } from './FramesToggle';
import { RecorderDock } from './RecorderDock';
import type { Speaking } from './useSpeaking';

export function RecorderView({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, areFramesShown } = speaking;
  const { isRecording } = speaking.recorder;
  return (
    <>
      <ScrollBody>
        {answer.hasUnsentAnswer && !isRecording && (
          <Notice
            icon="edit-note"
            tone="info"
            message={t('speaking.draft.message')}
            action={{ label: t('speaking.draft.open'), onPress: speaking.openEditor }}
          />
        )}
        <Prompt text={lesson.speakingPrompt} isCompact={areFramesShown} />
        {areFramesShown ? (
          <FrameList speaking={speaking} />
        ) : (
          <TargetPhrases lesson={lesson} isInert={isRecording} />
        )}
        {lesson.frames.length > 0 && !isRecording && (
          <FramesToggle
            action={areFramesShown ? 'hide' : 'show'}
            onPress={areFramesShown ? speaking.hideFrames : speaking.showFrames}
          />
        )}
        {!isRecording && <AttemptHistory answer={answer} />}
      </ScrollBody>
      <RecorderDock speaking={speaking} />
    </>
  );
}
