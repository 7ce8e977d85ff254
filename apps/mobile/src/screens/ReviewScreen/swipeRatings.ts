import type { Rating } from '@/domain/review/scheduleCard';

export type SwipeDirection = 'left' | 'right';

export const SWIPE_RATINGS: Record<SwipeDirection, Rating> = { left: 'again', right: 'good' };

export const EXIT_DIRECTIONS: Record<Rating, SwipeDirection> = {
  again: 'left',
  hard: 'left',
  good: 'right',
  easy: 'right',
};
