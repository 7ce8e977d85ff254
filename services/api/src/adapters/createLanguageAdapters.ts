import type { Environment } from '../config/parseEnvironment';
import type { ApiDependencies, CoreDependencies } from '../dependencies';
import { createFeedbackEngine } from './model/createFeedbackEngine';
import { createStoryGenerator } from './model/createStoryGenerator';
import { createSpeechService } from './speech/createSpeechService';
import { createTranscriber } from './transcription/createTranscriber';

type LanguageAdapters = Pick<ApiDependencies, 'speech' | 'transcriber' | 'feedbackEngine' | 'storyGenerator'>;

/** Builds the speech and text adapters that `environment` selects. */
export function createLanguageAdapters(environment: Environment, core: CoreDependencies): LanguageAdapters {
  return {
    speech: createSpeechService(environment, core.config),
    transcriber: createTranscriber(environment, core),
    feedbackEngine: createFeedbackEngine(environment, core),
    storyGenerator: createStoryGenerator(environment, core),
  };
}
