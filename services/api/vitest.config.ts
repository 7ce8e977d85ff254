import { defineConfig } from 'vitest/config';

/** A timeout only ends a test that hangs, so it is far above what a slow machine needs. */
const TIMEOUT_MS = 180_000;

export default defineConfig({
  test: {
    // Each worker imports the API and its language data once, for all of its test files.
    isolate: false,
    setupFiles: ['test/restoreGlobals.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS } },
  },
});
