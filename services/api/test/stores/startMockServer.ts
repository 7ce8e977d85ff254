import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type Router } from 'express';
import { afterAll, beforeEach } from 'vitest';

export const BUNDLE_ID = 'app.mynah.english';
export const PRODUCT_ID = 'mynah.full.monthly';

/** Replaces the answers of `host`. Without a `status`, the connection is reset. */
interface Fault {
  host: string;
  status?: number;
  body?: unknown;
}

/** Serves `router` on the loopback interface. `fetchMock` sends `https://<host>/<path>` to its `/<host>/<path>`. */
export async function startMockServer(router: Router) {
  let fault: Fault | null = null;
  const app = express().use((request, response, next) => {
    if (!fault || !request.path.startsWith(`/${fault.host}/`)) next();
    else if (fault.status) response.status(fault.status).send(fault.body);
    else request.socket.destroy();
  }, router);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const credentialDirectory = await mkdtemp(path.join(tmpdir(), 'mynah-store-'));

  beforeEach(() => {
    fault = null;
  });
  afterAll(async () => {
    server.close();
    await rm(credentialDirectory, { recursive: true });
  });

  const fetchMock: typeof fetch = (url, options) => {
    const { host, pathname } = new URL(String(url));
    return fetch(`http://127.0.0.1:${port}/${host}${pathname}`, options);
  };
  return {
    fetchMock,
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },
    /** Returns the path of the written file. */
    async writeCredentialFile(fileName: string, content: string | Buffer) {
      const filePath = path.join(credentialDirectory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },
  };
}
