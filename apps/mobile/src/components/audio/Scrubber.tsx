import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Reading } from '@/domain/reading/Reading';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { useSentenceSkip } from '@/hooks/useSkipControls';
import { MIN_TARGET_SIZE, useTheme } from '@/theme';

const POSITION_STEP_MS = 200;
const THUMB_SIZE = 14;

interface ScrubberProps {
  reading: Reading;
  style?: StyleProp<ViewStyle>;
}

/** Shows and moves the position. A screen reader adjusts it one sentence at a time. */
export function Scrubber({ reading, style }: ScrubberProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playbackStore } = useRuntime();
  const { previous, next } = useSentenceSkip(reading);
  const sentenceIndex = useReadingPlayback(reading, (playback) => playback.sentenceIndex);
  const stepCount = useReadingPlayback(reading, ({ positionMs }) => Math.ceil(positionMs / POSITION_STEP_MS));
  // Holding `value` during a drag keeps the playing position from pulling the thumb back.
  const [dragStartMs, setDragStartMs] = useState<number | null>(null);

  const finishDrag = (positionMs: number): void => {
    playbackStore.seekReading(reading, Math.round(positionMs));
    setDragStartMs(null);
  };

  return (
    <View
      accessible
      // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={t('player.position')}
      aria-valuetext={t('player.sentencePosition', {
        current: sentenceIndex + 1,
        total: reading.sentences.length,
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        (nativeEvent.actionName === 'increment' ? next : previous).onPress()
      }
      style={style}
    >
      <View aria-hidden>
        <Slider
          maximumValue={reading.durationMs ?? 0}
          value={dragStartMs ?? stepCount * POSITION_STEP_MS}
          onSlidingStart={setDragStartMs}
          onSlidingComplete={finishDrag}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
