import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
