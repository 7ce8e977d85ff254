import type { ReportRequest } from '@mynah/shared';
import { z } from 'zod';
import type { ApiClient } from './apiClient';

export async function sendReport(api: ApiClient, report: ReportRequest): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/reports',
    data: report,
    schema: z.literal('').nullish(),
    requires: 'installation',
  });
}
