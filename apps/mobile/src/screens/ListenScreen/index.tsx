import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Screen, ScrollBody, SectionHeader, TabHeader } from '@/components/common';
import { PlaylistNameSheet } from '@/components/playlist/PlaylistNameSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { DownloadsLink } from './DownloadsLink';
import { FirstRun } from './FirstRun';
import { PlaylistCard } from './PlaylistCard';
import { styles } from './styles';

export function ListenScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playlistStore } = useRuntime();
  const { openSheet } = useSheet();
  const playlists = useStore(playlistStore);

  async function createPlaylist(name: string): Promise<void> {
    const { id: playlistId } = await playlistStore.createPlaylist(name);
    navigation.navigate('Playlist', { playlistId });
  }
  const openNameSheet = (): void => openSheet(<PlaylistNameSheet onSubmit={createPlaylist} />);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Listen')}>
        <IconButton icon="add" variant="tonal" label={t('playlists.new')} onPress={openNameSheet} />
      </TabHeader>
      {playlists.length === 0 ? (
        <FirstRun onCreate={openNameSheet} />
      ) : (
        <ScrollBody contentContainerStyle={styles.body}>
          <DownloadsLink />
          <SectionHeader title={t('playlists.yours')} />
          <View style={styles.grid}>
            {playlists.map((playlist, index) => (
              // With an odd count, the first card takes a whole row so that the grid has no gap.
              <PlaylistCard
                key={playlist.id}
                playlist={playlist}
                isWide={index === 0 && playlists.length % 2 === 1}
              />
            ))}
          </View>
        </ScrollBody>
      )}
    </Screen>
  );
}
