import type { ReactNode } from 'react';
import { BoardSkeleton } from '@/components/game/BoardSkeleton';
import { GameScreen } from '@/components/game/GameScreen';
import { buildQuizRound } from '@/domain/games/quiz';
import { QuizBoard } from './QuizBoard';

export function QuizGameScreen(): ReactNode {
  return (
    <GameScreen
      game="quiz"
      buildRound={buildQuizRound}
      Board={QuizBoard}
      skeleton={<BoardSkeleton hasPrompt rowCount={2} />}
    />
  );
}
