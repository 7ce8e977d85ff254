import { buildLesson, NOW } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { seedDownloads, waitForDownloads } from '@test/downloadHelpers';
import { buildErrorBody } from '@test/fakes/mockApi';
import { MORNING_LESSON, PAID_LESSON } from '@test/fixtures';
import { grantFullAccess } from '@test/grantFullAccess';
import { openTestRuntime } from '@test/openTestRuntime';
import { addDays } from 'date-fns/addDays';

describe('a downloaded lesson', () => {
  it('loads its text, audio and cover after an offline restart', async () => {
    const services = await seedDownloads([MORNING_LESSON]);
    services.connectivity.setIsOnline(false);
    const { downloadStore } = await openTestRuntime({ services });

    const lesson = await downloadStore.loadLesson('morning');

    expect(lesson).toEqual({
      ...MORNING_LESSON,
      audioUrl: 'file:///documents/downloads/morning/morning.m4a',
      coverUrl: 'file:///documents/downloads/morning/morning.webp',
    });
  });

  it('loads and looks up its words and phrases with no network call', async () => {
    const services = await seedDownloads([MORNING_LESSON]);
    const { dictionaryStore, downloadStore } = await openTestRuntime({ services });
    await waitForDownloads();
    services.mockApi.resetHistory();

    await downloadStore.loadLesson('morning');
    const entries = await dictionaryStore.loadEntries(['habit', 'take my time']);

    expect(entries.map(({ headword }) => headword)).toEqual(['habit', 'take my time']);
    expect(services.mockApi.history).toHaveLength(0);
  });

  it.each(['.m4a', '.webp', '.json'])('is not downloaded once its %s file is gone', async (extension) => {
    const services = await seedDownloads([MORNING_LESSON]);
    const fileName = services.fileStore
      .listDirectory('downloads/morning')
      .find((name) => name.endsWith(extension));
    services.fileStore.deleteFile(`downloads/morning/${fileName}`);

    const { downloadStore } = await openTestRuntime({ services });

    expect(downloadStore.getState().size).toBe(0);
  });

  it('streams when its files disappear while the app is running', async () => {
    const { downloadStore, services } = await openTestRuntime({
      services: await seedDownloads([MORNING_LESSON]),
    });
    services.fileStore.deleteDirectory('downloads');

    const lesson = await downloadStore.loadLesson('morning');

    expect(lesson.audioUrl).toBe(MORNING_LESSON.audioUrl);
    expect(downloadStore.isDownloaded('morning')).toBe(false);
  });

  it('is kept but refused after the trial that it was downloaded in', async () => {
    const services = createTestServices();
    grantFullAccess(services, 'trial');
    await seedDownloads([PAID_LESSON], services);
    services.clock.now = addDays(NOW, 8);

    const { downloadStore } = await openTestRuntime({ services });

    expect(downloadStore.isDownloaded('tram')).toBe(true);
    await expect(downloadStore.loadLesson('tram')).rejects.toMatchObject({ code: 'access_required' });
  });
});

describe('a download whose lesson was republished', () => {
  const OLD_VERSION = { title: 'A slow morning', audioUrl: expect.stringMatching(/^file:.*morning\.m4a$/) };
  const NEW_VERSION = { title: 'A new morning', audioUrl: expect.stringMatching(/^file:.*second\.m4a$/) };

  async function republishLesson() {
    const services = await seedDownloads([MORNING_LESSON]);
    const lesson = buildLesson('morning', ['New text.'], {
      title: 'A new morning',
      audioUrl: '/media/second.m4a',
    });
    services.mockApi.onGet('/lessons/morning').reply(200, lesson);
    services.clock.now = addDays(NOW, 1);
    return services;
  }

  async function launchStore(services: TestServices) {
    const { downloadStore } = await openTestRuntime({ services });
    await waitForDownloads();
    return downloadStore;
  }

  it('gets the new text and the new audio a day later', async () => {
    const downloadStore = await launchStore(await republishLesson());

    expect(await downloadStore.loadLesson('morning')).toMatchObject(NEW_VERSION);
  });

  it('keeps the old text and the old audio if the new audio fails', async () => {
    const services = await republishLesson();
    services.mockApi.onGet(/\.m4a/).networkError();

    const downloadStore = await launchStore(services);

    expect(await downloadStore.loadLesson('morning')).toMatchObject(OLD_VERSION);
  });

  it('keeps the version that the learner has open', async () => {
    const services = await republishLesson();
    services.connectivity.setIsOnline(false);
    const downloadStore = await launchStore(services);
    await downloadStore.loadLesson('morning');

    services.connectivity.setIsOnline(true);
    await waitForDownloads();

    expect(await downloadStore.loadLesson('morning')).toMatchObject(OLD_VERSION);
  });

  it('deletes the old audio at the next launch', async () => {
    const services = await republishLesson();
    await launchStore(services);

    await launchStore(services);

    expect(
      services.fileStore.listDirectory('downloads/morning').filter((name) => name.endsWith('.m4a')),
    ).toEqual(['second.m4a']);
  });

  it('stays on the phone if the lesson was then unpublished', async () => {
    const services = await republishLesson();
    services.mockApi.onGet('/lessons/morning').reply(404, buildErrorBody('not_found'));

    const downloadStore = await launchStore(services);

    expect(await downloadStore.loadLesson('morning')).toMatchObject(OLD_VERSION);
  });
});

describe('a lesson that is not downloaded', () => {
  async function openWithCachedLesson() {
    const runtime = await openTestRuntime();
    await runtime.downloadStore.loadLesson('morning');
    return runtime;
  }

  it('loads from the cache offline', async () => {
    const { downloadStore, services } = await openWithCachedLesson();

    services.connectivity.setIsOnline(false);

    expect(await downloadStore.loadLesson('morning')).toEqual(MORNING_LESSON);
  });

  it('loads from the cache after 3 s without an answer', async () => {
    const { downloadStore, services } = await openWithCachedLesson();
    services.mockApi.onGet('/lessons/morning').reply(() => new Promise(() => {}));

    const pendingLesson = downloadStore.loadLesson('morning');
    await jest.advanceTimersByTimeAsync(3000);

    expect(await pendingLesson).toEqual(MORNING_LESSON);
  });

  it('is not served from the cache once it is unpublished', async () => {
    const { downloadStore, services } = await openWithCachedLesson();

    services.mockApi.onGet('/lessons/morning').reply(404, buildErrorBody('not_found'));

    await expect(downloadStore.loadLesson('morning')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is requested again when the API has not seen the subscriber’s purchase', async () => {
    const services = createTestServices();
    grantFullAccess(services);
    const getReply = jest
      .fn()
      .mockReturnValueOnce([403, buildErrorBody('access_required')])
      .mockReturnValue([200, PAID_LESSON]);
    services.mockApi.onGet('/lessons/tram').reply(getReply);
    const { downloadStore } = await openTestRuntime({ services });

    expect(await downloadStore.loadLesson('tram')).toEqual(PAID_LESSON);
  });
});
