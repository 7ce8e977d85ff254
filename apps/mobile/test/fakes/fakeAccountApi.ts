import { randomUUID } from 'node:crypto';
import { type Card, MAX_SYNC_BATCH_SIZE, type Profile, selectNewest } from '@mynah/shared';
import type { AxiosRequestConfig } from 'axios';
import type MockAdapter from 'axios-mock-adapter';
import isEqual from 'fast-deep-equal';
import type { SyncBatch } from '@/api/sync';
import { buildErrorBody } from './mockApi';

export const EMAIL = 'linh@example.com';
export const CODE = '042917';

interface ServerAccount {
  id: string;
  email: string;
  cursor: number;
  profile: Profile | null;
  rows: Map<string, { card: Card; revision: number }>;
}

type Reply = [status: number, body?: object];
export type FakeAccountApi = ReturnType<typeof createFakeAccountApi>;

/** The API's sign-in and sync rules, in memory. Several phones can share one. */
export function createFakeAccountApi(pageSize = MAX_SYNC_BATCH_SIZE) {
  const accountsByEmail = new Map<string, ServerAccount>();
  const accountsByToken = new Map<string, ServerAccount>();

  function getAccount(email = EMAIL) {
    if (!accountsByEmail.has(email)) {
      accountsByEmail.set(email, { id: randomUUID(), email, cursor: 0, profile: null, rows: new Map() });
    }
    return accountsByEmail.get(email)!;
  }

  function storeCards(cards: readonly Card[], account = getAccount()) {
    for (const card of cards) {
      const storedCard = account.rows.get(card.id)?.card;
      if (isEqual(storedCard, card)) continue;
      account.cursor += 1;
      account.rows.set(card.id, { card: selectNewest(storedCard ?? card, card), revision: account.cursor });
    }
  }

  function requireAccount(handleRequest: (account: ServerAccount, body: string, token: string) => Reply) {
    return ({ headers, data }: AxiosRequestConfig): Reply => {
      const token = String(headers?.Authorization).replace('Bearer ', '');
      const account = accountsByToken.get(token);
      return account ? handleRequest(account, data, token) : [401, buildErrorBody('unauthorized')];
    };
  }

  const handleSync = requireAccount((account, body) => {
    const batch: SyncBatch = JSON.parse(body);
    const startCursor = batch.cursor > account.cursor ? 0 : batch.cursor;
    storeCards(batch.cards, account);
    if (batch.profile) account.profile = selectNewest(account.profile ?? batch.profile, batch.profile);
    const rows = [...account.rows.values()]
      .filter(({ revision }) => revision > startCursor)
      .sort((first, second) => first.revision - second.revision)
      .slice(0, pageSize);
    const cursor = rows.at(-1)?.revision ?? account.cursor;
    const cards = rows.map(({ card }) => card);
    return [
      200,
      { cursor, cards, profile: account.profile, hasMore: cursor < account.cursor, rejectedIndexes: [] },
    ];
  });

  function handleVerify({ data }: AxiosRequestConfig): Reply {
    const { email, code } = JSON.parse(data);
    if (code !== CODE) return [422, buildErrorBody('code_invalid')];
    const token = randomUUID();
    accountsByToken.set(token, getAccount(email));
    return [200, { token, accountId: getAccount(email).id }];
  }

  const handleSignOut = requireAccount((_account, _body, token) => {
    accountsByToken.delete(token);
    return [204];
  });

  const handleDeletion = requireAccount((account, _body, token) => {
    accountsByToken.delete(token);
    accountsByEmail.delete(account.email);
    return [204];
  });

  return {
    accountsByEmail,
    accountsByToken,
    getAccount,
    storeCards,
    handleSync,
    listCards: (email = EMAIL) => [...getAccount(email).rows.values()].map(({ card }) => card),

    registerRoutes(mockApi: MockAdapter) {
      mockApi.onPost('/auth/request').reply(204);
      mockApi.onPost('/auth/verify').reply(handleVerify);
      mockApi.onPost('/auth/sign-out').reply(handleSignOut);
      mockApi.onDelete('/account').reply(handleDeletion);
      mockApi.onPost('/sync').reply(handleSync);
    },
  };
}
