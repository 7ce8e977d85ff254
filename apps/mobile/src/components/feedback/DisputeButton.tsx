import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '@/theme';
import { AppText, Icon, Touchable } from '../common';

/** A low-emphasis button that lets the learner reject a part of the feedback. */
export function DisputeButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="outlined-flag" size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
