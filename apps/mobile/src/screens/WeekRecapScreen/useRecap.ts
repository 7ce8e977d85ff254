import { type DailyReadWeek, type DictEntry, normalizeHeadword } from '@mynah/shared';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  createRecapQuestions,
  getQuestionStatus,
  type QuestionStatus,
  type RecapQuestion,
} from '@/domain/dailyRead/recap';
import { useEntries } from '@/hooks/queries/useEntries';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';

export interface RecapState {
  questions: readonly RecapQuestion[];
  /** Equals the length of `questions` once the recap is finished. */
  questionIndex: number;
  listChoices(phrase: string): readonly string[];
  getStatus(phrase: string): QuestionStatus;
  /** Returns undefined while the phrase's entry is not available. */
  findEntry(phrase: string): DictEntry | undefined;
  chooseOption(phrase: string, option: string): void;
  showNextQuestion(): void;
  showResult(): void;
}

export function useRecap(week: DailyReadWeek): RecapState {
  const { openedDates } = useStore(useRuntime().dailyReadStore);
  const [questions] = useState(() => createRecapQuestions(week, openedDates));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [choicesByPhrase, setChoicesByPhrase] = useState<ReadonlyMap<string, string[]>>(new Map());
  const { entries } = useEntries(questions.map(({ phrase }) => phrase));
  const listChoices = (phrase: string): string[] => choicesByPhrase.get(phrase) ?? [];

  return {
    questions,
    questionIndex,
    listChoices,
    getStatus: (phrase) => getQuestionStatus(phrase, listChoices(phrase)),
    findEntry: (phrase) => entries.get(normalizeHeadword(phrase)),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    showResult: () => setQuestionIndex(questions.length),
    chooseOption(phrase, option) {
      playHaptic();
      setChoicesByPhrase(new Map(choicesByPhrase).set(phrase, [...listChoices(phrase), option]));
    },
  };
}
