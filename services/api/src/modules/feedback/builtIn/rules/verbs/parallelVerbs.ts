import { conjugateLike } from '../../editing/conjugate';
import { findReading, isOftenReadAs } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { findDependent } from '../../parser/dependencies';
import { defineViolationRule } from '../defineRule';
import { findFutureTime, hasPresentTime } from './timeReference';

/** "She gets up and make coffee", "we went out and eat pizza". */
export const parallelVerbs = defineViolationRule(
  'parallelForm',
  ({ word: verb, trigger: firstVerb }, { words }) => {
    if (
      verb.form !== 'base' ||
      (findReading(verb.text, 'Adjective')?.cost === 0 && !findDependent(verb, 'object')) ||
      firstVerb.wordClass !== 'Verb' ||
      findReading(verb.text, 'Verb', firstVerb.form)
    )
      return null;
    const mayBeNoun = isOftenReadAs(verb.text, 'Noun') && !findDependent(verb, 'object');
    const mayFollowOtherVerb = words.some(
      (word) =>
        word.wordClass === 'Verb' &&
        word.form === 'base' &&
        word.end < verb.start &&
        word.start > firstVerb.start,
    );
    const mayBePresent =
      hasTrait(verb, 'stative', 'copular') ||
      /^(?:live|work|plan)$/.test(verb.lemma) ||
      hasPresentTime(verb) ||
      findFutureTime(verb);
    if (
      verb.previous?.previous?.text === 'nothing' ||
      (firstVerb.form === 'gerund' && firstVerb.relation !== 'complement')
    )
      return null;
    if (mayBeNoun || mayFollowOtherVerb || (firstVerb.form === 'past' && mayBePresent)) return null;
    return {
      kind: 'parallelVerbs',
      span: verb,
      replacement: conjugateLike(verb.lemma, firstVerb),
      cue: firstVerb,
    };
  },
);
