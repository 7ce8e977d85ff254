import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Panel } from '../common';

export const TRACK_WAVEFORM_HEIGHT = 36;

interface TrackPanelProps {
  label: string;
  /** A round button or icon at the start. */
  button: ReactNode;
  /** A duration or a timer, opposite the label. */
  time?: ReactNode;
  /** A waveform, or a hint instead. */
  children: ReactNode;
}

export function TrackPanel({ label, button, time, children }: TrackPanelProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      {button}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          {time}
        </View>
        <View style={styles.waveform}>{children}</View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  content: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  waveform: { minHeight: TRACK_WAVEFORM_HEIGHT, justifyContent: 'center' },
});
