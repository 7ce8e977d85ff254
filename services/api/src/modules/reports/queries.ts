import type { ReportRequest } from '@mynah/shared';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { reports } from '../../db/schema/reports';

export type Report = typeof reports.$inferSelect;

export interface ReportFilter {
  kind?: Report['kind'];
  limit: number;
}

export async function insertReport(
  database: Database,
  report: ReportRequest,
  createdAt: Date,
): Promise<void> {
  await database.insert(reports).values({ ...report, createdAt });
}

/** Returns the newest reports first. */
export function listReports(database: Database, { kind, limit }: ReportFilter): Promise<Report[]> {
  return database
    .select()
    .from(reports)
    .where(kind && eq(reports.kind, kind))
    .orderBy(desc(reports.id))
    .limit(limit);
}
