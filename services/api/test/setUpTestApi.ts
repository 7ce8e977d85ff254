import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { createFakeMailer } from '../dev/fakes/fakeMailer';
import { createFakeReceiptValidator } from '../dev/fakes/fakeReceiptValidator';
import { createTemporaryStorage } from '../dev/temporaryStorage';
import { createLanguageAdapters } from '../src/adapters/createLanguageAdapters';
import { parseServerConfig } from '../src/config/config';
import { createApp } from '../src/createApp';
import { openDatabase } from '../src/db/database';
import type { ApiDependencies } from '../src/dependencies';

/** A Wednesday. */
export const TEST_NOW = new Date('2027-01-13T10:00:00Z');

/**
 * Starts the API on an empty, migrated database for one test file. Await it at the file's top level.
 * `clock.now` is reset to `TEST_NOW` before each test.
 */
export async function setUpTestApi() {
  const storage = await createTemporaryStorage();
  const environment = { ...storage.config, SERVER_SECRET: 's'.repeat(32), FEEDBACK_ENGINE: 'rules' };
  const config = parseServerConfig(environment);
  const logger = pino({ level: 'silent' });
  const clock = { now: TEST_NOW, getNow: (): Date => clock.now };
  const database = await openDatabase(config.DATABASE_URL, logger);
  const core = { config, logger, clock, database };
  const dependencies: ApiDependencies = {
    ...core,
    ...createLanguageAdapters(environment, core),
    mailer: createFakeMailer(() => undefined),
    receiptValidator: createFakeReceiptValidator(clock),
  };

  /** Returns a client of another API instance on the same database. */
  const createClient = (overrides: Partial<ApiDependencies> = {}) =>
    supertest(createApp({ ...dependencies, ...overrides }));

  beforeEach(() => {
    clock.now = TEST_NOW;
  });
  afterAll(async () => {
    await database.$client.end();
    await storage.remove();
  });
  return { client: createClient(), createClient, dependencies, database, clock, environment };
}
