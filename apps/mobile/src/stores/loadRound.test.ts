import { buildWordCard } from '@test/builders';
import { serveEveryEntry } from '@test/dictionaryStubs';
import { buildGameCards, createSeededRandom, FUTURE_DUE } from '@test/gameBuilders';
import { openTestRuntime } from '@test/openTestRuntime';
import type { RoundInput } from '@/domain/games/Round';
import { buildSpellRound } from '@/domain/games/spell';
import { loadRound } from './loadRound';

const OPTIONS = {
  buildRound: buildSpellRound,
  starterHeadwords: [],
  random: createSeededRandom(),
  signal: new AbortController().signal,
};

it('uses the stored entries when the look-up of a missing one stalls', async () => {
  const runtime = await openTestRuntime({
    cards: [...buildGameCards(), buildWordCard({ headword: 'zzyzx' })],
  });
  await jest.advanceTimersByTimeAsync(500);
  runtime.services.mockApi.onPost('/dictionary/lookup').reply(() => new Promise(() => undefined));

  const result = loadRound(runtime, OPTIONS);
  await jest.advanceTimersByTimeAsync(1500);

  expect((await result).round?.words).toHaveLength(4);
});

it('reports missing entries when offline with none stored', async () => {
  const runtime = await openTestRuntime({ cards: buildGameCards() });
  runtime.services.connectivity.setIsOnline(false);

  expect(await loadRound(runtime, OPTIONS)).toEqual({ round: null, hasEnoughEntries: false });
});

it('reads further cards when the due ones make no round', async () => {
  const dueCards = Array.from({ length: 30 }, (_, index) => buildWordCard({ headword: `word${index}` }));
  const runtime = await openTestRuntime({ cards: [...dueCards, buildWordCard({ due: FUTURE_DUE })] });
  serveEveryEntry(runtime.services);
  const buildRound = (input: RoundInput) =>
    buildSpellRound({ ...input, words: input.words.filter(({ card }) => card.due === FUTURE_DUE) });

  const result = loadRound(runtime, { ...OPTIONS, buildRound });
  await jest.advanceTimersByTimeAsync(1000);

  expect((await result).round?.words).toHaveLength(1);
});
