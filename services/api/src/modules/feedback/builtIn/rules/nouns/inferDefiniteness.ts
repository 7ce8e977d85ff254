import { hasTrait } from '../../lexicon/types';
import { parseWordSet } from '../../lexicon/wordList';
import { findDependent, findSubject } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';

/** Places and times that a listener is expected to know: "to the bank", "in the morning". */
const FAMILIAR_SETTINGS =
  parseWordSet(`afternoon airport bank bathroom beach bus_stop cinema dentist doctor door evening
  floor garden gym kitchen lake library mall market morning museum office park pool river station store
  supermarket table train_station wall window zoo living_room`);
/** Verbs whose object is usually new to the listener. */
const INTRODUCING_VERBS = parseWordSet(
  'become bring build buy catch drive eat find get give have make need order read rent ride take want watch wear write',
);
const QUANTITY_PATTERN = /^(?:lot|couple|cup|piece|pair|bottle|bowl)$/;

type Definiteness = 'definite' | 'indefinite' | 'general';

function isUnique(noun: Word, first: Word): boolean {
  // "At first sight" and "in third place" have no article.
  if (/^(?:first|second|third|fourth|fifth)$/.test(first.text))
    return noun.relation === 'subject' && hasTrait(noun, 'countOnly');
  // "The award for best actress" names a title.
  if (first.text === 'best' && first.previous?.text === 'for') return false;
  const isSelected =
    hasTrait(first, 'selective') ||
    first.form === 'superlative' ||
    (first.text === 'most' && noun.form === 'base');
  const hasBareUse = /^(?:government|future|end|middle)$/.test(noun.text);
  return (
    isSelected || noun.wordClass === 'Name' || (hasTrait(noun, 'unique') && first === noun && !hasBareUse)
  );
}

function inferAfterPreposition(noun: Word, first: Word, preposition: Word): Definiteness | null {
  const verb = preposition.parent?.lemma ?? '';
  if (preposition.text === 'as') return verb === 'work' ? 'indefinite' : null;
  if (!/^(?:to|in|at|on|near|into)$/.test(preposition.text)) return null;
  if (/^(?:work|live|stay)$/.test(verb) && hasTrait(noun, 'artifact', 'place', 'group')) return 'indefinite';
  return first === noun &&
    FAMILIAR_SETTINGS.has(noun.text) &&
    `${preposition.text} ${noun.text}` !== 'in office'
    ? 'definite'
    : null;
}

/**
 * Returns what a noun with no article was meant to be, or null where "a", "the", "my" and a plural are all
 * plausible: a guess there could teach the wrong one. `first` is the first word of the noun's phrase.
 */
export function inferDefiniteness(noun: Word, first: Word): Definiteness | null {
  const { parent, relation } = noun;
  if (isUnique(noun, first)) return 'definite';
  if (QUANTITY_PATTERN.test(noun.text) && noun.next?.text === 'of') return 'indefinite';
  if (!parent || matchesText(first, /^(?:right|wrong)$/) || matchesText(first.previous, /^(?:only|well)$/))
    return null;
  if (parent.wordClass === 'Preposition') return inferAfterPreposition(noun, first, parent);
  const isSpecified = first === noun && noun.next?.text === 'of';
  if (relation === 'complement' && parent.lemma === 'be')
    return isSpecified && findSubject(noun)?.text !== 'there' ? null : 'indefinite';
  if (relation !== 'object' || isSpecified || findDependent(parent, 'complement')) return null;
  if (/^(?:like|love|hate|enjoy|prefer)$/.test(parent.lemma))
    return hasTrait(noun, 'relative') ? null : 'general';
  const isHabit =
    parent.relation === 'complement' && /^(?:like|love|enjoy)$/.test(parent.parent?.lemma ?? '');
  if (isHabit) return 'general';
  return INTRODUCING_VERBS.has(parent.lemma) || (noun.text === 'role' && first !== noun)
    ? 'indefinite'
    : null;
}
