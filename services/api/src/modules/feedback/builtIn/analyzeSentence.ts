import type { PracticeMode } from '@mynah/shared';
import { parseSentence } from './parser/parseSentence';
import type { ParsedSentence } from './parser/types';
import type { Finding } from './rules/defineRule';
import { RULE_STAGES } from './rules/ruleStages';

export interface Analysis extends ParsedSentence {
  mode: PracticeMode;
  /** The findings of each stage of rules. They may overlap. */
  findingsByStage: Finding[][];
}

export type SentenceAnalyzer = (text: string) => Analysis;

function isAudible({ kind }: Finding): boolean {
  return kind !== 'capitalization' && kind !== 'apostrophe' && kind !== 'repeatedWord';
}

function analyzeSentence(text: string, mode: PracticeMode): Analysis {
  const sentence = parseSentence(text);
  const findingsByStage = RULE_STAGES.map((rules) =>
    rules.flatMap((rule) => rule(sentence)).filter((finding) => mode === 'write' || isAudible(finding)),
  );
  return { ...sentence, mode, findingsByStage };
}

/** Returns an analyzer that parses each distinct text once. Use one for each answer, so that it stays small. */
export function createSentenceAnalyzer(mode: PracticeMode): SentenceAnalyzer {
  const analysesByText = new Map<string, Analysis>();
  return (text) => {
    const analysis = analysesByText.get(text) ?? analyzeSentence(text, mode);
    analysesByText.set(text, analysis);
    return analysis;
  };
}
