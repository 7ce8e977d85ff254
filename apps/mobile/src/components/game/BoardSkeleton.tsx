import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';
import { ScrollBody, Skeleton, SkeletonBlock } from '../common';

const MIN_PROMPT_HEIGHT = 120;

interface BoardSkeletonProps {
  hasPrompt?: boolean;
  rowCount: number;
}

export function BoardSkeleton({ hasPrompt = false, rowCount }: BoardSkeletonProps): ReactNode {
  return (
    <ScrollBody hasBottomInset>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={4} />
        <SkeletonBlock height={20} width="60%" />
        {hasPrompt && <SkeletonBlock height={MIN_PROMPT_HEIGHT} flexGrow={1} radius={RADII.hero} />}
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonBlock key={index} height={64} radius={RADII.button} />
        ))}
      </Skeleton>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
});
