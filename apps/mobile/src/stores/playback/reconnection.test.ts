import { millisecondsInMinute } from 'date-fns/constants';
import { openTestPlayback, PLAYLIST } from '@test/openTestPlayback';

/** Plays into the playlist's second sentence, and then goes offline until the channel reports `channelState`. */
async function loseConnection(channelState: 'failed' | 'ended') {
  const playback = await openTestPlayback();
  await playback.playbackStore.playPlaylist(PLAYLIST.id);
  await jest.advanceTimersByTimeAsync(4000);
  playback.services.connectivity.setIsOnline(false);
  playback.audioPlayer.narration.emitStatus(channelState);
  await jest.advanceTimersByTimeAsync(0);

  async function restoreConnection(offlineMinutes: number) {
    playback.advanceClock(offlineMinutes * millisecondsInMinute);
    playback.services.connectivity.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(50);
  }
  return { playbackStore: playback.playbackStore, restoreConnection };
}

it('resumes the interrupted sentence when the connection returns within two minutes', async () => {
  const { playbackStore, restoreConnection } = await loseConnection('failed');

  await restoreConnection(1);

  expect(playbackStore.getState()).toMatchObject({
    status: 'playing',
    reading: { id: 'morning' },
    sentenceIndex: 1,
  });
});

it('no longer marks the resumed lesson as skipped', async () => {
  const { playbackStore, restoreConnection } = await loseConnection('failed');

  await restoreConnection(1);

  expect(playbackStore.getState().skipReasons.morning).toBeUndefined();
});

it('continues with the next lesson when the connection was lost between two', async () => {
  const { playbackStore, restoreConnection } = await loseConnection('ended');

  await restoreConnection(1);

  expect(playbackStore.getState()).toMatchObject({ status: 'playing', reading: { id: 'market' } });
});

it('stays silent when the connection returns much later', async () => {
  const { playbackStore, restoreConnection } = await loseConnection('failed');

  await restoreConnection(10);

  expect(playbackStore.getState().status).toBe('failed');
});

it('stays silent after a pause, such as the one before a recording', async () => {
  const { playbackStore, restoreConnection } = await loseConnection('failed');
  playbackStore.pauseAll();

  await restoreConnection(1);

  expect(playbackStore.getState().status).toBe('failed');
});
