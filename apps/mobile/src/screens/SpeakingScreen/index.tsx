import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function SpeakingScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Speaking" />
    </Screen>
  );
}
