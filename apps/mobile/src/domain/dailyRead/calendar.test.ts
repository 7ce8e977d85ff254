import { subSeconds } from 'date-fns/subSeconds';
import { setTimeZone } from '@test/setTimeZone';
import {
  getLocalDate,
  getPublicationDate,
  getWeekStart,
  isWeekOver,
  listWeekDates,
  parseCalendarDate,
} from './calendar';

it.each([
  ['2027-01-13T22:59:59Z', '2027-01-13'],
  ['2027-01-13T23:00:00Z', '2027-01-14'],
])('changes the date at local midnight: %s is %s in Berlin', (instant, expectedDate) => {
  expect(getLocalDate(new Date(instant))).toBe(expectedDate);
});

it.each([
  ['a Monday', '2027-01-11', '2027-01-11'],
  ['a Sunday', '2027-01-17', '2027-01-11'],
  ['New Year’s Day', '2027-01-01', '2026-12-28'],
  ['the day after a leap day', '2028-03-01', '2028-02-28'],
])('finds the week start of %s', (_, date, expectedWeekStart) => {
  expect(getWeekStart(date)).toBe(expectedWeekStart);
});

it('dates an article in the year after its week’s start', () => {
  expect(getPublicationDate({ weekStart: '2026-12-28', dayIdx: 5 })).toBe('2027-01-01');
});

it.each([
  ['2027-03-22', '2027-03-28'],
  ['2027-10-25', '2027-10-31'],
])('ends the week of %s on %s, when the clocks change', (weekStart, expectedSunday) => {
  expect(listWeekDates(weekStart).at(-1)).toBe(expectedSunday);
});

it.each([
  ['2027-01-17', false],
  ['2027-01-18', true],
])('on %s, isWeekOver is %s for the week of 11 January', (today, expected) => {
  expect(isWeekOver('2027-01-11', today)).toBe(expected);
});

it.each(['tomorrow', '2027-02-30', '', undefined])('rejects %p as a date', (value) => {
  expect(parseCalendarDate(value)).toBeUndefined();
});

describe.each([
  { name: 'UTC+14', timeZone: 'Pacific/Kiritimati', mondayMidnight: '2027-01-03T10:00:00Z' },
  { name: 'UTC−11', timeZone: 'Pacific/Pago_Pago', mondayMidnight: '2027-01-04T11:00:00Z' },
])('at $name', ({ timeZone, mondayMidnight }) => {
  setTimeZone(timeZone);

  it('stays in the year’s last week until local midnight', () => {
    expect(getWeekStart(getLocalDate(subSeconds(mondayMidnight, 1)))).toBe('2026-12-28');
  });

  it('starts the next week at local midnight', () => {
    expect(getWeekStart(getLocalDate(new Date(mondayMidnight)))).toBe('2027-01-04');
  });

  it.each([
    [1, '2027-01-04'],
    [7, '2027-01-10'],
  ])('publishes day %i on %s', (dayIdx, expectedDate) => {
    expect(getPublicationDate({ weekStart: '2027-01-04', dayIdx })).toBe(expectedDate);
  });
});
