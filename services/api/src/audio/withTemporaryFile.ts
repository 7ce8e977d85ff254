import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with the path of a private file that does not exist yet, and removes it afterwards. */
export async function withTemporaryFile<T>(callback: (filePath: string) => Promise<T>): Promise<T> {
  const directory = await mkdtemp(path.join(tmpdir(), 'mynah-audio-'));
  try {
    return await callback(path.join(directory, 'audio'));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
