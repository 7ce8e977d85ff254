import { fetchStory } from '@/api/story';
import { buildStoryRound, listRecentTitles, selectStoryWords, type StoryRound } from '@/domain/games/story';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import type { BuildRound } from '@/stores/loadRound';

export function useBuildStoryRound(): BuildRound<StoryRound> {
  const { api, gameRoundStore, services } = useRuntime();
  const { level } = useProfile();

  return async (input, signal) => {
    const words = selectStoryWords(input.words, services.clock.getNow());
    if (!words) return null;
    const headwords = words.map(({ entry }) => entry.headword);
    const definitions = words.map(({ sense }) => sense.def);
    const recentTitles = listRecentTitles(gameRoundStore.getState());
    const story = await fetchStory(api, { headwords, definitions, level, recentTitles }, signal);
    return buildStoryRound(story, words, input.random);
  };
}
