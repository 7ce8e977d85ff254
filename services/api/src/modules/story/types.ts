import type { DictEntry, Level, Story } from '@mynah/shared';

export type StoryWord = Pick<DictEntry, 'headword' | 'senses' | 'forms'>;

export interface StoryTask {
  /** Distinct dictionary entries. */
  words: readonly StoryWord[];
  level: Level;
  /** The titles of the learner's latest stories, newest first. */
  recentTitles: readonly string[];
}

export type GeneratedStory = Omit<Story, 'audioUrl'>;

/** A part of a story. Its blanks are spans of its own `text`. */
export type Passage = Pick<Story, 'text' | 'blanks'>;

export interface StoryGenerator {
  generateStory(task: StoryTask): Promise<GeneratedStory>;
}
