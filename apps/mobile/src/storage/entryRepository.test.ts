import { buildEntry } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { openEntryRepository } from './entryRepository';
import { StorageWriteError } from './errors';

const openRepository = (services: TestServices) =>
  openEntryRepository(services, new AbortController().signal);
const buildEntries = (entryCount: number) =>
  Array.from({ length: entryCount }, (_, index) => buildEntry(`word${index}`));

it.each(['24/7', '..', 'a.m.', '100%', "o'clock", 'what?', 'constructor', '語'.repeat(80)])(
  'stores %j under a safe file name',
  async (headword) => {
    const services = createTestServices();
    const repository = await openRepository(services);

    await repository.writeEntries([buildEntry(headword)]);

    expect(await repository.readEntries([headword])).toEqual([buildEntry(headword)]);
    expect(services.fileStore.listDirectory('dictionary/entries')).toEqual([
      expect.stringMatching(/^[\da-f-]{36}\.json$/),
    ]);
  },
);

it('finds an entry whatever the case and the apostrophe style', async () => {
  const repository = await openRepository(createTestServices());

  await repository.writeEntries([buildEntry("I'm")]);

  expect(repository.hasEntry('i’m')).toBe(true);
});

it('keeps entries across relaunches, beyond one index segment', async () => {
  const services = createTestServices();
  const entries = buildEntries(300);

  for (const start of [0, 100, 200]) {
    await (await openRepository(services)).writeEntries(entries.slice(start, start + 100));
  }

  const repository = await openRepository(services);
  expect(await repository.readEntries(entries.map(({ headword }) => headword))).toEqual(entries);
});

it('replaces an entry and its forms', async () => {
  const services = createTestServices();
  await (await openRepository(services)).writeEntries([buildEntry('go')]);
  const newEntry = buildEntry('go', { def: 'To move.' }, ['went']);

  await (await openRepository(services)).writeEntries([newEntry]);

  const repository = await openRepository(services);
  expect(await repository.readEntries(repository.searchHeadwords('went'))).toEqual([newEntry]);
});

it('does not rewrite the index of earlier entries', async () => {
  const services = createTestServices();
  const repository = await openRepository(services);
  await repository.writeEntries(buildEntries(300));
  const writeText = jest.spyOn(services.fileStore, 'writeText');

  await repository.writeEntries([buildEntry('habit')]);

  expect(writeText).toHaveBeenCalledTimes(2);
  expect(writeText).not.toHaveBeenCalledWith(expect.anything(), expect.stringContaining('word0'));
});

it('treats corrupt files as missing entries', async () => {
  const services = createTestServices();
  await (await openRepository(services)).writeEntries([buildEntry('habit')]);
  for (const path of services.fileStore.files.keys()) await services.fileStore.writeText(path, '{"vers');

  const repository = await openRepository(services);

  expect(await repository.readEntries(['habit'])).toEqual([]);
});

it('does not count an entry whose write failed', async () => {
  const services = createTestServices();
  const repository = await openRepository(services);
  services.fileStore.isDiskFull = true;

  await expect(repository.writeEntries([buildEntry('habit')])).rejects.toThrow(StorageWriteError);

  expect(repository.hasEntry('habit')).toBe(false);
});
