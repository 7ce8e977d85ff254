import { feedbackRequestSchema, reportRequestSchema, type TranscriptResponse } from '@mynah/shared';
import { Router } from 'express';
import { ApiError } from '../../src/errors';
import { parseRequest } from '../../src/middleware/parseRequest';
import { buildFeedbackResponse } from '../../src/modules/feedback/buildFeedbackResponse';
import { createBuiltInFeedbackEngine } from '../../src/modules/feedback/builtIn/createBuiltInFeedbackEngine';
import { runFeedbackPipeline } from '../../src/modules/feedback/runFeedbackPipeline';
import { parseAudioUpload } from '../../src/modules/transcription/parseAudioUpload';
import { transcribeRecording } from '../../src/modules/transcription/transcribeRecording';
import { addUnsureSwitch } from '../devSettings';
import { createFakeTranscriber } from '../fakes/fakeTranscriber';
import type { FakeApiDependencies, GetAccessibleLesson } from './types';

/** Feedback from the built-in checker, the sample transcript, and reports, which are discarded. */
export function createFakePracticeRouter(
  { config, settingsStore }: FakeApiDependencies,
  getAccessibleLesson: GetAccessibleLesson,
): Router {
  const engine = addUnsureSwitch(createBuiltInFeedbackEngine(), settingsStore);
  const transcriber = createFakeTranscriber(() => settingsStore.getSettings().isSampleTranscriptEnabled);

  return Router()
    .post('/feedback', async (request, response) => {
      const { lessonId, ...answer } = parseRequest(feedbackRequestSchema, request.body);
      const { targetPhrases, speakingPrompt, writingPrompt } = await getAccessibleLesson(request, lessonId);
      const prompt = answer.mode === 'speak' ? speakingPrompt : writingPrompt;
      const feedback = await runFeedbackPipeline(engine, { ...answer, prompt, targetPhrases });
      response.json(buildFeedbackResponse(feedback, config.SERVER_SECRET));
    })
    .post('/transcribe', parseAudioUpload, async (request, response) => {
      if (!request.file) throw new ApiError('invalid_request', 'audio: A multipart file is required');
      const text = await transcribeRecording(transcriber, request.file.buffer);
      response.json({ text } satisfies TranscriptResponse);
    })
    .post('/reports', (request, response) => {
      parseRequest(reportRequestSchema, request.body);
      response.sendStatus(204);
    });
}
