import { CURRENT_WEEK } from '@test/dailyReadFixtures';
import { createClozeText, createRecapQuestions } from './recap';

function findQuestion(phrase: string, openedDates: string[] = []) {
  return createRecapQuestions(CURRENT_WEEK, openedDates).find((question) => question.phrase === phrase)!;
}

it('asks for each key phrase once', () => {
  const phrases = createRecapQuestions(CURRENT_WEEK, []).map(({ phrase }) => phrase);

  expect(phrases).toEqual(['take my time', 'slow down', 'in a hurry']);
});

it('takes the sentence from an article that the learner opened', () => {
  expect(findQuestion('slow down', ['2027-01-16']).sentence.text).toBe('Clocks did not slow down.');
});

it('prefers a sentence that shows no other key phrase', () => {
  expect(findQuestion('slow down', ['2027-01-13', '2027-01-14']).sentence.text).toBe(
    'Even the waiters slow down.',
  );
});

it('offers the phrase among others of the week, in alphabetical order', () => {
  expect(findQuestion('slow down').options).toEqual(['in a hurry', 'slow down', 'take my time']);
});

it('blanks only the phrase that is asked for', () => {
  expect(createClozeText(findQuestion('slow down', ['2027-01-13']), '_')).toBe('I _ and take my time.');
});

it('blanks each part of a separated phrase', () => {
  const question = findQuestion('slow down');
  const phraseSpans = [
    { phrase: 'slow down', start: 5, end: 11 },
    { phrase: 'slow down', start: 15, end: 19 },
  ];
  const sentence = { ...question.sentence, text: 'Snow slowed us down.', phraseSpans };

  expect(createClozeText({ ...question, sentence }, '_')).toBe('Snow _ us _.');
});
