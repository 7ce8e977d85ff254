import { type DailyReadWeek, type DictEntry, normalizeHeadword } from '@mynah/shared';
import { useState } from 'react';
import { createRecapQuestions, type RecapQuestion } from '@/domain/dailyRead/recap';
import { applyAnswer, NEW_TURN, type Turn } from '@/domain/games/turn';
import { useEntries } from '@/hooks/queries/useEntries';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';

/** A question is identified by its `phrase`. */
export interface RecapState {
  questions: readonly RecapQuestion[];
  /** Equals the length of `questions` once the recap is finished. */
  questionIndex: number;
  getTurn(phrase: string): Turn;
  /** Returns undefined while the entry is not available. */
  findEntry(phrase: string): DictEntry | undefined;
  submitAnswer(phrase: string, answer: string): void;
  revealAnswer(phrase: string): void;
  showNextQuestion(): void;
  showResult(): void;
}

export function useRecap(week: DailyReadWeek): RecapState {
  const { dailyReadStore } = useRuntime();
  const [questions] = useState(() => createRecapQuestions(week, dailyReadStore.getState().openedDates));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [turns, setTurns] = useState<ReadonlyMap<string, Turn>>(new Map());
  const { entries } = useEntries(questions.map(({ phrase }) => phrase));
  const getTurn = (phrase: string): Turn => turns.get(phrase) ?? NEW_TURN;
  const setTurn = (phrase: string, turn: Turn): void => setTurns(new Map(turns).set(phrase, turn));

  return {
    questions,
    questionIndex,
    getTurn,
    findEntry: (phrase) => entries.get(normalizeHeadword(phrase)),
    revealAnswer: (phrase) => setTurn(phrase, { ...getTurn(phrase), status: 'revealed' }),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    showResult: () => setQuestionIndex(questions.length),
    submitAnswer(phrase, answer) {
      playHaptic();
      setTurn(phrase, applyAnswer(getTurn(phrase), answer, answer === phrase));
    },
  };
}
