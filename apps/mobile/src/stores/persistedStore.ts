import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStorage } from '@/storage/appStorage';

/** A zustand store that only its own actions can change. Components read it with `useStore`. */
export type ReadonlyStore<T> = Omit<StoreApi<T>, 'setState'>;

export interface PersistedStore<T> extends ReadonlyStore<T> {
  /** Stores the next state and then publishes it. On a `StorageWriteError` the state is unchanged. */
  updateState(computeState: (state: T) => T): Promise<void>;
}

export async function openPersistedStore<T>(
  storage: AppStorage,
  key: string,
  schema: z.ZodType<T>,
  defaultState: NoInfer<T>,
): Promise<PersistedStore<T>> {
  const storedState = (await storage.readValues([key], schema)).get(key);
  const { setState, ...store } = createStore<T>(() => storedState ?? defaultState);
  return {
    ...store,
    updateState: (computeState) =>
      storage.enqueueWrite(async (writeValue) => {
        const nextState = computeState(store.getState());
        if (nextState === store.getState()) return;
        await writeValue(key, nextState);
        setState(nextState, true);
      }),
  };
}
