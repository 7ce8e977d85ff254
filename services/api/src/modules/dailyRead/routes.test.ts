import { dailyReadWeekSchema, weeksResponseSchema } from '@mynah/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestAdmin } from '../../../test/setUpTestAdmin';
import { buildWeekYaml } from '../../../test/writeTestContent';

const { client, clock, publishFiles } = await setUpTestAdmin();

async function getOpenDays(date?: string) {
  const response = await client.get('/daily-read/current').query({ date }).expect(200);
  const { weekStart, days } = dailyReadWeekSchema.parse(response.body);
  return `${weekStart}: ${days.map(({ dayIdx }) => dayIdx).join('')}`;
}

describe('with weeks on 2026-12-28, 2027-01-04 and 2027-01-11', () => {
  beforeEach(async () => {
    const files = {
      'daily-reads/02-home.yaml': buildWeekYaml(),
      'daily-reads/03-enough.yaml': buildWeekYaml(),
    };
    await publishFiles(files, '--first-monday', '2026-12-28');
  });

  it.each([
    ['a Monday', '2027-01-04T12:00Z', '2027-01-04', '2027-01-04: 1'],
    ['a Thursday newcomer', '2027-01-07T12:00Z', '2027-01-07', '2027-01-04: 1234'],
    ['a Sunday', '2027-01-10T12:00Z', '2027-01-10', '2027-01-04: 1234567'],
    ["New Year's Eve", '2026-12-31T12:00Z', '2026-12-31', '2026-12-28: 1234'],
    ["New Year's Day", '2027-01-01T12:00Z', '2027-01-01', '2026-12-28: 12345'],
    ['Monday 00:00 in UTC+14', '2027-01-10T10:00Z', '2027-01-11', '2027-01-11: 1'],
    [
      'Saturday 23:00 in UTC−11, at the same instant',
      '2027-01-10T10:00Z',
      '2027-01-09',
      '2027-01-04: 123456',
    ],
    ['Sunday 23:59 in UTC−11', '2027-01-11T10:59Z', '2027-01-10', '2027-01-04: 1234567'],
    ['an earlier day of this week', '2027-01-15T12:00Z', '2027-01-12', '2027-01-11: 12'],
    ['the Monday of a past week', '2027-01-13T12:00Z', '2026-12-28', '2026-12-28: 1234567'],
    ['last Monday, on Monday 00:00 in UTC+14', '2027-01-10T10:00Z', '2027-01-04', '2027-01-04: 1234567'],
    ['a date after the last week', '2027-02-02T12:00Z', '2027-02-02', '2027-01-11: 1234567'],
    ['no date', '2027-01-13T23:00Z', undefined, '2027-01-11: 123'],
  ])('serves the open days for %s', async (_name, now, date, expectedDays) => {
    clock.now = new Date(now);

    expect(await getOpenDays(date)).toBe(expectedDays);
  });

  it.each(['current', 'weeks'])('/%s refuses a date that has not begun in UTC+14', async (resource) => {
    clock.now = new Date('2027-01-10T09:59:59.999Z');

    const response = await client.get(`/daily-read/${resource}?date=2027-01-11`).expect(400);

    expect(response.body.error.message).toBe('date (2027-01-11) must be no later than 2027-01-10');
  });

  it.each(['2026-02-30', '13/01/2027', ''])('refuses the date "%s"', async (date) => {
    await client.get('/daily-read/current').query({ date }).expect(400);
  });

  it('answers 404 before the first week', () =>
    client.get('/daily-read/current?date=2026-12-27').expect(404));

  it('lists the weeks that have started, newest first', async () => {
    const response = await client.get('/daily-read/weeks?date=2027-01-10');

    const { weeks } = weeksResponseSchema.parse(response.body);
    expect(weeks.map(({ weekStart }) => weekStart)).toEqual(['2027-01-04', '2026-12-28']);
  });
});

describe('with nothing published', () => {
  it('answers not_found', async () => {
    const response = await client.get('/daily-read/current?date=2027-01-13').expect(404);

    expect(response.body.error.code).toBe('not_found');
  });

  it('lists no week', () => client.get('/daily-read/weeks?date=2027-01-13').expect(200, { weeks: [] }));
});
