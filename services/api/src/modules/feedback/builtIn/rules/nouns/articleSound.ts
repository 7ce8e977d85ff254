import { selectArticle } from '../../editing/selectArticle';
import { getReadings } from '../../lexicon/getReadings';
import { quoteSpan } from '../../parser/dependencies';
import { defineWordRule } from '../defineRule';

/** Speakers differ on these, and an abbreviation may be read letter by letter. */
const VARIABLE_SOUND_PATTERN = /^(?:[Hh]erb|[Hh]istoric|[Hh]omage|.(?:-|$)|.\p{Lu}|[^aeiouy]+$|\d)/u;

/** "A apple", "an university". */
export const articleSound = defineWordRule((word, sentence) => {
  const article = word.last;
  const { next } = article;
  if (!/^an?$/.test(article.text) || word.relation !== 'determiner' || !next) return null;
  if (VARIABLE_SOUND_PATTERN.test(quoteSpan(sentence, next)) || getReadings(next.text).length === 0)
    return null;
  const replacement = selectArticle(next.text);
  return replacement === article.text
    ? null
    : { kind: 'articleSound', span: article, replacement, cue: next };
});
