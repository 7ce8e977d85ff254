import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** Shows a short notice, optionally with one action such as Undo. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
