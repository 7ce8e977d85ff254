import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody, Skeleton, SkeletonBlock } from '@/components/common';
import { BUTTON_HEIGHT, RADII } from '@/theme';
import { styles } from './styles';

const TRACK_HEIGHT = 84;
const RECORD_BUTTON_SIZE = 88;

export function ShadowingSkeleton(): ReactNode {
  return (
    <ScrollBody hasBottomInset>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={4} />
        <View style={[styles.sentenceArea, styles.sentenceSkeleton]}>
          <SkeletonBlock height={26} />
          <SkeletonBlock height={26} width="70%" />
        </View>
        <SkeletonBlock height={TRACK_HEIGHT} radius={RADII.card} />
        <SkeletonBlock height={TRACK_HEIGHT} radius={RADII.card} />
        <SkeletonBlock height={BUTTON_HEIGHT} radius={RADII.button} />
        <View style={styles.dockSkeleton}>
          <SkeletonBlock height={RECORD_BUTTON_SIZE} width={RECORD_BUTTON_SIZE} radius={RADII.pill} />
        </View>
      </Skeleton>
    </ScrollBody>
  );
}
