import { createHmac, timingSafeEqual } from 'node:crypto';

/** 128 bits, in hexadecimal. */
const SIGNATURE_LENGTH = 32;

/** The purpose comes first, so that a signature for one kind of URL is invalid for another. */
type SignedFields = readonly [purpose: 'speech' | 'narration', ...values: string[]];

export function createSignature(serverSecret: string, fields: SignedFields): string {
  return createHmac('sha256', serverSecret)
    .update(JSON.stringify(fields))
    .digest('hex')
    .slice(0, SIGNATURE_LENGTH);
}

export function isValidSignature(serverSecret: string, fields: SignedFields, signature: string): boolean {
  const expected = Buffer.from(createSignature(serverSecret, fields));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
