import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { PhoneServices } from '@/adapters/createPhoneServices';
import { createUuid } from '@/adapters/createUuid';
import type { AppServices } from '@/services/AppServices';
import { version } from '../package.json';
import { apiSettings, syncApiSettings } from './apiSettings';
import { devSettings } from './devSettings';
import { createDevAudioPlayer } from './fakes/devAudioPlayer';
import { createDevMicrophone } from './fakes/devMicrophone';
import { createFakePurchases } from './fakes/fakePurchases';
import { addOfflineSwitch } from './fakes/offlineSwitch';

const IS_BROWSER = Platform.OS === 'web';

/** The dev API runs on the machine that serves the bundle. */
function findApiUrl(): string {
  const hostname = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;
}

/** Imported on demand: phone modules throw in a browser, and the browser's fakes need the DOM. */
async function createPlatformServices(apiUrl: string): Promise<PhoneServices> {
  if (IS_BROWSER) return (await import('./browser/createBrowserServices')).createBrowserServices();
  return (await import('@/adapters/createPhoneServices')).createPhoneServices(apiUrl);
}

export async function createDevServices(): Promise<AppServices> {
  await devSettings.persist.rehydrate();
  const apiUrl = devSettings.getState().apiUrl ?? findApiUrl();
  await syncApiSettings(apiUrl);
  const clock = { getNow: () => new Date(Date.now() + apiSettings.getState().clockOffsetMs) };

  return addOfflineSwitch({
    ...(await createPlatformServices(apiUrl)),
    config: { apiUrl, appVersion: version },
    httpClient: axios.create({ baseURL: apiUrl }),
    clock,
    createUuid,
    crashReporter: { reportError: (error) => console.warn('Crash report:', error) },
    keyValueStore: AsyncStorage,
    audioPlayer: createDevAudioPlayer(),
    microphone: createDevMicrophone(),
    purchases: createFakePurchases(clock),
  });
}
