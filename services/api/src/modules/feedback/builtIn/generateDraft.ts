import { applyCorrections } from '@mynah/shared';
import { findPhraseSpans } from '../../../language/findPhraseSpans';
import type { DraftFeedback, FeedbackTask } from '../types';
import type { SentenceAnalyzer } from './analyzeSentence';
import { shiftSpan } from './editing/mapSpans';
import { explainMistake } from './explanations/explainMistake';
import { findMistakes } from './findMistakes';
import { splitSegments } from './splitSegments';
import { proposeUpgrade } from './upgrades/proposeUpgrade';

export function generateDraft(task: FeedbackTask, analyze: SentenceAnalyzer): DraftFeedback {
  const { input, nativeLang, level, targetPhrases } = task;
  const errors = splitSegments(input, analyze)
    .flatMap((segment) => findMistakes(segment).map((mistake) => shiftSpan(mistake, segment.start)))
    .map(({ diagnoses, ...correction }) => ({ ...correction, ...explainMistake(diagnoses, nativeLang) }));
  return {
    errors,
    phrasesUsed: targetPhrases.filter((phrase) => findPhraseSpans(input, phrase).length > 0),
    upgrade: proposeUpgrade(applyCorrections(input, errors), level, analyze),
  };
}
