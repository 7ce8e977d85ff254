import type { Card, WordCard } from '@mynah/shared';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from './useRuntime';

const skipSubscription = () => (): void => undefined;

/** Returns every live card. An unfocused screen updates on focus, so a rating never recounts all cards. */
export function useCards(): readonly Card[] {
  const { cardStore } = useRuntime();
  return useSyncExternalStore(useIsFocused() ? cardStore.subscribe : skipSubscription, cardStore.listCards);
}

/** Returns the live card of `headword`, or undefined if the word is not saved. */
export function useWordCard(headword: string): WordCard | undefined {
  const { cardStore } = useRuntime();
  return useSyncExternalStore(cardStore.subscribe, () => cardStore.findWordCard(headword));
}

/** Returns `cardStore.findHeadwords(firstWordKeys)`, as the same array until its items change. */
export function useSavedHeadwords(firstWordKeys: readonly string[]): readonly string[] {
  const { cardStore } = useRuntime();
  const findHeadwords = useShallow(cardStore.findHeadwords);
  return useSyncExternalStore(cardStore.subscribe, () => findHeadwords(firstWordKeys));
}

/** Returns the current version of `card`, which a sync can replace, or `card` itself once it is deleted. */
export function useLatestCard(card: Card): Card {
  const { cardStore } = useRuntime();
  return useSyncExternalStore(cardStore.subscribe, () => cardStore.findCard(card.id) ?? card);
}
