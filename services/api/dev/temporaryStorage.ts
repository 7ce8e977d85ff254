import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { StorageConfig } from '../src/config/config';
import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from './databaseAdministration';
import { devEnvironment } from './environment';

export interface TemporaryStorage {
  config: StorageConfig;
  remove(): Promise<void>;
}

/** Creates an empty database, on the server of `DATABASE_URL`, and an empty media directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseUrl = replaceDatabaseName(
    devEnvironment.DATABASE_URL,
    `mynah_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfAbsent(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'mynah-media-'));
  return {
    config: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
