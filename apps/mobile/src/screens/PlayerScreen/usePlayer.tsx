import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type MenuItem, MenuSheet } from '@/components/overlay/MenuSheet';
import { AddToPlaylistSheet } from '@/components/playlist/AddToPlaylistSheet';
import type { Playlist } from '@/domain/playlists/Playlist';
import type { Reading } from '@/domain/reading/Reading';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaylist } from '@/hooks/usePlaylist';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';

interface PlayerState {
  reading: Reading | null;
  playlist: Playlist | undefined;
  isLoading: boolean;
  openText(reading: Reading): void;
  openMenu(reading: Reading): void;
  openListenTab(): void;
}

export function usePlayer(): PlayerState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playbackStore } = useRuntime();
  const { openSheet } = useSheet();
  const playlistId = usePlayback((state) => state.playlistId);

  function openText({ kind, id, date }: Reading): void {
    navigation.dispatch(
      kind === 'lesson'
        ? StackActions.replace('LessonReader', { lessonId: id })
        : StackActions.replace('DailyRead', { date }),
    );
  }

  function closePlayer(): void {
    navigation.goBack();
    playbackStore.stopPlayback();
  }

  function openMenu(reading: Reading): void {
    const addToPlaylistItem: MenuItem = {
      icon: 'playlist-add',
      title: t('playlists.addTo'),
      onPress: () => openSheet(<AddToPlaylistSheet lessonIds={[reading.id]} />),
    };
    const items: MenuItem[] = [
      { icon: 'auto-stories', title: t('player.readAlong'), onPress: () => openText(reading) },
      ...(reading.kind === 'lesson' ? [addToPlaylistItem] : []),
      { icon: 'stop', title: t('player.close'), onPress: closePlayer },
    ];
    openSheet(<MenuSheet title={reading.title} items={items} />);
  }

  return {
    reading: usePlayback((state) => state.reading),
    playlist: usePlaylist(playlistId),
    isLoading: usePlayback((state) => state.reading === null && state.status === 'loading'),
    openText,
    openMenu,
    openListenTab: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Listen' })),
  };
}
