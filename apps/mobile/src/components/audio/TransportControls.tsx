import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/domain/reading/Reading';
import type { SkipControls } from '@/hooks/useSkipControls';
import { BUTTON_HEIGHT } from '@/theme';
import { IconButton } from '../common';
import { PlayButton } from './PlayButton';
import { RateButton } from './RateButton';

interface TransportControlsProps extends SkipControls {
  reading: Reading;
  playButtonSize: number;
  repeatButton: ReactNode;
}

/** The row of speed, previous, play, next and repeat. */
export function TransportControls({
  reading,
  previous,
  next,
  playButtonSize,
  repeatButton,
}: TransportControlsProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.leadingSide}>
        <RateButton />
      </View>
      <IconButton icon="skip-previous" size={BUTTON_HEIGHT} isRepeatable {...previous} />
      <PlayButton reading={reading} size={playButtonSize} />
      <IconButton icon="skip-next" size={BUTTON_HEIGHT} isRepeatable {...next} />
      <View style={styles.trailingSide}>{repeatButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -10 },
  leadingSide: { minWidth: 56, alignItems: 'flex-start' },
  trailingSide: { minWidth: 56, alignItems: 'flex-end' },
});
