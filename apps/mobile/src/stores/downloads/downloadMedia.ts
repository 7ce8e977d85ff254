import type { FileStore } from '@/services/FileStore';
import { DownloadError } from './DownloadError';

/** A slow transfer may take any time. One that receives nothing for this long has lost its connection. */
const STALL_TIMEOUT_MS = 30_000;

/** The file system reports a full disk by message alone. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space/i;

interface MediaRequest {
  url: string;
  path: string;
  isValid(bytes: Uint8Array): boolean;
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

async function transferFile(
  fileStore: FileStore,
  { url, path, signal, onProgress }: MediaRequest,
): Promise<void> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  if (signal.aborted) abortTransfer();

  try {
    await fileStore.downloadFile(url, path, {
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    const failure = DISK_FULL_PATTERN.test(String(error)) ? 'storage' : 'connection';
    throw new DownloadError(failure, `Cannot download to path "${path}"`);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** Leaves a valid file at `path`, or rejects. Media are named by content hash, so an existing file is reused. */
export async function downloadMedia(fileStore: FileStore, request: MediaRequest): Promise<void> {
  const { path, isValid } = request;
  if (!fileStore.hasFile(path)) await transferFile(fileStore, request);
  if (isValid(await fileStore.readBytes(path))) return;
  fileStore.deleteFile(path);
  throw new DownloadError('invalidContent', `The file at path "${path}" is not in the expected format`);
}
