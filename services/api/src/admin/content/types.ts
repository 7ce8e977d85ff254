import type { LessonRow } from '../../db/schema/catalog';
import type { DailyReadRow, WeekRow } from '../../db/schema/dailyRead';
import type { HeadwordIndex } from '../../language/headwordIndex';
import type { NarrationScript } from '../../modules/speech/types';
import type { ContentProblem } from '../contentProblem';
import type { CoreEntry } from '../dictionary/loadCoreDictionary';

export type NarrationColumns = Pick<LessonRow, 'narrationKey' | 'narration'>;

export interface NarratedDraft {
  id: string;
  script: NarrationScript;
}

/** A draft is a row without the columns that publication decides: its narration, or its date. */
export type LessonDraft = Omit<LessonRow, keyof NarrationColumns> & NarratedDraft;
export type ArticleDraft = Omit<DailyReadRow, keyof NarrationColumns> & NarratedDraft;
export type WeekDraft = Omit<WeekRow, 'weekStart'>;

/** What the loaders of single files share. They append to its collections. */
export interface LoadContext {
  contentDirectory: string;
  headwordIndex: HeadwordIndex;
  coreEntriesByKey: ReadonlyMap<string, CoreEntry>;
  problems: ContentProblem[];
  filesById: Map<string, string>;
  /** The source image's path, by the name of the cover's media file. */
  coverSources: Map<string, string>;
}
