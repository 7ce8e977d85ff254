import type { Card } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '@/components/common';

interface EmptyStateProps {
  cardType: Card['type'];
  query: string;
  onClearQuery(): void;
}

export function EmptyState({ cardType, query, onClearQuery }: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query !== '') {
    return (
      <StateView
        illustration="search"
        title={t(`saved.noMatches.${cardType}`, { query })}
        action={{ label: t('saved.noMatches.action'), variant: 'tonal', onPress: onClearQuery }}
      />
    );
  }
  const tabName = cardType === 'word' ? 'Dictionary' : 'Library';
  return (
    <StateView
      illustration={cardType === 'word' ? 'emptyWords' : 'quiet'}
      title={t(`saved.empty.${cardType}.title`)}
      message={t(`saved.empty.${cardType}.message`)}
      action={{
        label: t(`saved.empty.${cardType}.action`),
        onPress: () => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
      }}
    />
  );
}
