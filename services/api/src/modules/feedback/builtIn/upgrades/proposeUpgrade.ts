import {
  applyCorrections,
  countWords,
  findSentenceSpans,
  type Level,
  LEVELS,
  sliceSpan,
} from '@mynah/shared';
import { findPhraseSpans } from '../../../../language/findPhraseSpans';
import type { DraftFeedback, FeedbackTask } from '../../types';
import type { SentenceAnalyzer } from '../analyzeSentence';
import { createCorrection } from '../editing/createCorrection';
import { isVerifiedSentence } from '../evidence/verifyPhrase';
import { matchPatterns } from '../patterns/matchPatterns';
import type { RewritePattern } from '../patterns/parsePatterns';
import { type Segment, splitSegments } from '../splitSegments';
import { CONTRACTION_PATTERNS } from './contractions';
import { UPGRADE_PATTERNS } from './upgradePatterns';

/** A sentence to shadow has to fit in one breath, and to be worth repeating. */
const MAX_WORD_COUNT = 28;
const MIN_WORD_COUNT = 3;
const MAX_SENTENCE_COUNT = 10;

/** The learner's own level comes first, then the next one up, then the two below. */
function listSuitablePatterns(level: Level): RewritePattern[][] {
  const index = LEVELS.indexOf(level);
  const levels = [...LEVELS.slice(index, index + 2), ...LEVELS.slice(0, index).reverse().slice(0, 2)];
  return [...levels.map((suitableLevel) => UPGRADE_PATTERNS[suitableLevel]), CONTRACTION_PATTERNS];
}

/** A rewrite keeps each of `targetPhrases` that the learner used, because the lesson asked for it. */
function findVerifiedRewrite(
  { text, analyze }: Segment,
  patterns: RewritePattern[],
  targetPhrases: readonly string[],
): string | undefined {
  const usedPhrases = targetPhrases.filter((phrase) => findPhraseSpans(text, phrase).length > 0);
  const sentence = analyze(text);
  return matchPatterns(sentence, patterns)
    .map((match) => applyCorrections(sentence.text, [createCorrection(sentence, match, match.replacement)]))
    .filter((rewrite) => usedPhrases.every((phrase) => findPhraseSpans(rewrite, phrase).length > 0))
    .find((rewrite) => isVerifiedSentence(analyze(rewrite)));
}

/** Rewrites one verified sentence of `correctedAnswer`, or else offers the longest one as it is. */
export async function proposeUpgrade(
  correctedAnswer: string,
  { level, targetPhrases }: FeedbackTask,
  analyze: SentenceAnalyzer,
): Promise<DraftFeedback['upgrade']> {
  const suitableTexts = findSentenceSpans(correctedAnswer)
    .map((span) => sliceSpan(correctedAnswer, span))
    .filter((text) => countWords(text) >= MIN_WORD_COUNT && countWords(text) <= MAX_WORD_COUNT);
  const sentences: Segment[] = [];
  for await (const segment of splitSegments(correctedAnswer, analyze)) {
    if (suitableTexts.includes(segment.text) && isVerifiedSentence(segment.analyze(segment.text)))
      sentences.push(segment);
    if (sentences.length === MAX_SENTENCE_COUNT) break;
  }
  for (const patterns of listSuitablePatterns(level)) {
    for (const sentence of sentences) {
      const improved = findVerifiedRewrite(sentence, patterns, targetPhrases);
      if (improved) return { original: sentence.text, improved };
    }
  }
  const [longest] = sentences.toSorted((first, second) => second.text.length - first.text.length);
  return longest ? { original: longest.text, improved: longest.text } : null;
}
