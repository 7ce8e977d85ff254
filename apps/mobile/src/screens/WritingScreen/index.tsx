import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function WritingScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Writing" />
    </Screen>
  );
}
