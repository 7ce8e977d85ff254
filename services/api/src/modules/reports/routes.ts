import { reportRequestSchema } from '@mynah/shared';
import { Router } from 'express';
import type { CoreDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { createDailyLimiter } from '../generation/quotas';
import { insertReport } from './queries';

const DAILY_REPORT_LIMIT = 20;

export function createReportsRouter(dependencies: CoreDependencies): Router {
  const limitReports = createDailyLimiter(dependencies, { name: 'reports', limit: DAILY_REPORT_LIMIT });

  return Router().post('/reports', limitReports, async (request, response) => {
    const report = parseRequest(reportRequestSchema, request.body);
    await insertReport(dependencies.database, report, dependencies.clock.getNow());
    response.status(204).end();
  });
}
