import { sample } from 'es-toolkit';
import { GenerationError } from '../../../modules/generation/generationError';
import { runWithTimeout } from '../../../modules/generation/runWithTimeout';
import type { StoryGenerator, StoryWord } from '../../../modules/story/types';
import type { ChatModel } from '../chatModel';
import { listStoryProblems } from './listStoryProblems';
import { parseStory } from './parseStory';
import { STORY_PROMPT } from './storyPrompt';

/** Two calls of 15 s fit in the 35 s that the app waits. */
const MAX_ATTEMPT_COUNT = 2;

/** Given the same words, a model tends to repeat its plot. A random setting prevents that. */
const SETTINGS = [
  'a night market',
  'a ferry in fog',
  'a small hotel',
  'a rooftop garden',
  'a wedding',
  'a repair shop',
  'a museum at closing time',
  'a bakery before dawn',
  'a stuck elevator',
  'a mountain hut',
  'a library',
  'a first day at work',
  'a laundromat',
  'a village festival',
  'a power cut',
  'an airport',
  'a moving day',
  'a cooking class',
  'the last bus',
  'a radio station',
];

function describeWord({ headword, senses: [sense] }: StoryWord): object {
  return { headword, partOfSpeech: sense.pos, definition: sense.def, collocations: sense.collocations };
}

/** A story that fails validation is requested again, with the reasons. */
export function createModelStoryGenerator(model: ChatModel): StoryGenerator {
  return {
    async generateStory({ words, level, recentTitles }) {
      const data = { words: words.map(describeWord), level, setting: sample(SETTINGS), recentTitles };
      let previousProblems: string[] = [];
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
        const output = await runWithTimeout((signal) =>
          model.generateObject(STORY_PROMPT, { ...data, previousProblems }, signal),
        );
        const story = parseStory(output);
        previousProblems = listStoryProblems(story, words);
        if (previousProblems.length === 0) return story;
      }
      throw new GenerationError(`The model's story is invalid: ${previousProblems.join('; ')}`);
    },
  };
}
