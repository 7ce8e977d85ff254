import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { createUniqueEmail, fetchSignInCode, signIn, submitEmail, typeCode } from '../../harness/signIn';
import type { Scenario } from '../Scenario';

const cards = createSampleCards(new Date());
const EARLIER_ACCOUNT = {
  id: 'earlier',
  email: 'minh.tran@example.com',
  cursor: 0,
  recordCount: 0,
  serverProfile: null,
  lastSyncedAt: null,
};

function waitForPhase(app: AppSession, phase: string): Promise<void> {
  return app.waitForText(app.t(`account.sync.phases.${phase}`));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'sign-in',
    state: { cards },
    async run(app, captureScreen) {
      const email = createUniqueEmail();
      await app.openPath('/settings');
      await app.waitForText(app.t('account.signIn'));
      await captureScreen('signed-out');
      await app.pressText(app.t('account.signIn'));
      await captureScreen('email');
      await submitEmail(app, 'linh.nguyen@example');
      await captureScreen('email-invalid');
      await submitEmail(app, email);
      await typeCode(app, '042');
      await captureScreen('code');
      const code = await fetchSignInCode(app, email);
      await typeCode(app, code === '000000' ? '111111' : '000000');
      await app.waitForText(app.t('errors.request.code_invalid'));
      await captureScreen('code-wrong');
      await typeCode(app, code);
      await waitForPhase(app, 'synced');
      await captureScreen('done');
      await app.pressControl(app.t('common.done'));
      await captureScreen('signed-in');
      await app.pressText(app.t('account.signOut.title'));
      await app.waitForText(app.t('account.signOut.question'));
      await captureScreen('sign-out');
    },
  },
  {
    name: 'refusals',
    async run(app, captureScreen) {
      await app.openPath('/sign-in');
      await stubRefusal(app, '/auth/request', 'code_locked');
      await submitEmail(app, 'linh.nguyen@example.com');
      await app.waitForText(app.t('account.email.locked'));
      await captureScreen('email-locked');
      await app.page.context().setOffline(true);
      await captureScreen('email-offline');
      await app.page.context().setOffline(false);
      await stubRefusal(app, '/auth/request', 'rate_limited');
      await app.pressControl(app.t('account.email.send'));
      await app.waitForText(app.t('account.code.notResent'));
      await captureScreen('code-not-resent');
      await stubRefusal(app, '/auth/verify', 'code_expired');
      await app.page.clock.setSystemTime(Date.now() + 600_000);
      await typeCode(app, '042917');
      await app.waitForText(app.t('errors.request.code_expired'));
      await captureScreen('code-expired');
      await stallRequests(app, '/auth/verify');
      await typeCode(app, '042917');
      await captureScreen('code-checking');
    },
  },
  {
    name: 'unsent',
    state: { cards },
    async run(app, captureScreen) {
      await stubRefusal(app, '/sync', 'service_unavailable');
      await signIn(app);
      await waitForPhase(app, 'failed');
      await captureScreen('sync-failed');
      await app.page.context().setOffline(true);
      await waitForPhase(app, 'offline');
      await app.pressText(app.t('account.signOut.title'));
      await captureScreen('sign-out-unsent');
    },
  },
  {
    name: 'switch',
    state: { cards, values: { account: { ...EARLIER_ACCOUNT, status: 'revoked' } } },
    async run(app, captureScreen) {
      await app.openPath('/settings');
      await app.waitForText(app.t('account.revoked.title'));
      await captureScreen('revoked');
      await app.pressText(app.t('account.revoked.title'));
      await submitEmail(app, 'linh.nguyen@example.com');
      await captureScreen('switch');
      await app.pressText(app.t('account.switch.remove.title'));
      await captureScreen('switch-remove');
    },
  },
];
