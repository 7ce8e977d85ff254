import { type Entitlement, entitlementSchema, TRIAL_DURATION_HOURS } from '@mynah/shared';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

const OFFLINE_LIMIT_MS = 72 * millisecondsInHour;
/** A network time correction can move the clock back a little. */
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

/** `needsConnection`: the learner may well have access, so ask them to connect and not to buy. */
export type Access = 'granted' | 'locked' | 'needsConnection';

/** The API's last answer. Times are in epoch milliseconds on the phone's clock. */
export const entitlementCheckSchema = z.object({
  entitlement: entitlementSchema,
  checkedAtMs: z.number(),
  /** The latest time that the clock has shown since the check. */
  latestTimeMs: z.number(),
  /** How far the API's clock was ahead of the phone's at the check. */
  clockOffsetMs: z.number(),
});
export type EntitlementCheck = z.infer<typeof entitlementCheckSchema>;

export function grantsAccess({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** Returns the end of the trial or the paid period, on the API's clock. */
export function getPeriodEnd({ status, trialStartedAt, expiresAt }: Entitlement): Date | null {
  const endTimesMs = expiresAt ? [Date.parse(expiresAt)] : [];
  if (status === 'trial' && trialStartedAt) {
    endTimesMs.push(Date.parse(trialStartedAt) + TRIAL_DURATION_HOURS * millisecondsInHour);
  }
  return endTimesMs.length > 0 ? new Date(Math.min(...endTimesMs)) : null;
}

/** The one access rule that the Library, the reader, playlists, downloads and feedback share. */
export function decideAccess(lesson: { free: boolean }, check: EntitlementCheck | null, now: Date): Access {
  if (lesson.free) return 'granted';
  if (!check || !grantsAccess(check.entitlement)) return 'locked';

  const timeMs = Math.max(now.getTime(), check.latestTimeMs);
  const periodEnd = getPeriodEnd(check.entitlement);
  if (periodEnd && timeMs + check.clockOffsetMs >= periodEnd.getTime()) {
    return check.entitlement.willRenew ? 'needsConnection' : 'locked';
  }

  const isClockSetBack = timeMs - now.getTime() > CLOCK_TOLERANCE_MS;
  const isCheckStale = timeMs - check.checkedAtMs >= OFFLINE_LIMIT_MS;
  return isClockSetBack || isCheckStale ? 'needsConnection' : 'granted';
}
