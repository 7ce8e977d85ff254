import type { DailyRead, DailyReadWeek, WeekSummary } from '@mynah/shared';
import type { DailyReadRow, WeekRow } from '../../db/schema/dailyRead';
import { buildSentences } from '../catalog/responses';
import { createAudioUrl, createCoverUrl } from '../media/mediaUrls';

export function buildWeekSummary({ weekStart, question, coverFile }: WeekRow): WeekSummary {
  return { weekStart, question, coverUrl: createCoverUrl(coverFile) };
}

function buildDailyRead(day: DailyReadRow, { weekStart, question }: WeekRow): DailyRead {
  const { id, dayIdx, title, perspective, keyPhrases, wordCount, narration } = day;
  return {
    id,
    weekStart,
    question,
    dayIdx,
    title,
    perspective,
    keyPhrases,
    wordCount,
    body: buildSentences(day),
    audioUrl: narration && createAudioUrl(narration.audioFile),
    durationMs: narration && narration.durationMs,
  };
}

/** Returns the week with its first `dayCount` days. */
export function buildWeek(week: WeekRow, days: readonly DailyReadRow[], dayCount: number): DailyReadWeek {
  const openDays = days.filter((day) => day.dayIdx <= dayCount);
  return { ...buildWeekSummary(week), days: openDays.map((day) => buildDailyRead(day, week)) };
}
