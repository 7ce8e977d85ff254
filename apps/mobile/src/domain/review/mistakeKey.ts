import type { MistakeCard } from '@mynah/shared';

/** Mistake cards with equal keys are duplicates. */
export type MistakeKey = Pick<MistakeCard, 'wrong' | 'correct'>;

export function serializeMistakeKey({ wrong, correct }: MistakeKey): string {
  return JSON.stringify([wrong, correct]);
}
