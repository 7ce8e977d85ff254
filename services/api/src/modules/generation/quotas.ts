import { secondsInDay } from 'date-fns/constants';
import type { RequestHandler } from 'express';
import type { CoreDependencies } from '../../dependencies';
import { consumeRateLimit, createIpRateLimiter, type RateLimit } from '../../middleware/rateLimit';
import { findSession } from '../auth/sessions';

/** A school or a mobile carrier puts many learners behind one IP address. */
const IP_ALLOWANCE_FACTOR = 50;

/** Returns middleware that counts requests per installation, or per IP address when there is no token. */
export function createDailyLimiter(
  dependencies: CoreDependencies,
  dailyLimit: Pick<RateLimit, 'name' | 'limit' | 'errorCode'>,
): RequestHandler {
  const rateLimit = { ...dailyLimit, windowSeconds: secondsInDay };
  const limitByIp = createIpRateLimiter(dependencies, {
    ...rateLimit,
    limit: rateLimit.limit * IP_ALLOWANCE_FACTOR,
  });
  return async (request, response, next) => {
    const session = await findSession(dependencies, request);
    if (!session) return limitByIp(request, response, next);
    await consumeRateLimit(dependencies, { ...rateLimit, subject: session.installationId });
    next();
  };
}

/** Returns middleware that applies `DAILY_QUOTA_PER_INSTALLATION`. Each `name` has its own count. */
export function createQuotaLimiter(
  dependencies: CoreDependencies,
  name: 'feedback' | 'transcription' | 'story',
): RequestHandler {
  const limit = dependencies.config.DAILY_QUOTA_PER_INSTALLATION;
  return createDailyLimiter(dependencies, { name, limit, errorCode: 'quota_exceeded' });
}

/** Counts one call against `DAILY_MODEL_CALL_BUDGET`, which all learners and API instances share. */
export function consumeModelCallBudget(dependencies: CoreDependencies): Promise<void> {
  return consumeRateLimit(dependencies, {
    name: 'model-calls',
    subject: 'global',
    limit: dependencies.config.DAILY_MODEL_CALL_BUDGET,
    windowSeconds: secondsInDay,
    errorCode: 'quota_exceeded',
  });
}
