import type { PurchaseRequest } from '@mynah/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  BEARER,
  createAccountToken,
  createInstallationToken,
  createUniqueEmail,
} from '../../../test/createTestTokens';
import { setUpBillingApi } from '../../../test/stores/setUpBillingApi';

const api = await setUpBillingApi();
const { client, clock, store, postPurchase, createBuyerToken, getStatus } = api;

let email: string;
let purchase: PurchaseRequest;
beforeEach(() => {
  email = createUniqueEmail();
  purchase = store.putSubscription();
});

describe('without an account', () => {
  it('answers a purchase with its entitlement', async () => {
    const response = await postPurchase(await createInstallationToken(client), purchase);

    expect(response.body).toMatchObject({ status: 'active', expiresAt: '2027-02-12T10:00:00.000Z' });
  });

  it('requires an installation token', async () => {
    expect((await client.post('/purchases').send(purchase)).status).toBe(401);
  });

  it('refuses an unknown receipt and keeps the subscription', async () => {
    const token = await createBuyerToken(purchase);

    await postPurchase(token, { store: 'google', purchaseToken: 'unknown' }).expect(422);

    expect(await getStatus(token)).toBe('active');
  });

  it('unlocks a pending purchase only once it is paid', async () => {
    const token = await createBuyerToken(store.putSubscription({ ...purchase, state: 'PENDING' }));
    const pendingStatus = await getStatus(token);

    await postPurchase(token, store.putSubscription(purchase));

    expect([pendingStatus, await getStatus(token)]).toEqual(['none', 'active']);
  });

  it.each([
    ['EXPIRED', 'ACTIVE'],
    ['ACTIVE', 'EXPIRED'],
  ])('keeps the live one of an %s receipt and then an %s receipt', async (firstState, secondState) => {
    const token = await createBuyerToken(store.putSubscription({ state: firstState }));

    await postPurchase(token, store.putSubscription({ state: secondState }));

    expect(await getStatus(token)).toBe('active');
  });
});

describe('one receipt on several installations', () => {
  async function restorePurchase(installationCount: number) {
    const tokens = [];
    for (let index = 0; index < installationCount; index++) {
      clock.now = addMinutes(clock.now, 1);
      tokens.push(await createBuyerToken(purchase));
    }
    return tokens;
  }

  it('unlocks the latest five', async () => {
    const tokens = await restorePurchase(6);

    expect(await Promise.all(tokens.map(getStatus))).toEqual(['none', ...Array(5).fill('active')]);
  });

  it('unlocks five of ten that submit in parallel', async () => {
    const tokens = await Promise.all(Array.from({ length: 10 }, () => createBuyerToken(purchase)));

    const statuses = await Promise.all(tokens.map(getStatus));

    expect(statuses.filter((status) => status === 'active')).toHaveLength(5);
  });

  it('refuses the eleventh new installation of a day', async () => {
    await restorePurchase(10);

    const response = await postPurchase(await createInstallationToken(client), purchase);

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('does not count a resubmission as a new installation', async () => {
    const tokens = await restorePurchase(10);

    const response = await postPurchase(tokens.at(-1)!, purchase);

    expect(response.body.status).toBe('active');
  });
});

describe('with an account', () => {
  const signInBuyer = async (buyerEmail = email) =>
    createAccountToken(api, buyerEmail, await createBuyerToken(purchase));

  it('keeps the installation’s access at sign-in', async () => {
    expect(await getStatus(await signInBuyer())).toBe('active');
  });

  it('shares a purchase made before sign-in', async () => {
    await signInBuyer();

    expect(await getStatus(await createAccountToken(api, email))).toBe('active');
  });

  it('shares a purchase made after sign-in', async () => {
    const tabletToken = await createAccountToken(api, email);

    await postPurchase(await createAccountToken(api, email), purchase);

    expect(await getStatus(tabletToken)).toBe('active');
  });

  it('keeps the account’s access after the buyer signs out', async () => {
    const buyerToken = await signInBuyer();

    await client.post('/auth/sign-out').auth(buyerToken, BEARER).expect(204);

    expect(await getStatus(await createAccountToken(api, email))).toBe('active');
  });

  it('prefers the account’s live subscription to the installation’s expired one', async () => {
    await signInBuyer();
    const tabletToken = await createAccountToken(api, email);

    await postPurchase(tabletToken, store.putSubscription({ state: 'EXPIRED' }));

    expect(await getStatus(tabletToken)).toBe('active');
  });

  it('links a subscription to one account at a time', async () => {
    await signInBuyer();
    const tabletToken = await createAccountToken(api, email);

    await signInBuyer(createUniqueEmail());

    expect(await getStatus(tabletToken)).toBe('none');
  });

  it('restores the purchase after account deletion', async () => {
    const buyerToken = await signInBuyer();

    await client.delete('/account').auth(buyerToken, BEARER).expect(204);

    expect(await getStatus(await createBuyerToken(purchase))).toBe('active');
  });

  it('keeps the access of a signed-out installation after account deletion', async () => {
    const tabletToken = await createBuyerToken(purchase);
    const buyerToken = await signInBuyer();

    await client.delete('/account').auth(buyerToken, BEARER).expect(204);

    expect(await getStatus(tabletToken)).toBe('active');
  });
});
