import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_ID = 1;
const PACKAGE_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@mynah/api/package.json'));

export function createConnectionError(databaseUrl: string, cause: unknown): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = cause as NodeJS.ErrnoException;
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start the server, or set DATABASE_URL to its address.`,
  );
}

/** Connects to PostgreSQL and applies pending migrations. Close it with `database.$client.end()`. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without listeners a lost connection would end the process. The pool replaces it on the next query.
  const logLostConnection = (error: Error): void => logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));

  const client = await pool.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    // Instances that start together migrate one at a time. Destroying the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(PACKAGE_DIRECTORY, 'migrations') });
  } finally {
    client.release(true);
  }
  return drizzle(pool, { casing: 'snake_case' });
}
