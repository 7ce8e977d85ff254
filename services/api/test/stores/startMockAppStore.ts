import { randomInt } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { Router } from 'express';
import jsrsasign from 'jsrsasign';
import { TEST_NOW } from '../setUpTestApi';
import { createSigningChain } from './createSigningChain';
import { BUNDLE_ID, PRODUCT_ID, startMockServer } from './startMockServer';

const { KEYUTIL, KJUR } = jsrsasign;

export const APP_STORE_HOST = 'api.storekit.apple.com';
const SANDBOX_HOST = 'api.storekit-sandbox.apple.com';
const ISSUER_ID = 'test-issuer';

interface MockSubscription {
  originalTransactionId?: string;
  environment?: string;
  status?: number;
  /** Overrides of `JWSTransactionDecodedPayload`. */
  transaction?: object;
  /** Overrides of `JWSRenewalInfoDecodedPayload`. */
  renewal?: object;
}

/** Serves "Get All Subscription Statuses" of the App Store Server API. */
export async function startMockAppStore() {
  const apiKey = KEYUTIL.generateKeypair('EC', 'secp256r1');
  const { rootCertificate, signPayload } = createSigningChain();
  const statusResponses = new Map<string, object>();

  const router = Router().get('/:host/inApps/v1/subscriptions/:transactionId', (request, response) => {
    const token = request.get('Authorization')!.replace('Bearer ', '');
    const expectedClaims = { alg: ['ES256'], iss: [ISSUER_ID], aud: ['appstoreconnect-v1'] };
    const statusResponse = statusResponses.get(`${request.params.host}/${request.params.transactionId}`);
    if (!KJUR.jws.JWS.verifyJWT(token, apiKey.pubKeyObj, expectedClaims)) response.sendStatus(401);
    else if (statusResponse) response.json(statusResponse);
    else response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
  });
  const { writeCredentialFile, ...server } = await startMockServer(router);

  /** Stores a subscription, by default a paid month from `TEST_NOW`. Returns what the phone would submit. */
  function putSubscription({
    originalTransactionId = String(randomInt(2 ** 47)),
    environment = 'Production',
    status = 1,
    transaction,
    renewal,
  }: MockSubscription = {}) {
    const sharedFields = {
      originalTransactionId,
      environment,
      productId: PRODUCT_ID,
      signedDate: TEST_NOW.getTime(),
    };
    const signedTransactionInfo = signPayload({
      ...sharedFields,
      transactionId: String(randomInt(2 ** 47)),
      bundleId: BUNDLE_ID,
      type: 'Auto-Renewable Subscription',
      purchaseDate: TEST_NOW.getTime(),
      expiresDate: addHours(TEST_NOW, 30 * 24).getTime(),
      ...transaction,
    });
    const signedRenewalInfo = signPayload({ ...sharedFields, autoRenewStatus: 1, ...renewal });
    const lastTransactions = [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }];
    const host = environment === 'Sandbox' ? SANDBOX_HOST : APP_STORE_HOST;
    statusResponses.set(`${host}/${originalTransactionId}`, {
      environment,
      bundleId: BUNDLE_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
    });
    return { store: 'apple', purchaseToken: signedTransactionInfo } as const;
  }

  const environment = {
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'TESTKEY123',
    APP_STORE_APP_APPLE_ID: '1234567890',
    APP_STORE_PRIVATE_KEY_FILE: await writeCredentialFile(
      'key.p8',
      KEYUTIL.getPEM(apiKey.prvKeyObj, 'PKCS8PRV'),
    ),
    APP_STORE_ROOT_CERTIFICATE_FILE: await writeCredentialFile('root.cer', rootCertificate),
  };
  return { ...server, environment, putSubscription };
}
