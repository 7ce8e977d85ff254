import type { LessonSummary } from '@mynah/shared';
import { createTestServices, type TestServices } from './createTestServices';
import { openTestRuntime } from './openTestRuntime';

export async function waitForDownloads() {
  await jest.advanceTimersByTimeAsync(50);
}

/** Returns a phone on which `lessons` were requested in an earlier launch. */
export async function seedDownloads(lessons: readonly LessonSummary[], services = createTestServices()) {
  const { downloadStore, dispose } = await openTestRuntime({ services });
  await downloadStore.requestDownloads(lessons);
  await waitForDownloads();
  dispose();
  return services;
}

/** Holds the next file transfer at 40% until the returned function is called, or until it is aborted. */
export function stallNextTransfer({ fileStore }: TestServices) {
  const { downloadFile } = fileStore;
  let resumeTransfer = () => {};
  fileStore.downloadFile = async (url, path, options) => {
    fileStore.downloadFile = downloadFile;
    options?.onProgress?.(0.4);
    await new Promise<void>((resolve, reject) => {
      resumeTransfer = resolve;
      options?.signal?.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
    });
    await downloadFile(url, path, options);
  };
  return () => resumeTransfer();
}
