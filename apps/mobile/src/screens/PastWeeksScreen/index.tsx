import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PastWeeksScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PastWeeks" />
    </Screen>
  );
}
