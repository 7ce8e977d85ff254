import pLimit from 'p-limit';
import type { z } from 'zod';
import type { KeyValueStore } from '@/services/KeyValueStore';
import { StorageWriteError } from './errors';
import { decodeValue, encodeValue } from './versionedJson';

const KEY_PREFIX = 'mynah/';

type WriteValue = (key: string, value: unknown) => Promise<void>;

/** Versioned, validated values in the key-value store. A failed read rejects: it never yields a default. */
export interface AppStorage {
  listKeys(): Promise<string[]>;
  /** Returns the values of those `keys` that exist. */
  readValues<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Map<string, T>>;
  /** Runs `task` in the single write queue, so it sees the result of every earlier write. */
  enqueueWrite<T>(task: (writeValue: WriteValue) => Promise<T>): Promise<T>;
  /** Deletes every value and refuses later writes, so that work in flight cannot bring data back. */
  destroy(): Promise<void>;
}

export function createAppStorage(keyValueStore: KeyValueStore): AppStorage {
  const runInQueue = pLimit(1);
  let isDestroyed = false;

  const listPrefixedKeys = async (): Promise<string[]> =>
    (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  const writeValue: WriteValue = async (key, value) => {
    if (isDestroyed) throw new StorageWriteError(key, 'The storage was destroyed');
    await keyValueStore.setItem(KEY_PREFIX + key, encodeValue(value)).catch((cause: unknown) => {
      throw new StorageWriteError(key, cause);
    });
  };

  return {
    listKeys: async () => (await listPrefixedKeys()).map((key) => key.slice(KEY_PREFIX.length)),

    async readValues<T>(keys: readonly string[], schema: z.ZodType<T>) {
      const values = new Map<string, T>();
      if (keys.length === 0) return values;
      for (const [prefixedKey, text] of await keyValueStore.multiGet(keys.map((key) => KEY_PREFIX + key))) {
        const key = prefixedKey.slice(KEY_PREFIX.length);
        if (text !== null) values.set(key, decodeValue(key, text, schema));
      }
      return values;
    },

    enqueueWrite: (task) => runInQueue(() => task(writeValue)),

    destroy: () =>
      runInQueue(async () => {
        const keys = await listPrefixedKeys();
        if (keys.length > 0) await keyValueStore.multiRemove(keys);
        isDestroyed = true;
      }),
  };
}

/** Moves a corrupt value to a key that is never read, so that the app can open and the bytes are kept. */
export async function quarantineValue(keyValueStore: KeyValueStore, key: string, now: Date): Promise<void> {
  for (const [prefixedKey, text] of await keyValueStore.multiGet([KEY_PREFIX + key])) {
    if (text !== null) await keyValueStore.setItem(`${KEY_PREFIX}quarantine/${now.getTime()}/${key}`, text);
    await keyValueStore.multiRemove([prefixedKey]);
  }
}
