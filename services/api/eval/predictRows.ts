import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { runFeedbackPipeline } from '../src/modules/feedback/runFeedbackPipeline';
import type { FeedbackEngine, FeedbackTask } from '../src/modules/feedback/types';
import type { ExpectedRow, ScoredRow } from './computeMetrics';

const MAX_CONCURRENT_ROW_COUNT = 4;

export function createWritingTask(input: string): FeedbackTask {
  return {
    input,
    mode: 'write',
    nativeLang: 'en',
    level: 'B1',
    prompt: 'Write one sentence on any topic.',
    targetPhrases: [],
  };
}

/** Runs the pipeline on each row. A row whose call fails is unverified, and is reported to `onFailure`. */
export function predictRows(
  engine: FeedbackEngine,
  rows: ExpectedRow[],
  onFailure: (reason: string) => void,
): Promise<ScoredRow[]> {
  return pLimit(MAX_CONCURRENT_ROW_COUNT).map(rows, async (row) => {
    // Without this, rows that finish synchronously would starve one that waits for the event loop.
    await setImmediate();
    const feedback = await runFeedbackPipeline(engine, createWritingTask(row.text), { onFailure });
    return {
      ...row,
      verified: feedback !== null,
      isCorrect: feedback?.isCorrect ?? false,
      errors: feedback?.errors.map(({ start, end, suggestion }) => ({ start, end, suggestion })) ?? [],
    };
  });
}
