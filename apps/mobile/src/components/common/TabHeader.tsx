import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
});
