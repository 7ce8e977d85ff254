import { applyCorrections } from '@mynah/shared';
import { isAttestedWordPair } from '../../../../language/wordPairs';
import type { MistakeKind } from '../explanations/examples';
import { parseSentence } from '../parser/parseSentence';
import { isBoundary } from '../parser/tokenContext';
import type { ParsedSentence, Token } from '../parser/types';
import { defineWordRule, type Rule } from './defineRule';

/** A construction that costs this much is a mistake or a strained reading. */
const MIN_STRAINED_COST = 2.5;
const MIN_COST_DECREASE = 3;

function isNearStrain({ phrases, fragments }: ParsedSentence, { index }: Token): boolean {
  const isNear = (token: Token): boolean => Math.abs(token.index - index) <= 1;
  return (
    fragments.slice(1).some(({ first }) => isNear(first)) ||
    phrases.some(
      ({ outcome, parts }) =>
        (outcome.cost ?? 0) >= MIN_STRAINED_COST && parts.some(({ head }) => isNear(head.first)),
    )
  );
}

function fitsNeighbors({ previous, next }: Token, text: string): boolean {
  const fitsPrevious = isBoundary(previous) || isAttestedWordPair(previous?.text ?? '', text);
  return fitsPrevious && (isBoundary(next) || isAttestedWordPair(text, next?.text ?? ''));
}

function fitsMuchBetter(sentence: ParsedSentence, token: Token, alternative: string): boolean {
  if (!fitsNeighbors(token, alternative)) return false;
  const result = parseSentence(applyCorrections(sentence.text, [{ ...token, suggestion: alternative }]));
  return (
    result.isComplete && !isNearStrain(result, token) && result.cost <= sentence.cost - MIN_COST_DECREASE
  );
}

/** Defines a rule that tries a word's alternatives where the parse is strained, and reports one that relieves it. */
export function defineSubstitutionRule(
  kind: MistakeKind,
  listAlternatives: (text: string) => string[],
): Rule {
  return defineWordRule(({ first: token, last, wordClass }, sentence) => {
    const alternatives = token === last && wordClass !== 'Name' ? listAlternatives(token.text) : [];
    if (alternatives.length === 0 || fitsNeighbors(token, token.text) || !isNearStrain(sentence, token))
      return null;
    const replacement = alternatives.find((alternative) => fitsMuchBetter(sentence, token, alternative));
    return replacement ? { kind, span: token, replacement } : null;
  });
}
