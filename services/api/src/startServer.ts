import { once } from 'node:events';
import { createServer } from 'node:http';
import closeWithGrace from 'close-with-grace';
import type { Express } from 'express';
import type { CoreDependencies } from './dependencies';
import { OperatorError } from './errors';
import { prepareSpellingIndex } from './language/spelling/spellingIndex';

/** Longer than the slowest request: two model calls of 15 s. */
const SHUTDOWN_TIMEOUT_MS = 35_000;
/** Longer than a proxy's usual 60 s, so that it never sends a request on a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Listens on `PORT`. On a termination signal, finishes open requests and then closes the database. */
export async function startServer(
  app: Express,
  { config, logger, database }: CoreDependencies,
): Promise<void> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(config.PORT);
  await once(server, 'listening').catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on port ${config.PORT} (${error.message}). Set PORT to a free port.`,
    );
  });
  logger.info({ address: server.address() }, 'API listening');
  // Started now, so that the first request with a misspelled word need not wait for it.
  void prepareSpellingIndex();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ stack: err.stack }, 'Uncaught error');
    logger.info({ signal }, 'API shutting down');
    // `close` leaves a busy keep-alive connection open after its response.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await once(server.close(), 'close');
    await database.$client.end();
  });
}
