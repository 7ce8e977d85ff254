import { FRAME_BLANK } from '@mynah/shared';

interface FrameSegment {
  kind: 'fixed' | 'filled' | 'blank';
  text: string;
}

export function countBlanks(frame: string): number {
  return frame.split(FRAME_BLANK).length - 1;
}

/** Punctuation at the end of a value is dropped where the frame has its own. */
function cleanBlankValue(value: string, followingText: string): string {
  const text = value.replace(/\s+/g, ' ').trim();
  return /^[.,!?]/.test(followingText) ? text.replace(/[ .,!?]+$/, '') : text;
}

/** Returns the frame's own text, alternating with its blanks. */
export function splitFrame(frame: string, blankValues: readonly string[]): FrameSegment[] {
  return frame.split(FRAME_BLANK).flatMap((fixedText, index): FrameSegment[] => {
    const fixedSegment: FrameSegment = { kind: 'fixed', text: fixedText };
    if (index === 0) return [fixedSegment];
    const text = cleanBlankValue(blankValues[index - 1] ?? '', fixedText);
    return [{ kind: text === '' ? 'blank' : 'filled', text }, fixedSegment];
  });
}

/** Returns the whole sentence, or null while a blank is empty. */
export function fillFrame(frame: string, blankValues: readonly string[] = []): string | null {
  const segments = splitFrame(frame, blankValues);
  return segments.some(({ kind }) => kind === 'blank') ? null : segments.map(({ text }) => text).join('');
}

/** Returns `text` followed by each completed frame that it does not contain yet. */
export function appendFilledFrames(
  text: string,
  frames: readonly string[],
  blankValuesByFrame: Readonly<Record<string, readonly string[]>>,
): string {
  const newSentences = frames
    .flatMap((frame) => fillFrame(frame, blankValuesByFrame[frame]) ?? [])
    .filter((sentence) => !text.includes(sentence));
  return [text.trim(), ...newSentences].join(' ').trim();
}
