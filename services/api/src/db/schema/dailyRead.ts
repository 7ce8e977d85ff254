import type { DailyRead } from '@mynah/shared';
import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { narratedTextColumns } from './catalog';

export const dailyReadWeeks = pgTable('daily_read_weeks', {
  id: text().primaryKey(),
  weekStart: date().notNull(),
  question: text().notNull(),
  coverFile: text().notNull(),
});
export type WeekRow = typeof dailyReadWeeks.$inferSelect;

export const dailyReads = pgTable(
  'daily_reads',
  {
    id: text().primaryKey(),
    weekId: text()
      .notNull()
      .references(() => dailyReadWeeks.id, { onDelete: 'cascade' }),
    dayIdx: integer().notNull(),
    perspective: text().$type<DailyRead['perspective']>().notNull(),
    keyPhrases: text().array().notNull(),
    ...narratedTextColumns,
  },
  (table) => [index('daily_reads_week_id_index').on(table.weekId)],
);
export type DailyReadRow = typeof dailyReads.$inferSelect;
