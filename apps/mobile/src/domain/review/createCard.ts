import type { Card, MistakeCard, WordCard } from '@mynah/shared';

const INITIAL_EASE = 2.5;

export type WordDraft = Pick<WordCard, 'headword'> & Partial<Pick<WordCard, 'pos' | 'def' | 'source'>>;
export type MistakeDraft = Pick<MistakeCard, 'wrong' | 'correct' | 'explanation' | 'tip' | 'example'>;

type CommonFields = Omit<Card, 'type' | 'headword' | 'wrong' | 'correct' | 'explanation' | 'tip'>;

/** A new card is due at once. */
function createCommonFields(id: string, now: Date): CommonFields {
  const timestamp = now.toISOString();
  return {
    id,
    ease: INITIAL_EASE,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    state: 'learning',
    due: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  };
}

export function createWordCard(
  { headword, pos = null, def = null, source = null }: WordDraft,
  id: string,
  now: Date,
): WordCard {
  const mistakeFields = { wrong: null, correct: null, explanation: null, tip: null };
  return { ...createCommonFields(id, now), ...mistakeFields, type: 'word', headword, pos, def, source };
}

export function createMistakeCard(draft: MistakeDraft, id: string, now: Date): MistakeCard {
  return { ...createCommonFields(id, now), ...draft, type: 'mistake', headword: null, firstCorrectAt: null };
}
