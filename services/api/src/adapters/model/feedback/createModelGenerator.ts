import type { FeedbackGenerator } from '../../../modules/feedback/types';
import type { ChatModel } from '../chatModel';
import { describeTask } from './describeTask';
import { GENERATOR_PROMPT } from './generatorPrompt';
import { convertDeletion, locateQuote } from './locateQuote';

export function createModelGenerator(model: ChatModel): FeedbackGenerator {
  return {
    async generateFeedback(task, signal) {
      const output = await model.generateObject(GENERATOR_PROMPT, describeTask(task), signal);
      // Models miscount offsets, so they quote the input and the spans are computed here.
      const errors = output.errors.map(({ quote, occurrence, suggestion, ...teaching }) => {
        const span = locateQuote(task.input, quote, occurrence);
        const replacement = suggestion.trim();
        const correction = replacement
          ? { ...span, suggestion: replacement }
          : convertDeletion(task.input, span);
        return { ...correction, ...teaching };
      });
      // Throws if the model credits the learner with words that the input does not hold.
      for (const { quote } of output.phrasesUsed) locateQuote(task.input, quote, 1);
      return { errors, phrasesUsed: output.phrasesUsed.map(({ phrase }) => phrase), upgrade: output.upgrade };
    },
  };
}
