import { existsSync } from 'node:fs';
import path from 'node:path';
import { contentIdSchema } from '@mynah/shared';
import { z } from 'zod';
import type { CourseRow } from '../../db/schema/catalog';
import { loadCover } from './covers';
import { courseFileSchema, lessonBodySchema, lessonFileSchema } from './fileSchemas';
import { listSubdirectories, listYamlFiles } from './listFiles';
import { loadBody } from './loadBody';
import { readYamlFile, validateYamlFile, type YamlFile } from './readYamlFile';
import { registerId } from './registerId';
import type { LessonDraft, LoadContext } from './types';

const COURSE_FILE_NAME = 'course.yaml';

const lessonIdsSchema = z.object({ lessons: z.array(contentIdSchema) });

type LessonFields = Omit<LessonDraft, 'id' | 'courseId' | 'order'>;

interface LoadedCourses {
  courses: CourseRow[];
  lessons: LessonDraft[];
}

async function loadLesson(lessonPath: string, context: LoadContext): Promise<LessonFields | null> {
  const file = readYamlFile(lessonPath, context.problems);
  if (!file) return null;
  const lesson = validateYamlFile(file, lessonFileSchema);
  const coverFile = await loadCover(file, context);
  const source = lessonBodySchema.safeParse(file.data).data;
  const body =
    source &&
    (await loadBody(source, { field: 'targetPhrases', phrases: source.targetPhrases }, file, context));
  if (!lesson || !coverFile || !body) return null;

  const { title, free, note = null, speakingPrompt, writingPrompt, frames } = lesson;
  const { phrases: targetPhrases, ...text } = body;
  return { ...text, title, free, coverFile, note, targetPhrases, speakingPrompt, writingPrompt, frames };
}

/** Returns the lesson ids that the course lists. Reports where they differ from its lesson files. */
function readLessonIds(courseFile: YamlFile, lessonPaths: string[]): string[] {
  const lessonIds = lessonIdsSchema.safeParse(courseFile.data).data?.lessons;
  if (!lessonIds) return [];
  const fileIds = lessonPaths.map((lessonPath) => path.parse(lessonPath).name);
  for (const [index, id] of lessonIds.entries()) {
    if (!fileIds.includes(id))
      courseFile.reportProblem(['lessons', index], `The file ${id}.yaml does not exist`);
    if (lessonIds.indexOf(id) < index)
      courseFile.reportProblem(['lessons', index], `lessons: Lists "${id}" twice`);
  }
  for (const id of fileIds.filter((fileId) => !lessonIds.includes(fileId))) {
    courseFile.reportProblem(['lessons'], `lessons: Must list "${id}", whose file is in this directory`);
  }
  return lessonIds;
}

async function loadCourseRow(id: string, file: YamlFile, context: LoadContext): Promise<CourseRow | null> {
  const course = validateYamlFile(file, courseFileSchema);
  const coverFile = await loadCover(file, context);
  if (!course || !coverFile) return null;
  const { track, level, title, description, order } = course;
  return { id, track, level, title, description, order, coverFile };
}

/** Loads `courses/<course id>/course.yaml` and the lesson files beside it. */
export async function loadCourses(context: LoadContext): Promise<LoadedCourses> {
  const courses: CourseRow[] = [];
  const lessons: LessonDraft[] = [];
  for (const directory of listSubdirectories(path.join(context.contentDirectory, 'courses'))) {
    const courseId = path.basename(directory);
    const coursePath = path.join(directory, COURSE_FILE_NAME);
    const lessonPaths = listYamlFiles(directory).filter((filePath) => filePath !== coursePath);
    if (lessonPaths.length === 0 && !existsSync(coursePath)) continue;

    registerId(courseId, coursePath, context);
    const courseFile = readYamlFile(coursePath, context.problems);
    const lessonIds = courseFile ? readLessonIds(courseFile, lessonPaths) : [];
    const course = courseFile && (await loadCourseRow(courseId, courseFile, context));
    if (course) courses.push(course);

    for (const lessonPath of lessonPaths) {
      const id = path.parse(lessonPath).name;
      registerId(id, lessonPath, context);
      const lesson = await loadLesson(lessonPath, context);
      if (lesson) lessons.push({ ...lesson, id, courseId, order: lessonIds.indexOf(id) + 1 });
    }
  }
  return { courses, lessons };
}
