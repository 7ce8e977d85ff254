import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function ReviewScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Review" />
    </Screen>
  );
}
