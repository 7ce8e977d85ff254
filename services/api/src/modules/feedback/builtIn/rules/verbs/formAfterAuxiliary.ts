import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { findReading } from '../../lexicon/getReadings';
import { joinSpans } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { defineViolationRule } from '../defineRule';

/** "She can swims", "I didn't went", "I have never see it". */
export const formAfterAuxiliary = defineViolationRule(
  'auxiliaryForm',
  ({ word: verb, trigger: auxiliary }) => {
    const host = auxiliary.text.startsWith("'") ? auxiliary.previous : undefined;
    const cue = joinSpans(
      host ?? auxiliary,
      auxiliary.next?.wordClass === 'Negator' ? auxiliary.next : auxiliary,
    );
    const isBare = auxiliary.next === verb;
    if (auxiliary.lemma !== 'have') {
      // "I do shopping" has the main verb "do", and "I don't going" may mean "I'm not going".
      const isMainVerb = auxiliary.lemma === 'do' && isBare && verb.form !== 'past';
      return isMainVerb ? null : { kind: 'baseForm', span: verb, replacement: verb.lemma, cue };
    }
    // "I have work" has a noun, and "I have go" may mean "I have to go".
    const isNominal = (findReading(verb.text, 'Noun')?.cost ?? Infinity) < 1.5 || verb.cost > 1;
    const isAmbiguous =
      verb.form === 'base' &&
      isNominal &&
      !matchesText(verb.previous, /^(?:never|ever|already|just|always)$/);
    if (isAmbiguous || verb.form === 'thirdPerson' || matchesText(auxiliary.previous, /^(?:to|n't|not)$/))
      return null;
    if (verb.form === 'gerund') return null;
    return { kind: 'participle', span: verb, replacement: inflectVerb(verb.lemma, 'participle'), cue };
  },
);
