import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { hasTrait } from '../../lexicon/types';
import { findSubject } from '../../parser/dependencies';
import { defineViolationRule } from '../defineRule';

/** "This problem must be solving". The verb lacks its object because the subject is that object. */
export const passiveParticiple = defineViolationRule('missingObject', ({ word: verb }) => {
  const be = verb.previous;
  const subject = findSubject(verb);
  if (verb.form !== 'gerund' || !be || !/^(?:be|been)$/.test(be.text) || !hasTrait(verb, 'transitiveOnly'))
    return null;
  if (subject?.wordClass !== 'Noun' || hasTrait(subject, 'person', 'group') || verb.lemma === 'build')
    return null;
  return { kind: 'participle', span: verb, replacement: inflectVerb(verb.lemma, 'participle'), cue: be };
});
