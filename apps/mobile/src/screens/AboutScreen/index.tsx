import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="About" />
    </Screen>
  );
}
