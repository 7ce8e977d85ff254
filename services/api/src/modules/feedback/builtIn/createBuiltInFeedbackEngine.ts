import type { FeedbackEngine, FeedbackTask } from '../types';
import { createSentenceAnalyzer, type SentenceAnalyzer } from './analyzeSentence';
import { generateDraft } from './generateDraft';
import { verifyDraft } from './verifyDraft';

/** The rule-based engine, which needs no model. docs/feedback-accuracy.md describes how it works. */
export function createBuiltInFeedbackEngine(): FeedbackEngine {
  // The two passes over one task read the same sentences, so they share the parses.
  const analyzersByTask = new WeakMap<FeedbackTask, SentenceAnalyzer>();

  function getAnalyzer(task: FeedbackTask): SentenceAnalyzer {
    const analyzer = analyzersByTask.get(task) ?? createSentenceAnalyzer(task.mode);
    analyzersByTask.set(task, analyzer);
    return analyzer;
  }

  return {
    generator: { generateFeedback: async (task) => generateDraft(task, getAnalyzer(task)) },
    verifier: { verifyFeedback: async (task, draft) => verifyDraft(task, draft, getAnalyzer(task)) },
  };
}
