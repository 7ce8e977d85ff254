import { buildEntry, buildMistakeCard, buildWordCard } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { listLookupBatches, serveEveryEntry } from '@test/dictionaryStubs';
import { openTestRuntime } from '@test/openTestRuntime';
import { setAppState } from '@test/setAppState';

const HABIT_ENTRY = buildEntry('habit');
const NEXT_MONTH = '2027-02-13T00:00:00.000Z';

const runDownloads = () => jest.advanceTimersByTimeAsync(2000);
const buildLaterCards = (cardCount: number) =>
  Array.from({ length: cardCount }, (_, index) =>
    buildWordCard({ headword: `word${index}`, due: NEXT_MONTH }),
  );

it('has the entry and audio of a saved word after an offline relaunch', async () => {
  const { cardStore, services, dispose } = await openTestRuntime();
  await cardStore.saveWord({ headword: 'habit' });
  await runDownloads();
  dispose();
  services.connectivity.setIsOnline(false);

  const { dictionaryStore } = await openTestRuntime({ services });

  const [entry] = await dictionaryStore.loadEntries(['habit']);
  expect(dictionaryStore.getAudioUrl(entry!)).toMatch(/^file:.*\.m4a$/);
});

it('downloads a card that arrived by sync', async () => {
  const { cardRepository, dictionaryStore } = await openTestRuntime();
  await runDownloads();

  await cardRepository.writeRecords(() => [{ card: buildWordCard(), isDirty: false }]);
  await runDownloads();

  expect(dictionaryStore.hasStoredAudio(HABIT_ENTRY)).toBe(true);
});

it('downloads a word that was saved offline once the phone reconnects', async () => {
  const { cardStore, dictionaryStore, services } = await openTestRuntime();
  services.connectivity.setIsOnline(false);
  await cardStore.saveWord({ headword: 'habit' });
  await runDownloads();

  services.connectivity.setIsOnline(true);
  await runDownloads();

  expect(dictionaryStore.hasStoredAudio(HABIT_ENTRY)).toBe(true);
});

it('downloads nothing for deleted cards and mistakes', async () => {
  const { services } = await openTestRuntime({
    cards: [buildWordCard({ deleted: true }), buildMistakeCard()],
  });

  await runDownloads();

  expect(listLookupBatches(services)).toEqual([]);
});

it('catches up in bounded batches', async () => {
  const { services } = await openTestRuntime({ cards: buildLaterCards(60) });

  await runDownloads();

  expect(listLookupBatches(services).map(({ length }) => length)).toEqual([25, 25, 10]);
});

it('catches up on due cards first, then on those that fall due soonest', async () => {
  const tomorrowCard = buildWordCard({ headword: 'ticket', due: '2027-01-14T00:00:00.000Z' });
  const { services } = await openTestRuntime({
    cards: [tomorrowCard, buildWordCard(), ...buildLaterCards(60)],
  });

  await runDownloads();

  expect(listLookupBatches(services)[0]?.slice(0, 2)).toEqual(['habit', 'ticket']);
});

it('puts a word that was just saved ahead of the backlog', async () => {
  const { cardStore, services } = await openTestRuntime({ cards: buildLaterCards(100) });
  await jest.advanceTimersByTimeAsync(10);

  await cardStore.saveWord({ headword: 'habit' });
  await runDownloads();

  expect(listLookupBatches(services)[1]?.[0]).toBe('habit');
});

it('checks only the files of the card that was rated', async () => {
  const cards = buildLaterCards(100);
  const { cardStore, services } = await openTestRuntime({ cards });
  serveEveryEntry(services);
  await runDownloads();
  const hasFile = jest.spyOn(services.fileStore, 'hasFile');

  await cardStore.editCard(cards[0]!.id, (card) => ({ ...card, reps: 1 }));
  await runDownloads();

  expect(hasFile).toHaveBeenCalledTimes(2);
});

it('stops sending requests while the API is down', async () => {
  const { services } = await openTestRuntime({ cards: buildLaterCards(100) });
  services.mockApi.onPost('/dictionary/lookup').networkError();

  await runDownloads();

  expect(listLookupBatches(services)).toHaveLength(1);
});

it('retries on return to the foreground', async () => {
  const cards = buildLaterCards(60);
  const { dictionaryStore, services } = await openTestRuntime({ cards });
  services.mockApi.onPost('/dictionary/lookup').networkError();
  await runDownloads();
  serveEveryEntry(services);

  setAppState('background');
  setAppState('active');
  await runDownloads();

  expect(await dictionaryStore.readStoredEntries(cards.map(({ headword }) => headword))).toHaveLength(60);
});

it('continues past a word whose audio fails', async () => {
  const { services } = await openTestRuntime({ cards: buildLaterCards(60) });
  serveEveryEntry(services);
  jest.spyOn(services.fileStore, 'downloadFile').mockRejectedValueOnce(new Error('Status 503'));

  await runDownloads();

  expect(services.fileStore.listDirectory('dictionary/audio')).toHaveLength(59);
});

it('does not keep a login page as audio', async () => {
  const services = createTestServices();
  services.mockApi.onGet(/\.m4a/).reply(200, '<!doctype html><title>Hotel Wi-Fi</title>');
  const { dictionaryStore } = await openTestRuntime({ services, cards: [buildWordCard()] });

  await runDownloads();

  expect(dictionaryStore.getAudioUrl(HABIT_ENTRY)).toBe(HABIT_ENTRY.audioUrl);
});

it('downloads audio again after a restore to a new phone lost it', async () => {
  const { services, dispose } = await openTestRuntime({ cards: [buildWordCard()] });
  await runDownloads();
  dispose();
  services.fileStore.deleteDirectory('dictionary/audio');

  const { dictionaryStore } = await openTestRuntime({ services });
  await runDownloads();

  expect(dictionaryStore.hasStoredAudio(HABIT_ENTRY)).toBe(true);
});

it('stops when the runtime ends', async () => {
  const { services, dispose } = await openTestRuntime({ cards: buildLaterCards(100) });
  await jest.advanceTimersByTimeAsync(10);

  dispose();
  await runDownloads();

  expect(listLookupBatches(services)).toHaveLength(1);
});
