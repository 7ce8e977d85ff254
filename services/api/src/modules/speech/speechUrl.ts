import { createSignature, isValidSignature } from '../media/signature';
import type { SpeechText } from './types';

/** Returns a stable URL whose audio speaks `text`. Its signature limits synthesis to texts that the API chose. */
export function createSpeechUrl(serverSecret: string, text: string, spokenText?: string): string {
  const encodedText = Buffer.from(JSON.stringify({ text, spokenText } satisfies SpeechText)).toString(
    'base64url',
  );
  // The text is in the query string, which is never logged.
  return `/speech/${createSignature(serverSecret, ['speech', encodedText])}.m4a?text=${encodedText}`;
}

/** Returns the text of a speech URL, or null if `signature` does not match it. */
export function decodeSpeechText(
  serverSecret: string,
  encodedText: string,
  signature: string,
): SpeechText | null {
  if (!isValidSignature(serverSecret, ['speech', encodedText], signature)) return null;
  return JSON.parse(Buffer.from(encodedText, 'base64url').toString()) as SpeechText;
}
