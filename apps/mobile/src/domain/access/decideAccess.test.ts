import { buildEntitlement, buildEntitlementCheck } from '@test/billingBuilders';
import { NOW } from '@test/builders';
import { decideAccess } from './decideAccess';

const HOUR_MS = 3_600_000;
const PAID_LESSON = { free: false };
const TRIAL = buildEntitlement('trial');
const SUBSCRIPTION = buildEntitlement('active');

function getTimeAfter(hourCount: number, extraMs = 0) {
  return new Date(NOW.getTime() + hourCount * HOUR_MS + extraMs);
}

it('grants a free lesson with no entitlement', () => {
  expect(decideAccess({ free: true }, null, NOW)).toBe('granted');
});

it('locks a paid lesson with no entitlement', () => {
  expect(decideAccess(PAID_LESSON, null, NOW)).toBe('locked');
});

it('locks a paid lesson after a refund, although the period is not over', () => {
  const check = buildEntitlementCheck({ ...SUBSCRIPTION, status: 'expired' });

  expect(decideAccess(PAID_LESSON, check, NOW)).toBe('locked');
});

describe('the 168-hour trial limit', () => {
  const checkedAt = getTimeAfter(160);

  it('grants access 1 ms before the limit', () => {
    const check = buildEntitlementCheck(TRIAL, checkedAt);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(168, -1))).toBe('granted');
  });

  it('locks at the limit', () => {
    const check = buildEntitlementCheck(TRIAL, checkedAt);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(168))).toBe('locked');
  });

  it('locks at the limit when expiresAt is later', () => {
    const check = buildEntitlementCheck({ ...TRIAL, expiresAt: SUBSCRIPTION.expiresAt }, checkedAt);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(168))).toBe('locked');
  });

  it('asks to connect at the limit when the trial was set to renew', () => {
    const check = buildEntitlementCheck({ ...TRIAL, willRenew: true }, checkedAt);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(168))).toBe('needsConnection');
  });

  it('does not apply once the store has reported a renewal', () => {
    const check = buildEntitlementCheck({ ...SUBSCRIPTION, trialStartedAt: TRIAL.trialStartedAt }, checkedAt);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(169))).toBe('granted');
  });
});

describe('the 72-hour offline limit', () => {
  const check = buildEntitlementCheck(SUBSCRIPTION);

  it('grants access 1 ms before the limit', () => {
    expect(decideAccess(PAID_LESSON, check, getTimeAfter(72, -1))).toBe('granted');
  });

  it('asks to connect at the limit', () => {
    expect(decideAccess(PAID_LESSON, check, getTimeAfter(72))).toBe('needsConnection');
  });

  it('does not apply to a free lesson', () => {
    expect(decideAccess({ free: true }, check, getTimeAfter(72))).toBe('granted');
  });
});

describe('a clock that was set back', () => {
  it('does not revive an ended trial', () => {
    const check = { ...buildEntitlementCheck(TRIAL), latestTimeMs: getTimeAfter(168).getTime() };

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(1))).toBe('locked');
  });

  it('does not pause the offline limit', () => {
    const check = { ...buildEntitlementCheck(SUBSCRIPTION), latestTimeMs: getTimeAfter(71).getTime() };

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(1))).toBe('needsConnection');
  });

  it('does not extend a trial when it was set back before the check', () => {
    const check = { ...buildEntitlementCheck(TRIAL), clockOffsetMs: 167 * HOUR_MS };

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(1))).toBe('locked');
  });

  it('keeps access after a correction of one minute', () => {
    const check = buildEntitlementCheck(SUBSCRIPTION);

    expect(decideAccess(PAID_LESSON, check, getTimeAfter(0, -60_000))).toBe('granted');
  });
});
