import type { Card } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon } from '@/components/common';
import { FittedWord } from '@/components/game/FittedWord';
import { findNextDueCard } from '@/domain/review/findNextDueCard';
import { isCardDue } from '@/domain/review/isCardDue';
import { useNow } from '@/hooks/useDevice';
import { NothingDue } from './NothingDue';
import { useStyles } from './styles';

const CARD_TYPES = ['word', 'mistake'] as const;
const NO_BREAK_SPACE = '\u00a0';

export function ReviewHero({ cards }: { cards: readonly Card[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const dueCards = cards.filter((card) => isCardDue(card, now));
  const nextCard = findNextDueCard(cards);
  if (dueCards.length === 0) return <NothingDue nextCard={nextCard} />;

  const countLabels = CARD_TYPES.flatMap((type) => {
    const count = dueCards.filter((card) => card.type === type).length;
    return count > 0 ? t(`practice.due.${type}`, { count }).replaceAll(' ', NO_BREAK_SPACE) : [];
  });
  return (
    <View style={[styles.hero, styles.dueHero]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" color="onPrimary">
          {t('practice.due.title', { count: dueCards.length })}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {countLabels.join(' · ')}
        </AppText>
        <Button
          label={t('practice.due.start')}
          variant="card"
          onPress={() => navigation.navigate('Review')}
          style={styles.heroButton}
        />
      </View>
      <View aria-hidden style={styles.deck}>
        <View style={[styles.deckCard, styles.backCard]} />
        <View style={[styles.deckCard, styles.frontCard]}>
          {nextCard?.type === 'word' ? (
            <FittedWord text={nextCard.headword} color="imageInk" />
          ) : (
            <Icon name="spellcheck" size={36} color="imageInk" />
          )}
        </View>
      </View>
    </View>
  );
}
