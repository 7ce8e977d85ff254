import { X509Certificate } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment as AppleEnvironment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { Response as NodeFetchResponse } from 'node-fetch';
import { z } from 'zod';
import { createFileSchema, STORE_TIMEOUT_MS, type StoreSettings, validatePrivateKey } from './storeClient';

export const appStoreConfigSchema = z.object({
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_APP_APPLE_ID: z.string().regex(/^\d+$/).transform(Number),
  APP_STORE_PRIVATE_KEY_FILE: createFileSchema('a private key', (pem) => validatePrivateKey(pem.toString())),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'a certificate',
    (content) => new X509Certificate(content).raw,
  ),
});

/** The library's other environments, Xcode and LocalTesting, skip signature verification. */
export const storeEnvironmentSchema = z.literal([AppleEnvironment.PRODUCTION, AppleEnvironment.SANDBOX]);

const ORIGIN_BY_ENVIRONMENT = {
  [AppleEnvironment.PRODUCTION]: 'https://api.storekit.apple.com',
  [AppleEnvironment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** A signature alone grants nothing, since the status comes from Apple's API. OCSP would only add outages. */
const IS_OCSP_ENABLED = false;

interface AppStoreConnection {
  apiClient: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

export function connectAppStore(
  config: z.infer<typeof appStoreConfigSchema>,
  { bundleId, fetchImplementation }: StoreSettings,
  storeEnvironment: z.infer<typeof storeEnvironmentSchema>,
): AppStoreConnection {
  /** The library's own requests have no timeout. */
  class ApiClientWithTimeout extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ): Promise<NodeFetchResponse> {
      const url = `${ORIGIN_BY_ENVIRONMENT[storeEnvironment]}${path}?${query}`;
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const response = await fetchImplementation(url, { method, body, headers, signal });
      return new NodeFetchResponse(await response.text(), { status: response.status });
    }
  }

  return {
    apiClient: new ApiClientWithTimeout(
      config.APP_STORE_PRIVATE_KEY_FILE,
      config.APP_STORE_KEY_ID,
      config.APP_STORE_ISSUER_ID,
      bundleId,
      storeEnvironment,
    ),
    verifier: new SignedDataVerifier(
      [config.APP_STORE_ROOT_CERTIFICATE_FILE],
      IS_OCSP_ENABLED,
      storeEnvironment,
      bundleId,
      config.APP_STORE_APP_APPLE_ID,
    ),
  };
}
