import { SIGN_IN_CODE_LENGTH } from '@mynah/shared';

const UNBROKEN_CODE_PATTERN = new RegExp(`(?<!\\d)\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

function extractDigits(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return UNBROKEN_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '');
}

/** Returns the digits of the code field after an edit. A whole pasted code replaces `previousDigits`. */
export function parseCodeInput(text: string, previousDigits: string): string {
  const appendedDigits = text.startsWith(previousDigits)
    ? extractDigits(text.slice(previousDigits.length))
    : '';
  if (appendedDigits.length === SIGN_IN_CODE_LENGTH) return appendedDigits;
  return extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
}
