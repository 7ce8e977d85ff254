import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII } from '@/theme';
import { AppText, Illustration } from '../common';

interface IllustratedMessageProps {
  illustration: ComponentProps<typeof Illustration>['name'];
  title: string;
  message?: string;
}

/** A compact `StateView`, for a state that leaves the rest of the screen usable. */
export function IllustratedMessage({ illustration, title, message }: IllustratedMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <Illustration name={illustration} style={styles.picture} />
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  picture: { width: '25%', maxWidth: 96, aspectRatio: 5 / 4, borderRadius: RADII.button },
  texts: { flex: 1, gap: 2 },
});
