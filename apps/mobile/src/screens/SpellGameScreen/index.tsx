import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function SpellGameScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="SpellGame" />
    </Screen>
  );
}
