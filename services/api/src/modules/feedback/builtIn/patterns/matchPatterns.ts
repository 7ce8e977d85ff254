import type { Span } from '@mynah/shared';
import { inflectVerb, type VerbForm } from '../../../../language/inflection/inflectVerb';
import { pluralizeNoun } from '../../../../language/inflection/pluralizeNoun';
import { conjugateLike } from '../editing/conjugate';
import type { Trait } from '../lexicon/types';
import { joinSpans, quoteSpan } from '../parser/dependencies';
import { isBoundary } from '../parser/tokenContext';
import type { ParsedSentence, Token, Word } from '../parser/types';
import type { PatternElement, RewritePattern } from './parsePatterns';

/** The tokens that each element of a pattern matched. */
type Captures = Token[][];

export interface PatternMatch extends Span {
  replacement: string;
  /** The whole match, with the words around the replaced part. */
  context: Span;
}

function getWord({ words }: ParsedSentence, token: Token | undefined): Word | undefined {
  return token && words.find((word) => word.end >= token.end);
}

/** Returns each number of tokens that `alternative` can match from `tokenIndex`. */
function listMatchLengths(sentence: ParsedSentence, alternative: string, tokenIndex: number): number[] {
  const token = sentence.tokens[tokenIndex];
  if (alternative === '^') return isBoundary(sentence.tokens[tokenIndex - 1]) ? [0] : [];
  if (alternative === '$') return isBoundary(token) ? [0] : [];
  if (alternative.startsWith('@')) return getWord(sentence, token)?.lemma === alternative.slice(1) ? [1] : [];
  if (!alternative.startsWith('<')) return token?.text === alternative ? [1] : [];
  const [category, feature] = alternative.slice(1, -1).split('.');
  return sentence.phrases
    .filter((phrase) => phrase.first === token && phrase.category === category)
    .filter(({ head }) => !feature || head.form === feature || head.traits.has(feature as Trait))
    .map((phrase) => phrase.last.index - tokenIndex + 1);
}

function matchElements(
  sentence: ParsedSentence,
  elements: PatternElement[],
  tokenIndex: number,
  captures: Captures,
): Captures | null {
  const element = elements[captures.length];
  if (!element) return captures;
  const testedIndex = element.isNegated && captures.length === 0 ? tokenIndex - 1 : tokenIndex;
  const lengths = element.alternatives.flatMap((alternative) =>
    listMatchLengths(sentence, alternative, testedIndex),
  );
  if (element.isNegated && lengths.length > 0) return null;
  if (element.isNegated || element.isOptional) lengths.push(0);
  for (const length of lengths) {
    const capture = sentence.tokens.slice(tokenIndex, tokenIndex + length);
    const result = matchElements(sentence, elements, tokenIndex + length, [...captures, capture]);
    if (result) return result;
  }
  return null;
}

function quoteTokens(sentence: ParsedSentence, tokens: Token[]): string {
  const [first] = tokens;
  return first ? quoteSpan(sentence, joinSpans(first, tokens.at(-1) ?? first)) : '';
}

function renderItem(
  sentence: ParsedSentence,
  pattern: RewritePattern,
  captures: Captures,
  item: string,
): string {
  if (item.startsWith('@')) {
    const index = pattern.elements.findIndex(
      ({ alternatives }, elementIndex) =>
        elementIndex >= pattern.firstIndex && alternatives[0]?.startsWith('@'),
    );
    const model = getWord(sentence, captures[index]?.[0]);
    const lemma = item.slice(1);
    if (model?.form === 'plural') return pluralizeNoun(lemma);
    return model && model.wordClass !== 'Noun' ? conjugateLike(lemma, model) : lemma;
  }
  if (!item.startsWith('$')) return item;
  const [position, form] = item.slice(1).split(':');
  const tokens = captures[Number(position) - 1] ?? [];
  const verb = getWord(sentence, tokens[0]);
  if (!form || !verb) return quoteTokens(sentence, tokens);
  return `${inflectVerb(verb.lemma, form as VerbForm)} ${quoteTokens(sentence, tokens.slice(1))}`;
}

function joinItems(items: string[]): string {
  return items
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=,|n['’]t\b|['’]\w)/g, '')
    .trim();
}

function createMatch(sentence: ParsedSentence, pattern: RewritePattern, captures: Captures): PatternMatch[] {
  const replacedTokens = captures.slice(pattern.firstIndex, pattern.lastIndex + 1).flat();
  const [first] = replacedTokens;
  if (!first) return [];
  const replacement = joinItems(
    pattern.replacement.split(' ').map((item) => renderItem(sentence, pattern, captures, item)),
  );
  const matchedTokens = captures.flat();
  return [
    {
      ...joinSpans(first, replacedTokens.at(-1) ?? first),
      replacement,
      context: joinSpans(matchedTokens[0] ?? first, matchedTokens.at(-1) ?? first),
    },
  ];
}

/** Returns false if the sentence lacks a word that `element` requires, which rules out most patterns cheaply. */
function canMatch(
  { alternatives, isOptional, isNegated }: PatternElement,
  vocabulary: ReadonlySet<string>,
): boolean {
  return (
    isOptional ||
    isNegated ||
    alternatives.some((alternative) => vocabulary.has(alternative) || '<^$'.includes(alternative.charAt(0)))
  );
}

export function matchPatterns(sentence: ParsedSentence, patterns: readonly RewritePattern[]): PatternMatch[] {
  const { tokens, vocabulary } = sentence;
  return patterns
    .filter(({ elements }) => elements.every((element) => canMatch(element, vocabulary)))
    .flatMap((pattern) =>
      tokens.flatMap(({ index }) => {
        const captures = matchElements(sentence, pattern.elements, index, []);
        return captures ? createMatch(sentence, pattern, captures) : [];
      }),
    );
}
