import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { useRuntime } from './useRuntime';

/** Returns a function that opens a lesson in the reader, or the Paywall if the lesson is locked. */
export function useOpenLesson(): (lesson: LessonSummary) => void {
  const navigation = useNavigation();
  const { entitlementStore } = useRuntime();
  return (lesson) => {
    const params = { lessonId: lesson.id };
    if (entitlementStore.getAccess(lesson) === 'locked') navigation.navigate('Paywall', params);
    else navigation.navigate('LessonReader', params);
  };
}
