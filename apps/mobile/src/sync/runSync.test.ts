import { buildWordCards, listSyncBatches, openSignedInRuntime } from '@test/accountHelpers';
import { buildMistakeCard, buildWordCard } from '@test/builders';
import { createFakeAccountApi, type FakeAccountApi } from '@test/fakes/fakeAccountApi';
import { openTestRuntime } from '@test/openTestRuntime';
import { RecordsRejectedError } from './runSync';

let server: FakeAccountApi;
beforeEach(() => {
  server = createFakeAccountApi();
});

describe('first sync', () => {
  it('merges 40 account cards and 2 local ones into 42', async () => {
    server.storeCards(buildWordCards(40, 'account'));

    const { cardStore } = await openSignedInRuntime(server, { cards: buildWordCards(2, 'local') });

    expect(cardStore.listCards()).toHaveLength(42);
    expect(server.listCards()).toHaveLength(42);
  });

  it('keeps the account’s profile over newer onboarding answers', async () => {
    await openSignedInRuntime(server, { profile: { level: 'C1', updatedAt: '2026-01-01T00:00:00.000Z' } });

    const { profileStore } = await openSignedInRuntime(server, { profile: { level: 'A2' } });

    expect(profileStore.getState()?.level).toBe('C1');
    expect(server.getAccount().profile?.level).toBe('C1');
  });

  it('gives a new account this phone’s profile', async () => {
    await openSignedInRuntime(server, { profile: { level: 'B2' } });

    expect(server.getAccount().profile).toMatchObject({ level: 'B2', accountId: server.getAccount().id });
  });

  it('pushes in batches of 500', async () => {
    const { services } = await openSignedInRuntime(server, { cards: buildWordCards(1200) });

    expect(listSyncBatches(services).map(({ cards }) => cards.length)).toEqual([500, 500, 200]);
  });

  it('keeps a batch of long cards under the API’s 4 MB', async () => {
    const text = '語'.repeat(4000);
    const cards = Array.from({ length: 150 }, (_, index) =>
      buildMistakeCard({ wrong: String(index), correct: text, explanation: text, tip: text }),
    );

    const { services } = await openSignedInRuntime(server, { cards });

    const byteCounts = listSyncBatches(services).map((batch) => Buffer.byteLength(JSON.stringify(batch)));
    expect(Math.max(...byteCounts)).toBeLessThan(4_000_000);
    expect(server.listCards()).toHaveLength(150);
  });

  it('pulls every page', async () => {
    server.storeCards(buildWordCards(1200));

    const { cardStore } = await openSignedInRuntime(server);

    expect(cardStore.listCards()).toHaveLength(1200);
  });

  it('stores the entry and audio of a pulled word for offline use', async () => {
    server.storeCards([buildWordCard({ headword: 'habit' })]);

    const { dictionaryStore } = await openSignedInRuntime(server);
    await jest.advanceTimersByTimeAsync(1000);

    const entries = await dictionaryStore.readStoredEntries(['habit']);
    expect(entries.map(dictionaryStore.hasStoredAudio)).toEqual([true]);
  });

  it('schedules reminders for a pulled card', async () => {
    server.storeCards([buildWordCard()]);

    const { services } = await openSignedInRuntime(server, { profile: { reminderTime: '20:00' } });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(services.reminders.scheduledTimes).toHaveLength(14);
  });
});

describe('later syncs', () => {
  it('brings a profile edit to another phone', async () => {
    const phone = await openSignedInRuntime(server);
    const tablet = await openSignedInRuntime(server);

    await phone.profileStore.editProfile({ level: 'C2' });
    await phone.accountStore.syncNow();
    await tablet.accountStore.syncNow();

    expect(tablet.profileStore.getState()?.level).toBe('C2');
  });

  it('sends an edit that was made while its card was in transit', async () => {
    const card = buildWordCard();
    const { accountStore, cardStore, services } = await openSignedInRuntime(server, { cards: [card] });
    await cardStore.editCard(card.id, (current) => ({ ...current, reps: 1 }));
    services.mockApi.onPost('/sync').reply(async (config) => {
      server.registerRoutes(services.mockApi);
      await cardStore.editCard(card.id, (current) => ({ ...current, reps: 2 }));
      return server.handleSync(config);
    });

    await accountStore.syncNow();

    expect(server.listCards()).toMatchObject([{ reps: 2 }]);
  });

  it('sends an edit after a failed request and a relaunch', async () => {
    const { accountStore, cardStore, dispose, services } = await openSignedInRuntime(server);
    services.mockApi.onPost('/sync').networkError();
    await cardStore.saveWord({ headword: 'ticket' });
    await accountStore.syncNow();
    dispose();
    server.registerRoutes(services.mockApi);

    await openTestRuntime({ services });
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listCards()).toMatchObject([{ headword: 'ticket' }]);
  });

  it('pulls a page again if its cards could not be stored', async () => {
    const { accountStore, cardStore, services } = await openSignedInRuntime(server);
    server.storeCards([buildWordCard()]);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await accountStore.syncNow();

    await accountStore.syncNow();

    expect(cardStore.listCards()).toHaveLength(1);
  });

  it('leaves only a rejected card unsent', async () => {
    const { accountStore, cardRepository, cardStore, services } = await openSignedInRuntime(server);
    await cardStore.saveWord({ headword: 'rejected' });
    await cardStore.saveWord({ headword: 'accepted' });
    const { profile } = server.getAccount();
    services.mockApi
      .onPost('/sync')
      .reply(200, { cursor: 1, cards: [], profile, hasMore: false, rejectedIndexes: [0] });

    await accountStore.syncNow();

    expect(cardRepository.listDirtyCards()).toMatchObject([{ headword: 'rejected' }]);
  });

  it('reports a rejected profile', async () => {
    const { accountStore, profileStore, services } = await openSignedInRuntime(server);
    await profileStore.editProfile({ level: 'C2' });
    const response = { cursor: 0, cards: [], profile: null, hasMore: false, rejectedIndexes: [] };
    services.mockApi.onPost('/sync').reply(200, { ...response, isProfileRejected: true });

    await accountStore.syncNow();

    expect(accountStore.syncStatusStore.getState().error).toEqual(new RecordsRejectedError(1));
  });

  it('sends every card again after the server’s database was restored', async () => {
    const { accountStore } = await openSignedInRuntime(server, { cards: buildWordCards(3) });
    Object.assign(server.getAccount(), { cursor: 0, rows: new Map() });

    await accountStore.syncNow();

    expect(server.listCards()).toHaveLength(3);
  });
});
