import { applyCorrections, type Correction, overlapsSpan, sliceSpan } from '@mynah/shared';
import type { Analysis } from './analyzeSentence';
import { mapToCorrected, mapToOriginal } from './editing/mapSpans';
import { isEnglish } from './evidence/isEnglish';
import type { Diagnosis } from './explanations/types';
import type { Finding } from './rules/defineRule';
import type { Segment } from './splitSegments';

const MAX_PASS_COUNT = 5;

export interface Mistake extends Correction {
  /** More than one when the same words needed several fixes: "freind", "friend", "friends". */
  diagnoses: [...Diagnosis[], Diagnosis];
}

/** Returns the findings of the first stage that has any. Of two that overlap, the earlier rule's is kept. */
function selectFindings({ findingsByStage }: Analysis): Finding[] {
  const findings = findingsByStage.find((stageFindings) => stageFindings.length > 0) ?? [];
  return findings.filter(
    (finding, index) => !findings.slice(0, index).some((other) => overlapsSpan(other, finding)),
  );
}

/** Converts a finding in `correctedText` to a mistake in the original text, merged with those that it overlaps. */
function convertFinding(finding: Finding, correctedText: string, mistakes: Mistake[]): Mistake {
  const span = mapToOriginal(finding, mistakes);
  const earlierDiagnoses = mistakes
    .filter((mistake) => overlapsSpan(mistake, span))
    .flatMap(({ diagnoses }) => diagnoses);
  const { kind, cue, suggestion: right } = finding;
  return {
    ...span,
    suggestion: applyCorrections(correctedText, [finding], mapToCorrected(span, mistakes)),
    diagnoses: [...earlierDiagnoses, { kind, cue, right, wrong: sliceSpan(correctedText, finding) }],
  };
}

/** Finds the mistakes of one sentence. It is parsed again after each round of fixes, which can uncover more. */
export function findMistakes({ text, analyze }: Segment): Mistake[] {
  if (!isEnglish(analyze(text))) return [];
  let mistakes: Mistake[] = [];
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const earlierMistakes = mistakes;
    const correctedText = applyCorrections(text, earlierMistakes);
    const findings = selectFindings(analyze(correctedText));
    if (findings.length === 0) break;
    for (const finding of findings) {
      const mistake = convertFinding(finding, correctedText, earlierMistakes);
      mistakes = [...mistakes.filter((other) => !overlapsSpan(other, mistake)), mistake];
    }
  }
  return mistakes.toSorted((first, second) => first.start - second.start);
}
