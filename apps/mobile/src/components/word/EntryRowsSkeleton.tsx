import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../common';

const HEADWORD_WIDTHS = ['32%', '44%', '26%', '38%'] as const;

export function EntryRowsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {HEADWORD_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <SkeletonBlock height={18} width={width} />
          <SkeletonBlock height={12} width="80%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 0 },
  skeletonRow: { gap: 10, paddingVertical: 15 },
});
