import { type ApiErrorCode, NO_ENTITLEMENT, normalizeHeadword } from '@mynah/shared';
import type { AxiosInstance } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { COURSES, ENTRIES, LESSONS } from '../fixtures';

/** The first bytes of each format, as Latin-1 text. */
const MP4_CONTENT = '\0\0\0\x1cftypM4A \0\0\x02\0M4A isomiso2';
const WEBP_CONTENT = 'RIFF\x24\0\0\0WEBPVP8 ';

export function buildErrorBody(code: ApiErrorCode) {
  return { error: { code, message: code } };
}

/** Serves the fixtures. A test adds or replaces a route, as in `mockApi.onGet('/courses').networkError()`. */
export function createMockApi(httpClient: AxiosInstance) {
  const mockApi = new MockAdapter(httpClient);
  mockApi.onPost('/installations').reply(200, { token: 'installation-token' });
  mockApi.onGet('/entitlement').reply(200, NO_ENTITLEMENT);
  mockApi.onGet('/courses').reply(200, { courses: COURSES });
  LESSONS.forEach((lesson) => mockApi.onGet(`/lessons/${lesson.id}`).reply(200, lesson));
  mockApi.onGet('/daily-read/current').reply(404, buildErrorBody('not_found'));
  mockApi.onGet(/\.m4a/).reply(200, MP4_CONTENT);
  mockApi.onGet(/\.webp/).reply(200, WEBP_CONTENT);

  mockApi.onGet('/dictionary').reply(({ params }) => {
    const query = normalizeHeadword(params.q);
    const entries = ENTRIES.filter((entry) => entry.headword === query || entry.forms.includes(query));
    return [200, { entries, suggestions: [] }];
  });
  mockApi.onGet('/dictionary/completions').reply(({ params }) => {
    return [
      200,
      { entries: ENTRIES.filter((entry) => entry.headword.startsWith(normalizeHeadword(params.q))) },
    ];
  });
  mockApi.onPost('/dictionary/lookup').reply(({ data }) => {
    const { headwords } = JSON.parse(data);
    return [200, { entries: ENTRIES.filter((entry) => headwords.includes(entry.headword)) }];
  });
  return mockApi;
}
