import type { AudioPlayer, AudioStatus } from 'expo-audio';

type PlayerProperties = Partial<AudioStatus & { paused: boolean }>;

const METHOD_NAMES = [
  'play',
  'pause',
  'replace',
  'seekTo',
  'setPlaybackRate',
  'setActiveForLockScreen',
  'updateLockScreenMetadata',
];

/** Stands in for expo-audio's native player. It records each call, and changes only through `emitStatus`. */
export function createFakeExpoPlayer() {
  const calls: [string, ...unknown[]][] = [];
  const listeners: ((status: PlayerProperties) => void)[] = [];
  const player = {
    isLoaded: false,
    isBuffering: false,
    playing: false,
    paused: true,
    currentTime: 0,
    duration: 60,
    addListener: (_eventName: string, listener: (status: PlayerProperties) => void) =>
      listeners.push(listener),
    ...Object.fromEntries(
      METHOD_NAMES.map((name) => [
        name,
        jest.fn(async (...parameters) => void calls.push([name, ...parameters])),
      ]),
    ),
  };

  return {
    player: player as unknown as jest.Mocked<AudioPlayer>,
    calls,
    /** Sets the player's `properties`, and emits them with `eventFields`, which the player itself does not hold. */
    emitStatus(properties: PlayerProperties, eventFields: PlayerProperties = {}) {
      Object.assign(player, properties);
      listeners.forEach((listener) => listener({ ...player, ...eventFields }));
    },
  };
}
