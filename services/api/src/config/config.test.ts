import { expect, it } from 'vitest';
import { parseServerConfig } from './config';
import { parseModelEndpoint } from './parseEnvironment';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/mynah',
  MEDIA_DIRECTORY: 'media',
  SERVER_SECRET: 's'.repeat(32),
};

it('names every missing variable', () => {
  expect(() => parseServerConfig({})).toThrow(/DATABASE_URL: .*MEDIA_DIRECTORY: .*SERVER_SECRET: Required/);
});

it('treats an empty variable as unset', () => {
  expect(parseServerConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('rejects a short SERVER_SECRET', () => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, SERVER_SECRET: 'short' })).toThrow(/SERVER_SECRET/);
});

it('requires a model with a base URL', () => {
  expect(() => parseModelEndpoint('LLM', { LLM_BASE_URL: 'http://127.0.0.1/v1' })).toThrow(/LLM_MODEL/);
});
