import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { NOW } from '@test/builders';
import { MARKET_LESSON, MORNING_LESSON, PAID_LESSON } from '@test/fixtures';
import { openTestPlayback } from '@test/openTestPlayback';
import { openTestRuntime } from '@test/openTestRuntime';
import { createLessonReading } from './lessonSource';

const READING = createLessonReading(MORNING_LESSON);

function buildSignedLesson(signature: string, lifetimeHours: number) {
  const audioExpiresAt = new Date(NOW.getTime() + lifetimeHours * millisecondsInHour).toISOString();
  return { ...PAID_LESSON, audioUrl: `/media/tram.m4a?signature=${signature}`, audioExpiresAt };
}

describe('playing', () => {
  it('follows the narration from sentence to sentence', async () => {
    const { playbackStore, playLesson } = await openTestPlayback();

    await playLesson(MORNING_LESSON, 3000);

    expect(playbackStore.getState()).toMatchObject({ status: 'playing', sentenceIndex: 1 });
  });

  it('shows the title and the cover on the lock screen', async () => {
    const { audioPlayer, playLesson } = await openTestPlayback();

    await playLesson(MORNING_LESSON);

    expect(audioPlayer.lockScreenMetadata).toEqual({
      title: 'A slow morning',
      subtitle: 'General English · A2',
      artworkUrl: 'https://api.test/media/morning.webp',
    });
  });

  it('keeps its position through a call', async () => {
    const { audioPlayer, playbackStore, playLesson } = await openTestPlayback();
    await playLesson(MORNING_LESSON, 4000);

    audioPlayer.narration.emitStatus('paused');

    expect(playbackStore.getState()).toMatchObject({ status: 'paused', positionMs: 4000 });
  });

  it('plays the selected lesson when the lock screen resumes the previous one', async () => {
    const { audioPlayer, playbackStore, playLesson } = await openTestPlayback();
    await playLesson(MARKET_LESSON);
    playbackStore.seekReading(READING, 3000);

    audioPlayer.narration.emitStatus('playing');

    expect(audioPlayer.narration).toMatchObject({
      url: 'https://api.test/media/morning.m4a',
      positionMs: 3000,
    });
  });

  it('is silent, with no lock screen controls, after the runtime ends', async () => {
    const { audioPlayer, dispose, playLesson } = await openTestPlayback();
    await playLesson(MORNING_LESSON);

    dispose();

    expect(audioPlayer).toMatchObject({ narration: { state: 'paused' }, lockScreenMetadata: null });
  });
});

describe('repeating', () => {
  it('stays on a sentence through ten replays that each overshoot into the next by 60 ms', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback();
    const sentences = READING.sentences.map((sentence) => ({
      ...sentence,
      audioEndMs: sentence.audioStartMs + 3000,
    }));
    const gaplessReading = { ...READING, sentences };
    playbackStore.playReading(gaplessReading, 3000);
    playbackStore.setRepeatMode(gaplessReading, 'sentence');
    const seenIndexes = new Set();
    playbackStore.subscribe(({ sentenceIndex }) => seenIndexes.add(sentenceIndex));

    for (let replayCount = 0; replayCount < 10; replayCount++) {
      audioPlayer.narration.emitStatus('playing', 5990);
      audioPlayer.narration.emitStatus('playing', 6060);
    }

    expect([...seenIndexes]).toEqual([1]);
    expect(audioPlayer.narration.positionMs).toBe(3000);
  });

  it.each([
    ['sentence', 2],
    ['all', 0],
  ] as const)(
    'in mode %s, continues after the end at sentence index %i',
    async (repeatMode, expectedIndex) => {
      const { playbackStore } = await openTestPlayback();
      playbackStore.playReading(READING, 6000);
      playbackStore.setRepeatMode(READING, repeatMode);

      await jest.advanceTimersByTimeAsync(4000);

      expect(playbackStore.getState()).toMatchObject({ status: 'playing', sentenceIndex: expectedIndex });
    },
  );
});

describe('resuming', () => {
  it.each([
    ['at the start of the sentence where the learner stopped', 4000, 3000],
    ['from the start after the lesson was heard to the end', 9000, 0],
  ])('resumes after a relaunch %s', async (_description, listeningMs, expectedPositionMs) => {
    const { audioPlayer, dispose, playLesson, services } = await openTestPlayback();
    await playLesson(MORNING_LESSON, listeningMs);
    dispose();
    const { playbackStore } = await openTestRuntime({ services });

    playbackStore.playReading(READING);

    expect(audioPlayer.narration.positionMs).toBe(expectedPositionMs);
  });

  it('keeps playing when the position cannot be stored', async () => {
    const { playbackStore, playLesson, services } = await openTestPlayback();
    services.keyValueStore.isWriteFailing = true;

    await playLesson(MORNING_LESSON, 7000);

    expect(playbackStore.getState()).toMatchObject({ status: 'playing', sentenceIndex: 2 });
  });
});

describe('a signed URL', () => {
  it('is replaced before playback resumes after a long pause', async () => {
    const { advanceClock, audioPlayer, playbackStore, playLesson, services } = await openTestPlayback();
    await playLesson(buildSignedLesson('old', 2), 4000);
    playbackStore.pauseAll();
    advanceClock(3 * millisecondsInHour);
    services.mockApi.onGet('/lessons/tram').reply(200, buildSignedLesson('new', 5));

    await playLesson(buildSignedLesson('old', 2));

    expect(audioPlayer.narration.url).toContain('signature=new');
    expect(playbackStore.getState()).toMatchObject({ status: 'playing', sentenceIndex: 1 });
  });

  it('is replaced when the player fails on it', async () => {
    const { audioPlayer, playLesson, services } = await openTestPlayback();
    await playLesson(buildSignedLesson('old', 2), 4000);
    services.mockApi.onGet('/lessons/tram').reply(200, buildSignedLesson('new', 5));

    audioPlayer.narration.emitStatus('failed');
    await jest.advanceTimersByTimeAsync(0);

    expect(audioPlayer.narration).toMatchObject({
      state: 'playing',
      positionMs: 3000,
      url: expect.stringContaining('=new'),
    });
  });

  it('plays on from the buffer when it has expired and the phone is offline', async () => {
    const { advanceClock, audioPlayer, playbackStore, playLesson, services } = await openTestPlayback();
    await playLesson(buildSignedLesson('old', 2));
    playbackStore.pauseAll();
    advanceClock(3 * millisecondsInHour);
    services.connectivity.setIsOnline(false);

    await playLesson(buildSignedLesson('old', 2));

    expect(audioPlayer.narration).toMatchObject({ state: 'playing', loadCount: 1 });
  });

  it('does not start playing if the learner pauses while it is being replaced', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback();
    playbackStore.playReading(createLessonReading(buildSignedLesson('old', -1)));

    playbackStore.pauseAll();
    await jest.advanceTimersByTimeAsync(50);

    expect(audioPlayer.playedUrls).toEqual([]);
  });
});

describe('access', () => {
  it('stops a paid lesson when the API reports that the trial is over', async () => {
    const { advanceClock, audioPlayer, entitlementStore, playbackStore, playLesson } =
      await openTestPlayback('trial');
    await playLesson(PAID_LESSON);

    advanceClock(8 * millisecondsInDay);
    await entitlementStore.refreshEntitlement();

    expect(audioPlayer.narration.state).toBe('paused');
    expect(playbackStore.getState().reading).toBeNull();
  });

  it('refuses the lock screen’s Play after the trial ended during a pause', async () => {
    const { advanceClock, audioPlayer, playbackStore, playLesson } = await openTestPlayback('trial');
    await playLesson(PAID_LESSON);
    playbackStore.pauseAll();
    advanceClock(8 * millisecondsInDay);

    audioPlayer.narration.emitStatus('playing');

    expect(audioPlayer.narration.state).toBe('paused');
  });

  it('does not interrupt a subscriber whose access merely awaits a check', async () => {
    const { advanceClock, playbackStore, playLesson } = await openTestPlayback();
    await playLesson(PAID_LESSON);

    advanceClock(4 * millisecondsInDay);
    await jest.advanceTimersByTimeAsync(100);

    expect(playbackStore.getState().status).toBe('playing');
  });
});
