import { applyCorrections, countWords, normalizeQuotes, type Sense } from '@mynah/shared';
import { lowerFirst, shuffle, upperFirst } from 'es-toolkit';
import { findBlankSpans, findOccurrences } from '../occurrences';
import type { Passage, StoryWord } from '../types';
import { embedPassage } from './passages';

const PUNCTUATED_SENTENCE_PATTERN = /^'?[\p{Lu}\d].*[.!?]'?$/u;
/** WordNet's examples are unpunctuated, and many are fragments. One that opens with a subject is a sentence. */
const SUBJECT_PATTERN = /^(?:I|you|he|she|it|we|they)[ ']/i;
/** A shorter WordNet example, such as "he was lucid", rarely identifies its word. */
const MIN_UNPUNCTUATED_WORD_COUNT = 7;

function addFinalPeriod(text: string): string {
  return /[.!?…]$/.test(text) ? text : `${text}.`;
}

function formatSentence(example: string): string | null {
  const text = normalizeQuotes(example).replaceAll('"', "'");
  if (PUNCTUATED_SENTENCE_PATTERN.test(text)) return text;
  if (!SUBJECT_PATTERN.test(text) || countWords(text) < MIN_UNPUNCTUATED_WORD_COUNT) return null;
  return upperFirst(addFinalPeriod(text));
}

function listExampleClues(word: StoryWord, { example }: Sense): Passage[] {
  const text = example && formatSentence(example);
  if (!text) return [];
  return findBlankSpans(text, word).map((span) => ({ text, blanks: [{ ...span, headword: word.headword }] }));
}

/** Returns the first clause of `definition`, without labels. An ellipsis replaces the word in its own definition. */
function formatMeaning(word: StoryWord, definition: string): string {
  const plainDefinition = normalizeQuotes(definition).replace(/\s*\([^)]*\)|"/g, '');
  const firstClause = plainDefinition.split(';').find((clause) => countWords(clause) > 0) ?? definition;
  const meaning = upperFirst(firstClause.replace(/[\s.,:]+$/, '').trim());
  const ellipses = findOccurrences(meaning, word)
    .flat()
    .map((span) => ({ ...span, suggestion: '…' }));
  return addFinalPeriod(applyCorrections(meaning, ellipses));
}

/**
 * Quoting the word and its meaning keeps a line grammatical for any part of speech. There are several
 * wordings, so that one is free of the learner's other words.
 */
function listDefinitionClues(word: StoryWord, { def }: Sense): Passage[] {
  const { headword } = word;
  const kind = headword.includes(' ') ? 'phrase' : 'word';
  const meaning = formatMeaning(word, def);
  const statement = /^(?:Used|Said) /.test(meaning)
    ? `It is ${lowerFirst(meaning)}`
    : `It means, '${meaning}'`;
  const templates = [
    `My new favorite ${kind} is '{}.' ${statement}`,
    `Do you know the ${kind} '{}'? ${statement}`,
    `Today I learned the ${kind} '{}.' ${statement}`,
    `Under '{},' my dictionary says, '${meaning}'`,
    `Here is a crossword clue: '${meaning}' The answer is '{}.'`,
  ];
  const headwordPassage = { text: headword, blanks: [{ start: 0, end: headword.length, headword }] };
  return shuffle(templates).map((template) => embedPassage(template, headwordPassage));
}

/**
 * Returns lines in which the context identifies `word`, best first: each sense's example, then its definition.
 * Senses stay in order, because a learner is likeliest to know the first.
 */
export function listClues(word: StoryWord): Passage[] {
  return word.senses.flatMap((sense) => [
    ...listExampleClues(word, sense),
    ...listDefinitionClues(word, sense),
  ]);
}
