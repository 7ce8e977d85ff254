import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function ShadowingScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Shadowing" />
    </Screen>
  );
}
