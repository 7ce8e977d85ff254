import { countWords, normalizeQuotes, type Sense } from '@mynah/shared';
import { lowerFirst, shuffle, upperFirst } from 'es-toolkit';
import { findBlankSpans } from '../occurrences';
import type { Passage, StoryWord } from '../types';
import { embedPassage } from './passages';

const PUNCTUATED_SENTENCE_PATTERN = /^'?[\p{Lu}\d].*[.!?]'?$/u;
/** WordNet's examples are unpunctuated, and many are fragments. One that opens with a subject is a sentence. */
const SUBJECT_PATTERN = /^(?:I|you|he|she|it|we|they)[ ']/i;
/** A shorter WordNet example, such as "he was lucid", rarely identifies its word. */
const MIN_UNPUNCTUATED_WORD_COUNT = 7;

/** They share no content word, so that at least one is usually free of the learner's words. */
const HEADWORD_TEMPLATES = [
  "My new favorite expression is '{}.'",
  "Have you ever heard of '{}'?",
  "I looked up '{}' in the dictionary.",
  "Today I learned '{}.'",
  "Repeat after me: '{}.'",
];

function formatSentence(example: string): string | null {
  const text = normalizeQuotes(example).replaceAll('"', "'");
  if (PUNCTUATED_SENTENCE_PATTERN.test(text)) return text;
  if (!SUBJECT_PATTERN.test(text) || countWords(text) < MIN_UNPUNCTUATED_WORD_COUNT) return null;
  return upperFirst(/[.!?]$/.test(text) ? text : `${text}.`);
}

function listExampleClues(word: StoryWord, { example }: Sense): Passage[] {
  const text = example && formatSentence(example);
  if (!text) return [];
  return findBlankSpans(text, word).map((span) => ({ text, blanks: [{ ...span, headword: word.headword }] }));
}

/** Quotes the definition's first clause, which keeps the sentence grammatical for any part of speech. */
function formatMeaning(definition: string): string {
  const [firstClause = ''] = normalizeQuotes(definition)
    .replace(/\s*\([^)]*\)|"/g, '')
    .split(';');
  const meaning = lowerFirst(firstClause.replace(/[\s.,:]+$/, '').trim());
  return /^(?:used|said) /.test(meaning) ? `It is ${meaning}.` : `It means '${meaning}.'`;
}

function listDefinitionClues({ headword }: StoryWord, { def }: Sense): Passage[] {
  const headwordPassage = { text: headword, blanks: [{ start: 0, end: headword.length, headword }] };
  return shuffle(HEADWORD_TEMPLATES).map((template) =>
    embedPassage(`${template} ${formatMeaning(def)}`, headwordPassage),
  );
}

/**
 * Returns lines in which the context identifies `word`, best first: its example sentences, then its
 * definitions, each in the order of its senses.
 */
export function listClues(word: StoryWord): Passage[] {
  return [
    ...word.senses.flatMap((sense) => listExampleClues(word, sense)),
    ...word.senses.flatMap((sense) => listDefinitionClues(word, sense)),
  ];
}
