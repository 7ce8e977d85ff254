import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { findNextDueCard } from '@/domain/review/findNextDueCard';
import { countDueCards } from '@/domain/review/isCardDue';
import { useCards } from '@/hooks/useCards';
import { useNow } from '@/hooks/useDevice';
import { useFormatDate } from '@/hooks/useFormatDate';

interface NextReview {
  hasCards: boolean;
  /** Cards that were skipped, or that fell due after the session started. */
  dueCount: number;
  /** The sentence that says what is due next. */
  message: string;
}

export function useNextReview(): NextReview {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const cards = useCards();
  const now = useNow();
  const dueCount = countDueCards(cards, now);

  function getMessage(): string {
    if (dueCount > 0) return t('review.next.now', { count: dueCount });
    const nextCard = findNextDueCard(cards);
    if (!nextCard) return t('review.next.none');
    const dueDate = new Date(nextCard.due);
    const dayCount = differenceInCalendarDays(dueDate, now);
    if (dayCount === 0) return t('review.next.today', { time: formatDate(dueDate, 'time') });
    if (dayCount === 1) return t('review.next.tomorrow');
    return t('review.next.date', {
      date: formatDate(dueDate, isSameYear(dueDate, now) ? 'weekdayAndDay' : 'dayAndYear'),
    });
  }

  return { hasCards: cards.length > 0, dueCount, message: getMessage() };
}
