import { randomUUID } from 'node:crypto';
import { storySchema, type WordCard } from '@mynah/shared';
import { createWordCard } from '../../../apps/mobile/src/domain/review/createCard';
import { stallRequests, stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const OTHER_HEADWORDS = ['habit', 'crowded', 'borrow', 'look forward to'];

/** Only the first card is due, so a round always starts with it. */
function createCards(headwords: readonly string[]): WordCard[] {
  return headwords.map((headword, index) => ({
    ...createWordCard({ headword }, randomUUID(), new Date()),
    ...(index > 0 && { due: '2100-01-01T00:00:00.000Z' }),
  }));
}

async function submitSpelling(app: AppSession, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('games.spell.fieldLabel') }).fill(text);
  await app.pressControl(app.t('games.spell.check'));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'match',
    state: { cards: createCards(['serendipity', ...OTHER_HEADWORDS]), profile: { englishOnly: true } },
    async run(app, captureScreen) {
      await app.openPath('/games/match');
      await app.pressControl('habit');
      await captureScreen('match');
      await app.pressControl(/^Something you do often/);
      for (const headword of ['borrow', 'crowded', 'look forward to']) {
        await app.pressControl(headword);
        await app.pressControl(/luck/);
        if (headword === 'borrow') await captureScreen('match-hint');
        await app.pressControl(app.t('games.showAnswer'));
        if (headword === 'borrow') await captureScreen('match-answer');
        await app.pressControl(app.t('common.continue'));
      }
      await app.pressControl(/luck/);
      await captureScreen('match-complete');
      await app.pressControl(app.t('games.finish'));
      await captureScreen('ending');
    },
  },
  {
    name: 'match-translated',
    state: { cards: createCards(['ticket', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      await app.openPath('/games/match');
      await app.pressControl('habit');
      await captureScreen('match-translated');
    },
  },
  {
    name: 'spell',
    state: { cards: createCards(['comfortable', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      await app.openPath('/games/spell');
      await app.waitForText(app.t('games.spell.instruction'));
      await captureScreen('spell');
      await submitSpelling(app, 'comftable');
      await captureScreen('spell-hint');
      await submitSpelling(app, 'Comfortable ');
      await captureScreen('spell-solved');
    },
  },
  {
    name: 'spell-offline',
    state: { cards: createCards(['in a hurry', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      await app.page.route(`${app.apiUrl}/speech/**`, (route) => route.abort());
      await app.openPath('/games/spell');
      await app.waitForText(app.t('common.audioUnavailable'));
      await app.page.context().setOffline(true);
      await app.waitForText(app.t('games.spell.silentInstruction'));
      await captureScreen('spell-offline');
    },
  },
  {
    name: 'quiz',
    state: { cards: createCards(['ticket', 'habit', 'advice', 'mistake']) },
    async run(app, captureScreen) {
      await app.openPath('/games/quiz');
      await app.waitForText(app.t('games.quiz.instruction'));
      await captureScreen('quiz');
      await app.pressControl(/^(habit|advice|mistake)/);
      await captureScreen('quiz-hint');
      await app.pressControl(/^ticket/);
      await captureScreen('quiz-solved');
    },
  },
  {
    name: 'collocation',
    state: { cards: createCards(['decision', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      await app.openPath('/games/collocation');
      await app.waitForText('decision');
      await captureScreen('collocation');
      await app.pressControl(/^(do|arrive) a /);
      await captureScreen('collocation-hint');
      await app.pressControl(/^(make|reach) a /);
      await captureScreen('collocation-solved');
    },
  },
  {
    name: 'story',
    state: { cards: createCards(['ticket', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      const response = app.page.waitForResponse(`${app.apiUrl}/story`, { timeout: 120_000 });
      await app.openPath('/games/story');
      const headwords = storySchema
        .parse(await (await response).json())
        .blanks.map(({ headword }) => headword);
      await app.waitForText(app.t('games.story.instruction'));
      await captureScreen('story');
      for (const headword of [...headwords.slice(0, 2), ...headwords.slice(-1)])
        await app.pressControl(headword);
      await captureScreen('story-hint');
      for (const headword of headwords.slice(2)) await app.pressControl(headword);
      await captureScreen('story-last-blank');
      await app.pressControl(app.t('games.story.finish'));
      await app.pressControl(app.t('games.story.listen'));
      await app.waitForText(app.t('games.story.stop'));
      await captureScreen('story-finished');
      await app.pressControl(app.t('games.story.report.action'));
      await app.waitForText(app.t('games.story.report.message'));
      await captureScreen('story-report');
    },
  },
  {
    name: 'story-states',
    state: { cards: createCards(['ticket', ...OTHER_HEADWORDS]) },
    async run(app, captureScreen) {
      await stubRefusal(app, '/story', 'story_unavailable');
      await app.openPath('/games/story');
      await app.waitForText(app.t('errors.title'));
      await captureScreen('story-refused');
      await stubRefusal(app, '/story', 'quota_exceeded');
      await app.pressControl(app.t('common.retry'));
      await app.waitForText(app.t('games.story.quotaTitle'));
      await captureScreen('story-quota');
      await app.page.context().setOffline(true);
      await app.waitForText(app.t('games.story.offline'));
      await captureScreen('story-offline');
      await stallRequests(app, '/story');
      await app.page.context().setOffline(false);
      await app.waitForText(app.t('games.story.waitingTitle'));
      await captureScreen('story-waiting');
    },
  },
  {
    name: 'few-words',
    state: { cards: createCards(['serendipity', 'take my time', 'in a hurry']) },
    async run(app, captureScreen) {
      await app.openPath('/games/collocation');
      await app.waitForText('habit');
      await captureScreen('locked');
      await app.pressControl(app.t('dictionary.save.saveHeadword', { headword: 'habit' }));
      await app.waitForText(app.t('games.shortage.collocations.title'));
      await app.waitForText('crowded');
      await captureScreen('few-collocations');
    },
  },
  {
    name: 'no-entries',
    state: { cards: createCards(OTHER_HEADWORDS) },
    async run(app, captureScreen) {
      await stubRefusal(app, '/dictionary/lookup', 'service_unavailable');
      await app.openPath('/games/quiz');
      await app.waitForText(app.t('games.shortage.entries.title'));
      await captureScreen('no-entries');
      await stallRequests(app, '/dictionary/lookup');
      await app.pressControl(app.t('common.retry'));
      await captureScreen('loading');
    },
  },
];
