import { Platform } from 'react-native';
import { expoMicrophone } from '@/adapters/expoMicrophone';
import type { Microphone } from '@/services/Microphone';
import { devSettings } from '../devSettings';

const IS_BROWSER = Platform.OS === 'web';

/** expo-audio's web recorder keeps its `forDuration` timer after a stop, and then rejects on stopping again. */
function ignoreLateStop(event: PromiseRejectionEvent): void {
  if (String(event.reason).includes('without initializing a MediaRecorder')) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}

/** The real microphone, except that it is blocked while the dev menu's switch says so. */
export function createDevMicrophone(): Microphone {
  if (IS_BROWSER) addEventListener('unhandledrejection', ignoreLateStop, { capture: true });
  // In a browser, reading the permission already shows the dialog, which would skip the app's explanation.
  let canReadPermission = !IS_BROWSER;

  return {
    ...expoMicrophone,

    async getPermission() {
      if (devSettings.getState().isMicrophoneDenied) return 'blocked';
      return canReadPermission ? expoMicrophone.getPermission() : 'undetermined';
    },

    async requestPermission() {
      if (devSettings.getState().isMicrophoneDenied) return 'blocked';
      canReadPermission = true;
      return expoMicrophone.requestPermission();
    },
  };
}
