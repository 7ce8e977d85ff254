import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADII } from '@/theme';
import { Skeleton, SkeletonBlock } from '../common';

/** A prompt above two panels, which is how Speaking and Writing both begin. */
export function StepSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock height={26} />
      <SkeletonBlock width="70%" height={26} />
      <View style={styles.panels}>
        <SkeletonBlock height={96} radius={RADII.card} />
        <SkeletonBlock height={96} radius={RADII.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER, paddingTop: 12 },
  panels: { gap: 12, marginTop: 12 },
});
