import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../errors';

type MediaKind = 'covers' | 'narration' | 'speech';

export function computeHash(content: string | Uint8Array): string {
  return hash('sha256', content).slice(0, 32);
}

export function getMediaSubdirectory(mediaDirectory: string, kind: MediaKind): string {
  return path.resolve(mediaDirectory, kind);
}

export function getMediaPath(mediaDirectory: string, kind: MediaKind, fileName: string): string {
  return path.join(getMediaSubdirectory(mediaDirectory, kind), fileName);
}

/** Writes by renaming a temporary file, so that no API instance reads a partial one. */
export async function writeMediaFile(filePath: string, content: string | Uint8Array): Promise<void> {
  const temporaryPath = path.join(path.dirname(filePath), `.${randomUUID()}`);
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  } catch (error) {
    throw new OperatorError(`Cannot write to MEDIA_DIRECTORY (${(error as Error).message})`);
  }
}
