import { setAudioModeAsync } from 'expo-audio';

/** `setAudioModeAsync` resets every omitted field, so playback and recording both set the mode here. */
export function applyAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}
