import type { ReactNode } from 'react';
import { BoardSkeleton } from '@/components/game/BoardSkeleton';
import { GameScreen } from '@/components/game/GameScreen';
import { buildSpellRound } from '@/domain/games/spell';
import { SpellBoard } from './SpellBoard';

export function SpellGameScreen(): ReactNode {
  return (
    <GameScreen
      game="spell"
      buildRound={buildSpellRound}
      Board={SpellBoard}
      skeleton={<BoardSkeleton hasPrompt rowCount={1} />}
    />
  );
}
