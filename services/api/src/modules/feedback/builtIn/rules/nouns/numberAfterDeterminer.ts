import { pluralizeNoun } from '../../../../../language/inflection/pluralizeNoun';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineViolationRule, type Edit } from '../defineRule';

const BEFORE_PLURAL = parseWordMap(`this:these that:those much:many so_much:so_many too_much:too_many
  how_much:how_many a_little:a_few another:other such_a:such such_an:such`);
const BEFORE_UNCOUNTABLE = parseWordMap(`a: an: such_a:such such_an:such these:this those:that many:a_lot_of
  so_many:so_much too_many:too_much how_many:how_much a_few:a_little few:little fewer:less several:some`);

export function pluralizeWord(noun: Word): Pick<Edit, 'span' | 'replacement'> {
  return { span: noun.last, replacement: pluralizeNoun(noun.last.text) };
}

function repairBeforePlural(determiner: Word, noun: Word): Edit | null {
  const isAfterSingularBe =
    noun.relation === 'complement' && /^(?:is|'s|was|am|'m)$/.test(noun.parent?.text ?? '');
  const replacement = BEFORE_PLURAL.get(determiner.text);
  if (replacement)
    return {
      kind: /much|little/.test(determiner.text) ? 'quantifier' : 'determinerNumber',
      span: determiner,
      replacement,
      cue: noun,
    };
  if (/^(?:every|each|one)$/.test(determiner.text) || (/^an?$/.test(determiner.text) && isAfterSingularBe)) {
    return noun.lemma === noun.text
      ? null
      : { kind: 'singularNoun', span: noun, replacement: noun.lemma, cue: determiner };
  }
  return /^an?$/.test(determiner.text)
    ? { kind: 'determinerNumber', span: determiner, replacement: '', cue: noun }
    : null;
}

/** "Two brother", "this books", "an advice", "much friends". */
export const numberAfterDeterminer = defineViolationRule(
  'determinerNumber',
  ({ word: noun, trigger: determiner }) => {
    // "A girls' school", "a good two hours", "a five star hotel".
    const isModifier = noun.next?.wordClass === 'Possessive' || noun.next?.wordClass === 'Noun';
    if (isModifier || noun.dependents.some((word) => word.wordClass === 'Number' && word !== determiner))
      return null;
    if (determiner.text === 'that' && determiner.previous?.wordClass !== 'Preposition') return null;
    if (noun.form === 'plural') return repairBeforePlural(determiner, noun);
    const isUncounted =
      hasTrait(noun, 'uncountable') ||
      (/many/.test(determiner.text) &&
        /^(?:food|water|work|coffee|sugar|stress|free time|rain|snow|meat)$/.test(noun.text));
    if (isUncounted) {
      const replacement = BEFORE_UNCOUNTABLE.get(determiner.text);
      const isOneKind = replacement === '' && matchesText(noun.next, /^(?:of|that|which)$/);
      return replacement === undefined || isOneKind
        ? null
        : { kind: 'uncountable', span: determiner, replacement, cue: noun };
    }
    if (/much/.test(determiner.text) || hasTrait(determiner, 'year') || /[%$:.]|^zero$/.test(determiner.text))
      return null;
    if (!hasTrait(determiner, 'takesPlural') && determiner.text !== 'how many') return null;
    if (hasTrait(determiner, 'takesMass') && !hasTrait(noun, 'countOnly', 'person')) return null;
    if (determiner.text === 'some' && /^(?:day|point|reason|way|place|type|guy|kid|room)$/.test(noun.text))
      return null;
    if (determiner.text === 'all' && hasTrait(noun, 'period')) return null;
    return { kind: 'pluralNoun', ...pluralizeWord(noun), cue: determiner };
  },
);
