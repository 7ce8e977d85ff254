import type { Card } from '@mynah/shared';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createMistakeCard, createWordCard, type MistakeDraft } from '../src/domain/review/createCard';

const SOURCE_TITLE = 'A slow morning';

const SAMPLE_WORDS = [
  {
    headword: 'habit',
    dueInDays: 0,
    sentence: 'Last spring I decided to take my time and build a new habit.',
  },
  { headword: 'quiet', dueInDays: 0, sentence: 'I look forward to those ten quiet minutes.' },
  { headword: 'tired', dueInDays: 0, sentence: "By eight o'clock I already felt tired." },
  { headword: 'in a hurry', dueInDays: 0, sentence: 'I was always in a hurry, so she never saw my face.' },
  { headword: 'ticket', dueInDays: 0 },
  { headword: 'decision', dueInDays: 0 },
  { headword: 'promise', dueInDays: 1 },
  { headword: 'advice', dueInDays: 2 },
  { headword: 'heavy', dueInDays: 3 },
  { headword: 'borrow', dueInDays: 3 },
];

const SAMPLE_MISTAKES: MistakeDraft[] = [
  {
    wrong: 'My sister make coffee for us.',
    correct: 'My sister makes coffee for us.',
    explanation: '“My sister” is one person, so the present-tense verb takes -s.',
    tip: 'He, she, it: the s must fit.',
    example: 'My brother cooks every night.',
  },
  {
    wrong: 'Yesterday I go to the market.',
    correct: 'Yesterday I went to the market.',
    explanation: '“Yesterday” is finished time, so “go” takes its past form.',
    tip: 'Finished time, past verb.',
    example: 'Last week we visited my aunt.',
  },
];

const createSampleId = (index: number): string =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Returns the cards of a learner who has used the app for a few days. */
export function createSampleCards(now: Date): Card[] {
  const wordCards = SAMPLE_WORDS.map(({ headword, dueInDays, sentence }, index): Card => {
    const start = sentence?.indexOf(headword) ?? 0;
    const source = sentence ? { sentence, title: SOURCE_TITLE, start, end: start + headword.length } : null;
    return {
      ...createWordCard({ headword, source }, createSampleId(index), addDays(now, -4)),
      state: 'review',
      reps: 2,
      intervalDays: 3,
      due: startOfDay(addDays(now, dueInDays)).toISOString(),
    };
  });
  const mistakeCards = SAMPLE_MISTAKES.map((draft, index) =>
    createMistakeCard(draft, createSampleId(wordCards.length + index), now),
  );
  return [...wordCards, ...mistakeCards];
}
