import type { Environment } from '../../config/parseEnvironment';
import type { CoreDependencies } from '../../dependencies';
import { createBuiltInFeedbackEngine } from '../../modules/feedback/builtIn/createBuiltInFeedbackEngine';
import type { FeedbackEngine } from '../../modules/feedback/types';
import { createModelGenerator } from './feedback/createModelGenerator';
import { createModelVerifier } from './feedback/createModelVerifier';
import { selectChatModel } from './selectChatModel';

/** Builds the engine that `FEEDBACK_ENGINE` selects. Without `core`, model calls have no daily budget. */
export function createFeedbackEngine(environment: Environment, core?: CoreDependencies): FeedbackEngine {
  const model = selectChatModel(environment, core);
  if (!model) return createBuiltInFeedbackEngine();
  return { generator: createModelGenerator(model), verifier: createModelVerifier(model) };
}
