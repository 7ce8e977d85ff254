import { stallRequests, stubRefusal, stubResponse } from '../../harness/apiStubs';
import type { Scenario } from '../Scenario';

const progress = {
  lastLessonId: 'a-slow-morning',
  stepsByLessonId: {
    'a-slow-morning': ['read', 'shadow', 'speak', 'write'],
    'the-cat-with-two-names': ['read', 'speak'],
  },
};

export const SCENARIOS: Scenario[] = [
  {
    name: 'browse',
    state: { values: { progress } },
    async run(app, captureScreen) {
      await app.openPath('/library');
      await app.waitForText('Everyday rhythms');
      await captureScreen('course');
      await app.pressControl(app.t('library.addCourse', { title: 'Everyday rhythms' }));
      await app.pressControl(app.t('playlists.create'));
      await captureScreen('name-required');
      await app.page.getByRole('textbox').fill('On the bus');
      await app.pressControl(app.t('playlists.create'));
      await app.pressControl(app.t('lesson.options', { title: 'A slow morning' }));
      await captureScreen('lesson-menu');
      await app.pressControl(app.t('playlists.addTo'));
      await captureScreen('add-to-playlist');
      await app.pressControl(app.t('common.close'));
      await app.pressControl(app.t('library.allLevels'), 'radio');
      await app.page.getByText(app.t('playlists.added', { name: 'On the bus' })).waitFor({ state: 'hidden' });
      await captureScreen('all-levels');
      await app.page.context().setOffline(true);
      await app.waitForText(app.t('library.offlineNotice'));
      await captureScreen('offline');
      await app.pressText('The cat with two names');
      await app.waitForText(app.t('lesson.offline'));
      await captureScreen('lesson-offline');
    },
  },
  {
    name: 'faults',
    state: { profile: { level: 'C2' } },
    async run(app, captureScreen) {
      await stallRequests(app, '/courses');
      await app.openPath('/library');
      await app.waitForText('C2');
      await captureScreen('loading');
      await stubRefusal(app, '/courses', 'service_unavailable');
      await app.openPath('/library');
      await app.waitForText(app.t('errors.title'));
      await captureScreen('error');
      await stubResponse(app, '/courses', { courses: [] });
      await app.pressControl(app.t('common.retry'));
      await app.waitForText(app.t('library.empty.title'));
      await captureScreen('empty');
    },
  },
];
