import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { isOftenReadAs } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findDependent, findLastWord, joinSpans } from '../../parser/dependencies';
import { defineViolationRule } from '../defineRule';

/** "I enjoy to swim", "I want go", "she let me to go". */
export const gerundOrInfinitive = defineViolationRule(
  'verbComplement',
  ({ word: verb, trigger: governor }) => {
    const to = verb.previous?.text === 'to' ? verb.previous : undefined;
    const span = joinSpans(to ?? verb, verb);
    const object = findDependent(governor, 'object');
    const lastGoverningWord = object ? findLastWord(object) : governor;
    if (
      lastGoverningWord.next !== (to ?? verb) ||
      (governor.form === 'participle' && governor.parent?.lemma !== 'have')
    )
      return null;
    // "Have occasion to" has a noun, and "it is suggested to be" is a passive.
    if (governor.lemma === 'have' && isOftenReadAs(verb.text, 'Noun')) return null;
    if (governor.previous?.lemma === 'be' && governor.text.endsWith('ed')) return null;
    const cue = joinSpans(governor, lastGoverningWord);
    if (object && hasTrait(governor, 'objectBase')) {
      const isAnimate = hasTrait(object, 'objectOnly', 'person') || object.text === 'you';
      return isAnimate ? { kind: 'baseForm', span, replacement: verb.lemma, cue } : null;
    }
    if (object || hasTrait(governor, 'infinitive', 'tough') || governor.text === 'going') {
      return governor.lemma === 'dare' ||
        (verb.form === 'gerund' && /^(?:need|come|help|get|have|deserve)$/.test(governor.lemma))
        ? null
        : { kind: 'infinitive', span, replacement: `to ${verb.lemma}`, cue };
    }
    return hasTrait(governor, 'gerund')
      ? { kind: 'gerund', span, replacement: inflectVerb(verb.lemma, 'gerund'), cue }
      : null;
  },
);
