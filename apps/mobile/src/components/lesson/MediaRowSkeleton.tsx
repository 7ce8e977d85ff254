import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/theme';
import { SkeletonBlock } from '../common';
import { useThumbnailSize } from './useThumbnailSize';

/** The blocks of `rowCount` rows, for use inside a `Skeleton`. */
export function MediaRowSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const thumbnailSize = useThumbnailSize();
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock {...thumbnailSize} radius={RADII.tile} />
      <View style={styles.texts}>
        <SkeletonBlock height={14} width="70%" />
        <SkeletonBlock height={12} width="40%" />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 8 },
});
