import type { Course, LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Cover, IconButton } from '@/components/common';
import { GroupDownloadButton } from '@/components/lesson/DownloadButton';
import { LessonMenuButton } from '@/components/lesson/LessonMenuButton';
import { LessonRow } from '@/components/lesson/LessonRow';
import { AddToPlaylistSheet } from '@/components/playlist/AddToPlaylistSheet';
import { isLessonComplete } from '@/domain/catalog/suggestLessons';
import { useAccess } from '@/hooks/useAccess';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { useStyles } from './styles';

export function CourseSection({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useSheet();
  const getAccess = useAccess();
  const { title, level, lessons } = course;
  const completedCount = useStore(
    useRuntime().progressStore,
    (progress) => lessons.filter((lesson) => isLessonComplete(lesson, progress)).length,
  );

  const addToPlaylist = (addedLessons: readonly LessonSummary[]): void =>
    openSheet(<AddToPlaylistSheet lessonIds={addedLessons.map(({ id }) => id)} />);

  const renderMenuButton = (lesson: LessonSummary): ReactNode => (
    <LessonMenuButton
      lesson={lesson}
      listItems={(downloadActions) => [
        { title: t('playlists.addTo'), icon: 'playlist-add', onPress: () => addToPlaylist([lesson]) },
        ...downloadActions,
      ]}
    />
  );

  return (
    <View>
      <Cover url={course.coverUrl} style={styles.cover} />
      <View style={styles.levelBadge}>
        <AppText variant="label" color="imageInk">{`${level} · ${t(`common.levels.${level}.name`)}`}</AppText>
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="playlist-add"
          label={t('library.addCourse', { title })}
          onPress={() => addToPlaylist(lessons)}
        />
        <GroupDownloadButton lessons={lessons} />
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color="textSecondary" style={styles.description}>
          {course.description}
        </AppText>
        {completedCount > 0 && (
          <AppText variant="label" color="primary">
            {t('library.lessonsDone', { done: completedCount, total: lessons.length })}
          </AppText>
        )}
      </View>
      {lessons.map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          accessory={getAccess(lesson) !== 'locked' && renderMenuButton(lesson)}
        />
      ))}
    </View>
  );
}
