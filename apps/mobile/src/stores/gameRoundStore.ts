import { z } from 'zod';
import { type GameRound, gameRoundSchema } from '@/domain/games/GameRound';
import { compareTimestamps } from '@/domain/timestamps';
import type { CoreRuntime } from './coreRuntime';
import { openPersistedStore, type PersistedStore } from './persistedStore';

/** In UTF-16 code units, so at most 300 kB of UTF-8. Android cannot read a row over 2 MB. */
const MAX_JSON_LENGTH = 100_000;

/** The latest finished rounds, newest first. Every write sorts them and drops the oldest beyond the size limit. */
export interface GameRoundStore extends PersistedStore<GameRound[]> {
  addRound(round: Omit<GameRound, 'id' | 'completedAt'>): Promise<void>;
}

function selectLatestRounds(rounds: readonly GameRound[]): GameRound[] {
  const latestRounds: GameRound[] = [];
  let remainingLength = MAX_JSON_LENGTH;
  const sortedRounds = [...rounds].sort((first, second) =>
    compareTimestamps(second.completedAt, first.completedAt),
  );
  for (const round of sortedRounds) {
    const { length } = JSON.stringify(round);
    if (length > remainingLength) continue;
    remainingLength -= length;
    latestRounds.push(round);
  }
  return latestRounds;
}

export async function openGameRoundStore({ services, storage }: CoreRuntime): Promise<GameRoundStore> {
  const store = await openPersistedStore(storage, 'gameRounds', z.array(gameRoundSchema), []);
  const updateState: GameRoundStore['updateState'] = (computeRounds) =>
    store.updateState((rounds) => selectLatestRounds(computeRounds(rounds)));

  return {
    ...store,
    updateState,
    addRound: (round) =>
      updateState((rounds) => [
        { ...round, id: services.createUuid(), completedAt: services.clock.getNow().toISOString() },
        ...rounds,
      ]),
  };
}
