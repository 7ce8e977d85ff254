import type { Card } from '@mynah/shared';
import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

type CaptureScreen = Parameters<Scenario['run']>[1];

/** The sample cards, with the last mistake fixed. */
const CARDS = createSampleCards(new Date()).map((card, index, cards): Card =>
  index === cards.length - 1 ? { ...card, state: 'fixed' } : card,
);

function typeQuery(app: AppSession, query: string): Promise<void> {
  return app.page.getByRole('searchbox').fill(query);
}

async function openEntry(app: AppSession, headword: string): Promise<void> {
  await typeQuery(app, headword);
  await app.pressText(headword);
  await app.page.getByLabel(app.t('dictionary.entry.listen', { headword })).waitFor();
}

async function captureEntry(app: AppSession, headword: string, captureScreen: CaptureScreen): Promise<void> {
  await openEntry(app, headword);
  await captureScreen(`entry-${headword}`);
  await app.pressControl(app.t('common.back'));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'search',
    async run(app, captureScreen) {
      await app.openPath('/dictionary');
      await app.waitForText(app.t('common.partsOfSpeech.phrase'));
      await captureScreen('start');
      await typeQuery(app, 'hab');
      await app.waitForText('habitat');
      await app.pressControl(app.t('dictionary.save.saveHeadword', { headword: 'habit' }));
      await captureScreen('completions');
      await typeQuery(app, ' Saw ');
      await app.waitForText('see');
      await captureScreen('inflected-form');
      await typeQuery(app, 'recieve');
      await app.waitForText('receive');
      await captureScreen('spelling-suggestions');
      await typeQuery(app, '習慣');
      await app.waitForText(app.t('dictionary.search.noResultsMessage'));
      await captureScreen('no-results');
      await typeQuery(app, 'I used to check my phone before I got out of bed. '.repeat(5));
      await app.waitForText(app.t('dictionary.search.tooLong'));
      await captureScreen('query-too-long');

      for (const headword of ['habit', 'serendipity']) await captureEntry(app, headword, captureScreen);
      await openEntry(app, 'run');
      await captureScreen('entry-long');
      await app.page.getByText(app.t('dictionary.entry.credits.core')).scrollIntoViewIfNeeded();
      await captureScreen('entry-long-scrolled');
      await app.pressControl(app.t('common.back'));
      await app.pressControl(app.t('dictionary.search.clear'));
      await captureScreen('recent');

      await stubRefusal(app, '/dictionary', 'service_unavailable');
      await typeQuery(app, 'ran');
      await app.waitForText(app.t('dictionary.search.unreachable'));
      await captureScreen('unreachable');
      await app.page.unrouteAll();
      await app.page.context().setOffline(true);
      await typeQuery(app, 'garden');
      await app.waitForText(app.t('errors.offlineTitle'));
      await captureScreen('offline');
      await app.pressControl(app.t('dictionary.search.clear'));
      await captureScreen('recent-offline');
      await app.page.context().setOffline(false);
      await app.openPath('/words/zzyzx');
      await app.waitForText(app.t('dictionary.entry.notFoundTitle'));
      await captureScreen('entry-not-found');
      await stallRequests(app, '/dictionary/lookup');
      await app.openPath('/words/garden');
      await app.waitForText('garden');
      await captureScreen('entry-loading');
    },
  },
  {
    name: 'sheet',
    async run(app, captureScreen) {
      await app.openPath('/lessons/a-slow-morning');
      await app.pressText('habit');
      await app.waitForText(app.t('dictionary.entry.collocations'));
      await captureScreen('sheet-word');
      await app.pressControl(app.t('common.close'));
      await app.pressText('take');
      await app.pressControl('take', 'tab');
      await app.waitForText(app.t('dictionary.entry.moreMeanings'));
      await captureScreen('sheet-long-entry');
      await app.pressControl('take my time', 'tab');
      await app.waitForText(app.t('dictionary.entry.credits.core'));
      await app.pressControl(app.t('dictionary.save.phrase'));
      await captureScreen('sheet-saved-phrase');
      await app.pressControl(app.t('common.close'));
      await app.page.context().setOffline(true);
      await app.pressText('window');
      await app.waitForText(app.t('errors.offlineTitle'));
      await captureScreen('sheet-offline');
      await app.page.context().setOffline(false);
      await app.openPath('/lessons/the-cat-with-two-names');
      await app.pressText('Mina');
      await app.waitForText(app.t('dictionary.entry.nameTitle'));
      await captureScreen('sheet-name');
    },
  },
  {
    name: 'saved',
    state: { cards: CARDS },
    async run(app, captureScreen) {
      await app.openPath('/saved');
      await app.waitForText(app.t('common.partsOfSpeech.noun'));
      await captureScreen('saved-words');
      await app.pressControl(app.t('saved.deleteCard', { text: 'habit' }));
      await app.page.mouse.wheel(0, 2000);
      await captureScreen('saved-deleted');
      await app.pressControl(app.t('common.undo'));
      await app.pressControl(app.t('saved.tabs.mistake', { total: 2 }), 'tab');
      await captureScreen('saved-mistakes');
      await typeQuery(app, 'garden');
      await captureScreen('saved-no-matches');
      await typeQuery(app, '');
      await app.pressText('My sister make coffee for us.');
      await captureScreen('saved-mistake-sheet');
    },
  },
  {
    name: 'saved-empty',
    async run(app, captureScreen) {
      await app.openPath('/saved');
      await app.waitForText(app.t('saved.empty.word.title'));
      await captureScreen('saved-no-words');
      await app.pressControl(app.t('saved.tabs.mistake', { total: 0 }), 'tab');
      await captureScreen('saved-no-mistakes');
    },
  },
];
