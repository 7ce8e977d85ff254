import { afterEach, vi } from 'vitest';

// Test files share a process, so a stub must not outlive its test.
afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});
