/**
 * Returns the lessons that follow `currentLessonId` in a playlist. If that lesson was removed while it played,
 * they start at the first of `previousUpcomingIds` that the playlist still holds.
 */
export function listUpcomingLessonIds(
  lessonIds: readonly string[],
  currentLessonId: string,
  previousUpcomingIds: readonly string[],
): string[] {
  if (lessonIds.includes(currentLessonId)) return lessonIds.slice(lessonIds.indexOf(currentLessonId) + 1);
  const firstIndex = lessonIds.findIndex((lessonId) => previousUpcomingIds.includes(lessonId));
  return firstIndex === -1 ? [] : lessonIds.slice(firstIndex);
}
