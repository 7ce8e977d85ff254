import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { listPrepositionsBefore } from '../../grammar/prepositionEvidence';
import { findFirstWord, joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { definePatternRule, defineViolationRule } from '../defineRule';

const PREPOSITIONS_BY_VERB =
  parseWordMap(`agree:with apologize:to belong:to care:about complain:about consist:of
  depend:on disagree:with graduate:from laugh:at listen:to look:at participate:in rely:on reply:to respond:to
  wait:for`);

function selectPreposition(verb: Word, object: Word): string | undefined {
  const isArea = hasTrait(object, 'place', 'definitePlace') || object.wordClass === 'Name';
  const isPlace =
    isArea ||
    hasTrait(object, 'artifact') ||
    listPrepositionsBefore(object).includes('at') ||
    object.text === 'work';
  if (/^(?:go|come)$/.test(verb.lemma)) return isPlace ? 'to' : undefined;
  if (verb.lemma === 'live') return isPlace ? 'in' : undefined;
  if (verb.lemma === 'arrive' && isPlace) return isArea ? 'in' : 'at';
  if (verb.lemma === 'talk' && hasTrait(object, 'objectOnly', 'person')) return 'to';
  if (
    verb.lemma === 'look' &&
    !/^(?:me|him|them|picture|photo|sky|star|screen|map|menu|clock|view|sea)$/.test(object.lemma)
  )
    return undefined;
  return PREPOSITIONS_BY_VERB.get(verb.lemma);
}

/** "I listen music", "we went the park". "Wait a minute" and "go this way" need no preposition. */
export const missingPreposition = defineViolationRule(
  'missingPreposition',
  ({ word: object, trigger: verb }) => {
    const isAdverbial =
      hasTrait(object, 'duration', 'period', 'unit', 'weekday', 'partitive') ||
      object.text === 'a lot' ||
      /^(?:generation|way|turn|route|places|distance|bit|home)$/.test(object.text);
    if (
      isAdverbial ||
      !['Noun', 'Name', 'Pronoun'].includes(object.wordClass) ||
      matchesText(verb.previous, /^(?:here|there|then)$/)
    )
      return null;
    const preposition = selectPreposition(verb, object);
    // "Look me in the eye" is an idiom.
    if (
      !preposition ||
      object.text === 'that' ||
      (verb.lemma === 'look' && matchesText(object.next, /^(?:in|straight|right|up|over)$/))
    )
      return null;
    return {
      kind: 'missingPreposition',
      span: verb,
      replacement: `${verb.text} ${preposition}`,
      cue: joinSpans(findFirstWord(object), object),
    };
  },
);

/** "Explain me", "a lot people", "take care my son". */
export const incompletePhrase = definePatternRule(
  'fixedPhrase',
  `
  @have|@be|@see|@meet|@eat|@buy|@make|@spend|with a [lot] <Object.plural>|money|time|fun|food|work|homework !more|less|fewer => lot of
  @take [care] my|his|her|our|their|your|the|me|him|them|us => care of
  @look [forward] <VerbPhrase.gerund>|the|your|my|it => forward to
  in [front] my|the|our|his|her => front of
  @be|@sit|@live [next] my|the|our|his|her|me|him => next to
  @be <Adverb.degree>? [afraid] <Object.animal> $ => afraid of
  [because] the|my|this|his|her <Nominal> $ !, => because of
  [according] the|my|this => according to
  [instead] <VerbPhrase.gerund> , => instead of
  [@explain] me|us|him|them how|why|what|that !$ => $1 to
  @explain [me|us|him|them <Determiner> <Nominal>] $ => $3 $4 to $2
  @get|@wake [up] <Number.clock> o'clock|a.m.|am => up at
  [@pay] the|my|our @ticket|@meal|dinner|lunch|food|coffee $|and|with|by => $1 for
  [looking] my|his|her|a|an <Adjective>? @key|job|wallet|apartment => looking for
  i|we|he|she|they @be <Adverb.degree>? [interested] <Object>|<VerbPhrase.gerund> $ => interested in
  `,
);
