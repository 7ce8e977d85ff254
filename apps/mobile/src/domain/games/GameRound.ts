import { timestampSchema } from '@mynah/shared';
import { z } from 'zod';

const GAMES = ['match', 'spell', 'quiz', 'collocation', 'story'] as const;
export type Game = (typeof GAMES)[number];

/** A round that the learner finished. It records no score. */
export const gameRoundSchema = z.object({
  id: z.uuid(),
  game: z.enum(GAMES),
  cardIds: z.array(z.uuid()),
  /** The complete text of a Story Weave round; null for the other games. */
  story: z.string().nullable().default(null),
  storyTitle: z.string().nullable().default(null),
  completedAt: timestampSchema,
});
export type GameRound = z.infer<typeof gameRoundSchema>;
