import { openSignedInRuntime } from '@test/accountHelpers';
import { buildMistakeCard, buildWordCard, NOW } from '@test/builders';
import type { TestServices } from '@test/createTestServices';
import { createFakeAccountApi } from '@test/fakes/fakeAccountApi';
import { loadBackup } from '@test/formats/loadBackup';
import { openTestRuntime } from '@test/openTestRuntime';
import { parseBackup } from './backupFormat';
import { exportBackup, exportWords } from './exportData';
import { importBackup } from './importData';

const BACKUP = loadBackup();

function readSharedText({ fileExchange, fileStore }: TestServices) {
  return fileStore.readText(`exports/${fileExchange.sharedFiles.at(-1)?.name}`);
}

it('exports everything that a new phone imported', async () => {
  const runtime = await openTestRuntime();
  await importBackup(runtime, BACKUP);
  const { nativeLang, level, reminderTime } = BACKUP.profile;

  await exportBackup(runtime);

  expect(parseBackup(await readSharedText(runtime.services))).toMatchObject({
    backup: { ...BACKUP, exportedAt: NOW.toISOString(), profile: { nativeLang, level, reminderTime } },
  });
});

it('exports a card’s sense', async () => {
  const cards = [buildWordCard({ pos: 'noun', def: 'The clothing of a monk.' })];
  const runtime = await openTestRuntime({ cards });

  await exportBackup(runtime);

  expect(parseBackup(await readSharedText(runtime.services))).toMatchObject({ backup: { cards } });
});

it('omits a deleted card', async () => {
  const runtime = await openTestRuntime({ cards: [buildMistakeCard({ deleted: true })] });

  await exportBackup(runtime);

  expect(JSON.parse(await readSharedText(runtime.services)).cards).toEqual([]);
});

it('omits the path of a recording', async () => {
  const runtime = await openTestRuntime();
  await runtime.attemptStore.addAttempt({ ...BACKUP.attempts[0]!, audioPath: 'recordings/1.m4a' });

  await exportBackup(runtime);

  expect(JSON.parse(await readSharedText(runtime.services)).attempts).toMatchObject([{ audioPath: null }]);
});

it('omits the account id', async () => {
  const server = createFakeAccountApi();
  const runtime = await openSignedInRuntime(server);

  await exportBackup(runtime);

  expect(await readSharedText(runtime.services)).not.toContain(server.getAccount().id);
});

it('keeps only the latest exported file', async () => {
  const runtime = await openTestRuntime();

  await exportBackup(runtime);
  await exportWords(runtime, null);

  expect(runtime.services.fileStore.listDirectory('exports')).toEqual(['mynah-words-2027-01-13.csv']);
});

it('counts the words that were exported without an entry', async () => {
  const cards = [
    buildWordCard({ headword: 'habit' }),
    buildWordCard({ headword: 'zyzzyva' }),
    buildMistakeCard(),
  ];

  expect(await exportWords(await openTestRuntime({ cards }), 'vi')).toBe(1);
});
