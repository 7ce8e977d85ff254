import type { MistakeKind } from './examples';

/** One step of a correction, in the learner's own words. */
export interface Diagnosis {
  kind: MistakeKind;
  wrong: string;
  right: string;
  cue: string;
}

/** Plain text with the placeholders {wrong}, {right} and {cue}, which a `Diagnosis` fills. */
export type Templates = Record<MistakeKind, { explanation: string; tip: string }>;
