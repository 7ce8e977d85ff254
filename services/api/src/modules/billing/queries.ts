import { and, desc, eq, inArray, ne, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { installations } from '../../db/schema/auth';
import { subscriptionLinks, subscriptions } from '../../db/schema/billing';
import type { Session } from '../auth/types';
import type { ValidatedPurchase } from './types';

export type Subscription = typeof subscriptions.$inferSelect;
type SubscriptionLink = typeof subscriptionLinks.$inferSelect;

function isLinkedToInstallation(database: Database | Transaction, installationId: string): SQL {
  const linkedId = database
    .select({ id: subscriptionLinks.subscriptionId })
    .from(subscriptionLinks)
    .where(eq(subscriptionLinks.installationId, installationId));
  return eq(subscriptions.id, linkedId);
}

/** Returns the subscriptions of the session's installation and account. */
export function listSubscriptions(
  database: Database,
  { installationId, accountId }: Session,
): Promise<Subscription[]> {
  const isLinkedToAccount = accountId ? eq(subscriptions.accountId, accountId) : undefined;
  return database
    .select()
    .from(subscriptions)
    .where(or(isLinkedToInstallation(database, installationId), isLinkedToAccount));
}

/** Returns the subscription's id, and locks its row until the transaction ends. */
export async function upsertSubscription(
  transaction: Transaction,
  { store, storeSubscriptionId, entitlement }: ValidatedPurchase,
  checkedAt: Date,
): Promise<string> {
  const columns = { entitlement, checkedAt, checkFailedAt: null };
  const [subscription] = await transaction
    .insert(subscriptions)
    .values({ store, storeSubscriptionId, ...columns })
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.storeSubscriptionId], set: columns })
    .returning({ id: subscriptions.id });
  if (!subscription) throw new Error('The upsert into subscriptions returned no row');
  return subscription.id;
}

export async function updateSubscription(
  database: Database,
  subscriptionId: string,
  columns: Partial<Subscription>,
): Promise<void> {
  await database.update(subscriptions).set(columns).where(eq(subscriptions.id, subscriptionId));
}

/** Stores `link`, and deletes the subscription's oldest other links beyond `maxLinkCount`. */
export async function linkSubscriptionToInstallation(
  transaction: Transaction,
  link: SubscriptionLink,
  maxLinkCount: number,
): Promise<void> {
  const { installationId, subscriptionId, linkedAt } = subscriptionLinks;
  await transaction
    .insert(subscriptionLinks)
    .values(link)
    .onConflictDoUpdate({ target: installationId, set: link });
  const excessIds = transaction
    .select({ installationId })
    .from(subscriptionLinks)
    .where(and(eq(subscriptionId, link.subscriptionId), ne(installationId, link.installationId)))
    .orderBy(desc(linkedAt))
    .offset(maxLinkCount - 1);
  await transaction.delete(subscriptionLinks).where(inArray(installationId, excessIds));
}

/** Moves the installation's subscription, if it has one, to the account. A subscription has one account. */
export async function linkSubscriptionToAccount(
  transaction: Transaction,
  installationId: string,
  accountId: string,
): Promise<void> {
  await transaction
    .update(subscriptions)
    .set({ accountId })
    .where(isLinkedToInstallation(transaction, installationId));
}

export async function unlinkAccountSubscriptions(transaction: Transaction, accountId: string): Promise<void> {
  await transaction
    .update(subscriptions)
    .set({ accountId: null })
    .where(eq(subscriptions.accountId, accountId));
}

/** Keeps a subscription that an installation outside the account also uses. */
export async function deleteAccountSubscriptions(transaction: Transaction, accountId: string): Promise<void> {
  const outsideLinks = transaction
    .select()
    .from(subscriptionLinks)
    .innerJoin(installations, eq(installations.id, subscriptionLinks.installationId))
    .where(
      and(
        eq(subscriptionLinks.subscriptionId, subscriptions.id),
        sql`${installations.accountId} is distinct from ${accountId}`,
      ),
    );
  await transaction
    .delete(subscriptions)
    .where(and(eq(subscriptions.accountId, accountId), notExists(outsideLinks)));
}
