import { buildLesson } from '@test/builders';
import { LESSON_STEPS } from '../lessonSteps';
import { findNextLesson, rankLessons, type SuggestionContext } from './suggestLessons';

const FIRST = buildLesson('first', []);
const PAID = buildLesson('paid', [], { free: false });
const ADVANCED = buildLesson('advanced', [], { level: 'C1' });
const LAST = buildLesson('last', []);
const LESSONS = [FIRST, PAID, ADVANCED, LAST];

function buildContext(completeIds: string[] = [], hasFullAccess = false): SuggestionContext {
  return {
    stepsByLessonId: Object.fromEntries(completeIds.map((id) => [id, LESSON_STEPS])),
    isLocked: (lesson) => !lesson.free && !hasFullAccess,
  };
}

it('ranks available lessons first, then locked ones, then complete ones', () => {
  expect(rankLessons([FIRST, PAID, LAST], buildContext(['first']))).toEqual([LAST, PAID, FIRST]);
});

describe('findNextLesson', () => {
  it('follows the catalogue’s order with full access', () => {
    expect(findNextLesson(LESSONS, FIRST, buildContext([], true))).toBe(PAID);
  });

  it('skips locked lessons and other levels', () => {
    expect(findNextLesson(LESSONS, FIRST, buildContext())).toBe(LAST);
  });

  it('wraps round to an earlier unfinished lesson', () => {
    expect(findNextLesson(LESSONS, LAST, buildContext())).toBe(FIRST);
  });

  it('returns a locked lesson once the free ones are complete', () => {
    expect(findNextLesson(LESSONS, LAST, buildContext(['first']))).toBe(PAID);
  });

  it('returns undefined when the rest of the level is complete', () => {
    expect(findNextLesson(LESSONS, LAST, buildContext(['first', 'paid']))).toBeUndefined();
  });
});
