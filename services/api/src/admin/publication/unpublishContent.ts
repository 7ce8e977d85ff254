import { inArray } from 'drizzle-orm';
import { type Database, runTransaction } from '../../db/database';
import { courses, lessons } from '../../db/schema/catalog';
import { dailyReadWeeks } from '../../db/schema/dailyRead';
import { OperatorError } from '../../errors';
import { incrementContentVersion } from '../../modules/catalog/contentCache';

/** Lessons come first, so that naming a course and one of its lessons finds both. */
const TABLES_BY_KIND = { lesson: lessons, course: courses, week: dailyReadWeeks };

/** Removes lessons, courses with their lessons, and weeks: all of `ids` or none. Returns a line for each. */
export function unpublishContent(database: Database, ids: string[]): Promise<string[]> {
  return runTransaction(database, async (transaction) => {
    await incrementContentVersion(transaction);
    const removedItems: { kind: string; id: string }[] = [];
    for (const [kind, table] of Object.entries(TABLES_BY_KIND)) {
      const rows = await transaction.delete(table).where(inArray(table.id, ids)).returning({ id: table.id });
      removedItems.push(...rows.map(({ id }) => ({ kind, id })));
    }

    const unknownIds = ids.filter((id) => !removedItems.some((item) => item.id === id));
    if (unknownIds.length > 0) {
      throw new OperatorError(
        `Not a published lesson, course or week: ${unknownIds.join(', ')}. Nothing was changed.`,
      );
    }
    return removedItems.map(({ kind, id }) => `remove ${kind} ${id}`);
  });
}
