import { hasTrait } from '../lexicon/types';
import { hasEarlierToken, hasLaterToken } from '../parser/tokenContext';
import type { Agreement, Outcome, Phrase, Word } from '../parser/types';
import { addDoubt, flagViolation } from './outcomes';

const UNREAL_CONDITION_PATTERN = /^(?:if|wish|wishes|wished|though|suppose)$/;
export const DEMAND_PATTERN =
  /^(?:(?:ask|demand|insist|propos|recommend|request|requir|suggest|urg)(?:e|e?s|ed|ing)?|essential|stipulation|requirement|condition|imperative|lest|vital)$/;

export function getWordAgreement(word: Word): Agreement {
  if (word.lemma === 'i') return 'first';
  if (/(?:media|data|statistics)$/.test(word.text)) return 'any';
  if (word.form === 'plural' || hasTrait(word, 'plural')) return 'plural';
  return hasTrait(word, 'collective') ? 'any' : 'singular';
}

export function isFinite(verb: Word): boolean {
  return verb.form !== 'gerund' && verb.form !== 'participle' && verb.text !== 'be';
}

export function agreesWith(verb: Word, agreement: Agreement): boolean {
  if (agreement === 'any' || hasTrait(verb, 'modal')) return true;
  if (verb.form === 'thirdPerson') return agreement === 'singular';
  if (verb.lemma !== 'be') return verb.form !== 'base' || agreement !== 'singular';
  if (verb.text === 'was') return agreement !== 'plural';
  return agreement === (verb.text.endsWith('m') ? 'first' : 'plural');
}

/** Checks a finite `verb` against its subject, allowing for the subjunctive: "if I were", "I ask that he go". */
export function checkAgreement(subject: Phrase, verb: Word): Outcome | boolean {
  if (!isFinite(verb)) return verb.text === 'be' && hasEarlierToken(verb.first, DEMAND_PATTERN) && addDoubt();
  if (agreesWith(verb, subject.agreement)) return true;
  if (verb.text === 'were' && hasEarlierToken(verb.first, UNREAL_CONDITION_PATTERN)) return true;
  const isInvertedCondition = !verb.first.previous && !hasLaterToken(verb.first, /^\?$/);
  if (verb.text === 'were' && (isInvertedCondition || subject.first.previous?.text === 'as'))
    return addDoubt();
  if (verb.form === 'base' && hasEarlierToken(subject.first, DEMAND_PATTERN)) return addDoubt();
  return flagViolation('agreement', verb, subject.head);
}

/** Checks "there is" and "there are" against the `noun` that follows. */
export function checkExistentialAgreement(verb: Word, noun: Word): Outcome | boolean {
  if (noun === verb) return verb.wordClass === 'Auxiliary';
  if (!['Noun', 'Pronoun', 'Number', 'Determiner'].includes(noun.wordClass)) return addDoubt(1, 4);
  if (noun.wordClass !== 'Noun' || agreesWith(verb, getWordAgreement(noun))) return true;

  return flagViolation('agreement', verb, noun);
}
