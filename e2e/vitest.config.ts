import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, '../apps/mobile/src') } },
  test: { testTimeout: 60_000, hookTimeout: 180_000, expect: { poll: { timeout: 30_000 } } },
});
