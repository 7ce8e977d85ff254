import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { lessons } from '../../db/schema/catalog';
import { dailyReads } from '../../db/schema/dailyRead';

/** Returns the narration files of free lessons and Daily Reads. */
export async function listFreeAudioFiles(database: Database): Promise<Set<string>> {
  const columns = { audioFile: sql<string>`narration->>'audioFile'` };
  const rows = await database
    .select(columns)
    .from(lessons)
    .where(eq(lessons.free, true))
    .union(database.select(columns).from(dailyReads));
  return new Set(rows.map((row) => row.audioFile));
}
