import { addDays } from 'date-fns/addDays';
import { buildEntitlement, buildEntitlementCheck } from '@test/billingBuilders';
import { NOW } from '@test/builders';
import { describeSubscription } from './describeSubscription';

it('reports a trial that ended offline as expired, with its end', () => {
  const check = buildEntitlementCheck(buildEntitlement('trial'));

  const subscription = describeSubscription(check, addDays(NOW, 8));

  expect(subscription).toMatchObject({ status: 'expired', endsAt: addDays(NOW, 7) });
});

it('reports a subscription with a stale check as unconfirmed', () => {
  const check = buildEntitlementCheck(buildEntitlement('active'));

  expect(describeSubscription(check, addDays(NOW, 4)).status).toBe('unconfirmed');
});

it('gives no future end date for a refunded subscription', () => {
  const check = buildEntitlementCheck({ ...buildEntitlement('active'), status: 'expired' });

  expect(describeSubscription(check, NOW).endsAt).toBeNull();
});
