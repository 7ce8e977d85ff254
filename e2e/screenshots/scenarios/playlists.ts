import type { Scenario } from '../Scenario';

const playlists = [
  {
    id: 'bus',
    name: 'On the bus',
    lessonIds: [
      'the-last-tram-home',
      'a-slow-morning',
      'the-wrong-suitcase',
      'an-unpublished-lesson',
      'the-ring-and-the-carrot',
      'a-street-without-cars',
      'the-well-traveled-hat',
    ],
  },
  {
    id: 'exam',
    name: 'Everything I want to hear again before the exam in June',
    lessonIds: ['the-teacher-who-was-wrong', 'a-street-without-cars', 'the-sleep-survey'],
  },
  { id: 'walk', name: 'Evening walk', lessonIds: ['a-weekend-by-the-sea', 'piano-for-sale'] },
  { id: 'empty', name: 'For the flight', lessonIds: [] },
];

export const SCENARIOS: Scenario[] = [
  {
    name: 'first-run',
    async run(app, captureScreen) {
      await app.openPath('/listen');
      await app.waitForText(app.t('playlists.starter.action'));
      await captureScreen('first-run');
      await app.pressControl(app.t('playlists.starter.action'));
      await app.waitForText(app.t('playlists.row.playing'));
      await captureScreen('starter');
      await app.pressControl(app.t('common.back'));
      await captureScreen('one-playlist');
    },
  },
  {
    name: 'edit',
    state: { values: { playlists } },
    async run(app, captureScreen) {
      await app.openPath('/listen');
      await app.waitForText(app.t('playlists.yours'));
      await captureScreen('grid');
      await app.pressText('For the flight');
      await captureScreen('empty');
      await app.pressControl(app.t('playlists.addLessons'));
      await app.pressControl(/^A slow morning/, 'checkbox');
      await captureScreen('picker');
      await app.pressControl(app.t('common.done'));
      await app.pressControl(app.t('playlists.options'));
      await captureScreen('menu');
      await app.pressControl(app.t('playlists.rename'));
      await captureScreen('rename');
      await app.pressControl(app.t('playlists.saveName'));
      await app.pressControl(app.t('playlists.options'));
      await app.pressControl(app.t('playlists.delete'));
      await captureScreen('confirm-deletion');
      await app.pressControl(app.t('common.delete'));
      await app.waitForText(app.t('playlists.yours'));
      await captureScreen('odd-grid');
      await app.openPath('/playlists/empty');
      await app.waitForText(app.t('playlists.missing.message'));
      await captureScreen('missing');
    },
  },
  {
    name: 'play',
    state: { values: { playlists } },
    async run(app, captureScreen) {
      const { mouse } = app.page;
      await app.openPath('/playlists/bus');
      await app.pressControl(app.t('playlists.play'));
      await app.waitForText(app.t('playlists.row.playing'));
      await captureScreen('playing');

      const handle = app.page.getByLabel(app.t('playlists.reorder.label', { title: 'A slow morning' }));
      await handle.hover();
      const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
      await mouse.down();
      await mouse.move(x, y - 30, { steps: 10 });
      await captureScreen('dragging');
      await mouse.up();

      await app.pressControl(app.t('lesson.options', { title: 'The wrong suitcase' }));
      await captureScreen('lesson-menu');
      await app.pressControl(app.t('playlists.remove'));
      await captureScreen('undo');
      await app.pressControl(app.t('common.undo'));
      await app.page.context().setOffline(true);
      await app.locateText(app.t('playlists.unplayableOffline')).scrollIntoViewIfNeeded();
      await captureScreen('offline');
    },
  },
];
