import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PracticeScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Practice" />
    </Screen>
  );
}
