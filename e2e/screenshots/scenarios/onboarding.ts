import { ENDONYMS } from '../../../apps/mobile/src/domain/languages';
import type { Scenario } from '../Scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'steps',
    state: { profile: null },
    async run(app, captureScreen) {
      await app.openPath('/');
      await app.waitForText(app.t('onboarding.language.title'));
      await captureScreen('language');
      await app.pressControl(app.t('common.continue'));
      await captureScreen('level');
      await app.pressControl(app.t('common.back'));
      // English has no translations step.
      const language = app.language === 'en' ? 'vi' : app.language;
      await app.pressText(ENDONYMS[language]);
      await app.pressControl(app.t('common.continue', { lng: language }));
      await app.pressControl(app.t('common.continue', { lng: language }));
      await captureScreen('translations');
      await app.page.getByRole('switch').click();
      await captureScreen('english-only');
    },
  },
  {
    name: 'corrupt-storage',
    state: { values: { 'cards/0': 'corrupt' } },
    async run(app, captureScreen) {
      await app.openPath('/');
      await app.waitForText(app.t('errors.launch.title'));
      await captureScreen('corrupt-storage');
    },
  },
];
