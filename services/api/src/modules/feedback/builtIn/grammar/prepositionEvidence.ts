import { isAttestedWordPair } from '../../../../language/wordPairs';
import {
  ADJECTIVE_PREPOSITIONS,
  BARE_NOUN_PHRASES,
  NOUN_PREPOSITIONS,
  PREPOSITION_OBJECTS,
  VERB_PREPOSITIONS,
} from '../lexicon/data/prepositions';
import { findReading } from '../lexicon/getReadings';
import { hasTrait, type WordClass } from '../lexicon/types';
import { indexWordLists, parseWordSet } from '../lexicon/wordList';
import { hasEarlierToken, matchesText } from '../parser/tokenContext';
import type { Outcome, Phrase, Word } from '../parser/types';
import { addCost, addDoubt } from './outcomes';

const SELECTED_PREPOSITIONS: Partial<Record<WordClass, ReadonlyMap<string, string[]>>> = {
  Adjective: indexWordLists(ADJECTIVE_PREPOSITIONS),
  Noun: indexWordLists(NOUN_PREPOSITIONS),
  Pronoun: indexWordLists(NOUN_PREPOSITIONS),
  Verb: indexWordLists(VERB_PREPOSITIONS),
};
const PREPOSITIONS_BY_OBJECT: ReadonlyMap<string, string[]> = indexWordLists(PREPOSITION_OBJECTS);
const PREPOSITIONS_BY_BARE_NOUN: ReadonlyMap<string, string[]> = indexWordLists(BARE_NOUN_PHRASES);
const PARTICLE_PAIRS =
  parseWordSet(`along_with in_on off_for short_of well_with away_from away_with back_from back_to close_to down_on down_to far_from
  forward_to on_with out_about out_for out_on out_to out_with over_to up_for up_on up_to up_with`);
const COMPARATIVE_PATTERN = /^(?:more|less|fewer|better|worse|rather|other|sooner|later|further|farther)$/;

/** Returns true if `host` is known to take `preposition`: "depend on", "afraid of". */
export function selectsPreposition(host: Word, preposition: string): boolean {
  return SELECTED_PREPOSITIONS[host.wordClass]?.get(host.lemma)?.includes(preposition) ?? false;
}

/** Returns true for a fixed phrase whose noun has no article: "by bus", "at home". */
export function isBareNounPhrase(preposition: Word, noun: Word): boolean {
  const isListed = PREPOSITIONS_BY_BARE_NOUN.get(noun.text)?.includes(preposition.text) ?? false;
  return isListed && preposition.last.next === noun.first;
}

export function listPrepositionsBefore(noun: Word): string[] {
  return (
    PREPOSITIONS_BY_OBJECT.get(noun.lemma) ?? PREPOSITIONS_BY_OBJECT.get(noun.lemma.replace(/.* /, '')) ?? []
  );
}

export function followsComparative(word: Word): boolean {
  for (let token = word.first.previous; token; token = token.previous) {
    if (COMPARATIVE_PATTERN.test(token.text) || findReading(token.text, 'Adjective', 'comparative'))
      return true;
  }
  return false;
}

function isUnlistedName(word: Word): boolean {
  return word.wordClass === 'Name' && (word.traits.size === 0 || hasTrait(word, 'unknown'));
}

function isPlace(word: Word): boolean {
  return isUnlistedName(word) || hasTrait(word, 'place', 'definitePlace', 'artifact', 'group');
}

function isAnimate(word: Word): boolean {
  return word.wordClass === 'Pronoun' || isUnlistedName(word) || hasTrait(word, 'person', 'animal', 'group');
}

function isPointInTime(word: Word): boolean {
  return word.wordClass === 'TimeWord' || hasTrait(word, 'clock', 'year', 'weekday', 'month', 'festival');
}

/** Returns true if the phrase makes sense whatever it modifies: "on Monday", "in the kitchen". */
function isAdverbial(preposition: Word, object: Word): boolean {
  const usualPrepositions = listPrepositionsBefore(object);
  const isNamedDay = hasTrait(object, 'weekday') || matchesText(object.first.previous, /^\w{3,6}day$/);
  if (isBareNounPhrase(preposition, object)) return preposition.text !== 'to';
  switch (preposition.text) {
    case 'in':
      if (usualPrepositions.length > 0)
        return usualPrepositions.includes('in')
          ? !isNamedDay
          : !usualPrepositions.includes('on') && isPlace(object);
      return (
        isPlace(object) ||
        hasTrait(object, 'month', 'year', 'language', 'body', 'food') ||
        object.text === 'it'
      );
    case 'on':
      return (
        usualPrepositions.includes('on') ||
        isNamedDay ||
        hasTrait(object, 'festival', 'platform', 'selective', 'body') ||
        object.text === 'it' ||
        (hasTrait(object, 'month') && matchesText(object.last.next, /^\d\d?$/))
      );
    case 'at':
      return (
        usualPrepositions.includes('at') || isUnlistedName(object) || hasTrait(object, 'clock', 'festival')
      );
    case 'for':
      return (
        isAnimate(object) ||
        hasTrait(object, 'duration', 'period', 'event', 'unit', 'weekday') ||
        object.text === 'fun'
      );
    case 'from':
      return isAnimate(object) || isPlace(object) || isPointInTime(object) || hasTrait(object, 'event');
    case 'with':
      return isAnimate(object) || hasTrait(object, 'artifact', 'food', 'body', 'substance');
    case 'by':
      return (
        isPointInTime(object) ||
        object.form === 'gerund' ||
        hasTrait(object, 'reflexive', 'place', 'unit') ||
        /^(?:window|door|end)$/.test(object.text)
      );
    case 'since':
    case 'during':
      return !(hasTrait(object, 'duration') && object.form === 'plural');
    case 'like':
      return isAnimate(object) || matchesText(preposition.last.next, /^an?$/);
    case 'than':
      return followsComparative(preposition);
    case 'to':
      return hasEarlierToken(preposition.first, /^from$/) || /^(?:surprise|extent)$/.test(object.text);
    default:
      return !/^(?:of|about|as|against|into|off|up|down|upon|per|over)$/.test(preposition.text);
  }
}

function fitsHost(host: Word, preposition: Word, object: Word): boolean {
  if (preposition.text === 'by') return host.form === 'participle' || host.text.endsWith('ed');
  if (preposition.text === 'as') return hasTrait(object, 'person');
  if (!hasTrait(host, 'motion') || isPointInTime(object)) return false;
  if (preposition.text !== 'to') return /^(?:into|off|up|down|over)$/.test(preposition.text);
  const isDestination =
    isPlace(object) || hasTrait(object, 'event') || listPrepositionsBefore(object).includes('at');
  return isDestination || isAnimate(object) || isBareNounPhrase(preposition, object);
}

/** Weighs the lexical evidence that the prepositional phrase can modify `host`. */
export function checkAttachment(
  host: Word,
  { head: preposition, content: object, hasGap }: Phrase,
): Outcome | true {
  const previousText = preposition.first.previous?.text ?? '';
  const isAdjacent = host.last.next === preposition.first;
  const isNominalHost = host.wordClass !== 'Verb' && host.wordClass !== 'Adjective' && host !== preposition;
  if (selectsPreposition(host, preposition.text)) return true;
  if (isAdjacent && host.text === 'used' && preposition.text === 'to' && host.form === 'participle')
    return true;
  if (!isNominalHost && PARTICLE_PAIRS.has(`${previousText} ${preposition.text}`)) return addCost(0.1);
  const isAttested = isAdjacent && isAttestedWordPair(previousText, preposition.first.text);
  if (preposition.text === 'of') {
    return isNominalHost && isAdjacent ? addDoubt(isAttested ? 0.1 : 0.6) : addDoubt(1, isAttested ? 2 : 4);
  }
  if (fitsHost(host, preposition, object)) return addCost(0.1);
  if (hasGap) return addDoubt(isAttested ? 0.3 : 0.7);
  if (isAdverbial(preposition, object)) return addCost(isNominalHost ? 0.5 : 0.3);
  // The noun is known to take another preposition: "in the floor".
  const isContradicted =
    /^(?:in|on|at|from)$/.test(preposition.text) && listPrepositionsBefore(object).length > 0;
  return isAttested ? addDoubt(isContradicted ? 1 : 0.85, 0.9) : addDoubt(1, isNominalHost ? 1.8 : 1.5);
}
