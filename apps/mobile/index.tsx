import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { startBugsnag } from '@/adapters/bugsnagCrashReporter';
import { createPhoneServices } from '@/adapters/createPhoneServices';
import { createUuid } from '@/adapters/createUuid';
import { createExpoAudioPlayer } from '@/adapters/expoAudioPlayer';
import { expoMicrophone } from '@/adapters/expoMicrophone';
import { createStorePurchases } from '@/adapters/storePurchases';
import { systemClock } from '@/adapters/systemClock';
import { App } from '@/root/App';
import type { AppServices } from '@/services/AppServices';
import { version } from './package.json';

const crashReporter = startBugsnag(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: AppServices = {
  ...createPhoneServices(apiUrl),
  config: { apiUrl, appVersion: version },
  httpClient: axios.create({ baseURL: apiUrl }),
  clock: systemClock,
  createUuid,
  crashReporter,
  keyValueStore: AsyncStorage,
  audioPlayer: createExpoAudioPlayer(),
  microphone: expoMicrophone,
  purchases: createStorePurchases(),
};

registerRootComponent(() => <App services={services} />);
