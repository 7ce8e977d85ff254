import { feedbackRequestSchema } from '@mynah/shared';
import { Router } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { prepareSpellingIndex } from '../../language/spelling/spellingIndex';
import { parseRequest } from '../../middleware/parseRequest';
import { requireLessonAccess } from '../billing/access';
import { getLessonPractice } from '../catalog/queries';
import { createQuotaLimiter } from '../generation/quotas';
import { buildFeedbackResponse } from './buildFeedbackResponse';
import { runFeedbackPipeline } from './runFeedbackPipeline';

export function createFeedbackRouter(dependencies: ApiDependencies): Router {
  const { config, database, feedbackEngine, logger } = dependencies;
  const logFailure = (reason: string): void => logger.warn({ reason }, 'Feedback failed');
  const consumeQuota = createQuotaLimiter(dependencies, 'feedback');

  return Router().post('/feedback', consumeQuota, async (request, response) => {
    const { lessonId, ...answer } = parseRequest(feedbackRequestSchema, request.body);
    const lesson = await getLessonPractice(database, lessonId);
    await requireLessonAccess(dependencies, request, lesson);
    await prepareSpellingIndex();

    const prompt = answer.mode === 'speak' ? lesson.speakingPrompt : lesson.writingPrompt;
    const task = { ...answer, prompt, targetPhrases: lesson.targetPhrases };
    const feedback = await runFeedbackPipeline(feedbackEngine, task, { onFailure: logFailure });
    response.json(buildFeedbackResponse(feedback, config.SERVER_SECRET));
  });
}
