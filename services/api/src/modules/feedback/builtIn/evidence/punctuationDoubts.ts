import type { Analysis } from '../analyzeSentence';
import { parseWordSet } from '../lexicon/wordList';
import { getPhraseSpan, findLastWord, quoteSpan } from '../parser/dependencies';
import type { Word } from '../parser/types';

const CONNECTIVES =
  parseWordSet(`all_in_all as_a_result as_for_me besides first_of_all firstly for_example for_instance furthermore
  however in_addition in_conclusion in_contrast in_my_opinion in_other_words moreover nevertheless
  on_the_one_hand on_the_other_hand secondly thirdly to_begin_with to_conclude to_my_mind to_sum_up what_is_more`);

/** "For example I walk to work": in writing, a comma follows a connective that opens a clause. */
function weighOpeningConnective(word: Word, analysis: Analysis): number {
  const opensClause = word.relation === 'adjunct' && word.start < (word.parent?.start ?? 0);
  if (analysis.mode !== 'write' || !opensClause || findLastWord(word).next?.text === ',') return 0;
  return CONNECTIVES.has(quoteSpan(analysis, getPhraseSpan(word))) ? 1 : 0;
}

export const PUNCTUATION_DOUBTS = [weighOpeningConnective];
