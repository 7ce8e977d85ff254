import { applyCorrections } from '@mynah/shared';
import { findPhraseSpans } from '../../../language/findPhraseSpans';
import type { DraftError, DraftFeedback, FeedbackTask } from '../types';
import type { SentenceAnalyzer } from './analyzeSentence';
import { shiftSpan } from './editing/mapSpans';
import { explainMistake } from './explanations/explainMistake';
import { findMistakes } from './findMistakes';
import { splitSegments } from './splitSegments';
import { proposeUpgrade } from './upgrades/proposeUpgrade';

export async function generateDraft(task: FeedbackTask, analyze: SentenceAnalyzer): Promise<DraftFeedback> {
  const { input, nativeLang, targetPhrases } = task;
  const errors: DraftError[] = [];
  for await (const segment of splitSegments(input, analyze)) {
    for (const { diagnoses, ...correction } of findMistakes(segment)) {
      errors.push({ ...shiftSpan(correction, segment.start), ...explainMistake(diagnoses, nativeLang) });
    }
  }
  return {
    errors,
    phrasesUsed: targetPhrases.filter((phrase) => findPhraseSpans(input, phrase).length > 0),
    upgrade: await proposeUpgrade(applyCorrections(input, errors), task, analyze),
  };
}
