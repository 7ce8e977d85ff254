import { existsSync } from 'node:fs';
import path from 'node:path';
import type { CourseRow } from '../../db/schema/catalog';
import { OperatorError } from '../../errors';
import { createHeadwordIndex } from '../../language/headwordIndex';
import { ContentProblemsError } from '../contentProblem';
import { type CoreEntry, loadCoreDictionary } from '../dictionary/loadCoreDictionary';
import { loadCourses } from './loadCourses';
import { loadWeeks } from './loadWeeks';
import type { ArticleDraft, LessonDraft, LoadContext, WeekDraft } from './types';

/** A content directory that passed validation. */
export interface Content extends Pick<LoadContext, 'coverSources'> {
  courses: CourseRow[];
  lessons: LessonDraft[];
  weeks: WeekDraft[];
  articles: ArticleDraft[];
  coreEntries: CoreEntry[];
}

/** Reads and validates every content file. Throws a `ContentProblemsError` that lists every problem. */
export async function loadContent(contentDirectory: string): Promise<Content> {
  if (!existsSync(contentDirectory)) {
    throw new OperatorError(`The content directory ${path.resolve(contentDirectory)} does not exist`);
  }
  const { entries: coreEntries, problems } = await loadCoreDictionary(
    path.join(contentDirectory, 'dictionary'),
  );
  const context: LoadContext = {
    contentDirectory,
    problems,
    headwordIndex: createHeadwordIndex(coreEntries),
    coreEntriesByKey: new Map(coreEntries.map((entry) => [entry.key, entry])),
    filesById: new Map(),
    coverSources: new Map(),
  };
  const { courses, lessons } = await loadCourses(context);
  const { weeks, articles } = await loadWeeks(context);
  if (problems.length > 0) throw new ContentProblemsError(problems);
  return { courses, lessons, weeks, articles, coreEntries, coverSources: context.coverSources };
}
