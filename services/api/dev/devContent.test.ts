import { expect, it } from 'vitest';
import { getDevFirstMonday } from './devContent';

it.each([
  ['2027-01-04T00:00', '2026-12-21'],
  ['2027-01-10T23:59', '2026-12-21'],
  ['2028-03-01T12:00', '2028-02-14'],
])('on local time %s, starts two weeks before the current one', (localTime, expectedMonday) => {
  expect(getDevFirstMonday(new Date(localTime))).toBe(expectedMonday);
});
