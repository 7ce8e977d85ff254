import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays a light tap, for a save, a rating or an answer. A phone without a haptic engine plays nothing. */
export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
