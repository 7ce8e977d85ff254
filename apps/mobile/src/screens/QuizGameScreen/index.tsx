import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function QuizGameScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="QuizGame" />
    </Screen>
  );
}
