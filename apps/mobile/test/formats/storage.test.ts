import { CorruptValueError } from '@/storage/errors';
import { openRuntime } from '@/stores/runtime';
import { createTestServices, type TestServices } from '../createTestServices';
// Phones hold this format. If a change breaks these tests, add a migration and leave the file as it is.
import SNAPSHOT from './storageVersion1.json';

const { values, files } = SNAPSHOT;

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  services.connectivity.setIsOnline(false);
  for (const [key, value] of Object.entries(values))
    await services.keyValueStore.setItem(key, JSON.stringify(value));
  for (const [path, value] of Object.entries(files))
    await services.fileStore.writeText(path, JSON.stringify(value));
});

const launchApp = () => openRuntime(services, { addCleanup: jest.fn(), restart: jest.fn() });

it('opens version 1 storage', async () => {
  const runtime = await launchApp();

  expect(runtime.profileStore.getState()).toMatchObject(values['mynah/profile'].data);
  expect(runtime.accountStore.getState()).toMatchObject(values['mynah/account'].data);
  expect(runtime.cardRepository.listRecords()).toMatchObject(values['mynah/cards/0'].data);
  expect(runtime.preferenceStore.getState()).toMatchObject(values['mynah/preferences'].data);
  expect(runtime.playlistStore.getState()).toMatchObject(values['mynah/playlists'].data);
  expect(runtime.progressStore.getState()).toMatchObject(values['mynah/progress'].data);
  expect(runtime.dailyReadStore.getState()).toMatchObject(values['mynah/dailyRead'].data);
  expect(runtime.gameRoundStore.getState()).toMatchObject(values['mynah/gameRounds'].data);
  expect(runtime.entitlementStore.getAccess({ free: false })).toBe('granted');
  expect(await runtime.attemptStore.listAllAttempts()).toMatchObject(
    Object.values(files).map(({ data }) => data),
  );
});

it('changes nothing when a read fails', async () => {
  const expectedValues = new Map(services.keyValueStore.values);
  services.tokenStore.token = 'account-token';
  services.keyValueStore.isReadFailing = true;

  await expect(launchApp()).rejects.toThrow('disk I/O error');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.keyValueStore.values).toEqual(expectedValues);
  expect(services.tokenStore.token).toBe('account-token');
});

it.each(Object.keys(values))('does not overwrite a corrupt %s', async (key) => {
  const truncatedText = services.keyValueStore.values.get(key)!.slice(0, -2);
  await services.keyValueStore.setItem(key, truncatedText);

  await expect(launchApp()).rejects.toThrow(CorruptValueError);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.keyValueStore.values.get(key)).toBe(truncatedText);
});
