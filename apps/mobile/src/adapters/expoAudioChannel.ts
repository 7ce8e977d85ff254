import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioChannel, ChannelStatus } from '@/services/AudioPlayer';

/** iOS waits on a dead connection indefinitely, without reporting an error. */
const BUFFERING_TIMEOUT_MS = 20_000;
const END_TOLERANCE_SECONDS = 0.05;
/** On iOS this selects the time-domain algorithm, which is for speech. `high` is the one for music. */
const PITCH_CORRECTION_QUALITY = 'medium';

type ChannelState = ChannelStatus['state'];

/** Reads the player's properties, because a queued status event can predate the latest command. */
function readState(player: AudioPlayer, shouldPlay: boolean): ChannelState {
  if (player.playing) return 'playing';
  // iOS can report the stop at the end of a source before `didJustFinish`.
  const isAtEnd = player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SECONDS;
  if (shouldPlay && isAtEnd) return 'ended';
  // Android's `paused` is also true while buffering; iOS's `isBuffering` can also be true while paused.
  const isWaitingForData = Platform.OS === 'android' ? shouldPlay && player.isBuffering : !player.paused;
  return isWaitingForData ? 'buffering' : 'paused';
}

export function createExpoAudioChannel(player: AudioPlayer): AudioChannel {
  const listeners = new Set<(status: ChannelStatus) => void>();
  let state: ChannelState = 'paused';
  let positionMs = 0;
  let rate = 1;
  let isSourceLoaded = false;
  let pendingSeek: { positionMs: number } | null = null;
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  const shouldPlay = (): boolean => state === 'playing' || state === 'buffering';

  function setState(nextState: ChannelState): void {
    if (nextState === state) return;
    state = nextState;
    clearTimeout(bufferingTimer);
    if (state === 'buffering')
      bufferingTimer = setTimeout(() => publishState('failed'), BUFFERING_TIMEOUT_MS);
  }

  function publishState(nextState: ChannelState): void {
    // Otherwise a later seek (Android) or a returning connection (iOS) would start the sound again.
    if (nextState === 'ended' || nextState === 'failed') player.pause();
    setState(nextState);
    listeners.forEach((listener) => listener({ state: nextState, positionMs }));
  }

  function startPlayer(): void {
    try {
      player.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      publishState('paused');
    }
  }

  async function runSeek(seek: { positionMs: number }): Promise<void> {
    await player.seekTo(seek.positionMs / 1000, 0, 0).catch(() => publishState('failed'));
    if (pendingSeek !== seek) return;
    pendingSeek = null;
    if (shouldPlay()) startPlayer();
  }

  function handleStateChange(status: AudioStatus): void {
    const nextState = status.didJustFinish && shouldPlay() ? 'ended' : readState(player, shouldPlay());
    if (nextState === 'paused' && !shouldPlay()) return;
    // After a call, a stall or the lock screen's button, iOS resumes at 1× and Android without audio focus.
    if (nextState === 'playing' && state !== 'playing') startPlayer();
    positionMs = Math.round(player.currentTime * 1000);
    publishState(nextState);
  }

  function handleSourceLoaded(): void {
    isSourceLoaded = true;
    if (pendingSeek) void runSeek(pendingSeek);
    else if (shouldPlay()) startPlayer();
  }

  function handleStatus(status: AudioStatus): void {
    if (state === 'playing' && status.playing && !status.isBuffering) {
      positionMs = Math.round(status.currentTime * 1000);
      publishState('playing');
    } else {
      handleStateChange(status);
    }
  }

  // Until a load or a seek completes, a status may describe the previous source or position.
  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) publishState('failed');
    else if (!isSourceLoaded && player.isLoaded) handleSourceLoaded();
    else if (isSourceLoaded && !pendingSeek) handleStatus(status);
  });

  return {
    loadSource(url) {
      // A player that is not paused starts the new source by itself, before any seek.
      player.pause();
      setState('paused');
      positionMs = 0;
      isSourceLoaded = false;
      pendingSeek = null;
      player.replace({ uri: url });
      // iOS sets pitch correction on each source.
      player.setPlaybackRate(rate, PITCH_CORRECTION_QUALITY);
    },

    play() {
      if (!shouldPlay()) setState('buffering');
      if (!pendingSeek) startPlayer();
    },

    pause() {
      setState('paused');
      player.pause();
    },

    seekTo(targetMs) {
      positionMs = targetMs;
      pendingSeek = { positionMs };
      if (shouldPlay()) setState('buffering');
      // iOS cannot seek in a source that has not loaded.
      if (isSourceLoaded) void runSeek(pendingSeek);
    },

    setRate(nextRate) {
      rate = nextRate;
      player.setPlaybackRate(rate, PITCH_CORRECTION_QUALITY);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
