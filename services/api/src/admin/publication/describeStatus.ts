import { daysInWeek } from 'date-fns/constants';
import { isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { courses, lessons } from '../../db/schema/catalog';
import { dailyReads, type WeekRow } from '../../db/schema/dailyRead';
import { listLessonSummaries } from '../../modules/catalog/queries';
import { addCalendarDays, getCalendarDate, getWeekStart } from '../../modules/dailyRead/calendar';
import { listWeeks } from '../../modules/dailyRead/queries';

function listScheduleWarnings(weeks: WeekRow[], thisMonday: string): string[] {
  const mondays = { 'this week': thisMonday, 'next week': addCalendarDays(thisMonday, daysInWeek) };
  return Object.entries(mondays)
    .filter(([, monday]) => !weeks.some((week) => week.weekStart === monday))
    .map(([name, monday]) => `Warning: no Daily Read is scheduled for ${name} (${monday}).`);
}

async function listNarrationWarnings(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: lessons.id })
    .from(lessons)
    .where(isNull(lessons.narration))
    .unionAll(database.select({ id: dailyReads.id }).from(dailyReads).where(isNull(dailyReads.narration)));
  if (rows.length === 0) return [];
  return [`Warning: no narration for ${rows.map(({ id }) => id).join(', ')}. Run publish to add it.`];
}

/** Returns the lines of `show-status`: what is published, the Daily Read schedule, and warnings. */
export async function describeStatus(database: Database, now: Date): Promise<string[]> {
  const lessonRows = await listLessonSummaries(database);
  const weeks = await listWeeks(database);
  const thisMonday = getWeekStart(getCalendarDate(now));
  return [
    `Courses: ${await database.$count(courses)}`,
    `Lessons: ${lessonRows.length} (${lessonRows.filter(({ free }) => free).length} free)`,
    `Daily Read weeks: ${weeks.length}`,
    ...weeks.map(
      ({ weekStart, id }) => `  ${weekStart} ${id}${weekStart === thisMonday ? ' (this week)' : ''}`,
    ),
    ...listScheduleWarnings(weeks, thisMonday),
    ...(await listNarrationWarnings(database)),
  ];
}
