import { findCompoundReading } from '../lexicon/contentReadings';
import { findReading, getReadings } from '../lexicon/getReadings';
import { LISTED_READINGS } from '../lexicon/listedReadings';
import { createReading, hasTrait, type Reading, type WordClass } from '../lexicon/types';
import { matchesText } from './tokenContext';
import type { Token, Word } from './types';

const MAX_ENTRY_TOKEN_COUNT = 5;
const TAGGER_DISAGREEMENT_COST = 0.7;
const UNEXPECTED_CAPITAL_COST = 1.5;
const UNKNOWN_WORD_COST = 2;

const TAGS_BY_WORD_CLASS: Partial<Record<WordClass, string[]>> = {
  Noun: ['NOUN', 'PROPN'],
  Verb: ['VERB', 'AUX'],
  Adjective: ['ADJ'],
};

function createWord(reading: Reading, text: string, first: Token, last: Token, extraCost = 0): Word {
  return {
    wordClass: reading.wordClass,
    lemma: reading.lemma,
    form: reading.form,
    traits: reading.traits,
    cost: reading.cost + extraCost,
    text,
    first,
    last,
    start: first.start,
    end: last.end,
    dependents: [],
  };
}

function isCommonReading(reading: Reading): boolean {
  return (
    reading.form !== 'base' ||
    hasTrait(reading, 'countOnly', 'uncountable', 'modifier', 'relative', 'general')
  );
}

function listSingleWords(token: Token): Word[] {
  const readings = getReadings(token.text);
  const isInitial = !token.previous || matchesText(token.previous, /^["'(:.?]$/);
  const isListedName = readings.some((reading) => reading.wordClass === 'Name');
  const hasNameCapital =
    token.isCapitalized && !isInitial && !isListedName && !/^(?:i|tv|ok)$/.test(token.text);
  const words = readings.map((reading) => {
    const isTaggedOtherwise = TAGS_BY_WORD_CLASS[reading.wordClass]?.includes(token.tag) === false;
    const cost =
      (isTaggedOtherwise ? TAGGER_DISAGREEMENT_COST : 0) + (hasNameCapital ? UNEXPECTED_CAPITAL_COST : 0);
    return createWord(reading, token.text, token, token, cost);
  });
  const addWord = (reading: Reading, cost: number): void => {
    words.push(createWord(reading, token.text, token, token, cost));
  };

  const isUnknown = readings.length === 0 && /\p{L}/u.test(token.text);
  // The tagger takes many capitalized first words for names: "Parents is happy."
  const isCommonWord = LISTED_READINGS.has(token.text) || readings.some(isCommonReading);
  const isLikelyName = isUnknown || (token.tag === 'PROPN' && !isCommonWord);
  const isIntroduced =
    !isCommonWord && token.previous?.text === 'is' && token.previous.previous?.text === 'name';
  if (hasNameCapital || isIntroduced || (token.isCapitalized && isLikelyName)) {
    addWord(createReading('Name', token.text, isUnknown ? ['unknown'] : []), isInitial ? 0.5 : 0);
  } else if (isUnknown) {
    addWord(createReading('Noun', token.text, ['unknown', 'count', 'mass', 'collective']), UNKNOWN_WORD_COST);
    addWord(createReading('Adjective', token.text, ['unknown', 'general']), UNKNOWN_WORD_COST);
  }
  addWord(createReading('Literal', token.text), 0);
  return words;
}

/** Returns the readings of `text`, whose last token is `last`, as one entry: "a lot of", "living rooms". */
function listMultiWordReadings(text: string, last: Token): Reading[] {
  const listedReadings = LISTED_READINGS.get(text);
  if (listedReadings) return listedReadings;
  const [modifier = '', ...otherWords] = text.split(' ');
  const noun = otherWords.length === 1 && !LISTED_READINGS.has(modifier) && findReading(last.text, 'Noun');
  const compound = noun && findCompoundReading(`${modifier} ${noun.lemma}`, 'Noun', noun.form);
  return compound ? [{ ...compound, cost: noun.cost }] : [];
}

/** Returns every candidate word that ends with `last`. */
export function listWords(last: Token): Word[] {
  const words = listSingleWords(last);
  let text = last.text;
  let first = last.previous;
  while (first && last.index - first.index < MAX_ENTRY_TOKEN_COUNT) {
    text = `${first.text} ${text}`;
    for (const reading of listMultiWordReadings(text, last))
      words.push(createWord(reading, text, first, last, -0.1));
    first = first.previous;
  }
  return words;
}
