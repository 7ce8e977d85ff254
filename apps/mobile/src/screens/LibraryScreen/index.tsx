import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function LibraryScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
