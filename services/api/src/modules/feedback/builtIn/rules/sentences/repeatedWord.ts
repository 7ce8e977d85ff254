import { joinSpans, quoteSpan } from '../../parser/dependencies';
import { defineWordRule } from '../defineRule';

/** Other words can rightly occur twice: "had had", "that that", "very very". */
const UNREPEATABLE_PATTERN = /^(?:the|a|an|of|and|my|i|we|they|with|their|our|from)$/;

/** "I went to the the park". */
export const repeatedWord = defineWordRule(({ last }, sentence) =>
  last.next?.text === last.text && UNREPEATABLE_PATTERN.test(last.text)
    ? { kind: 'repeatedWord', span: joinSpans(last, last.next), replacement: quoteSpan(sentence, last) }
    : null,
);
