import { buildEntry } from './builders';
import type { TestServices } from './createTestServices';

/** Makes the API know every headword. */
export function serveEveryEntry({ mockApi }: TestServices) {
  mockApi.onPost('/dictionary/lookup').reply(({ data }) => {
    const headwords: string[] = JSON.parse(data).headwords;
    return [200, { entries: headwords.map((headword) => buildEntry(headword)) }];
  });
}

/** Returns the headwords of each batch look-up that reached the API. */
export function listLookupBatches({ mockApi }: TestServices): string[][] {
  return mockApi.history.post
    .filter(({ url }) => url === '/dictionary/lookup')
    .map(({ data }) => JSON.parse(data).headwords);
}
