import { normalizeQuotes, type PracticeMode } from '@mynah/shared';

/** Removes the differences that are never a mistake: quote style and, in speech, case and punctuation. */
export function normalizeForMode(text: string, mode: PracticeMode): string {
  const writtenForm = normalizeQuotes(text);
  if (mode === 'write') return writtenForm;
  return writtenForm
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim();
}
