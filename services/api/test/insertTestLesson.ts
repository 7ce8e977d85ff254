import { randomUUID } from 'node:crypto';
import { type Database, runTransaction } from '../src/db/database';
import { type CourseRow, courses, type LessonRow, lessons } from '../src/db/schema/catalog';
import { incrementContentVersion } from '../src/modules/catalog/contentCache';

const COURSE: CourseRow = {
  id: 'test-course',
  track: 'general',
  level: 'A2',
  title: 'Everyday life',
  description: 'Mornings and evenings',
  coverFile: 'course.webp',
  order: 1,
};

/** Publishes a free lesson without narration, under a new id, unless `overrides` say otherwise. */
export async function insertTestLesson(database: Database, overrides: Partial<LessonRow> = {}) {
  const lesson: LessonRow = {
    id: `lesson-${randomUUID()}`,
    courseId: COURSE.id,
    order: 1,
    title: 'A slow morning',
    free: true,
    coverFile: 'lesson.webp',
    note: null,
    sentences: [{ idx: 0, text: 'I take my time.', speaker: null, tokens: [], phraseSpans: [] }],
    wordCount: 4,
    targetPhrases: ['take my time', 'pick up', 'look forward to'],
    speakingPrompt: 'Talk about your morning.',
    writingPrompt: 'Write one sentence about your morning.',
    frames: ['I take my time when ___.'],
    narrationKey: 'test-narration-key',
    narration: null,
    ...overrides,
  };
  await runTransaction(database, async (transaction) => {
    await incrementContentVersion(transaction);
    await transaction.insert(courses).values(COURSE).onConflictDoNothing();
    await transaction.insert(lessons).values(lesson).onConflictDoUpdate({ target: lessons.id, set: lesson });
  });
  return lesson;
}
