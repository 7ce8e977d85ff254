import { stallRequests } from '../../harness/apiStubs';
import { recordSpeech } from '../../harness/recordSpeech';
import type { Scenario } from '../Scenario';

const SHADOWING_PATH = '/lessons/a-slow-morning/shadow';

export const SCENARIOS: Scenario[] = [
  {
    name: 'compare',
    async run(app, captureScreen) {
      await app.openPath(SHADOWING_PATH);
      await app.waitForText(app.t('recording.permission.title'));
      await captureScreen('permission');
      await app.pressControl(app.t('common.continue'));
      await app.pressControl(app.t('shadowing.nextSentence'));
      await app.pressControl(app.t('shadowing.nextSentence'));
      await captureScreen('listening');
      await recordSpeech(app, 2500);
      await captureScreen('recording');
      await app.pressControl(app.t('recording.stop'));
      await app.pressControl(app.t('recording.stopPlayback'));
      await captureScreen('compare');

      const finishButton = app.page.getByRole('button', { name: app.t('shadowing.finish') });
      while (!(await finishButton.isVisible())) await app.pressControl(app.t('shadowing.nextSentence'));
      await finishButton.click();
      await captureScreen('finished');
    },
  },
  {
    name: 'denied',
    state: { devSettings: { isMicrophoneDenied: true } },
    async run(app, captureScreen) {
      await app.openPath(SHADOWING_PATH);
      await app.pressControl(app.t('shadowing.slower'), 'switch');
      await captureScreen('microphone-denied');
    },
  },
  {
    name: 'no-audio',
    async run(app, captureScreen) {
      await app.page.route(/\.m4a/, (route) => route.abort());
      await app.openPath(SHADOWING_PATH);
      await app.waitForText(app.t('common.audioUnavailable'));
      await captureScreen('audio-unavailable');
    },
  },
  {
    name: 'loading',
    async run(app, captureScreen) {
      await stallRequests(app, '/lessons/a-slow-morning');
      await app.openPath(SHADOWING_PATH);
      await app.waitForText(app.t('shadowing.title'));
      await captureScreen('loading');
    },
  },
];
