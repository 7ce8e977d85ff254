import type { NativeLanguage } from '@mynah/shared';
import type { DraftError } from '../../types';
import { CHINESE_TEMPLATES } from './chinese';
import { ENGLISH_TEMPLATES } from './english';
import { JAPANESE_TEMPLATES } from './japanese';
import { KOREAN_TEMPLATES } from './korean';
import { PORTUGUESE_TEMPLATES } from './portuguese';
import { selectExample } from './selectExample';
import { SPANISH_TEMPLATES } from './spanish';
import { VIETNAMESE_TEMPLATES } from './vietnamese';
import type { Diagnosis, Templates } from './types';

const TEMPLATES: Record<NativeLanguage, Templates> = {
  en: ENGLISH_TEMPLATES,
  vi: VIETNAMESE_TEMPLATES,
  es: SPANISH_TEMPLATES,
  pt: PORTUGUESE_TEMPLATES,
  zh: CHINESE_TEMPLATES,
  ja: JAPANESE_TEMPLATES,
  ko: KOREAN_TEMPLATES,
};

function fillTemplate(template: string, diagnosis: Diagnosis): string {
  return template.replace(
    /\{(wrong|right|cue)\}/g,
    (_placeholder, name: 'wrong' | 'right' | 'cue') => diagnosis[name],
  );
}

/** Explains each step of a correction in turn. The tip and the example are those of the last step. */
export function explainMistake(
  diagnoses: readonly [...Diagnosis[], Diagnosis],
  language: NativeLanguage,
): Pick<DraftError, 'explanation' | 'tip' | 'example'> {
  const templates = TEMPLATES[language];
  const lastDiagnosis = diagnoses.at(-1) ?? diagnoses[0];
  return {
    explanation: diagnoses
      .map((diagnosis) => fillTemplate(templates[diagnosis.kind].explanation, diagnosis))
      .join(' '),
    tip: fillTemplate(templates[lastDiagnosis.kind].tip, lastDiagnosis),
    example: selectExample(lastDiagnosis),
  };
}
