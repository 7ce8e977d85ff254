import type { WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '@/components/common';
import { type Rating, scheduleCard } from '@/domain/review/scheduleCard';
import { useNow } from '@/hooks/useDevice';
import { createStylesHook, RADII } from '@/theme';
import { RATING_HEIGHT } from './styles';

/** Four buttons share one row, so their text shrinks instead of wrapping. */
const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.5 };

interface RatingButtonProps {
  card: WordCard;
  rating: Rating;
  onPress(): void;
}

/** A rating, with the interval that it would give `card`. */
export function RatingButton({ card, rating, onPress }: RatingButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const name = t(`review.ratings.${rating}`);
  const interval = t('review.interval', { count: scheduleCard(card, rating, now).intervalDays });
  const isPrimary = rating === 'good';
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={t('review.ratingLabel', { rating: name, interval })}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primaryButton]}
    >
      <AppText variant="button" color={color} {...TEXT_PROPS}>
        {name}
      </AppText>
      <AppText variant="caption" color={color} {...TEXT_PROPS}>
        {interval}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: RATING_HEIGHT,
    padding: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.primaryContainer,
  },
  primaryButton: { backgroundColor: colors.primary },
}));
