import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { createSpeechService } from '../src/adapters/speech/createSpeechService';
import type { Content } from '../src/admin/content/loadContent';
import type { Print } from '../src/admin/print';
import { listUnnarratedDrafts } from '../src/admin/publication/prepareMedia';
import { lessons } from '../src/db/schema/catalog';
import { dailyReads } from '../src/db/schema/dailyRead';
import type { Database } from '../src/db/database';
import type { CoreDependencies } from '../src/dependencies';
import { incrementContentVersion } from '../src/modules/catalog/contentCache';
import { listWeeks } from '../src/modules/dailyRead/queries';
import { parseLearnerDate, selectWeek } from '../src/modules/dailyRead/selectWeek';
import type { Narration } from '../src/modules/speech/types';
import { devEnvironment } from './environment';
import { createNarrationQueue, listOpenArticleIds } from './narrationQueue';

/** Attaches audio and timings in one step, and only to the version of the text that they belong to. */
function attachNarration(database: Database, narrationKey: string, narration: Narration): Promise<void> {
  return database.transaction(async (transaction) => {
    await incrementContentVersion(transaction);
    for (const table of [lessons, dailyReads]) {
      await transaction.update(table).set({ narration }).where(eq(table.narrationKey, narrationKey));
    }
  });
}

interface DeferredNarration {
  /** Holds a request for a lesson, or for today's article, until that text has audio. */
  router: Router;
  narrateRemaining(): Promise<void>;
}

/** Narrates the texts of `content` that have no cached audio, while the API serves. Call it before publishing. */
export async function createDeferredNarration(
  content: Content,
  { config, database, clock }: CoreDependencies,
  print: Print,
): Promise<DeferredNarration> {
  // Articles come first: a request for a week waits for one day alone.
  const drafts = [...content.articles, ...content.lessons];
  const queue = createNarrationQueue(
    await listUnnarratedDrafts(drafts, createSpeechService(devEnvironment, config)),
    async ({ script }, options) => {
      const speech = createSpeechService(devEnvironment, config, options);
      await attachNarration(database, speech.getNarrationKey(script), await speech.createNarration(script));
    },
    print,
  );

  const router = Router()
    .get('/lessons/:id', async (request, _response, next) => {
      await queue.prioritizeDrafts([request.params.id]);
      next();
    })
    .get('/daily-read/current', async (request, _response, next) => {
      const now = clock.getNow();
      const { week, dayCount } = selectWeek(
        await listWeeks(database),
        parseLearnerDate(request.query, now),
        now,
      );
      await queue.prioritizeDrafts(listOpenArticleIds(content, week.id, dayCount));
      next();
    });
  return { router, narrateRemaining: queue.narrateRemaining };
}
