import { pluralizeNoun } from '../../../../../language/inflection/pluralizeNoun';

import { agreesWith } from '../../grammar/agreement';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineViolationRule, type Edit } from '../defineRule';

const BEFORE_PLURAL = parseWordMap(`this:these that:those much:many so_much:so_many too_much:too_many
  how_much:how_many a_little:a_few another:other such_a:such such_an:such a: an:`);
const BEFORE_SINGULAR = parseWordMap('these:this those:that');
const BEFORE_UNCOUNTABLE = parseWordMap(`a: an: such_a:such such_an:such these:this those:that many:a_lot_of
  so_many:so_much too_many:too_much how_many:how_much a_few:a_little few:little fewer:less several:some`);
/** Counted in some senses, but not by a learner who writes "many food". */
const USUALLY_UNCOUNTED_PATTERN = /^(?:food|water|work|coffee|sugar|stress|free time|rain|snow|meat)$/;

export function pluralizeWord(noun: Word): Pick<Edit, 'span' | 'replacement'> {
  return { span: noun.last, replacement: pluralizeNoun(noun.last.text) };
}

/** The verb shows which number the learner meant: "this books is", "these book is". */
function hasSingularVerb({ relation, parent: verb }: Word): boolean {
  const isLinked =
    relation === 'subject' || (relation === 'complement' && verb?.lemma === 'be' && verb.form !== 'base');
  return isLinked && verb !== undefined && !agreesWith(verb, 'plural');
}

function repairPlural(determiner: Word, noun: Word): Edit | null {
  const isSingularMeant =
    /^(?:every|each|one)$/.test(determiner.text) ||
    (hasTrait(determiner, 'takesSingular') && hasSingularVerb(noun));
  if (isSingularMeant && noun.lemma !== noun.text)
    return { kind: 'singularNoun', span: noun, replacement: noun.lemma, cue: determiner };
  const replacement = BEFORE_PLURAL.get(determiner.text);
  const kind = /much|little/.test(determiner.text) ? 'quantifier' : 'determinerNumber';
  return replacement === undefined ? null : { kind, span: determiner, replacement, cue: noun };
}

function repairUncountable(determiner: Word, noun: Word): Edit | null {
  const replacement = BEFORE_UNCOUNTABLE.get(determiner.text);
  // "A good knowledge of French" names one kind of it.
  if (replacement === undefined || (replacement === '' && matchesText(noun.next, /^(?:of|that|which)$/)))
    return null;
  const isAmount =
    replacement === '' &&
    determiner.next === noun &&
    noun.relation === 'object' &&
    noun.parent?.wordClass === 'Verb' &&
    !hasTrait(noun.parent, 'gerund');
  return { kind: 'uncountable', span: determiner, replacement: isAmount ? 'some' : replacement, cue: noun };
}

function repairSingular(determiner: Word, noun: Word): Edit | null {
  const { text } = determiner;
  // "Such problem" may mean "such a problem" or "such problems".
  if (text === 'such') return null;
  const replacement = hasSingularVerb(noun) && BEFORE_SINGULAR.get(text);
  if (replacement) return { kind: 'determinerNumber', span: determiner, replacement, cue: noun };
  const isCount =
    (hasTrait(determiner, 'takesPlural') || text === 'how many') &&
    !hasTrait(determiner, 'year') &&
    !/[%$:.]|\d-|^zero$/.test(text);
  // "Some day", "more room" and "all day" are right, and "21 century" means "the 21st century".
  const isLot =
    /^(?:a lot of|lots of)$/.test(text) && hasTrait(noun, 'countOnly') && !/^(?:room|sun)$/.test(noun.text);
  const mayBeSingular =
    hasTrait(determiner, 'takesMass') &&
    !isLot &&
    (hasSingularVerb(noun) ||
      !hasTrait(noun, 'countOnly') ||
      hasTrait(noun, 'period', 'unique', 'classifier', 'quantity') ||
      /^(?:reason|guy|kid|room|amount|system)$/.test(noun.text));
  return isCount && !mayBeSingular && noun.text !== 'century'
    ? { kind: 'pluralNoun', ...pluralizeWord(noun), cue: determiner }
    : null;
}

function repairMismatch(determiner: Word, noun: Word): Edit | null {
  if (noun.form === 'plural') return repairPlural(determiner, noun);
  const isUncounted =
    hasTrait(noun, 'uncountable') ||
    (determiner.text === 'few' && noun.text === 'time') ||
    (/many/.test(determiner.text) && USUALLY_UNCOUNTED_PATTERN.test(noun.text));
  return isUncounted ? repairUncountable(determiner, noun) : repairSingular(determiner, noun);
}

/** "Two brother", "this books", "an advice". The mistake is the mismatch, so both words are underlined. */
export const numberAfterDeterminer = defineViolationRule(
  'determinerNumber',
  ({ word: noun, trigger: determiner }) => {
    // "A girls' school", "a good two hours", "a five star hotel".
    const isModifier = noun.next?.wordClass === 'Possessive' || noun.next?.wordClass === 'Noun';
    // "A friend lives here" may have been misread as a compound.
    const mayBeVerb =
      noun.previous?.wordClass === 'Noun' && findReading(noun.text, 'Verb', 'thirdPerson') !== undefined;
    const isInvariable = /^(?:data|means|series|species|crossroads|headquarters)$/.test(noun.last.text);
    if (
      isModifier ||
      isInvariable ||
      mayBeVerb ||
      noun.dependents.some((word) => word.wordClass === 'Number' && word !== determiner)
    )
      return null;
    if (
      determiner.text === 'that' &&
      (noun.relation !== 'object' ||
        hasTrait(determiner.previous, 'clause') ||
        noun.previous?.wordClass === 'Noun')
    )
      return null;
    const edit = repairMismatch(determiner, noun);
    return edit && { ...edit, underline: joinSpans(determiner, noun) };
  },
);
