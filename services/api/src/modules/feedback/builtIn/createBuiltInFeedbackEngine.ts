import { applyCorrections } from '@mynah/shared';
import { isAttestedWordPair } from '../../../language/wordPairs';
import type { DraftFeedback, FeedbackEngine, FeedbackTask, Verification } from '../types';

function generateDraft({ input }: FeedbackTask): DraftFeedback {
  const errors = [...input.matchAll(/(?<=\b(?:he|she) )don(['’])t\b/gi)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    suggestion: `doesn${match[1]}t`,
    explanation: `After “he” or “she”, “${match[0]}” becomes “doesn’t”.`,
    tip: 'He, she, it: the -s must fit.',
    example: "He doesn't eat meat.",
  }));
  return { errors, phrasesUsed: [], upgrade: null };
}

function verifyDraft({ input }: FeedbackTask, { errors }: DraftFeedback): Verification {
  const words = applyCorrections(input, errors).toLowerCase().replace(/n['’]t/g, ' not').match(/\p{L}+/gu) ?? [];
  const isAttested = words.slice(1).every((word, index) => isAttestedWordPair(words[index] ?? '', word));
  const confirmedErrors = errors.map((_error, index) => ({ index, context: { start: 0, end: input.length } }));
  const verdictWithoutErrors = isAttested && words.length > 2 ? 'correct' : 'unsure';
  const verdict = errors.length > 0 ? 'incorrect' : verdictWithoutErrors;
  return { verdict, confirmedErrors, confirmedPhrases: [], isUpgradeConfirmed: false };
}

export function createBuiltInFeedbackEngine(): FeedbackEngine {
  return {
    generator: { generateFeedback: async (task) => generateDraft(task) },
    verifier: { verifyFeedback: async (task, draft) => verifyDraft(task, draft) },
  };
}
