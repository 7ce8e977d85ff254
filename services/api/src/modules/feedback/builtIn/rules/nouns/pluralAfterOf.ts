import { hasTrait } from '../../lexicon/types';
import { findDependent, findFirstWord, joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';
import { pluralizeWord } from './numberAfterDeterminer';

/** "One of my friend", "the number of student". */
export const pluralAfterOf = defineWordRule((noun) => {
  if (
    noun.wordClass !== 'Noun' ||
    noun.form === 'plural' ||
    !['complement', 'object'].includes(noun.relation ?? '')
  )
    return null;
  if (
    hasTrait(noun, 'collective', 'uncountable', 'quantity', 'unknown') ||
    findDependent(noun, 'conjunct') ||
    (noun.last.next?.tag === 'NOUN' && noun.next?.wordClass !== 'Verb')
  )
    return null;
  const of = findFirstWord(noun).previous;
  const quantifier = of?.previous;
  if (of?.text !== 'of' || !quantifier) return null;
  const isPartitive =
    /^(?:one|each|both|several|many)$/.test(quantifier.text) &&
    findDependent(noun, 'determiner') !== undefined;
  const isCounted =
    matchesText(quantifier.last, /^(?:numbers?|hundreds|thousands|millions)$/) &&
    !findDependent(noun, 'determiner') &&
    hasTrait(noun, 'countOnly');
  return isPartitive || isCounted
    ? { kind: 'pluralNoun', ...pluralizeWord(noun), cue: joinSpans(quantifier, of) }
    : null;
});
