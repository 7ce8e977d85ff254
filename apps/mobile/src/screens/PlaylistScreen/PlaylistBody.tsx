import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, ScrollBody, Skeleton, SkeletonBlock } from '@/components/common';
import { MediaRowSkeleton } from '@/components/lesson/MediaRowSkeleton';
import { ReorderableList } from '@/components/playlist/ReorderableList';
import { useAutoScroll } from '@/components/playlist/useAutoScroll';
import type { Playlist } from '@/domain/playlists/Playlist';
import { useCourses } from '@/hooks/queries/useCourses';
import { useLessonLookup } from '@/hooks/useLessonLookup';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';
import { BUTTON_HEIGHT, RADII } from '@/theme';
import { MissingLessonRow } from './MissingLessonRow';
import { PlaylistHero } from './PlaylistHero';
import { PlaylistLessonRow } from './PlaylistLessonRow';

interface PlaylistBodyProps {
  playlist: Playlist;
  onAddLessons(): void;
  onScrollOffsetChange(offset: number): void;
}

export function PlaylistBody({ playlist, onAddLessons, onScrollOffsetChange }: PlaylistBodyProps): ReactNode {
  const { t } = useTranslation();
  const { playlistStore } = useRuntime();
  const runAction = useRunAction();
  const autoScroll = useAutoScroll(onScrollOffsetChange);
  const { data: courses, error, refetch } = useCourses();
  const lessonsById = useLessonLookup();

  async function removeLesson(lessonId: string): Promise<void> {
    const index = playlist.lessonIds.indexOf(lessonId);
    await playlistStore.removeLessons(playlist.id, [lessonId]);
    showToast(t('playlists.removed', { name: playlist.name }), {
      label: t('common.undo'),
      onPress: () => runAction(() => playlistStore.addLessons(playlist.id, [lessonId], index)),
    });
  }

  function renderRow(lessonId: string, dragHandle: ReactNode): ReactNode {
    const lesson = lessonsById.get(lessonId);
    const rowProps = { dragHandle, onRemove: () => runAction(() => removeLesson(lessonId)) };
    if (!lesson) return <MissingLessonRow reason={courses ? 'unpublished' : 'notLoaded'} {...rowProps} />;
    return <PlaylistLessonRow playlistId={playlist.id} lesson={lesson} {...rowProps} />;
  }

  if (!courses && !playlist.lessonIds.some((lessonId) => lessonsById.has(lessonId))) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <ScrollBody>
        <Skeleton>
          <SkeletonBlock height={184} radius={RADII.hero} />
          <SkeletonBlock height={28} width="55%" />
          <SkeletonBlock height={BUTTON_HEIGHT} radius={RADII.button} />
          <MediaRowSkeleton rowCount={playlist.lessonIds.length} />
        </Skeleton>
      </ScrollBody>
    );
  }

  return (
    <ScrollBody key="lessons" {...autoScroll.scrollViewProps}>
      <PlaylistHero playlist={playlist} onAddLessons={onAddLessons} />
      <ReorderableList
        items={playlist.lessonIds}
        getKey={(lessonId) => lessonId}
        getTitle={(lessonId) => lessonsById.get(lessonId)?.title ?? t('playlists.row.unpublished.title')}
        renderItem={renderRow}
        onMove={(fromIndex, toIndex) => playlistStore.moveLesson(playlist.id, fromIndex, toIndex)}
        autoScroll={autoScroll}
      />
    </ScrollBody>
  );
}
