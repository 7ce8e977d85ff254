import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function LessonReaderScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="LessonReader" />
    </Screen>
  );
}
