import { expect, it, vi } from 'vitest';
import { createReceiptValidator } from './createReceiptValidator';

it.each(['apple', 'google'] as const)('refuses a purchase when %s has no credentials', async (store) => {
  const validation = createReceiptValidator({}, vi.fn()).validatePurchase({
    store,
    purchaseToken: 'fake:active:0',
  });

  await expect(validation).rejects.toMatchObject({
    code: 'store_unavailable',
    message: `The server has no credentials for store "${store}"`,
  });
});

it('names the missing variables of a partial App Store configuration', () => {
  expect(() => createReceiptValidator({ APP_STORE_KEY_ID: 'KEY' })).toThrow(
    /APP_STORE_ISSUER_ID: Required.*APP_STORE_ROOT_CERTIFICATE_FILE: Required/,
  );
});

it.each([
  'APP_STORE_PRIVATE_KEY_FILE',
  'APP_STORE_ROOT_CERTIFICATE_FILE',
  'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE',
])('refuses a %s with other content', (variableName) => {
  expect(() => createReceiptValidator({ [variableName]: import.meta.filename })).toThrow(
    `${variableName}: Cannot read "${import.meta.filename}"`,
  );
});
