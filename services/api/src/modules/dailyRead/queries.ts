import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type DailyReadRow, dailyReads, dailyReadWeeks, type WeekRow } from '../../db/schema/dailyRead';

export function listWeeks(database: Database): Promise<WeekRow[]> {
  return database.select().from(dailyReadWeeks).orderBy(dailyReadWeeks.weekStart).execute();
}

export function listDailyReads(database: Database, weekId: string): Promise<DailyReadRow[]> {
  return database.select().from(dailyReads).where(eq(dailyReads.weekId, weekId)).orderBy(dailyReads.dayIdx);
}
