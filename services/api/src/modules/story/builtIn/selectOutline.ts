import { partition, shuffle, sortBy } from 'es-toolkit';
import { findRevealedWords } from '../occurrences';
import type { StoryTask, StoryWord } from '../types';
import { EASY_OUTLINES } from './easyOutlines';
import type { Outline } from './outline';
import { RICH_OUTLINES } from './richOutlines';

/** Returns the outlines in random order, except that those at the level come first and recent ones last. */
function rankOutlines({ level, recentTitles }: StoryTask): Outline[] {
  const isBeginner = level === 'A1' || level === 'A2';
  const tiers = isBeginner ? [EASY_OUTLINES, RICH_OUTLINES] : [RICH_OUTLINES, EASY_OUTLINES];
  const titlesOldestFirst = recentTitles.toReversed();
  return tiers.flatMap((tier) =>
    sortBy(shuffle(tier), [({ title }) => titlesOldestFirst.lastIndexOf(title)]),
  );
}

/** Keeps `beatCount` random beats, preferring those that contain none of `words`. */
function selectBeats(outline: Outline, words: readonly StoryWord[], beatCount: number): Outline {
  const [safeBeats, revealingBeats] = partition(
    shuffle(outline.beats),
    (beat) => findRevealedWords(words, beat).length === 0,
  );
  return { ...outline, beats: [...safeBeats, ...revealingBeats].slice(0, beatCount) };
}

function countRevealedWords({ title, opening, beats, ending }: Outline, words: readonly StoryWord[]): number {
  return findRevealedWords(words, [`${title}.`, opening, ...beats, ending].join('\n')).length;
}

/** Returns the highest-ranked outline, cut to `beatCount` beats, that reveals the fewest of the task's words. */
export function selectOutline(task: StoryTask, beatCount: number): Outline {
  const revealingOutlines: Outline[] = [];
  for (const fullOutline of rankOutlines(task)) {
    const outline = selectBeats(fullOutline, task.words, beatCount);
    if (countRevealedWords(outline, task.words) === 0) return outline;
    revealingOutlines.push(outline);
  }
  return revealingOutlines.reduce((best, outline) =>
    countRevealedWords(outline, task.words) < countRevealedWords(best, task.words) ? outline : best,
  );
}
