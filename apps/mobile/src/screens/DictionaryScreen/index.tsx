import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Screen, TabHeader } from '@/components/common';
import { EntryRowsSkeleton } from '@/components/word/EntryRowsSkeleton';
import { SearchField } from '@/components/word/SearchField';
import { SearchResults } from './SearchResults';
import { StartPage } from './StartPage';
import { styles } from './styles';
import { useDictionarySearch } from './useDictionarySearch';

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasQuery, result, ...search } = useDictionarySearch();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Dictionary')}>
        <IconButton
          icon="bookmarks"
          label={t('dictionary.start.openSaved')}
          variant="neutral"
          onPress={() => navigation.navigate('Saved')}
        />
      </TabHeader>
      <View style={styles.searchField}>
        <SearchField
          label={t('dictionary.search.label')}
          placeholder={t('dictionary.search.placeholder')}
          value={search.text}
          error={search.isTooLong ? t('dictionary.search.tooLong') : undefined}
          isBusy={search.isFetching}
          onChangeText={search.setText}
          onSubmitEditing={() => search.submitText(search.text)}
        />
      </View>
      <ScrollView
        // Each result starts at the top.
        key={hasQuery ? `${result?.query}/${result?.hasHiddenMatches}` : 'start'}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.scrollContent}
      >
        {!hasQuery && <StartPage />}
        {hasQuery && !result && <EntryRowsSkeleton />}
        {hasQuery && result && (
          <SearchResults result={result} onSubmit={search.submitText} onRetry={search.retrySearch} />
        )}
      </ScrollView>
    </Screen>
  );
}
