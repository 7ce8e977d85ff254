import { randomUUID } from 'node:crypto';
import type { Feedback, FeedbackError, Span } from '@mynah/shared';
import type { Attempt } from '@/domain/feedback/Attempt';
import { NOW } from './builders';

export const EXPLANATION = 'Chủ ngữ là ngôi thứ ba số ít, nên động từ cần thêm -s.';
export const TIP = 'Gặp he, she, it là nhớ đến chữ -s.';
export const EXAMPLE = 'My brother cooks every night.';

export function findSpan(input: string, text: string): Span {
  const start = input.indexOf(text);
  if (start === -1) throw new RangeError(`input "${input}" does not contain text "${text}"`);
  return { start, end: start + text.length };
}

/** Flags the first occurrence of `wrongText`. `contextText` is the part that the verifier confirmed. */
export function buildFeedbackError(
  input: string,
  wrongText: string,
  suggestion: string,
  contextText = input,
): FeedbackError {
  return {
    ...findSpan(input, wrongText),
    suggestion,
    explanation: EXPLANATION,
    tip: TIP,
    example: EXAMPLE,
    exampleAudioUrl: '/speech/example.m4a',
    context: findSpan(input, contextText),
  };
}

export function buildFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    errors: [],
    phrasesUsed: [],
    phrasesMissed: [],
    upgrade: null,
    isCorrect: false,
    isPartial: false,
    ...overrides,
  };
}

export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const { feedback = null } = overrides;
  return {
    id: randomUUID(),
    lessonId: 'morning',
    mode: 'speak',
    input: 'I drink tea every single morning.',
    audioPath: null,
    audioDurationMs: 0,
    feedback,
    verified: feedback !== null,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export const SPOKEN_ANSWER = 'I used to waking up late. Now I take my time and my sister make coffee.';

export const SPOKEN_FEEDBACK = buildFeedback({
  errors: [
    buildFeedbackError(SPOKEN_ANSWER, 'waking', 'wake', 'I used to waking up late.'),
    buildFeedbackError(SPOKEN_ANSWER, 'make', 'makes', 'Now I take my time and my sister make coffee.'),
  ],
  phrasesUsed: ['take my time'],
  phrasesMissed: ['used to'],
  upgrade: {
    original: 'I used to wake up late.',
    improved: 'I used to sleep in.',
    audioUrl: '/speech/upgrade.m4a',
  },
});
