import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import type { Environment } from '../src/config/parseEnvironment';

const POLL_INTERVAL_MS = 50;

export interface ApiProcess {
  baseUrl: string;
  child: ChildProcessByStdio<null, Readable, null>;
  /** Ends the process at once, as a crash would. */
  kill(): Promise<void>;
}

/** Returns the arguments with which Node runs `entryPath`, a TypeScript file relative to this workspace. */
export function getNodeArguments(entryPath: string): string[] {
  return ['--import', 'tsx', fileURLToPath(new URL(`../${entryPath}`, import.meta.url))];
}

function isHealthy(baseUrl: string): Promise<boolean> {
  return fetch(`${baseUrl}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Runs an API entry point on a free port, with `environment` alone, and waits until it is healthy. */
export async function startApiProcess(entryPath: string, environment: Environment): Promise<ApiProcess> {
  const port = await getPort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, getNodeArguments(entryPath), {
    env: { PATH: process.env.PATH, ...environment, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  child.stdout.resume();

  while (!(await isHealthy(baseUrl))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`${entryPath} exited (${exitStatus}) before it was healthy`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return {
    baseUrl,
    child,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
