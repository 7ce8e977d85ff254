import type { ReactNode } from 'react';
import { RADII } from '@/theme';
import { ScrollBody, Skeleton, SkeletonBlock } from '../common';

interface BoardSkeletonProps {
  promptHeight?: number;
  rowCount: number;
}

export function BoardSkeleton({ promptHeight, rowCount }: BoardSkeletonProps): ReactNode {
  return (
    <ScrollBody>
      <Skeleton>
        <SkeletonBlock height={4} />
        <SkeletonBlock height={20} width="60%" />
        {promptHeight !== undefined && <SkeletonBlock height={promptHeight} radius={RADII.hero} />}
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonBlock key={index} height={64} radius={RADII.button} />
        ))}
      </Skeleton>
    </ScrollBody>
  );
}
