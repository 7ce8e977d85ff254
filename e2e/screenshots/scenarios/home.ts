import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { scrollScreen } from '../../harness/scrollScreen';
import type { Scenario } from '../Scenario';

const progress = {
  lastLessonId: 'a-slow-morning',
  stepsByLessonId: { 'a-slow-morning': ['read', 'shadow'] },
};

async function openHome(app: AppSession): Promise<void> {
  await app.openPath('/');
  await app.waitForText(app.t('home.shelf.title'));
  await app.page.getByRole('button', { name: app.t('daily.title') }).waitFor();
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'returning',
    state: { cards: createSampleCards(new Date()), values: { progress } },
    async run(app, captureScreen) {
      await openHome(app);
      await captureScreen('returning');
      await scrollScreen(app);
      await app.page
        .getByRole('button', { name: app.t('lesson.locked') })
        .first()
        .scrollIntoViewIfNeeded();
      await captureScreen('shelf');
    },
  },
  {
    name: 'first-run',
    async run(app, captureScreen) {
      await stallRequests(app, '/courses');
      await stallRequests(app, '/daily-read/current');
      await app.openPath('/');
      await app.waitForText(app.t('home.empty'));
      await captureScreen('loading');
      await app.page.unrouteAll();
      await openHome(app);
      await captureScreen('first-run');
      await stubRefusal(app, '/daily-read/current', 'not_found');
      await app.openPath('/');
      await app.waitForText(app.t('home.dailyRead.unpublished'));
      await captureScreen('nothing-published');
    },
  },
  {
    name: 'faults',
    async run(app, captureScreen) {
      await stubRefusal(app, '/courses', 'service_unavailable');
      await stubRefusal(app, '/daily-read/current', 'invalid_request');
      await app.openPath('/');
      await app.waitForText(app.t('home.dailyRead.wrongDate'));
      await app.waitForText(app.t('home.shelf.failed'));
      await captureScreen('wrong-date-and-shelf-error');
    },
  },
  {
    name: 'offline',
    state: { devSettings: { isOffline: true } },
    async run(app, captureScreen) {
      await app.openPath('/');
      await app.waitForText(app.t('home.shelf.offline'));
      await captureScreen('offline-without-cache');
      await app.pressControl(app.t('common.tabs.Library'), 'tab');
      await app.waitForText(app.t('library.offline'));
      await captureScreen('library-offline-without-cache');
    },
  },
];
