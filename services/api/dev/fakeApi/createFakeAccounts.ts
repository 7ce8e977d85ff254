import { randomUUID } from 'node:crypto';
import {
  type Card,
  codeRequestSchema,
  type Entitlement,
  type InstallationResponse,
  NO_ENTITLEMENT,
  type Profile,
  type PurchaseRequest,
  purchaseRequestSchema,
  selectNewest,
  syncRequestSchema,
  type SyncResponse,
  verifyRequestSchema,
  type VerifyResponse,
} from '@mynah/shared';
import { type Request, Router } from 'express';
import { ApiError } from '../../src/errors';
import { parseRequest } from '../../src/middleware/parseRequest';
import { CODE_LIFETIME_MINUTES, generateCode } from '../../src/modules/auth/signInCodes';
import { grantsAccess } from '../../src/modules/billing/entitlementRules';
import { parseRecords } from '../../src/modules/sync/parseRecords';
import { createFakeReceiptValidator } from '../fakes/fakeReceiptValidator';
import type { FakeApiDependencies } from './types';

interface Account {
  id: string;
  email: string;
  profile: Profile | null;
  /** Every stored version of every card. A sync cursor is an index into it. */
  cardLog: Card[];
}

interface Session {
  account?: Account;
  purchase?: PurchaseRequest;
}

interface FakeAccounts {
  router: Router;
  requireAccess(request: Request, lesson: { free: boolean }): Promise<void>;
}

function syncAccount(account: Account, body: unknown): SyncResponse {
  const { cursor, ...records } = parseRequest(syncRequestSchema, body);
  const { cards, profile, ...rejections } = parseRecords(records);
  for (const card of cards) {
    account.cardLog.push(selectNewest(account.cardLog.findLast(({ id }) => id === card.id) ?? card, card));
  }
  if (profile) account.profile = selectNewest(account.profile ?? profile, profile);
  const changedCards = new Map(account.cardLog.slice(cursor).map((card) => [card.id, card]));
  return {
    ...rejections,
    cursor: account.cardLog.length,
    cards: [...changedCards.values()],
    profile: account.profile,
    hasMore: false,
  };
}

/** Installations, sign-in, sync and purchases, with no rate limits and no code expiry. */
export function createFakeAccounts({ clock, fakeMailer }: FakeApiDependencies): FakeAccounts {
  const receiptValidator = createFakeReceiptValidator(clock);
  const sessionsByHeader = new Map<string, Session>();
  const accountsByEmail = new Map<string, Account>();

  function issueToken(session: Session): string {
    const token = randomUUID();
    sessionsByHeader.set(`Bearer ${token}`, session);
    return token;
  }

  /** A request without a token gets an empty session. */
  function getSession(request: Request): Session {
    const header = request.get('Authorization');
    const session = header ? sessionsByHeader.get(header) : {};
    if (!session) throw new ApiError('unauthorized', 'The bearer token is unknown or revoked');
    return session;
  }

  function getAccount(request: Request): Account {
    const { account } = getSession(request);
    if (!account) throw new ApiError('unauthorized', 'The bearer token has no account');
    return account;
  }

  async function getEntitlement({ purchase }: Session): Promise<Entitlement> {
    return purchase ? (await receiptValidator.validatePurchase(purchase)).entitlement : NO_ENTITLEMENT;
  }

  const router = Router()
    .post('/installations', (_request, response) => {
      response.json({ token: issueToken({}) } satisfies InstallationResponse);
    })
    .post('/auth/request', async (request, response) => {
      await fakeMailer.sendSignInCode({
        ...parseRequest(codeRequestSchema, request.body),
        code: generateCode(),
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
      });
      response.sendStatus(204);
    })
    .post('/auth/verify', (request, response) => {
      const { email, code } = parseRequest(verifyRequestSchema, request.body);
      if (code !== fakeMailer.findLastCode(email)) throw new ApiError('code_invalid', 'code does not match');
      const account = accountsByEmail.get(email) ?? { id: randomUUID(), email, profile: null, cardLog: [] };
      accountsByEmail.set(email, account);
      const token = issueToken({ ...getSession(request), account });
      response.json({ token, accountId: account.id } satisfies VerifyResponse);
    })
    .post('/auth/sign-out', (request, response) => {
      sessionsByHeader.delete(request.get('Authorization') ?? '');
      response.sendStatus(204);
    })
    .delete('/account', (request, response) => {
      const account = getAccount(request);
      accountsByEmail.delete(account.email);
      for (const [header, session] of sessionsByHeader) {
        if (session.account === account) sessionsByHeader.delete(header);
      }
      response.sendStatus(204);
    })
    .post('/sync', (request, response) => {
      response.json(syncAccount(getAccount(request), request.body));
    })
    .post('/purchases', async (request, response) => {
      const purchase = parseRequest(purchaseRequestSchema, request.body);
      const entitlement = await getEntitlement({ purchase });
      getSession(request).purchase = purchase;
      response.json(entitlement);
    })
    .get('/entitlement', async (request, response) => {
      response.json(await getEntitlement(getSession(request)));
    });

  return {
    router,
    async requireAccess(request, { free }) {
      if (free || grantsAccess(await getEntitlement(getSession(request)))) return;
      throw new ApiError('access_required', 'The lesson requires full access');
    },
  };
}
