import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, IconButton, Notice } from '@/components/common';
import { GroupDownloadButton } from '@/components/lesson/DownloadButton';
import { CoverMosaic } from '@/components/playlist/CoverMosaic';
import type { Playlist } from '@/domain/playlists/Playlist';
import { useAccess } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useDevice';
import { usePlaylistLessons } from '@/hooks/usePlaylistLessons';
import { usePlaylistPlayback } from '@/hooks/usePlaylistPlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { BUTTON_HEIGHT } from '@/theme';
import { useStyles } from './styles';

interface PlaylistHeroProps {
  playlist: Playlist;
  onAddLessons(): void;
}

export function PlaylistHero({ playlist, onAddLessons }: PlaylistHeroProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { downloadStore } = useRuntime();
  const isOnline = useIsOnline();
  const getAccess = useAccess();
  const { lessons, description } = usePlaylistLessons(playlist.lessonIds);
  const { currentLessonId, isPlaying, togglePlayback } = usePlaylistPlayback(playlist.id);
  const offlineLessonCount = useStore(
    downloadStore,
    () =>
      lessons.filter((lesson) => downloadStore.isDownloaded(lesson.id) && getAccess(lesson) === 'granted')
        .length,
  );
  const startLabel = t(currentLessonId === null ? 'playlists.play' : 'playlists.resume');

  return (
    <View style={styles.hero}>
      <CoverMosaic lessons={lessons} style={styles.mosaic} />
      <View>
        <AppText role="heading" variant="title">
          {playlist.name}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          icon={isPlaying ? 'pause' : 'play-arrow'}
          label={isPlaying ? t('playlists.pause') : startLabel}
          disabled={lessons.length === 0}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        {lessons.length > 0 && (
          <GroupDownloadButton lessons={lessons} variant="neutral" size={BUTTON_HEIGHT} />
        )}
        <IconButton
          icon="add"
          label={t('playlists.addLessons')}
          variant="neutral"
          color="textPrimary"
          size={BUTTON_HEIGHT}
          onPress={onAddLessons}
        />
      </View>
      {!isOnline && offlineLessonCount < lessons.length && (
        <Notice
          icon="cloud-off"
          message={
            offlineLessonCount === 0
              ? t('playlists.unplayableOffline')
              : t('playlists.offlineNotice', { playable: offlineLessonCount, total: lessons.length })
          }
        />
      )}
    </View>
  );
}
