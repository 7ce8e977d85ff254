import { normalizeQuotes, type PhraseSpan, type Sentence, sliceSpan, type Token } from '@mynah/shared';

const POSSESSIVE_PATTERN = /^(?:my|your|his|her|its|our|their|one's)$/;
const REFLEXIVE_PATTERN = /^(?:my|your|him|her|it|one|our|them)sel(?:f|ves)$/;
const OBJECT_PRONOUN_PATTERN = /^(?:me|you|him|her|it|us|them)$/i;
/** Excludes "on" and "in", which are prepositions in "put it on the table". */
const SEPARABLE_PHRASE_PATTERN = /^\S+ (?:away|back|down|off|out|up)$/;

/** Maps the words that stand for any person to one form, so "take my time" matches "takes her time". */
export function normalizeWord(word: string): string {
  return normalizeQuotes(word)
    .toLowerCase()
    .replace(POSSESSIVE_PATTERN, 'my')
    .replace(REFLEXIVE_PATTERN, 'myself');
}

interface Word extends Token {
  text: string;
  forms: string[];
  /** Only white space separates it from the previous word. */
  isAdjacent: boolean;
}

function listWords({ text, tokens }: Sentence): Word[] {
  return tokens.map((token, index) => ({
    ...token,
    text: sliceSpan(text, token),
    forms: [sliceSpan(text, token), token.lemma].map(normalizeWord),
    isAdjacent: text.slice(tokens[index - 1]?.end, token.start).trim() === '',
  }));
}

/** Returns the spans of `phrase` if it starts at the first of `words`, and otherwise none. */
function matchPhrase([firstWord, ...laterWords]: Word[], phrase: string): PhraseSpan[] {
  if (!firstWord) return [];
  const laterForms = phrase.split(' ').slice(1).map(normalizeWord);
  const findLastWord = (words: Word[]): Word | undefined =>
    laterForms.every((form, index) => words[index]?.isAdjacent && words[index].forms.includes(form))
      ? words[laterForms.length - 1]
      : undefined;

  const lastWord = findLastWord(laterWords);
  if (lastWord) return [{ phrase, start: firstWord.start, end: lastWord.end }];

  const [object, ...wordsAfterObject] = laterWords;
  const isSeparated =
    SEPARABLE_PHRASE_PATTERN.test(phrase) && object?.isAdjacent && OBJECT_PRONOUN_PATTERN.test(object.text);
  const particle = isSeparated && findLastWord(wordsAfterObject);
  return particle ? [firstWord, particle].map(({ start, end }) => ({ phrase, start, end })) : [];
}

/**
 * Finds `phrases` in each sentence, inflected ("took care of") or split by a pronoun ("pick it up").
 * The server marks only a reading's own phrases, and a learner can save any other.
 */
export function findSavedPhraseSpans(
  sentences: readonly Sentence[],
  phrases: readonly string[],
): PhraseSpan[][] {
  const phrasesByFirstWord = new Map<string, string[]>();
  for (const phrase of phrases) {
    const firstWord = normalizeWord(phrase.slice(0, phrase.indexOf(' ')));
    phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), phrase]);
  }

  return sentences.map((sentence) =>
    listWords(sentence).flatMap((word, index, words) =>
      [...new Set(word.forms)]
        .flatMap((form) => phrasesByFirstWord.get(form) ?? [])
        .flatMap((phrase) => matchPhrase(words.slice(index), phrase)),
    ),
  );
}
