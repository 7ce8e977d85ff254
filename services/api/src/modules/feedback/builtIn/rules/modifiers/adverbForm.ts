import { parseWordMap, parseWordSet } from '../../lexicon/wordList';
import { defineWordRule } from '../defineRule';

const ADVERBS =
  parseWordMap(`bad:badly beautiful:beautifully careful:carefully careless:carelessly clear:clearly
  correct:correctly dangerous:dangerously different:differently easy:easily fluent:fluently good:well
  happy:happily negative:negatively perfect:perfectly polite:politely proper:properly quiet:quietly rapid:rapidly
  regular:regularly serious:seriously sharp:sharply significant:significantly`);
const ACTION_VERBS =
  parseWordSet(`answer behave change cook dance decrease draw drive exercise explain increase influence
  learn listen play pronounce read rise sing sleep speak study swim talk teach understand walk work write`);

/** "She sings beautiful", "I speak English very good". */
export const adverbForm = defineWordRule((adjective, { violations }) => {
  const replacement = ADVERBS.get(adjective.text);
  const violation = violations.find(
    ({ word, kind }) => word === adjective && (kind === 'adjectiveAsAdverb' || kind === 'adjectiveOrder'),
  );
  const verb = violation?.kind === 'adjectiveOrder' ? violation.trigger.parent : violation?.trigger;
  if (!replacement || !verb || !ACTION_VERBS.has(verb.lemma) || adjective.last.next?.tag === 'NOUN')
    return null;
  return adjective.next?.wordClass === 'Name'
    ? null
    : { kind: 'adverbForm', span: adjective, replacement, cue: verb };
});
