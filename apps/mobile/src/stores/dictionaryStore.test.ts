import { type DictEntry, MAX_LOOKUP_BATCH_SIZE } from '@mynah/shared';
import { buildEntry } from '@test/builders';
import { listLookupBatches } from '@test/dictionaryStubs';
import { openTestRuntime } from '@test/openTestRuntime';
import { StorageWriteError } from '@/storage/errors';

const listHeadwords = (entries: DictEntry[]) => entries.map(({ headword }) => headword);

describe('loadEntries', () => {
  it('asks the API only for entries that are not stored', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    await dictionaryStore.loadEntries(['habit']);

    const entries = await dictionaryStore.loadEntries(['Habit', 'ticket']);

    expect(listHeadwords(entries)).toEqual(['habit', 'ticket']);
    expect(listLookupBatches(services)).toEqual([['habit'], ['ticket']]);
  });

  it('returns the stored entries when the API cannot be reached', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    await dictionaryStore.loadEntries(['habit']);
    services.mockApi.onPost('/dictionary/lookup').networkError();

    expect(listHeadwords(await dictionaryStore.loadEntries(['habit', 'ticket']))).toEqual(['habit']);
  });

  it('returns fetched entries when the disk is full', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    services.fileStore.isDiskFull = true;

    expect(listHeadwords(await dictionaryStore.loadEntries(['habit']))).toEqual(['habit']);
  });

  it('leaves out a headword for which the API would refuse the batch', async () => {
    const { dictionaryStore, services } = await openTestRuntime();

    await dictionaryStore.loadEntries([' ', 'x'.repeat(81), 'habit']);

    expect(listLookupBatches(services)).toEqual([['habit']]);
  });
});

describe('downloadEntries', () => {
  it('splits a long list into batches that the API accepts', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    const headwords = Array.from({ length: MAX_LOOKUP_BATCH_SIZE + 1 }, (_, index) => `word${index}`);

    await dictionaryStore.downloadEntries(headwords);

    expect(listLookupBatches(services).map(({ length }) => length)).toEqual([MAX_LOOKUP_BATCH_SIZE, 1]);
  });

  it('rejects when the API cannot be reached', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    services.connectivity.setIsOnline(false);

    await expect(dictionaryStore.downloadEntries(['habit'])).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects when the disk is full', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    services.fileStore.isDiskFull = true;

    await expect(dictionaryStore.downloadEntries(['habit'])).rejects.toThrow(StorageWriteError);
  });
});

describe('refreshEntry', () => {
  it('replaces the stored entry with the one that an editor changed', async () => {
    const { dictionaryStore, services } = await openTestRuntime();
    await dictionaryStore.downloadEntries(['habit']);
    const editedEntry = buildEntry('habit', { def: 'A better definition.' });
    services.mockApi.onPost('/dictionary/lookup').reply(200, { entries: [editedEntry] });

    await dictionaryStore.refreshEntry('habit');

    expect(await dictionaryStore.readStoredEntries(['habit'])).toEqual([editedEntry]);
  });

  it('writes nothing when the response arrives after the runtime ended', async () => {
    const { dictionaryStore, services, dispose } = await openTestRuntime();

    const pendingEntry = dictionaryStore.refreshEntry('habit');
    dispose();
    await pendingEntry;

    expect(services.fileStore.listDirectory('dictionary')).toEqual([]);
  });
});
