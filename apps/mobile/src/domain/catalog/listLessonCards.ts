import type { Card, Lesson } from '@mynah/shared';
import type { Attempt } from '../feedback/Attempt';
import { createMistakeDraft } from '../feedback/createMistakeDraft';

/** Returns the words saved from the sentences of `lesson`, then the mistakes saved from its `attempts`. */
export function listLessonCards(
  cards: readonly Card[],
  lesson: Lesson,
  attempts: readonly Attempt[],
): Card[] {
  const sentenceTexts = new Set(lesson.sentences.map(({ text }) => text));
  const mistakes = attempts.flatMap(
    ({ input, feedback }) =>
      feedback?.errors.map((error) => createMistakeDraft(input, feedback.errors, error)) ?? [],
  );
  return [
    ...cards.filter(
      (card) =>
        card.type === 'word' &&
        card.source?.title === lesson.title &&
        sentenceTexts.has(card.source.sentence),
    ),
    ...cards.filter((card) =>
      mistakes.some(({ wrong, correct }) => card.wrong === wrong && card.correct === correct),
    ),
  ];
}
