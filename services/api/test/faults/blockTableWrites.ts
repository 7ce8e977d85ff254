import { getTableName, type Table } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Database } from '../../src/db/database';

const BLOCKED_WRITES_QUERY = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`;

/** Locks `table` against writes, which holds another process in the middle of its transaction. */
export async function blockTableWrites({ $client: pool }: Database, table: Table) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${getTableName(table)} IN SHARE MODE`);
  return {
    waitUntilBlocked: () =>
      vi.waitUntil(async () => (await pool.query(BLOCKED_WRITES_QUERY)).rowCount, { timeout: 50_000 }),
    release: () => client.release(true),
  };
}
