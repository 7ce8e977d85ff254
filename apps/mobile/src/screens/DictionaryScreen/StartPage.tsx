import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Illustration, Notice } from '@/components/common';
import { useIsOnline } from '@/hooks/useDevice';
import { useRuntime } from '@/hooks/useRuntime';
import { RecentLookups } from './RecentLookups';
import { StarterWords } from './StarterWords';
import { styles } from './styles';

/** What the tab shows while the search field is empty. */
export function StartPage(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const recentHeadwords = useStore(useRuntime().dictionaryStore.recentLookupStore);
  return (
    <View style={styles.startPage}>
      {!isOnline && <Notice icon="cloud-off" message={t('dictionary.search.offline')} />}
      {recentHeadwords.length > 0 ? (
        <RecentLookups headwords={recentHeadwords} />
      ) : (
        <View style={styles.introduction}>
          <Illustration name="search" style={styles.illustration} />
          <AppText role="heading" variant="section">
            {t('dictionary.start.title')}
          </AppText>
          <AppText color="textSecondary">{t('dictionary.start.message')}</AppText>
        </View>
      )}
      <StarterWords excludedHeadwords={recentHeadwords} />
    </View>
  );
}
