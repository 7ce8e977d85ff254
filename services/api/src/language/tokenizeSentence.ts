import {
  containsSpan,
  findWordSpans,
  normalizeHeadword,
  type PartOfSpeech,
  sliceSpan,
  type Span,
  type Token,
} from '@mynah/shared';
import { findHeadword, type HeadwordIndex, type HeadwordMatch } from './headwordIndex';
import { type TaggedWord, tagWords } from './tagWords';

const POS_BY_TAG: Record<string, PartOfSpeech[]> = {
  ADJ: ['adjective', 'determiner', 'number'],
  ADP: ['preposition', 'adverb'],
  ADV: ['adverb'],
  AUX: ['modal', 'verb'],
  CCONJ: ['conjunction'],
  DET: ['determiner'],
  INTJ: ['interjection'],
  NOUN: ['noun'],
  NUM: ['number'],
  PRON: ['pronoun', 'determiner'],
  PROPN: ['noun'],
  SCONJ: ['conjunction'],
  VERB: ['verb', 'modal'],
};
/** A possessive or contracted ending that is not part of the headword: "sister's", "that'll". */
const CLITIC_PATTERN = /'(?:s|d|ll|ve|re)$/;
const PARTICIPLE_PATTERN = /...(?:ing|ed|en)$/;
const OBJECT_START_PATTERN = /^(?:an?|the|my|your|his|her|its|our|their|me|him|it|us|them)$/;

interface TokenizerOptions {
  headwordIndex: HeadwordIndex;
  /** Proper names, each of one or more words. */
  names?: readonly string[];
  /** The editor's headword for a word as written. */
  lemmas?: Readonly<Record<string, string>>;
}

interface TokenizedSentence {
  tokens: Token[];
  /** Words that are neither a name, a numeral nor a form of a headword. */
  unknownWords: string[];
}

function splitWords(text: string): string[] {
  return findWordSpans(text).map((span) => sliceSpan(text, span).replace(CLITIC_PATTERN, ''));
}

/** Finds whole names, and their capitalized parts ("Hugo" for "Victor Hugo") where those are unambiguous. */
function findNameSpans(words: TaggedWord[], { names = [], headwordIndex }: TokenizerOptions): Span[] {
  const stems = words.map((word) => word.text.replace(CLITIC_PATTERN, ''));
  return names.map(splitWords).flatMap((nameParts) =>
    stems.flatMap((stem, index) => {
      const isWholeName = nameParts.every((part, offset) => stems[index + offset] === part);
      if (isWholeName) return words.slice(index, index + nameParts.length);
      const isNamePart = nameParts.includes(stem) && /^\p{Lu}/u.test(stem);
      const isOrdinaryFirstWord = index === 0 && headwordIndex.has(normalizeHeadword(stem));
      return isNamePart && !isOrdinaryFirstWord ? words.slice(index, index + 1) : [];
    }),
  );
}

/** The tagger often takes a participle for a noun or an adjective: "forbidden me", "opening her eyes". */
function correctVerbTag(word: TaggedWord, index: number, words: TaggedWord[]): TaggedWord {
  const nextWord = words[index + 1];
  const hasObject = nextWord?.start === word.end + 1 && OBJECT_START_PATTERN.test(nextWord.text);
  const followsModifier = ['DET', 'ADJ', 'NOUN'].includes(words[index - 1]?.tag ?? '');
  const isParticiple = ['NOUN', 'ADJ'].includes(word.tag) && PARTICIPLE_PATTERN.test(word.text);
  return isParticiple && hasObject && !followsModifier ? { ...word, tag: 'VERB' } : word;
}

/** Prefers the tagger's part of speech, then its lemma, then the dictionary's order. */
function selectMatch(word: TaggedWord, matches: readonly HeadwordMatch[]): HeadwordMatch | undefined {
  const taggedMatches = (POS_BY_TAG[word.tag] ?? []).flatMap((pos) =>
    matches.filter((match) => match.pos === pos),
  );
  const candidates = taggedMatches.length > 0 ? taggedMatches : matches;
  return candidates.find((match) => normalizeHeadword(match.lemma) === word.lemma) ?? candidates[0];
}

function listMatches(
  text: string,
  { headwordIndex, lemmas = {} }: TokenizerOptions,
): readonly HeadwordMatch[] {
  const form = normalizeHeadword(text);
  const override = Object.entries(lemmas).find(([word]) => normalizeHeadword(word) === form);
  if (override) return findHeadword(headwordIndex, override[1]);
  return headwordIndex.get(form) ?? headwordIndex.get(form.replace(CLITIC_PATTERN, '')) ?? [];
}

/** A compound with no entry of its own, such as "nine-year-old", is looked up part by part. */
function splitCompound(word: TaggedWord): TaggedWord[] {
  return tagWords(word.text.replaceAll('-', ' ')).map((part) => ({
    ...part,
    start: word.start + part.start,
    end: word.start + part.end,
  }));
}

/** Finds the tappable words of `text`. Each is a name, or has a headword as its lemma. Numerals are skipped. */
export function tokenizeSentence(text: string, options: TokenizerOptions): TokenizedSentence {
  const words = tagWords(text).map(correctVerbTag);
  const nameSpans = findNameSpans(words, options);
  const isName = (word: TaggedWord): boolean =>
    !Object.hasOwn(options.lemmas ?? {}, word.text) && nameSpans.some((span) => containsSpan(span, word));
  const isUnlistedCompound = (word: TaggedWord): boolean =>
    word.text.includes('-') && !isName(word) && listMatches(word.text, options).length === 0;

  const tokens: Token[] = [];
  const unknownWords: string[] = [];
  for (const word of words.flatMap((word) => (isUnlistedCompound(word) ? splitCompound(word) : [word]))) {
    const { start, end } = word;
    const match = selectMatch(word, listMatches(word.text, options));
    if (isName(word)) tokens.push({ start, end, lemma: word.text.replace(CLITIC_PATTERN, ''), pos: 'name' });
    else if (match) tokens.push({ start, end, ...match });
    else if (!/\d/.test(word.text)) unknownWords.push(word.text);
  }
  return { tokens, unknownWords };
}
