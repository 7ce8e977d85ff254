import { buildSentences } from '@test/builders';
import { CURRENT_WEEK, NEW_YEAR_WEEK } from '@test/dailyReadFixtures';
import { listWeekDates } from './calendar';
import { createPhraseDraft, listOccurrences, listSeenPhrases } from './keyPhrases';

const THURSDAY_ARTICLE = CURRENT_WEEK.days[3]!;

describe('listSeenPhrases', () => {
  it('finds none for a newcomer on Thursday', () => {
    expect(listSeenPhrases(CURRENT_WEEK, THURSDAY_ARTICLE, ['2027-01-14'])).toEqual([]);
  });

  it('finds only the phrases of the earlier days that were opened', () => {
    expect(listSeenPhrases(CURRENT_WEEK, THURSDAY_ARTICLE, ['2027-01-12'])).toEqual(['slow down']);
  });

  it('ignores a later day that was opened first', () => {
    expect(listSeenPhrases(CURRENT_WEEK, CURRENT_WEEK.days[0]!, ['2027-01-14'])).toEqual([]);
  });

  it('ignores the days of another week', () => {
    expect(listSeenPhrases(CURRENT_WEEK, THURSDAY_ARTICLE, listWeekDates('2027-01-04'))).toEqual([]);
  });

  it('counts a day of the same week in the previous year', () => {
    expect(listSeenPhrases(NEW_YEAR_WEEK, NEW_YEAR_WEEK.days[4]!, ['2026-12-30'])).toEqual(['in a hurry']);
  });
});

it('lists every sentence of an article that uses a phrase', () => {
  const body = buildSentences(['We slow down.', 'We rest.', 'They slow down too.'], ['slow down']);

  const occurrences = listOccurrences([{ ...THURSDAY_ARTICLE, body }], 'slow down');

  expect(occurrences.map(({ sentence }) => sentence.idx)).toEqual([0, 2]);
});

it('gives a phrase’s card its sentence and the article’s title', () => {
  const [occurrence] = listOccurrences(CURRENT_WEEK.days, 'slow down');

  expect(createPhraseDraft(occurrence!)).toEqual({
    headword: 'slow down',
    source: { title: 'Rest 2', sentence: 'Cities never slow down.', start: 13, end: 22 },
  });
});
