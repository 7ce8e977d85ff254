import { NO_ENTITLEMENT } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import { buildEntitlement } from '@test/billingBuilders';
import { NOW } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildErrorBody } from '@test/fakes/mockApi';
import { grantFullAccess } from '@test/grantFullAccess';
import { mockBillingApi } from '@test/mockBillingApi';
import { openTestRuntime } from '@test/openTestRuntime';
import { setAppState } from '@test/setAppState';

const SUBSCRIPTION = buildEntitlement('active');

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function launchApp(hoursFromNow = 0) {
  services.clock.now = addHours(NOW, hoursFromNow);
  const runtime = await openTestRuntime({ services });
  await flushPromises();
  return { ...runtime, getPaidAccess: () => runtime.entitlementStore.getAccess({ free: false }) };
}

it('submits the store’s purchase at launch, with no account', async () => {
  mockBillingApi(services);
  services.purchases.settings.setState({ purchaseToken: `fake:active:${NOW.getTime()}` });

  const { getPaidAccess } = await launchApp();

  expect(getPaidAccess()).toBe('granted');
});

it('uses the account’s subscription when the store has no purchase', async () => {
  services.mockApi.onGet('/entitlement').reply(200, SUBSCRIPTION);

  const { getPaidAccess } = await launchApp();

  expect(getPaidAccess()).toBe('granted');
});

it.each(['pending', 'cancelled'] as const)('unlocks nothing after a %s purchase', async (purchaseOutcome) => {
  mockBillingApi(services);
  services.purchases.settings.setState({ purchaseOutcome });
  const { entitlementStore, getPaidAccess } = await launchApp();

  await entitlementStore.runPurchaseAction('subscribe');

  expect(getPaidAccess()).toBe('locked');
});

it('keeps a purchase after an offline restart', async () => {
  mockBillingApi(services);
  const firstLaunch = await launchApp();
  await firstLaunch.entitlementStore.runPurchaseAction('subscribe');
  firstLaunch.dispose();
  services.connectivity.setIsOnline(false);

  const { getPaidAccess } = await launchApp(71);

  expect(getPaidAccess()).toBe('granted');
});

it('learns of a refund on return to the foreground', async () => {
  grantFullAccess(services);
  const { getPaidAccess } = await launchApp();
  services.mockApi.onPost('/purchases').reply(200, { ...SUBSCRIPTION, status: 'expired' });

  setAppState('background');
  setAppState('active');
  await flushPromises();

  expect(getPaidAccess()).toBe('locked');
});

it('confirms a stale entitlement on reconnection', async () => {
  grantFullAccess(services);
  services.connectivity.setIsOnline(false);
  const { getPaidAccess } = await launchApp(72);

  services.connectivity.setIsOnline(true);
  await flushPromises();

  expect(getPaidAccess()).toBe('granted');
});

it('confirms an entitlement that becomes stale while the app is open', async () => {
  grantFullAccess(services);
  const { getPaidAccess } = await launchApp();

  services.clock.now = addHours(NOW, 72);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getPaidAccess()).toBe('granted');
});

it('links the purchase to a new token after the old one is revoked', async () => {
  grantFullAccess(services);
  const { api } = await launchApp();
  services.mockApi.onPost('/installations').reply(200, { token: 'new-token' });

  await api.session.discardToken('installation-token');
  await flushPromises();

  const lastSubmission = services.mockApi.history.post.findLast(({ url }) => url === '/purchases');
  expect(lastSubmission?.headers?.Authorization).toBe('Bearer new-token');
});

it('does not let a slow earlier answer undo a purchase', async () => {
  mockBillingApi(services);
  services.mockApi
    .onGet('/entitlement')
    .reply(() => new Promise((resolve) => setTimeout(() => resolve([200, NO_ENTITLEMENT]), 5000)));
  const { entitlementStore, getPaidAccess } = await launchApp();

  void entitlementStore.runPurchaseAction('subscribe');
  await jest.advanceTimersByTimeAsync(5000);

  expect(getPaidAccess()).toBe('granted');
});

describe('when the API does not take the receipt', () => {
  beforeEach(() => {
    grantFullAccess(services);
    services.mockApi.onPost('/purchases').reply(503, buildErrorBody('store_unavailable'));
  });

  it('keeps access in a store outage', async () => {
    const { getPaidAccess } = await launchApp(1);

    expect(getPaidAccess()).toBe('granted');
  });

  it('asks to connect, and not to buy, after 72 hours of server failures', async () => {
    services.mockApi.onPost('/purchases').reply(500, buildErrorBody('internal_error'));

    const { getPaidAccess } = await launchApp(72);

    expect(getPaidAccess()).toBe('needsConnection');
  });

  it('accepts the entitlement that the API validated before', async () => {
    services.mockApi.onGet('/entitlement').reply(200, SUBSCRIPTION);

    const { getPaidAccess } = await launchApp(72);

    expect(getPaidAccess()).toBe('granted');
  });

  it('locks when the receipt is invalid and there is no other subscription', async () => {
    services.mockApi.onPost('/purchases').reply(422, buildErrorBody('purchase_invalid'));

    const { getPaidAccess } = await launchApp();

    expect(getPaidAccess()).toBe('locked');
  });
});

describe('with a wrong clock', () => {
  it('keeps an ended trial locked after an offline restart with the clock set back', async () => {
    grantFullAccess(services, 'trial');
    services.connectivity.setIsOnline(false);
    (await launchApp(168)).dispose();

    const { getPaidAccess } = await launchApp(1);

    expect(getPaidAccess()).toBe('locked');
  });

  it('ends a trial by the API’s time when the clock was set back before the check', async () => {
    grantFullAccess(services, 'trial');
    mockBillingApi(services, { getNow: () => addHours(NOW, 167) });
    const { getPaidAccess } = await launchApp();

    services.clock.now = addHours(NOW, 1);

    expect(getPaidAccess()).toBe('locked');
  });

  it('grants a live subscription to a phone whose clock is a year ahead', async () => {
    grantFullAccess(services);
    mockBillingApi(services, { getNow: () => NOW });

    const { getPaidAccess } = await launchApp(365 * 24);

    expect(getPaidAccess()).toBe('granted');
  });

  it('grants access again once a clock that was ahead is corrected', async () => {
    grantFullAccess(services);
    mockBillingApi(services, { getNow: () => NOW });
    (await launchApp(365 * 24)).dispose();

    const { getPaidAccess } = await launchApp();

    expect(getPaidAccess()).toBe('granted');
  });
});
