import type { Environment } from '../../config/parseEnvironment';
import type { CoreDependencies } from '../../dependencies';
import { createBuiltInStoryGenerator } from '../../modules/story/builtIn/createBuiltInStoryGenerator';
import type { StoryGenerator } from '../../modules/story/types';
import { selectChatModel } from './selectChatModel';
import { createModelStoryGenerator } from './story/createModelStoryGenerator';

/** Builds the story generator that `FEEDBACK_ENGINE` selects. */
export function createStoryGenerator(environment: Environment, core: CoreDependencies): StoryGenerator {
  const model = selectChatModel(environment, core);
  return model ? createModelStoryGenerator(model) : createBuiltInStoryGenerator();
}
