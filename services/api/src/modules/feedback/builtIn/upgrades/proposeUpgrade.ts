import {
  applyCorrections,
  countWords,
  findSentenceSpans,
  type Level,
  LEVELS,
  sliceSpan,
} from '@mynah/shared';
import type { DraftFeedback } from '../../types';
import type { SentenceAnalyzer } from '../analyzeSentence';
import { createCorrection } from '../editing/createCorrection';
import { isVerifiedSentence } from '../evidence/verifyPhrase';
import { matchPatterns } from '../patterns/matchPatterns';
import { type Segment, splitSegments } from '../splitSegments';
import { UPGRADE_PATTERNS } from './upgradePatterns';

/** A sentence to shadow has to fit in one breath, and to be worth repeating. */
const MAX_WORD_COUNT = 28;
const MIN_WORD_COUNT = 3;

/** The learner's own level comes first, then the next one up, then the easier ones. */
function listSuitableLevels(level: Level): Level[] {
  const index = LEVELS.indexOf(level);
  return [...LEVELS.slice(index, index + 2), ...LEVELS.slice(0, index).reverse()];
}

function findVerifiedRewrite({ text, analyze }: Segment, level: Level): string | undefined {
  const sentence = analyze(text);
  return matchPatterns(sentence, UPGRADE_PATTERNS[level])
    .map((match) => applyCorrections(sentence.text, [createCorrection(sentence, match, match.replacement)]))
    .find((rewrite) => isVerifiedSentence(analyze(rewrite)));
}

/** Rewrites one verified sentence of `correctedAnswer`, or else offers the longest one as it is. */
export function proposeUpgrade(
  correctedAnswer: string,
  level: Level,
  analyze: SentenceAnalyzer,
): DraftFeedback['upgrade'] {
  const suitableTexts = findSentenceSpans(correctedAnswer)
    .map((span) => sliceSpan(correctedAnswer, span))
    .filter((text) => countWords(text) >= MIN_WORD_COUNT && countWords(text) <= MAX_WORD_COUNT);
  const sentences = splitSegments(correctedAnswer, analyze).filter(
    (segment) => suitableTexts.includes(segment.text) && isVerifiedSentence(segment.analyze(segment.text)),
  );
  for (const patternLevel of listSuitableLevels(level)) {
    for (const sentence of sentences) {
      const improved = findVerifiedRewrite(sentence, patternLevel);
      if (improved) return { original: sentence.text, improved };
    }
  }
  const [longest] = sentences.toSorted((first, second) => second.text.length - first.text.length);
  return longest ? { original: longest.text, improved: longest.text } : null;
}
