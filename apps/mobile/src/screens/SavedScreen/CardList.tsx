import type { Card } from '@mynah/shared';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common';
import { CardRow } from '@/components/saved/CardRow';
import { type CardSection, groupSavedCards } from '@/domain/saved/groupSavedCards';
import { useNow } from '@/hooks/useDevice';
import { GUTTER } from '@/theme';
import { styles } from './styles';

function SectionRow({ section }: { section: CardSection }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.sectionHeader}>
      <AppText role="heading" variant="section">
        {t(`saved.sections.${section.name}`)}
      </AppText>
      <AppText color="textSecondary">{section.cards.length.toLocaleString(i18n.language)}</AppText>
    </View>
  );
}

function renderItem({ item }: { item: Card | CardSection }): ReactElement {
  return item.type === 'section' ? <SectionRow section={item} /> : <CardRow card={item} />;
}

/** Memoized, so that a keystroke in the search field does not sort the cards again. */
export const CardList = memo(function CardList({ cards }: { cards: readonly Card[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const items = groupSavedCards(cards, useNow()).flatMap((section) => [section, ...section.cards]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'section' ? item.name : item.id)}
      getItemType={(item) => item.type}
      // With it, a card that Undo puts back at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + insets.bottom }}
    />
  );
});
