import { overlapsSpan, type Span } from '@mynah/shared';
import type { Analysis } from '../analyzeSentence';
import { joinSpans } from '../parser/dependencies';
import type { Phrase } from '../parser/types';
import { DOUBT_CHECKS } from './doubtChecks';

const DOUBT_LIMIT = 1;
/** Any word can be a wrong choice that no check sees, so a longer sentence needs better evidence. */
const DOUBT_PER_WORD = 0.018;

function computeOwnDoubt(analysis: Analysis, { category, parts, head, outcome }: Phrase): number {
  // Clauses with no conjunction between them lack only punctuation, which speech does not have.
  if (outcome.violation || (category === 'RunOn' && analysis.mode === 'write')) return DOUBT_LIMIT;
  if (parts.length > 0) return outcome.doubt ?? 0;
  return DOUBT_CHECKS.reduce((sum, weigh) => sum + weigh(head, analysis), DOUBT_PER_WORD);
}

/** The clauses of a run-on are separate sentences, so their doubts do not add up. */
function computeDoubt(analysis: Analysis, phrase: Phrase): number {
  const partDoubts = phrase.parts.map((part) => computeDoubt(analysis, part));
  const partDoubt =
    phrase.category === 'RunOn' ? Math.max(...partDoubts) : partDoubts.reduce((sum, doubt) => sum + doubt, 0);
  return computeOwnDoubt(analysis, phrase) + partDoubt;
}

/** Returns true if `phrase` is grammatical, the lexicon supports its word choices, and no rule objects to it. */
export function isVerifiedPhrase(analysis: Analysis, phrase: Phrase): boolean {
  const span = joinSpans(phrase.first, phrase.last);
  const overlapsPhrase = (other: Span): boolean => overlapsSpan(other, span);
  return (
    !analysis.findingsByStage.flat().some(overlapsPhrase) &&
    computeDoubt(analysis, phrase) < DOUBT_LIMIT &&
    !analysis.suspectSpans.some(overlapsPhrase)
  );
}

export function isVerifiedSentence(analysis: Analysis): boolean {
  return analysis.isComplete && analysis.fragments.every((phrase) => isVerifiedPhrase(analysis, phrase));
}
