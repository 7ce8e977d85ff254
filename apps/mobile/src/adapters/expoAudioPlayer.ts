import { type AudioPlayer as ExpoPlayer, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioPlayer } from '@/services/AudioPlayer';
import { applyAudioMode } from './audioMode';
import { createExpoAudioChannel } from './expoAudioChannel';

/** iOS counts it in media time, so at 0.75× a status arrives every 67 ms. */
const UPDATE_INTERVAL_MS = 50;

/** Without `isLiveStream`, iOS treats a source that is still loading as live and hides the scrubber. */
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

function createExpoPlayer(): ExpoPlayer {
  // Deactivating the session would end background playback between lessons, or a recording after a clip.
  return createAudioPlayer(null, { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true });
}

export function createExpoAudioPlayer(): AudioPlayer {
  void applyAudioMode({ allowsRecording: false });
  const narrationPlayer = createExpoPlayer();
  let isLockScreenActive = false;

  return {
    narration: createExpoAudioChannel(narrationPlayer),
    clip: createExpoAudioChannel(createExpoPlayer()),

    showLockScreenControls({ title, subtitle, artworkUrl }) {
      const metadata = { title, artist: subtitle, artworkUrl };
      if (isLockScreenActive) narrationPlayer.updateLockScreenMetadata(metadata);
      else narrationPlayer.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
      isLockScreenActive = true;
    },

    hideLockScreenControls() {
      // On iOS each activation adds command handlers that are never removed, so after a second one a
      // headset's button would toggle twice. The entry stays there until another app plays sound.
      if (Platform.OS === 'ios') return;
      narrationPlayer.setActiveForLockScreen(false);
      isLockScreenActive = false;
    },
  };
}
