import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { rateLimits } from '../db/schema/rateLimits';
import type { CoreDependencies } from '../dependencies';
import { ApiError } from '../errors';

export interface RateLimit {
  /** Identifies the limit, in its table and in the error message. */
  name: string;
  /** What is counted separately: an installation id, an IP address, an email address. */
  subject: string;
  limit: number;
  /** The window starts at the subject's first use. */
  windowSeconds: number;
  /** Defaults to `rate_limited`. */
  errorCode?: 'rate_limited' | 'quota_exceeded';
}

type RateLimitDependencies = Pick<CoreDependencies, 'database' | 'clock'>;

async function deleteExpiredWindows({ database, clock }: RateLimitDependencies): Promise<void> {
  // Skipping locked rows keeps concurrent deletions from deadlocking.
  const expiredKeys = database
    .select({ subject: rateLimits.subject, name: rateLimits.name })
    .from(rateLimits)
    .where(lte(rateLimits.expiresAt, clock.getNow()))
    .for('update', { skipLocked: true });
  await database
    .delete(rateLimits)
    .where(inArray(sql`(${rateLimits.subject}, ${rateLimits.name})`, expiredKeys));
}

/** Counts one use, atomically across API instances. Over the limit, counts nothing and throws a 429. */
export async function consumeRateLimit(
  { database, clock }: RateLimitDependencies,
  { name, subject, limit, windowSeconds, errorCode = 'rate_limited' }: RateLimit,
): Promise<void> {
  await deleteExpiredWindows({ database, clock });
  const usedCount = sql`${rateLimits.usedCount} + 1`;
  const [window] = await database
    .insert(rateLimits)
    .values({ subject, name, usedCount: 1, expiresAt: addSeconds(clock.getNow(), windowSeconds) })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.name],
      set: { usedCount },
      setWhere: lte(usedCount, limit),
    })
    .returning();
  if (!window) {
    throw new ApiError(errorCode, `Rate limit "${name}" (${limit} per ${windowSeconds} s) exceeded`);
  }
}

/** Reverses `consumeRateLimit` after the limited operation failed. */
export async function refundRateLimit(
  { database }: RateLimitDependencies,
  { name, subject }: RateLimit,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ usedCount: sql`${rateLimits.usedCount} - 1` })
    .where(and(eq(rateLimits.subject, subject), eq(rateLimits.name, name), gt(rateLimits.usedCount, 0)));
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address: one client controls that whole subnet. */
function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Returns middleware that applies `rateLimit` to each client IP address. */
export function createIpRateLimiter(
  dependencies: RateLimitDependencies,
  rateLimit: Omit<RateLimit, 'subject'>,
): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(dependencies, { ...rateLimit, subject: getClientNetwork(request.ip ?? '') });
    next();
  };
}
