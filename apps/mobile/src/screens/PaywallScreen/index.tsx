import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PaywallScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Paywall" />
    </Screen>
  );
}
