import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function CollocationGameScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CollocationGame" />
    </Screen>
  );
}
