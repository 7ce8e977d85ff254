import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { type Content, loadContent } from '../src/admin/content/loadContent';
import { computeHash, writeMediaFile } from '../src/modules/media/mediaFiles';

/** The code and the dependency versions that the result of `loadContent` depends on. */
const LOADER_PATHS = ['../src', '../../../packages/shared/src', '../../../package-lock.json'].map(
  (loaderPath) => fileURLToPath(new URL(loaderPath, import.meta.url)),
);

interface CacheEntry {
  key: string;
  content: Content;
}

/** Hashes a file, or the paths and contents of a directory's files. Hidden files are skipped. */
function computePathHash(sourcePath: string): string {
  if (statSync(sourcePath).isFile()) return computeHash(readFileSync(sourcePath));
  const childPaths = readdirSync(sourcePath)
    .filter((name) => !name.startsWith('.'))
    .map((name) => path.join(sourcePath, name));
  return computeHash(childPaths.map((childPath) => childPath + computePathHash(childPath)).join());
}

/** Like `loadContent`, but reuses the last result until a content file or a source file changes. */
export async function loadCachedContent(contentDirectory: string, cacheDirectory: string): Promise<Content> {
  const key = [contentDirectory, ...LOADER_PATHS].map(computePathHash).join();
  const cachePath = path.join(cacheDirectory, `content-node-${process.versions.node}.cache`);
  const cacheEntry: CacheEntry | null = existsSync(cachePath) ? deserialize(readFileSync(cachePath)) : null;
  if (cacheEntry?.key === key) return cacheEntry.content;

  const content = await loadContent(contentDirectory);
  await writeMediaFile(cachePath, serialize({ key, content } satisfies CacheEntry));
  return content;
}
