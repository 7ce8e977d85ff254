import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` in `timeZone`. */
export function setTimeZone(timeZone: string) {
  // Jest gives tests a copy of `process.env`, and Node applies `TZ` only when it is set on the original.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const previousTimeZone = env.TZ;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    env.TZ = previousTimeZone;
  });
}
