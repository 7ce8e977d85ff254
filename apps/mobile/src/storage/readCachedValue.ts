import type { z } from 'zod';
import type { FileStore } from '@/services/FileStore';
import { decodeValue } from './versionedJson';

/** Returns null if `path` is absent or invalid. Only for data that can be downloaded again. */
export function readCachedValue<T>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return fileStore
    .readText(path)
    .then((text) => decodeValue(path, text, schema))
    .catch(() => null);
}
