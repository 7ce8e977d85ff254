import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function LessonSummaryScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="LessonSummary" />
    </Screen>
  );
}
