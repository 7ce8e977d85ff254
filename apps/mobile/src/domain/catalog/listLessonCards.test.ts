import { buildMistakeCard, buildWordCard } from '@test/builders';
import { buildAttempt, SPOKEN_ANSWER, SPOKEN_FEEDBACK } from '@test/feedbackBuilders';
import { MORNING_LESSON } from '@test/fixtures';
import { listLessonCards } from './listLessonCards';

const SOURCE = { title: 'A slow morning', sentence: 'It is a quiet habit.', start: 14, end: 19 };

it('includes a word saved from a sentence of the lesson', () => {
  const card = buildWordCard({ source: SOURCE });

  expect(listLessonCards([card], MORNING_LESSON, [])).toEqual([card]);
});

it.each([
  ['the dictionary', null],
  ['another text with the same sentence', { ...SOURCE, title: 'The Sunday market' }],
  ['another text with the same title', { ...SOURCE, sentence: 'That is a bad habit.' }],
])('omits a word saved from %s', (_, source) => {
  expect(listLessonCards([buildWordCard({ source })], MORNING_LESSON, [])).toEqual([]);
});

it('includes only the mistakes saved from the lesson’s attempts', () => {
  const attempt = buildAttempt({ input: SPOKEN_ANSWER, feedback: SPOKEN_FEEDBACK });
  const ownCard = buildMistakeCard({
    wrong: 'I used to waking up late.',
    correct: 'I used to wake up late.',
  });
  const otherCard = buildMistakeCard({ wrong: 'He go home.', correct: 'He goes home.' });

  expect(listLessonCards([ownCard, otherCard], MORNING_LESSON, [attempt])).toEqual([ownCard]);
});
