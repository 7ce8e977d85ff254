import { appendS } from '../../../../language/inflection/suffixes';
import { ADVERB_TRAITS } from './data/adverbs';
import {
  CONJUNCTIONS,
  DETERMINER_TRAITS,
  INTERJECTIONS,
  MODALS,
  NUMBERS,
  PARTICLES,
  PREPOSITIONS,
  PRONOUN_TRAITS,
  SUBORDINATORS,
  TIME_WORDS,
  WH_WORD_TRAITS,
} from './data/functionWords';
import { NAME_TRAITS } from './data/names';
import { LOANWORDS } from './data/nouns';
import { createReading, type Reading, type Trait, type WordClass, type WordForm } from './types';
import { indexWordLists, parseWordList } from './wordList';

type Entry = [word: string, reading: Reading];

const AUXILIARY_FORMS: readonly [lemma: string, form: WordForm, words: string][] = [
  ['be', 'base', 'be'],
  ['be', 'present', "am are 'm 're"],
  ['be', 'thirdPerson', "is 's"],
  ['be', 'past', 'was were'],
  ['be', 'participle', 'been'],
  ['be', 'gerund', 'being'],
  ['have', 'base', "have 've"],
  ['have', 'thirdPerson', "has 's"],
  ['have', 'past', "had 'd"],
  ['have', 'gerund', 'having'],
  ['do', 'base', 'do'],
  ['do', 'thirdPerson', 'does'],
  ['do', 'past', 'did'],
];

function listEntries(wordClass: WordClass, list: string, traits: Trait[] = [], form?: WordForm): Entry[] {
  return parseWordList(list).map((word) => [word, createReading(wordClass, word, traits, form)]);
}

function listTraitEntries<Name extends Trait>(wordClass: WordClass, lists: Record<Name, string>): Entry[] {
  return [...indexWordLists(lists)].map(([word, traits]) => [word, createReading(wordClass, word, traits)]);
}

function listAuxiliaryEntries(): Entry[] {
  return [
    ...AUXILIARY_FORMS.flatMap(([lemma, form, words]) =>
      parseWordList(words).map((word): Entry => [word, createReading('Auxiliary', lemma, [], form)]),
    ),
    ...listEntries(
      'Auxiliary',
      `${MODALS} may_as_well might_as_well had_better 'd_better would_rather 'd_rather`,
      ['modal'],
      'present',
    ),
    ["'ll", createReading('Auxiliary', 'will', ['modal'], 'present')],
    ["'d", createReading('Auxiliary', 'would', ['modal'], 'present')],
  ];
}

function listLoanwordEntries(): Entry[] {
  return parseWordList(LOANWORDS).flatMap((word): Entry[] => [
    [word, createReading('Noun', word, ['count', 'mass', 'modifier'])],
    [appendS(word), createReading('Noun', word, ['count'], 'plural')],
  ]);
}

function listNumberEntries(): Entry[] {
  return parseWordList(NUMBERS).map((word, value) => {
    const traits: Trait[] = [word === 'one' ? 'takesSingular' : 'takesPlural'];
    return [word, createReading('Number', word, value <= 12 ? [...traits, 'clock'] : traits)];
  });
}

const ENTRIES: Entry[] = [
  ...listAuxiliaryEntries(),
  ...listLoanwordEntries(),
  ...listNumberEntries(),
  ...listTraitEntries('Adverb', ADVERB_TRAITS),
  ...listTraitEntries('Determiner', DETERMINER_TRAITS),
  ...listTraitEntries('Name', NAME_TRAITS),
  ...listTraitEntries('Pronoun', PRONOUN_TRAITS),
  ...listTraitEntries('WhWord', WH_WORD_TRAITS),
  ...listEntries('Adjective', `${NAME_TRAITS.language} ${NAME_TRAITS.nationality}`, [
    'general',
    'nationality',
  ]),
  ...listEntries('Conjunction', CONJUNCTIONS),
  ...listEntries('Interjection', INTERJECTIONS),
  ...listEntries('Literal', "a.m a.m. ago else etc etc. gonna nor o'clock p.m p.m. pm wanna whether"),
  ...listEntries('Negator', "not n't"),
  ...listEntries('Particle', PARTICLES),
  ...listEntries('Possessive', "'s '", [
    'takesSingular',
    'takesPlural',
    'takesMass',
    'definite',
    'possessive',
  ]),
  ...listEntries('Preposition', PREPOSITIONS),
  ...listEntries('Subordinator', SUBORDINATORS),
  ...listEntries('TimeWord', TIME_WORDS),

  ['text', createReading('Verb', 'text', ['transitive', 'intransitive'], 'base', 1)],
  ['texted', createReading('Verb', 'text', ['transitive', 'intransitive'], 'past')],
  ['well known', createReading('Adjective', 'well known', ['general', 'clause'])],
  ['coworker', createReading('Noun', 'coworker', ['count', 'person'])],
  ['coworkers', createReading('Noun', 'coworker', ['count', 'person'], 'plural')],
  ['one', createReading('Noun', 'one', ['count'], 'base', 1)],
  ['can', createReading('Noun', 'can', ['count', 'artifact'], 'base', 2.7)],
  ['will', createReading('Noun', 'will', ['count', 'mass', 'infinitive'], 'base', 2.7)],
];

function groupEntries(entries: Entry[]): Map<string, Reading[]> {
  const readingsByWord = new Map<string, Reading[]>();
  for (const [word, reading] of entries)
    readingsByWord.set(word, [...(readingsByWord.get(word) ?? []), reading]);
  return readingsByWord;
}

/** The readings of function words, names and fixed phrases, by their lower-case text. */
export const LISTED_READINGS: ReadonlyMap<string, Reading[]> = groupEntries(ENTRIES);
