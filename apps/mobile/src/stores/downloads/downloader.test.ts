import { createTestServices, type TestServices } from '@test/createTestServices';
import { seedDownloads, stallNextTransfer, waitForDownloads } from '@test/downloadHelpers';
import { buildErrorBody } from '@test/fakes/mockApi';
import { MARKET_LESSON, MORNING_LESSON } from '@test/fixtures';
import { openTestRuntime } from '@test/openTestRuntime';

const LOGIN_PAGE = '<!doctype html><title>Sign in to Bus Wi-Fi</title>';

async function startDownloads(services: TestServices, lessons = [MORNING_LESSON]) {
  const runtime = await openTestRuntime({ services });
  await runtime.downloadStore.requestDownloads(lessons);
  await waitForDownloads();
  return {
    ...runtime,
    getDownload: (lessonId = 'morning') => runtime.downloadStore.getState().get(lessonId),
  };
}

it('reports progress, and makes later lessons wait', async () => {
  const services = createTestServices();
  stallNextTransfer(services);

  const { getDownload } = await startDownloads(services, [MORNING_LESSON, MARKET_LESSON]);

  expect(getDownload('morning')).toMatchObject({ status: 'downloading', fraction: expect.closeTo(0.34) });
  expect(getDownload('market')?.status).toBe('waiting');
});

it('reports the size of the stored files', async () => {
  const { getDownload, services } = await startDownloads(createTestServices());

  const files = [...services.fileStore.files].filter(([path]) => path.startsWith('downloads/'));
  expect(getDownload()).toMatchObject({
    byteCount: Buffer.concat(files.map(([, content]) => content)).length,
  });
});

it.each<[string, string, (services: TestServices) => unknown]>([
  [
    'the audio is a login page',
    'invalidContent',
    ({ mockApi }) => mockApi.onGet(/\.m4a/).reply(200, LOGIN_PAGE),
  ],
  [
    'the cover is a login page',
    'invalidContent',
    ({ mockApi }) => mockApi.onGet(/\.webp/).reply(200, LOGIN_PAGE),
  ],
  [
    'the text is a login page',
    'connection',
    ({ mockApi }) => mockApi.onGet('/lessons/morning').reply(200, LOGIN_PAGE),
  ],
  ['the audio’s connection drops', 'connection', ({ mockApi }) => mockApi.onGet(/\.m4a/).networkError()],
  [
    'the dictionary is unreachable',
    'connection',
    ({ mockApi }) => mockApi.onPost('/dictionary/lookup').networkError(),
  ],
  ['the disk is full', 'storage', ({ fileStore }) => (fileStore.isDiskFull = true)],
  [
    'the lesson is unpublished',
    'unpublished',
    ({ mockApi }) => mockApi.onGet('/lessons/morning').reply(404, buildErrorBody('not_found')),
  ],
  [
    'the API refuses access',
    'locked',
    ({ mockApi }) => mockApi.onGet('/lessons/morning').reply(403, buildErrorBody('access_required')),
  ],
  [
    'the lesson has no narration',
    'noAudio',
    ({ mockApi }) => mockApi.onGet('/lessons/morning').reply(200, { ...MORNING_LESSON, audioUrl: null }),
  ],
])('fails when %s', async (_fault, expectedFailure, injectFault) => {
  const services = createTestServices();
  injectFault(services);

  const { getDownload } = await startDownloads(services);

  expect(getDownload()).toMatchObject({ status: 'failed', failure: expectedFailure });
});

it('continues with the next lesson after a failure', async () => {
  const services = createTestServices();
  services.mockApi.onGet('/lessons/morning').networkError();

  const { getDownload } = await startDownloads(services, [MORNING_LESSON, MARKET_LESSON]);

  expect(getDownload('market')?.status).toBe('downloaded');
});

it('restarts a transfer that received nothing for 30 s', async () => {
  const services = createTestServices();
  stallNextTransfer(services);
  const { getDownload } = await startDownloads(services);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getDownload()?.status).toBe('downloaded');
});

it('does not transfer valid audio again on a retry', async () => {
  const services = createTestServices();
  services.mockApi.onPost('/dictionary/lookup').networkError();
  const { downloadStore } = await startDownloads(services);
  services.mockApi.onPost('/dictionary/lookup').reply(200, { entries: [] });

  await downloadStore.requestDownloads([MORNING_LESSON]);
  await waitForDownloads();

  expect(downloadStore.isDownloaded('morning')).toBe(true);
  expect(services.mockApi.history.get.filter(({ url }) => url?.endsWith('.m4a'))).toHaveLength(1);
});

it('starts a download requested offline when the connection returns', async () => {
  const services = createTestServices();
  services.connectivity.setIsOnline(false);
  const { getDownload } = await startDownloads(services);

  services.connectivity.setIsOnline(true);
  await waitForDownloads();

  expect(getDownload()?.status).toBe('downloaded');
});

it('waits instead of failing when the phone goes offline midway', async () => {
  const services = createTestServices();
  const resumeTransfer = stallNextTransfer(services);
  const { getDownload } = await startDownloads(services);

  services.connectivity.setIsOnline(false);
  resumeTransfer();
  await waitForDownloads();

  expect(getDownload()?.status).toBe('waiting');
});

it.each([
  [false, 'waiting'],
  [true, 'downloaded'],
])('relaunches after being killed midway, with isOnline %s, as %s', async (isOnline, expectedStatus) => {
  const services = createTestServices();
  services.mockApi.onPost('/dictionary/lookup').reply(() => new Promise(() => {}));
  await seedDownloads([MORNING_LESSON], services);
  services.mockApi.onPost('/dictionary/lookup').reply(200, { entries: [] });
  services.connectivity.setIsOnline(isOnline);

  const { downloadStore } = await openTestRuntime({ services });
  await waitForDownloads();

  expect(downloadStore.getState().get('morning')?.status).toBe(expectedStatus);
});

it('starts the next lesson when the current one is cancelled', async () => {
  const services = createTestServices();
  stallNextTransfer(services);
  const { downloadStore } = await startDownloads(services, [MORNING_LESSON, MARKET_LESSON]);

  await downloadStore.removeDownloads(['morning']);
  await waitForDownloads();

  expect([...downloadStore.getState().keys()]).toEqual(['market']);
  expect(services.fileStore.listDirectory('downloads')).toEqual(['market']);
});

it('does not bring a removed download back at the next launch', async () => {
  const { downloadStore, services } = await startDownloads(createTestServices());

  await downloadStore.removeDownloads(['morning']);
  const relaunchedRuntime = await openTestRuntime({ services });

  expect(relaunchedRuntime.downloadStore.getState().size).toBe(0);
  expect(services.fileStore.listDirectory('downloads')).toEqual([]);
});

it('writes no file after the runtime has ended', async () => {
  const services = createTestServices();
  services.mockApi.onGet('/lessons/morning').withDelayInMs(1000).reply(200, MORNING_LESSON);
  const { dispose } = await startDownloads(services);

  dispose();
  await jest.advanceTimersByTimeAsync(2000);

  expect([...services.fileStore.files.keys()]).toEqual([]);
});
