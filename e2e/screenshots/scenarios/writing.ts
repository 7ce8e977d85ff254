import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const WRITING_PATH = '/lessons/a-slow-morning/write';

const REFUSALS = [
  { code: 'quota_exceeded', titleKey: 'feedback.failure.quotaTitle', screenName: 'quota' },
  { code: 'access_required', titleKey: 'feedback.failure.lockedTitle', screenName: 'locked' },
  { code: 'service_unavailable', titleKey: 'feedback.failure.title', screenName: 'failed' },
] as const;

async function submitSentence(app: AppSession, text: string, expectedKey: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('writing.answerLabel') }).fill(text);
  await app.pressControl(app.t('writing.submit'));
  await app.waitForText(app.t(expectedKey));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'feedback',
    async run(app, captureScreen) {
      await app.openPath(WRITING_PATH);
      await app.waitForText(app.t('writing.answerLabel'));
      await captureScreen('prompt');
      await submitSentence(app, 'I used to run. Now I swim.', 'feedback.violations.multipleSentences');
      await captureScreen('two-sentences');
      await submitSentence(app, 'She don’t like coffee.', 'feedback.mistake.listTitle');
      await captureScreen('feedback');

      await app.pressControl(app.t('common.retry'));
      await submitSentence(app, 'I used to be very tired every morning.', 'feedback.noErrors');
      await captureScreen('no-errors');
      await app.pressControl(app.t('common.retry'));
      await submitSentence(
        app,
        'Yesterday I go to school, what with the bus and all that I late anyhow.',
        'feedback.partial',
      );
      await captureScreen('partly-checked');
      await app.pressControl(app.t('common.retry'));
      await app.page.getByRole('button', { name: /She don’t like/ }).scrollIntoViewIfNeeded();
      await captureScreen('earlier-answers');
    },
  },
  {
    name: 'faults',
    async run(app, captureScreen) {
      const sentence = 'I used to walk to school with my brother.';
      await app.openPath(WRITING_PATH);
      await submitSentence(app, 'Buổi sáng của tôi rất chậm.', 'feedback.unverified');
      await captureScreen('no-feedback');

      for (const { code, titleKey, screenName } of REFUSALS) {
        await app.pressControl(app.t('feedback.editAnswer'));
        await stubRefusal(app, '/feedback', code);
        await submitSentence(app, sentence, titleKey);
        await captureScreen(screenName);
      }

      await stallRequests(app, '/feedback');
      await app.pressControl(app.t('common.retry'));
      await captureScreen('checking');
      await app.pressControl(app.t('common.cancel'));
      await app.page.unrouteAll();
      await app.page.context().setOffline(true);
      await submitSentence(app, sentence, 'errors.offlineTitle');
      await captureScreen('offline');
      await app.pressControl(app.t('feedback.editAnswer'));
      await app.pressControl(/Buổi sáng/);
      await captureScreen('unchecked-answer');
      await app.pressControl(app.t('feedback.history.delete'));
      await captureScreen('delete-answer');
    },
  },
  {
    name: 'loading',
    async run(app, captureScreen) {
      await stallRequests(app, '/lessons/a-slow-morning');
      await app.openPath(WRITING_PATH);
      await app.waitForText(app.t('writing.title'));
      await captureScreen('loading');
    },
  },
];
