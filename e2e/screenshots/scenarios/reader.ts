import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stallRequests } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { scrollScreen } from '../../harness/scrollScreen';
import type { Scenario } from '../Scenario';

const FULL_ACCESS = { purchaseToken: `fake:active:${Date.now()}` };

/** Plays and repeats the third sentence, so that a slow run captures the same screen as a fast one. */
async function repeatThirdSentence(app: AppSession): Promise<void> {
  await app.pressControl(app.t('player.nextSentence'));
  await app.pressControl(app.t('player.nextSentence'));
  await app.pressControl(app.t('player.repeat.sentence'), 'switch');
  await app.pressControl(app.t('player.play'));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'lesson',
    state: { cards: createSampleCards(new Date()) },
    async run(app, captureScreen) {
      await app.openPath('/lessons/a-slow-morning');
      await app.waitForText(app.t('reader.steps.shadow'));
      await captureScreen('opened');
      await repeatThirdSentence(app);
      await captureScreen('playing');
      await scrollScreen(app);
      await app.waitForText(app.t('reader.backToSentence'));
      // The content's bottom padding grows with the button.
      await scrollScreen(app);
      await captureScreen('scrolled-away');
      await app.pressControl(app.t('reader.backToSentence'));
      await app.pressText('take');
      await captureScreen('word-in-phrase');
      await app.pressControl(app.t('common.close'));
      await app.pressControl(app.t('player.speed.label', { rate: 1 }));
      await captureScreen('speed');
      await app.pressText(app.t('player.speed.value', { rate: 0.75 }));
      await app.pressControl(app.t('reader.textSize.title'));
      await app.pressControl(app.t('reader.textSize.increase'));
      await captureScreen('text-size');
    },
  },
  {
    name: 'dialogue',
    state: { devSettings: FULL_ACCESS },
    async run(app, captureScreen) {
      await app.openPath('/lessons/the-surprise-party');
      await app.waitForText(app.t('reader.grammarNote'));
      await captureScreen('grammar-dialogue');
      await app.page.route('**/media/narration/**', (route) => route.abort());
      await repeatThirdSentence(app);
      await app.waitForText(app.t('common.audioUnavailable'));
      await captureScreen('audio-unavailable');
      await app.pressControl(app.t('common.back'));
      await captureScreen('mini-player-audio-unavailable');
      await app.pressText(app.t('common.audioUnavailable'));
      await captureScreen('player-audio-unavailable');
      await stallRequests(app, '/lessons/a-slow-morning');
      await app.openPath('/lessons/a-slow-morning');
      await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
      await captureScreen('loading');
    },
  },
];
