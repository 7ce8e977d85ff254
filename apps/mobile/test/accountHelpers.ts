import type { SyncBatch } from '@/api/sync';
import type { CardChoice } from '@/stores/accountStore';
import type { Runtime } from '@/stores/runtime';
import { buildWordCard } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { CODE, EMAIL, type FakeAccountApi } from './fakes/fakeAccountApi';
import { openTestRuntime, type StoredData } from './openTestRuntime';

export function buildWordCards(count: number, prefix = 'word') {
  return Array.from({ length: count }, (_, index) => buildWordCard({ headword: `${prefix} ${index}` }));
}

export function createConnectedServices(server: FakeAccountApi) {
  const services = createTestServices();
  server.registerRoutes(services.mockApi);
  return services;
}

export async function signInAndSync({ accountStore }: Runtime, email = EMAIL, cardChoice?: CardChoice) {
  await accountStore.signIn({ email, code: CODE }, cardChoice);
  await accountStore.syncNow();
}

/** Opens a new phone's stores, signs in as `EMAIL` and completes the first sync. */
export async function openSignedInRuntime(server: FakeAccountApi, data: StoredData = {}) {
  const runtime = await openTestRuntime({ services: createConnectedServices(server), ...data });
  await signInAndSync(runtime);
  return runtime;
}

export function listSyncBatches({ mockApi }: TestServices): SyncBatch[] {
  return mockApi.history.post.filter(({ url }) => url === '/sync').map(({ data }) => JSON.parse(data));
}
