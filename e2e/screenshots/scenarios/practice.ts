import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import type { Scenario } from '../Scenario';

const CARDS = createSampleCards(new Date());

function createStateScenario(name: string, cards: typeof CARDS): Scenario {
  return {
    name,
    state: { cards },
    async run(app, captureScreen) {
      await app.openPath('/practice');
      await app.waitForText(app.t('practice.games'));
      await captureScreen(name);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'due',
    state: { cards: CARDS },
    async run(app, captureScreen) {
      await app.openPath('/practice');
      await app.waitForText(app.t('practice.due.start'));
      await captureScreen('due');
      await app.locateText(app.t('games.collocation.description')).scrollIntoViewIfNeeded();
      await captureScreen('games');
      await app.page.context().setOffline(true);
      await app.locateText(app.t('practice.needsConnection')).scrollIntoViewIfNeeded();
      await captureScreen('offline');
    },
  },
  createStateScenario(
    'nothing-due',
    CARDS.filter(({ due }) => Date.parse(due) > Date.now()),
  ),
  createStateScenario('locked', CARDS.slice(3, 6)),
  createStateScenario('empty', []),
];
