import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, useTheme } from '@/theme';

const BAR_WIDTH = 3;

interface WaveformProps {
  /** One bar each, from 0 to 100. */
  levels: readonly number[];
  height: number;
  color: ColorName;
  /** The bars after this many are greyed out: not played yet, or not recorded yet. */
  activeBarCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function Waveform({
  levels,
  height,
  color,
  activeBarCount = Infinity,
  style,
}: WaveformProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bars, { height }, style]}>
      {levels.map((level, index) => (
        <View key={index} style={styles.slot}>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(BAR_WIDTH, (level / 100) * height),
                backgroundColor: colors[index < activeBarCount ? color : 'border'],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center' },
  slot: { flex: 1 },
  bar: { width: '55%', maxWidth: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
