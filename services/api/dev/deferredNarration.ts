import { eq } from 'drizzle-orm';
import { Router } from 'express';
import type { Content } from '../src/admin/content/loadContent';
import type { Print } from '../src/admin/print';
import { listUnnarratedDrafts } from '../src/admin/publication/prepareMedia';
import { type Database, runTransaction } from '../src/db/database';
import { lessons } from '../src/db/schema/catalog';
import { dailyReads } from '../src/db/schema/dailyRead';
import type { ApiDependencies } from '../src/dependencies';
import { requireLessonAccess } from '../src/modules/billing/access';
import { incrementContentVersion } from '../src/modules/catalog/contentCache';
import { getLessonPractice } from '../src/modules/catalog/queries';
import { listWeeks } from '../src/modules/dailyRead/queries';
import { parseLearnerDate, selectWeek } from '../src/modules/dailyRead/selectWeek';
import type { Narration, SpeechService } from '../src/modules/speech/types';
import { listDraftsByUrgency, listOpenArticleIds } from './devContent';
import { createNarrationQueue } from './narrationQueue';

interface DeferredNarration {
  /** Holds a request for a lesson, or for today's article, until that text has audio. */
  router: Router;
  narrateRemaining(): Promise<void>;
}

/** Attaches audio and timings in one step, and only to the version of the text that they belong to. */
function attachNarration(database: Database, narrationKey: string, narration: Narration): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await incrementContentVersion(transaction);
    for (const table of [lessons, dailyReads]) {
      await transaction.update(table).set({ narration }).where(eq(table.narrationKey, narrationKey));
    }
  });
}

/** Narrates the texts of `content` that have no cached audio, while the API serves. Call it before publishing. */
export async function createDeferredNarration(
  content: Content,
  dependencies: ApiDependencies & { lowPrioritySpeech: SpeechService; print: Print },
): Promise<DeferredNarration> {
  const { database, clock, speech, lowPrioritySpeech, print } = dependencies;
  const queue = createNarrationQueue(
    await listUnnarratedDrafts(listDraftsByUrgency(content), speech),
    async ({ script }, { isLowPriority }) => {
      const narration = await (isLowPriority ? lowPrioritySpeech : speech).createNarration(script);
      await attachNarration(database, speech.getNarrationKey(script), narration);
    },
    print,
  );

  const router = Router()
    .get('/lessons/:id', async (request, _response, next) => {
      const { id } = request.params;
      if (!queue.isPending(id)) return next();
      await requireLessonAccess(dependencies, request, await getLessonPractice(database, id));
      await queue.prioritizeDrafts([id]);
      next();
    })
    .get('/daily-read/current', async (request, _response, next) => {
      if (!content.articles.some(({ id }) => queue.isPending(id))) return next();
      const now = clock.getNow();
      const date = parseLearnerDate(request.query, now);
      const { week, dayCount } = selectWeek(await listWeeks(database), date, now);
      await queue.prioritizeDrafts(listOpenArticleIds(content, week.id, dayCount));
      next();
    });
  return { router, narrateRemaining: queue.narrateRemaining };
}
