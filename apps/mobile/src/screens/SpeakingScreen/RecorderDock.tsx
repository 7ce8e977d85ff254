import { MAX_RECORDING_SECONDS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '@/components/common';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { Dock } from '@/components/recording/Dock';
import { LiveWaveform } from '@/components/recording/LiveWaveform';
import { RecorderControls } from '@/components/recording/RecorderControls';
import { RecordingTimer } from '@/components/recording/RecordingTimer';
import { formatDuration } from '@/domain/duration';
import type { RecordingControls } from '@/hooks/useRecording';
import { useSheet } from '@/hooks/useSheet';
import { BUTTON_HEIGHT } from '@/theme';
import { styles } from './styles';
import { MAX_RECORDING_MS, type Speaking } from './useSpeaking';

function LiveMeter({ meter }: Pick<RecordingControls, 'meter'>): ReactNode {
  return (
    <View style={styles.meter}>
      <LiveWaveform meter={meter} height={52} color="primary" />
      <View style={styles.timer}>
        <RecordingTimer meter={meter} variant="section" />
        <AppText variant="caption" color="textSecondary">{`/ ${formatDuration(MAX_RECORDING_MS)}`}</AppText>
      </View>
    </View>
  );
}

export function RecorderDock({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { answer, recorder, areFramesShown, filledFrames } = speaking;

  const confirmReplacement = (): void =>
    openSheet(
      <ConfirmSheet
        title={t('speaking.draft.replaceTitle')}
        message={t('feedback.replacesDraft')}
        confirmLabel={t('speaking.draft.replace')}
        onConfirm={recorder.startRecording}
      />,
    );

  function getHint(): string {
    if (!areFramesShown) return t('speaking.recordHint', { seconds: MAX_RECORDING_SECONDS });
    const count = filledFrames.length;
    return count > 0 ? t('speaking.frames.sayHint', { count }) : t('speaking.frames.fillHint');
  }

  return (
    <Dock>
      <RecorderControls
        recorder={answer.hasUnsentAnswer ? { ...recorder, startRecording: confirmReplacement } : recorder}
        purpose="speaking"
        leadingButton={
          recorder.isRecording ? (
            <IconButton
              icon="delete-outline"
              label={t('recording.discard')}
              variant="neutral"
              size={BUTTON_HEIGHT}
              onPress={recorder.discardRecording}
            />
          ) : null
        }
        trailingButton={
          <IconButton
            icon="keyboard"
            label={t('speaking.type')}
            variant="neutral"
            size={BUTTON_HEIGHT}
            disabled={recorder.isRecording}
            onPress={speaking.openEditor}
          />
        }
      >
        {recorder.isRecording ? (
          <LiveMeter meter={recorder.meter} />
        ) : (
          <AppText color="textSecondary" align="center">
            {getHint()}
          </AppText>
        )}
      </RecorderControls>
    </Dock>
  );
}
