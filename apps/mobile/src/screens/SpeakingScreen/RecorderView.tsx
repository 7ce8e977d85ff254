import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptHistory } from '@/components/answer/AttemptHistory';
import { Prompt } from '@/components/answer/Prompt';
import { TargetPhrases } from '@/components/answer/TargetPhrases';
import { Button, Notice, ScrollBody } from '@/components/common';
import { FrameList } from './FrameList';
import { RecorderDock } from './RecorderDock';
import { styles } from './styles';
import type { Speaking } from './useSpeaking';

export function RecorderView({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, areFramesShown, hasUnsentAnswer } = speaking;
  const { isRecording } = speaking.recorder;
  return (
    <>
      <ScrollBody>
        {hasUnsentAnswer && !isRecording && (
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
          <Button
            label={t(areFramesShown ? 'speaking.frames.hide' : 'speaking.frames.show')}
            icon={areFramesShown ? 'chat-bubble-outline' : 'lightbulb-outline'}
            variant="text"
            size="small"
            onPress={() => speaking.setAreFramesShown(!areFramesShown)}
            style={styles.framesToggle}
          />
        )}
        {!isRecording && <AttemptHistory answer={answer} />}
      </ScrollBody>
      <RecorderDock speaking={speaking} />
    </>
  );
}
