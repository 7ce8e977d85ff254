import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function WeekRecapScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="WeekRecap" />
    </Screen>
  );
}
