import { applyCorrections } from '@mynah/shared';
import { computeEditCost } from '../../../../../language/spelling/computeEditCost';
import { LEXICON } from '../../../../../language/spelling/lexicon';
import { respellBySound } from '../../../../../language/spelling/respellBySound';
import { suggestSpellings } from '../../../../../language/spelling/suggestSpellings';
import { isAttestedWordPair } from '../../../../../language/wordPairs';
import { getReadings } from '../../lexicon/getReadings';
import { parseSentence } from '../../parser/parseSentence';
import type { ParsedSentence, Token } from '../../parser/types';

const CANDIDATE_COUNT = 8;
const MIN_ZIPF = 2.2;
const SPELLING_BY_SOUND_COST = 3;
const FIRST_LETTER_COST = 2;
const EDIT_COST_PER_ATTESTED_PAIR = 1.5;
const ATTESTED_PAIR_BONUS = 1.5;
/** Candidates that score within this of the best are told apart by parsing the sentence with each. */
const CLOSE_SCORE_RANGE = 2;
const MAX_PARSED_CANDIDATE_COUNT = 3;
const MIN_SCORE_MARGIN = 0.3;

interface Candidate {
  spelling: string;
  /** Lower is likelier. */
  score: number;
}

function sortCandidates(candidates: Candidate[]): Candidate[] {
  return candidates.toSorted((first, second) => first.score - second.score);
}

/** Keeping "y" before an ending, as in "studys", is one slip however many letters it changes. */
function computeSpellingCost(text: string, spelling: string): number {
  if (text.replace(/ye?s$/, 'ies').replace(/y(?=ed|er|est|ly|ful|ness)/, 'i') === spelling) return 1;
  const soundCost = SPELLING_BY_SOUND_COST + computeEditCost(respellBySound(text), respellBySound(spelling));
  return Math.min(
    computeEditCost(text, spelling) + (text[0] === spelling[0] ? 0 : FIRST_LETTER_COST),
    soundCost,
  );
}

function countAttestedPairs({ previous, next }: Token, spelling: string): number {
  const pairFlags = [
    isAttestedWordPair(previous?.text ?? '', spelling),
    isAttestedWordPair(spelling, next?.text ?? ''),
  ];
  return pairFlags.filter(Boolean).length;
}

function scoreSpelling(token: Token, spelling: string): Candidate {
  const likelihood = (LEXICON.get(spelling) ?? 0) + ATTESTED_PAIR_BONUS * countAttestedPairs(token, spelling);
  return { spelling, score: computeSpellingCost(token.text, spelling) - likelihood };
}

/** Returns the correction of `token` that best fits its sentence, or null if none is near and clearly the best. */
export function selectSpelling(token: Token, { text }: ParsedSentence, maxEditCost: number): string | null {
  const candidates = sortCandidates(
    suggestSpellings(token.text, CANDIDATE_COUNT)
      .filter((spelling) => getReadings(spelling).length > 0 && (LEXICON.get(spelling) ?? 0) >= MIN_ZIPF)
      .map((spelling) => scoreSpelling(token, spelling)),
  );
  const closeCandidates = candidates
    .filter(({ score }) => score < (candidates[0]?.score ?? 0) + CLOSE_SCORE_RANGE)
    .slice(0, MAX_PARSED_CANDIDATE_COUNT);
  const addParseCost = ({ spelling, score }: Candidate): Candidate => ({
    spelling,
    score: score + 0.5 * parseSentence(applyCorrections(text, [{ ...token, suggestion: spelling }])).cost,
  });
  const [best, runnerUp] =
    closeCandidates.length > 1 ? sortCandidates(closeCandidates.map(addParseCost)) : closeCandidates;
  if (!best || (runnerUp && runnerUp.score - best.score < MIN_SCORE_MARGIN)) return null;
  // A correction that no neighbor supports may replace a rare or foreign word with an unrelated one.
  const costLimit =
    maxEditCost + EDIT_COST_PER_ATTESTED_PAIR * (countAttestedPairs(token, best.spelling) - 1);
  return computeSpellingCost(token.text, best.spelling) <= costLimit ? best.spelling : null;
}
