import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function MatchGameScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MatchGame" />
    </Screen>
  );
}
