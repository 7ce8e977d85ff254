import { getTableName, type Table } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';

const BLOCKED_WRITES_QUERY = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`;

/** Locks `table` against writes, which holds another process in the middle of its transaction. */
export async function blockTableWrites({ $client: pool }: Database, table: Table) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${getTableName(table)} IN SHARE MODE`);
  return {
    async waitUntilBlocked() {
      await expect.poll(async () => (await pool.query(BLOCKED_WRITES_QUERY)).rowCount).toBeGreaterThan(0);
    },
    release: () => client.release(true),
  };
}
