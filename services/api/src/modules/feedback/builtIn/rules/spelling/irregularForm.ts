import { inflectAdjective } from '../../../../../language/inflection/inflectAdjective';
import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { IRREGULAR_VERBS } from '../../../../../language/inflection/irregularVerbs';
import { listLemmaCandidates } from '../../../../../language/inflection/listLemmaCandidates';
import { isKnownWord } from '../../../../../language/spelling/isKnownWord';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { matchesText } from '../../parser/tokenContext';
import type { Token } from '../../parser/types';
import { defineWordRule } from '../defineRule';

const PLURALS =
  parseWordMap(`businessmans:businessmen childrens:children childs:children feets:feet foots:feet
  knifes:knives leafs:leaves lifes:lives mans:men mens:men policemans:policemen sheeps:sheep shelfs:shelves
  sportsmans:sportsmen sportsmens:sportsmen teeths:teeth thiefs:thieves tooths:teeth wifes:wives wolfs:wolves
  womans:women womens:women`);
const AUXILIARY_PATTERN = /^(?:have|has|had|'ve|is|are|was|were|be|been)$/;

function selectVerbForm({ previous }: Token): 'base' | 'past' | 'participle' {
  const auxiliary = matchesText(previous, /^(?:n't|not|never|already|just|ever)$/)
    ? previous?.previous
    : previous;
  if (matchesText(auxiliary, /^(?:did|to|can|could|will|would)$/)) return 'base';
  return matchesText(auxiliary, AUXILIARY_PATTERN) ? 'participle' : 'past';
}

/** "Goed", "buyed". */
export const irregularVerb = defineWordRule((word) => {
  if (
    !hasTrait(word, 'unknown') ||
    word.wordClass === 'Name' ||
    !word.text.endsWith('ed') ||
    word.text === 'borned'
  )
    return null;
  const candidates = listLemmaCandidates(word.text).flatMap((stem) => findReading(stem, 'Verb')?.lemma ?? []);
  const lemma = candidates.find((candidate) => IRREGULAR_VERBS.has(candidate));
  return lemma
    ? { kind: 'irregularVerb', span: word, replacement: inflectVerb(lemma, selectVerbForm(word.first)) }
    : null;
});

/** "Childs", "many peoples". */
export const irregularPlural = defineWordRule((word) => {
  const isCountedPeople =
    word.text === 'peoples' &&
    matchesText(word.first.previous, /^(?:many|some|of|few|most|two|three|young|old)$/) &&
    word.next?.text !== 'of';
  const replacement = isCountedPeople ? 'people' : PLURALS.get(word.text);
  const isVerb = word.wordClass === 'Verb' && word.dependents.some(({ relation }) => relation === 'subject');
  const isPossessive = word.last.next?.tag === 'NOUN' || word.next?.text === "'";
  return replacement && !isVerb && !isPossessive && word.wordClass !== 'Name'
    ? { kind: 'irregularPlural', span: word, replacement }
    : null;
});

/** "Gooder", "beautifulest". */
export const irregularComparative = defineWordRule((word) => {
  if (!hasTrait(word, 'unknown') || word.wordClass === 'Name' || !/(?:er|est)$/.test(word.text)) return null;
  const lemma = listLemmaCandidates(word.text).find((stem) =>
    hasTrait(findReading(stem, 'Adjective', 'base'), 'general'),
  );
  if (!lemma || (isKnownWord(word.text) && lemma !== 'bad')) return null;
  const [degree, marker] = word.text.endsWith('er')
    ? (['comparative', 'more'] as const)
    : (['superlative', 'most'] as const);
  return {
    kind: 'comparison',
    span: word,
    replacement: inflectAdjective(lemma, degree) ?? `${marker} ${lemma}`,
  };
});
