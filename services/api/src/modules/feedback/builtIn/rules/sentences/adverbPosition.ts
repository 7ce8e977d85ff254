import { hasTrait } from '../../lexicon/types';
import { findDependent, getPhraseSpan, joinSpans, quoteSpan } from '../../parser/dependencies';
import { definePatternRule, defineViolationRule } from '../defineRule';

/** A longer object can rightly follow the adverb. */
const MAX_OBJECT_LENGTH = 20;

/** "I like very much pizza", "she drinks always tea". */
export const adverbBeforeObject = defineViolationRule(
  'adverbBeforeObject',
  ({ word: adverb, trigger: verb }, sentence) => {
    const object = findDependent(verb, 'object');
    if (!object || !findDependent(verb.relation === 'complement' ? verb.parent : verb, 'subject'))
      return null;
    if (hasTrait(adverb, 'frequency') || adverb.text === 'also') {
      return {
        kind: 'adverbPosition',
        span: joinSpans(verb, adverb),
        replacement: `${adverb.text} ${verb.text}`,
      };
    }
    const objectSpan = getPhraseSpan(object);
    if (
      !/^(?:very much|a lot|well|fluently)$/.test(adverb.text) ||
      objectSpan.end - objectSpan.start > MAX_OBJECT_LENGTH
    )
      return null;
    if (adverb.text === 'a lot' && !/^(?:like|love|enjoy|miss)$/.test(verb.lemma)) return null;
    return {
      kind: 'adverbPosition',
      span: joinSpans(adverb, objectSpan),
      replacement: `${quoteSpan(sentence, objectSpan)} ${adverb.text}`,
    };
  },
);

/** "I go always by bus", "she is enough old". */
export const misplacedAdverb = definePatternRule(
  'adverbPosition',
  `
  i|we|he|she|they [@go|@come|@get|@wake|@arrive|@walk|@listen|@eat|@play always|usually|never] !$ => $3 $2
  ^|and|but [always i|we|he|she|they] <Verb> => $3 always
  ^|and|but [never i|we|he|she|they] <Verb> => $3 never
  i|we|he|she|they [always|never am|is|are] <AdjectivePhrase> => $3 $2
  i|we|he|she|they [never have|has] been|seen|visited|tried|eaten => $3 never
  @be not|n't? [enough old|big|good|strong|tall|large|rich|fast|warm] $|to|for => $4 enough
  @be [a quite] <Adjective> <Noun> !<Noun> => quite a
  ^ [i|we|he|she|they yesterday|tomorrow|today] <VerbPhrase> => $3 $2
  `,
);
