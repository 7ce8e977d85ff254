import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ListGroup, StateView, Touchable } from '@/components/common';
import { styles } from './styles';

interface NoResultsProps {
  query: string;
  suggestions: readonly string[];
  onSelect(suggestion: string): void;
}

/** `suggestions` replace the illustration, so that they stay above the keyboard. */
export function NoResults({ query, suggestions, onSelect }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const title = t('dictionary.search.noResultsTitle', { query });
  if (suggestions.length === 0) {
    return (
      <StateView
        illustration="notFound"
        title={title}
        message={t('dictionary.search.noResultsMessage')}
        isInline
      />
    );
  }
  return (
    <View style={styles.suggestions}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <ListGroup title={t('dictionary.search.suggestions')}>
        {suggestions.map((suggestion) => (
          <Touchable key={suggestion} onPress={() => onSelect(suggestion)} style={styles.suggestion}>
            <Icon name="spellcheck" size={20} color="primary" />
            <AppText variant="reading" style={styles.suggestionText}>
              {suggestion}
            </AppText>
            <Icon name="north-west" size={18} color="textSecondary" />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}
