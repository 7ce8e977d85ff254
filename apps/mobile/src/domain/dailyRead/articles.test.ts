import { CURRENT_WEEK, NEW_YEAR_WEEK } from '@test/dailyReadFixtures';
import { omitFutureArticles, selectDefaultArticle } from './articles';
import { listWeekDates } from './calendar';

const WEDNESDAY = '2027-01-13';

it('omits the articles after today', () => {
  expect(omitFutureArticles(CURRENT_WEEK, WEDNESDAY).days.map(({ dayIdx }) => dayIdx)).toEqual([1, 2, 3]);
});

describe('selectDefaultArticle', () => {
  it('selects today’s article, even if earlier ones were missed', () => {
    expect(selectDefaultArticle(CURRENT_WEEK, WEDNESDAY, [])?.dayIdx).toBe(3);
  });

  it('selects the latest cached article when today’s is missing', () => {
    const cachedWeek = omitFutureArticles(CURRENT_WEEK, '2027-01-12');

    expect(selectDefaultArticle(cachedWeek, WEDNESDAY, [])?.dayIdx).toBe(2);
  });

  it('selects the first unopened article of a past week', () => {
    expect(selectDefaultArticle(NEW_YEAR_WEEK, WEDNESDAY, ['2026-12-28', '2026-12-30'])?.dayIdx).toBe(2);
  });

  it('selects day 1 of a past week that was read in full', () => {
    const openedDates = listWeekDates(NEW_YEAR_WEEK.weekStart);

    expect(selectDefaultArticle(NEW_YEAR_WEEK, WEDNESDAY, openedDates)?.dayIdx).toBe(1);
  });

  it('selects a cached article when a past week’s first unopened one is missing', () => {
    const cachedWeek = omitFutureArticles(NEW_YEAR_WEEK, '2026-12-28');

    expect(selectDefaultArticle(cachedWeek, WEDNESDAY, ['2026-12-28'])?.dayIdx).toBe(1);
  });
});
