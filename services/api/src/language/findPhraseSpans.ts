import type { Span } from '@mynah/shared';
import { expandContraction, listExpandedWords, listPhraseWordForms } from './phraseWords';
import { type TaggedWord, tagWords } from './tagWords';

const MAX_GAP_LENGTH = 4;
const MAX_MODIFIER_COUNT = 2;

/** What follows the verb in a phrase that an object can split: "pick my son up", "take it for granted". */
const SEPARABLE_PATTERN =
  /^(?:about|apart|around|aside|away|back|behind|down|halfway|in|off|on|out|over|through|together|up|for granted|in mind|into account)$/;
/** Before a noun phrase these are prepositions: "put the book on the table" does not use "put on". */
const PREPOSITION_PATTERN = /^(?:about|around|behind|down|in|off|on|over|through|up)$/;
const TIME_ADVERBIAL_PATTERN =
  /^(?:every|each|last|next|this|today|tomorrow|tonight|yesterday|early|late|i|he|she|we|they)$/;
const NOUN_PHRASE_TAGS = new Set(['DET', 'PRON', 'ADJ', 'NUM', 'NOUN', 'PROPN']);
const MODIFIER_TAGS = new Set(['DET', 'ADJ', 'ADV']);

/** Splits `text` at punctuation, which no phrase crosses, and expands contractions. */
function splitClauses(text: string): TaggedWord[][] {
  const clauses: TaggedWord[][] = [];
  let previousEnd = 0;
  for (const word of tagWords(text)) {
    if (clauses.length === 0 || /[.,;:!?…()–—]/.test(text.slice(previousEnd, word.start))) clauses.push([]);
    clauses.at(-1)?.push(...expandContraction(word.text).map((part) => ({ ...word, text: part })));
    previousEnd = word.end;
  }
  return clauses;
}

function isObjectGap(gap: TaggedWord[], [particle, nextWord]: TaggedWord[], remainder: string): boolean {
  if (!particle || !SEPARABLE_PATTERN.test(remainder)) return false;
  const precedesNounPhrase =
    nextWord !== undefined &&
    NOUN_PHRASE_TAGS.has(nextWord.tag) &&
    !TIME_ADVERBIAL_PATTERN.test(nextWord.text);
  if (PREPOSITION_PATTERN.test(remainder) && precedesNounPhrase) return false;
  return gap.every((word) => NOUN_PHRASE_TAGS.has(word.tag));
}

/** "Made a big mistake", "feel very sorry for", "depends entirely on". */
function isModifierGap(gap: TaggedWord[], [modifiedWord]: TaggedWord[]): boolean {
  if (gap.length > MAX_MODIFIER_COUNT) return false;
  if (gap.every((word) => word.tag === 'ADV' && /ly$|^very$/.test(word.text))) return true;
  return (
    ['NOUN', 'ADJ'].includes(modifiedWord?.tag ?? '') && gap.every((word) => MODIFIER_TAGS.has(word.tag))
  );
}

/** Returns the phrase's words if it starts at the first of `words`, and otherwise null. */
function matchPhrase(words: TaggedWord[], wordForms: string[][]): TaggedWord[] | null {
  const startsWithVerb = ['VERB', 'AUX'].includes(words[0]?.tag ?? '');
  const remainder = wordForms
    .slice(1)
    .map(([baseForm]) => baseForm)
    .join(' ');
  const matchedWords: TaggedWord[] = [];
  let unreadWords = words;
  for (const [index, forms] of wordForms.entries()) {
    const candidates = unreadWords.slice(0, index === 0 ? 1 : MAX_GAP_LENGTH + 1);
    const word = candidates.find((candidate) => forms.includes(candidate.text));
    if (!word) return null;
    const gap = candidates.slice(0, candidates.indexOf(word));
    const wordsAfterGap = unreadWords.slice(gap.length);
    const isGapAllowed =
      gap.length === 0 ||
      (index === 1 && isObjectGap(gap, wordsAfterGap, remainder)) ||
      (startsWithVerb && isModifierGap(gap, wordsAfterGap));
    if (!isGapAllowed) return null;
    matchedWords.push(word);
    unreadWords = wordsAfterGap.slice(1);
  }
  return matchedWords;
}

function mergeAdjacentWords(text: string, words: TaggedWord[]): Span[] {
  const runs: Span[] = [];
  for (const { start, end } of words) {
    const lastRun = runs.at(-1);
    if (lastRun && text.slice(lastRun.end, start).trim() === '') lastRun.end = end;
    else runs.push({ start, end });
  }
  return runs;
}

/**
 * Finds `phrase` in `text`, also inflected ("she takes her time") and separated ("picked my son up").
 * Returns one item an occurrence: the spans of its contiguous runs of words.
 */
export function findPhraseSpans(text: string, phrase: string): Span[][] {
  const wordForms = listPhraseWordForms(phrase);
  // Tagging is the slow step, and most texts lack one of the phrase's words.
  const textWords = new Set(listExpandedWords(text));
  const hasEveryWord = wordForms.every((forms) => forms.some((form) => textWords.has(form)));
  if (wordForms.length === 0 || !hasEveryWord) return [];

  return splitClauses(text)
    .flatMap((words) => words.map((_, index) => matchPhrase(words.slice(index), wordForms)))
    .filter((words) => words !== null)
    .map((words) => mergeAdjacentWords(text, words));
}
