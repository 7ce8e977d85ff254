import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function ListenScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Listen" />
    </Screen>
  );
}
