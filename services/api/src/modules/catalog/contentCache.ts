import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database, Transaction } from '../../db/database';
import { contentVersion } from '../../db/schema/catalog';

/** A key starts with the content version, so no instance serves a value from before a publication. */
type CacheKey = readonly [version: number, ...parts: unknown[]];

interface ContentCache<T> {
  /** Calls `loadValue` once a key. A rejection is not cached. */
  getValue(key: CacheKey, loadValue: () => Promise<T>): Promise<T>;
}

export function createContentCache<T extends object>(maxEntryCount: number): ContentCache<T> {
  const cache = new LRUCache<string, Promise<T>>({ max: maxEntryCount });
  return {
    getValue(key, loadValue) {
      const serializedKey = JSON.stringify(key);
      const cachedValue = cache.get(serializedKey);
      if (cachedValue) return cachedValue;
      const value = loadValue();
      cache.set(serializedKey, value);
      value.catch(() => cache.delete(serializedKey));
      return value;
    },
  };
}

/** Every reading request runs this query, so it skips the query builder. */
export async function getContentVersion(database: Database): Promise<number> {
  const { rows } = await database.$client.query<{ version: number }>('SELECT version FROM content_version');
  return rows[0]?.version ?? 0;
}

/** Call it first in a transaction that changes content: its row lock also serializes such transactions. */
export async function incrementContentVersion(transaction: Transaction): Promise<void> {
  await transaction
    .insert(contentVersion)
    .values({ version: 1 })
    .onConflictDoUpdate({ target: contentVersion.id, set: { version: sql`${contentVersion.version} + 1` } });
}
