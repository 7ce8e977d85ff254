import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { NOW } from '@test/builders';
import { MARKET_LESSON, MORNING_LESSON, PAID_LESSON } from '@test/fixtures';
import { openTestPlayback, PLAYLIST } from '@test/openTestPlayback';

const WHOLE_PLAYLIST_MS = 28_000;

/** Runs pending promises and no timer. */
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe('advancing', () => {
  it('plays each lesson in order and then ends', async () => {
    const { playbackStore, listPlayedLessonIds } = await openTestPlayback();

    await playbackStore.playPlaylist(PLAYLIST.id);
    await jest.advanceTimersByTimeAsync(WHOLE_PLAYLIST_MS);

    expect(listPlayedLessonIds()).toEqual(['morning', 'market', 'tram']);
    expect(playbackStore.getState().status).toBe('ended');
  });

  it('advances on the player’s event alone, without a timer or an answer from the API', async () => {
    const { audioPlayer, playbackStore, services } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id);
    await flushPromises();
    services.mockApi.onGet('/lessons/market').reply(() => new Promise(() => undefined));

    audioPlayer.narration.emitStatus('ended');
    await flushPromises();

    expect(audioPlayer).toMatchObject({
      narration: { state: 'playing' },
      lockScreenMetadata: { title: 'The Sunday market' },
    });
  });

  it('starts again after the last lesson when the playlist repeats', async () => {
    const { playbackStore, listPlayedLessonIds } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id, 'tram');
    playbackStore.setRepeatMode(playbackStore.getState().reading!, 'all');

    await jest.advanceTimersByTimeAsync(7000);

    expect(listPlayedLessonIds()).toEqual(['tram', 'morning']);
  });

  it('plays only the latest of two quick choices', async () => {
    const { playbackStore, listPlayedLessonIds } = await openTestPlayback();

    await Promise.all([
      playbackStore.playPlaylist(PLAYLIST.id, 'market'),
      playbackStore.playPlaylist(PLAYLIST.id, 'tram'),
    ]);

    expect(listPlayedLessonIds()).toEqual(['tram']);
  });

  it('replaces the next lesson’s signed URL if it expired while the current one played', async () => {
    const { advanceClock, audioPlayer, playbackStore, services } = await openTestPlayback();
    const audioExpiresAt = new Date(NOW.getTime() + millisecondsInHour).toISOString();
    services.mockApi
      .onGet('/lessons/tram')
      .reply(200, { ...PAID_LESSON, audioUrl: '/old.m4a', audioExpiresAt });
    await playbackStore.playPlaylist(PLAYLIST.id, 'market');
    await flushPromises();
    advanceClock(2 * millisecondsInHour);
    services.mockApi.onGet('/lessons/tram').reply(200, { ...PAID_LESSON, audioUrl: '/new.m4a' });

    audioPlayer.narration.emitStatus('ended');
    await flushPromises();

    expect(audioPlayer.playedUrls.slice(1)).toEqual(['https://api.test/new.m4a']);
  });

  it('leaves the playlist when the learner plays another lesson', async () => {
    const { playbackStore, playLesson } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id);

    await playLesson(MARKET_LESSON);

    expect(playbackStore.getState()).toMatchObject({ playlistId: null, upcomingLessonIds: [] });
  });
});

describe('skipping', () => {
  it('offline, plays lessons 1 and 3 and marks lesson 2, which is not downloaded', async () => {
    const { downloadStore, playbackStore, listPlayedLessonIds, services } = await openTestPlayback();
    await downloadStore.requestDownloads([MORNING_LESSON, PAID_LESSON]);
    await flushPromises();
    services.connectivity.setIsOnline(false);

    await playbackStore.playPlaylist(PLAYLIST.id);
    await jest.advanceTimersByTimeAsync(WHOLE_PLAYLIST_MS);

    expect(listPlayedLessonIds()).toEqual(['morning', 'tram']);
    expect(playbackStore.getState().skipReasons).toEqual({ market: 'offline' });
  });

  it('skips and marks a locked lesson', async () => {
    const { playbackStore, playlistStore, listPlayedLessonIds } = await openTestPlayback('none');
    await playlistStore.moveLesson(PLAYLIST.id, 2, 1);

    await playbackStore.playPlaylist(PLAYLIST.id);
    await jest.advanceTimersByTimeAsync(WHOLE_PLAYLIST_MS);

    expect(listPlayedLessonIds()).toEqual(['morning', 'market']);
    expect(playbackStore.getState().skipReasons).toEqual({ tram: 'locked' });
  });

  it('skips and marks a lesson without narration', async () => {
    const { playbackStore, services } = await openTestPlayback();
    services.mockApi.onGet('/lessons/morning').reply(200, { ...MORNING_LESSON, audioUrl: null });

    await playbackStore.playPlaylist(PLAYLIST.id);

    expect(playbackStore.getState()).toMatchObject({
      reading: { id: 'market' },
      skipReasons: { morning: 'unavailable' },
    });
  });

  it('moves on from a lesson that becomes locked while it plays', async () => {
    const { advanceClock, playbackStore, playlistStore } = await openTestPlayback('trial');
    await playlistStore.moveLesson(PLAYLIST.id, 2, 0);
    await playbackStore.playPlaylist(PLAYLIST.id);

    advanceClock(8 * millisecondsInDay);
    await jest.advanceTimersByTimeAsync(100);

    expect(playbackStore.getState()).toMatchObject({
      reading: { id: 'morning' },
      skipReasons: { tram: 'locked' },
    });
  });

  it('tries each lesson of a repeating playlist once when all audio fails', async () => {
    const { audioPlayer, playbackStore, listPlayedLessonIds } = await openTestPlayback();
    audioPlayer.isFailing = true;
    await playbackStore.playPlaylist(PLAYLIST.id);
    playbackStore.setRepeatMode(playbackStore.getState().reading!, 'all');

    await jest.advanceTimersByTimeAsync(2000);

    expect(listPlayedLessonIds()).toEqual(['morning', 'market', 'tram']);
    expect(playbackStore.getState().status).toBe('failed');
  });

  it('reports a playlist with no playable lesson', async () => {
    const { playbackStore, services } = await openTestPlayback();
    services.connectivity.setIsOnline(false);

    const result = await playbackStore.playPlaylist(PLAYLIST.id);

    expect(result).toBe('unplayable');
    expect(playbackStore.getState()).toMatchObject({ reading: null, status: 'paused' });
  });

  it('continues the current lesson when Next finds nothing playable', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback('none');
    await playbackStore.playPlaylist(PLAYLIST.id, 'market');
    await jest.advanceTimersByTimeAsync(1000);

    await playbackStore.playNextLesson();

    expect(audioPlayer.narration).toMatchObject({ state: 'playing', positionMs: 1000 });
  });
});

describe('editing the playlist', () => {
  it('reorders what is next without interrupting playback', async () => {
    const { audioPlayer, playbackStore, playlistStore } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id);
    await jest.advanceTimersByTimeAsync(1000);

    await playlistStore.moveLesson(PLAYLIST.id, 2, 1);

    expect(playbackStore.getState().upcomingLessonIds).toEqual(['tram', 'market']);
    expect(audioPlayer.narration).toMatchObject({ state: 'playing', positionMs: 1000, loadCount: 1 });
  });

  it('continues with the following lesson after the current one is removed', async () => {
    const { playbackStore, playlistStore, listPlayedLessonIds } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id, 'market');

    await playlistStore.removeLessons(PLAYLIST.id, ['market']);
    await jest.advanceTimersByTimeAsync(WHOLE_PLAYLIST_MS);

    expect(listPlayedLessonIds()).toEqual(['market', 'tram']);
  });

  it('plays the current lesson on its own after the playlist is deleted', async () => {
    const { playbackStore, playlistStore } = await openTestPlayback();
    await playbackStore.playPlaylist(PLAYLIST.id);
    await jest.advanceTimersByTimeAsync(1000);

    await playlistStore.deletePlaylist(PLAYLIST.id);

    expect(playbackStore.getState()).toMatchObject({ status: 'playing', playlistId: null });
  });
});
