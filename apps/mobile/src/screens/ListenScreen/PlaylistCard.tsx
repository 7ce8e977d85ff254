import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Icon, IconButton, Touchable } from '@/components/common';
import { CoverMosaic } from '@/components/playlist/CoverMosaic';
import type { Playlist } from '@/domain/playlists/Playlist';
import { usePlaylistLessons } from '@/hooks/usePlaylistLessons';
import { usePlaylistPlayback } from '@/hooks/usePlaylistPlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { styles } from './styles';

export function PlaylistCard({ playlist, isWide }: { playlist: Playlist; isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloadStore } = useRuntime();
  const { id: playlistId, name } = playlist;
  const { lessons, description } = usePlaylistLessons(playlist.lessonIds);
  const { isPlaying, togglePlayback } = usePlaylistPlayback(playlistId);
  const isDownloaded = useStore(
    downloadStore,
    () => lessons.length > 0 && lessons.every(({ id }) => downloadStore.isDownloaded(id)),
  );
  const pictureShape = isWide ? styles.widePicture : styles.picture;

  return (
    <View style={isWide ? styles.wideCard : styles.card}>
      <Touchable
        aria-label={[name, description, ...(isDownloaded ? [t('downloads.status.downloaded')] : [])].join(
          ', ',
        )}
        onPress={() => navigation.navigate('Playlist', { playlistId })}
      >
        <CoverMosaic lessons={lessons} style={pictureShape} />
        <AppText
          variant="bodyStrong"
          color={isPlaying ? 'primary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <View style={styles.details}>
          {isDownloaded && <Icon name="download-done" size={16} color="success" />}
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {description}
          </AppText>
        </View>
      </Touchable>
      {playlist.lessonIds.length > 0 && (
        <View style={[styles.pictureOverlay, pictureShape]}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play-arrow'}
            label={t(isPlaying ? 'playlists.pauseNamed' : 'playlists.playNamed', { name })}
            variant={isPlaying ? 'primary' : 'onImage'}
            onPress={togglePlayback}
            style={styles.playButton}
          />
        </View>
      )}
    </View>
  );
}
