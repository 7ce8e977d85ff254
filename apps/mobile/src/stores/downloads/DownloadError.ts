import { hasErrorCode, RequestError } from '@/api/RequestError';
import type { DownloadFailure } from '@/domain/downloads/Download';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

export function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (hasErrorCode(error, 'access_required')) return 'locked';
  if (hasErrorCode(error, 'not_found')) return 'unpublished';
  return error instanceof RequestError ? 'connection' : 'storage';
}
