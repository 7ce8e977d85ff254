import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function LegalScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Legal" />
    </Screen>
  );
}
