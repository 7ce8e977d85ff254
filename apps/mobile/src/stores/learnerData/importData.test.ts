import { openSignedInRuntime } from '@test/accountHelpers';
import { buildWordCard } from '@test/builders';
import { createFakeAccountApi } from '@test/fakes/fakeAccountApi';
import { loadBackup } from '@test/formats/loadBackup';
import { openTestRuntime } from '@test/openTestRuntime';
import { importBackup } from './importData';

const BACKUP = loadBackup();
const WORD_CARD = BACKUP.cards[0]!;

it('changes nothing when the same file is imported again', async () => {
  const runtime = await openTestRuntime();
  await importBackup(runtime, BACKUP);
  const expectedValues = new Map(runtime.services.keyValueStore.values);

  await importBackup(runtime, BACKUP);

  expect(runtime.services.keyValueStore.values).toEqual(expectedValues);
});

it('keeps a rating made after the export', async () => {
  const runtime = await openTestRuntime({ cards: [WORD_CARD] });
  await runtime.cardStore.editCard(WORD_CARD.id, (card) => ({ ...card, intervalDays: 1 }));

  await importBackup(runtime, BACKUP);

  expect(runtime.cardStore.findWordCard('habit')?.intervalDays).toBe(1);
});

it('does not undo an unsave made after the export', async () => {
  const runtime = await openTestRuntime({ cards: [WORD_CARD] });
  await runtime.cardStore.deleteCard(WORD_CARD.id);

  await importBackup(runtime, BACKUP);

  expect(runtime.cardStore.findWordCard('habit')).toBeUndefined();
});

it('merges a word that is also saved on this phone', async () => {
  const runtime = await openTestRuntime({ cards: [buildWordCard({ headword: 'habit' })] });

  await importBackup(runtime, BACKUP);

  expect(runtime.cardStore.listCards().filter((card) => card.type === 'word')).toMatchObject([
    { intervalDays: 8 },
  ]);
});

it('adds the file’s lessons to a playlist that is on this phone', async () => {
  const playlist = { ...BACKUP.playlists[0], name: 'Renamed', lessonIds: ['market', 'a-slow-morning'] };
  const runtime = await openTestRuntime({ values: { playlists: [playlist] } });

  await importBackup(runtime, BACKUP);

  expect(runtime.playlistStore.getState()).toEqual([
    { ...playlist, lessonIds: ['market', 'a-slow-morning', 'the-last-tram-home'] },
  ]);
});

it('combines the steps done in a lesson', async () => {
  const runtime = await openTestRuntime();
  await runtime.progressStore.recordStep('a-slow-morning', 'speak');

  await importBackup(runtime, BACKUP);

  expect(runtime.progressStore.getState().stepsByLessonId).toEqual({
    'a-slow-morning': ['speak', 'read', 'write'],
  });
});

it('keeps settings that were changed after the export', async () => {
  const runtime = await openTestRuntime();
  await runtime.profileStore.editProfile({ level: 'C1' });

  await importBackup(runtime, BACKUP);

  expect(runtime.profileStore.getState()?.level).toBe('C1');
});

it('stores the entry and audio of an imported word for offline use', async () => {
  const runtime = await openTestRuntime();

  await importBackup(runtime, BACKUP);
  await jest.advanceTimersByTimeAsync(1000);

  const entries = await runtime.dictionaryStore.readStoredEntries(['habit']);
  expect(entries.map(runtime.dictionaryStore.hasStoredAudio)).toEqual([true]);
});

it('schedules reminders for the imported cards', async () => {
  const runtime = await openTestRuntime();

  await importBackup(runtime, BACKUP);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(runtime.services.reminders.scheduledTimes).toHaveLength(14);
});

it('syncs the imported cards to the account', async () => {
  const server = createFakeAccountApi();

  await importBackup(await openSignedInRuntime(server), BACKUP);
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.listCards()).toEqual(BACKUP.cards);
});
