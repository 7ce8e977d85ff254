import fc from 'fast-check';

/** Fragments that PostgreSQL, URL decoding, file paths, regular expressions or object look-ups treat specially. */
const SPECIAL_FRAGMENTS = [
  '\0',
  '\ud800',
  '\ufeff',
  '\u200b',
  '\r\n',
  ' ',
  ...`' " \\ % %00 %ff . .. / * ( [ { $1 - __proto__ constructor`.split(' '),
];

export const textArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_FRAGMENTS),
  fc.string({ unit: fc.constantFrom(...SPECIAL_FRAGMENTS, 'time', 'I go ') }),
  fc.string({ unit: 'binary' }),
);

/** Longer than any field allows, and within the limit of a request body. */
export const oversizedTextArbitrary = fc
  .tuple(fc.constantFrom('a', 'a.', '1', 'é'), fc.integer({ min: 20_001, max: 30_000 }))
  .map(([unit, length]) => ''.padEnd(length, unit));

export const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  oversizedTextArbitrary,
  fc.array(textArbitrary, { minLength: 4 }),
  fc.constantFrom(-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE),
  fc.constantFrom('0000-01-01', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Percent-encoded text, or percent-encoded bytes that are rarely valid UTF-8. */
export const urlComponentArbitrary = fc
  .oneof(
    textArbitrary.map((text) => Buffer.from(text)),
    fc.uint8Array(),
    fc.constant(Buffer.alloc(1000, 'a')),
  )
  .map((bytes) => Buffer.from(bytes).toString('hex').replace(/../g, '%$&'));

export const headerValueArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom(
    'gzip',
    'br',
    '*',
    'Bearer ',
    'bytes=9-1',
    'bytes=99999999-',
    'multipart/form-data',
    'application/json; charset=utf-7',
    'application/json; charset=latin1',
  ),
);

/** Returns `record` with one of its fields replaced by a value of `arbitrary`. */
export function replaceOneField(record: object, arbitrary: fc.Arbitrary<unknown>) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(record)), arbitrary)
    .map(([field, value]) => ({ ...record, [field]: value }));
}
