import type { ChannelStatus, LockScreenMetadata } from '@/services/AudioPlayer';
import { LESSONS } from '../fixtures';

const UPDATE_INTERVAL_MS = 50;

interface SharedControls {
  /** The URL of each `play` command, on either channel, in order. */
  playedUrls: string[];
  /** While true, every source fails. */
  isFailing: boolean;
}

/** Plays on the fake timers. A fixture lesson's audio has its duration; any other lasts `durationMs`. */
function createFakeChannel(controls: SharedControls, durationMs: number) {
  const listeners = new Set<(status: ChannelStatus) => void>();
  let updateTimer: ReturnType<typeof setInterval> | undefined;

  function setState(state: ChannelStatus['state']) {
    channel.state = state;
    clearInterval(updateTimer);
    if (state === 'playing') updateTimer = setInterval(advancePosition, UPDATE_INTERVAL_MS);
  }

  function advancePosition() {
    const endMs =
      LESSONS.find((lesson) => channel.url?.includes(`${lesson.id}.m4a`))?.durationMs ?? channel.durationMs;
    const positionMs = Math.min(channel.positionMs + UPDATE_INTERVAL_MS * channel.rate, endMs);
    if (controls.isFailing) channel.emitStatus('failed');
    else channel.emitStatus(positionMs < endMs ? 'playing' : 'ended', positionMs);
  }

  const channel = {
    url: null as string | null,
    state: 'paused' as ChannelStatus['state'],
    positionMs: 0,
    rate: 1,
    durationMs,
    loadCount: 0,

    /** Reports a change that the system made, such as a pause for a call. */
    emitStatus(state: ChannelStatus['state'], positionMs?: number) {
      channel.positionMs = positionMs ?? channel.positionMs;
      setState(state);
      listeners.forEach((listener) => listener({ state, positionMs: channel.positionMs }));
    },

    loadSource(url: string) {
      Object.assign(channel, { url, positionMs: 0, loadCount: channel.loadCount + 1 });
      setState('paused');
    },
    play() {
      controls.playedUrls.push(channel.url!);
      setState('playing');
    },
    pause: () => setState('paused'),
    seekTo(positionMs: number) {
      channel.positionMs = positionMs;
    },
    setRate(rate: number) {
      channel.rate = rate;
    },
    subscribe(listener: (status: ChannelStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return channel;
}

export function createFakeAudioPlayer() {
  const controls: SharedControls = { playedUrls: [], isFailing: false };
  const player = Object.assign(controls, {
    narration: createFakeChannel(controls, 9000),
    clip: createFakeChannel(controls, 500),
    lockScreenMetadata: null as LockScreenMetadata | null,
    showLockScreenControls(metadata: LockScreenMetadata) {
      player.lockScreenMetadata = metadata;
    },
    hideLockScreenControls() {
      player.lockScreenMetadata = null;
    },
  });
  return player;
}
