import { randomUUID } from 'node:crypto';
import type { VerifyResponse } from '@mynah/shared';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../../db/database';
import { accounts, installations, signInCodes } from '../../db/schema/auth';
import { rateLimits } from '../../db/schema/rateLimits';
import type { CoreDependencies } from '../../dependencies';
import { deleteAccountSubscriptions, linkSubscriptionToAccount } from '../billing/queries';
import { lockAccount, upsertAccount } from './queries';
import { issueToken } from './sessions';
import type { Session } from './types';

/** Also bounds the installations that the account's subscription unlocks. */
const MAX_SESSIONS_PER_ACCOUNT = 10;

/** Keeps the account's newest sessions, so that with `installationId` it has at most the maximum. */
async function revokeOldestSessions(
  transaction: Transaction,
  installationId: string,
  accountId: string,
): Promise<void> {
  const excessIds = transaction
    .select({ id: installations.id })
    .from(installations)
    .where(and(eq(installations.accountId, accountId), ne(installations.id, installationId)))
    .orderBy(desc(installations.tokenIssuedAt))
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await transaction.delete(installations).where(inArray(installations.id, excessIds));
}

/** Signs the installation of `session`, or a new one, in to the account of a verified `email`. */
export function signIn(
  { database, clock }: CoreDependencies,
  email: string,
  session: Session | null,
): Promise<VerifyResponse> {
  const now = clock.getNow();
  const installationId = session?.installationId ?? randomUUID();
  return runTransaction(database, async (transaction) => {
    const accountId = await upsertAccount(transaction, email, now);
    await linkSubscriptionToAccount(transaction, installationId, accountId);
    await revokeOldestSessions(transaction, installationId, accountId);
    const token = await issueToken(transaction, { installationId, accountId }, now);
    return { token, accountId };
  });
}

/** Deletes every row about the account. Its cards and installations go by cascade. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    await deleteAccountSubscriptions(transaction, accountId);
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, account.email));
    await transaction.delete(rateLimits).where(eq(rateLimits.subject, account.email));
  });
}
