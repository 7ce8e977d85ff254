import { NO_ENTITLEMENT } from '@mynah/shared';
import { stallRequests, stubRefusal, stubResponse } from '../../harness/apiStubs';
import type { Scenario } from '../Scenario';

const lessonIds = [
  'a-slow-morning',
  'the-last-tram-home',
  'piano-for-sale',
  'the-wrong-suitcase',
  'a-weekend-by-the-sea',
];

export const SCENARIOS: Scenario[] = [
  {
    name: 'manage',
    state: {
      values: { playlists: [{ id: 'bus', name: 'On the bus', lessonIds }] },
      devSettings: { purchaseToken: `fake:active:${Date.now()}` },
    },
    async run(app, captureScreen) {
      await app.openPath('/downloads');
      await app.waitForText(app.t('downloads.empty.title'));
      await captureScreen('empty');

      await stubRefusal(app, '/lessons/piano-for-sale', 'service_unavailable');
      await stallRequests(app, '/lessons/the-wrong-suitcase');
      await app.openPath('/listen');
      await app.pressText('On the bus');
      await app.waitForText('Piano for sale');
      await app.page
        .getByRole('button', { name: app.t('lesson.locked') })
        .first()
        .waitFor({ state: 'hidden' });
      await app.pressControl(app.t('downloads.download'));
      await app.waitForText(new RegExp(app.t('downloads.status.failed')));
      await captureScreen('playlist');
      await app.pressControl(app.t('common.back'));
      await app.pressText(app.t('downloads.title'));
      await captureScreen('in-progress');
      await app.pressControl(app.t('downloads.sections.pending.action'));
      await app.page.context().setOffline(true);
      await app.pressControl(app.t('downloads.sections.failed.action'));
      await captureScreen('waiting-for-connection');
      await app.pressControl(app.t('downloads.sections.downloaded.action'));
      await captureScreen('confirm-removal');

      await app.page.context().setOffline(false);
      await stubResponse(app, '/purchases', { ...NO_ENTITLEMENT, status: 'expired' });
      await app.openPath('/downloads');
      await app.waitForText(app.t('downloads.lockedNotice'));
      await captureScreen('locked');
    },
  },
  {
    name: 'unconfirmed-access',
    state: {
      values: {
        entitlement: {
          entitlement: { ...NO_ENTITLEMENT, status: 'active' },
          checkedAtMs: 0,
          latestTimeMs: 0,
          clockOffsetMs: 0,
        },
      },
    },
    async run(app, captureScreen) {
      await stubRefusal(app, '/entitlement', 'service_unavailable');
      await app.openPath('/lessons/the-last-tram-home');
      await app.waitForText(app.t('lesson.needsConnection.title'));
      await captureScreen('needs-connection');
    },
  },
];
