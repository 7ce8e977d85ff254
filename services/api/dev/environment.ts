import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

/** Tests and benchmarks do not load `.env`, whose services may be real. They take its database server alone. */
const { parsed: envFile } = dotenv.config({
  path: new URL('../../../.env', import.meta.url),
  processEnv: {},
  quiet: true,
});

/** The process environment over defaults that suit a developer's machine. */
export const devEnvironment = {
  ...process.env,
  DATABASE_URL:
    process.env.DATABASE_URL || envFile?.DATABASE_URL || 'postgres://postgres@localhost:5432/mynah_dev',
  MEDIA_DIRECTORY:
    process.env.MEDIA_DIRECTORY || fileURLToPath(new URL('../../../.data/media', import.meta.url)),
  SERVER_SECRET: process.env.SERVER_SECRET || 'development-secret-never-use-in-production',
  LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  FEEDBACK_ENGINE: process.env.FEEDBACK_ENGINE || (process.env.LLM_BASE_URL ? 'model' : 'rules'),
};
