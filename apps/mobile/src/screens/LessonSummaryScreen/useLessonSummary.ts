import type { Card, Lesson, LessonSummary } from '@mynah/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { listLessonCards } from '@/domain/catalog/listLessonCards';
import { findNextLesson } from '@/domain/catalog/suggestLessons';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { LessonStep } from '@/domain/lessonSteps';
import { countDueCards } from '@/domain/review/isCardDue';
import { useAttempts } from '@/hooks/queries/useAttempts';
import { useCourses } from '@/hooks/queries/useCourses';
import { useCards } from '@/hooks/useCards';
import { useNow } from '@/hooks/useDevice';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { useSuggestionContext } from '@/hooks/useSuggestionContext';
import { STEP_ROUTES } from '@/navigation/stepRoutes';

export interface LessonSummaryState {
  completedSteps: readonly LessonStep[];
  /** Newest first. */
  attempts: readonly Attempt[];
  /** The target phrases that checked feedback confirmed as used well. */
  usedPhrases: readonly string[];
  savedCards: readonly Card[];
  /** Counts the cards of every lesson, because Review shows them all. */
  dueCount: number;
  nextLesson: LessonSummary | undefined;
  openStep(step: LessonStep): void;
  /** Removes the lesson's screens from the stack, as `openReview` and `openNextLesson` also do. */
  closeLesson(): void;
  openReview(): void;
  openNextLesson(): void;
}

export function useLessonSummary(lesson: Lesson): LessonSummaryState {
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const now = useNow();
  const cards = useCards();
  const context = useSuggestionContext();
  const attempts = useAttempts(lesson.id).data ?? [];
  const catalogLessons = useCourses().data?.flatMap(({ lessons }) => lessons) ?? [];
  const nextLesson = findNextLesson(catalogLessons, lesson, context);
  const closeLesson = (): void => navigation.dispatch(StackActions.popToTop());

  return {
    completedSteps: context.stepsByLessonId[lesson.id] ?? [],
    attempts,
    usedPhrases: lesson.targetPhrases.filter((phrase) =>
      attempts.some(({ feedback }) => feedback?.phrasesUsed.includes(phrase)),
    ),
    savedCards: listLessonCards(cards, lesson, attempts),
    dueCount: countDueCards(cards, now),
    nextLesson,
    closeLesson,
    openStep: (step) => navigation.navigate(STEP_ROUTES[step], { lessonId: lesson.id }),
    openReview() {
      closeLesson();
      navigation.navigate('Review');
    },
    openNextLesson() {
      closeLesson();
      if (nextLesson) openLesson(nextLesson);
    },
  };
}
