import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PlayerScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Player" />
    </Screen>
  );
}
