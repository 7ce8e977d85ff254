import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import express, { Router } from 'express';
import jsrsasign from 'jsrsasign';
import { TEST_NOW } from '../setUpTestApi';
import { BUNDLE_ID, PRODUCT_ID, startMockServer } from './startMockServer';

export const GOOGLE_PLAY_HOST = 'androidpublisher.googleapis.com';
export const GOOGLE_OAUTH_HOST = 'oauth2.googleapis.com';
const SUBSCRIPTION_PATH = `/${GOOGLE_PLAY_HOST}/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token`;
const CLIENT_EMAIL = 'billing@example.com';
const ACCESS_TOKEN = 'test-access-token';

interface MockSubscription {
  purchaseToken?: string;
  packageName?: string;
  /** A `SubscriptionState` without its prefix. */
  state?: string;
  /** Overrides of `SubscriptionPurchaseLineItem`. */
  lineItem?: object;
}

/** The line item of a free trial from `TEST_NOW`. */
export const TRIAL_LINE_ITEM = { offerPhase: { freeTrial: {} }, expiryTime: addHours(TEST_NOW, 168) };

export function buildGoogleError(code: number, reason: string) {
  return { error: { code, errors: [{ domain: 'androidpublisher', reason }] } };
}

/** Serves Google's OAuth token endpoint and `purchases.subscriptionsv2.get`. */
export async function startMockGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subscriptions = new Map<string, object>();

  const router = Router()
    .post(`/${GOOGLE_OAUTH_HOST}/token`, express.urlencoded(), (request, response) => {
      const expectedClaims = { alg: ['RS256'], iss: [CLIENT_EMAIL] };
      const isValid = jsrsasign.KJUR.jws.JWS.verifyJWT(request.body.assertion, publicKey, expectedClaims);
      if (isValid) response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
      else response.status(400).json({ error: 'invalid_grant' });
    })
    .get(SUBSCRIPTION_PATH, (request, response) => {
      const subscription = subscriptions.get(`${request.params.packageName}/${request.params.token}`);
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
      else if (subscription) response.json(subscription);
      else response.status(400).json(buildGoogleError(400, 'invalid'));
    });
  const { writeCredentialFile, ...server } = await startMockServer(router);

  /** Stores a subscription, by default a paid month from `TEST_NOW`. Returns what the phone would submit. */
  function putSubscription({
    purchaseToken = randomUUID(),
    packageName = BUNDLE_ID,
    state = 'ACTIVE',
    lineItem,
  }: MockSubscription = {}) {
    const defaultLineItem = {
      productId: PRODUCT_ID,
      expiryTime: addHours(TEST_NOW, 30 * 24),
      autoRenewingPlan: { autoRenewEnabled: true },
      offerDetails: { basePlanId: 'monthly' },
      offerPhase: { basePrice: {} },
    };
    subscriptions.set(`${packageName}/${purchaseToken}`, {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      startTime: state.startsWith('PENDING') ? undefined : TEST_NOW,
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ ...defaultLineItem, ...lineItem }],
    });
    return { store: 'google', purchaseToken } as const;
  }

  const serviceAccount = JSON.stringify({ client_email: CLIENT_EMAIL, private_key: privateKey });
  const environment = {
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: await writeCredentialFile('key.json', serviceAccount),
  };
  return { ...server, environment, putSubscription };
}
