import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import type { ModelEndpoint } from '../../config/parseEnvironment';
import { GenerationError } from '../../modules/generation/generationError';
import { createOpenAiClient } from './createOpenAiClient';
import { rethrowEndpointError } from './rethrowEndpointError';

/** Fixed instructions, and the schema of the JSON object that the model answers with. */
export interface Prompt<T> {
  name: string;
  instructions: string;
  outputSchema: z.ZodType<T>;
}

export interface ChatModel {
  /** Sends `data` as a JSON user message, so learner text is never part of the instructions. */
  generateObject<T>(prompt: Prompt<T>, data: object, signal: AbortSignal): Promise<T>;
}

const choiceSchema = z.object({
  finish_reason: z.string(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function readContent(completion: unknown): unknown {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new GenerationError('The response is not a chat completion');
  if (choice.message.refusal) throw new GenerationError('The model refused the request');
  if (choice.finish_reason !== 'stop') {
    throw new GenerationError(`finish_reason is "${choice.finish_reason}", expected "stop"`);
  }
  try {
    return JSON.parse(choice.message.content ?? '');
  } catch {
    throw new GenerationError('The message content is not JSON');
  }
}

/** `consumeBudget` runs before each call, and throws to refuse it. */
export function createChatModel(endpoint: ModelEndpoint, consumeBudget?: () => Promise<void>): ChatModel {
  const client = createOpenAiClient(endpoint);
  return {
    async generateObject({ name, instructions, outputSchema }, data, signal) {
      await consumeBudget?.();
      const completion = await client.chat.completions
        .create(
          {
            model: endpoint.model,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: JSON.stringify(data) },
            ],
            response_format: zodResponseFormat(outputSchema, name),
          },
          { signal },
        )
        .catch(rethrowEndpointError);
      const result = outputSchema.safeParse(readContent(completion));
      if (!result.success) throw new GenerationError(`The message content does not match schema "${name}"`);
      return result.data;
    },
  };
}
