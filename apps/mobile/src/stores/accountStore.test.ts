import { quarantineValue } from '@/storage/appStorage';
import { buildWordCards, listSyncBatches, openSignedInRuntime, signInAndSync } from '@test/accountHelpers';
import { NOW } from '@test/builders';
import { CODE, createFakeAccountApi, EMAIL, type FakeAccountApi } from '@test/fakes/fakeAccountApi';
import { buildErrorBody } from '@test/fakes/mockApi';
import { mockBillingApi } from '@test/mockBillingApi';
import { openTestRuntime } from '@test/openTestRuntime';

const OTHER_EMAIL = 'minh@example.com';

let server: FakeAccountApi;
let runtime: Awaited<ReturnType<typeof openSignedInRuntime>>;
beforeEach(async () => {
  server = createFakeAccountApi();
  runtime = await openSignedInRuntime(server, { cards: buildWordCards(3) });
});

describe('sign-out', () => {
  beforeEach(() => runtime.accountStore.signOut());

  it('revokes and deletes the token', () => {
    expect(server.accountsByToken.size).toBe(0);
    expect(runtime.services.tokenStore.token).toBeNull();
  });

  it('keeps the cards', () => {
    expect(runtime.cardStore.listCards()).toHaveLength(3);
  });

  it('stops syncing', async () => {
    runtime.services.mockApi.resetHistory();

    await runtime.cardStore.saveWord({ headword: 'ticket' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listSyncBatches(runtime.services)).toEqual([]);
  });

  it('sends the edits made meanwhile at the next sign-in to the same account', async () => {
    await runtime.cardStore.saveWord({ headword: 'ticket' });
    await runtime.profileStore.editProfile({ level: 'C1' });

    await signInAndSync(runtime);

    expect(server.listCards()).toHaveLength(4);
    expect(server.getAccount().profile?.level).toBe('C1');
  });
});

it('restores the cards of a quarantined shard', async () => {
  const { dispose, services } = runtime;
  dispose();
  await quarantineValue(services.keyValueStore, 'cards/0', NOW);

  const { accountStore, cardStore } = await openTestRuntime({ services });
  await accountStore.syncNow();

  expect(cardStore.listCards()).toHaveLength(3);
});

it('signs out offline', async () => {
  runtime.services.connectivity.setIsOnline(false);

  await runtime.accountStore.signOut();

  expect(runtime.accountStore.getState()?.status).toBe('signedOut');
  expect(runtime.services.tokenStore.token).toBeNull();
});

it.each(['signOut', 'deleteAccount'] as const)(
  'submits the purchase under a new installation after %s',
  async (action) => {
    const { mockApi, purchases } = runtime.services;
    mockBillingApi(runtime.services);
    purchases.settings.setState({ purchaseToken: `fake:active:${NOW.getTime()}` });
    await jest.advanceTimersByTimeAsync(1000);
    mockApi.resetHistory();

    await runtime.accountStore[action]();
    await jest.advanceTimersByTimeAsync(1000);

    const request = mockApi.history.post.find(({ url }) => url === '/purchases');
    expect(request?.headers?.Authorization).toBe('Bearer installation-token');
  },
);

describe('switching accounts', () => {
  beforeEach(async () => {
    server.storeCards(buildWordCards(2, 'other'), server.getAccount(OTHER_EMAIL));
    await runtime.accountStore.signOut();
  });

  it('requires a choice about the cards', async () => {
    await expect(signInAndSync(runtime, OTHER_EMAIL)).rejects.toThrow('cardChoice is required');
  });

  it('merges both accounts’ cards with "copy"', async () => {
    await signInAndSync(runtime, OTHER_EMAIL, 'copy');

    expect(runtime.cardStore.listCards()).toHaveLength(5);
    expect(server.listCards(OTHER_EMAIL)).toHaveLength(5);
  });

  it('stores only the new account’s cards with "remove"', async () => {
    await signInAndSync(runtime, OTHER_EMAIL, 'remove');
    runtime.dispose();

    const { cardStore } = await openTestRuntime({ services: runtime.services });

    expect(cardStore.listCards().map((card) => card.headword)).toEqual(['other 0', 'other 1']);
  });

  it('no longer shows a removed word as saved', async () => {
    await signInAndSync(runtime, OTHER_EMAIL, 'remove');

    expect(runtime.cardStore.findWordCard('word 0')).toBeUndefined();
  });

  it('gets removed cards back from their own account', async () => {
    await signInAndSync(runtime, OTHER_EMAIL, 'remove');
    await runtime.accountStore.signOut();

    await signInAndSync(runtime, EMAIL, 'remove');

    expect(runtime.cardStore.listCards()).toHaveLength(3);
  });

  it('removes nothing if the code is wrong', async () => {
    const signIn = runtime.accountStore.signIn({ email: OTHER_EMAIL, code: '000000' }, 'remove');

    await expect(signIn).rejects.toMatchObject({ code: 'code_invalid' });
    expect(runtime.cardStore.listCards()).toHaveLength(3);
  });

  it('does not pass on the first account’s deleted cards', async () => {
    for (const { id } of runtime.cardStore.listCards()) await runtime.cardStore.deleteCard(id);

    await signInAndSync(runtime, OTHER_EMAIL);

    expect(server.listCards(OTHER_EMAIL)).toHaveLength(2);
  });

  it('sends nothing if the cards could not be removed', async () => {
    runtime.services.keyValueStore.isWriteFailing = true;
    await expect(runtime.accountStore.signIn({ email: OTHER_EMAIL, code: CODE }, 'remove')).rejects.toThrow();
    runtime.services.keyValueStore.isWriteFailing = false;

    await runtime.cardStore.saveWord({ headword: 'ticket' });
    await runtime.accountStore.syncNow();

    expect(server.listCards(OTHER_EMAIL)).toHaveLength(2);
  });
});

describe('a 401', () => {
  it('signs out and keeps the cards', async () => {
    server.accountsByToken.clear();

    await runtime.accountStore.syncNow();

    expect(runtime.accountStore.getState()?.status).toBe('revoked');
    expect(runtime.cardStore.listCards()).toHaveLength(3);
  });

  it('signs out when it answers another call', async () => {
    runtime.services.mockApi.onGet('/entitlement').reply(401, buildErrorBody('unauthorized'));

    void runtime.entitlementStore.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(1000);

    expect(runtime.accountStore.getState()?.status).toBe('revoked');
  });

  it('signs out after a system backup restored the account without its token', async () => {
    runtime.services.tokenStore.token = null;

    await runtime.accountStore.syncNow();

    expect(runtime.accountStore.getState()?.status).toBe('revoked');
  });
});

describe('account deletion', () => {
  it('removes the server’s copy and keeps this phone’s cards', async () => {
    await runtime.accountStore.deleteAccount();

    expect(server.accountsByEmail.size).toBe(0);
    expect(runtime.cardStore.listCards()).toHaveLength(3);
  });

  it('leaves neither the address nor the account id in storage', async () => {
    const { id } = server.getAccount();

    await runtime.accountStore.deleteAccount();

    const storedText = [...runtime.services.keyValueStore.values.values()].join();
    expect(storedText).not.toContain(EMAIL);
    expect(storedText).not.toContain(id);
  });

  it('lets a new account back up the cards', async () => {
    await runtime.accountStore.deleteAccount();

    await signInAndSync(runtime);

    expect(server.listCards()).toHaveLength(3);
  });
});
