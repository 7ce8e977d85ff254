import { cardSchema } from '@mynah/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';
import { buildWordCard, NOW } from '@test/builders';
import { isCardDue } from './isCardDue';
import { type Rating, RATINGS, scheduleCard } from './scheduleCard';

const REVIEW_CARD = buildWordCard({ state: 'review', intervalDays: 3, ease: 2.5, reps: 2 });

describe('examples', () => {
  it.each<[Rating[], number[]]>([
    [
      ['good', 'good', 'good', 'good', 'good'],
      [1, 3, 8, 20, 50],
    ],
    [
      ['easy', 'good'],
      [4, 11],
    ],
    [
      ['hard', 'hard', 'hard', 'hard', 'good'],
      [1, 1, 1, 1, 1],
    ],
    [
      ['good', 'hard', 'hard', 'good'],
      [1, 2, 3, 8],
    ],
    [
      ['good', 'good', 'good', 'again', 'good', 'good'],
      [1, 3, 8, 1, 3, 7],
    ],
  ])('gives a new card rated %j the intervals %j', (ratings, expectedIntervals) => {
    let card = buildWordCard();

    const intervals = ratings.map((rating) => {
      card = scheduleCard(card, rating, new Date(card.due));
      return card.intervalDays;
    });

    expect(intervals).toEqual(expectedIntervals);
  });

  it.each([
    ['again', { intervalDays: 1, ease: 2.3, reps: 0, lapses: 1, state: 'review' }],
    ['hard', { intervalDays: 4, ease: 2.5, reps: 2, lapses: 0, state: 'review' }],
    ['good', { intervalDays: 8, ease: 2.5, reps: 3, lapses: 0, state: 'review' }],
    ['easy', { intervalDays: 10, ease: 2.65, reps: 3, lapses: 0, state: 'review' }],
  ] as const)('rates a 3-day card %s', (rating, expectedFields) => {
    expect(scheduleCard(REVIEW_CARD, rating, NOW)).toMatchObject(expectedFields);
  });

  it('schedules 25 days at ease 2.2 as 55 days, without a floating-point error', () => {
    expect(scheduleCard({ ...REVIEW_CARD, intervalDays: 25, ease: 2.2 }, 'good', NOW).intervalDays).toBe(55);
  });

  it('caps the interval at 36,500 days', () => {
    expect(scheduleCard({ ...REVIEW_CARD, intervalDays: 20_000 }, 'good', NOW).intervalDays).toBe(36_500);
  });

  it('keeps the ease at 1.3 or above', () => {
    expect(scheduleCard({ ...REVIEW_CARD, ease: 1.4 }, 'again', NOW).ease).toBe(1.3);
  });

  it('moves a card from learning to review at 3 days', () => {
    const oneDayCard = scheduleCard(buildWordCard(), 'good', NOW);
    const threeDayCard = scheduleCard(oneDayCard, 'good', NOW);

    expect([oneDayCard.state, threeDayCard.state]).toEqual(['learning', 'review']);
  });

  it('makes a card due at local midnight after a 25-hour day', () => {
    const card = scheduleCard(buildWordCard(), 'good', new Date('2027-10-31T00:30:00+02:00'));

    expect(isCardDue(card, new Date('2027-10-31T23:45:00+01:00'))).toBe(false);
    expect(isCardDue(card, new Date('2027-11-01T00:00:00+01:00'))).toBe(true);
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 2027, numRuns: 500 };
  const anyRating = fc.constantFrom(...RATINGS);
  const anyTime = fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true });
  const anyCard = fc
    .array(anyRating, { maxLength: 30, size: 'max' })
    .map((ratings) => ratings.reduce((card, rating) => scheduleCard(card, rating, NOW), buildWordCard()));

  it('returns a valid card', () => {
    const property = fc.property(anyCard, anyRating, anyTime, (card, rating, now) => {
      expect(cardSchema.safeParse(scheduleCard(card, rating, now)).error).toBeUndefined();
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('never leaves a rated card due', () => {
    const property = fc.property(anyCard, anyRating, anyTime, (card, rating, now) => {
      expect(isCardDue(scheduleCard(card, rating, now), now)).toBe(false);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('sets the due date intervalDays calendar days ahead', () => {
    const property = fc.property(anyCard, anyRating, anyTime, (card, rating, now) => {
      const { due, intervalDays } = scheduleCard(card, rating, now);
      expect(differenceInCalendarDays(due, now)).toBe(intervalDays);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('never gives a better rating a shorter interval', () => {
    const property = fc.property(anyCard, (card) => {
      const intervals = RATINGS.map((rating) => scheduleCard(card, rating, NOW).intervalDays);
      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    });
    const minimumEaseCard = buildWordCard({ ease: 1.3, intervalDays: 1, reps: 1 });
    fc.assert(property, { ...RUN_OPTIONS, examples: [[minimumEaseCard]] });
  });

  it('shortens the interval only on Again', () => {
    const property = fc.property(anyCard, fc.constantFrom<Rating>('hard', 'good', 'easy'), (card, rating) => {
      expect(scheduleCard(card, rating, NOW).intervalDays).toBeGreaterThanOrEqual(card.intervalDays);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps the ease in whole hundredths', () => {
    const property = fc.property(anyCard, ({ ease }) => {
      expect(ease).toBe(Number(ease.toFixed(2)));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
