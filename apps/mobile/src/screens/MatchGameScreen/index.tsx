import type { ReactNode } from 'react';
import { BoardSkeleton } from '@/components/game/BoardSkeleton';
import { GameScreen } from '@/components/game/GameScreen';
import { buildMatchRound } from '@/domain/games/match';
import { MatchBoard } from './MatchBoard';

export function MatchGameScreen(): ReactNode {
  return (
    <GameScreen
      game="match"
      buildRound={buildMatchRound}
      Board={MatchBoard}
      skeleton={<BoardSkeleton rowCount={5} />}
    />
  );
}
