import type { Reading } from './Reading';

/** Longer than any lesson at the lowest rate, so that a URL cannot expire while it streams. */
const EXPIRY_MARGIN_MS = 20 * 60_000;

/** Tells an API-relative URL from a local file's URI. */
export function isRemoteUrl(url: string): boolean {
  return url.startsWith('/');
}

export function isAudioUrlExpiring({ audioExpiresAt }: Reading, now: Date): boolean {
  return !!audioExpiresAt && Date.parse(audioExpiresAt) - now.getTime() < EXPIRY_MARGIN_MS;
}
