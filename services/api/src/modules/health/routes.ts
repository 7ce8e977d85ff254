import { Router } from 'express';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';

export function createHealthRouter({ database }: CoreDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await database.$client.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('service_unavailable', 'The database does not answer', { cause });
    });
    response.json({ status: 'ok' });
  });
}
