import { NO_ENTITLEMENT } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { describe, expect, it } from 'vitest';
import { createInstallationToken } from '../../../test/createTestTokens';
import { TEST_NOW } from '../../../test/setUpTestApi';
import { setUpBillingApi } from '../../../test/stores/setUpBillingApi';
import { GOOGLE_PLAY_HOST, TRIAL_LINE_ITEM } from '../../../test/stores/startMockGooglePlay';

const NEXT_CHECK = addHours(TEST_NOW, 24);
const TRIAL_END = addHours(TEST_NOW, 168);

const { client, clock, store, fetchSpy, createBuyerToken, getStatus } = await setUpBillingApi();

async function startTrial() {
  const purchase = store.putSubscription({ lineItem: TRIAL_LINE_ITEM });
  return { purchaseToken: purchase.purchaseToken, token: await createBuyerToken(purchase) };
}

it('reports no entitlement without a token', async () => {
  expect((await client.get('/entitlement')).body).toEqual(NO_ENTITLEMENT);
});

it('reports no entitlement to an installation that bought nothing', async () => {
  await createBuyerToken();

  expect(await getStatus(await createInstallationToken(client))).toBe('none');
});

it.each([
  ['just under', subMilliseconds(NEXT_CHECK, 1), 'trial'],
  ['exactly', NEXT_CHECK, 'expired'],
])(
  '%s 24 hours after the last check, sees a refund only if a check is due',
  async (_name, now, expectedStatus) => {
    const { token, purchaseToken } = await startTrial();
    store.putSubscription({ purchaseToken, state: 'EXPIRED' });

    clock.now = now;

    expect(await getStatus(token)).toBe(expectedStatus);
  },
);

it('reports as expired a subscription that the store no longer knows', async () => {
  const token = await createBuyerToken();
  store.setFault({ host: GOOGLE_PLAY_HOST, status: 410 });

  clock.now = addHours(TEST_NOW, 100 * 24);

  expect(await getStatus(token)).toBe('expired');
});

describe('the end of a trial', () => {
  it('grants the trial 1 ms before 168 hours', async () => {
    const { token } = await startTrial();

    clock.now = subMilliseconds(TRIAL_END, 1);

    expect(await getStatus(token)).toBe('trial');
  });

  it.each([
    ['an expiry', 'expired', { state: 'EXPIRED', lineItem: TRIAL_LINE_ITEM }],
    ['a renewal', 'active', {}],
    ['no change', 'store_unavailable', { lineItem: TRIAL_LINE_ITEM }],
  ])('at 168 hours, answers %s from the store with %s', async (_name, expectedStatus, subscription) => {
    const { token, purchaseToken } = await startTrial();
    clock.now = subMilliseconds(TRIAL_END, 1);
    await getStatus(token);
    store.putSubscription({ purchaseToken, ...subscription });

    clock.now = TRIAL_END;

    expect(await getStatus(token)).toBe(expectedStatus);
  });

  it('ends a cancelled trial at 168 hours although the store reports a later expiry', async () => {
    const lineItem = { ...TRIAL_LINE_ITEM, expiryTime: addHours(TRIAL_END, 2), autoRenewingPlan: {} };
    const token = await createBuyerToken(store.putSubscription({ state: 'CANCELED', lineItem }));

    clock.now = TRIAL_END;

    expect(await getStatus(token)).toBe('expired');
  });
});

describe('a store outage', () => {
  function startOutage(now: Date) {
    clock.now = now;
    store.setFault({ host: GOOGLE_PLAY_HOST, status: 503 });
  }

  it('keeps access within the paid period', async () => {
    const token = await createBuyerToken();

    startOutage(NEXT_CHECK);

    expect(await getStatus(token)).toBe('active');
  });

  it('is not reported as an expiry after the period', async () => {
    const { token } = await startTrial();

    startOutage(TRIAL_END);

    expect(await getStatus(token)).toBe('store_unavailable');
  });

  it('grants the renewal as soon as the store answers again', async () => {
    const { token, purchaseToken } = await startTrial();
    store.putSubscription({ purchaseToken });
    startOutage(TRIAL_END);
    await getStatus(token);

    store.setFault(null);

    expect(await getStatus(token)).toBe('active');
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('%i minutes after a failed check, sends %i queries', async (elapsedMinutes, expectedQueryCount) => {
    const token = await createBuyerToken();
    startOutage(NEXT_CHECK);
    await getStatus(token);
    fetchSpy.mockClear();
    clock.now = addMinutes(NEXT_CHECK, elapsedMinutes);

    await getStatus(token);

    expect(fetchSpy).toHaveBeenCalledTimes(expectedQueryCount);
  });
});
