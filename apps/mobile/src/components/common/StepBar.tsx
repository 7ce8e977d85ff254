import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ProgressBar } from './ProgressBar';

interface StepBarProps {
  /** One segment per item, filled where true. */
  steps: readonly boolean[];
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function StepBar({ steps, label, style }: StepBarProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, style]}>
      {steps.map((isFilled, index) => (
        <ProgressBar key={index} fraction={isFilled ? 1 : 0} style={styles.segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1 },
});
