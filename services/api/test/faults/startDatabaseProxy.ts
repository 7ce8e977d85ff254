import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy in front of a test's own database, for the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let failingStatement: string | null = null;

  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname).setNoDelay();
    clientSockets.add(clientSocket.setNoDelay());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    clientSocket.on('data', (packet) => {
      if (failingStatement && packet.includes(failingStatement)) clientSocket.destroy();
    });
    clientSocket.on('close', () => databaseSocket.end().resume());
    for (const socket of [clientSocket, databaseSocket]) socket.on('error', () => clientSocket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;

  /** Drops every connection and refuses new ones, as a database restart does. */
  function stop() {
    server.close();
    for (const socket of clientSockets) socket.destroy();
  }
  onTestFinished(stop);

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    stop,
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    /** Delivers each statement that contains `statement`, and drops its connection before the reply. */
    setFailingStatement(statement: string | null) {
      failingStatement = statement;
    },
  };
}
