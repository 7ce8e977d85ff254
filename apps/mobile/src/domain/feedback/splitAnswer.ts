import { sliceSpan, type Span } from '@mynah/shared';

export interface AnswerSegment {
  text: string;
  /** Null for text outside every error. */
  errorIndex: number | null;
}

/**
 * Splits `input` into the groups between which a line may break. An error is one segment, however many
 * words it has, and shares a group with the punctuation that touches it.
 */
export function splitAnswer(input: string, errors: readonly Span[]): AnswerSegment[][] {
  const groups: AnswerSegment[][] = [[]];

  function appendPlainText(plainText: string): void {
    plainText.split(/\s+/).forEach((text, index) => {
      if (index > 0) groups.push([]);
      if (text !== '') groups.at(-1)?.push({ text, errorIndex: null });
    });
  }

  errors.forEach((error, errorIndex) => {
    appendPlainText(input.slice(errors[errorIndex - 1]?.end ?? 0, error.start));
    groups.at(-1)?.push({ text: sliceSpan(input, error), errorIndex });
  });
  appendPlainText(input.slice(errors.at(-1)?.end ?? 0));
  return groups.filter((segments) => segments.length > 0);
}
