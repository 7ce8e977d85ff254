import { type Story, type StoryRequest, storySchema } from '@mynah/shared';
import type { ApiClient } from './apiClient';

/** The API asks the model up to twice, for up to 15 s each. */
const STORY_TIMEOUT_MS = 35_000;

export function fetchStory(api: ApiClient, request: StoryRequest, signal: AbortSignal): Promise<Story> {
  return api.request({
    method: 'POST',
    url: '/story',
    data: request,
    schema: storySchema,
    requires: 'installation',
    timeout: STORY_TIMEOUT_MS,
    signal,
  });
}
