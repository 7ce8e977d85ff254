import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { findSubject } from '../../parser/dependencies';
import { isBoundary, matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineWordRule } from '../defineRule';

const ADJECTIVES_BY_NOUN = parseWordMap(`anger:angry beauty:beautiful comfort:comfortable confidence:confident
  convenience:convenient crowd:crowded danger:dangerous difference:different difficulty:difficult fame:famous
  happiness:happy health:healthy honesty:honest hunger:hungry importance:important independence:independent
  intelligence:intelligent kindness:kind luck:lucky noise:noisy patience:patient peace:peaceful
  popularity:popular pride:proud sadness:sad safety:safe silence:silent spice:spicy success:successful
  energy:energetic  sun:sunny talent:talented taste:tasty thirst:thirsty wind:windy`);
const NOUNS_BY_ADJECTIVE = parseWordMap(`confident:confidence creative:creativity different:difference
  economic:economy healthy:health important:importance successful:success true:truth violent:violence`);
const VERBS_BY_NOUN = parseWordMap(`advice:advise analysis:analyze belief:believe choice:choose
  communication:communicate complaint:complain decision:decide development:develop discussion:discuss growth:grow
  improvement:improve loss:lose proof:prove protection:protect response:respond solution:solve success:succeed`);

function findIntendedForm(word: Word): string | undefined {
  const { previous, next } = word.first;
  const precedesNoun = next?.tag === 'NOUN' || next?.tag === 'ADJ';
  if (
    matchesText(previous, /^(?:can|will|should|must|could|would)$/) ||
    (previous?.text === 'to' &&
      matchesText(previous.previous, /^(?:want|wants|wanted|need|try|how|order|able)$/))
  ) {
    return precedesNoun || isBoundary(previous?.previous) ? undefined : VERBS_BY_NOUN.get(word.text);
  }
  const isGraded =
    matchesText(previous, /^(?:very|too|extremely)$/) &&
    !matchesText(previous?.previous, /^(?:the|this|that|its|his|her|their|our|my)$/);
  const describesPerson =
    word.relation === 'complement' &&
    word.previous?.lemma === 'be' &&
    hasTrait(findSubject(word), 'subjectOnly');
  if (isGraded || (describesPerson && next?.text !== 'itself')) return ADJECTIVES_BY_NOUN.get(word.text);
  const isOwned =
    matchesText(previous, /^(?:my|your|our|their|its)$/) &&
    (isBoundary(next) || next?.tag === 'ADP' || next?.tag === 'AUX');
  return isOwned || (previous?.text === 'the' && matchesText(next, /^(?:of|between)$/))
    ? NOUNS_BY_ADJECTIVE.get(word.text)
    : undefined;
}

/** "It is very convenience", "good for my healthy", "I want to success". */
export const wordForm = defineWordRule((word) => {
  const replacement = findIntendedForm(word);
  return replacement ? { kind: 'wordForm', span: word, replacement, cue: word.first.previous } : null;
});
