/** Returns the `updatedAt` for an edit. It exceeds the previous one even if the clock was set back. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}

/** Orders two timestamps, earliest first. They are normalized, so string order is time order. */
export function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
