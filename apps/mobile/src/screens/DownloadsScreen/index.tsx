import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function DownloadsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Downloads" />
    </Screen>
  );
}
