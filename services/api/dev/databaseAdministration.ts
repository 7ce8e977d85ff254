import pg from 'pg';
import { createConnectionError } from '../src/db/database';

const UNDEFINED_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isAbsent = error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE;
    if (!isAbsent) throw createConnectionError(databaseUrl, error);
    const statement = `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
