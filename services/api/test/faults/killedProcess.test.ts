import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { buildCard } from '../../dev/buildSyncRecords';
import { getNodeArguments, startApiProcess } from '../../dev/startApiProcess';
import { accounts } from '../../src/db/schema/auth';
import { dictionaryEntries } from '../../src/db/schema/dictionary';
import { createAccountToken } from '../createTestTokens';
import { setUpTestAdmin } from '../setUpTestAdmin';
import { LESSON_PATH, LESSON_YAML, writeTestContent } from '../writeTestContent';
import { blockTableWrites } from './blockTableWrites';
import { sendSync } from './sendSync';

/** The production entry requires these. No test here sends mail. */
const MAIL_SETTINGS = { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'mynah@mail.invalid' };

const api = await setUpTestAdmin();
const syncedCard = buildCard();
const pendingCard = buildCard();

/** Holds a production server's second sync between writing its card and writing the account's cursor. */
async function startBlockedSync() {
  const apiProcess = await startApiProcess('src/main.ts', { ...api.environment, ...MAIL_SETTINGS });
  onTestFinished(apiProcess.kill);
  const client = supertest(apiProcess.baseUrl);
  const token = await createAccountToken(api);
  await sendSync(client, token, [syncedCard]).expect(200);

  const lock = await blockTableWrites(api.database, accounts);
  const pendingResponse = sendSync(client, token, [pendingCard]).catch(() => null);
  await lock.waitUntilBlocked();
  return { apiProcess, client, token, lock, pendingResponse };
}

it('loses no card when the API is killed during a sync, and another instance gets the retry', async () => {
  const { apiProcess, token, lock } = await startBlockedSync();

  await apiProcess.kill();
  lock.release();

  const response = await sendSync(api.client, token, [pendingCard]);
  expect(response.body).toMatchObject({ cards: [syncedCard, pendingCard], cursor: 2 });
});

it('finishes an open sync after SIGTERM', async () => {
  const { apiProcess, client, lock, pendingResponse } = await startBlockedSync();

  apiProcess.child.kill('SIGTERM');
  await expect.poll(() => client.get('/health').catch(() => null)).toBeNull();
  lock.release();

  expect((await pendingResponse)?.body.cards).toEqual([syncedCard, pendingCard]);
});

it('leaves every change to the next run when the admin tool is killed during a publication', async () => {
  await api.publishFiles();
  const editedFiles = { [LESSON_PATH]: LESSON_YAML.replace('A slow morning', 'A late morning') };
  const lock = await blockTableWrites(api.database, dictionaryEntries);
  const adminProcess = spawn(
    process.execPath,
    [...getNodeArguments('src/admin/main.ts'), 'publish', '--content', writeTestContent(editedFiles)],
    { env: { PATH: process.env.PATH, ...api.environment } },
  );
  await lock.waitUntilBlocked();

  adminProcess.kill('SIGKILL');
  await once(adminProcess, 'exit');
  lock.release();

  expect(await api.publishFiles(editedFiles)).toEqual([
    'Updating the database',
    'update lesson a-slow-morning (title)',
    'Published.',
  ]);
});
