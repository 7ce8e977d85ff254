import type { z } from 'zod';
import type { FileStore } from '@/services/FileStore';
import { readCachedValue } from './readCachedValue';
import { encodeValue } from './versionedJson';

/** Copies of API responses, for offline use. They can be fetched again, so a failure is only a cache miss. */
export interface ResponseCache {
  listKeys(): string[];
  readResponse<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  writeResponse(key: string, response: unknown): Promise<void>;
}

const DIRECTORY = 'cache';
const EXTENSION = '.json';

const getPath = (key: string): string => `${DIRECTORY}/${key}${EXTENSION}`;

export function createResponseCache(fileStore: FileStore): ResponseCache {
  return {
    listKeys: () =>
      fileStore
        .listDirectory(DIRECTORY)
        .filter((fileName) => fileName.endsWith(EXTENSION))
        .map((fileName) => fileName.slice(0, -EXTENSION.length)),
    readResponse: (key, schema) => readCachedValue(fileStore, getPath(key), schema),
    writeResponse: (key, response) =>
      fileStore.writeText(getPath(key), encodeValue(response)).catch(() => undefined),
  };
}
