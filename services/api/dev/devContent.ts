import { fileURLToPath } from 'node:url';
import { format } from 'date-fns/format';
import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays, getWeekStart } from '../src/modules/dailyRead/calendar';

const PAST_WEEK_COUNT = 2;

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

/** Returns the Monday from which two Daily Read weeks lie in the past, and the third is current locally. */
export function getDevFirstMonday(now: Date): string {
  return addCalendarDays(getWeekStart(format(now, 'yyyy-MM-dd')), -PAST_WEEK_COUNT * daysInWeek);
}
