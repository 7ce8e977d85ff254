import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function SavedScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Saved" />
    </Screen>
  );
}
