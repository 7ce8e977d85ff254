import type { Course } from '@mynah/shared';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCourses } from '@/hooks/queries/useCourses';
import { useProfile } from '@/hooks/useProfile';
import { GUTTER } from '@/theme';
import { ErrorState, StateView } from '../common';
import { type CourseFilter, CourseFilters } from './CourseFilters';

interface CourseBrowserProps {
  skeleton: ReactElement;
  /** Shown between the filters and the courses. */
  notice?: ReactNode;
  renderCourse(course: Course): ReactNode;
}

/** The catalogue under its track and level filters. The level follows the learner's until they choose one. */
export function CourseBrowser({ skeleton, notice, renderCourse }: CourseBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { data: courses, error, refetch } = useCourses();
  const [selection, setSelection] = useState<Partial<CourseFilter>>({});
  const filter: CourseFilter = { track: 'general', level: useProfile().level, ...selection };
  const changeFilter = (changes: Partial<CourseFilter>): void => setSelection({ ...selection, ...changes });
  const listRef = useRef<FlashListRef<Course>>(null);
  useScrollToTop(listRef);

  if (error) return <ErrorState error={error} onRetry={refetch} offlineMessage={t('library.offline')} />;

  const showAllLevels = { label: t('library.empty.action'), onPress: () => changeFilter({ level: 'all' }) };
  const emptyState = (
    <View style={styles.emptyState}>
      <StateView
        isInline
        illustration="search"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        action={filter.level === 'all' ? undefined : showAllLevels}
      />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={courses?.filter(
        ({ track, level }) => track === filter.track && (filter.level === 'all' || level === filter.level),
      )}
      keyExtractor={(course) => course.id}
      renderItem={({ item }) => <View style={styles.course}>{renderCourse(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <CourseFilters filter={filter} onChange={changeFilter} />
          {notice}
        </View>
      }
      ListEmptyComponent={<View style={styles.course}>{courses ? emptyState : skeleton}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12 },
  course: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  emptyState: { paddingTop: 48 },
});
