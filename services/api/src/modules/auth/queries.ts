import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { accounts } from '../../db/schema/auth';
import { ApiError } from '../../errors';

export type Account = typeof accounts.$inferSelect;

/** Returns the account, and locks its row until the transaction ends. */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('update');
  if (!account) throw new ApiError('unauthorized', 'The account was deleted');
  return account;
}

/** Returns the id of the account of `email`, and locks its row until the transaction ends. */
export async function upsertAccount(transaction: Transaction, email: string, now: Date): Promise<string> {
  const [account] = await transaction
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  if (!account) throw new Error('The upsert into accounts returned no row');
  return account.id;
}
