import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database, Transaction } from '../../db/database';
import { installations } from '../../db/schema/auth';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Session } from './types';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns a new bearer token for `session`. It replaces the installation's previous token, if any. */
export async function issueToken(
  database: Database | Transaction,
  { installationId, accountId }: Session,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const columns = { accountId, tokenHash: hashToken(token), tokenIssuedAt: now };
  await database
    .insert(installations)
    .values({ id: installationId, ...columns })
    .onConflictDoUpdate({ target: installations.id, set: columns });
  return token;
}

export async function revokeSession(database: Database, { installationId }: Session): Promise<void> {
  await database.delete(installations).where(eq(installations.id, installationId));
}

/** Returns null for a request without a token. Throws a 401 for an unknown or revoked token. */
export async function findSession({ database }: CoreDependencies, request: Request): Promise<Session | null> {
  const authorization = request.get('Authorization');
  if (!authorization) return null;
  const [session] = await database
    .select({ installationId: installations.id, accountId: installations.accountId })
    .from(installations)
    .where(eq(installations.tokenHash, hashToken(authorization.replace(/^Bearer +/i, ''))));
  if (!session) throw new ApiError('unauthorized', 'The bearer token is unknown or revoked');
  return session;
}

export async function requireSession(dependencies: CoreDependencies, request: Request): Promise<Session> {
  const session = await findSession(dependencies, request);
  if (!session) throw new ApiError('unauthorized', 'A bearer token from POST /installations is required');
  return session;
}

export async function requireAccountId(dependencies: CoreDependencies, request: Request): Promise<string> {
  const session = await findSession(dependencies, request);
  if (!session?.accountId) {
    throw new ApiError('unauthorized', 'A bearer token from POST /auth/verify is required');
  }
  return session.accountId;
}
