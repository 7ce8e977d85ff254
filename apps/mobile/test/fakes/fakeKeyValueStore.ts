/** Android cannot read a row larger than its cursor window. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;
/** The database size that the app's config plugin sets. */
const MAX_DATABASE_BYTES = 64 * 1024 * 1024;

/** An in-memory AsyncStorage with Android's size limits. */
export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  const getByteCount = (key: string) => Buffer.byteLength(values.get(key) ?? '');
  let totalByteCount = 0;

  const store = {
    values,
    isReadFailing: false,
    isWriteFailing: false,

    getAllKeys: async () => [...values.keys()],

    async multiGet(keys: readonly string[]) {
      if (store.isReadFailing) throw new Error('disk I/O error');
      if (keys.some((key) => getByteCount(key) > MAX_ROW_BYTES))
        throw new Error('Row too big to fit into CursorWindow');
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },

    async setItem(key: string, value: string) {
      const nextByteCount = totalByteCount - getByteCount(key) + Buffer.byteLength(value);
      if (store.isWriteFailing || nextByteCount > MAX_DATABASE_BYTES)
        throw new Error('database or disk is full');
      totalByteCount = nextByteCount;
      values.set(key, value);
    },

    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        totalByteCount -= getByteCount(key);
        values.delete(key);
      }
    },
  };
  return store;
}
