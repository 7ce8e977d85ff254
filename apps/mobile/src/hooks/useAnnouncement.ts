import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader say `message` when it appears or changes. `aria-live` does not do this on a phone: iOS
 * has no live regions, `Text` ignores the prop, and Android flattens a `View` that has only that prop.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
