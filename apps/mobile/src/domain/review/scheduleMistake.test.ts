import { addHours } from 'date-fns/addHours';
import { buildMistakeCard, NOW } from '@test/builders';
import { isCardDue } from './isCardDue';
import { type MistakeResult, scheduleMistake } from './scheduleMistake';

/** Applies `results` to a new card, `intervalHours` apart. */
function applyResults(results: readonly MistakeResult[], intervalHours = 24) {
  return results.reduce(
    (card, result, index) => scheduleMistake(card, result, addHours(NOW, index * intervalHours)),
    buildMistakeCard(),
  );
}

it('makes a card due 24 hours after its first correct retype', () => {
  expect(applyResults(['correct'])).toMatchObject({ state: 'learning', due: '2027-01-14T09:00:00.000Z' });
});

it('fixes a card after two correct retypes 24 hours apart', () => {
  expect(applyResults(['correct', 'correct']).state).toBe('fixed');
});

it('never makes a fixed card due', () => {
  expect(isCardDue(applyResults(['correct', 'correct']), new Date('2030-01-01'))).toBe(false);
});

it('does not fix a card after two correct retypes 23 hours apart', () => {
  expect(applyResults(['correct', 'correct'], 23)).toMatchObject({
    state: 'learning',
    due: '2027-01-14T09:00:00.000Z',
  });
});

it('resets the pair after a wrong retype', () => {
  expect(applyResults(['correct', 'wrong', 'correct'])).toMatchObject({ state: 'learning', lapses: 1 });
});

it('does not count a revealed answer as correct', () => {
  expect(applyResults(['revealed', 'correct']).state).toBe('learning');
});

it('does not count a revealed answer as wrong', () => {
  expect(applyResults(['correct', 'revealed', 'correct'])).toMatchObject({ state: 'fixed', lapses: 0 });
});

it.each(['wrong', 'revealed'] as const)(
  'makes a card due at the next local midnight after "%s"',
  (result) => {
    expect(applyResults([result]).due).toBe('2027-01-13T23:00:00.000Z');
  },
);
