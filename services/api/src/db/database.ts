import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';

/** Start a transaction with `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

export const ADVISORY_LOCK_IDS = { migration: 1, publication: 3 };

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees a half-open connection, whose server stopped responding without closing it. */
const QUERY_TIMEOUT_MS = 60_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const PACKAGE_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@mynah/api/package.json'));

export function createConnectionError(databaseUrl: string, cause: unknown): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = cause as NodeJS.ErrnoException;
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start the server, or set DATABASE_URL to its address.`,
  );
}

async function applyMigrations(client: pg.Client): Promise<void> {
  try {
    // Instances that start together migrate one at a time. Ending the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCK_IDS.migration]);
    await migrate(drizzle(client), { migrationsFolder: path.join(PACKAGE_DIRECTORY, 'migrations') });
  } finally {
    await client.end();
  }
}

/** Connects to PostgreSQL and applies pending migrations. Close it with `database.$client.end()`. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const clientConfig = { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
  // Without listeners a lost connection would end the process. The pool replaces it on the next query.
  const logLostConnection = (error: Error): void => logger.warn(`Database connection lost: ${error.message}`);

  const migrationClient = new pg.Client(clientConfig).on('error', logLostConnection);
  await migrationClient.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  await applyMigrations(migrationClient);

  const pool = new pg.Pool({ ...clientConfig, query_timeout: QUERY_TIMEOUT_MS });
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return drizzle(pool, DRIZZLE_CONFIG);
}

/**
 * Runs `action` in a transaction. Given a pool, Drizzle never releases a connection that is lost at `BEGIN`,
 * which would exhaust the pool, so this function holds the connection itself.
 */
export async function runTransaction<T>(
  database: Database,
  action: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(action);
    client.release();
    return result;
  } catch (error) {
    // The rollback may have failed too, so the connection is destroyed.
    client.release(true);
    throw error;
  }
}
