import { Platform } from 'react-native';
import type { ChannelStatus } from '@/services/AudioPlayer';
import { createFakeExpoPlayer } from '@test/fakes/fakeExpoPlayer';
import { createExpoAudioChannel } from './expoAudioChannel';

const URL = 'https://api.test/media/morning.m4a';
const PLAYING = { playing: true, paused: false, isBuffering: false };
const PAUSED = { playing: false, paused: true, isBuffering: false };

function setUpChannel() {
  const fake = createFakeExpoPlayer();
  const channel = createExpoAudioChannel(fake.player);
  const statuses: ChannelStatus[] = [];
  channel.subscribe((status) => statuses.push(status));
  return { ...fake, channel, statuses, listStates: () => statuses.map(({ state }) => state) };
}

/** Returns a channel that is playing at 1 s, with no call or status recorded yet. */
function setUpPlayingChannel() {
  const context = setUpChannel();
  context.channel.loadSource(URL);
  context.channel.play();
  context.emitStatus({ isLoaded: true });
  context.emitStatus({ ...PLAYING, currentTime: 1 });
  context.calls.length = 0;
  context.statuses.length = 0;
  return context;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe('commands', () => {
  it('pauses, replaces the source, sets the rate with pitch correction, then plays', () => {
    const { channel, calls } = setUpChannel();
    channel.setRate(0.75);

    channel.loadSource(URL);
    channel.play();

    expect(calls.slice(1)).toEqual([
      ['pause'],
      ['replace', { uri: URL }],
      ['setPlaybackRate', 0.75, 'medium'],
      ['play'],
    ]);
  });

  it('neither seeks nor plays from a position before the source has loaded', () => {
    const { channel, player } = setUpChannel();

    channel.loadSource(URL);
    channel.seekTo(3813);
    channel.play();

    expect(player.seekTo).not.toHaveBeenCalled();
    expect(player.play).not.toHaveBeenCalled();
  });

  it('seeks with zero tolerance and then plays, once the source has loaded', async () => {
    const { channel, calls, emitStatus } = setUpChannel();
    channel.loadSource(URL);
    channel.seekTo(3813);
    channel.play();

    emitStatus({ isLoaded: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(calls.slice(-2)).toEqual([['seekTo', 3.813, 0, 0], ['play']]);
  });

  it('stays paused when paused during a seek', async () => {
    const { channel, calls } = setUpPlayingChannel();

    channel.seekTo(6000);
    channel.pause();
    await jest.advanceTimersByTimeAsync(0);

    expect(calls).toEqual([['seekTo', 6, 0, 0], ['pause']]);
  });

  it('reports a pause when iOS refuses to play during a call', () => {
    const { channel, player, listStates } = setUpChannel();
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    channel.loadSource(URL);
    channel.play();

    expect(listStates()).toEqual(['paused']);
  });
});

describe('status events', () => {
  it('reports the position in milliseconds', () => {
    const { emitStatus, statuses } = setUpPlayingChannel();

    emitStatus({ currentTime: 1.05 });

    expect(statuses).toEqual([{ state: 'playing', positionMs: 1050 }]);
  });

  it('drops positions from before a seek', () => {
    const { channel, emitStatus, statuses } = setUpPlayingChannel();

    channel.seekTo(6000);
    emitStatus({ currentTime: 1.05 });

    expect(statuses).toEqual([]);
  });

  it('drops a playing status that was queued before a pause', () => {
    const { channel, emitStatus, statuses } = setUpPlayingChannel();

    channel.pause();
    emitStatus(PAUSED, { playing: true });

    expect(statuses).toEqual([]);
  });

  it('reports the end once when iOS stops before it sends didJustFinish', () => {
    const { emitStatus, listStates } = setUpPlayingChannel();

    emitStatus({ ...PAUSED, currentTime: 60 });
    emitStatus({}, { didJustFinish: true });

    expect(listStates()).toEqual(['ended']);
  });

  it('does not end a new source on the previous one’s didJustFinish', () => {
    const { channel, emitStatus, statuses } = setUpPlayingChannel();
    channel.loadSource('https://api.test/media/market.m4a');
    channel.play();

    emitStatus({ ...PAUSED, isLoaded: false }, { didJustFinish: true, isLoaded: true });

    expect(statuses).toEqual([]);
  });

  it('pauses at the end, so that Android does not play after the next seek', () => {
    const { emitStatus, calls } = setUpPlayingChannel();

    emitStatus(PAUSED, { didJustFinish: true });

    expect(calls).toEqual([['pause']]);
  });
});

describe('interruptions', () => {
  it('reports the pause and the resumption of a call', () => {
    const { emitStatus, listStates } = setUpPlayingChannel();

    emitStatus(PAUSED);
    emitStatus(PLAYING);

    expect(listStates()).toEqual(['paused', 'playing']);
  });

  it('calls play once after the system resumes, which restores the rate and the audio focus', () => {
    const { emitStatus, calls } = setUpPlayingChannel();
    emitStatus(PAUSED);

    emitStatus(PLAYING);
    emitStatus({ currentTime: 1.05 });

    expect(calls).toEqual([['play']]);
  });
});

describe('a poor connection', () => {
  it.each([
    ['ios', { playing: false, paused: false, isBuffering: true }, {}],
    ['android', { playing: false, paused: true, isBuffering: true }, { playing: true }],
  ] as const)('reports a stall on %s as buffering', (platform, properties, eventFields) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { emitStatus, listStates } = setUpPlayingChannel();

    emitStatus(properties, eventFields);

    expect(listStates()).toEqual(['buffering']);
  });

  it('reports the lock screen’s pause during a stall on iOS', () => {
    const { emitStatus, listStates } = setUpPlayingChannel();

    emitStatus({ ...PAUSED, isBuffering: true });

    expect(listStates()).toEqual(['paused']);
  });

  it('fails on a load error', () => {
    const { channel, emitStatus, listStates } = setUpChannel();
    channel.loadSource(URL);
    channel.play();

    emitStatus({}, { error: 'Source error' });

    expect(listStates()).toEqual(['failed']);
  });

  it('fails after buffering for 20 s without an error', () => {
    const { channel, listStates } = setUpChannel();
    channel.loadSource(URL);
    channel.play();

    jest.advanceTimersByTime(20_000);

    expect(listStates()).toEqual(['failed']);
  });

  it('does not fail after a stall that ends in time', () => {
    const { emitStatus, listStates } = setUpPlayingChannel();
    emitStatus({ playing: false, isBuffering: true });
    jest.advanceTimersByTime(19_000);

    emitStatus(PLAYING);
    jest.advanceTimersByTime(19_000);

    expect(listStates()).toEqual(['buffering', 'playing']);
  });
});
