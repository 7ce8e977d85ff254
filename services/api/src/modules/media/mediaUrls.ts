import { millisecondsInHour } from 'date-fns/constants';
import { createSignature, isValidSignature } from './signature';

const MIN_LIFETIME_HOURS = 2;

export function createCoverUrl(coverFile: string): string {
  return `/media/covers/${coverFile}`;
}

/** Returns a whole hour, so that requests in the same hour share one URL and one cached response. */
export function getAudioExpiry(now: Date): Date {
  return new Date((Math.ceil(now.getTime() / millisecondsInHour) + MIN_LIFETIME_HOURS) * millisecondsInHour);
}

/** Returns the unsigned URL, which serves the audio of free lessons and Daily Reads alone. */
export function createAudioUrl(audioFile: string): string {
  return `/media/narration/${audioFile}`;
}

export function createSignedAudioUrl(serverSecret: string, audioFile: string, expiresAt: Date): string {
  const expires = String(expiresAt.getTime());
  const signature = createSignature(serverSecret, ['narration', audioFile, expires]);
  return `${createAudioUrl(audioFile)}?expires=${expires}&signature=${signature}`;
}

export function isSignedAudioUrlValid(
  serverSecret: string,
  { audioFile, expires, signature }: { audioFile: string; expires: string; signature: string },
  now: Date,
): boolean {
  return (
    isValidSignature(serverSecret, ['narration', audioFile, expires], signature) &&
    now.getTime() < Number(expires)
  );
}
