import { Router } from 'express';
import type { CoreDependencies } from '../../dependencies';

export function createHealthRouter({ database }: CoreDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await database.$client.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
