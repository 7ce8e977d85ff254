import { calendarDateSchema } from '@mynah/shared';
import { z } from 'zod';
import type { CoreRuntime } from './coreRuntime';
import { openPersistedStore, type PersistedStore } from './persistedStore';

export const dailyReadHistorySchema = z.object({
  /** The publication dates of the articles that the learner opened, whenever they were opened. */
  openedDates: z.array(calendarDateSchema),
});
type DailyReadHistory = z.infer<typeof dailyReadHistorySchema>;

export interface DailyReadStore extends PersistedStore<DailyReadHistory> {
  recordArticleOpened(publicationDate: string): Promise<void>;
}

export async function openDailyReadStore({ storage }: CoreRuntime): Promise<DailyReadStore> {
  const store = await openPersistedStore(storage, 'dailyRead', dailyReadHistorySchema, { openedDates: [] });
  return {
    ...store,
    recordArticleOpened: (publicationDate) =>
      store.updateState((state) =>
        state.openedDates.includes(publicationDate)
          ? state
          : { openedDates: [...state.openedDates, publicationDate] },
      ),
  };
}
