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
      await app.pressText('Tiếng Việt');
      await app.pressControl(app.t('common.continue', { lng: 'vi' }));
      await app.pressControl(app.t('common.continue', { lng: 'vi' }));
      await captureScreen('translations');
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
