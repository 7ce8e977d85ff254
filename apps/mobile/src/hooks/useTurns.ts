import { useEffect, useEffectEvent, useState } from 'react';
import type { Game } from '@/domain/games/GameRound';
import type { Round } from '@/domain/games/Round';
import { applyAnswer, NEW_TURN, type Turn } from '@/domain/games/turn';
import { playHaptic } from '@/interaction/haptics';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

/** These games show a right answer in place, so they need no pause after it. */
const CONTINUOUS_GAMES: readonly Game[] = ['match', 'story'];

export interface TurnControls {
  /** One for each word of the round. */
  turns: readonly Turn[];
  /** -1 once the learner has left the last turn. */
  activeIndex: number;
  activeTurn: Turn;
  isRoundComplete: boolean;
  selectTurn(index: number): void;
  submitAnswer(answer: string, isCorrect: boolean): void;
  revealAnswer(): void;
  advanceTurn(): void;
}

const findOpenIndex = (turns: readonly Turn[]): number => turns.findIndex(({ status }) => status === 'open');

/** Tracks the answers of one round, and stores the round when it is complete. It never edits a card. */
export function useTurns(game: Game, { words, story }: Round): TurnControls {
  const { gameRoundStore } = useRuntime();
  const runAction = useRunAction();
  const [turns, setTurns] = useState(() => words.map(() => NEW_TURN));
  const [activeIndex, setActiveIndex] = useState(0);
  const activeTurn = turns[activeIndex] ?? NEW_TURN;
  const isRoundComplete = findOpenIndex(turns) === -1;

  const storeRound = useEffectEvent(() =>
    runAction(() =>
      gameRoundStore.addRound({
        game,
        cardIds: words.map(({ card }) => card.id),
        story: story?.text ?? null,
        storyTitle: story?.title ?? null,
      }),
    ),
  );
  useEffect(() => {
    if (isRoundComplete) storeRound();
  }, [isRoundComplete]);

  function replaceActiveTurn(nextTurn: Turn): void {
    const nextTurns = turns.map((turn, index) => (index === activeIndex ? nextTurn : turn));
    const openIndex = findOpenIndex(nextTurns);
    setTurns(nextTurns);
    if (nextTurn.status === 'solved' && CONTINUOUS_GAMES.includes(game) && openIndex !== -1)
      setActiveIndex(openIndex);
  }

  return {
    turns,
    activeIndex,
    activeTurn,
    isRoundComplete,
    selectTurn: setActiveIndex,
    revealAnswer: () => replaceActiveTurn({ ...activeTurn, status: 'revealed' }),
    advanceTurn: () => setActiveIndex(findOpenIndex(turns)),
    submitAnswer(answer, isCorrect) {
      playHaptic();
      replaceActiveTurn(applyAnswer(activeTurn, answer, isCorrect));
    },
  };
}
