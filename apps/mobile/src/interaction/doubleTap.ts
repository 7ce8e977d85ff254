import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

let firstTap = { pageX: 0, pageY: 0, timestamp: -Infinity };
let secondTapExpiryMs = 0;

/** Receives every touch from the root view, since the two taps can land on different screens. */
export function recordTouchStart(event: GestureResponderEvent): void {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isRepeat =
    timestamp - firstTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS;
  // It expires, because a screen reader or a keyboard presses without a touch.
  secondTapExpiryMs = isRepeat ? performance.now() + DOUBLE_TAP_TIMEOUT_MS : 0;
  if (!isRepeat) firstTap = { pageX, pageY, timestamp };
}

/** Returns whether the current press is the second tap of a double tap. */
export function isSecondTap(): boolean {
  return performance.now() < secondTapExpiryMs;
}
