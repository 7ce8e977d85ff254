import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryStorage } from '../dev/temporaryStorage';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

const storage = await createTemporaryStorage();
afterAll(() => storage.remove());

it.each([
  ['SERVER_SECRET', {}],
  ['SMTP_URL', { SERVER_SECRET: 's'.repeat(32) }],
])('refuses to start without %s', (variableName, secrets) => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...storage.config, ...secrets, PORT: '0' },
    encoding: 'utf8',
    timeout: 50_000,
  });

  expect(status).toBe(1);
  expect(stderr).toContain(`${variableName}: Required, but not set`);
});
