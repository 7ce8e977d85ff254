import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listStarterWords } from '@/domain/dictionary/selectStarterWords';
import type { Game } from '@/domain/games/GameRound';
import type { Round } from '@/domain/games/Round';
import { type BuildRound, loadRound, type RoundResult } from '@/stores/loadRound';
import { useProfile } from '../useProfile';
import { useRuntime } from '../useRuntime';

interface RoundQuery<R extends Round> {
  result: RoundResult<R> | undefined;
  error: Error | null;
  startNextRound(): void;
}

/** Builds a round once `isEnabled`. It then stays the same, whatever happens to the cards or the connection. */
export function useRound<R extends Round>(
  game: Game,
  buildRound: BuildRound<R>,
  isEnabled: boolean,
): RoundQuery<R> {
  const runtime = useRuntime();
  const { createUuid } = runtime.services;
  const { level } = useProfile();
  const [roundId, setRoundId] = useState(createUuid);
  const starterHeadwords = game === 'quiz' ? listStarterWords(level) : [];

  const { data, error } = useQuery({
    queryKey: ['round', roundId],
    queryFn: ({ signal }) =>
      loadRound(runtime, { buildRound, starterHeadwords, random: Math.random, signal }),
    enabled: isEnabled,
    // A failed or empty result is loaded again on reconnection.
    staleTime: ({ state }) => (state.data?.round ? Infinity : 0),
    gcTime: 0,
    // The games compare a round's words by identity, which a merged copy would break.
    structuralSharing: false,
  });
  return { result: data, error, startNextRound: () => setRoundId(createUuid()) };
}
