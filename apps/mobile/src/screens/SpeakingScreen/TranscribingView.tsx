import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Prompt } from '@/components/answer/Prompt';
import { BottomBar, Button, Panel, ScrollBody, Skeleton, SkeletonBlock } from '@/components/common';
import { IllustratedMessage } from '@/components/recording/IllustratedMessage';
import { DraftRecording } from './DraftRecording';
import type { Speaking } from './useSpeaking';

const LINE_WIDTHS = ['100%', '92%', '96%', '55%'] as const;

export function TranscribingView({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, transcription } = speaking;
  return (
    <>
      <ScrollBody>
        <Prompt text={lesson.speakingPrompt} isCompact />
        <DraftRecording recording={answer.draft.recording} />
        <IllustratedMessage
          illustration="thinking"
          title={t('speaking.transcript.waiting')}
          message={t('speaking.transcript.waitingNote')}
        />
        <Panel>
          <Skeleton>
            {LINE_WIDTHS.map((width) => (
              <SkeletonBlock key={width} width={width} height={18} />
            ))}
          </Skeleton>
        </Panel>
      </ScrollBody>
      <BottomBar>
        <Button
          label={t('speaking.transcript.typeInstead')}
          variant="neutral"
          onPress={transcription.resetTranscription}
        />
      </BottomBar>
    </>
  );
}
