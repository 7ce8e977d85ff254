import type { ReportRequest } from '@mynah/shared';
import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The only learner answers that the API stores, so no column links a report to its sender. */
export const reports = pgTable('reports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text().$type<ReportRequest['kind']>().notNull(),
  input: text().notNull(),
  output: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
