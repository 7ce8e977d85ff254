import type { z } from 'zod';
import type { FileStore } from '@/services/FileStore';
import { decodeValue, encodeValue } from './versionedJson';

/** Copies of API responses, for offline use. They can be fetched again, so a failure is only a cache miss. */
export interface ResponseCache {
  readResponse<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  writeResponse(key: string, response: unknown): Promise<void>;
}

const getPath = (key: string): string => `cache/${key}.json`;

export function createResponseCache(fileStore: FileStore): ResponseCache {
  return {
    readResponse: (key, schema) =>
      fileStore
        .readText(getPath(key))
        .then((text) => decodeValue(key, text, schema))
        .catch(() => null),
    writeResponse: (key, response) =>
      fileStore.writeText(getPath(key), encodeValue(response)).catch(() => undefined),
  };
}
