import type { StoryWord } from '../src/modules/story/types';

interface StoryWordOptions {
  example?: string;
  def?: string;
  forms?: string[];
}

export function buildStoryWord(
  headword: string,
  { example, def = 'Some object.', forms = [] }: StoryWordOptions = {},
): StoryWord {
  const sense = {
    pos: 'noun' as const,
    ipa: '',
    def,
    example: example ?? null,
    collocations: [],
    translations: {},
  };
  return { headword, forms, senses: [sense] };
}
