import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII, type Tone, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** A screen reader says the message when it appears. For the result of an action, or a failure. */
  isAlert?: boolean;
}

/** A tinted line within a screen: a tip, a hint or a condition. */
export function Notice({
  icon,
  message,
  tone = 'accent',
  action,
  isAlert = tone === 'error',
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
  },
  // The action moves below a message that does not fit beside it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
    paddingVertical: 12,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    marginVertical: -10,
    justifyContent: 'center',
  },
});
