import { MORNING_LESSON } from '@test/fixtures';
import { openTestPlayback } from '@test/openTestPlayback';

const WORD_CLIP = { url: '/speech/habit.m4a' };
const SENTENCE_CLIP = { url: '/media/morning.m4a', startMs: 3000, endMs: 5500 };

it('pauses the lesson, which keeps its source and position', async () => {
  const { audioPlayer, playbackStore, playLesson } = await openTestPlayback();
  await playLesson(MORNING_LESSON, 4000);

  void playbackStore.playClip(WORD_CLIP);
  await jest.advanceTimersByTimeAsync(1000);

  expect(audioPlayer.narration).toMatchObject({ state: 'paused', positionMs: 4000, loadCount: 1 });
});

it('finishes a sentence at its endMs', async () => {
  const { audioPlayer, playbackStore } = await openTestPlayback();

  const result = playbackStore.playClip(SENTENCE_CLIP);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toBe('finished');
  expect(audioPlayer.clip).toMatchObject({ state: 'paused', positionMs: 5500 });
});

it('loads a streamed narration once for several of its sentences', async () => {
  const { audioPlayer, playbackStore } = await openTestPlayback();
  void playbackStore.playClip(SENTENCE_CLIP);

  void playbackStore.playClip({ ...SENTENCE_CLIP, startMs: 0, endMs: 2500 });

  expect(audioPlayer.clip).toMatchObject({ loadCount: 1, positionMs: 0 });
});

it('plays at 1× after a slowed clip', async () => {
  const { audioPlayer, playbackStore } = await openTestPlayback();
  void playbackStore.playClip({ ...SENTENCE_CLIP, rate: 0.75 });

  void playbackStore.playClip(WORD_CLIP);

  expect(audioPlayer.clip.rate).toBe(1);
});

describe('one sound at a time', () => {
  type Playback = Awaited<ReturnType<typeof openTestPlayback>>;

  it.each<[string, (playback: Playback) => unknown]>([
    ['another clip', ({ playbackStore }) => void playbackStore.playClip(WORD_CLIP)],
    ['a lesson', ({ playLesson }) => playLesson(MORNING_LESSON)],
    ['pauseAll', ({ playbackStore }) => playbackStore.pauseAll()],
    ['a call', ({ audioPlayer }) => audioPlayer.clip.emitStatus('paused')],
    ['the lock screen’s Play', ({ audioPlayer }) => audioPlayer.narration.emitStatus('playing')],
  ])('is interrupted by %s', async (_description, interruptClip) => {
    const playback = await openTestPlayback();
    await playback.playLesson(MORNING_LESSON);
    const result = playback.playbackStore.playClip(SENTENCE_CLIP);

    await interruptClip(playback);

    expect(await result).toBe('interrupted');
  });

  it('stays silent when the system resumes it after a call', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback();
    void playbackStore.playClip(SENTENCE_CLIP);
    audioPlayer.clip.emitStatus('paused');

    audioPlayer.clip.emitStatus('playing');

    expect(audioPlayer.clip.state).toBe('paused');
  });

  it('is not stopped by the signal of an earlier clip', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback();
    const controller = new AbortController();
    void playbackStore.playClip(WORD_CLIP, { signal: controller.signal });
    void playbackStore.playClip(SENTENCE_CLIP);

    controller.abort();

    expect(audioPlayer.clip.state).toBe('playing');
  });
});

describe('failure', () => {
  it('fails at once offline for a remote clip', async () => {
    const { playbackStore, services } = await openTestPlayback();
    services.connectivity.setIsOnline(false);

    expect(await playbackStore.playClip(WORD_CLIP)).toBe('failed');
  });

  it('loads the source again after it failed', async () => {
    const { audioPlayer, playbackStore } = await openTestPlayback();
    void playbackStore.playClip(WORD_CLIP);
    audioPlayer.clip.emitStatus('failed');

    void playbackStore.playClip(WORD_CLIP);

    expect(audioPlayer.clip.loadCount).toBe(2);
  });
});
