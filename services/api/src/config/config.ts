import { z } from 'zod';
import { type Environment, parseEnvironment } from './parseEnvironment';

const storageConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  MEDIA_DIRECTORY: z.string(),
});

const serverConfigSchema = storageConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SERVER_SECRET: z.string().min(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY_HOPS: z.coerce.number().int().nonnegative().default(0),
  DAILY_QUOTA_PER_INSTALLATION: z.coerce.number().int().positive().default(200),
  DAILY_MODEL_CALL_BUDGET: z.coerce.number().int().positive().default(20_000),
});

/** The settings that the server and the admin tool share. Each adapter factory parses its own variables. */
export type StorageConfig = z.infer<typeof storageConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export function parseStorageConfig(environment: Environment): StorageConfig {
  return parseEnvironment(storageConfigSchema, environment);
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}
