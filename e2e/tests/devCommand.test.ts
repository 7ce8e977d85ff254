import { spawnSync } from 'node:child_process';
import path from 'node:path';
import getPort from 'get-port';
import { expect, it } from 'vitest';

const closedPort = await getPort();
const { status, stdout, stderr } = spawnSync('npm', ['run', 'dev'], {
  cwd: path.join(import.meta.dirname, '../..'),
  env: {
    ...process.env,
    NODE_ENV: 'development',
    DATABASE_URL: `postgres://postgres@127.0.0.1:${closedPort}/mynah_dev`,
  },
  encoding: 'utf8',
  timeout: 120_000,
});

it('prints the preview URL and a QR code', () => {
  expect(stdout).toMatch(/Browser preview: http:\/\/localhost:\d+\nExpo Go: exp:\/\/.+\n█/);
});

it('names DATABASE_URL when the database is unreachable', () => {
  expect(stderr).toContain('DATABASE_URL');
});

it('stops Expo and fails when the API cannot start', () => {
  expect(status).toBe(1);
});
