/** Orders two timestamps, earliest first. They are normalized, so string order is time order. */
export function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
