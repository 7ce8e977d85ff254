import type { Transaction } from '../../db/database';
import { type CourseRow, courses, type LessonRow, lessons } from '../../db/schema/catalog';
import { type DailyReadRow, dailyReads, dailyReadWeeks, type WeekRow } from '../../db/schema/dailyRead';
import { incrementContentVersion } from '../../modules/catalog/contentCache';
import { findChanges } from './findChanges';

interface CatalogRows {
  courses: CourseRow[];
  lessons: LessonRow[];
  weeks: WeekRow[];
  articles: DailyReadRow[];
}

export async function selectCatalogRows(transaction: Transaction): Promise<CatalogRows> {
  return {
    courses: await transaction.select().from(courses),
    lessons: await transaction.select().from(lessons),
    weeks: await transaction.select().from(dailyReadWeeks),
    articles: await transaction.select().from(dailyReads),
  };
}

/** Writes the rows that differ from the published ones, unless `isDryRun`. Returns a line for each. */
export async function writeCatalog(
  transaction: Transaction,
  rows: CatalogRows,
  publishedRows: CatalogRows,
  isDryRun: boolean,
): Promise<string[]> {
  const changesByTable = [
    { table: courses, changes: findChanges('course', rows.courses, publishedRows.courses) },
    { table: lessons, changes: findChanges('lesson', rows.lessons, publishedRows.lessons) },
    { table: dailyReadWeeks, changes: findChanges('week', rows.weeks, publishedRows.weeks) },
    { table: dailyReads, changes: findChanges('article', rows.articles, publishedRows.articles) },
  ];
  const writes = changesByTable.flatMap(({ table, changes }) =>
    changes.map((change) => ({ table, ...change })),
  );
  if (!isDryRun && writes.length > 0) {
    await incrementContentVersion(transaction);
    for (const { table, row } of writes) {
      await transaction.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row });
    }
  }
  return writes.map(({ description }) => description);
}

/** Returns the ids of the published courses, lessons and weeks that `rows` lack. */
export function listIdsWithoutFile(rows: CatalogRows, publishedRows: CatalogRows): string[] {
  const listIds = ({ courses, lessons, weeks }: CatalogRows): string[] =>
    [...courses, ...lessons, ...weeks].map(({ id }) => id);
  const ids = new Set(listIds(rows));
  return listIds(publishedRows).filter((id) => !ids.has(id));
}
