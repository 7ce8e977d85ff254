import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '@/theme';
import { Skeleton, SkeletonBlock } from '../common';

/** What lies below the headword, while the entry loads. */
export function EntrySkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={14} width="36%" />
      <SkeletonBlock height={20} width="28%" />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="74%" />
      <View style={{ flexDirection: 'row', gap: 8, paddingVertical: 12 }}>
        <SkeletonBlock height={34} width="32%" radius={RADII.pill} />
        <SkeletonBlock height={34} width="26%" radius={RADII.pill} />
        <SkeletonBlock height={34} width="30%" radius={RADII.pill} />
      </View>
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="48%" />
    </Skeleton>
  );
}
