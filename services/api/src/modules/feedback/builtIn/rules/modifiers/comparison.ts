import { inflectAdjective } from '../../../../../language/inflection/inflectAdjective';
import { followsComparative } from '../../grammar/prepositionEvidence';
import { findReading } from '../../lexicon/getReadings';
import { parseWordSet } from '../../lexicon/wordList';
import { joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { definePatternRule, defineWordRule } from '../defineRule';

/** Adjectives that always compare with "-er" and "-est". */
const SHORT_ADJECTIVES =
  parseWordSet(`bad big busy cheap clean cold cool dark early easy fast fat funny good great happy
  hard healthy heavy high hot large long low new nice old poor rich safe short slow small smart strong tall thin
  warm weak wide young`);

/** "More big", "more better", "the most cheap". */
export const comparativeForm = defineWordRule((word) => {
  const adjective = word.first;
  const marker = adjective.previous;
  if (!marker || !/^(?:more|most)$/.test(marker.text)) return null;
  const degree = marker.text === 'more' ? 'comparative' : 'superlative';
  // In "more young people" and "most older people", the marker counts the noun.
  const mayCountNoun =
    word.form !== 'superlative' &&
    (word.relation === 'modifier' || word.wordClass === 'Noun' || adjective.next?.tag === 'NOUN') &&
    !matchesText(marker.previous, /^(?:an?|the|my)$/);
  if (
    mayCountNoun ||
    marker.previous?.text === 'and' ||
    (adjective.next?.text === 'than' && adjective.next.next?.tag === 'ADJ')
  )
    return null;
  const span = joinSpans(marker, adjective);
  if (findReading(adjective.text, 'Adjective', degree) && word.wordClass !== 'Noun')
    return { kind: 'comparison', span, replacement: adjective.text };
  const replacement =
    SHORT_ADJECTIVES.has(adjective.text) &&
    !matchesText(marker.previous, /^(?:do|does|did|doing)$/) &&
    inflectAdjective(adjective.text, degree);
  return replacement ? { kind: 'comparison', span, replacement } : null;
});

/** "She is tall than me". */
export const missingComparative = defineWordRule((adjective) => {
  const than = adjective.next;
  if (adjective.wordClass !== 'Adjective' || than?.text !== 'than' || followsComparative(than)) return null;
  if (
    adjective.text === 'different' ||
    !(adjective.previous?.lemma === 'be' || adjective.previous?.text === 'much')
  )
    return null;
  return {
    kind: 'comparison',
    span: adjective,
    replacement: inflectAdjective(adjective.lemma, 'comparative') ?? `more ${adjective.text}`,
  };
});

/** "Taller that me", "the same than", "very better". */
export const comparisonWord = definePatternRule(
  'fixedPhrase',
  `
  @be much|far? <Adjective.comparative> [that|then|as] me|him|her|us|them|mine|yours|before $ => than
  @be much|far? bigger|smaller|taller|older|younger|cheaper|faster|higher|larger|shorter [that|then] <Object> => than
  @be much|far? more|less <Adjective> [then] <Object> => than
  @be much|far? more|less <Adjective> [that] <Object> $ => than
  more|less|rather [then] <Number>|a|an|just => than
  the same <Noun>? [than|like] <Object> => as
  @be the same age|height|size [with] <Object> => as
  @be not|n't? as <Adjective.base> [than|like] <Object> => as
  [very] <Adjective.comparative> $|than|now => much
  `,
);
