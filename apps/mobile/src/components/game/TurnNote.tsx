import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { Turn } from '@/domain/games/turn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, useTheme } from '@/theme';
import { AppText, Icon } from '../common';

const MAX_WINDOW_HEIGHT_FRACTION = 0.3;
const APPEARANCES = {
  open: { icon: 'lightbulb', tone: 'accent' },
  solved: { icon: 'check-circle', tone: 'success' },
  revealed: { icon: 'visibility', tone: 'primary' },
} as const;

interface TurnNoteProps {
  status: Turn['status'];
  /** What a screen reader says after the title, when the note appears. */
  announcement: string;
  action: ReactNode;
  children: ReactNode;
}

/** The panel of a hint or an answer. It scrolls rather than cover the question. */
export function TurnNote({ status, announcement, action, children }: TurnNoteProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const { icon, tone } = APPEARANCES[status];
  const title = t(`games.status.${status}`);
  useAnnouncement(`${title}. ${announcement}`);

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.normal)}
      style={[styles.note, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <ScrollView
        style={{ flexGrow: 0, maxHeight }}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        // Spell and Story Weave show the hint inside another ScrollView.
        nestedScrollEnabled
      >
        <View style={styles.heading}>
          <Icon name={icon} size={20} color={tone} />
          <AppText role="heading" variant="bodyStrong" color={tone} style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  note: { borderRadius: RADII.card, overflow: 'hidden' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    marginTop: 2,
    paddingLeft: 16,
    paddingRight: 4,
  },
  title: { flex: 1 },
  body: { gap: 6, paddingHorizontal: 16, paddingBottom: 14 },
});
