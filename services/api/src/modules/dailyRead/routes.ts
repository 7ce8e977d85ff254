import type { WeeksResponse } from '@mynah/shared';
import { Router } from 'express';
import type { WeekRow } from '../../db/schema/dailyRead';
import type { CoreDependencies } from '../../dependencies';
import { createContentCache, getContentVersion } from '../catalog/contentCache';
import { type PreparedResponse, prepareResponse, sendPreparedResponse } from '../catalog/preparedResponse';
import { listDailyReads, listWeeks } from './queries';
import { buildWeek, buildWeekSummary } from './responses';
import { listStartedWeeks, parseLearnerDate, selectWeek } from './selectWeek';

const MAX_CACHED_RESPONSE_COUNT = 100;

export function createDailyReadRouter({ database, clock }: CoreDependencies): Router {
  const router = Router();
  const scheduleCache = createContentCache<WeekRow[]>(1);
  const responseCache = createContentCache<PreparedResponse>(MAX_CACHED_RESPONSE_COUNT);
  const getSchedule = (version: number): Promise<WeekRow[]> =>
    scheduleCache.getValue([version], () => listWeeks(database));

  router.get('/daily-read/current', async (request, response) => {
    const now = clock.getNow();
    const date = parseLearnerDate(request.query, now);
    const version = await getContentVersion(database);
    const { week, dayCount } = selectWeek(await getSchedule(version), date, now);
    const preparedWeek = await responseCache.getValue([version, week.id, dayCount], async () =>
      prepareResponse(buildWeek(week, await listDailyReads(database, week.id), dayCount)),
    );
    sendPreparedResponse(response, preparedWeek);
  });

  router.get('/daily-read/weeks', async (request, response) => {
    const date = parseLearnerDate(request.query, clock.getNow());
    const weeks = listStartedWeeks(await getSchedule(await getContentVersion(database)), date);
    response.json({ weeks: weeks.map(buildWeekSummary) } satisfies WeeksResponse);
  });

  return router;
}
