import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { createExpoAudioPlayer } from '@/adapters/expoAudioPlayer';
import type { AudioChannel, AudioPlayer } from '@/services/AudioPlayer';
import { devSettings } from '../devSettings';

const UNPLAYABLE_URL = 'data:audio/mp4;base64,AAAA';

function addOfflineFailure(channel: AudioChannel): AudioChannel {
  return {
    ...channel,
    loadSource: (url) =>
      channel.loadSource(devSettings.getState().isOffline && url.startsWith('http') ? UNPLAYABLE_URL : url),
  };
}

/** expo-audio's web player drops the promise of `play()`, which rejects on a failed load or an early pause. */
function ignorePlayRejection(event: PromiseRejectionEvent): void {
  if (
    event.reason instanceof DOMException &&
    ['AbortError', 'NotSupportedError'].includes(event.reason.name)
  ) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}

/** The real player, except that remote sources fail to load while the dev menu's Offline switch is on. */
export function createDevAudioPlayer(): AudioPlayer {
  if (Platform.OS === 'web') addEventListener('unhandledrejection', ignorePlayRejection, { capture: true });
  const player = createExpoAudioPlayer();
  return {
    ...player,
    narration: addOfflineFailure(player.narration),
    clip: addOfflineFailure(player.clip),
    showLockScreenControls(metadata) {
      // On Android these need a service that only the config plugin declares, and Expo Go runs no plugins.
      if (!isRunningInExpoGo()) player.showLockScreenControls(metadata);
    },
  };
}
