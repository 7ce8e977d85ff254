import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/domain/reading/Reading';
import { BUTTON_HEIGHT } from '@/theme';
import { AudioGate } from '../audio/AudioGate';
import { ElapsedTime } from '../audio/ElapsedTime';
import { PlayButton } from '../audio/PlayButton';
import { RateButton } from '../audio/RateButton';
import { Scrubber } from '../audio/Scrubber';
import { BottomBar } from '../common';

/** A one-row bottom bar: play, position and speed. */
export function CompactControls({ reading }: { reading: Reading }): ReactNode {
  return (
    <BottomBar isRaised>
      <AudioGate reading={reading}>
        <View style={styles.row}>
          <PlayButton reading={reading} size={BUTTON_HEIGHT} />
          <Scrubber reading={reading} style={styles.scrubber} />
          <ElapsedTime reading={reading} />
          <RateButton />
        </View>
      </AudioGate>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  scrubber: { flex: 1, marginHorizontal: 12 },
});
