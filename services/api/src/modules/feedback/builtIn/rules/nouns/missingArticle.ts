import { getSubjectAgreement } from '../../editing/conjugate';
import { selectArticle } from '../../editing/selectArticle';
import { agreesWith } from '../../grammar/agreement';
import { BARE_OBJECT_PAIRS } from '../../grammar/verbComplements';
import { findReading } from '../../lexicon/getReadings';
import { hasTrait } from '../../lexicon/types';
import {
  findDependent,
  findFirstWord,
  findSubject,
  joinSpans,
  listDependents,
  quoteSpan,
} from '../../parser/dependencies';
import { isBoundary, matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineViolationRule } from '../defineRule';
import { inferDefiniteness } from './inferDefiniteness';
import { pluralizeWord } from './numberAfterDeterminer';

/** A title can stand bare: "She was elected captain". So can "room" and "man" in their uncounted senses. */
const BARE_NOUN_PATTERN =
  /^(?:ambassador|president|captain|chairman|head|director|mayor|king|queen|god|sir|madam|dad|mom|mum|grandma|grandpa|mother|father|human|room|man)$/;

function findNominalStart(noun: Word): Word {
  const modifiers = listDependents(noun, 'modifier').filter(
    (word) => word.wordClass !== 'Adverb' && word.start < noun.start,
  );
  const start = modifiers.map(findFirstWord).sort((first, second) => first.start - second.start)[0] ?? noun;
  return start.previous && /^(?:first|second|third)$/.test(start.previous.text) ? start.previous : start;
}

/** "Take full advantage", "good reason to", "second hand", "first prize". */
function isIdiom(noun: Word, first: Word): boolean {
  if (noun.text === 'reason') return noun.next?.text === 'to';
  if (
    /^(?:first|second|third) (?:hand|prize|place|class|gear|grade|base)$/.test(`${first.text} ${noun.text}`)
  )
    return true;
  return noun.relation === 'object' && BARE_OBJECT_PAIRS.has(`${noun.parent?.lemma} ${noun.text}`);
}

/** "Day by day", "husband and wife", "Thanks, doctor", and the like take no article. */
function mayStandBare(noun: Word, first: Word): boolean {
  const conjunct = findDependent(noun, 'conjunct');
  const isPaired =
    noun.relation === 'conjunct' ||
    (conjunct?.wordClass === 'Noun' && conjunct.form === 'base' && !findDependent(conjunct, 'determiner'));
  const isRepeated = noun.next?.next?.text === noun.text || first.previous?.previous?.text === noun.text;
  const isLabel = ['Number', 'Name', 'Noun', 'Possessive'].includes(noun.next?.wordClass ?? '');
  const isName = noun.first.isCapitalized && noun.previous !== undefined && noun.text !== 'internet';
  const mayBeAdjective = !hasTrait(noun, 'countOnly') && findReading(noun.text, 'Adjective')?.cost === 0;
  const mayBeOwned = first.previous?.text === "'s" && first.previous.previous?.wordClass !== 'Pronoun';
  const isDetached = !noun.parent || (isBoundary(first.previous) && isBoundary(noun.next));
  return (
    isPaired ||
    isRepeated ||
    isLabel ||
    isName ||
    isIdiom(noun, first) ||
    mayBeAdjective ||
    mayBeOwned ||
    isDetached ||
    (first === noun && BARE_NOUN_PATTERN.test(noun.text))
  );
}

/** Returns the word that shows that the noun was meant to be plural: "they are student", "student are". */
function findPluralCue(noun: Word): Word | undefined {
  const verb = noun.parent;
  if (noun.relation === 'subject')
    return verb &&
      verb.text !== 'half' &&
      !agreesWith(verb, 'singular') &&
      !hasTrait(noun, 'unique', 'relative', 'quantity')
      ? verb
      : undefined;
  const subject =
    noun.relation === 'complement' && verb?.lemma === 'be' && hasTrait(noun, 'person') && findSubject(verb);
  return subject && subject.text !== 'you' && getSubjectAgreement(subject) === 'plural' ? subject : undefined;
}

/** "I am student", "we went to park", "it is best film". */
export const missingArticle = defineViolationRule('missingArticle', ({ word: noun }, sentence) => {
  const first = findNominalStart(noun);
  if (
    noun.wordClass === 'Noun' &&
    (mayStandBare(noun, first) ||
      matchesText(first, /^(?:last|next|own|other|favou?rite|best friend|so|too)\b/))
  )
    return null;
  const definiteness = inferDefiniteness(noun, first);
  const pluralCue = noun.form === 'base' && definiteness !== 'definite' && findPluralCue(noun);
  if (pluralCue) return { kind: 'pluralNoun', ...pluralizeWord(noun), cue: pluralCue };
  if (definiteness === 'general') return { kind: 'generalPlural', ...pluralizeWord(noun), cue: noun.parent };
  if (!definiteness) return null;
  const following = quoteSpan(sentence, first.first);
  const article = definiteness === 'definite' ? 'the' : selectArticle(following);
  return {
    kind: `${definiteness}Article`,
    span: first.first,
    replacement: `${article} ${following}`,
    cue: noun,
    underline: joinSpans(first, noun),
  };
});
