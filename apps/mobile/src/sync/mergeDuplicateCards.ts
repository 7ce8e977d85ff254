import { type Card, normalizeHeadword } from '@mynah/shared';
import { computeMergeStep } from '@/domain/account/computeMergeStep';
import { serializeMistakeKey } from '@/domain/review/mistakeKey';
import type { CardRepository } from '@/storage/cardRepository';

function groupMistakeCards(repository: CardRepository): Card[][] {
  const cardsByMistake = new Map<string, Card[]>();
  for (const { card } of repository.listRecords()) {
    if (card.type !== 'mistake') continue;
    const key = serializeMistakeKey(card);
    cardsByMistake.set(key, [...(cardsByMistake.get(key) ?? []), card]);
  }
  return [...cardsByMistake.values()];
}

/** Returns the groups of duplicates that `arrivedCards` can have formed. */
function listDuplicateGroups(repository: CardRepository, arrivedCards: readonly Card[]): Card[][] {
  const headwords = arrivedCards.flatMap(({ headword }) => (headword ? [normalizeHeadword(headword)] : []));
  const wordGroups: Card[][] = [...new Set(headwords)].map(repository.findWordCards);
  const mistakeGroups = arrivedCards.some(({ type }) => type === 'mistake')
    ? groupMistakeCards(repository)
    : [];
  return [...wordGroups, ...mistakeGroups]
    .map((cards) => cards.filter((card) => !card.deleted))
    .filter((cards) => cards.length > 1);
}

/** Leaves one live card for each word and mistake of `arrivedCards`. Its changes are pushed like any edit. */
export async function mergeDuplicateCards(
  repository: CardRepository,
  arrivedCards: readonly Card[],
): Promise<void> {
  while (listDuplicateGroups(repository, arrivedCards).length > 0) {
    await repository.writeRecords(() =>
      listDuplicateGroups(repository, arrivedCards)
        .flatMap(computeMergeStep)
        .map((card) => ({ card, isDirty: true })),
    );
  }
}
