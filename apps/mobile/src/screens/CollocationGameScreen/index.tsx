import type { ReactNode } from 'react';
import { BoardSkeleton } from '@/components/game/BoardSkeleton';
import { GameScreen } from '@/components/game/GameScreen';
import { buildCollocationRound } from '@/domain/games/collocation';
import { CollocationBoard } from './CollocationBoard';

export function CollocationGameScreen(): ReactNode {
  return (
    <GameScreen
      game="collocation"
      buildRound={buildCollocationRound}
      Board={CollocationBoard}
      skeleton={<BoardSkeleton hasPrompt rowCount={4} />}
    />
  );
}
