import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, ListRow, Notice } from '@/components/common';
import { EntryRow } from '@/components/word/EntryRow';
import { useIsOnline } from '@/hooks/useDevice';
import { NoResults } from './NoResults';
import { styles } from './styles';
import type { SearchResult } from './useDictionarySearch';

interface SearchResultsProps {
  result: SearchResult;
  onSubmit(text: string): void;
  onRetry(): void;
}

export function SearchResults({ result, onSubmit, onRetry }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, entries, error } = result;

  if (entries.length === 0) {
    const offlineMessage = t('dictionary.entry.needsConnection', { headword: query });
    return (
      <View style={styles.emptyResult}>
        {error === null ? (
          <NoResults query={query} suggestions={result.suggestions} onSelect={onSubmit} />
        ) : (
          <ErrorState error={error} onRetry={onRetry} offlineMessage={offlineMessage} isInline />
        )}
      </View>
    );
  }

  return (
    <>
      {error !== null && (
        <View style={styles.notice}>
          <Notice
            icon="cloud-off"
            message={t(isOnline ? 'dictionary.search.unreachable' : 'dictionary.search.offline')}
          />
        </View>
      )}
      {entries.map((entry) => (
        <EntryRow
          key={entry.headword}
          headword={entry.headword}
          entry={entry}
          note={entry.forms.includes(query) ? t('dictionary.search.formOf', { form: query }) : undefined}
        />
      ))}
      {error !== null && isOnline && (
        <Button label={t('common.retry')} icon="refresh" variant="text" onPress={onRetry} />
      )}
      {result.hasHiddenMatches && (
        <ListRow
          icon="search"
          title={t('dictionary.search.lookUp', { query })}
          onPress={() => onSubmit(query)}
        />
      )}
    </>
  );
}
