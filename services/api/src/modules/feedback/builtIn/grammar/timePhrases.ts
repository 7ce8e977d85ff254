import { hasTrait } from '../lexicon/types';
import { defineProduction } from '../parser/defineProduction';
import { matchesText } from '../parser/tokenContext';
import type { Phrase } from '../parser/types';
import { addCost, addDoubt } from './outcomes';

function isPeriod({ head }: Phrase): boolean {
  return hasTrait(head, 'period', 'weekday', 'month', 'festival') && head.form !== 'plural';
}

function isDuration({ head }: Phrase): boolean {
  return hasTrait(head, 'duration');
}

function isPartOfDay({ head }: Phrase): boolean {
  return /^(?:morning|afternoon|evening|night)$/.test(head.text);
}

/** Noun phrases that say when, with no preposition. Also clock times and dates. */
export const TIME_PRODUCTIONS = [
  defineProduction('TimePhrase = *TimeWord'),
  defineProduction('TimePhrase = determiner:every|each|this|that|last|next|one|all *Compound|Name', isPeriod),
  defineProduction('TimePhrase = determiner:every other|single *Noun', isPeriod),
  defineProduction(
    'TimePhrase = determiner:every Number|Determiner *Noun',
    (_count, { head }) => hasTrait(head, 'duration') && head.form === 'plural',
  ),
  defineProduction(
    'TimePhrase = determiner:some|most *Noun',
    ({ head }) => hasTrait(head, 'period') && (head.form === 'plural' || head.text === 'day') && addCost(1),
  ),
  defineProduction(
    'TimePhrase = the next|following|whole|previous|same|first *Noun',
    (noun) => isPeriod(noun) && addCost(0.5),
  ),
  defineProduction('TimePhrase = *TimeWord modifier:Noun', (_day, noun) => isPartOfDay(noun)),
  defineProduction(
    'NounGroup = modifier:Name *Noun',
    (day, noun) => hasTrait(day.head, 'weekday') && isPartOfDay(noun),
  ),
  defineProduction('TimePhrase = all Determiner *life|lives'),
  defineProduction('TimePhrase = *Name', ({ head }) => hasTrait(head, 'weekday') && addDoubt(0.6, 2)),
  defineProduction('TimePhrase = modifier:NounGroup *ago|later|earlier', isDuration),
  defineProduction('TimePhrase = [not] long *ago'),
  defineProduction('TimePhrase = at about|around *midnight|noon|lunchtime'),
  defineProduction('TimePhrase = *NounGroup', ({ head, first }) => {
    if (first === head.first || !hasTrait(head, 'duration')) return false;
    const isExpected =
      head.text === 'times' || matchesText(first.previous, /^(?:(?:wait|stay|last)(?:s|ed)?|sleeps?|slept)$/);
    return isExpected ? addCost(0.3) : addDoubt(0.7, 2.5);
  }),
  defineProduction('Rate = a|an|per *Noun', isPeriod),
  defineProduction('TimePhrase = *once|twice modifier:Rate'),
  defineProduction('TimePhrase = *NounGroup modifier:Rate', isDuration),
  defineProduction('NounPhrase = *NounGroup modifier:Rate', ({ first }) => first.tag === 'NUM' && addCost(1)),
  defineProduction(
    'NounPhrase = *TimePhrase',
    ({ head, first }) =>
      (head.wordClass === 'TimeWord' || head.text === 'ago' || /^(?:last|next)$/.test(first.text)) &&
      addCost(1.2),
  ),

  defineProduction("NounGroup = *Number o'clock|a.m.|p.m.|a.m|p.m|am|pm", ({ head }) =>
    hasTrait(head, 'clock'),
  ),
  defineProduction('NounGroup = half|quarter past *Number'),
  defineProduction('NounGroup = a quarter past|to *Number'),
  defineProduction('NounGroup = *Name modifier:Number', ({ head }) => hasTrait(head, 'month')),
  defineProduction(
    'NounGroup = modifier:Name *Adjective',
    (month, day) => hasTrait(month.head, 'month') && hasTrait(day.head, 'selective'),
  ),
];
