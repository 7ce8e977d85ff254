import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection exceptions, too many connections, and a server that is stopping or starting. */
const SQL_STATE_PATTERN = /^(08...|53300|57P0.)$/;
const SOCKET_CODE_PATTERN =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** The errors that `pg` raises itself have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^Query read timeout/;

/** Returns true if `error` means that PostgreSQL was unreachable, rather than that a query was wrong. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isConnectionError(error.cause);
  if (error instanceof pg.DatabaseError) return SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error;
  return SOCKET_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message);
}
