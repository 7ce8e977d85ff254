import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function StoryGameScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="StoryGame" />
    </Screen>
  );
}
