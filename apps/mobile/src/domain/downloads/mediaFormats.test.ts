import { isCompleteMp4, isWebp } from './mediaFormats';

const MP4_BYTES = Buffer.from('\0\0\0\x0cftypM4A \0\0\0\x10mdat12345678', 'latin1');

it('accepts an MP4 file that ends with its last box', () => {
  expect(isCompleteMp4(MP4_BYTES)).toBe(true);
});

it.each([0, 8, 15, 27])('rejects an MP4 file cut off after %i bytes', (byteCount) => {
  expect(isCompleteMp4(MP4_BYTES.subarray(0, byteCount))).toBe(false);
});

it('rejects an MP4 file whose remainder is zeros', () => {
  expect(isCompleteMp4(Buffer.concat([MP4_BYTES.subarray(0, 12), Buffer.alloc(16)]))).toBe(false);
});

it.each([
  ['RIFF0000WEBPVP8 ', true],
  ['RIFF0000WAVEfmt ', false],
])('tells whether %s starts a WebP file', (content, expected) => {
  expect(isWebp(Buffer.from(content))).toBe(expected);
});
