import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { isWeekOver } from '@/domain/dailyRead/calendar';
import { useFormatDate } from './useFormatDate';
import { useToday } from './useToday';

/** Returns a function that labels a Daily Read week: "This week’s question", or a past week's real date. */
export function useDescribeWeek(): (weekStart: string) => string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();
  return (weekStart) => {
    if (!isWeekOver(weekStart, today)) return t('daily.thisWeek');
    const monday = parseISO(weekStart);
    return t('daily.weekOf', {
      date: formatDate(monday, isSameYear(monday, parseISO(today)) ? 'day' : 'dayAndYear'),
    });
  };
}
