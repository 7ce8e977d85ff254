import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
