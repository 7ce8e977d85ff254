import { inflectVerb } from '../../../../../language/inflection/inflectVerb';
import { getWordPairFrequency } from '../../../../../language/wordPairs';
import { conjugate, conjugateLike, getSubjectAgreement, getTense } from '../../editing/conjugate';
import { isFinite } from '../../grammar/agreement';
import { findReading, isOftenReadAs } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import { parseWordSet } from '../../lexicon/wordList';
import { findSubject, joinSpans, listAdjuncts } from '../../parser/dependencies';
import type { ParsedSentence, Word } from '../../parser/types';
import { defineViolationRule, type Edit } from '../defineRule';
import { findFutureTime } from './timeReference';

/** "My dream is travel" lacks "to". */
const GOAL_NOUNS = parseWordSet('aim dream goal hope idea job plan purpose solution task thing way wish');

function hasOwnComplement(verb: Word): boolean {
  return verb.dependents.some(
    ({ relation }) => relation === 'object' || relation === 'clause' || relation === 'complement',
  );
}

function isMeantAsPassive(verb: Word): boolean {
  if (
    !hasTrait(verb, 'transitive') ||
    verb.lemma === 'survive' ||
    (hasOwnComplement(verb) && !/^(?:call|name|allow|suppose)$/.test(verb.lemma))
  )
    return false;
  const [passiveCount = 0, continuousCount = 0] = (['participle', 'gerund'] as const).map((form) =>
    ['is', 'was', 'be'].reduce((sum, be) => sum + getWordPairFrequency(be, inflectVerb(verb.lemma, form)), 0),
  );
  const isPersonal = hasTrait(findSubject(verb), 'subjectOnly', 'person') && hasTrait(verb, 'intransitive');
  return isPersonal ? /^(?:worry|marry|relax)$/.test(verb.lemma) : passiveCount > continuousCount;
}

function isMeantAsContinuous(be: Word, verb: Word): boolean {
  if (hasTrait(verb, 'stative') || verb.form !== 'base') return false;
  const isAtMoment = listAdjuncts(be).some(({ text }) =>
    /^(?:now|right now|currently|still|today|tonight|when|while)$/.test(text),
  );
  return (
    isAtMoment ||
    findFutureTime(be) !== undefined ||
    /^wh(?:en|ile)$/.test(be.parent?.text ?? '') ||
    /^(?:rain|snow|wait|look|try|plan)$/.test(verb.lemma)
  );
}

/** Removes "be", or replaces it with "do" in a negative or a question. */
function proposeSimpleTense(sentence: ParsedSentence, be: Word, verb: Word, subject: Word): Edit | null {
  if (be.next?.wordClass === 'Negator' || subject.start > be.start) {
    return verb.form === 'base'
      ? { kind: 'extraBe', span: be, replacement: conjugateLike('do', be), cue: verb }
      : null;
  }
  const tense = verb.form === 'past' || verb.form === 'participle' ? 'past' : getTense(be);
  const isState = hasTrait(verb, 'stative');
  const mainVerb = conjugate(verb.lemma, isState ? getTense(be) : tense, getSubjectAgreement(subject));
  const adverbs = sentence.text.slice(be.end, verb.start).trimStart();
  return { kind: 'extraBe', span: joinSpans(be, verb), replacement: adverbs + mainVerb, cue: verb };
}

/** "I am agree", "she is cook now", "it is make of wood". */
export const formAfterBe = defineViolationRule('verbAfterBe', ({ word: verb, trigger: be }, sentence) => {
  const subject = findSubject(be);
  // "All I do is work" and "What he did was call" are right.
  if (!subject || /^(?:there|all)$/.test(subject.text)) return null;
  if (sentence.words.some(({ lemma, start }) => lemma === 'do' && start >= subject.start && start < be.start))
    return null;
  // "It is agreed that", "it was further decided", "the problem is trust".
  const isPersonal = hasTrait(subject, 'subjectOnly', 'person');
  const mayBeNoun =
    isFinite(be) && isOftenReadAs(verb.text, 'Noun') && !isPersonal && !hasOwnComplement(verb);
  if (mayBeNoun || findReading(verb.text, 'Adverb') || (/^(?:agreed|need)$/.test(verb.text) && !isPersonal))
    return null;
  if (verb.form === 'base' && isFinite(be) && GOAL_NOUNS.has(subject.lemma))
    return { kind: 'infinitive', span: verb, replacement: `to ${verb.text}`, cue: joinSpans(subject, be) };
  if (verb.form === 'base' && subject.lemma === 'hobby')
    return {
      kind: 'gerund',
      span: verb,
      replacement: inflectVerb(verb.lemma, 'gerund'),
      cue: joinSpans(subject, be),
    };
  const isParticiple = findReading(verb.text, 'Verb', 'participle') !== undefined;
  if (isParticiple && verb.text !== verb.lemma && !hasTrait(verb, 'intransitiveOnly')) return null;
  const lacksObject =
    !isFinite(be) &&
    hasTrait(verb, 'transitive') &&
    !hasOwnComplement(verb) &&
    !hasTrait(subject, 'subjectOnly');
  if (!isParticiple && (lacksObject || isMeantAsPassive(verb)))
    return { kind: 'participle', span: verb, replacement: inflectVerb(verb.lemma, 'participle'), cue: be };
  if (isMeantAsContinuous(be, verb) || be.text === 'been')
    return { kind: 'continuous', span: verb, replacement: inflectVerb(verb.lemma, 'gerund'), cue: be };
  return isFinite(be) ? proposeSimpleTense(sentence, be, verb, subject) : null;
});
