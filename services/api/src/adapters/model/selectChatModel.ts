import { z } from 'zod';
import { type Environment, parseEnvironment, parseModelEndpoint } from '../../config/parseEnvironment';
import type { CoreDependencies } from '../../dependencies';
import { OperatorError } from '../../errors';
import { consumeModelCallBudget } from '../../modules/generation/quotas';
import { type ChatModel, createChatModel } from './chatModel';

const engineConfigSchema = z.object({ FEEDBACK_ENGINE: z.enum(['model', 'rules']).default('model') });

/** Returns the model for feedback and stories, or null when `FEEDBACK_ENGINE` selects the built-in engines. */
export function selectChatModel(environment: Environment, core?: CoreDependencies): ChatModel | null {
  if (parseEnvironment(engineConfigSchema, environment).FEEDBACK_ENGINE === 'rules') return null;
  const endpoint = parseModelEndpoint('LLM', environment);
  if (!endpoint) {
    throw new OperatorError(
      'LLM_BASE_URL is required when FEEDBACK_ENGINE is "model", the default. Set LLM_BASE_URL and LLM_MODEL, ' +
        'or set FEEDBACK_ENGINE=rules to use the built-in checker and story generator.',
    );
  }
  return createChatModel(endpoint, core && (() => consumeModelCallBudget(core)));
}
