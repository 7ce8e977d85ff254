import {
  containsSpan,
  MAX_STORY_WORD_COUNT,
  MIN_STORY_WORD_COUNT,
  type ReportRequest,
  sliceSpan,
  type Story,
} from '@mynah/shared';
import { union } from 'es-toolkit/array';
import { curlQuotes } from '../reading/curlQuotes';
import { isCardDue } from '../review/isCardDue';
import type { GameRound } from './GameRound';
import { createGameWord, type GameWord } from './GameWord';
import { type Random, shuffleItems } from './random';
import { QUESTION_COUNT, type Round } from './Round';
import { selectDistinctWords } from './synonyms';

/** The limits of `recentTitles` in `storyRequestSchema`. */
const MAX_RECENT_TITLE_COUNT = 20;
const MAX_TITLE_LENGTH = 100;
/** The limit of `output` in `reportRequestSchema`. */
const MAX_REPORT_LENGTH = 4000;

/** Word `n` of `words` fills blank `n` of the story. */
export interface StoryRound extends Round {
  story: Story;
  wordBank: readonly GameWord[];
}

export interface StoryParagraph {
  /** Each blank, with the text since the previous one. `index` counts through the whole story. */
  blanks: { index: number; before: string; answer: string }[];
  after: string;
}

/** A story grows to its maximum for due words only, and takes synonyms only to reach its minimum. */
export function selectStoryWords(words: readonly GameWord[], now: Date): GameWord[] | null {
  if (words.length < MIN_STORY_WORD_COUNT) return null;
  const distinctWords = selectDistinctWords(words, MAX_STORY_WORD_COUNT).filter(
    ({ card }, index) => index < QUESTION_COUNT || isCardDue(card, now),
  );
  return union(distinctWords, words).slice(0, Math.max(distinctWords.length, MIN_STORY_WORD_COUNT));
}

/** `rounds` and the result are newest first. */
export function listRecentTitles(rounds: readonly GameRound[]): string[] {
  return rounds
    .flatMap(({ storyTitle }) => storyTitle?.slice(0, MAX_TITLE_LENGTH) ?? [])
    .slice(0, MAX_RECENT_TITLE_COUNT);
}

/** A story may quote the example of another sense than the card's. Its hints must then give that sense. */
function matchQuotedSense(word: GameWord, story: Story): GameWord {
  const quotedSense = word.entry.senses.find(
    ({ example }) => example && curlQuotes(story.text).includes(curlQuotes(example)),
  );
  return quotedSense ? createGameWord(word.card, word.entry, quotedSense) : word;
}

/** A blank for a word that was not requested stays as plain text. */
export function buildStoryRound(
  story: Story,
  requestedWords: readonly GameWord[],
  random: Random,
): StoryRound {
  const wordsByHeadword = new Map(
    requestedWords.map((word) => [word.entry.headword, matchQuotedSense(word, story)]),
  );
  const blanks = story.blanks.filter(({ headword }) => wordsByHeadword.has(headword));
  const words = blanks.flatMap(({ headword }) => wordsByHeadword.get(headword) ?? []);
  return {
    words,
    story: { ...story, text: curlQuotes(story.text), blanks },
    wordBank: shuffleItems(words, random),
  };
}

export function splitParagraphs({ text, blanks }: Story): StoryParagraph[] {
  return Array.from(text.matchAll(/.+/g), (match) => {
    const paragraphSpan = { start: match.index, end: match.index + match[0].length };
    const paragraph: StoryParagraph = { blanks: [], after: match[0] };
    let offset = paragraphSpan.start;
    blanks.forEach((blank, index) => {
      if (!containsSpan(paragraphSpan, blank)) return;
      paragraph.blanks.push({
        index,
        before: text.slice(offset, blank.start),
        answer: sliceSpan(text, blank),
      });
      paragraph.after = text.slice(blank.end, paragraphSpan.end);
      offset = blank.end;
    });
    return paragraph;
  });
}

export function createStoryReport({ title, text, blanks }: Story): ReportRequest {
  return {
    kind: 'story',
    input: blanks.map(({ headword }) => headword).join(', '),
    output: `${title}\n\n${text}`.slice(0, MAX_REPORT_LENGTH),
  };
}
