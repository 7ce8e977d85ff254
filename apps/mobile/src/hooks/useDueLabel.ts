import type { Card } from '@mynah/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { isCardDue } from '@/domain/review/isCardDue';
import { useNow } from './useDevice';
import { useFormatDate } from './useFormatDate';

/** Returns the text that says when `card` is next due. */
export function useDueLabel(card: Card): string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  if (card.state === 'fixed') return t('saved.due.fixed');
  if (isCardDue(card, now)) return t('saved.due.now');

  const dueDate = new Date(card.due);
  const dayCount = differenceInCalendarDays(dueDate, now);
  if (dayCount === 0) return t('saved.due.today', { time: formatDate(dueDate, 'time') });
  if (dayCount === 1) return t('saved.due.tomorrow');
  return t('saved.due.date', { date: formatDate(dueDate, isSameYear(dueDate, now) ? 'day' : 'dayAndYear') });
}
