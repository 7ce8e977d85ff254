import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAST_CHECK_MS = Date.now() - 4 * DAY_MS;

async function openPaywall(app: AppSession): Promise<void> {
  await app.openPath('/full-access?lessonId=the-last-tram-home');
  await app.waitForText(app.t('paywall.title'));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'trial',
    async run(app, captureScreen) {
      await openPaywall(app);
      await captureScreen('loading');
      await app.waitForText(app.t('paywall.startTrial'));
      await captureScreen('offer');
      await app.locateText(app.t('paywall.timeline.cancel.title')).scrollIntoViewIfNeeded();
      await captureScreen('offer-timeline');
      await app.page.getByRole('link', { name: app.t('paywall.privacy') }).scrollIntoViewIfNeeded();
      await captureScreen('offer-terms');
      await app.pressControl(app.t('paywall.restore'));
      await app.waitForText(app.t('paywall.results.nothingToRestore'));
      await captureScreen('nothing-to-restore');
      await app.pressControl(app.t('paywall.startTrial'));
      await app.waitForText('The last tram home');
      await captureScreen('unlocked');
      await app.openPath('/full-access');
      await app.waitForText(app.t('paywall.status.open'));
      await captureScreen('subscribed');
    },
  },
  {
    name: 'trial-used',
    state: { devSettings: { isTrialUsed: true } },
    async run(app, captureScreen) {
      await openPaywall(app);
      await app.waitForText(app.t('paywall.trialUsed'));
      await captureScreen('trial-used');
      await stallRequests(app, '/purchases');
      await app.pressControl(app.t('paywall.subscribe'));
      await captureScreen('purchasing');
    },
  },
  ...(['pending', 'cancelled', 'failed'] as const).map((purchaseOutcome): Scenario => ({
    name: purchaseOutcome,
    state: { devSettings: { purchaseOutcome } },
    async run(app, captureScreen) {
      await openPaywall(app);
      await app.pressControl(app.t('paywall.startTrial'));
      await app.waitForText(app.t(`paywall.results.${purchaseOutcome}`));
      await captureScreen(purchaseOutcome);
    },
  })),
  {
    name: 'unconfirmed',
    async run(app, captureScreen) {
      await stubRefusal(app, '/purchases', 'store_unavailable');
      await openPaywall(app);
      await app.pressControl(app.t('paywall.subscribe'));
      await app.waitForText(app.t('paywall.unconfirmedTitle'));
      await captureScreen('unconfirmed');
    },
  },
  {
    name: 'store-unavailable',
    state: { devSettings: { purchaseOutcome: 'unavailable' } },
    async run(app, captureScreen) {
      await openPaywall(app);
      await app.waitForText(app.t('paywall.storeUnavailable'));
      await captureScreen('store-unavailable');
      await app.page.context().setOffline(true);
      await app.waitForText(app.t('paywall.storeOffline'));
      await captureScreen('offline');
    },
  },
  {
    name: 'needs-connection',
    state: {
      devSettings: { isOffline: true },
      values: {
        entitlement: {
          entitlement: {
            status: 'active',
            trialStartedAt: null,
            expiresAt: new Date(LAST_CHECK_MS + 30 * DAY_MS).toISOString(),
            productId: 'mynah.full.monthly',
            willRenew: true,
          },
          checkedAtMs: LAST_CHECK_MS,
          latestTimeMs: LAST_CHECK_MS,
          clockOffsetMs: 0,
        },
      },
    },
    async run(app, captureScreen) {
      await app.openPath('/full-access');
      await app.waitForText(app.t('lesson.needsConnection.title'));
      await captureScreen('needs-connection');
    },
  },
];
