import type { Correction, Span } from '@mynah/shared';
import { quoteSpan } from '../parser/dependencies';
import { isBoundary, matchesText } from '../parser/tokenContext';
import type { ParsedSentence } from '../parser/types';
import { selectArticle } from './selectArticle';

const CLITIC_PATTERN = /^(?:n't|'\w+)$/;
const FULL_FORMS: Record<string, string> = {
  "'m": 'am',
  "'re": 'are',
  "'ve": 'have',
  "'ll": 'will',
  "'s": 'is',
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Widens `correction` to whole words where it covers part of a contraction. */
function includeContraction(sentence: ParsedSentence, correction: Correction): Correction {
  let { start, end, suggestion } = correction;
  const host = sentence.tokens.find(
    (token) => token.end === start && matchesText(token.next, CLITIC_PATTERN),
  );
  const clitic = sentence.tokens.find((token) => token.start === end && CLITIC_PATTERN.test(token.text));
  if (host) {
    start = host.start;
    suggestion = `${quoteSpan(sentence, host)} ${suggestion}`.trim();
  }
  if (clitic) {
    end = clitic.end;
    suggestion =
      suggestion === '' ? (FULL_FORMS[clitic.text] ?? 'not') : suggestion + quoteSpan(sentence, clitic);
  }
  return { start, end, suggestion: suggestion.replace(/\bamn.t/, 'am not').replace(/\bwilln(.t)/, 'won$1') };
}

/** A suggestion is never empty, so a deletion takes in the word beside it. */
function includeNeighbor(sentence: ParsedSentence, correction: Correction): Correction {
  const previous = sentence.tokens.findLast((token) => token.end <= correction.start);
  const next = sentence.tokens.find((token) => token.start >= correction.end);
  const isAfterVerb = sentence.words.some(
    (word) => word.last === previous && (word.wordClass === 'Verb' || word.traits.has('modal')),
  );
  const isPunctuation = previous !== undefined && isBoundary(previous.next);
  const neighbor =
    isPunctuation || isBoundary(next) || (isAfterVerb && !matchesText(previous?.next, /^(?:an?|the|more)$/))
      ? previous
      : next;
  if (correction.suggestion !== '' || !neighbor) return correction;
  return includeContraction(sentence, {
    start: Math.min(correction.start, neighbor.start),
    end: Math.max(correction.end, neighbor.end),
    suggestion: quoteSpan(sentence, neighbor),
  });
}

/** Takes in a preceding "a" or "an" that the suggestion's first sound makes wrong. */
function includeArticle(sentence: ParsedSentence, correction: Correction): Correction {
  const previous = sentence.tokens.findLast((token) => token.end <= correction.start);
  const article = selectArticle(correction.suggestion);
  if (!previous || !/^an?$/.test(previous.text) || previous.text === article) return correction;
  return { ...correction, start: previous.start, suggestion: `${article} ${correction.suggestion}` };
}

/** Returns the correction that puts `replacement`, which may be empty, in the place of `span`. */
export function createCorrection(
  sentence: ParsedSentence,
  { start, end }: Span,
  replacement: string,
): Correction {
  const wholeWords = includeContraction(sentence, { start, end, suggestion: replacement });
  const correction = includeArticle(sentence, includeNeighbor(sentence, wholeWords));
  const [firstToken] = sentence.tokens;
  const needsCapital = firstToken?.start === correction.start && firstToken.isCapitalized;
  return needsCapital ? { ...correction, suggestion: capitalize(correction.suggestion) } : correction;
}
