import type { Card } from '@mynah/shared';
import { useDeferredValue, useMemo, useState } from 'react';
import { countDueCards } from '@/domain/review/isCardDue';
import { filterSavedCards } from '@/domain/saved/filterSavedCards';
import { useCards } from '@/hooks/useCards';
import { useNow } from '@/hooks/useDevice';
import { useRuntime } from '@/hooks/useRuntime';

interface SavedCards {
  searchText: string;
  setSearchText(text: string): void;
  /** The search text that `matchesByType` reflects. It lags while a large collection is filtered. */
  query: string;
  cardType: Card['type'];
  setCardType(cardType: Card['type']): void;
  matchesByType: Record<Card['type'], readonly Card[]>;
  hasCards: boolean;
  dueCount: number;
}

export function useSavedCards(): SavedCards {
  const { dictionaryStore } = useRuntime();
  const cards = useCards();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const [cardType, setCardType] = useState<Card['type']>(() =>
    cards.length > 0 && cards.every(({ type }) => type === 'mistake') ? 'mistake' : 'word',
  );

  const matchesByType = useMemo(() => {
    // The stored entries know the inflected forms, so that "bought" finds "buy".
    const matches = filterSavedCards(cards, query, dictionaryStore.searchStoredHeadwords(query));
    return {
      word: matches.filter(({ type }) => type === 'word'),
      mistake: matches.filter(({ type }) => type === 'mistake'),
    };
  }, [cards, query, dictionaryStore]);

  return {
    searchText,
    setSearchText,
    query,
    cardType,
    setCardType,
    matchesByType,
    hasCards: cards.length > 0,
    dueCount: countDueCards(cards, now),
  };
}
