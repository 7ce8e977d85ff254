import { transcriptResponseSchema } from '@mynah/shared';
import type { FileStore } from '@/services/FileStore';
import type { ApiClient } from './apiClient';

/** Covers a slow upload and one model call of up to 15 s. */
const TRANSCRIPTION_TIMEOUT_MS = 35_000;

interface TranscriptRequest {
  lessonId: string;
  audioPath: string;
  signal: AbortSignal;
}

export async function fetchTranscript(
  api: ApiClient,
  fileStore: FileStore,
  { lessonId, audioPath, signal }: TranscriptRequest,
): Promise<string> {
  const form = new FormData();
  form.append('lessonId', lessonId);
  fileStore.appendToForm(form, 'audio', audioPath);
  const { text } = await api.request({
    method: 'POST',
    url: '/transcribe',
    data: form,
    schema: transcriptResponseSchema,
    requires: 'installation',
    timeout: TRANSCRIPTION_TIMEOUT_MS,
    signal,
  });
  return text;
}
