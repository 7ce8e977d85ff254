import { type Card, normalizeHeadword, normalizeQuotes } from '@mynah/shared';

/** Returns the cards whose text contains `query`, and the word cards whose headword is in `headwordKeys`. */
export function filterSavedCards(
  cards: readonly Card[],
  query: string,
  headwordKeys: readonly string[],
): readonly Card[] {
  const normalizedQuery = normalizeHeadword(query);
  if (normalizedQuery === '') return cards;
  return cards.filter((card) => {
    const text = card.type === 'word' ? card.headword : `${card.wrong}\n${card.correct}`;
    const normalizedText = normalizeQuotes(text).toLowerCase();
    return normalizedText.includes(normalizedQuery) || headwordKeys.includes(normalizedText);
  });
}
