import { expect, it } from 'vitest';
import { scheduleWeeks } from './scheduleWeeks';

const today = '2027-01-13';

const buildDraft = (id: string) => ({ id, question: 'Why?', coverFile: 'cover.webp' });
const buildWeek = (id: string, weekStart: string) => ({ ...buildDraft(id), weekStart });
const DRAFTS = [buildDraft('rest'), buildDraft('home')];

it('schedules every week in order from firstMonday', () => {
  const weeks = scheduleWeeks(DRAFTS, [buildWeek('home', '2027-03-01')], {
    today,
    firstMonday: '2026-12-28',
  });

  expect(weeks).toEqual([buildWeek('rest', '2026-12-28'), buildWeek('home', '2027-01-04')]);
});

it('keeps a published date, and appends a new week after the last', () => {
  const weeks = scheduleWeeks(DRAFTS, [buildWeek('home', '2027-01-18')], { today });

  expect(weeks).toEqual([buildWeek('rest', '2027-01-25'), buildWeek('home', '2027-01-18')]);
});

it('never schedules a new week in the past', () => {
  const weeks = scheduleWeeks(DRAFTS, [buildWeek('rest', '2026-06-01')], { today });

  expect(weeks[1]).toEqual(buildWeek('home', '2027-01-11'));
});

it('refuses a date that a published week without a file holds', () => {
  const publishedWeeks = [buildWeek('apology', '2027-01-11')];

  expect(() => scheduleWeeks(DRAFTS, publishedWeeks, { today, firstMonday: '2027-01-04' })).toThrow(
    /"home" on 2027-01-11: "apology"/,
  );
});
