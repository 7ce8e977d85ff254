import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function WordDetailScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="WordDetail" />
    </Screen>
  );
}
