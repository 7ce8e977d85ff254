import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import getPort from 'get-port';
import { startApiProcess } from '../../services/api/dev/startApiProcess';
import { createTemporaryStorage } from '../../services/api/dev/temporaryStorage';
import type { StackUrls } from './openApp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the dev API, with all of `content/`, on a temporary database. */
async function startApi(): Promise<RunningServer> {
  const storage = await createTemporaryStorage();
  const { baseUrl, kill } = await startApiProcess('dev/main.ts', storage.config);
  return {
    url: baseUrl,
    async stop() {
      await kill();
      await storage.remove();
    },
  };
}

/** Bundles the dev entry for the browser, and serves it. */
async function startPreview(): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'mynah-preview-'));
  const exportProcess = spawn(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [exitCode] = await once(exportProcess, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const port = await getPort();
  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(port, '127.0.0.1');
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** Starts the API and the preview. `API_URL` and `PREVIEW_URL` select ones that are already running. */
export async function startStack(): Promise<{ urls: StackUrls; stop(): Promise<unknown> }> {
  const attachToServer = (url: string): RunningServer => ({ url, stop: () => Promise.resolve() });
  const { API_URL, PREVIEW_URL } = process.env;
  const [api, preview] = await Promise.all([
    API_URL ? attachToServer(API_URL) : startApi(),
    PREVIEW_URL ? attachToServer(PREVIEW_URL) : startPreview(),
  ]);
  return {
    urls: { apiUrl: api.url, previewUrl: preview.url },
    stop: () => Promise.all([api.stop(), preview.stop()]),
  };
}
