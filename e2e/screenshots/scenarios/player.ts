import type { AppSession } from '../../harness/openApp';
import type { Scenario } from '../Scenario';

const PLAYLIST = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'On the bus',
  lessonIds: ['a-slow-morning', 'the-last-tram-home', 'obituary-for-a-bookshop', 'the-wrong-suitcase'],
};

function openPlayer(app: AppSession): Promise<void> {
  return app.pressControl(app.t('player.open', { title: 'A slow morning' }));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'playlist',
    state: { values: { playlists: [PLAYLIST] } },
    async run(app, captureScreen) {
      await app.openPath('/player');
      await app.waitForText(app.t('player.empty.title'));
      await captureScreen('empty');
      await app.pressControl(app.t('player.empty.action'));
      await app.pressControl(app.t('playlists.playNamed', { name: PLAYLIST.name }));
      await app.page.getByRole('button', { name: app.t('player.nextLesson') }).waitFor();
      await captureScreen('mini-player');
      await openPlayer(app);
      await captureScreen('playlist');
      await app.pressControl(app.t('player.nextLesson'));
      await app.waitForText(app.t('player.skipped'));
      await captureScreen('long-sentences');
      await app.page.getByText(app.t('playlists.row.skipped.locked')).scrollIntoViewIfNeeded();
      await captureScreen('skipped');
      await app.pressControl(app.t('player.nextLesson'));
      await app.waitForText(app.t('player.upNext.last'));
      await captureScreen('last-lesson');
    },
  },
  {
    name: 'lesson',
    async run(app, captureScreen) {
      await app.openPath('/lessons/a-slow-morning');
      await app.pressControl(app.t('player.nextSentence'));
      await app.pressControl(app.t('player.nextSentence'));
      await app.pressControl(app.t('common.back'));
      await openPlayer(app);
      await captureScreen('lesson');
      await app.pressControl(app.t('player.repeat.title'));
      await captureScreen('repeat');
      await app.pressText(app.t('player.repeat.reading'));
      await app.pressControl(app.t('player.more'));
      await captureScreen('menu');
    },
  },
];
