import { type DailyReadWeek, dailyReadWeekSchema } from '@mynah/shared';
import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import {
  getLocalDate,
  getWeekStart,
  listWeekDates,
} from '../../../apps/mobile/src/domain/dailyRead/calendar';
import { createRecapQuestions } from '../../../apps/mobile/src/domain/dailyRead/recap';
import { stallRequests, stubRefusal, stubResponse } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { scrollScreen } from '../../harness/scrollScreen';
import type { Scenario } from '../Scenario';

const WEEK_PATH = '/daily-read/current';
const WEEK_MS = 7 * 24 * 3_600_000;
const LAST_WEEK_START = getWeekStart(getLocalDate(new Date(Date.now() - WEEK_MS)));
const LAST_WEEK_DATES = listWeekDates(LAST_WEEK_START);

async function fetchLastWeek({ apiUrl }: AppSession): Promise<DailyReadWeek> {
  const response = await fetch(`${apiUrl}${WEEK_PATH}?date=${LAST_WEEK_START}`);
  return dailyReadWeekSchema.parse(await response.json());
}

/** Sets the phone's clock within last week, so that the screens do not depend on the real weekday. */
function setWeekday({ page }: AppSession, dayIndex: number): Promise<void> {
  return page.clock.setSystemTime(new Date(`${LAST_WEEK_DATES[dayIndex - 1]}T09:00`));
}

function selectDay(app: AppSession, day: number): Promise<void> {
  return app.page.getByRole('tab', { name: app.t('daily.day', { day }) }).click();
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'article',
    state: {
      cards: createSampleCards(new Date()),
      values: { dailyRead: { openedDates: [LAST_WEEK_DATES[0], LAST_WEEK_DATES[2]] } },
    },
    async run(app, captureScreen) {
      await setWeekday(app, 4);
      await app.openPath('/daily-read');
      await app.waitForText(app.t('daily.thisWeek'));
      await captureScreen('today');
      await app.page
        .getByRole('button', { name: app.t('daily.phrases.seen', { phrase: '' }) })
        .last()
        .click();
      await app.waitForText(app.t('dictionary.entry.credits.core'));
      await captureScreen('key-phrase');
      await app.pressControl(app.t('dictionary.save.phrase'));
      await app.pressControl(app.t('common.close'));
      await selectDay(app, 6);
      await captureScreen('not-published-yet');
      await app.pressControl(app.t('daily.readToday'));
      await scrollScreen(app);
      await captureScreen('end-of-article');
      await app.pressControl(app.t('player.play'));
      await captureScreen('playing');
      await app.pressControl(app.t('common.back'));
      await captureScreen('mini-player');
      await app.page.getByRole('button', { name: app.t('player.open', { title: '' }) }).click();
      await captureScreen('player');
      await app.openPath(`/daily-read/weeks/${LAST_WEEK_START}/recap`);
      await app.waitForText(app.t('daily.recap.upcomingTitle'));
      await captureScreen('recap-not-open-yet');
    },
  },
  {
    name: 'recap',
    state: { values: { dailyRead: { openedDates: LAST_WEEK_DATES } } },
    async run(app, captureScreen) {
      const questions = createRecapQuestions(await fetchLastWeek(app), LAST_WEEK_DATES);
      await app.openPath('/daily-read/weeks');
      const readCount = app.t('daily.pastWeeks.readCount', { count: 7 });
      await app.waitForText(readCount);
      await captureScreen('past-weeks');
      await app.pressText(readCount);
      await selectDay(app, 7);
      await scrollScreen(app);
      await captureScreen('end-of-week');
      await app.pressControl(app.t('daily.recap.start'));
      for (const [index, { phrase, options }] of questions.entries()) {
        if (index === 0) await captureScreen('recap-question');
        if (index < 2) await app.pressControl(options.find((option) => option !== phrase) ?? phrase);
        if (index === 0) await captureScreen('recap-hint');
        await app.pressControl(phrase);
        if (index === 0) await captureScreen('recap-answer');
        await app.pressControl(app.t('common.continue'));
      }
      await captureScreen('recap-result');
      await app.pressControl(app.t('daily.recap.saveGroup'));
      await captureScreen('recap-saved');
    },
  },
  {
    name: 'fallback',
    state: { profile: { englishOnly: true } },
    async run(app, captureScreen) {
      const week = await fetchLastWeek(app);
      const days = week.days.map((article) => ({ ...article, audioUrl: null, durationMs: null }));
      await stubResponse(app, WEEK_PATH, { ...week, days });
      await app.openPath('/daily-read');
      await app.waitForText(app.t('daily.fallback.notPublished'));
      await captureScreen('past-week-without-audio');
      await app.pressControl(days[0]?.keyPhrases[0] ?? '');
      await captureScreen('key-phrase-english-only');
    },
  },
  {
    name: 'offline',
    async run(app, captureScreen) {
      const week = await fetchLastWeek(app);
      await setWeekday(app, 4);
      await stubResponse(app, WEEK_PATH, { ...week, days: week.days.slice(0, 3) });
      await app.openPath('/daily-read');
      await app.waitForText(app.t('daily.thisWeek'));
      await app.page.route(`**${WEEK_PATH}?*`, (route) => route.abort());
      await app.openPath('/');
      await app.waitForText(week.question);
      await captureScreen('home-with-cached-article');
      await app.pressText(week.question);
      await app.waitForText(app.t('daily.fallback.notLoaded'));
      await captureScreen('offline-with-cache');
      await app.page.context().setOffline(true);
      await selectDay(app, 4);
      await app.waitForText(app.t('daily.offline'));
      await captureScreen('offline-day');
      await app.pressControl(app.t('daily.pastWeeks.title'));
      await captureScreen('past-weeks-offline');
      await app.pressText(app.t('daily.pastWeeks.needsConnection'));
      await captureScreen('offline-without-cache');
    },
  },
  {
    name: 'empty',
    async run(app, captureScreen) {
      await stallRequests(app, WEEK_PATH);
      await app.openPath('/daily-read');
      await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
      await captureScreen('loading');
      await stubRefusal(app, WEEK_PATH, 'not_found');
      await stubResponse(app, '/daily-read/weeks', { weeks: [] });
      await app.openPath('/daily-read/weeks');
      await app.waitForText(app.t('daily.pastWeeks.emptyTitle'));
      await captureScreen('no-past-weeks');
      await app.pressControl(app.t('daily.readToday'));
      await app.waitForText(app.t('daily.unpublished.title'));
      await captureScreen('nothing-published');
      await stubRefusal(app, WEEK_PATH, 'invalid_request');
      await app.openPath('/daily-read');
      await app.waitForText(app.t('daily.wrongDate.title'));
      await captureScreen('wrong-date');
    },
  },
];
