import type { LessonSummary } from '@mynah/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SectionHeader } from '@/components/common';
import { LessonRow } from '@/components/lesson/LessonRow';
import { ReorderableList } from '@/components/playlist/ReorderableList';
import type { AutoScroll } from '@/components/playlist/useAutoScroll';
import type { Playlist } from '@/domain/playlists/Playlist';
import { findLessons } from '@/domain/playlists/playlistLessons';
import { useAccess } from '@/hooks/useAccess';
import { useLessonLookup } from '@/hooks/useLessonLookup';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlayPlaylist } from '@/hooks/usePlaylistPlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { styles } from './styles';

interface UpNextProps {
  playlist: Playlist;
  autoScroll: AutoScroll;
}

/** The rest of the playlist, and the lessons that it skipped. */
export function UpNext({ playlist, autoScroll }: UpNextProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playlistStore } = useRuntime();
  const playPlaylist = usePlayPlaylist();
  const getAccess = useAccess();
  const lessonsById = useLessonLookup();
  const upcomingLessonIds = usePlayback((state) => state.upcomingLessonIds);
  const currentLessonId = usePlayback((state) => state.reading?.id);
  const skipReasons = usePlayback((state) => state.skipReasons);
  const isRepeating = usePlayback((state) => state.repeatMode === 'all');

  const upcomingLessons = findLessons(upcomingLessonIds, lessonsById);
  const skippedLessons = findLessons(playlist.lessonIds, lessonsById).filter(
    ({ id }) => skipReasons[id] && id !== currentLessonId && !upcomingLessonIds.includes(id),
  );
  const getPlaylistIndex = (rowIndex: number): number =>
    playlist.lessonIds.findIndex((lessonId) => lessonId === upcomingLessons[rowIndex]?.id);
  const openPlaylist = (): void =>
    navigation.dispatch(StackActions.popTo('Playlist', { playlistId: playlist.id }));

  function playLesson(lesson: LessonSummary): void {
    if (getAccess(lesson) === 'locked') navigation.navigate('Paywall');
    else playPlaylist(playlist.id, lesson.id);
  }

  function renderLesson(lesson: LessonSummary, dragHandle?: ReactNode): ReactNode {
    const skipReason = skipReasons[lesson.id];
    return (
      <LessonRow
        key={lesson.id}
        lesson={lesson}
        variant="audio"
        note={skipReason && { text: t(`playlists.row.skipped.${skipReason}`), color: 'accent' }}
        accessory={dragHandle}
        onPress={() => playLesson(lesson)}
      />
    );
  }

  return (
    <>
      <View style={styles.sectionHeader}>
        <SectionHeader
          title={t('player.upNext.title')}
          action={{ label: t('player.upNext.edit'), onPress: openPlaylist }}
        />
      </View>
      {upcomingLessonIds.length === 0 && (
        <AppText color="textSecondary">
          {t(isRepeating ? 'player.upNext.repeats' : 'player.upNext.last')}
        </AppText>
      )}
      <ReorderableList
        items={upcomingLessons}
        getKey={(lesson) => lesson.id}
        getTitle={(lesson) => lesson.title}
        renderItem={renderLesson}
        onMove={(fromIndex, toIndex) =>
          playlistStore.moveLesson(playlist.id, getPlaylistIndex(fromIndex), getPlaylistIndex(toIndex))
        }
        autoScroll={autoScroll}
      />
      {skippedLessons.length > 0 && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t('player.skipped')} />
          {skippedLessons.map((lesson) => renderLesson(lesson))}
        </View>
      )}
    </>
  );
}
