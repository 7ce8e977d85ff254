import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme';
import { Touchable } from '../common';

interface ActionRowProps {
  onPress(): void;
  /** A second control. It lies beside the pressable content, because a screen reader skips a nested one. */
  action: ReactNode;
  children: ReactNode;
}

export function ActionRow({ onPress, action, children }: ActionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        {children}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, justifyContent: 'center', gap: 2, minHeight: 60, paddingVertical: 11 },
}));
