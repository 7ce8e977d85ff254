import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function DailyReadScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DailyRead" />
    </Screen>
  );
}
