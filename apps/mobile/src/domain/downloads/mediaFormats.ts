const MP4_BOX_HEADER_LENGTH = 8;

function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** An MP4 file is a series of boxes that each start with their length, so a truncated one ends inside a box. */
export function isCompleteMp4(bytes: Uint8Array): boolean {
  if (readFourCharacterCode(bytes, 4) !== 'ftyp') return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  while (offset + MP4_BOX_HEADER_LENGTH <= bytes.length) {
    const boxLength = view.getUint32(offset);
    if (boxLength < MP4_BOX_HEADER_LENGTH) return false;
    offset += boxLength;
  }
  return offset === bytes.length;
}

export function isWebp(bytes: Uint8Array): boolean {
  return readFourCharacterCode(bytes, 0) === 'RIFF' && readFourCharacterCode(bytes, 8) === 'WEBP';
}
