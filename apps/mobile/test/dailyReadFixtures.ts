import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import { buildSentences } from './builders';
import { createTestServices } from './createTestServices';
import { buildErrorBody } from './fakes/mockApi';

const KEY_PHRASES = ['take my time', 'slow down', 'in a hurry'];

const SENTENCES_PER_DAY = [
  ['On Sundays I take my time.', 'It is a habit.'],
  ['Cities never slow down.'],
  ['I slow down and take my time.', 'Nobody is in a hurry.'],
  ['At lunch I take my time.', 'Even the waiters slow down.'],
  ['Sailors were rarely in a hurry.'],
  ['Clocks did not slow down.'],
  ['Why are we in a hurry?'],
];

/** The articles are titled "<topic> 1" to "<topic> 7". */
function buildWeek(weekStart: string, topic: string): DailyReadWeek {
  const question = `What is ${topic.toLowerCase()} for?`;
  const days = SENTENCES_PER_DAY.map((texts, index): DailyRead => ({
    id: `${topic}-${index + 1}`,
    weekStart,
    question,
    dayIdx: index + 1,
    title: `${topic} ${index + 1}`,
    perspective: 'history',
    body: buildSentences(texts, KEY_PHRASES),
    keyPhrases: KEY_PHRASES.filter((phrase) => texts.join(' ').includes(phrase)),
    wordCount: 200,
    audioUrl: `/media/${topic}-${index + 1}.m4a`,
    durationMs: 9000,
  }));
  return { weekStart, question, coverUrl: `/media/${topic}.webp`, days };
}

/** Runs from 2026 into 2027. */
export const NEW_YEAR_WEEK = buildWeek('2026-12-28', 'Work');
/** `NOW` is its Wednesday. */
export const CURRENT_WEEK = buildWeek('2027-01-11', 'Rest');
const NEXT_WEEK = buildWeek('2027-01-18', 'Money');

/** Builds services whose API has `weeks`, oldest first, and serves no article before its date. */
export function createDailyReadServices(weeks = [NEW_YEAR_WEEK, CURRENT_WEEK, NEXT_WEEK]) {
  const services = createTestServices();
  const listStartedWeeks = (date: string) => weeks.filter(({ weekStart }) => weekStart <= date).reverse();

  services.mockApi
    .onGet('/daily-read/weeks')
    .reply(({ params }) => [200, { weeks: listStartedWeeks(params.date) }]);
  services.mockApi.onGet('/daily-read/current').reply(({ params }) => {
    const [week] = listStartedWeeks(params.date);
    if (!week) return [404, buildErrorBody('not_found')];
    return [
      200,
      { ...week, days: week.days.filter((article) => getPublicationDate(article) <= params.date) },
    ];
  });
  return services;
}
