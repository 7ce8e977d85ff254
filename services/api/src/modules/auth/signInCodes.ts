import { createHmac, randomInt } from 'node:crypto';
import {
  type CodeRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_RESEND_SECONDS,
  type VerifyRequest,
} from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay } from 'date-fns/constants';
import { and, eq, gt, lt, lte, not, sql } from 'drizzle-orm';
import { signInCodes } from '../../db/schema/auth';
import type { ApiDependencies, CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { consumeRateLimit, refundRateLimit } from '../../middleware/rateLimit';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_ADDRESS = 10;
const FAILURE_WINDOW_HOURS = 24;
const SEND_LIMITS = [
  { name: 'sign-in-resend', limit: 1, windowSeconds: SIGN_IN_RESEND_SECONDS },
  { name: 'sign-in-mails', limit: 20, windowSeconds: secondsInDay },
];

type StoredCode = typeof signInCodes.$inferSelect;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(serverSecret: string, email: string, code: string): string {
  return createHmac('sha256', serverSecret).update(`sign-in-code:${email}:${code}`).digest('hex');
}

/** Returns the latest code of `email`. Throws `code_locked` when the address has no failures left. */
async function findUnlockedCode(
  { database, clock }: CoreDependencies,
  email: string,
): Promise<StoredCode | undefined> {
  const [storedCode] = await database
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.retainedUntil, clock.getNow())));
  if (storedCode && storedCode.failureCount >= MAX_FAILURES_PER_ADDRESS) {
    throw new ApiError('code_locked', `email is locked until ${storedCode.retainedUntil.toISOString()}`);
  }
  return storedCode;
}

/** Replaces the previous code of `email` and keeps its failure count. */
async function storeCode(
  { database, clock, config }: CoreDependencies,
  email: string,
  code: string,
): Promise<void> {
  const now = clock.getNow();
  const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES);
  const codeHash = hashCode(config.SERVER_SECRET, email, code);
  const columns = { codeHash, expiresAt, isUsed: false, attemptCount: 0 };
  await database.delete(signInCodes).where(lte(signInCodes.retainedUntil, now));
  await database
    .insert(signInCodes)
    .values({ ...columns, email, retainedUntil: expiresAt })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: { ...columns, retainedUntil: sql`greatest(${signInCodes.retainedUntil}, ${expiresAt})` },
    });
}

/** Mails a new code. After a failed send, the previous code stays valid and a retry is allowed at once. */
export async function sendSignInCode(
  dependencies: ApiDependencies,
  { email, language }: CodeRequest,
): Promise<void> {
  await findUnlockedCode(dependencies, email);
  const sendLimits = SEND_LIMITS.map((sendLimit) => ({ ...sendLimit, subject: email }));
  for (const sendLimit of sendLimits) await consumeRateLimit(dependencies, sendLimit);

  const code = generateCode();
  try {
    await dependencies.mailer.sendSignInCode({
      email,
      code,
      language,
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
    });
  } catch (cause) {
    for (const sendLimit of sendLimits) await refundRateLimit(dependencies, sendLimit);
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message', { cause });
  }
  await storeCode(dependencies, email, code);
}

/** Marks a matching code as used. Otherwise throws `code_invalid`, `code_expired` or `code_locked`. */
export async function consumeSignInCode(
  dependencies: CoreDependencies,
  { email, code }: VerifyRequest,
): Promise<void> {
  const { database, clock, config } = dependencies;
  const now = clock.getNow();
  const isMatch = eq(signInCodes.codeHash, hashCode(config.SERVER_SECRET, email, code));
  const isFirstFailure = and(not(isMatch), eq(signInCodes.failureCount, 0));
  const failureWindowEnd = addHours(now, FAILURE_WINDOW_HOURS);

  // One statement checks and counts, so that parallel guesses cannot exceed the limits.
  const [attempt] = await database
    .update(signInCodes)
    .set({
      isUsed: isMatch,
      attemptCount: sql`${signInCodes.attemptCount} + 1`,
      failureCount: sql`${signInCodes.failureCount} + case when ${isMatch} then 0 else 1 end`,
      retainedUntil: sql`case when ${isFirstFailure} then ${failureWindowEnd} else ${signInCodes.retainedUntil} end`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        not(signInCodes.isUsed),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        lt(signInCodes.failureCount, MAX_FAILURES_PER_ADDRESS),
      ),
    )
    .returning({ isMatch: signInCodes.isUsed });
  if (attempt?.isMatch) return;
  if (attempt) throw new ApiError('code_invalid', 'code does not match the latest code sent to email');

  const storedCode = await findUnlockedCode(dependencies, email);
  if (storedCode && !storedCode.isUsed && storedCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError('code_locked', `The code had ${MAX_ATTEMPTS_PER_CODE} attempts. Request a new one.`);
  }
  throw new ApiError('code_expired', 'email has no unused, unexpired code. Request a new one.');
}
