import stringify from 'fast-json-stable-stringify';

/**
 * Returns the version of a record with the newest `updatedAt`. A tie is broken by content,
 * so the app and the API select the same version in either argument order.
 */
export function selectNewest<T extends { updatedAt: string }>(first: T, second: T): T {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? first : second;
  return stringify(first) >= stringify(second) ? first : second;
}
