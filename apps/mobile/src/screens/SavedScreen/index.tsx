import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar, Button, Header, Screen, SegmentedControl } from '@/components/common';
import { SearchField } from '@/components/word/SearchField';
import type { ScreenProps } from '@/navigation/routes';
import { CardList } from './CardList';
import { EmptyState } from './EmptyState';
import { styles } from './styles';
import { useSavedCards } from './useSavedCards';

const CARD_TYPES = ['word', 'mistake'] as const;

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation();
  const { query, cardType, matchesByType, dueCount, ...saved } = useSavedCards();
  const cards = matchesByType[cardType];
  const tabOptions = CARD_TYPES.map((type) => ({
    value: type,
    label: t(`saved.tabs.${type}`, { total: matchesByType[type].length }),
  }));

  return (
    <Screen avoidsKeyboard>
      <Header title={t('saved.title')} />
      <View style={styles.controls}>
        {saved.hasCards && (
          <SearchField
            label={t('saved.searchLabel')}
            placeholder={t('saved.searchPlaceholder')}
            value={saved.searchText}
            onChangeText={saved.setSearchText}
          />
        )}
        <SegmentedControl options={tabOptions} value={cardType} onChange={saved.setCardType} />
      </View>
      {cards.length > 0 ? (
        <CardList key={`${cardType}/${query}`} cards={cards} />
      ) : (
        <EmptyState cardType={cardType} query={query} onClearQuery={() => saved.setSearchText('')} />
      )}
      {dueCount > 0 && query === '' && cards.length > 0 && (
        <BottomBar isRaised>
          <Button
            label={t('saved.review', { count: dueCount })}
            icon="style"
            onPress={() => navigation.navigate('Review')}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
