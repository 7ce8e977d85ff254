import { shuffle, zip } from 'es-toolkit';
import type { GeneratedStory, StoryGenerator, StoryTask } from '../types';
import { concatenatePassages, embedPassage } from './passages';
import { selectClues } from './selectClues';
import { selectOutline } from './selectOutline';

function composeStory(task: StoryTask): GeneratedStory {
  const clues = shuffle(selectClues(task.words));
  const { title, opening, beats, ending } = selectOutline(task, clues.length);
  const paragraphs = zip(beats, clues).map(([beat, clue]) => embedPassage(beat, embedPassage('"{}"', clue)));
  const parts = [opening, ...paragraphs].flatMap((paragraph) => [paragraph, '\n\n']);
  return { title, ...concatenatePassages([...parts, ending]) };
}

/** Returns the generator that quotes each word's example sentence or definition inside a prewritten outline. */
export function createBuiltInStoryGenerator(): StoryGenerator {
  return { generateStory: async (task) => composeStory(task) };
}
