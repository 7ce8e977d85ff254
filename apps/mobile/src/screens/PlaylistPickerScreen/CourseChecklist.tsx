import type { Course } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/common';
import { LessonRow } from '@/components/lesson/LessonRow';
import { MembershipIcon } from '@/components/playlist/MembershipIcon';
import { hasLessons, type Playlist } from '@/domain/playlists/Playlist';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';

export function CourseChecklist({ course, playlist }: { course: Course; playlist: Playlist }): ReactNode {
  const { t } = useTranslation();
  const { playlistStore } = useRuntime();
  const runAction = useRunAction();
  const courseLessonIds = course.lessons.map(({ id }) => id);

  function toggleLessons(lessonIds: readonly string[]): void {
    playHaptic();
    if (hasLessons(playlist, lessonIds)) runAction(() => playlistStore.removeLessons(playlist.id, lessonIds));
    else runAction(() => playlistStore.addLessons(playlist.id, lessonIds));
  }

  return (
    <>
      <SectionHeader
        title={course.title}
        action={{
          label: t(
            hasLessons(playlist, courseLessonIds) ? 'playlists.picker.removeAll' : 'playlists.picker.addAll',
          ),
          onPress: () => toggleLessons(courseLessonIds),
        }}
      />
      {course.lessons.map((lesson) => (
        <LessonRow
          key={lesson.id}
          variant="audio"
          role="checkbox"
          aria-checked={hasLessons(playlist, [lesson.id])}
          lesson={lesson}
          indicator={<MembershipIcon isMember={hasLessons(playlist, [lesson.id])} />}
          onPress={() => toggleLessons([lesson.id])}
        />
      ))}
    </>
  );
}
