import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, Screen, Skeleton, SkeletonBlock } from '@/components/common';
import { RADII } from '@/theme';
import { COVER_HEIGHT, DAY_SIZE, styles } from './styles';

const CHIP_WIDTHS = ['30%', '36%', '24%'] as const;
const LINE_WIDTHS = ['100%', '64%', '100%', '92%', '38%', '100%', '72%'] as const;

/** The blocks of an article, for use inside a `Skeleton`. */
export function ArticleBlocks(): ReactNode {
  return (
    <View style={styles.articleBlocks}>
      <SkeletonBlock height={12} width="42%" />
      <SkeletonBlock height={24} width="76%" />
      <View style={styles.phrases}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} height={34} width={width} radius={RADII.pill} />
        ))}
      </View>
      {LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} height={16} width={width} />
      ))}
    </View>
  );
}

export function WeekSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Skeleton style={[StyleSheet.absoluteFill, styles.weekSkeleton]}>
        <SkeletonBlock height={insets.top + COVER_HEIGHT} radius={0} />
        <View style={styles.days}>
          {Array.from({ length: daysInWeek }, (_, index) => (
            <SkeletonBlock key={index} height={DAY_SIZE} width={DAY_SIZE} radius={RADII.pill} />
          ))}
        </View>
        <View style={styles.footer}>
          <ArticleBlocks />
        </View>
      </Skeleton>
      <Header />
    </Screen>
  );
}
