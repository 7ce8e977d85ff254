import type { PracticeMode, Span } from '@mynah/shared';
import { findSuspectPhrases } from './evidence/suspectPhrases';
import { parseSentence } from './parser/parseSentence';
import type { Finding, SentenceInContext } from './rules/defineRule';
import { RULE_STAGES } from './rules/ruleStages';

export interface Analysis extends SentenceInContext {
  mode: PracticeMode;
  /** The findings of each stage of rules. They may overlap. */
  findingsByStage: Finding[][];
  suspectSpans: Span[];
}

export type SentenceAnalyzer = (text: string, storyTime?: string) => Analysis;

/** A speaker has no capitals or punctuation, and may repeat a word while thinking. */
function appliesToSpeech({ kind }: Finding): boolean {
  return !['capitalization', 'apostrophe', 'extraComma', 'repeatedWord'].includes(kind);
}

function analyzeSentence(sentence: SentenceInContext, mode: PracticeMode): Analysis {
  const findingsByStage = RULE_STAGES.map((rules) =>
    rules.flatMap((rule) => rule(sentence)).filter((finding) => mode === 'write' || appliesToSpeech(finding)),
  );
  return { ...sentence, mode, findingsByStage, suspectSpans: findSuspectPhrases(sentence) };
}

/** Returns an analyzer that remembers its results. Use one for each answer, so that it stays small. */
export function createSentenceAnalyzer(mode: PracticeMode): SentenceAnalyzer {
  const analysesByKey = new Map<string, Analysis>();
  return (text, storyTime) => {
    const key = JSON.stringify([text, storyTime]);
    const analysis = analysesByKey.get(key) ?? analyzeSentence({ ...parseSentence(text), storyTime }, mode);
    analysesByKey.set(key, analysis);
    return analysis;
  };
}
