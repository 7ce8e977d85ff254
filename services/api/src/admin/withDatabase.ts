import { pino } from 'pino';
import { parseStorageConfig, type StorageConfig } from '../config/config';
import type { Environment } from '../config/parseEnvironment';
import { type Database, openDatabase } from '../db/database';
import { isConnectionError } from '../db/isConnectionError';
import { OperatorError } from '../errors';

/** Opens the database for the duration of `action`. */
export type WithDatabase = <T>(
  action: (database: Database, config: StorageConfig) => Promise<T>,
) => Promise<T>;

/** Reads the configuration per command, because `validate` and `--help` need none. */
export function createWithDatabase(environment: Environment): WithDatabase {
  return async (action) => {
    const config = parseStorageConfig(environment);
    let database: Database | undefined;
    try {
      database = await openDatabase(config.DATABASE_URL, pino({ level: 'silent' }));
      return await action(database, config);
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      throw new OperatorError(
        'The database connection was lost. The command applied completely or not at all. Run it again.',
      );
    } finally {
      await database?.$client.end();
    }
  };
}
