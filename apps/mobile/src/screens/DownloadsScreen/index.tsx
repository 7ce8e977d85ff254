import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, Screen, SectionHeader, StateView } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { GUTTER } from '@/theme';
import { DownloadRow } from './DownloadRow';
import { StorageSummary } from './StorageSummary';
import { styles } from './styles';
import { useDownloadList } from './useDownloadList';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { items, downloaded } = useDownloadList();

  return (
    <Screen>
      <Header title={t('downloads.title')} />
      {items.length === 0 ? (
        <StateView
          illustration="download"
          title={t('downloads.empty.title')}
          message={t('downloads.empty.message')}
          action={{
            label: t('downloads.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
          }}
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => ('lesson' in item ? item.lesson.id : `section/${item.title}`)}
          getItemType={(item) => ('lesson' in item ? 'download' : 'section')}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {'lesson' in item ? <DownloadRow download={item} /> : <SectionHeader {...item} />}
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={downloaded.length > 0 ? <StorageSummary downloads={downloaded} /> : null}
          contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
        />
      )}
    </Screen>
  );
}
