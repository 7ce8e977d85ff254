import { z } from 'zod';
import { createTestServices } from '@test/createTestServices';
import { buildErrorBody } from '@test/fakes/mockApi';
import { createApiClient } from './apiClient';

const REQUEST = { url: '/resource', schema: z.object({ value: z.number() }) };

function setUpClient(token: string | null = null) {
  const services = createTestServices();
  services.tokenStore.token = token;
  return { ...services, api: createApiClient(services) };
}

it('rejects with the API’s error code', async () => {
  const { api, mockApi } = setUpClient();
  mockApi.onGet('/resource').reply(403, buildErrorBody('access_required'));

  await expect(api.request(REQUEST)).rejects.toMatchObject({ code: 'access_required' });
});

it('treats a captive portal’s page as unreachable', async () => {
  const { api, mockApi } = setUpClient();
  mockApi.onGet('/resource').reply(200, '<html>Log in</html>');

  await expect(api.request(REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
});

it('registers one installation for concurrent requests', async () => {
  const { api, mockApi } = setUpClient();
  mockApi.onGet('/resource').reply(200, { value: 1 });
  const request = { ...REQUEST, requires: 'installation' } as const;

  await Promise.all([api.request(request), api.request(request)]);

  expect(mockApi.history.post).toHaveLength(1);
});

it('replaces a revoked token and repeats the request', async () => {
  const { api, mockApi } = setUpClient('revoked');
  mockApi
    .onGet('/resource')
    .reply(({ headers }) =>
      headers?.Authorization === 'Bearer installation-token'
        ? [200, { value: 1 }]
        : [401, buildErrorBody('unauthorized')],
    );

  await expect(api.request({ ...REQUEST, requires: 'installation' })).resolves.toEqual({ value: 1 });
});

it('keeps the token after a proxy’s 401', async () => {
  const { api, mockApi, tokenStore } = setUpClient('valid');
  mockApi.onGet('/resource').reply(401, 'Proxy login required');

  await expect(api.request(REQUEST)).rejects.toThrow();

  expect(tokenStore.token).toBe('valid');
});
