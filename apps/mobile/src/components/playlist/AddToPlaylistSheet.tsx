import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { hasLessons, type Playlist } from '@/domain/playlists/Playlist';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { playHaptic } from '@/interaction/haptics';
import { showToast } from '@/interaction/toast';
import { Button } from '../common';
import { SheetContent } from '../overlay/SheetContent';
import { MembershipIcon } from './MembershipIcon';
import { PlaylistNameSheet } from './PlaylistNameSheet';
import { PlaylistRow } from './PlaylistRow';

/** Adds a lesson or a course to a playlist. A learner who has none goes straight to naming one. */
export function AddToPlaylistSheet({ lessonIds }: { lessonIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { playlistStore } = useRuntime();
  const { closeSheet } = useSheet();
  const runAction = useRunAction();
  const playlists = useStore(playlistStore);
  const [isCreating, setIsCreating] = useState(playlists.length === 0);

  async function createPlaylist(name: string): Promise<void> {
    await playlistStore.createPlaylist(name, lessonIds);
    playHaptic();
    showToast(t('playlists.added', { name }));
  }

  async function addToPlaylist(playlist: Playlist): Promise<void> {
    await playlistStore.addLessons(playlist.id, lessonIds);
    closeSheet();
    playHaptic();
    showToast(
      t(hasLessons(playlist, lessonIds) ? 'playlists.alreadyAdded' : 'playlists.added', {
        name: playlist.name,
      }),
    );
  }

  if (isCreating) return <PlaylistNameSheet onSubmit={createPlaylist} />;
  return (
    <SheetContent
      title={t('playlists.addTo')}
      footer={
        <Button label={t('playlists.new')} icon="add" variant="tonal" onPress={() => setIsCreating(true)} />
      }
    >
      <View>
        {playlists.map((playlist) => (
          <PlaylistRow
            key={playlist.id}
            playlist={playlist}
            aria-selected={hasLessons(playlist, lessonIds)}
            indicator={<MembershipIcon isMember={hasLessons(playlist, lessonIds)} />}
            onPress={() => runAction(() => addToPlaylist(playlist))}
          />
        ))}
      </View>
    </SheetContent>
  );
}
