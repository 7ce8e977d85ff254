import { hasTrait } from '../../lexicon/types';
import { findDependent, findLastWord, getPhraseSpan, joinSpans, quoteSpan } from '../../parser/dependencies';
import { isBoundary, matchesText } from '../../parser/tokenContext';
import { defineViolationRule } from '../defineRule';

/** "I have a car red", "it is a city very beautiful". */
export const adjectiveOrder = defineViolationRule(
  'adjectiveOrder',
  ({ word: adjective, trigger: noun }, sentence) => {
    const isDescribed =
      /^(?:have|be|buy|wear|in)$/.test(noun.parent?.lemma ?? '') &&
      matchesText(findDependent(noun, 'determiner'), /^an?$/);
    const following = findLastWord(adjective).next;
    const endsPhrase =
      isBoundary(following) || matchesText(following, /^(?:and|but|with|near|yesterday|last)$/);
    if (
      !isDescribed ||
      !endsPhrase ||
      !hasTrait(adjective, 'general', 'colour') ||
      /^(?:free|first|last|next|wrong|cheap|online)$/.test(adjective.text)
    )
      return null;
    const adjectiveSpan = getPhraseSpan(adjective);
    const replacement = `${quoteSpan(sentence, adjectiveSpan)} ${quoteSpan(sentence, noun)}`;
    return { kind: 'adjectiveOrder', span: joinSpans(noun, adjectiveSpan), replacement, cue: noun };
  },
);
