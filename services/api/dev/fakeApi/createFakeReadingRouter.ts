import type { WeeksResponse } from '@mynah/shared';
import express, { Router } from 'express';
import { buildNarratedRows } from '../../src/admin/publication/prepareMedia';
import { scheduleWeeks } from '../../src/admin/publication/scheduleWeeks';
import { createLessonNotFoundError } from '../../src/modules/catalog/queries';
import { buildCoursesResponse, buildLesson } from '../../src/modules/catalog/responses';
import { getCalendarDate } from '../../src/modules/dailyRead/calendar';
import { buildWeek, buildWeekSummary } from '../../src/modules/dailyRead/responses';
import { listStartedWeeks, parseLearnerDate, selectWeek } from '../../src/modules/dailyRead/selectWeek';
import { getAudioExpiry } from '../../src/modules/media/mediaUrls';
import { getDevFirstMonday, listOpenArticleIds } from '../devContent';
import { createNarrationQueue } from '../narrationQueue';
import type { FakeApiDependencies, GetAccessibleLesson } from './types';

/** Courses, lessons, Daily Reads and their media. A text is narrated when it is first requested. */
export function createFakeReadingRouter(
  { content, config, clock, speech, print }: FakeApiDependencies,
  getAccessibleLesson: GetAccessibleLesson,
): Router {
  const startedAt = clock.getNow();
  const weeks = scheduleWeeks(content.weeks, [], {
    today: getCalendarDate(startedAt),
    firstMonday: getDevFirstMonday(startedAt),
  });
  const queue = createNarrationQueue(
    [...content.lessons, ...content.articles],
    ({ script }) => speech.createNarration(script),
    print,
  );

  return Router()
    .use('/media', express.static(config.MEDIA_DIRECTORY))
    .get('/courses', async (_request, response) => {
      const lessons = (await buildNarratedRows(content.lessons, speech))
        .map((lesson) => ({ ...lesson, durationMs: lesson.narration?.durationMs ?? null }))
        .sort((first, second) => first.order - second.order);
      response.json(buildCoursesResponse(content.courses, lessons));
    })
    .get('/lessons/:id', async (request, response) => {
      const draft = await getAccessibleLesson(request, request.params.id);
      await queue.prioritizeDrafts([draft.id]);
      const [lesson] = await buildNarratedRows([draft], speech);
      const course = content.courses.find(({ id }) => id === draft.courseId);
      if (!lesson || !course) throw createLessonNotFoundError(draft.id);
      const signing = { serverSecret: config.SERVER_SECRET, expiresAt: getAudioExpiry(clock.getNow()) };
      response.json(buildLesson({ lesson, course }, signing));
    })
    .get('/daily-read/current', async (request, response) => {
      const now = clock.getNow();
      const { week, dayCount } = selectWeek(weeks, parseLearnerDate(request.query, now), now);
      await queue.prioritizeDrafts(listOpenArticleIds(content, week.id, dayCount));
      const articles = content.articles.filter(({ weekId }) => weekId === week.id);
      response.json(buildWeek(week, await buildNarratedRows(articles, speech), dayCount));
    })
    .get('/daily-read/weeks', (request, response) => {
      const startedWeeks = listStartedWeeks(weeks, parseLearnerDate(request.query, clock.getNow()));
      response.json({ weeks: startedWeeks.map(buildWeekSummary) } satisfies WeeksResponse);
    });
}
