import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function DictionaryScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Dictionary" />
    </Screen>
  );
}
