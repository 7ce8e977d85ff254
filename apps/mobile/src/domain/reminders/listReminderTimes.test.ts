import { buildMistakeCard, buildWordCard, NOW } from '@test/builders';
import { listReminderTimes } from './listReminderTimes';

const DUE_CARD = buildWordCard();

it('lists 14 days from today while a card is due', () => {
  const times = listReminderTimes([DUE_CARD], '20:00', NOW);

  expect([times.length, times[0], times[13]]).toEqual([
    14,
    new Date('2027-01-13T20:00+01:00'),
    new Date('2027-01-26T20:00+01:00'),
  ]);
});

it('starts tomorrow when today’s time has passed', () => {
  const [firstTime] = listReminderTimes([DUE_CARD], '07:05', NOW);

  expect(firstTime).toEqual(new Date('2027-01-14T07:05+01:00'));
});

it('starts on the day after a card that falls due later than the reminder time', () => {
  const card = buildMistakeCard({ due: '2027-01-15T20:30:00.000Z' });

  const [firstTime] = listReminderTimes([card], '20:00', NOW);

  expect(firstTime).toEqual(new Date('2027-01-16T20:00+01:00'));
});

it.each([
  ['deleted', buildWordCard({ deleted: true })],
  ['fixed', buildMistakeCard({ state: 'fixed' })],
  ['due in 15 days', buildWordCard({ due: '2027-01-28T00:00:00.000Z' })],
])('lists nothing for a card that is %s', (_description, card) => {
  expect(listReminderTimes([card], '20:00', NOW)).toEqual([]);
});

it('keeps the local time across a daylight saving change', () => {
  const times = listReminderTimes([DUE_CARD], '20:00', new Date('2027-10-30T10:00+02:00'));

  expect(times.slice(0, 2)).toEqual([new Date('2027-10-30T20:00+02:00'), new Date('2027-10-31T20:00+01:00')]);
});

it('returns to the chosen time after a day on which that time does not exist', () => {
  const times = listReminderTimes([DUE_CARD], '02:30', new Date('2027-03-28T00:30+01:00'));

  expect(times.slice(0, 2)).toEqual([new Date('2027-03-28T03:30+02:00'), new Date('2027-03-29T02:30+02:00')]);
});
