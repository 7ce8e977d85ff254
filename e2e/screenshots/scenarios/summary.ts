import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { scrollScreen } from '../../harness/scrollScreen';
import type { Scenario } from '../Scenario';

const LESSON_PATH = '/lessons/a-slow-morning';

function buildValues(steps: string[]): Record<string, unknown> {
  return { progress: { lastLessonId: 'a-slow-morning', stepsByLessonId: { 'a-slow-morning': steps } } };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'complete',
    state: { cards: createSampleCards(new Date()), values: buildValues(['read', 'shadow', 'speak']) },
    async run(app, captureScreen) {
      await app.openPath(`${LESSON_PATH}/write`);
      await app.page.getByRole('textbox').fill('I take my time, but my sister make coffee.');
      await app.pressControl(app.t('writing.submit'));
      await app.pressControl(app.t('feedback.mistake.save'));
      await app.pressControl(app.t('common.continue'));
      await app.waitForText(app.t('summary.headings.complete'));
      await captureScreen('complete');
      await scrollScreen(app);
      await captureScreen('saved-cards');
    },
  },
  {
    name: 'partial',
    state: { values: buildValues(['read']) },
    async run(app, captureScreen) {
      await app.openPath(`${LESSON_PATH}/summary`);
      await app.waitForText(app.t('summary.upNext'));
      await captureScreen('steps-skipped');
      await scrollScreen(app);
      await captureScreen('nothing-saved');
    },
  },
  {
    name: 'not-started',
    async run(app, captureScreen) {
      await app.openPath(`${LESSON_PATH}/summary`);
      await app.waitForText(app.t('summary.headings.notStarted'));
      await captureScreen('not-started');
    },
  },
];
