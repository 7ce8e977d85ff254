import type { DictEntry } from '@mynah/shared';
import { delay } from 'es-toolkit/promise';
import { createGameWords, type GameWord } from '@/domain/games/GameWord';
import type { Random } from '@/domain/games/random';
import type { Round, RoundInput } from '@/domain/games/Round';
import { MIN_GAME_WORD_COUNT, selectGameCards } from '@/domain/games/selectGameCards';
import type { DictionaryStore } from './dictionaryStore';
import type { Runtime } from './runtime';

/** Each entry is a file, so more cards are read only if the first ones make no round. */
const CARD_COUNT_LIMITS = [24, 240];
const RECENT_ROUND_COUNT = 3;
const LOOKUP_TIMEOUT_MS = 1500;

/** Returns null if the words make no round. */
export type BuildRound<R extends Round> = (
  input: RoundInput,
  signal: AbortSignal,
) => R | null | Promise<R | null>;

interface RoundOptions<R extends Round> {
  buildRound: BuildRound<R>;
  starterHeadwords: readonly string[];
  random: Random;
  signal: AbortSignal;
}

export interface RoundResult<R extends Round> {
  round: R | null;
  hasEnoughEntries: boolean;
}

/** With enough stored entries, a slow connection delays the result by `LOOKUP_TIMEOUT_MS` at most. */
async function loadEntries(
  store: DictionaryStore,
  headwords: readonly string[],
  minCount: number,
): Promise<DictEntry[]> {
  const storedEntries = await store.readStoredEntries(headwords);
  if (storedEntries.length === headwords.length) return storedEntries;
  const lookup = store.loadEntries(headwords);
  if (storedEntries.length < minCount) return lookup;
  return Promise.race([lookup, delay(LOOKUP_TIMEOUT_MS).then(() => storedEntries)]);
}

export async function loadRound<R extends Round>(
  { cardStore, dictionaryStore, gameRoundStore, services }: Runtime,
  { buildRound, starterHeadwords, random, signal }: RoundOptions<R>,
): Promise<RoundResult<R>> {
  const recentRounds = gameRoundStore.getState().slice(0, RECENT_ROUND_COUNT);
  const recentCardIds = recentRounds.flatMap(({ cardIds }) => cardIds);
  const allCards = selectGameCards(cardStore.listCards(), {
    now: services.clock.getNow(),
    recentCardIds,
    random,
  });
  const starterEntries = await loadEntries(dictionaryStore, starterHeadwords, 0);

  let words: GameWord[] = [];
  let round: R | null = null;
  for (const limit of CARD_COUNT_LIMITS) {
    const cards = allCards.slice(0, limit);
    const headwords = cards.map(({ headword }) => headword);
    words = createGameWords(cards, await loadEntries(dictionaryStore, headwords, MIN_GAME_WORD_COUNT));
    round = await buildRound({ words, starterEntries, random }, signal);
    if (round || cards.length === allCards.length) break;
  }
  return { round, hasEnoughEntries: words.length >= MIN_GAME_WORD_COUNT };
}
