import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { getNodeArguments } from '../dev/startApiProcess';

/** The entry point checks its secrets before it uses these. */
const STORAGE_CONFIG = { DATABASE_URL: 'postgres://database.invalid/mynah', MEDIA_DIRECTORY: 'unused' };

it.each([
  ['SERVER_SECRET', {}],
  ['SMTP_URL', { SERVER_SECRET: 's'.repeat(32) }],
])('refuses to start without %s', (variableName, secrets) => {
  const { status, stderr } = spawnSync(process.execPath, getNodeArguments('src/main.ts'), {
    env: { ...STORAGE_CONFIG, ...secrets },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain(`${variableName}: Required, but not set`);
});
