import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const CHOICE_SHEETS = {
  language: 'settings.nativeLanguage',
  level: 'settings.level',
  'interface-language': 'settings.interfaceLanguage',
  appearance: 'settings.appearance.title',
};

function scrollToText(app: AppSession, key: string): Promise<void> {
  return app.page.getByText(app.t(key), { exact: true }).last().scrollIntoViewIfNeeded();
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'free',
    async run(app, captureScreen) {
      await app.openPath('/settings');
      await app.waitForText(app.t('settings.title'));
      await captureScreen('free');
      for (const [sheetName, titleKey] of Object.entries(CHOICE_SHEETS)) {
        await app.pressText(app.t(titleKey));
        await captureScreen(sheetName);
        await app.pressControl(app.t('common.close'));
      }
    },
  },
  {
    name: 'subscriber',
    state: {
      profile: { reminderTime: '20:00' },
      devSettings: { purchaseToken: `fake:trial:${Date.now()}`, isTrialUsed: true },
    },
    async run(app, captureScreen) {
      await app.page.addInitScript('localStorage.setItem("devReminderPermission", "denied")');
      await app.openPath('/settings');
      await app.waitForText(app.t('paywall.status.trial.title'));
      await captureScreen('trial');
      await scrollToText(app, 'common.openSettings');
      await captureScreen('denied-reminder');
      await app.pressText(app.t('reminders.title'));
      await captureScreen('reminder');
      await app.pressControl(app.t('reminders.turnOff'));
      await scrollToText(app, 'settings.restore.title');
      await captureScreen('middle');
      await scrollToText(app, 'about.title');
      await captureScreen('end');
    },
  },
  {
    name: 'about',
    async run(app, captureScreen) {
      await app.openPath('/about');
      await app.waitForText(app.t('about.tagline'));
      await captureScreen('about');
      for (const page of ['privacy', 'terms']) {
        await app.pressText(app.t(`about.${page}.title`));
        await captureScreen(page);
        await app.pressControl(app.t('common.back'));
      }
      await scrollToText(app, 'about.trademarks');
      await captureScreen('credits');
      await app.pressText('WordNet 3.1');
      await captureScreen('licence');
    },
  },
];
