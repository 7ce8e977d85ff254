import type { Card } from '@mynah/shared';
import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stallRequests } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const DAY_MS = 86_400_000;
const NOW = new Date();
const CARDS = createSampleCards(NOW);
const MISTAKES = CARDS.filter((card) => card.type === 'mistake');

const selectWords = (...headwords: string[]): Card[] =>
  CARDS.filter(({ headword }) => headword !== null && headwords.includes(headword));

async function showAnswer(app: AppSession): Promise<void> {
  await app.pressControl(app.t('review.showAnswer'));
}

async function rateWord(app: AppSession, rating: string): Promise<void> {
  await app.pressControl(new RegExp(`^${app.t(`review.ratings.${rating}`)}`));
}

async function submitRetype(app: AppSession, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('review.mistake.fieldLabel') }).fill(text);
  await app.pressControl(app.t('review.mistake.check'));
}

/** Drags the card sideways by `offset` points, and keeps the pointer down. */
async function dragCard({ page }: AppSession, offset: number): Promise<void> {
  await page.mouse.move(170, 160);
  await page.mouse.down();
  await page.mouse.move(170 + offset, 160, { steps: 20 });
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'words',
    state: { cards: selectWords('habit', 'quiet', 'in a hurry', 'decision', 'advice') },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await app.page
        .getByRole('button', { name: app.t('dictionary.entry.listen', { headword: 'habit' }) })
        .waitFor();
      await captureScreen('word-front');
      await showAnswer(app);
      await captureScreen('word-back');
      await dragCard(app, 135);
      await captureScreen('swipe-right');
      await app.page.mouse.up();

      await showAnswer(app);
      await dragCard(app, -135);
      await captureScreen('swipe-left');
      await app.page.mouse.up();
      await showAnswer(app);
      await captureScreen('phrase-back');
      await rateWord(app, 'easy');
      await showAnswer(app);
      await captureScreen('last-card');
      await rateWord(app, 'hard');
      await app.waitForText(app.t('review.finished.title', { count: 4 }));
      await captureScreen('finished');
    },
  },
  {
    name: 'mistakes',
    state: { cards: MISTAKES },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await app.waitForText(app.t('review.mistake.title'));
      await captureScreen('mistake-front');
      await submitRetype(app, '');
      await captureScreen('mistake-empty');
      await submitRetype(app, 'My sister made coffee for us.');
      await app.waitForText(app.t('review.mistake.inconclusive'));
      await captureScreen('mistake-inconclusive');
      await submitRetype(app, 'my sister makes tea for us');
      await app.waitForText(app.t('review.mistake.results.correct.title'));
      await captureScreen('mistake-correct');

      await app.pressControl(app.t('common.continue'));
      await submitRetype(app, 'Yesterday I go to the market.');
      await app.waitForText(app.t('review.mistake.results.wrong.title'));
      await captureScreen('mistake-wrong');
    },
  },
  {
    name: 'fixed',
    state: {
      cards: MISTAKES.map((card) => ({
        ...card,
        firstCorrectAt: new Date(NOW.getTime() - DAY_MS).toISOString(),
      })),
    },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await submitRetype(app, 'My sister makes coffee for us.');
      await app.waitForText(app.t('review.mistake.results.fixed.message'));
      await captureScreen('mistake-fixed');
      await app.pressControl(app.t('common.continue'));
      await showAnswer(app);
      await app.waitForText(app.t('review.mistake.results.revealed.message'));
      await captureScreen('mistake-revealed');
      await app.pressControl(app.t('common.continue'));
      await captureScreen('finished-mistakes');
    },
  },
  {
    name: 'offline',
    state: { cards: selectWords('habit'), devSettings: { isOffline: true } },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await showAnswer(app);
      await app.waitForText(app.t('review.word.notStored'));
      await captureScreen('entry-not-stored');
      await app.pressControl(app.t('review.word.skip'));
      await captureScreen('skipped');
    },
  },
  {
    name: 'loading',
    state: { cards: CARDS },
    async run(app, captureScreen) {
      await stallRequests(app, '/dictionary/lookup');
      await app.openPath('/review');
      await showAnswer(app);
      await captureScreen('entry-loading');
    },
  },
  {
    name: 'failed-write',
    state: { cards: CARDS, profile: { englishOnly: true } },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await showAnswer(app);
      await app.page.evaluate(
        'void (Storage.prototype.setItem = () => { throw new Error("Storage is full"); })',
      );
      await rateWord(app, 'good');
      await app.waitForText(app.t('errors.storageWrite'));
      await captureScreen('failed-write');
    },
  },
  {
    name: 'nothing-due',
    state: { cards: selectWords('heavy', 'borrow') },
    async run(app, captureScreen) {
      await app.openPath('/review');
      await app.waitForText(app.t('review.nothingDue.title'));
      await captureScreen('nothing-due');
    },
  },
  {
    name: 'nothing-saved',
    async run(app, captureScreen) {
      await app.openPath('/review');
      await app.waitForText(app.t('review.nothingSaved.title'));
      await captureScreen('nothing-saved');
    },
  },
];
