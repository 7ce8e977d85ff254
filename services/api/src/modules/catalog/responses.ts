import { type CoursesResponse, type Lesson, type LessonSummary, type Sentence, TRACKS } from '@mynah/shared';
import type { CourseRow, LessonRow } from '../../db/schema/catalog';
import { createAudioUrl, createCoverUrl, createSignedAudioUrl } from '../media/mediaUrls';
import type { SentenceAudio } from '../speech/types';
import type { LessonSummaryRow, LessonWithCourse } from './queries';

const NO_SENTENCE_AUDIO: SentenceAudio = { audioStartMs: 0, audioEndMs: 0, waveform: [] };

/** What the audio URL of a paid lesson is signed with. */
interface AudioSigning {
  serverSecret: string;
  expiresAt: Date;
}

export function buildSentences({
  sentences,
  narration,
}: Pick<LessonRow, 'sentences' | 'narration'>): Sentence[] {
  return sentences.map((sentence, index) => ({
    ...sentence,
    ...(narration?.sentences[index] ?? NO_SENTENCE_AUDIO),
  }));
}

function buildLessonSummary(lesson: LessonSummaryRow, { track, level }: CourseRow): LessonSummary {
  const { id, courseId, title, free, wordCount, durationMs } = lesson;
  const coverUrl = createCoverUrl(lesson.coverFile);
  const phraseCount = lesson.targetPhrases.length;
  return { id, courseId, track, level, title, free, coverUrl, wordCount, phraseCount, durationMs };
}

function compareCourses(first: CourseRow, second: CourseRow): number {
  const trackOrder = TRACKS.indexOf(first.track) - TRACKS.indexOf(second.track);
  return trackOrder || first.order - second.order || first.id.localeCompare(second.id);
}

/** Orders courses by track and `order`, and omits a course without lessons. */
export function buildCoursesResponse(
  courseRows: CourseRow[],
  lessonRows: LessonSummaryRow[],
): CoursesResponse {
  const courses = courseRows.toSorted(compareCourses).map((course) => {
    const { coverFile, ...fields } = course;
    const lessons = lessonRows
      .filter((lesson) => lesson.courseId === course.id)
      .map((lesson) => buildLessonSummary(lesson, course));
    return {
      ...fields,
      coverUrl: createCoverUrl(coverFile),
      free: lessons.every(({ free }) => free),
      lessons,
    };
  });
  return { courses: courses.filter((course) => course.lessons.length > 0) };
}

function buildLessonAudio(
  { free, narration }: LessonRow,
  { serverSecret, expiresAt }: AudioSigning,
): Pick<Lesson, 'audioUrl' | 'audioExpiresAt'> {
  if (!narration) return { audioUrl: null, audioExpiresAt: null };
  if (free) return { audioUrl: createAudioUrl(narration.audioFile), audioExpiresAt: null };
  const audioUrl = createSignedAudioUrl(serverSecret, narration.audioFile, expiresAt);
  return { audioUrl, audioExpiresAt: expiresAt.toISOString() };
}

export function buildLesson({ lesson, course }: LessonWithCourse, signing: AudioSigning): Lesson {
  const { note, targetPhrases, speakingPrompt, writingPrompt, frames, narration } = lesson;
  return {
    ...buildLessonSummary({ ...lesson, durationMs: narration?.durationMs ?? null }, course),
    ...buildLessonAudio(lesson, signing),
    sentences: buildSentences(lesson),
    note,
    targetPhrases,
    speakingPrompt,
    writingPrompt,
    frames,
  };
}
