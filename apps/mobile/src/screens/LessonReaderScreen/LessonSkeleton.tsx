import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/common';
import { RADII } from '@/theme';
import { COVER_SIZE, styles } from './styles';

const LAST_LINE_WIDTHS = ['35%', '70%', '50%', '25%', '60%', '40%'] as const;

export function LessonSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.titleRow}>
        <SkeletonBlock width={COVER_SIZE} height={COVER_SIZE} radius={RADII.button} />
        <View style={styles.skeletonTitles}>
          <SkeletonBlock width="45%" height={12} />
          <SkeletonBlock width="80%" height={22} />
          <SkeletonBlock width="40%" height={12} />
        </View>
      </View>
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonLines}>
          <SkeletonBlock height={16} />
          <SkeletonBlock height={16} width={width} />
        </View>
      ))}
    </Skeleton>
  );
}
