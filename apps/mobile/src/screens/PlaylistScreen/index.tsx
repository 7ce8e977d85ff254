import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/audio/MiniPlayer';
import { Header, Screen, StateView } from '@/components/common';
import { MissingPlaylistState } from '@/components/playlist/MissingPlaylistState';
import { usePlaylist } from '@/hooks/usePlaylist';
import type { ScreenProps } from '@/navigation/routes';
import { PlaylistBody } from './PlaylistBody';
import { PlaylistMenuButton } from './PlaylistMenuButton';

/** The scroll offset at which the name has left the screen, and moves into the header. */
const TITLE_SCROLL_OFFSET = 210;

export function PlaylistScreen({ navigation, route }: ScreenProps<'Playlist'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { playlistId } = route.params;
  const playlist = usePlaylist(playlistId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const openPicker = (): void => navigation.navigate('PlaylistPicker', { playlistId });

  function renderBody(): ReactNode {
    // After a deletion, the screen is unfocused while it slides away.
    if (!playlist) return isFocused && <MissingPlaylistState />;
    if (playlist.lessonIds.length > 0)
      return (
        <PlaylistBody
          playlist={playlist}
          onAddLessons={openPicker}
          onScrollOffsetChange={(offset) => setIsNameHidden(offset > TITLE_SCROLL_OFFSET)}
        />
      );
    return (
      <StateView
        illustration="emptyPlaylist"
        title={t('playlists.empty.title')}
        message={t('playlists.empty.message')}
        action={{ label: t('playlists.addLessons'), icon: 'add', onPress: openPicker }}
      />
    );
  }

  return (
    <Screen>
      <Header title={isNameHidden || playlist?.lessonIds.length === 0 ? playlist?.name : undefined}>
        {playlist && <PlaylistMenuButton playlist={playlist} />}
      </Header>
      {renderBody()}
      <View style={{ marginTop: 'auto', paddingBottom: insets.bottom }}>
        <MiniPlayer />
      </View>
    </Screen>
  );
}
