import type { LessonSummary } from '@mynah/shared';
import { useStore } from 'zustand';
import { rankLessons } from '@/domain/catalog/suggestLessons';
import { listStarterLessons } from '@/domain/playlists/playlistLessons';
import { countDueCards } from '@/domain/review/isCardDue';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useCourses } from '@/hooks/queries/useCourses';
import { useCards } from '@/hooks/useCards';
import { useNow } from '@/hooks/useDevice';
import { useLessonLookup } from '@/hooks/useLessonLookup';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import { useSuggestionContext } from '@/hooks/useSuggestionContext';

const MAX_SHELF_LENGTH = 8;

interface HomeState {
  now: Date;
  dueCount: number;
  savedWordCount: number;
  /** The last lesson opened, or else the first free one at the learner's level. */
  currentLesson: LessonSummary | undefined;
  isCurrentLessonOpened: boolean;
  shelf: QueryState<LessonSummary[]>;
}

export function useHome(): HomeState {
  const now = useNow();
  const cards = useCards();
  const { level } = useProfile();
  const coursesQuery = useCourses();
  const lessonsById = useLessonLookup();
  const suggestionContext = useSuggestionContext();
  const lastLessonId = useStore(useRuntime().progressStore, (progress) => progress.lastLessonId);

  const courses = coursesQuery.data;
  const lastLesson = lastLessonId === null ? undefined : lessonsById.get(lastLessonId);
  const currentLesson = lastLesson ?? listStarterLessons(courses ?? [], level)[0];
  const otherLessons = courses
    ?.flatMap(({ lessons }) => lessons)
    .filter((lesson) => lesson.level === level && lesson.id !== currentLesson?.id);

  return {
    now,
    dueCount: countDueCards(cards, now),
    savedWordCount: cards.filter((card) => card.type === 'word').length,
    currentLesson,
    isCurrentLessonOpened: lastLesson !== undefined,
    shelf: {
      ...coursesQuery,
      data: otherLessons && rankLessons(otherLessons, suggestionContext).slice(0, MAX_SHELF_LENGTH),
    },
  };
}
