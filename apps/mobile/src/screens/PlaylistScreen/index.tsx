import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function PlaylistScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Playlist" />
    </Screen>
  );
}
