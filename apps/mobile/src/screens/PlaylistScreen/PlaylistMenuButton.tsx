import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { type MenuItem, MenuSheet } from '@/components/overlay/MenuSheet';
import { PlaylistNameSheet } from '@/components/playlist/PlaylistNameSheet';
import type { Playlist } from '@/domain/playlists/Playlist';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';

export function PlaylistMenuButton({ playlist: { id, name } }: { playlist: Playlist }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playlistStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();

  function deletePlaylist(): void {
    navigation.goBack();
    runAction(() => playlistStore.deletePlaylist(id));
  }

  const renameSheet = (
    <PlaylistNameSheet currentName={name} onSubmit={(newName) => playlistStore.renamePlaylist(id, newName)} />
  );
  const deleteSheet = (
    <ConfirmSheet
      isDestructive
      title={t('playlists.confirmDeletion.title', { name })}
      message={t('playlists.confirmDeletion.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deletePlaylist}
    />
  );
  const items: MenuItem[] = [
    { title: t('playlists.rename'), icon: 'edit', onPress: () => openSheet(renameSheet) },
    {
      title: t('playlists.delete'),
      icon: 'delete-outline',
      tone: 'error',
      onPress: () => openSheet(deleteSheet),
    },
  ];

  return (
    <IconButton
      icon="more-horiz"
      label={t('playlists.options')}
      onPress={() => openSheet(<MenuSheet title={name} items={items} />)}
    />
  );
}
