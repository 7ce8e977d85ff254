import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PlaylistPickerScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PlaylistPicker" />
    </Screen>
  );
}
