import { type DictEntry, MIN_STORY_WORD_COUNT, type Story, storyRequestSchema } from '@mynah/shared';
import { uniqBy } from 'es-toolkit';
import { Router } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { parseRequest } from '../../middleware/parseRequest';
import { findEntries } from '../dictionary/queries';
import { convertFailure } from '../generation/generationError';
import { createQuotaLimiter } from '../generation/quotas';
import { createSpeechUrl } from '../speech/speechUrl';

interface RequestedWord extends DictEntry {
  /** The headword as the request spells it. The app finds a blank's card by it. */
  requestedHeadword: string;
}

/** Puts the sense with `savedDefinition` first, since the generators prefer a word's first sense. */
function orderSenses({ senses }: DictEntry, savedDefinition: string | undefined): DictEntry['senses'] {
  const savedSense = senses.find(({ def }) => def === savedDefinition);
  return savedSense ? [savedSense, ...senses.filter((sense) => sense !== savedSense)] : senses;
}

async function getRequestedWords(
  dependencies: ApiDependencies,
  headwords: string[],
  definitions: string[],
): Promise<RequestedWord[]> {
  const words = await Promise.all(
    headwords.map(async (requestedHeadword, index) => {
      const [entry] = await findEntries(dependencies, [requestedHeadword]);
      if (!entry)
        throw new ApiError('invalid_request', `headwords: "${requestedHeadword}" is not in the dictionary`);
      return { ...entry, senses: orderSenses(entry, definitions[index]), requestedHeadword };
    }),
  );
  const distinctWords = uniqBy(words, ({ headword }) => headword);
  if (distinctWords.length < MIN_STORY_WORD_COUNT) {
    throw new ApiError(
      'invalid_request',
      `headwords: Must hold at least ${MIN_STORY_WORD_COUNT} distinct words`,
    );
  }
  return distinctWords;
}

export function createStoryRouter(dependencies: ApiDependencies): Router {
  const { config, storyGenerator } = dependencies;
  const consumeQuota = createQuotaLimiter(dependencies, 'story');

  return Router().post('/story', consumeQuota, async (request, response) => {
    const {
      headwords,
      definitions = [],
      level,
      recentTitles = [],
    } = parseRequest(storyRequestSchema, request.body);
    const words = await getRequestedWords(dependencies, headwords, definitions);

    const story = await storyGenerator
      .generateStory({ words, level, recentTitles })
      .catch((error: unknown) => {
        throw convertFailure(error, 'story_unavailable');
      });

    const blanks = story.blanks.map((blank) => ({
      ...blank,
      headword: words.find((word) => word.headword === blank.headword)?.requestedHeadword ?? blank.headword,
    }));
    response.json({
      ...story,
      blanks,
      audioUrl: createSpeechUrl(config.SERVER_SECRET, story.text),
    } satisfies Story);
  });
}
