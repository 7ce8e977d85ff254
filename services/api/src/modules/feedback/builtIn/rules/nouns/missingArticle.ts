import { getWordPairFrequency } from '../../../../../language/wordPairs';
import { getSubjectAgreement } from '../../editing/conjugate';
import { selectArticle } from '../../editing/selectArticle';
import { hasTrait } from '../../lexicon/types';
import {
  findDependent,
  findFirstWord,
  findSubject,
  listDependents,
  quoteSpan,
} from '../../parser/dependencies';
import { isBoundary, matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { defineViolationRule } from '../defineRule';
import { pluralizeWord } from './numberAfterDeterminer';

/** A title can stand bare: "She was elected captain". */
const TITLE_PATTERN =
  /^(?:president|captain|chair|chairman|head|director|mayor|king|queen|man|god|sir|madam|dad|mom|mum|grandma|grandpa|mother|father|human|manager)$/;

function findNominalStart(noun: Word): Word {
  const modifiers = listDependents(noun, 'modifier').filter(
    (word) => word.wordClass !== 'Adverb' && word.start < noun.start,
  );
  return modifiers.map(findFirstWord).sort((first, second) => first.start - second.start)[0] ?? noun;
}

/** "Day by day", "husband and wife", "Thanks, doctor", and the like take no article. */
function mayStandBare(noun: Word, first: Word): boolean {
  const isPaired =
    noun.relation === 'conjunct' ||
    (matchesText(noun.next, /^(?:and|or|nor)$/) &&
      !findDependent(findDependent(noun, 'conjunct'), 'determiner') &&
      findDependent(noun, 'conjunct') !== undefined);
  const isRepeated = noun.next?.next?.text === noun.text || first.previous?.previous?.text === noun.text;
  const isLabel =
    noun.next?.wordClass === 'Number' ||
    noun.next?.wordClass === 'Name' ||
    (noun.first.isCapitalized && noun.first.previous && noun.text !== 'internet');
  const isDetached =
    !noun.parent ||
    (noun.relation === 'modifier' && noun.parent.wordClass !== 'Possessive') ||
    (isBoundary(first.previous) && isBoundary(noun.next));
  return (
    isPaired ||
    isRepeated ||
    Boolean(isLabel) ||
    isDetached ||
    (first === noun && TITLE_PATTERN.test(noun.text))
  );
}

/** After a preposition, many nouns form idioms with no article. The corpus shows which. */
function isIdiomatic(noun: Word, first: Word): boolean {
  const preposition = first.previous;
  if (preposition?.wordClass !== 'Preposition' || (hasTrait(noun, 'unique') && noun.text !== 'future'))
    return false;
  if (/^(?:by|per|without|via|from|until|till)$/.test(preposition.text)) return first === noun;
  const bareFrequency = getWordPairFrequency(preposition.last.text, noun.first.text);
  return first === noun && bareFrequency > 0.2 * getWordPairFrequency('the', noun.first.text);
}

function isDefinite(noun: Word, first: Word): boolean {
  const isSelected =
    noun.dependents.some((word) => hasTrait(word, 'selective') || word.form === 'superlative') ||
    first.text === 'most';
  if (isSelected || (hasTrait(noun, 'unique') && (first === noun || hasTrait(first, 'nationality'))))
    return true;
  if (/^(?:lot|couple|cup|piece|pair|bottle|bowl|member|group|type|result)$/.test(noun.text)) return false;
  if (first === noun && noun.next?.text === 'of') return true;
  const isSetting =
    matchesText(first.previous, /^(?:to|in|at|on|near|into)$/) && first === noun && !hasTrait(noun, 'person');
  const indefiniteFrequency = getWordPairFrequency(selectArticle(noun.text), noun.first.text);
  return isSetting
    ? !/^(?:work|live|stay)$/.test(noun.parent?.parent?.lemma ?? '') &&
        getWordPairFrequency('the', noun.first.text) > 3 * indefiniteFrequency
    : noun.relation === 'subject' && !/^(?:person|child)$/.test(noun.text);
}

/** "I am student", "we went to park", "it is best film". */
export const missingArticle = defineViolationRule('missingArticle', ({ word: noun }, sentence) => {
  const first = findNominalStart(noun);
  const following = quoteSpan(sentence, first.first);
  if (noun.wordClass === 'Name') {
    return noun.relation === 'modifier'
      ? null
      : { kind: 'definiteArticle', span: first.first, replacement: `the ${following}`, cue: noun };
  }
  if (mayStandBare(noun, first) || isIdiomatic(noun, first) || /^(?:last|next)$/.test(first.first.text))
    return null;
  const subject =
    noun.relation === 'complement' && noun.parent?.lemma === 'be' ? findSubject(noun.parent) : undefined;
  if (
    subject &&
    subject.text !== 'you' &&
    getSubjectAgreement(subject) === 'plural' &&
    hasTrait(noun, 'person')
  ) {
    return { kind: 'pluralNoun', ...pluralizeWord(noun), cue: noun.parent };
  }
  if (/^(?:other|different|various)$/.test(first.text) && noun.text !== 'side')
    return { kind: 'pluralNoun', ...pluralizeWord(noun), cue: first };
  if (
    noun.relation === 'object' &&
    /^(?:like|love|hate|enjoy|prefer)$/.test(noun.parent?.lemma ?? '') &&
    !isDefinite(noun, first)
  ) {
    return { kind: 'generalPlural', ...pluralizeWord(noun), cue: noun.parent };
  }
  if (
    /^(?:own|favou?rite|best friend)$/.test(first.text) ||
    (hasTrait(noun, 'relative') && noun.parent?.lemma !== 'have' && first === noun)
  )
    return null;
  return isDefinite(noun, first)
    ? { kind: 'definiteArticle', span: first.first, replacement: `the ${following}`, cue: noun }
    : {
        kind: 'indefiniteArticle',
        span: first.first,
        replacement: `${selectArticle(following)} ${following}`,
        cue: noun,
      };
});
