import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { NOW } from './builders';
import { createFakeAudioPlayer } from './fakes/fakeAudioPlayer';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeFileExchange } from './fakes/fakeFileExchange';
import { createFakeFileStore } from './fakes/fakeFileStore';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { createFakeMicrophone } from './fakes/fakeMicrophone';
import { createFakeReminders } from './fakes/fakeReminders';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { createFakeTokenStore } from './fakes/fakeTokenStore';
import { createMockApi } from './fakes/mockApi';
import { createTestPurchases } from './fakes/testPurchases';

export const API_URL = 'https://api.test';

export type TestServices = ReturnType<typeof createTestServices>;

/** Builds `AppServices` from fakes, and adds `mockApi`. One result stands for one phone, across relaunches. */
export function createTestServices() {
  const clock = { now: NOW, getNow: (): Date => clock.now };
  const connectivity = createFakeConnectivity();
  const httpClient = axios.create({ baseURL: API_URL });
  httpClient.interceptors.request.use((config) => {
    if (!connectivity.isOnline) throw new Error('Network Error');
    return config;
  });

  return {
    config: { apiUrl: API_URL, appVersion: '1.0.0' },
    httpClient,
    mockApi: createMockApi(httpClient),
    clock,
    createUuid: (): string => randomUUID(),
    connectivity,
    crashReporter: { reportError: jest.fn() },
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    fileStore: createFakeFileStore(httpClient),
    fileExchange: createFakeFileExchange(),
    audioPlayer: createFakeAudioPlayer(),
    microphone: createFakeMicrophone(),
    purchases: createTestPurchases(clock),
    reminders: createFakeReminders(),
    systemLinks: { openSettings: jest.fn(async () => undefined) },
    systemTheme: { setAppearance: jest.fn() },
    TimePicker: FakeTimePicker,
  };
}
