import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Entitlement } from '@mynah/shared';
import { z } from 'zod';
import { ApiError } from '../../errors';

export const STORE_TIMEOUT_MS = 8000;

export interface StoreSettings {
  /** The iOS bundle id and the Android package name. */
  bundleId: string;
  productId: string;
  fetchImplementation: typeof fetch;
}

/** A method throws an `ApiError` when the store refuses the purchase. Any other error is an outage. */
export interface StoreClient {
  getSubscriptionId(purchaseToken: string): Promise<string>;
  fetchEntitlement(storeSubscriptionId: string): Promise<Entitlement>;
}

export function requireProduct(productId: string | undefined, settings: StoreSettings): void {
  if (productId !== settings.productId) {
    throw new ApiError('purchase_invalid', `productId ("${productId}") must be "${settings.productId}"`);
  }
}

/** Returns `pem`. Throws if it is not a private key. */
export function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

/** Returns the schema of a variable that names a file. Its output is the file's parsed content. */
export function createFileSchema<T>(description: string, parseContent: (content: Buffer) => T): z.ZodType<T> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      // The parser's own message could quote a secret from the file.
      context.addIssue(`Cannot read "${filePath}" as ${description}`);
      return z.NEVER;
    }
  });
}
