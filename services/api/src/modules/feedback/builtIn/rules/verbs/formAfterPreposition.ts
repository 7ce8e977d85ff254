import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { isAttestedWordPair } from '../../../../../language/wordPairs';
import { isBareNounPhrase, selectsPreposition } from '../../grammar/prepositionEvidence';
import { isOftenReadAs } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findDependent, joinSpans } from '../../parser/dependencies';
import { definePatternRule, defineViolationRule } from '../defineRule';

/** "Before go to bed", "I went there for buy milk". */
export const formAfterPreposition = defineViolationRule(
  'verbAfterPreposition',
  ({ word: verb, trigger: preposition }) => {
    const mayBeNoun = isOftenReadAs(verb.text, 'Noun') && !findDependent(verb, 'object');
    // "Take into account the cost", "from start to finish".
    const isIdiom =
      isBareNounPhrase(preposition, verb) || (preposition.text === 'from' && verb.next?.text === 'to');
    // In "with repair costs", the word modifies the noun.
    const mayBeModifier =
      /^(?:with|by)$/.test(preposition.text) &&
      verb.next?.wordClass === 'Noun' &&
      !isAttestedWordPair(preposition.text, inflectVerb(verb.lemma, 'gerund'));
    if (mayBeNoun || mayBeModifier || isIdiom || preposition.next !== verb) return null;
    const host = preposition.parent;
    const isPurpose =
      preposition.text === 'for' &&
      host !== undefined &&
      host.wordClass !== 'Interjection' &&
      (!selectsPreposition(host, 'for') ||
        hasTrait(host, 'motion', 'infinitive') ||
        hasTrait(host.parent?.parent, 'motion') ||
        /^(?:study|work|save)$/.test(host.lemma)) &&
      host.lemma !== 'sorry';
    if (isPurpose)
      return { kind: 'purpose', span: joinSpans(preposition, verb), replacement: `to ${verb.text}` };
    return {
      kind: 'gerundAfterPreposition',
      span: verb,
      replacement: inflectVerb(verb.lemma, 'gerund'),
      cue: preposition,
    };
  },
);

/** The "to" of these phrases is a preposition. */
export const gerundAfterTo = definePatternRule(
  'gerundAfterTo',
  `
  @look forward to [<Verb.base>|be] !$ => $4:gerund
  i|we|you|he|she|they @be|@get not|n't|already? used to [<Verb.base>|be] => $6:gerund
  `,
);

/** "I succeeded to pass", "she insisted to pay": these words take a preposition and a gerund. */
export const infinitiveForPreposition = definePatternRule(
  'dependentPreposition',
  `
  @succeed [to <Verb.base>] => in $3:gerund
  @insist [to <Verb.base>] => on $3:gerund
  i|we|he|she|they @be thinking [to <Verb.base>] => of $5:gerund
  i|we|he|she|they always? @dream [to <Verb.base>] => of $5:gerund
  capable|incapable [to <Verb.base>] => of $3:gerund
  @prevent me|us|him|them|you|people [to <Verb.base>] => from $4:gerund
  @have some|no? difficulty|difficulties [to <Verb.base>] => in $5:gerund
  `,
);
